import { existsSync } from 'node:fs';

import type { INestApplicationContext } from '@nestjs/common';

import { OperatorService, type OperatorCommand } from '../features/operator/operator.service';
import type { Outcome } from '../platform/database/embedded/commandSocket';
import { databaseFolder } from '../platform/database/embedded/places';
import { hasOtherProcesses, openDatabase } from '../platform/database/openDatabase';
import { isInstalled } from '../platform/database/prepareDatabase';
import { OperatorError } from '../platform/failures';
import type { Settings } from '../platform/settings/settings';
import { SCHEMA } from '../schema';
import { start } from '../start';

const NO_DATA =
  "There is no data yet. Set DATA_DIR or DATABASE_URL to the server's own, or start the server first.";
const NOT_UPGRADED = 'An earlier Steadwell is still using this database. Stop it, and start this one.';

/** A mistyped setting must not make a new database, nor a command upgrade one under a running server. */
async function checkData(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) {
    if (!existsSync(databaseFolder(settings.dataDir))) throw new OperatorError(NO_DATA);
    return;
  }
  const database = await openDatabase(settings, SCHEMA);
  const { dataSource } = database;
  try {
    if (!(await dataSource.transaction(isInstalled))) throw new OperatorError(NO_DATA);
    if ((await dataSource.showMigrations()) && (await hasOtherProcesses(dataSource)))
      throw new OperatorError(NOT_UPGRADED);
  } finally {
    await database.close();
  }
}

function toStderr(line: unknown): void {
  process.stderr.write(`${String(line)}\n`);
}

/** The application, with no requests, jobs or schedules, for as long as `use` runs. */
export async function withData(
  settings: Settings,
  use: (app: INestApplicationContext) => Promise<void>,
): Promise<void> {
  await checkData(settings);
  const logger = { warn: toStderr, error: toStderr };
  const running = await start(settings, { answersRequests: false, runsJobs: false, logger });
  await use(running.app).finally(() => running.stop());
}

export function runHere(
  settings: Settings,
  command: OperatorCommand,
  finish: (outcome: Outcome) => Promise<void>,
): Promise<void> {
  return withData(settings, (app) => app.get(OperatorService).run(command).then(finish));
}
