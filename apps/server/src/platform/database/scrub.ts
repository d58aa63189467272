import type { DataSource } from 'typeorm';

import type { StorageSettings } from '../settings/settings';
import { InstallationEntity } from './installation.entity';

/** Writes past every file of the log, those kept for reuse too, so that the checkpoint removes them all. */
async function replaceLog(dataSource: DataSource): Promise<void> {
  const files = await dataSource.query<unknown[]>('SELECT name FROM pg_ls_waldir()');
  for (let passed = 0; passed < files.length; passed += 1) {
    await dataSource.query(`SELECT pg_logical_emit_message(false, 'steadwell', ''), pg_switch_wal()`);
  }
  await dataSource.query('CHECKPOINT');
}

/**
 * What was encrypted or wrapped anew lingers in dead rows, in the planner's statistics and in the log. The mark
 * is cleared last, so a process that is killed here does it again. A PostgreSQL server's log is out of reach.
 */
export async function scrubIfMarked(dataSource: DataSource, { databaseUrl }: StorageSettings): Promise<void> {
  const installation = dataSource.getRepository(InstallationEntity);
  if (!(await installation.existsBy({ needsScrub: true }))) return;
  await dataSource.query('ANALYZE');
  await dataSource.query('VACUUM FULL');
  if (!databaseUrl) await replaceLog(dataSource);
  await installation.update({ needsScrub: true }, { needsScrub: false });
}
