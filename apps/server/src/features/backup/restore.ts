import { json } from 'node:stream/consumers';

import type { DataSource, EntityManager } from 'typeorm';
import { z } from 'zod';

import { drain } from '../../platform/encryption/byteReader';
import { openDatabase } from '../../platform/database/openDatabase';
import { lockSchema, migrate, undoMigrations } from '../../platform/database/prepareDatabase';
import { OperatorError } from '../../platform/failures';
import { withSpooled } from '../files/spool';
import { openBlobStore } from '../../platform/fileStores/openBlobStore';
import { createQueues, sendJob } from '../../platform/jobs/boss';
import type { StorageSettings } from '../../platform/settings/settings';
import { manifestSchema, readArchive, type Manifest } from './archive';
import { insertRows, isInstalled } from './tables';

const rowsSchema = z.array(z.string());

/** Reads the whole backup, so that a damaged one is refused before anything has been written. */
async function verify(path: string, secretKey: Buffer): Promise<Manifest> {
  let manifest: unknown;
  for await (const { type, content } of readArchive(path, secretKey)) {
    if (type === 'manifest') manifest = await json(content);
    else await drain(content);
  }
  return manifestSchema.parse(manifest);
}

/** A server that was started and never used leaves tables, which may be newer than the backup's. */
async function clearUnusedTables(manager: EntityManager): Promise<void> {
  if (!(await isInstalled(manager))) return;
  await manager.query('LOCK users IN SHARE MODE');
  if ((await manager.query<unknown[]>('SELECT 1 FROM users LIMIT 1')).length > 0) {
    throw new OperatorError(
      'The database already has accounts. Set DATA_DIR or DATABASE_URL to an empty one.',
    );
  }
  await undoMigrations(manager);
}

async function loadEntries(manager: EntityManager, settings: StorageSettings, path: string): Promise<void> {
  const store = await openBlobStore(settings);
  for await (const { type, name, content } of readArchive(path, settings.secretKey)) {
    if (type === 'rows') await insertRows(manager, name, rowsSchema.parse(await json(content)));
    else if (type === 'file')
      await withSpooled(settings.dataDir, content, (spooled) => store.put(name, spooled));
    else await drain(content);
  }
}

/** The rows go into the tables of their own day, and later migrations then bring them up to date. */
async function load(
  dataSource: DataSource,
  settings: StorageSettings,
  path: string,
  manifest: Manifest,
): Promise<void> {
  await createQueues(dataSource, new Set(manifest.jobs.map(({ queue }) => queue)));
  await dataSource.transaction(async (manager) => {
    await lockSchema(manager);
    await clearUnusedTables(manager);
    await migrate(manager, manifest.schema);
    await loadEntries(manager, settings, path);
    await migrate(manager);
    for (const job of manifest.jobs) await sendJob(manager, job);
    await manager.query('UPDATE installation SET epoch = gen_random_uuid()');
  });
}

export async function restore(settings: StorageSettings, path: string): Promise<Manifest> {
  const manifest = await verify(path, settings.secretKey);
  const database = await openDatabase(settings);
  await load(database.dataSource, settings, path, manifest).finally(() => database.close());
  return manifest;
}
