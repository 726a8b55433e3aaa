import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** expo-image-picker opens the system camera on Android 9 and older only with this permission. */
const PERMISSION_ATTRIBUTES = {
  'android:name': PERMISSION_NAME,
  'android:maxSdkVersion': '28',
  // The libraries declare it up to API level 32.
  'tools:replace': 'android:maxSdkVersion',
};

const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    manifest['uses-permission'] = [...otherPermissions, { $: PERMISSION_ATTRIBUTES }];
    return modConfig;
  });

export default withLegacyCameraStorage;
