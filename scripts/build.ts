// Builds the named parts, or all of them, and skips those whose sources are unchanged.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundleOfflineWorker } from './bundleOfflineWorker';
import { bundleServer } from './bundleServer';
import { compressWebApp } from './compressWebApp';
import { DIST_DIR, EXPO_ENV, MOBILE_DIR, SERVER_DIR, WEB_DIR } from './paths';
import { run } from './shell';
import { fingerprint } from './sources';

interface Part {
  readonly name: string;
  readonly progress: string;
  readonly outDir: string;
  readonly sources: readonly string[];
  readonly build: () => Promise<void>;
}

async function exportWebApp(): Promise<void> {
  await run(`npx expo export --platform web --output-dir "${WEB_DIR}"`, { cwd: MOBILE_DIR, env: EXPO_ENV });
  await bundleOfflineWorker();
  await compressWebApp();
}

const PARTS: readonly Part[] = [
  {
    name: 'server',
    progress: 'Building the server…',
    outDir: SERVER_DIR,
    sources: ['{apps/server,packages/*}/src/**'],
    build: bundleServer,
  },
  {
    name: 'web',
    progress: 'Building the web app, which takes about a minute the first time…',
    outDir: WEB_DIR,
    sources: ['apps/mobile/**', 'packages/{domain,catalogue,importer}/src/**'],
    build: exportWebApp,
  },
];

const asked = process.argv.slice(2);
const appSettings = Object.entries(process.env).filter(([name]) => /^(APP|EXPO_PUBLIC|BUGSNAG)_/.test(name));

for (const part of PARTS.filter(({ name }) => asked.length === 0 || asked.includes(name))) {
  const stamp = join(DIST_DIR, `.${part.name}-sources`);
  const wanted = fingerprint(part.sources, appSettings);
  if (existsSync(part.outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) continue;

  console.log(part.progress);
  for (const path of [stamp, part.outDir]) rmSync(path, { recursive: true, force: true });
  await part.build();
  writeFileSync(stamp, wanted);
}
