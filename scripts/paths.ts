import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');
export const MOBILE_DIR = join(ROOT, 'apps/mobile');

/** `STEADWELL_DIST` points the tests at another build, such as an installed package’s. */
export const DIST_DIR = resolve(ROOT, process.env.STEADWELL_DIST ?? 'dist');
export const SERVER_DIR = join(DIST_DIR, 'server');
export const SERVER_BIN = join(SERVER_DIR, 'steadwell.js');
export const WEB_DIR = join(DIST_DIR, 'web');

export const RESULTS_DIR = join(ROOT, 'test-results');

export const LOAD_TYPESCRIPT = ['--import', new URL('loadTypeScript.mjs', import.meta.url).href];

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
