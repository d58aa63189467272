import { fileURLToPath } from 'node:url';

import { StatusService } from '../features/operator/status.service';
import { OperatorError } from '../platform/failures';
import { MailService } from '../platform/mail/mail.service';
import { readSettings } from '../platform/settings/readSettings';
import type { Settings } from '../platform/settings/settings';
import { start, type StartOptions } from '../start';

const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

/** The listeners stay, since npm passes on a Ctrl-C that the terminal has already delivered. */
function stopRequested(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runUntilStopped(settings: Settings, options: StartOptions): Promise<void> {
  // A log that can't be written, as on a full disk, is no reason to stop.
  for (const log of [process.stdout, process.stderr]) log.on('error', () => undefined);
  const stopping = stopRequested();
  const running = await start(settings, options);
  const reviewerGap = await running.app.get(StatusService).findReviewerGap();
  if (reviewerGap) process.stderr.write(`${reviewerGap}\n`);
  process.stdout.write(
    running.url ? `Steadwell is ready at ${running.url}\n` : 'The Steadwell worker is ready.\n',
  );
  // The next check is up to ten minutes away, and will tell what this one can't.
  running.app
    .get(MailService)
    .logFault()
    .catch(() => undefined);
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
