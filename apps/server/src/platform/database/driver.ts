import type { Pool, PoolClient, QueryResultRow } from 'pg';
import type { DataSource, EntityManager } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';

export interface Statement {
  readonly name: string;
  readonly text: string;
}

export function poolOf(dataSource: DataSource): Pool {
  return (dataSource.driver as PostgresDriver).master as Pool;
}

/** The `pg` connection of the manager's transaction, or the pool when it has none. */
export async function connectionOf({ queryRunner, dataSource }: EntityManager): Promise<Pool | PoolClient> {
  return queryRunner ? ((await queryRunner.connect()) as PoolClient) : poolOf(dataSource);
}

/** For the statements of every sync, where planning costs more than running. TypeORM can't prepare one. */
export async function runPrepared<Row extends QueryResultRow>(
  manager: EntityManager,
  statement: Statement,
  values: unknown[],
): Promise<Row[]> {
  const connection = await connectionOf(manager);
  return (await connection.query<Row>({ ...statement, values })).rows;
}
