import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { DataSource } from 'typeorm';

/** The text of every row, by table, the job queue's included. */
export async function everyRow(db: DataSource) {
  const tables: { name: string }[] = await db.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const rows: Record<string, string[]> = {};
  for (const { name } of tables) {
    const found: { text: string }[] = await db.query(`SELECT whole::text AS text FROM ${name} AS whole`);
    rows[name] = found.map(({ text }) => text).sort();
  }
  return rows;
}

/** The paths of all that the local file store holds, unfinished uploads included. */
export async function storedPaths(dataDir = '') {
  const folder = join(dataDir, 'files');
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => name !== 'incoming').map((name) => join(folder, name));
}
