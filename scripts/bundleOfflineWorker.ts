import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { build } from 'rolldown';

import { MOBILE_DIR, WEB_DIR } from './paths';

/** All that the app needs, but for the character maps and fonts that few PDFs ask pdf.js for. */
const KEPT_OFFLINE = /^(index\.html|(_expo|assets)\/.*\.(js|css|ttf|png)|pdfjs\/.*\.(mjs|wasm))$/;

/** Adds the service worker to an exported web app, with the list of that export's files. */
export async function bundleOfflineWorker(): Promise<void> {
  const files = readdirSync(WEB_DIR, { recursive: true, encoding: 'utf8' })
    .map((path) => path.replaceAll(sep, '/'))
    .filter((url) => KEPT_OFFLINE.test(url))
    .sort()
    .map((url) => ({
      url,
      revision: createHash('sha256')
        .update(readFileSync(join(WEB_DIR, url)))
        .digest('hex'),
    }));
  await build({
    input: join(MOBILE_DIR, 'offlineWorker.ts'),
    platform: 'browser',
    transform: { define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' } },
    output: { file: join(WEB_DIR, 'offline.js'), format: 'iife', minify: true },
  });
}
