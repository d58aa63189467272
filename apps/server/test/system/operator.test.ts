import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import pg from 'pg';
import { afterAll, expect, it } from 'vitest';

import { SERVER_BIN } from '../../../../scripts/paths';
import { deploy, PATIENTLY, steadwell } from '../support/deployment';
import { LETTER } from '../support/fullAccount';
import { startPostgres } from '../support/postgres';
import { queryOnce } from '../support/storage';

const postgres = await startPostgres();
afterAll(postgres.remove);

it.each([
  ['the embedded database', undefined],
  ['PostgreSQL', postgres.url],
])(
  'on %s, the commands work beside the server, and a deletion is repeated after a restore',
  async (_, url) => {
    const [clinic, restored] = [await deploy(url), await deploy(url)];
    const run = (...args: string[]) => steadwell(clinic.env, ...args);
    const [backup = '', archive = '', log = ''] = ['backup', 'zip', 'log'].map((name) =>
      join(clinic.env.DATA_DIR, name),
    );
    const server = await clinic.launch('serve');
    const [ann, bob] = [await clinic.signIn(), await clinic.signIn()];
    await ann.addDocument(LETTER);
    await run('backup', backup);

    expect(await run('status', '--max-backup-age', '1')).toMatchObject({ exitCode: 0, stderr: '' });
    expect((await run('reviewers', 'add', bob.email)).stdout).toContain('Set-up token');
    expect((await bob.get('/me')).body.role).toBe('reviewer');
    expect(await run('accounts', 'export', ann.email, archive)).toMatchObject({ exitCode: 0 });
    expect((await stat(archive)).mode & 0o077).toBe(0);
    expect(await steadwell({ ...clinic.env, SECRET_KEY: '00'.repeat(32) }, 'accounts', 'list')).toMatchObject(
      {
        exitCode: 1,
        stderr: expect.stringMatching(/^SECRET_KEY is not the key/),
      },
    );
    expect((await run('accounts', 'erase', ann.email)).stderr).toContain('--yes');
    await run('accounts', 'erase', ann.email, '--yes');
    await server.stop();
    await writeFile(log, (await run('accounts', 'deletions')).stdout);

    await steadwell(restored.env, 'restore', backup);
    expect((await steadwell(restored.env, 'accounts', 'erase', '--from', log)).stdout).toContain(
      `Erased ${ann.email}`,
    );
  },
);

it('no second server starts beside a suspended one, which carries on when it is resumed', async () => {
  const clinic = await deploy();
  const server = await clinic.launch('serve');
  server.process.kill('SIGSTOP');
  await expect(clinic.launch('serve')).rejects.toThrow('is in use by another Steadwell process');
  server.process.kill('SIGCONT');
  expect((await (await clinic.signIn()).get('/me')).status).toBe(200);
});

it('a change of SECRET_KEY that is killed half-way loses nothing, and can be run again', async () => {
  const clinic = await deploy(postgres.url);
  const server = await clinic.launch('serve');
  const patients = [await clinic.signIn(), await clinic.signIn()];
  const paths = await Promise.all(
    patients.map(async (one) => `/files/${(await one.addDocument(LETTER)).fileKey}`),
  );
  const letters = () =>
    Promise.all(patients.map(async (one, index) => (await one.get(String(paths[index]))).body));
  const env = { ...clinic.env, NEW_SECRET_KEY: '7a'.repeat(32) };
  expect((await steadwell(env, 'rotate-key')).stderr).toContain('Stop every server');
  await server.stop();

  // A lock on the second key holds the command up once it has rewrapped the first.
  const obstacle = new pg.Client(env.DATABASE_URL);
  await obstacle.connect();
  await obstacle.query(`BEGIN; SELECT FROM account_keys WHERE user_id = '${patients[1]?.userId}' FOR UPDATE`);
  const rotation = spawn(process.execPath, [SERVER_BIN, 'rotate-key'], { env });
  await expect
    .poll(() => queryOnce(env.DATABASE_URL, 'SELECT FROM pg_locks WHERE NOT granted'), PATIENTLY)
    .toHaveLength(1);
  rotation.kill('SIGKILL');
  await once(rotation, 'exit');
  await obstacle.end();

  const withOldKey = await clinic.launch('serve');
  expect(await letters()).toEqual([LETTER, LETTER]);
  await withOldKey.stop();
  expect(await steadwell(env, 'rotate-key')).toMatchObject({ exitCode: 0 });
  expect((await steadwell(env, 'serve')).stderr).toContain('SECRET_KEY is not the key');
  await clinic.launch('serve', { SECRET_KEY: env.NEW_SECRET_KEY });
  expect(await letters()).toEqual([LETTER, LETTER]);
});
