import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { privateFolder } from '../../platform/dataDir';

/** A file, since a backup of the embedded database works on a copy and can't write to the real one. */
async function notePath(dataDir: string): Promise<string> {
  return join(await privateFolder(dataDir, 'run'), 'last-backup');
}

/** A full DATA_DIR is a good reason for a backup, and must not fail one that has been written. */
export async function noteBackup(dataDir: string, at: Date): Promise<void> {
  await writeFile(await notePath(dataDir), at.toISOString()).catch(() => undefined);
}

export async function lastBackupAt(dataDir: string): Promise<Date | null> {
  const noted = await readFile(await notePath(dataDir), 'utf8').catch(() => '');
  return noted ? new Date(noted) : null;
}
