import { randomUUID } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { databaseFolder } from '../apps/server/src/platform/database/embedded/places';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from '../scripts/paths';

const TEMPLATE = join(ROOT, '.cache', `pglite-${manifest.dependencies['@electric-sql/pglite']}`);

async function createTemplate(): Promise<void> {
  const { PGlite } = await import('@electric-sql/pglite');
  const draft = `${TEMPLATE}-${randomUUID()}`;
  await mkdir(draft, { recursive: true });
  await (await PGlite.create(draft)).close();
  await rename(draft, TEMPLATE).catch(() => rm(draft, { recursive: true }));
}

/** Creating a database takes seconds and copying one doesn't, so it is created once for all tests. */
export async function copyEmptyDatabase(dataDir: string): Promise<void> {
  if (!existsSync(TEMPLATE)) await createTemplate();
  cpSync(TEMPLATE, databaseFolder(dataDir), { recursive: true });
}
