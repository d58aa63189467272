import 'reflect-metadata';

import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { ExpressAdapter, type NestExpressApplication } from '@nestjs/platform-express';

import { AppModule } from './app.module';
import { OpenApiService } from './features/meta/openApi.service';
import { OperatorService, type OperatorCommand } from './features/operator/operator.service';
import { Clock } from './platform/clock';
import { serveCommands, type Outcome } from './platform/database/embedded/commandSocket';
import { openDatabase } from './platform/database/openDatabase';
import { prepareDatabase } from './platform/database/prepareDatabase';
import { scrubIfMarked } from './platform/database/scrub';
import { openBlobStore } from './platform/fileStores/openBlobStore';
import { addMiddleware, listen, stopListening } from './platform/http/listen';
import { JobsService } from './platform/jobs/jobs.service';
import { SafeLogger, type LogSink } from './platform/safeLogger';
import type { Settings } from './platform/settings/settings';
import { SCHEMA } from './schema';

export interface StartOptions {
  readonly answersRequests: boolean;
  readonly runsJobs: boolean;
  readonly webDir?: string;
  readonly clock?: Clock;
  readonly logger?: LogSink;
}

export interface Running {
  readonly app: INestApplicationContext;
  /** Null for a process that answers no requests. */
  readonly url: string | null;
  stop(): Promise<void>;
}

type Undo = () => Promise<void>;

async function startParts(
  settings: Settings,
  options: StartOptions,
  undo: Undo[],
): Promise<Omit<Running, 'stop'>> {
  const { answersRequests, runsJobs, clock = new Clock() } = options;
  const store = await openBlobStore(settings);
  const database = await openDatabase(settings, SCHEMA);
  undo.push(() => database.close());
  const { dataSource } = database;
  await dataSource.transaction((manager) => prepareDatabase(manager, settings.secretKey));
  await scrubIfMarked(dataSource, settings);

  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot({ settings, dataSource, store, clock }, answersRequests || runsJobs),
    new ExpressAdapter(),
    { logger: new SafeLogger(options.logger), bodyParser: false, abortOnError: false },
  );
  undo.push(() => app.close());
  addMiddleware(app, settings, options.webDir);
  app.get(OpenApiService).attach(app);
  await app.init();

  const jobs = app.get(JobsService);
  undo.push(() => jobs.stopWorking());
  const url = answersRequests ? await listen(app.getHttpServer(), settings) : null;
  undo.push(() => stopListening(app.getHttpServer()));
  const operate = (command: OperatorCommand): Promise<Outcome> => app.get(OperatorService).run(command);
  const commands = answersRequests && (await serveCommands(settings, operate));
  if (commands) undo.push(() => stopListening(commands));
  if (runsJobs) jobs.startWorking();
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
