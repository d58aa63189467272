import { fileURLToPath } from 'node:url';

import { OperatorError } from '../platform/failures';
import { readSettings } from '../platform/settings/readSettings';
import type { Settings } from '../platform/settings/settings';
import type { StartOptions } from '../start';

const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));
const NO_REVIEWER = 'No reviewer is set, so lab results will stay in review. Name one in REVIEWER_EMAILS.\n';

/** The listeners stay, since npm passes on a Ctrl-C that the terminal has already delivered. */
function stopRequested(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runUntilStopped(settings: Settings, options: StartOptions): Promise<void> {
  const { start } = await import('../start');
  // A log that can't be written, as on a full disk, is no reason to stop.
  for (const log of [process.stdout, process.stderr]) log.on('error', () => undefined);
  const stopping = stopRequested();
  const running = await start(settings, options);
  if (settings.reviewerEmails.length === 0) process.stderr.write(NO_REVIEWER);
  process.stdout.write(
    running.url ? `Steadwell is ready at ${running.url}\n` : 'The Steadwell worker is ready.\n',
  );
  await stopping;
  await running.stop();
}

export function serveCommand({ jobs }: { jobs: boolean }): Promise<void> {
  return runUntilStopped(readSettings(process.env), {
    answersRequests: true,
    runsJobs: jobs,
    webDir: WEB_DIR,
  });
}

export function workerCommand(): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) {
    throw new OperatorError(
      "DATABASE_URL is missing. A worker needs PostgreSQL: set it to the servers' database.",
    );
  }
  return runUntilStopped(settings, { answersRequests: false, runsJobs: true });
}
