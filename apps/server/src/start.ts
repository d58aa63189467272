import 'reflect-metadata';

import { ConsoleLogger, type INestApplicationContext, type LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { ExpressAdapter, type NestExpressApplication } from '@nestjs/platform-express';
import { MINUTE_MS } from '@steadwell/domain/time';

import { AppModule } from './app.module';
import { Clock } from './platform/clock';
import { openDatabase } from './platform/database/openDatabase';
import { prepareDatabase } from './platform/database/prepareDatabase';
import { openBlobStore } from './platform/fileStores/openBlobStore';
import { addMiddleware, listen, stopListening } from './platform/http/listen';
import { JobsService } from './platform/jobs/jobs.service';
import { SweepsService } from './platform/jobs/sweeps.service';
import { repeat } from './platform/repeat';
import type { Settings } from './platform/settings/settings';

const SWEEP_PAUSE_MS = 15 * MINUTE_MS;

export interface StartOptions {
  readonly answersRequests: boolean;
  readonly runsJobs: boolean;
  readonly webDir?: string;
  readonly clock?: Clock;
  readonly logger?: LoggerService;
}

export interface Running {
  readonly app: INestApplicationContext;
  /** Null for a process that answers no requests. */
  readonly url: string | null;
  stop(): Promise<void>;
}

type Undo = () => Promise<void>;

function problemLogger(): LoggerService {
  return new ConsoleLogger({ logLevels: ['fatal', 'error', 'warn'], colors: Boolean(process.stdout.isTTY) });
}

async function startParts(
  settings: Settings,
  options: StartOptions,
  undo: Undo[],
): Promise<Omit<Running, 'stop'>> {
  const { clock = new Clock(), logger = problemLogger() } = options;
  const store = await openBlobStore(settings);
  const database = await openDatabase(settings);
  undo.push(() => database.close());
  const { dataSource } = database;
  await dataSource.transaction((manager) => prepareDatabase(manager, settings.secretKey));

  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.on({ settings, dataSource, store, clock }),
    new ExpressAdapter(),
    { logger, bodyParser: false, abortOnError: false },
  );
  undo.push(() => app.close());
  addMiddleware(app, settings, options.webDir);
  await app.init();

  const jobs = app.get(JobsService);
  undo.push(() => jobs.stopWorking());
  const url = options.answersRequests ? await listen(app.getHttpServer(), settings) : null;
  undo.push(() => stopListening(app.getHttpServer()));
  if (options.runsJobs) jobs.startWorking();
  const sweeps = repeat('Sweep', SWEEP_PAUSE_MS, () => app.get(SweepsService).sweep());
  undo.push(() => sweeps.stop());
  return { app, url };
}

/** Parts stop in the reverse order of their start, also when a later one fails to start. */
export async function start(settings: Settings, options: StartOptions): Promise<Running> {
  const undo: Undo[] = [];
  async function stop(): Promise<void> {
    for (const step of undo.splice(0).reverse()) await step();
  }
  try {
    return { ...(await startParts(settings, options, undo)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
