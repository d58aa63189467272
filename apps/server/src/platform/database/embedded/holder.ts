import { once } from 'node:events';
import { readFile, realpath, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';

import { OWNER_ONLY_FILE } from '../../dataDir';
import { socketPointer, type Places } from './places';

/*
 * The holder is the one process that has the embedded database open. It shows that it exists by listening on a
 * socket: the system takes a connection for a process that is suspended, and refuses one for a killed process.
 */
const PRESENCE_SOCKET = 'presence';
const HELD_FOLDER_FILE = 'data-dir';

/** Resolves with the function that ends the announcement. */
export async function announceHolder({ dataDir, socketDir }: Places): Promise<() => void> {
  const presence = createServer((visitor) => visitor.destroy());
  await writeFile(join(socketDir, HELD_FOLDER_FILE), await realpath(dataDir));
  await writeFile(socketPointer(dataDir), socketDir, { mode: OWNER_ONLY_FILE });
  await once(presence.listen(join(socketDir, PRESENCE_SOCKET)), 'listening');
  return () => void presence.close();
}

/** The folder of the holder's sockets, or null when there is no holder. */
export async function findHolder(dataDir: string): Promise<string | null> {
  try {
    const socketDir = await readFile(socketPointer(dataDir), 'utf8');
    // A copied DATA_DIR still names the sockets of the original's holder.
    if ((await readFile(join(socketDir, HELD_FOLDER_FILE), 'utf8')) !== (await realpath(dataDir)))
      return null;
    const socket = connect(join(socketDir, PRESENCE_SOCKET));
    await once(socket, 'connect');
    socket.destroy();
    return socketDir;
  } catch {
    return null;
  }
}
