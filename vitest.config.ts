import { defineConfig } from 'vitest/config';

import { builtEntries } from './scripts/builtEntries.ts';

const MINUTE_MS = 60_000;
const FOLDERS = '{{packages/*,apps/server}/{src,test},dev,scripts}';
const SYSTEM_TESTS = ['{apps/server/test,e2e}/system/**/*.test.ts', `${FOLDERS}/**/*.system.test.ts`];
const ON_THE_SERVER = {
  globalSetup: 'scripts/builtEntries.ts',
  // A worker loads NestJS, the catalogue and the OCR models once. A test undoes whatever it sets globally.
  isolate: false,
};

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  plugins: [builtEntries],
  test: {
    // Each further worker starts a server and compiles the same code again, while other steps need the cores.
    maxWorkers: 2,
    // These only end a test that hangs, so they allow for two busy cores.
    testTimeout: 10 * MINUTE_MS,
    hookTimeout: 30 * MINUTE_MS,
    teardownTimeout: MINUTE_MS,
    // Keeps compiled source, never a result.
    experimental: { fsModuleCache: true, fsModuleCachePath: '.cache/vitest' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [`${FOLDERS}/**/*.test.ts`],
          exclude: SYSTEM_TESTS,
          ...ON_THE_SERVER,
        },
      },
      {
        extends: true,
        test: { name: 'native', include: ['apps/mobile/checks/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'system', include: SYSTEM_TESTS, testTimeout: 30 * MINUTE_MS, ...ON_THE_SERVER },
      },
    ],
  },
});
