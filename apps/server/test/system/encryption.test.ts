import { readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, describe, expect, it } from 'vitest';

import { REVIEWER, useOwnServer, type TestClient } from '..';
import { rotateKey } from '../../src/cli/rotateKey';
import { restore } from '../../src/features/backup/restore';
import { reclaimSpace } from '../../src/platform/database/upkeep.service';
import { readStorageSettings } from '../../src/platform/settings/readSettings';
import { SCHEMA } from '../../src/schema';
import { bodyOf } from '../support/client';
import { fillAccount, LETTER } from '../support/fullAccount';
import { everyRow } from '../support/inspect';
import { newStorage } from '../support/storage';

const VERSION_1 = fileURLToPath(new URL('../fixtures/version-1.backup', import.meta.url));
/** What `fillAccount` stores: a note, a medicine, a goal, a lab value, a document's title and a birth date. */
const HEALTH_DATA = [
  'Slept well',
  'Metformin',
  'Lose weight',
  'Glucose',
  'mmol/L',
  'Discharge',
  '1980-02-29',
];
const NEW_SECRET_KEY = '7a'.repeat(32);

const migrated = await newStorage(process.env.TEST_DATABASE_URL);
await restore(readStorageSettings(migrated.env), SCHEMA, VERSION_1);
afterAll(migrated.remove);
const server = useOwnServer(migrated.env);

/** Which files of the data folder hold any of these. */
async function filesHolding(needles: readonly Buffer[]) {
  const found: string[] = [];
  for (const name of await readdir(migrated.env.DATA_DIR, { recursive: true })) {
    const bytes = await readFile(join(migrated.env.DATA_DIR, name)).catch(() => Buffer.alloc(0));
    for (const needle of needles) if (bytes.includes(needle)) found.push(`${name}: ${needle}`);
  }
  return found;
}

async function expectNothingReadable() {
  const needles = HEALTH_DATA.map((text) => Buffer.from(text));
  const dump = JSON.stringify(await everyRow(server.db));
  expect(
    needles.filter((one) => dump.includes(String(one)) || dump.includes(one.toString('hex'))).join(),
  ).toBe('');
  expect(await filesHolding(needles)).toEqual([]);
}

async function allSeenBy(patient: TestClient) {
  const records = (await patient.pull()).changes;
  const paths = records.flatMap(({ record, data }) => {
    if (record === 'lab-results') return `/lab-results/${data.id}`;
    return data.title === 'Discharge letter' ? `/files/${data.fileKey}` : [];
  });
  const replies = await Promise.all(paths.map(async (path) => bodyOf(await patient.get(path))));
  return { records, replies, repeatedUpload: bodyOf(await patient.upload(LETTER)) };
}

describe('neither the data folder nor a dump shows health data', () => {
  it('that the first release stored readably, once it has been migrated', async () => {
    const ann = await server.signIn('ann@patients.example');
    const pulled = JSON.stringify(await ann.pull());
    expect(HEALTH_DATA.filter((text) => !pulled.includes(text))).toEqual([]);
    expect(pulled).toContain(bodyOf(await ann.upload(LETTER)).fileKey);
    await expectNothingReadable();
  });

  it('of a new account, before and after it is deleted', async () => {
    const bob = await server.signIn();
    await fillAccount(bob, await server.signIn(REVIEWER));
    await reclaimSpace(server.db);
    await expectNothingReadable();
    await bob.delete('/me');
    await expectNothingReadable();
  });
});

it('a new SECRET_KEY opens everything, the old one nothing, and the change can be run twice', async () => {
  const ann = await server.signIn('ann@patients.example');
  const before = await allSeenBy(ann);
  const oldKeys: { wrapped: Buffer }[] = await server.db.query('SELECT wrapped FROM account_keys');
  const env = { ...server.env, NEW_SECRET_KEY };
  await expect(rotateKey(env)).rejects.toThrow(/Stop .* first/);
  await server.stop();

  const letter = join(migrated.env.DATA_DIR, 'files', before.repeatedUpload.fileKey);
  await rename(letter, `${letter}.away`);
  await expect(rotateKey(env)).rejects.toThrow('missing or damaged: 1');
  await rename(`${letter}.away`, letter);
  expect(await rotateKey(env)).toBe(await rotateKey(env));

  expect(await filesHolding(oldKeys.map(({ wrapped }) => wrapped))).toEqual([]);
  await server.restart({ SECRET_KEY: NEW_SECRET_KEY });
  expect(await allSeenBy(ann)).toEqual(before);
});
