const reactNativePreset = require('@react-native/jest-preset');

// Packages that are published as ES modules or with JSX.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@native-html',
  '@reduxjs/toolkit',
  'character-entities',
  'immer',
  'stringify-entities',
  'react-redux',
];

const createPlatformProject = (platform, testPattern) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...reactNativePreset.haste, defaultPlatform: platform },
  testMatch: [`<rootDir>/test/screens/${testPattern}`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    // The subdirectories hold tests that render nothing, so they run once.
    createPlatformProject('ios', '**/*.test.js'),
    createPlatformProject('android', '*.test.js'),
    {
      displayName: 'simulation',
      testMatch: ['<rootDir>/test/simulation/*.test.js'],
      testEnvironment:
        '<rootDir>/test/simulation/support/ServerEnvironment.cjs',
    },
  ],
};
