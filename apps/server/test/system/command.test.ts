import { execFileSync } from 'node:child_process';

import { expect, it } from 'vitest';

import { deploy, PATIENTLY, steadwell } from '../support/deployment';
import { aNote, pdfLikeBytes } from '../support/records';
import { Workload } from '../support/workload';

/** A full disk sends no signal, but the cap that stands in for one does. */
const IGNORE_FILE_SIZE_SIGNAL = "--import=data:text/javascript,process.on('SIGXFSZ',()=>{})";

it('stops with one line that names the cause', async () => {
  const { env, mail, launch } = await deploy();
  await (await launch('serve')).stop();

  for (const [overrides, args, beginning] of [
    [{ SECRET_KEY: '' }, ['serve'], 'SECRET_KEY is missing'],
    [{ SECRET_KEY: '00'.repeat(32) }, ['serve'], 'SECRET_KEY is not the key'],
    [{ PORT: String(mail.port) }, ['serve'], `PORT ${mail.port} is already in use`],
    [{}, ['worker'], 'DATABASE_URL is missing'],
    [{}, ['restore', 'missing.backup'], "missing.backup can't be used"],
    [{}, ['restore', import.meta.filename], '.* was not written by Steadwell'],
  ] as const) {
    expect(await steadwell({ ...env, ...overrides }, ...args)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(new RegExp(`^${beginning}.*\\.\\n$`)),
    });
  }
});

it('says when there is no reviewer, and ends cleanly when it is interrupted at work', async () => {
  const clinic = await deploy(undefined, { REVIEWER_EMAILS: '' });
  const server = await clinic.launch('serve');
  const workload = new Workload(await clinic.signIn());
  await workload.round(() => server.stop('SIGINT'));

  expect(server.process.exitCode).toBe(0);
  expect(server.output().trim().split('\n').sort()).toEqual([
    expect.stringContaining('REVIEWER_EMAILS'),
    expect.stringContaining(server.url),
  ]);
  await clinic.launch('serve');
  await workload.expectNothingLost();
});

it('refuses a flood of wasteful bodies within a small heap', async () => {
  const clinic = await deploy(undefined, { NODE_OPTIONS: '--max-old-space-size=512' });
  await clinic.launch('serve');
  const eve = await clinic.signIn();
  const body = `{"records":[${'{},'.repeat(2_700_000)}{}]}`;
  const replies = await Promise.all(Array.from({ length: 12 }, () => eve.put('/sync/notes', body)));

  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([413]));
  expect((await eve.get('/health')).status).toBe(200);
});

it('says when the disk takes no more, and carries on without a restart once it does', async () => {
  const clinic = await deploy(undefined, { NODE_OPTIONS: IGNORE_FILE_SIZE_SIGNAL });
  const server = await clinic.launch('serve');
  const ann = await clinic.signIn();
  const workload = new Workload(ann);
  // Filling a real disk would need root. A cap on file size fails the process's writes in the same places.
  const capFiles = (bytes: string) =>
    execFileSync('prlimit', [`--pid=${server.process.pid}`, `--fsize=${bytes}:`]);
  const pushNote = () => ann.put('/sync/notes', { records: [aNote()] });

  capFiles('17000000');
  expect(await ann.upload(pdfLikeBytes(18_000_000))).toMatchObject({
    status: 507,
    body: { message: expect.stringContaining('out of space') },
  });
  await workload.round(async () => {
    capFiles('1');
    expect([503, 507]).toContain((await pushNote()).status);
  });
  capFiles('unlimited');

  await expect.poll(pushNote, PATIENTLY).toMatchObject({ status: 200 });
  await workload.expectNothingLost();
});
