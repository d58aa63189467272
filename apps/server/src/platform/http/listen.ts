import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6 } from 'node:net';

import type { NestExpressApplication } from '@nestjs/platform-express';
import { MINUTE_MS, SECOND_MS } from '@steadwell/domain/time';

import { codeOf, OperatorError } from '../failures';
import type { Settings } from '../settings/settings';
import { apiHeaders } from './headers';
import { webApp } from './webApp';

/** Enough for the largest upload on a poor mobile connection. */
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;
/** Longer than common proxies keep a connection, so that they never reuse one that is being closed. */
const KEEP_ALIVE_MS = 125 * SECOND_MS;
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;
const IDLE_CHECK_MS = 50;

export function addMiddleware(app: NestExpressApplication, settings: Settings, webDir?: string): void {
  app.set('trust proxy', settings.proxyHops).disable('etag');
  if (webDir) app.use(webApp(webDir));
  app.use(apiHeaders);
}

/** Resolves with the server's address. */
export async function listen(server: Server, { host, port }: Settings): Promise<string> {
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new OperatorError(
      codeOf(error) === 'EADDRINUSE'
        ? `PORT ${port} is already in use. Stop the program that has it, or set PORT to another.`
        : `HOST ${host} and PORT ${port} can't be used (${codeOf(error)}). Set them to an address of this machine and a free port.`,
    );
  });
  const address = server.address();
  return `http://${isIPv6(host) ? `[${host}]` : host}:${typeof address === 'object' ? address?.port : port}`;
}

/** Takes no new request, and gives those in progress a few seconds. */
export async function stopListening(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
