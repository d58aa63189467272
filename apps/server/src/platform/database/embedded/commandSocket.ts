import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@steadwell/domain/time';

import type { Bytes } from '../../encryption/byteReader';
import { keyedHash, WRONG_KEY } from '../../encryption/keys';
import { codeOf, describeFailure, OperatorError } from '../../failures';
import type { StorageSettings } from '../../settings/settings';
import { findHolder } from './holder';

// Only one process can open the embedded database. While a server has it, it runs the operator's commands too.
const SOCKET = 'commands';
const SILENCE_LIMIT_MS = MINUTE_MS;
const RETRY_PAUSE_MS = 250;
const FAILED = 500;
const NO_ANSWER =
  "The process that has DATA_DIR open doesn't answer. It may be suspended, or still starting.";

export interface Outcome {
  readonly output: string | Bytes;
  readonly exitCode?: number;
}

function passwordFrom({ secretKey }: StorageSettings): string {
  return keyedHash(secretKey, 'commands', '');
}

/** Null where the database is not embedded. */
export async function serveCommands<Command>(
  settings: StorageSettings,
  run: (command: Command) => Promise<Outcome>,
): Promise<Server | null> {
  const socketDir = settings.databaseUrl ? null : await findHolder(settings.dataDir);
  if (!socketDir) return null;

  async function answer(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    if (incoming.headers.authorization !== passwordFrom(settings)) throw new OperatorError(WRONG_KEY);
    const { output, exitCode = 0 } = await run((await json(incoming)) as Command);
    response.setHeader('exit-code', exitCode);
    if (typeof output === 'string') response.end(output);
    else await pipeline(output, response);
  }

  const server = createServer((incoming, response) => {
    answer(incoming, response).catch((error: unknown) => {
      if (!response.headersSent) response.writeHead(FAILED).end(describeFailure(error));
    });
  });
  await once(server.listen(join(socketDir, SOCKET)), 'listening');
  return server;
}

async function post(socketDir: string, authorization: string, command: object): Promise<Outcome> {
  const options = {
    socketPath: join(socketDir, SOCKET),
    method: 'POST',
    headers: { authorization },
    agent: false,
  };
  const sent = request(options).end(JSON.stringify(command));
  sent.setTimeout(SILENCE_LIMIT_MS, () => sent.destroy(new OperatorError(NO_ANSWER)));
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  sent.setTimeout(0).on('error', (error) => response.destroy(error));
  if (response.statusCode === FAILED) throw new OperatorError(await text(response));
  return { output: response, exitCode: Number(response.headers['exit-code']) };
}

/** Null when no process has the embedded database open. One that doesn't take commands is waited for. */
export async function sendCommand(settings: StorageSettings, command: object): Promise<Outcome | null> {
  for (let waitedMs = 0; waitedMs < SILENCE_LIMIT_MS; waitedMs += RETRY_PAUSE_MS) {
    const socketDir = settings.databaseUrl ? null : await findHolder(settings.dataDir);
    if (!socketDir) return null;
    try {
      return await post(socketDir, passwordFrom(settings), command);
    } catch (error) {
      if (codeOf(error) !== 'ENOENT') throw error;
    }
    await sleep(RETRY_PAUSE_MS);
  }
  throw new OperatorError(NO_ANSWER);
}
