import { Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression, Interval } from '@nestjs/schedule';
import { SECOND_MS } from '@steadwell/domain/time';

import { describeFailure } from '../failures';
import { JobsRepository } from './jobs.repository';
import { QueueWorker, type JobHandler } from './queueWorker';

const ROUND_PAUSE_MS = 2 * SECOND_MS;

/** Every job names the account that it is about, and is deleted with it. Its data is not encrypted. */
export interface JobData {
  readonly userId: string;
}

@Injectable()
export class JobsService implements OnApplicationBootstrap {
  private readonly workers = new Map<string, QueueWorker<JobData>>();
  private roundUnderWay?: Promise<void>;
  private isWorking = false;
  private isListening = false;

  constructor(private readonly jobs: JobsRepository) {}

  /** Declares a queue and its handler. Call it from `onModuleInit`. */
  work<Data extends JobData>(queue: string, handler: JobHandler<Data>): void {
    this.workers.set(queue, new QueueWorker<JobData>(this.jobs.boss, queue, handler));
  }

  /** Inside a transaction, the job exists and workers hear of it only if that commits. */
  enqueue<Data extends JobData>(queue: string, data: Data): Promise<void> {
    return this.jobs.send({ queue, data, backoff: this.workers.get(queue)?.handler.backoff ?? false });
  }

  cancelAllOf(userId: string): Promise<void> {
    return this.jobs.deleteAllOf(userId);
  }

  onApplicationBootstrap(): Promise<void> {
    return this.jobs.createQueues(this.workers.keys());
  }

  startWorking(): void {
    this.isWorking = true;
    this.startRound();
  }

  async stopWorking(): Promise<void> {
    await Promise.all([...this.workers.values()].map((worker) => worker.stop()));
    this.isWorking = false;
    await this.roundUnderWay;
  }

  @Interval(ROUND_PAUSE_MS)
  startRound(): void {
    if (!this.isWorking) return;
    this.roundUnderWay ??= this.doRound()
      .catch((error: unknown) => Logger.warn(`The queues can't be read: ${describeFailure(error)}`, 'Jobs'))
      .finally(() => (this.roundUnderWay = undefined));
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  sweep(): Promise<void> {
    return this.jobs.removeOldHeartbeats();
  }

  /** Picks up what no notice announces: retries that have come due, and the jobs of killed processes. */
  private async doRound(): Promise<void> {
    const workers = [...this.workers.values()];
    await this.jobs.recordHeartbeats(workers.flatMap((worker) => [...worker.activeJobIds]));
    if (!this.isListening) {
      await this.jobs.listen(
        (queue) => this.workers.get(queue)?.wake(),
        () => (this.isListening = false),
      );
      this.isListening = true;
    }
    await this.jobs.retryAbandoned();
    for (const worker of workers) worker.wake();
  }
}
