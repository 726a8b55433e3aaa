// Lets Expo load the config plugins from TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tappet';
const BACKGROUND_COLOR = '#2B216C';

const ENGLISH_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription:
    'Tappet uses the camera to check paint and tire tread. Photos stay on this device.',
  NSMicrophoneUsageDescription:
    'Tappet listens to your engine for signs of a fault. Recordings stay on this device.',
  NSPhotoLibraryUsageDescription:
    'Tappet checks the paint and tire photos that you choose. They stay on this device.',
  // The share sheet's "Save Image" action needs this key.
  NSPhotoLibraryAddUsageDescription: 'Tappet saves a report image to your photos when you ask.',
};

const CHINESE_USAGE_DESCRIPTIONS: typeof ENGLISH_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: '用于拍摄车漆和胎纹以进行检测。照片仅保存在本机。',
  NSMicrophoneUsageDescription: '用于录制发动机声音以排查异响。录音仅保存在本机。',
  NSPhotoLibraryUsageDescription: '用于检测您选择的车漆和轮胎照片。照片仅保存在本机。',
  NSPhotoLibraryAddUsageDescription: '用于将报告图片保存到您的相册。',
};

/** Permissions that the template or a library declares and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From the Maven dependencies of expo-notifications: push, install referrer, launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Each upload to a store needs a higher number than the last. */
function readBuildNumber(variableName: string): number {
  const value = process.env[variableName] ?? '1';
  if (!/^[1-9]\d*$/.test(value)) {
    throw new RangeError(`${variableName} must be a positive integer, received "${value}"`);
  }
  return Number(value);
}

const config: ExpoConfig = {
  name: 'Tappet',
  slug: 'tappet',
  platforms: ['ios', 'android'],
  // Applies to phones: an iPad that supports multitasking rotates, and so does an Android tablet.
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  locales: {
    en: { ios: ENGLISH_USAGE_DESCRIPTIONS, android: { app_name: 'Tappet' } },
    'zh-Hans': {
      ios: { CFBundleDisplayName: 'Tappet 车检', ...CHINESE_USAGE_DESCRIPTIONS },
      android: { app_name: 'Tappet 车检' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(readBuildNumber('IOS_BUILD_NUMBER')),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...ENGLISH_USAGE_DESCRIPTIONS, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: readBuildNumber('ANDROID_VERSION_CODE'),
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-icon-background.png',
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-foreground.png',
    },
  },
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withBackupExclusion.ts',
    './plugins/withLegacyCameraStorage.ts',
    './plugins/withReleaseSigning.ts',
    './plugins/withTabletRotation.ts',
    ['expo-audio', { enableBackgroundPlayback: false }],
    // An app without a scene manifest crashes at launch when built with Xcode 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#1A7055' }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
