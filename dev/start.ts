// What `npm start` runs: the built server and web app, with demo data.
import { runDemo } from './runDemo';
import { startServer } from './serverProcess';

await runDemo(async (settings) => {
  const server = await startServer(settings);
  server.process.stderr?.pipe(process.stderr);
  server.process.on('exit', (code) => code === 0 || process.exit(code ?? 1));
  return { apiUrl: server.url, appUrl: `${server.url}/app`, stop: server.stop };
});
