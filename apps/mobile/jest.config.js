const { implementationAliases } = require('./buildSettings');

const testVersions = implementationAliases({
  APP_REMINDERS: 'recording',
  APP_SYNC_STORE: 'memory',
  APP_FILE_STORAGE: 'memory',
});

/** Packages that are published as ES modules or with JSX. */
const PLAIN_JAVASCRIPT = [
  'expo',
  '@expo',
  'react-native-(gesture-handler|reanimated|screens|worklets)',
  'standard-navigation',
  '@notifee',
  '@openspacelabs',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'uuid',
].join('|');

/**
 * The preset's Babel takes minutes over the thousands of files that the app loads, so it keeps only React Native's
 * Flow. A lazy module runs when one of its exports is first used, as with Metro's inline requires.
 */
function swc(platform, { parser, lazy = false }) {
  const optimizer = { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } };
  const jsc = { parser, transform: { react: { runtime: 'automatic' }, optimizer } };
  return ['@swc/jest', { jsc, module: { lazy }, sourceMaps: true, inlineSourcesContent: false }];
}

/** These test nothing that differs between the platforms, so they run under one. */
const SAME_ON_BOTH = ['<rootDir>/src/data/', '<rootDir>/test/longHistory'];

module.exports = {
  // On an empty cache, the first test that starts the whole app also compiles it.
  testTimeout: 300_000,
  maxWorkers: '50%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,adapters,dev,test}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'ios' ? [] : SAME_ON_BOTH,
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    transform: {
      '(/node_modules/.*|[.]test)[.]tsx?$': swc(platform, {}),
      '[.]tsx?$': swc(platform, { lazy: { patterns: ['.'] } }),
      [`/node_modules/(${PLAIN_JAVASCRIPT}).*[.]m?js$`]: swc(platform, {
        parser: { syntax: 'ecmascript', jsx: true },
      }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!@?react-native|@bugsnag|${PLAIN_JAVASCRIPT})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...testVersions, '^@/(.*)$': '<rootDir>/src/$1' },
    // Looking these up on the sandbox's global object is slow.
    sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String', 'Symbol'],
  })),
};
