import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const UNLOCK_ORIENTATION_KOTLIN = `\
    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/** Lets Android tablets rotate. The manifest's `screenOrientation` cannot vary by screen size. */
const withTabletRotation: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: UNLOCK_ORIENTATION_KOTLIN,
      tag: 'tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withTabletRotation;
