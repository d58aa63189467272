import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Abstract, Type } from '@nestjs/common';
import { SchedulerRegistry } from '@nestjs/schedule';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startMailCatcher, type MailCatcher } from '../../../../dev/mailCatcher';
import { Clock } from '../../src/platform/clock';
import { readSettings, type Environment } from '../../src/platform/settings/readSettings';
import { start, type Running } from '../../src/start';
import { TestClient } from './client';
import { REVIEWER, SECOND_REVIEWER } from './records';
import { newStorage } from './storage';

/** While one copy is alive, V8 shares its compiled code with every later database thread, which nearly halves a start. */
export const COMPILED_POSTGRES = new WebAssembly.Module(
  readFileSync(join(createRequire(import.meta.url).resolve('@electric-sql/pglite'), '../pglite.wasm')),
);

class MovableClock extends Clock {
  private aheadMs = 0;

  override now() {
    return new Date(Date.now() + this.aheadMs);
  }

  advance(spanMs: number) {
    this.aheadMs += spanMs;
  }

  reset() {
    this.aheadMs = 0;
  }
}

/** The real server inside the test's process, on a real database and a real SMTP server. */
export class TestServer {
  readonly clock = new MovableClock();
  readonly stranger = new TestClient(this);
  /** The warnings and errors that the server has logged. */
  readonly logs: string[] = [];
  readonly logSink = { warn: (line) => this.logs.push(line), error: (line) => this.logs.push(line) };
  mail!: MailCatcher;
  env: Environment = {};
  private running!: Running;
  private removeStorage!: () => Promise<void>;

  constructor(private readonly webDir?: string) {}

  get url() {
    return this.running.url ?? '';
  }

  get app() {
    return this.running.app;
  }

  get db() {
    return this.get(DataSource);
  }

  get<Service>(type: Type<Service> | Abstract<Service>): Service {
    return this.app.get(type);
  }

  signIn(email = `${randomUUID()}@patients.example`) {
    return this.stranger.signIn(this.mail, email);
  }

  /** Periodic work runs only when a test asks for it, so that the time of day changes nothing. */
  async runSchedules() {
    for (const job of this.get(SchedulerRegistry).getCronJobs().values()) await job.fireOnTick();
  }

  async open(env: Environment) {
    const storage = await newStorage(env.DATABASE_URL ?? process.env.TEST_DATABASE_URL);
    this.removeStorage = storage.remove;
    this.mail = await startMailCatcher();
    const usual = {
      PORT: '0',
      SMTP_URL: this.mail.url,
      REVIEWER_EMAILS: `${REVIEWER},${SECOND_REVIEWER}`,
      REVIEWER_SECOND_FACTOR: 'off',
    };
    await this.launch({ ...storage.env, ...usual, ...env });
  }

  stop() {
    return this.running.stop();
  }

  /** Data and clients carry over. */
  async restart(env: Environment = {}) {
    await this.stop();
    await this.launch({ ...this.env, ...env });
  }

  async close() {
    await this.stop();
    await this.mail.close();
    await this.removeStorage();
  }

  private async launch(env: Environment) {
    this.running = await start(readSettings(env), {
      answersRequests: true,
      runsJobs: true,
      webDir: this.webDir,
      clock: this.clock,
      logger: this.logSink,
    });
    this.env = env;
    // A vacuum costs more than all other periodic work together. Its tests call it themselves.
    this.get(SchedulerRegistry).deleteCronJob('database upkeep');
    for (const job of this.get(SchedulerRegistry).getCronJobs().values()) await job.stop();
  }
}

export function printLogsOnFailure(server: TestServer) {
  beforeEach(({ onTestFailed }) =>
    onTestFailed(() => void process.stderr.write(`${server.logs.join('\n')}\n`)),
  );
}

/** A server that is started for the tests of one file. */
export function useOwnServer(env: Environment = {}, webDir?: string) {
  const server = new TestServer(webDir);
  beforeAll(() => server.open(env));
  printLogsOnFailure(server);
  afterAll(() => server.close());
  return server;
}
