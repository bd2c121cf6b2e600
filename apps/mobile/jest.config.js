const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGE_PREFIXES = [
  '@exodus',
  '@expo',
  '@hookform',
  '@iconify-icons',
  '@legendapp',
  '@noble',
  '@orbital-systems',
  '@react-native',
  '@scure',
  'd3-',
  'ensure-string',
  'expo',
  'internmap',
  'react-native',
  'standard-navigation',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/mock-native-modules.ts'],
  // The d3 packages ship only .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    // jest-expo's default preset is iOS.
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
    },
  ],
  // With a cold cache, the first test of a file waits for React Native to be transformed.
  testTimeout: 180_000,
};
