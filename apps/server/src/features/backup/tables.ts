import { escapeIdentifier } from 'pg';
import type { EntityManager } from 'typeorm';

/** These describe one installation at one moment, and would be wrong in another. */
const LEFT_OUT = ['job_heartbeats', 'migrations', 'rate_limits', 'sign_in_codes', 'stray_blobs'];
const ROWS_PER_BATCH = 500;
const BINARY_ROWS_PER_BATCH = 10;

const TABLES_PARENTS_FIRST = `
  WITH RECURSIVE family (id, depth) AS (
    SELECT oid, 0 FROM pg_class WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace
    UNION
    SELECT conrelid, depth + 1 FROM family JOIN pg_constraint ON confrelid = id AND conrelid <> id
  )
  SELECT relname AS name,
    EXISTS (SELECT FROM pg_attribute WHERE attrelid = id AND atttypid = 'bytea'::regtype) AS "isBinary"
  FROM family JOIN pg_class ON oid = id
  WHERE relname <> ALL($1) GROUP BY id, relname ORDER BY max(depth), relname`;

interface Table {
  readonly name: string;
  readonly isBinary: boolean;
}

/** Asks the database, so that a new table is backed up without anyone having to remember it. */
export function tablesToBackUp(manager: EntityManager): Promise<Table[]> {
  return manager.query(TABLES_PARENTS_FIRST, [LEFT_OUT]);
}

/** Rows travel in PostgreSQL's own text form, which carries every type exactly. Call inside a transaction. */
export async function* rowBatchesOf(
  manager: EntityManager,
  { name, isBinary }: Table,
): AsyncGenerator<string[]> {
  await manager.query(
    'SET LOCAL DateStyle = ISO; SET LOCAL TimeZone = UTC; SET LOCAL extra_float_digits = 3',
  );
  await manager.query(
    `DECLARE backup CURSOR FOR SELECT whole_row::text AS row FROM ${escapeIdentifier(name)} AS whole_row`,
  );
  const batchSize = isBinary ? BINARY_ROWS_PER_BATCH : ROWS_PER_BATCH;
  for (;;) {
    const batch = await manager.query<{ row: string }[]>(`FETCH ${batchSize} FROM backup`);
    if (batch.length === 0) break;
    yield batch.map(({ row }) => row);
  }
  await manager.query('CLOSE backup');
}

export async function insertRows(
  manager: EntityManager,
  name: string,
  rows: readonly string[],
): Promise<void> {
  const table = escapeIdentifier(name);
  await manager.query(`INSERT INTO ${table} SELECT * FROM unnest($1::${table}[])`, [rows]);
}

export async function dropTables(manager: EntityManager): Promise<void> {
  const tables = ['migrations', ...manager.dataSource.entityMetadatas.map(({ tableName }) => tableName)];
  await manager.query(`DROP TABLE IF EXISTS ${tables.map(escapeIdentifier).join()} CASCADE`);
}
