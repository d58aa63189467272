import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { SECOND_MS } from '@steadwell/domain/time';
import type PgBoss from 'pg-boss';
import { DataSource, type EntityManager } from 'typeorm';

import { poolOf } from '../database/driver';
import { repeat, type Repeating } from '../repeat';
import { createBoss, createQueues, deleteJobsOf, sendJob, vouchForJobs } from './boss';
import { QueueWorker, type JobHandler } from './queueWorker';

const CHANNEL = 'steadwell_jobs';
const ROUND_PAUSE_MS = 2 * SECOND_MS;

/** Every job names the account that it is about, and is deleted with it. */
export interface JobData {
  readonly userId: string;
}

@Injectable()
export class JobsService implements OnApplicationBootstrap {
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, QueueWorker<JobData>>();
  private rounds?: Repeating;
  private isListening = false;

  constructor(private readonly dataSource: DataSource) {
    this.boss = createBoss(dataSource.manager);
  }

  /** Declares a queue and its handler. Call it from `onModuleInit`. */
  work<Data extends JobData>(queue: string, handler: JobHandler<Data>): void {
    this.workers.set(queue, new QueueWorker<JobData>(this.boss, queue, handler));
  }

  /** The job exists, and workers hear of it, only if the manager's transaction commits. */
  async enqueue<Data extends JobData>(manager: EntityManager, queue: string, data: Data): Promise<void> {
    const backoff = this.workers.get(queue)?.handler.backoff ?? false;
    await sendJob(manager, { queue, data, backoff });
    await manager.query('SELECT pg_notify($1, $2)', [CHANNEL, queue]);
  }

  cancelAllOf(manager: EntityManager, userId: string): Promise<void> {
    return deleteJobsOf(manager, userId);
  }

  onApplicationBootstrap(): Promise<void> {
    return createQueues(this.dataSource, this.workers.keys());
  }

  startWorking(): void {
    this.rounds = repeat('Jobs', ROUND_PAUSE_MS, () => this.doRound());
  }

  async stopWorking(): Promise<void> {
    await Promise.all([...this.workers.values()].map((worker) => worker.stop()));
    await this.rounds?.stop();
  }

  /** Picks up what no notice announces: retries that have come due, and the jobs of killed processes. */
  private async doRound(): Promise<void> {
    const workers = [...this.workers.values()];
    const activeIds = workers.flatMap((worker) => [...worker.activeJobIds]);
    if (activeIds.length > 0) await vouchForJobs(this.dataSource.manager, activeIds);
    if (!this.isListening) await this.listen();
    await this.boss.expire();
    for (const worker of workers) worker.wake();
  }

  /** The connection goes back to the pool and hears notices from there, since the embedded database has only one. */
  private async listen(): Promise<void> {
    const client = await poolOf(this.dataSource).connect();
    const onLost = (): void => {
      this.isListening = false;
    };
    try {
      await client.on('error', onLost).query(`LISTEN ${CHANNEL}`);
      client.on('notification', ({ payload = '' }) => this.workers.get(payload)?.wake()).once('end', onLost);
      this.isListening = true;
    } finally {
      client.release();
    }
  }
}
