// What `npm run dev` runs: the demo, with the server and the app reloading on save.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { fileURLToPath } from 'node:url';

import { createProxyServer } from 'httpxy';

import { EXPO_ENV, MOBILE_DIR } from '../scripts/paths';
import { runDemo } from './runDemo';
import { freePort } from './serverProcess';
import { watchServer } from './watchServer';

const METRO_PATH = /^\/(_expo|apps|assets|favicon|node_modules|packages|pdfjs|symbolicate)/;

/** The app and the API share one origin, as in a release. Pages and their parts come from Metro. */
function joinOrigins(apiUrl: string, metroUrl: string): Server {
  const proxy = createProxyServer();
  return createServer((request, response) => {
    const isForMetro = request.headers.accept?.includes('text/html') || METRO_PATH.test(request.url ?? '');
    proxy.web(request, response, { target: isForMetro ? metroUrl : apiUrl }).catch(() => response.destroy());
  }).on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, { target: metroUrl }, head).catch(() => socket.destroy());
  });
}

await runDemo(async (settings) => {
  const metroPort = String(await freePort());
  const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const metro = spawn(process.execPath, [expo, 'start', '--port', metroPort], {
    cwd: MOBILE_DIR,
    // Metro watches no files where CI is set.
    env: { ...process.env, ...EXPO_ENV, CI: '0', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());

  const server = await watchServer({ ...settings, PORT: String(await freePort()) });
  const front = joinOrigins(server.url, `http://localhost:${metroPort}`);
  await once(front.listen(Number(settings.PORT), '127.0.0.1'), 'listening');
  return { apiUrl: server.url, appUrl: `http://127.0.0.1:${settings.PORT}`, stop: server.stop };
});
