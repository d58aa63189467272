import { chmod, mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';

import { codeOf, isDiskFull, OperatorError } from './failures';

export const OWNER_ONLY_FILE = 0o600;
const OWNER_ONLY_FOLDER = 0o700;

/** Makes a folder inside DATA_DIR, and closes both to other users of the machine. */
export async function privateFolder(dataDir: string, name: string): Promise<string> {
  const path = join(dataDir, name);
  try {
    await mkdir(path, { recursive: true, mode: OWNER_ONLY_FOLDER });
    await chmod(dataDir, OWNER_ONLY_FOLDER);
  } catch (error) {
    if (isDiskFull(error)) throw error;
    throw new OperatorError(
      `DATA_DIR ${dataDir} can't be used (${codeOf(error)}). Set it to a folder that this user owns.`,
    );
  }
  return path;
}

/** For a folder, this is what makes a new or renamed entry in it outlast a power cut. */
export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
