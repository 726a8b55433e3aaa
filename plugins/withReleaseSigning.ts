import { CodeGenerator, withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

/** Gradle reads the variables at build time, so no password is written to the project. */
const RELEASE_SIGNING_GROOVY = `\
        release {
            if (System.getenv('ANDROID_KEYSTORE_PATH')) {
                storeFile file(System.getenv('ANDROID_KEYSTORE_PATH'))
            }
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD')
        }`;

/** The template's release build type, from its warning comment to its use of the debug key. */
const DEBUG_SIGNING_PATTERN = /\/\/ Caution! In production.*?signingConfig signingConfigs\.debug/s;

/** Signs Android releases with the keystore in the environment. Without one, they fail to build. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents.replace(
        DEBUG_SIGNING_PATTERN,
        'signingConfig signingConfigs.release',
      ),
      newSrc: RELEASE_SIGNING_GROOVY,
      tag: 'release-signing',
      anchor: /signingConfigs \{/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withReleaseSigning;
