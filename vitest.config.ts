import { defineConfig } from 'vitest/config';

import { LOAD_TYPESCRIPT } from './scripts/paths.ts';

const MINUTE_MS = 60_000;
const SYSTEM_TESTS = ['apps/server/test/system/**/*.test.ts', 'e2e/system/**/*.test.ts'];

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    // Child processes and worker threads inherit this, and so run from source.
    execArgv: LOAD_TYPESCRIPT,
    // These only end a test that hangs, so they allow for two busy cores.
    testTimeout: 10 * MINUTE_MS,
    hookTimeout: 30 * MINUTE_MS,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages/*,apps/server}/{src,test}/**/*.test.ts', '{dev,scripts}/**/*.test.ts'],
          exclude: SYSTEM_TESTS,
          // A worker loads NestJS, the catalogue and the OCR models once. A test undoes whatever it sets globally.
          isolate: false,
        },
      },
      {
        extends: true,
        test: { name: 'native', include: ['apps/mobile/checks/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'system', include: SYSTEM_TESTS, testTimeout: 30 * MINUTE_MS },
      },
    ],
  },
});
