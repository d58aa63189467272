import { existsSync } from 'node:fs';
import { Readable } from 'node:stream';

import type { EntityManager } from 'typeorm';

import { databaseFolder } from '../../platform/database/embedded/places';
import { borrowSnapshot } from '../../platform/database/embedded/snapshot';
import { openDatabase, type Database, type Schema } from '../../platform/database/openDatabase';
import { checkSecretKey, isInstalled, schemaVersion } from '../../platform/database/prepareDatabase';
import { OperatorError } from '../../platform/failures';
import { openBlobStore } from '../../platform/fileStores/openBlobStore';
import { JobsRepository } from '../../platform/jobs/jobs.repository';
import type { StorageSettings } from '../../platform/settings/settings';
import { UserEntity } from '../accounts/user.entity';
import { FileEntity } from '../files/file.entity';
import { writeArchive, type Entry } from './archive';
import { noteBackup } from './lastBackup';
import { rowBatchesOf, tablesToBackUp } from './tables';

const NO_DATA = "There is no data to back up. Set DATA_DIR or DATABASE_URL to the server's own.";

export interface BackupSummary {
  accounts: number;
  fileKeys: string[];
  /** Files that the database lists and the store lacks. */
  missingFiles: number;
}

function jsonEntry(type: Entry['type'], name: string, value: unknown): Entry {
  const bytes = Buffer.from(JSON.stringify(value));
  return { type, name, sizeBytes: bytes.length, content: Readable.from([bytes]) };
}

async function openForBackup(settings: StorageSettings, schema: Schema): Promise<Database> {
  if (settings.databaseUrl) return openDatabase(settings, schema);
  if (!existsSync(databaseFolder(settings.dataDir))) throw new OperatorError(NO_DATA);
  const snapshot = await borrowSnapshot(settings.dataDir);
  if (!snapshot) return openDatabase(settings, schema);
  try {
    const copy = await openDatabase({ ...settings, dataDir: snapshot.dataDir }, schema);
    return { ...copy, close: (): Promise<void> => copy.close().finally(() => snapshot.release()) };
  } catch (error) {
    snapshot.release();
    throw error;
  }
}

async function* databaseEntries(manager: EntityManager, now: Date): AsyncGenerator<Entry> {
  const manifest = {
    createdAt: now,
    schema: await schemaVersion(manager),
    jobs: await JobsRepository.on(manager).unfinished(),
  };
  yield jsonEntry('manifest', 'manifest', manifest);
  for (const table of await tablesToBackUp(manager)) {
    for await (const rows of rowBatchesOf(manager, table)) yield jsonEntry('rows', table.name, rows);
  }
}

/** One transaction, so that every table is seen at the same moment while the server goes on writing. */
async function* snapshotEntries(
  settings: StorageSettings,
  schema: Schema,
  now: Date,
  summary: BackupSummary,
): AsyncGenerator<Entry> {
  const database = await openForBackup(settings, schema);
  const runner = database.dataSource.createQueryRunner();
  const { manager } = runner;
  try {
    await runner.startTransaction('REPEATABLE READ');
    if (!(await isInstalled(manager))) throw new OperatorError(NO_DATA);
    await checkSecretKey(manager, settings.secretKey);
    summary.accounts = await manager.count(UserEntity);
    summary.fileKeys = (await manager.find(FileEntity, { select: { key: true } })).map(({ key }) => key);
    yield* databaseEntries(manager, now);
  } finally {
    await runner.release();
    await database.close();
  }
}

/** Stored files never change, so they can be copied after the database has been let go. */
async function* allEntries(
  settings: StorageSettings,
  schema: Schema,
  now: Date,
  summary: BackupSummary,
): AsyncGenerator<Entry> {
  yield* snapshotEntries(settings, schema, now, summary);
  const store = await openBlobStore(settings);
  for (const key of summary.fileKeys) {
    const blob = await store.get(key);
    if (blob) yield { type: 'file', name: key, ...blob };
    else summary.missingFiles += 1;
  }
}

export async function backUp(
  settings: StorageSettings,
  schema: Schema,
  path: string,
  now: Date,
): Promise<BackupSummary> {
  const summary: BackupSummary = { accounts: 0, fileKeys: [], missingFiles: 0 };
  await writeArchive(path, settings.secretKey, allEntries(settings, schema, now, summary));
  await noteBackup(settings.dataDir, now);
  return summary;
}
