const { implementationAliases } = require('./buildSettings');

const testVersions = implementationAliases({
  APP_REMINDERS: 'recording',
  APP_SYNC_STORE: 'memory',
  APP_FILE_STORAGE: 'memory',
});

/** Packages that are published as ES modules or as untranspiled source. */
const TRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@notifee',
  '@bugsnag',
  '@openspacelabs',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'uuid',
];

module.exports = {
  // On an empty cache, the first test that starts the whole app also compiles it.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,adapters,dev,test}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    // The preset leaves .mjs files alone.
    transform: { '[.]mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...testVersions, '^@/(.*)$': '<rootDir>/src/$1' },
  })),
};
