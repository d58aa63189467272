import { randomUUID } from 'node:crypto';

import { MigrationExecutor, type EntityManager } from 'typeorm';

import { keyedHash } from '../encryption/keys';
import { OperatorError } from '../failures';
import { InstallationEntity } from './installation.entity';

/** Servers that start together take turns. The lock ends with the transaction. */
export async function lockSchema(manager: EntityManager): Promise<void> {
  await manager.query(`SELECT pg_advisory_xact_lock(hashtext('steadwell schema'))`);
}

function executorFor(manager: EntityManager): MigrationExecutor {
  return new MigrationExecutor(manager.dataSource, manager.queryRunner);
}

/** The schema's version is the list of migrations that have run. */
export async function schemaVersion(manager: EntityManager): Promise<string[]> {
  return (await executorFor(manager).getExecutedMigrations()).map(({ name }) => name);
}

/** Runs the pending migrations: all, or those of the given version. */
export async function migrate(manager: EntityManager, version?: readonly string[]): Promise<void> {
  const executor = executorFor(manager);
  const known = manager.dataSource.migrations.map(({ name }) => name);
  if ((version ?? (await schemaVersion(manager))).some((name) => !known.includes(name))) {
    throw new OperatorError('The data was written by a newer Steadwell. Upgrade this installation.');
  }
  for (const migration of await executor.getPendingMigrations()) {
    if (version?.includes(migration.name) ?? true) await executor.executeMigration(migration);
  }
}

export async function undoMigrations(manager: EntityManager): Promise<void> {
  while ((await schemaVersion(manager)).length > 0) await executorFor(manager).undoLastMigration();
}

export async function checkSecretKey(manager: EntityManager, secretKey: Buffer): Promise<void> {
  const keyCheck = keyedHash(secretKey, 'key check', '');
  const [installation] = await manager.find(InstallationEntity);
  if (!installation) {
    await manager.insert(InstallationEntity, { keyCheck, epoch: randomUUID() });
  } else if (installation.keyCheck !== keyCheck) {
    throw new OperatorError('SECRET_KEY is not the key that this data was written with. Set it to that key.');
  }
}

/** Call inside a transaction, so that a start with the wrong key changes nothing. */
export async function prepareDatabase(manager: EntityManager, secretKey: Buffer): Promise<void> {
  await lockSchema(manager);
  await migrate(manager);
  await checkSecretKey(manager, secretKey);
}
