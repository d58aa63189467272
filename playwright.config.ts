import { basename, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { PHONE } from './e2e/support/phone';
import { chromiumOptions } from './scripts/browser';
import { DIST_DIR, RESULTS_DIR } from './scripts/paths';

const ACCEPTANCE = /acceptance check|firstMinutes/;
const SCREEN_AUDIT = 'screens.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: join(RESULTS_DIR, 'browser', basename(DIST_DIR)),
  // These only end a test that hangs, so they allow for two busy cores.
  timeout: 480_000,
  expect: { timeout: 60_000 },
  forbidOnly: true,
  workers: '75%',
  projects: [
    { name: 'acceptance', grep: ACCEPTANCE, workers: '50%' },
    { name: 'browser', grepInvert: ACCEPTANCE, testIgnore: SCREEN_AUDIT },
    { name: 'screens', testMatch: SCREEN_AUDIT, fullyParallel: true },
  ],
  reporter: 'list',
  use: {
    ...PHONE,
    // On a busy machine a rising sheet can look still, and then move between a click's press and its release.
    reducedMotion: 'reduce',
    launchOptions: chromiumOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
