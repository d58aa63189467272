import { randomUUID } from 'node:crypto';

import { MigrationExecutor, type EntityManager } from 'typeorm';

import { keyCheckOf, WRONG_KEY } from '../encryption/keys';
import { lendSecretKey } from '../encryption/migrationKeys';
import { OperatorError } from '../failures';
import { InstallationEntity } from './installation.entity';

/** Servers that start together take turns. The lock ends with the transaction. */
export async function lockSchema(manager: EntityManager): Promise<void> {
  await manager.query(`SELECT pg_advisory_xact_lock(hashtext('steadwell schema'))`);
}

function executorFor(manager: EntityManager): MigrationExecutor {
  return new MigrationExecutor(manager.dataSource, manager.queryRunner);
}

export async function isInstalled({ queryRunner }: EntityManager): Promise<boolean> {
  return (await queryRunner?.hasTable('installation')) ?? false;
}

/** The schema's version is the list of migrations that have run. */
export async function schemaVersion(manager: EntityManager): Promise<string[]> {
  return (await executorFor(manager).getExecutedMigrations()).map(({ name }) => name);
}

/** Runs the pending migrations: all, or those of the given version. */
export async function migrate(
  manager: EntityManager,
  secretKey: Buffer,
  version?: readonly string[],
): Promise<void> {
  const executor = executorFor(manager);
  const known = manager.dataSource.migrations.map(({ name }) => name);
  if ((version ?? (await schemaVersion(manager))).some((name) => !known.includes(name))) {
    throw new OperatorError('The data was written by a newer Steadwell. Upgrade this installation.');
  }
  if (manager.queryRunner) lendSecretKey(manager.queryRunner, secretKey);
  for (const migration of await executor.getPendingMigrations()) {
    if (version?.includes(migration.name) ?? true) await executor.executeMigration(migration);
  }
}

/** Names one column only, so that it works on every version of the schema. */
export async function checkSecretKey(manager: EntityManager, secretKey: Buffer): Promise<void> {
  if (!(await manager.existsBy(InstallationEntity, { keyCheck: keyCheckOf(secretKey) }))) {
    throw new OperatorError(WRONG_KEY);
  }
}

/** Call inside a transaction, so that an interrupted upgrade changes nothing. */
export async function prepareDatabase(manager: EntityManager, secretKey: Buffer): Promise<void> {
  await lockSchema(manager);
  const isNew = !(await isInstalled(manager));
  if (!isNew) await checkSecretKey(manager, secretKey);
  await migrate(manager, secretKey);
  if (isNew)
    await manager.insert(InstallationEntity, { keyCheck: keyCheckOf(secretKey), epoch: randomUUID() });
}
