import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, test, vi } from 'vitest';

import { SafeLogger } from '../../src/platform/safeLogger';
import { type Environment, readSettings } from '../../src/platform/settings/readSettings';
import { Settings } from '../../src/platform/settings/settings';
import { printLogsOnFailure, TestServer } from './server';

const server = new TestServer();

const inWorker = test.extend('running', { scope: 'worker' }, async ({}, { onCleanup }) => {
  await server.open({});
  onCleanup(() => server.close());
  return server;
});

/** Those that wait are dropped, and those under way run to their end. */
async function hasNoJobs() {
  await server.db.query(`DELETE FROM pgboss.job WHERE state <> 'active'`);
  return (await server.db.query('SELECT FROM pgboss.job')).length === 0;
}

async function empty() {
  vi.restoreAllMocks();
  await vi.waitUntil(hasNoJobs, 170_000);
  const [{ tables }] = await server.db.query(
    `SELECT string_agg(quote_ident(tablename), ', ') AS tables FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('installation', 'migrations')`,
  );
  await server.db.query(`TRUNCATE ${tables}`);
  const files = join(String(server.env.DATA_DIR), 'files');
  await rm(files, { recursive: true, force: true });
  await mkdir(files, { mode: 0o700 });
  server.clock.reset();
  for (const list of [server.logs, server.mail.mails]) list.length = 0;
}

/**
 * An empty server for the tests of a file. A worker's files take turns on one, since its database and reader
 * processes take seconds to start. To restart it, or for a setting that counts only at the start, see `useOwnServer`.
 */
export function useTestServer(env: Environment = {}) {
  inWorker.beforeAll(({ running }) => {
    Object.assign(running.get(Settings), readSettings({ ...running.env, ...env }));
    running.app.useLogger(new SafeLogger(running.logSink));
  });
  printLogsOnFailure(server);
  afterAll(empty);
  return server;
}
