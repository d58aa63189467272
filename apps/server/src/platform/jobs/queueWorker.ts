import { Logger } from '@nestjs/common';
import type PgBoss from 'pg-boss';

import { describeFailure } from '../failures';

export interface JobHandler<Data> {
  readonly concurrency?: number;
  readonly attempts?: number;
  /** Doubles the pause between attempts, which otherwise stays at a few seconds. */
  readonly backoff?: boolean;
  /** May run more than once for a job. The signal aborts when the process is asked to stop. */
  run(data: Data, signal: AbortSignal): Promise<void>;
  /** Runs when every attempt has failed or was killed. */
  giveUp?(data: Data): Promise<void>;
}

const DEFAULT_ATTEMPTS = 5;

/**
 * Works through one queue. pg-boss's own `work` pauses between jobs, and leaves a rejection
 * unhandled, which ends the process, when the database goes away while a job runs.
 */
export class QueueWorker<Data> {
  readonly activeJobIds = new Set<string>();
  private readonly lanes = new Set<Promise<void>>();
  private readonly stopping = new AbortController();
  private mayHaveWork = false;

  constructor(
    private readonly boss: PgBoss,
    private readonly queue: string,
    readonly handler: JobHandler<Data>,
  ) {}

  wake(): void {
    this.mayHaveWork = true;
    if (this.stopping.signal.aborted || this.lanes.size >= (this.handler.concurrency ?? 1)) return;
    const lane = this.takeJob()
      .catch((error: unknown) => this.warn("A job's outcome was not saved, so it will run again", error))
      .finally(() => {
        this.lanes.delete(lane);
        if (this.mayHaveWork) this.wake();
      });
    this.lanes.add(lane);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.lanes);
  }

  private async takeJob(): Promise<void> {
    this.mayHaveWork = false;
    const [job] = await this.boss.fetch<Data>(this.queue, { includeMetadata: true });
    if (!job) return;
    this.wake();
    this.activeJobIds.add(job.id);
    try {
      await this.attempt(job);
      // A finished job is not archived, since its data names a patient.
      await this.boss.deleteJob(this.queue, job.id);
    } catch (error) {
      if (!this.stopping.signal.aborted) this.warn('A job failed, and will be tried again', error);
      await this.boss.fail(this.queue, job.id);
    } finally {
      this.activeJobIds.delete(job.id);
    }
  }

  private async attempt({ data, retryCount }: PgBoss.JobWithMetadata<Data>): Promise<void> {
    if (retryCount < (this.handler.attempts ?? DEFAULT_ATTEMPTS)) {
      return this.handler.run(data, this.stopping.signal);
    }
    Logger.warn(`A job was given up after ${retryCount} attempts.`, this.queue);
    return this.handler.giveUp?.(data);
  }

  private warn(what: string, error: unknown): void {
    Logger.warn(`${what}: ${describeFailure(error)}`, this.queue);
  }
}
