import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@steadwell/domain/time';
import type { PoolConfig } from 'pg';
import { DefaultNamingStrategy, type DataSource, type DataSourceOptions } from 'typeorm';

import { codeOf, OperatorError } from '../failures';
import type { StorageSettings } from '../settings/settings';
import { AmbientDataSource } from './ambientDataSource';
import { startEmbeddedDatabase } from './embedded/embeddedDatabase';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const POSTGRES_CONNECTIONS = 10;

export type Schema = Pick<DataSourceOptions, 'entities' | 'migrations'>;

export interface Database {
  readonly dataSource: DataSource;
  close(): Promise<void>;
}

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined): string {
    return customName ?? propertyName.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}

function connect(schema: Schema, pool: PoolConfig): Promise<DataSource> {
  return new AmbientDataSource({
    type: 'postgres',
    ...schema,
    namingStrategy: new SnakeCaseColumns(),
    installExtensions: false,
    applicationName: `steadwell ${randomUUID()}`,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: {
      idleTimeoutMillis: 0,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
      ...pool,
    },
  }).initialize();
}

/** Nest closes the data source of an application that has started. */
async function disconnect(dataSource: DataSource): Promise<void> {
  if (dataSource.isInitialized) await dataSource.destroy();
}

async function openPostgres(schema: Schema, connectionString: string): Promise<Database> {
  try {
    const dataSource = await connect(schema, { connectionString, max: POSTGRES_CONNECTIONS });
    return { dataSource, close: (): Promise<void> => disconnect(dataSource) };
  } catch (error) {
    const cause = (error instanceof Error && error.message) || codeOf(error);
    throw new OperatorError(
      `DATABASE_URL can't be used (${cause}). Check it, and that PostgreSQL is running.`,
    );
  }
}

async function openEmbedded(schema: Schema, dataDir: string): Promise<Database> {
  const embedded = await startEmbeddedDatabase(dataDir);
  const dataSource = await connect(schema, embedded.pool).catch(async (error: unknown) => {
    await embedded.stop();
    throw error;
  });
  return { dataSource, close: (): Promise<void> => disconnect(dataSource).then(() => embedded.stop()) };
}

/** Connects, and leaves the tables as they are. */
export function openDatabase({ databaseUrl, dataDir }: StorageSettings, schema: Schema): Promise<Database> {
  return databaseUrl ? openPostgres(schema, databaseUrl) : openEmbedded(schema, dataDir);
}

/** Whether another Steadwell process is connected to this PostgreSQL database. */
export async function hasOtherProcesses(dataSource: DataSource): Promise<boolean> {
  const others = await dataSource.query<unknown[]>(
    `SELECT FROM pg_stat_activity WHERE datname = current_database()
       AND application_name LIKE 'steadwell%' AND application_name <> current_setting('application_name')`,
  );
  return others.length > 0;
}
