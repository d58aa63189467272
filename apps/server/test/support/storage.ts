import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { ROOT } from '../../../../scripts/paths';
import manifest from '../../package.json' with { type: 'json' };
import { databaseFolder } from '../../src/platform/database/embedded/places';

const SECRET_KEY = '5e'.repeat(32);
const TEMPLATE = join(ROOT, '.cache', `pglite-${manifest.dependencies['@electric-sql/pglite']}`);

/** Creating a database takes seconds and copying one doesn't, so it is created once for all test files. */
async function emptyDatabase() {
  if (existsSync(TEMPLATE)) return TEMPLATE;
  const draft = `${TEMPLATE}-${randomUUID()}`;
  await mkdir(draft, { recursive: true });
  await (await PGlite.create(draft)).close();
  await rename(draft, TEMPLATE).catch(() => rm(draft, { recursive: true }));
  return TEMPLATE;
}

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
  else await cp(await emptyDatabase(), databaseFolder(dataDir), { recursive: true });

  const databaseUrl = postgresUrl ? Object.assign(new URL(postgresUrl), { pathname: name }).href : '';
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, SECRET_KEY },
    remove: async () => {
      if (postgresUrl) await queryOnce(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
