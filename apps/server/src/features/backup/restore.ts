import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';

import type { DataSource, EntityManager } from 'typeorm';
import { z } from 'zod';

import { InstallationEntity } from '../../platform/database/installation.entity';
import { drain } from '../../platform/encryption/byteReader';
import { openDatabase, type Schema } from '../../platform/database/openDatabase';
import { isInstalled, lockSchema, migrate } from '../../platform/database/prepareDatabase';
import { scrubIfMarked } from '../../platform/database/scrub';
import { OperatorError } from '../../platform/failures';
import { openBlobStore } from '../../platform/fileStores/openBlobStore';
import { withSpooled } from '../../platform/fileStores/spool';
import { JobsRepository } from '../../platform/jobs/jobs.repository';
import type { StorageSettings } from '../../platform/settings/settings';
import { UserEntity } from '../accounts/user.entity';
import { SessionEntity } from '../auth/session.entity';
import { ReviewerEntity } from '../reviewers/reviewer.entity';
import { manifestSchema, readArchive, type Manifest } from './archive';
import { dropTables, insertRows } from './tables';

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
  if (await manager.exists(UserEntity)) {
    throw new OperatorError(
      'The database already has accounts. Set DATA_DIR or DATABASE_URL to an empty one.',
    );
  }
  await dropTables(manager);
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

/** The backup can't know which tokens were ended after it. A device whose token has expired keeps its unsent work. */
async function endAllTokens(manager: EntityManager): Promise<void> {
  await manager.updateAll(SessionEntity, {
    expiresAt: () => `least(last_used_at, now() - interval '1 day')`,
  });
  await manager.updateAll(ReviewerEntity, { tokenHash: null });
}

/** The rows go into the tables of their own day, and later migrations then bring them up to date. */
async function load(
  dataSource: DataSource,
  settings: StorageSettings,
  path: string,
  manifest: Manifest,
): Promise<void> {
  const jobs = JobsRepository.on(dataSource);
  await jobs.createQueues(new Set(manifest.jobs.map(({ queue }) => queue)));
  await dataSource.transaction(async (manager) => {
    await lockSchema(manager);
    await clearUnusedTables(manager);
    await migrate(manager, settings.secretKey, manifest.schema);
    await loadEntries(manager, settings, path);
    await migrate(manager, settings.secretKey);
    for (const job of manifest.jobs) await jobs.send(job);
    await endAllTokens(manager);
    await manager.updateAll(InstallationEntity, { epoch: randomUUID() });
  });
  await scrubIfMarked(dataSource, settings);
}

export async function restore(settings: StorageSettings, schema: Schema, path: string): Promise<Manifest> {
  const manifest = await verify(path, settings.secretKey);
  const database = await openDatabase(settings, schema);
  await load(database.dataSource, settings, path, manifest).finally(() => database.close());
  return manifest;
}
