const { availableParallelism } = require('node:os');

// These packages ship Flow, or rely on babel-preset-expo.
const BABEL_PACKAGES = ['@?react-native', '@?expo', '@notifee'];

// These ship only ES modules, TypeScript or JSX, which esbuild compiles many times faster.
const ESBUILD_PACKAGES = [
  '@react-navigation',
  '@shopify/flash-list',
  'fast-check',
  'nativewind',
  'pure-rand',
  'react-native-calendars',
  'react-native-css-interop',
  'react-native-element-dropdown',
  'react-native-gesture-handler',
  'react-native-markdown-display',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-toast-message',
  'react-native-worklets',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup/index.ts'],
    globalSetup: '<rootDir>/test/setup/startServers.ts',
    globalTeardown: '<rootDir>/test/setup/stopServers.ts',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.ts',
      // The React Native build of axios would use Expo's stubbed fetch instead of real HTTP.
      '^axios$': require.resolve('axios'),
    },
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.[jt]sx?$`]:
        '<rootDir>/test/setup/esbuildTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Only screens and device services depend on the platform, so the other tests run once.
    createProject('android', ['**/*.test.tsx', '**/test/device/*.test.ts']),
  ],
  testTimeout: 60_000,
  // Workers often wait for the server or a timer, so one more than the cores keeps them all busy.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
};
