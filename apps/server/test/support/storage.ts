import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { copyEmptyDatabase } from '../../../../dev/emptyDatabase';

export const SECRET_KEY = '5e'.repeat(32);

export async function queryOnce(databaseUrl: string, sql: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Settings for an empty folder and an empty database: on the given PostgreSQL server, or else embedded. */
export async function newStorage(postgresUrl?: string) {
  const dataDir = await mkdtemp(join(tmpdir(), 'steadwell-test-'));
  const name = `steadwell_test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await queryOnce(postgresUrl, `CREATE DATABASE ${name}`);
  else await copyEmptyDatabase(dataDir);

  const databaseUrl = postgresUrl ? Object.assign(new URL(postgresUrl), { pathname: name }).href : '';
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, SECRET_KEY },
    remove: async () => {
      if (postgresUrl) await queryOnce(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
