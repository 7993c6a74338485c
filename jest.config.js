const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@notifee',
  'nativewind',
  'fast-check',
  'pure-rand',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/index.ts'],
    globalSetup: '<rootDir>/test/setup/startServer.ts',
    globalTeardown: '<rootDir>/test/setup/stopServer.ts',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.ts',
      // The React Native build of axios would use Expo's stubbed fetch instead of real HTTP.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(availableParallelism(), 4),
};
