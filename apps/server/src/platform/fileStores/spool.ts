import { randomUUID } from 'node:crypto';
import { open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Bytes } from '../encryption/byteReader';
import { OWNER_ONLY_FILE, privateFolder } from '../dataDir';

const WRITE_BUFFER_BYTES = 256 * 1024;

/** Inside the files' own folder, so that a rename never has to cross disks. */
function spoolFolder(dataDir: string): Promise<string> {
  return privateFolder(dataDir, join('files', 'incoming'));
}

/** Holds a stream in a temporary file while `use` runs, so that no file is ever whole in memory. */
export async function withSpooled<Result>(
  dataDir: string,
  content: Bytes,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(await spoolFolder(dataDir), randomUUID());
  const handle = await open(path, 'wx', OWNER_ONLY_FILE);
  try {
    await pipeline(content, handle.createWriteStream({ highWaterMark: WRITE_BUFFER_BYTES }));
    return await use(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Removes what killed processes left. */
export async function sweepSpool(dataDir: string, untouchedSince: Date): Promise<void> {
  const folder = await spoolFolder(dataDir);
  for (const name of await readdir(folder)) {
    const facts = await stat(join(folder, name)).catch(() => null);
    if (facts && facts.mtime < untouchedSince) await rm(join(folder, name), { force: true });
  }
}
