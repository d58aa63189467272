import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { LOAD_TYPESCRIPT, ROOT } from '../scripts/paths';
import { ApiClient } from './apiClient';
import { DEMO_PATIENT, DEMO_REVIEWER_NAME } from './demo/seed';
import { freePort } from './serverProcess';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'steadwell-start-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true, force: true }));

function start(port: number) {
  const env = { ...process.env, PORT: String(port), DATA_DIR };
  const child = spawn(process.execPath, [...LOAD_TYPESCRIPT, 'dev/start.ts'], { cwd: ROOT, env });
  onTestFinished(() => void child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  async function printed(pattern: RegExp) {
    await expect.poll(() => output, { timeout: 540_000 }).toMatch(pattern);
    return pattern.exec(output)![1];
  }
  return { child, printed, exited: once(child, 'exit') };
}

test('the demo patient signs in with the printed code, a busy port is named, and an interrupt frees it', async () => {
  const port = await freePort();
  const running = start(port);
  const url = await running.printed(/running at (\S+)\/app/);

  const terminal = { nextCode: (email) => running.printed(new RegExp(`code for ${email}: (\\d{6})`)) };
  const changes = await (await ApiClient.signIn(url, terminal, DEMO_PATIENT)).pullAll();
  const results = changes.filter(({ record }) => record === 'lab-results').map(({ data }) => data);
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['ready', 'in_review']));
  const discussed = results.find(({ thread }) => thread?.length);
  expect(discussed.summary).toMatch(/B12.*metformin/);
  expect(discussed.thread).toMatchObject([{ from: 'patient' }, { reviewerName: DEMO_REVIEWER_NAME }]);

  const second = start(port);
  await second.printed(/Port \d+ is in use/);
  expect(await second.exited).toEqual([1, null]);

  running.child.kill('SIGINT');
  await running.exited;
  expect(await freePort(port)).toBe(port);
});
