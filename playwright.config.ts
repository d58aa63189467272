import { basename, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { PHONE } from './e2e/support/phone';
import { chromiumOptions } from './scripts/browser';
import { DIST_DIR, RESULTS_DIR } from './scripts/paths';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: join(RESULTS_DIR, 'browser', basename(DIST_DIR)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
