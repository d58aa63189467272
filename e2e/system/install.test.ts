import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { photoOf, reportPdf } from '@steadwell/lab-reader/testing';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ROOT } from '../../scripts/paths';

/** `npm test` hands the checkout's npm settings to its children, and a user's shell has none of them. */
const USERS_ENV = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(config_(ignore_scripts|local_prefix|loglevel)|package|lifecycle)|NODE_ENV$|VITEST|STEADWELL_)/.test(
        name,
      ),
  ),
);

async function shell(command: string, cwd: string, env = {}) {
  const { stdout } = await promisify(exec)(command, {
    cwd,
    env: { ...USERS_ENV, ...env },
    maxBuffer: 2 ** 26,
  }).catch((error) => {
    throw new Error(`${error.message}\n${error.stdout}`);
  });
  return stdout.trim();
}

const SOURCES = {
  'the packed file': async () => join(ROOT, (await shell('npm run -s package', ROOT)).split('\n').at(-1)!),
  'a git URL': async () => `git+${pathToFileURL(ROOT)}`,
};

describe.each(Object.entries(SOURCES))('Steadwell installed from %s', (_, source) => {
  let folder: string;
  const installed = (path: string) => join(folder, 'node_modules/steadwell', path);

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'steadwell-install-'));
    await writeFile(join(folder, 'package.json'), '{}');
    await shell(`npm install "${await source()}"`, folder);
  }, 20 * 60_000);

  afterAll(() => rm(folder, { recursive: true, force: true }));

  test('serves the API and the web app through acceptance check 8', async () => {
    const command = 'npx playwright test --grep "acceptance check 8.*PDF"';
    expect(await shell(command, ROOT, { STEADWELL_DIST: installed('dist') })).toContain('1 passed');
  });

  test('reads a photo', async () => {
    const pdf = await reportPdf({
      rows: [{ name: 'Glucose', value: '7.1', unit: 'mmol/L', range: '3.9-5.5' }],
    });
    await writeFile(join(folder, 'report.jpg'), await photoOf(pdf, { seed: 1, degrees: 3 }));
    const { rows } = JSON.parse(await shell('npx --no steadwell read-lab --json report.jpg', folder));
    expect(rows).toMatchObject([{ printedName: 'Glucose', value: 7.1, flag: 'high' }]);
  });

  test('holds no test login and no test double', async () => {
    const files = await glob('**/*.{js,ts,json,html}', { cwd: installed('.'), ignore: ['node_modules'] });
    expect(files).toContain('dist/web/index.html');
    expect(files.filter((file) => !file.startsWith('dist/'))).toEqual(['package.json']);
    for (const file of files) {
      const text = await readFile(installed(file), 'utf8');
      expect(
        /@steadwell\.test|recordingScheduler|memorySyncStore|memoryFileStorage/.exec(text)?.[0],
        file,
      ).toBeUndefined();
    }
  });
});
