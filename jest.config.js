const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gluestack-ui',
  '@litertjs',
  '@reduxjs',
  '@shopify',
  'd3-',
  'immer',
  'internmap',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  // Global lookups through Jest's sandbox are slow, in numeric loops and in Drizzle's type checks.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const NATIVE_TESTS = ['**/__tests__/**/*.test.tsx', '**/services/device/**/*.test.ts'];

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TESTS,
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setupNative.ts'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts', '!**/services/device/**'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
