import fs from 'node:fs';
import { readFile, stat } from 'node:fs/promises';

import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { newStorage } from '../../../../test/support/storage';
import { readStorageSettings } from '../../settings/readSettings';
import { poolOf, runPrepared } from '../driver';
import { openDatabase, type Database } from '../openDatabase';
import { reclaimSpace } from '../upkeep.service';
import { openDurablePglite } from './durablePglite';
import { databaseFolder, socketPointer } from './places';

const storage = await newStorage();
const settings = readStorageSettings(storage.env);
let database: Database;
const query = (sql: string) => database.dataSource.query(sql);

beforeAll(async () => {
  database = await openDatabase(settings, {});
});
afterAll(() => database.close().then(storage.remove));

it('keeps concurrent transactions apart', async () => {
  await query('CREATE TABLE numbers (n integer)');
  const insertOrRollBack = (n: number) =>
    database.dataSource.transaction(async (manager) => {
      await manager.query('INSERT INTO numbers VALUES ($1)', [n]);
      if (n % 2 === 1) throw new Error('Odd');
    });
  await Promise.allSettled(Array.from({ length: 200 }, (_, n) => insertOrRollBack(n)));
  expect(await query('SELECT count(*)::int, max(n % 2) AS odd FROM numbers')).toEqual([
    { count: 100, odd: 0 },
  ]);
});

it('flushes every commit to the disk', async () => {
  const other = await newStorage();
  const pglite = await openDurablePglite(databaseFolder(other.env.DATA_DIR), vi.fn());
  onTestFinished(() => pglite.close().then(other.remove));
  await pglite.exec('CREATE TABLE numbers (n integer)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n += 1) await pglite.query('INSERT INTO numbers VALUES ($1)', [n]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

it('refuses to be opened a second time', async () => {
  await expect(openDatabase(settings, {})).rejects.toThrow(/^DATA_DIR .* is in use/);
});

it('reuses the space of old row versions', async () => {
  await query(`CREATE TABLE edits AS SELECT n, repeat('x', 500) AS body FROM generate_series(1, 1000) AS n`);
  const sizeBytes = async () => (await query(`SELECT pg_relation_size('edits')::int AS size`))[0].size;
  const before = await sizeBytes();
  for (let round = 0; round < 4; round += 1) {
    await query('UPDATE edits SET n = n + 1');
    await reclaimSpace(database.dataSource);
  }
  expect(await sizeBytes()).toBeLessThan(2.2 * before);
});

it('listens only in a folder that other users are shut out of', async () => {
  const socketDir = await readFile(socketPointer(settings.dataDir), 'utf8');
  expect((await stat(socketDir)).mode & 0o077).toBe(0);
});

it('carries on after a failed statement has cost it its connection', async () => {
  const one = () => runPrepared(database.dataSource.manager, { name: 'one', text: 'SELECT 1 AS n' }, []);
  await one();
  await expect(poolOf(database.dataSource).query('BEGIN; SELECT 1 / 0; COMMIT')).rejects.toThrow(
    'division by zero',
  );
  expect(await one()).toEqual([{ n: 1 }]);
});
