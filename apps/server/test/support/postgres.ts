import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { freePort } from '../../../../dev/serverProcess';

/** Debian keeps PostgreSQL's programs off the PATH. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = { uid: 65_534, gid: 65_534 };

function programPath(name: string) {
  const version = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().at(-1) : undefined;
  return version ? join(DEBIAN_VERSIONS, version, 'bin', name) : name;
}

/** A PostgreSQL server of its own, on loopback, with data that is thrown away afterwards. */
export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'steadwell-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  if (user) await chown(folder, user.uid, user.gid);

  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(programPath(name), ['-D', folder, ...args], { ...user, cwd: folder });
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: async () => {
      await crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
