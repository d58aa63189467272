import { watch } from 'rolldown';

import { serverBundle } from '../scripts/bundleServer';
import { type Settings, startServer } from './serverProcess';

interface WatchedServer {
  readonly url: string;
  stop(): Promise<void>;
}

/** Runs the built server, and builds and starts it again whenever its source changes. */
export async function watchServer(settings: Settings): Promise<WatchedServer> {
  let server = await startServer(settings);
  server.process.stderr?.pipe(process.stderr);

  async function restart(): Promise<void> {
    await server.stop();
    server = await startServer(settings);
    server.process.stderr?.pipe(process.stderr);
    console.log('The server has restarted.');
  }

  let hasChanged = false;
  let restarts = Promise.resolve();
  const watcher = watch(serverBundle());
  watcher.on('change', () => void (hasChanged = true));
  watcher.on('event', (event) => {
    if (event.code === 'ERROR') console.error(event.error.message);
    if (event.code === 'BUNDLE_END' && hasChanged) {
      restarts = restarts.then(restart).catch((error: Error) => console.error(error.message));
    }
  });

  return {
    url: server.url,
    stop: async () => {
      await watcher.close();
      await restarts;
      await server.stop();
    },
  };
}
