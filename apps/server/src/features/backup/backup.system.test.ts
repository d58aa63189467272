import { existsSync, readdirSync } from 'node:fs';
import { readFile, stat, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { aNote, pdfLikeBytes, REVIEWER, useOwnServer, type TestClient } from '../../../test';
import { AWKWARD_TEXT, fillAccount, LETTER } from '../../../test/support/fullAccount';
import { everyRow } from '../../../test/support/inspect';
import { newStorage } from '../../../test/support/storage';
import { MailService } from '../../platform/mail/mail.service';
import { readStorageSettings } from '../../platform/settings/readSettings';
import { SCHEMA } from '../../schema';
import { backUp } from './backup';
import { restore } from './restore';

/** One from each release, with its schema and file envelope. Every later one must open them. */
const FIXTURES = fileURLToPath(new URL('../../../test/fixtures', import.meta.url));
const CHANGES_BY_ITSELF = /^pgboss|installation|migrations|rate_limits|sessions|sign_in_codes|job_heartbeats/;

const cleanUps: (() => Promise<void>)[] = [];
afterAll(() => Promise.all(cleanUps.map((cleanUp) => cleanUp())));
const server = useOwnServer();

async function emptyStorage() {
  const { env, remove } = await newStorage(process.env.TEST_DATABASE_URL);
  cleanUps.push(remove);
  return env;
}

async function lastingRows() {
  return Object.entries(await everyRow(server.db))
    .filter(([table]) => !CHANGES_BY_ITSELF.test(table))
    .sort();
}

let ann: TestClient;
let letterKey: string;
let path: string;

beforeAll(async () => {
  ann = await server.signIn();
  letterKey = (await fillAccount(ann, await server.signIn(REVIEWER))).letter.fileKey;
  await server.db.transaction(async (manager) => {
    await server
      .get(MailService)
      .enqueue({ userId: ann.userId, to: ann.email, subject: 'Queued', text: 'Hello' });
    await manager.query(`UPDATE pgboss.job SET start_after = now() + interval '1 hour'`);
  });
  await server.runSchedules();
  path = join(String(server.env.DATA_DIR), 'clinic.backup');
  await backUp(readStorageSettings(server.env), SCHEMA, path, new Date());
});

describe('a backup made while the server runs', () => {
  it('is encrypted and private', async () => {
    expect(await readFile(path, 'latin1')).not.toMatch(/patients\.example|Glucose|manifest/);
    expect((await stat(path)).mode & 0o077).toBe(0);
  });

  it('is refused before anything is written when it is cut short or the key is wrong', async () => {
    const env = { ...server.env, DATABASE_URL: '', DATA_DIR: `${path}.target` };
    await writeFile(`${path}.cut`, (await readFile(path)).subarray(0, -1));

    await expect(restore(readStorageSettings(env), SCHEMA, `${path}.cut`)).rejects.toThrow('damaged');
    await expect(
      restore(readStorageSettings({ ...env, SECRET_KEY: '00'.repeat(32) }), SCHEMA, path),
    ).rejects.toThrow('SECRET_KEY');
    expect(existsSync(env.DATA_DIR)).toBe(false);
  });

  it('brings back every row, file and waiting job, ends every token and has phones start over', async () => {
    const rows = await lastingRows();
    const backedUp = await ann.pull();
    const laterDocument = await ann.addDocument(pdfLikeBytes());
    const { cursor } = await ann.pull();
    const target = await emptyStorage();
    await restore(readStorageSettings(target), SCHEMA, path);
    await server.restart(target);

    expect(await lastingRows()).toEqual(rows);
    expect(await ann.get('/me')).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
    ann = await server.signIn(ann.email);
    expect((await ann.get(`/files/${letterKey}`)).body).toEqual(LETTER);
    expect((await server.mail.nextMail(ann.email, /Queued/)).text).toContain('Hello');
    const afterwards = await ann.pull(cursor);
    expect(afterwards.epoch).not.toBe(backedUp.epoch);
    expect(afterwards.changes).toEqual(backedUp.changes);
    await ann.push('documents', [laterDocument]);
    expect((await ann.pull(afterwards.cursor)).changes).toMatchObject([{ data: laterDocument }]);
    expect((await ann.get(`/files/${laterDocument.fileKey}`)).status).toBe(404);
  });

  it('needs to carry no sequence, since no table has one', async () => {
    expect(await server.db.query('SELECT sequencename FROM pg_sequences')).toEqual([
      { sequencename: 'migrations_id_seq' },
    ]);
  });
});

it('makes no backup of a folder that holds no data', async () => {
  const settings = readStorageSettings({ ...server.env, DATABASE_URL: '', DATA_DIR: `${path}.mistyped` });
  await expect(backUp(settings, SCHEMA, `${path}.empty`, new Date())).rejects.toThrow('no data to back up');
  expect(existsSync(`${path}.empty`)).toBe(false);
});

it('puts no backup in the place of something that is not a file', async () => {
  await symlink(path, `${path}.link`);
  await expect(backUp(readStorageSettings(server.env), SCHEMA, `${path}.link`, new Date())).rejects.toThrow(
    'Name a file',
  );
});

it.each(readdirSync(FIXTURES).filter((name) => /^version-\d+\.backup$/.test(name)))(
  'opens %s',
  async (name) => {
    const target = await emptyStorage();
    await restore(readStorageSettings(target), SCHEMA, join(FIXTURES, name));
    await server.restart(target);
    const patient = await server.signIn('ann@patients.example');
    const records = (await patient.pull()).changes.map(({ data }) => data);
    const letter = records.find(({ title }) => title === 'Discharge letter');
    const result = records.find(({ status }) => status === 'ready');

    expect((await patient.get('/me')).body).toMatchObject({
      sex: 'female',
      birthDate: '1980-02-29',
      heightCm: 167.5,
    });
    expect(records).toContainEqual(expect.objectContaining({ body: AWKWARD_TEXT }));
    expect((await patient.get(`/files/${letter.fileKey}`)).body).toEqual(LETTER);
    expect((await patient.get(`/lab-results/${result.id}`)).body.biomarkers).toMatchObject([
      { value: 7.1, flag: 'high' },
    ]);
    expect(await patient.push('notes', [aNote()])).toMatchObject([{ outcome: 'stored' }]);
  },
);
