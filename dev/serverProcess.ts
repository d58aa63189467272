import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { SERVER_BIN } from '../scripts/paths';

const START_LIMIT_MS = 180_000;
const POLL_MS = 50;
/** The rest of the caller's environment stays out, lest a stray `DATABASE_URL` put test data in a real database. */
const INHERITED = /^(PATH|HOME|LANG|TZ|TMPDIR|TEMP|TMP|SYSTEMROOT)$/i;

export type Settings = Readonly<Record<string, string>>;

export interface ServerProcess {
  readonly url: string;
  readonly process: ChildProcess;
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServerOptions {
  readonly command?: 'serve' | 'worker';
  readonly bin?: string;
  readonly onOutput?: (text: string) => void;
}

/** Resolves with a loopback port that nothing listens on: the wanted one, or any. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the built `steadwell` command. For `serve`, it waits until the server answers. */
export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<ServerProcess> {
  const { command = 'serve', bin = SERVER_BIN, onOutput } = options;
  const port = settings.PORT ?? String(await freePort());
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name)));
  const child = spawn(process.execPath, [bin, command], {
    env: { ...inherited, ...settings, PORT: port },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      onOutput?.(text);
    });
  }

  const server: ServerProcess = {
    url: `http://127.0.0.1:${port}`,
    process: child,
    output: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await exited;
    },
  };

  const deadline = Date.now() + START_LIMIT_MS;
  while (command === 'serve' && !(await isHealthy(server.url))) {
    if ((child.exitCode ?? child.signalCode) !== null || Date.now() > deadline) {
      await server.stop('SIGKILL');
      throw new Error(`The server did not start.\n${output}`);
    }
    await sleep(POLL_MS);
  }
  return server;
}
