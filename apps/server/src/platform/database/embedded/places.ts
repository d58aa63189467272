import { join } from 'node:path';

export const SOCKET_PORT = 5432;

/** What the database's thread is told at its start. */
export interface Places {
  readonly dataDir: string;
  /** Private, since the sockets ask for no password. Outside DATA_DIR, since a socket's path must be short. */
  readonly socketDir: string;
}

export function databaseFolder(dataDir: string): string {
  return join(dataDir, 'database');
}

/** A file that names the socket folder of the process that has the database open. */
export function socketPointer(dataDir: string): string {
  return join(dataDir, 'run', 'sockets');
}

export function querySocket(socketDir: string): string {
  return join(socketDir, `.s.PGSQL.${SOCKET_PORT}`);
}

export function snapshotSocket(socketDir: string): string {
  return join(socketDir, 'snapshot');
}
