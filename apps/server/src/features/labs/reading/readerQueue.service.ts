import { Injectable, NotFoundException, type OnModuleInit } from '@nestjs/common';

import { JobsService } from '../../../platform/jobs/jobs.service';
import { IntakeService, type LabJob } from '../intake.service';
import { FileReader } from './fileReader.service';
import { CAUSES, ReadFailure } from './readFailure';

/** Every job starts in the text queue and moves on if it needs OCR, so that a long scan holds up no PDF. */
const QUEUES = ['lab-text', 'lab-ocr'] as const;
type Queue = (typeof QUEUES)[number];

/** A bad file fails at once. These tries are for outages and killed servers. */
const JOB_ATTEMPTS = 25;
/** Several times what one account may have waiting. A job that waits for its turn holds no file. */
const OPEN_JOBS = 1000;

/**
 * Takes results through the reader and hands what it read to the intake. Each account has one result under way, and
 * that asks a process for one page at a time, so accounts take turns page by page.
 */
@Injectable()
export class ReaderQueue implements OnModuleInit {
  private readonly lastJobs = new Map<string, Promise<unknown>>();

  constructor(
    private readonly intake: IntakeService,
    private readonly reader: FileReader,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    for (const queue of QUEUES) {
      this.jobs.work<LabJob>(queue, {
        concurrency: OPEN_JOBS,
        attempts: JOB_ATTEMPTS,
        run: (job, stopping) =>
          this.afterEarlierJobs(`${queue} ${job.userId}`, () => this.run(job, queue, stopping)),
        giveUp: (job) => this.intake.fail(job, CAUSES.interrupted),
      });
    }
  }

  async enqueue({ id, userId, attempt }: LabJob, queue: Queue = 'lab-text'): Promise<void> {
    const job: LabJob = { id, userId, attempt };
    await this.jobs.enqueue(queue, job);
  }

  private afterEarlierJobs(line: string, work: () => Promise<void>): Promise<void> {
    const job = Promise.allSettled([this.lastJobs.get(line)]).then(work);
    this.lastJobs.set(line, job);
    return job.finally(() => this.lastJobs.get(line) === job && this.lastJobs.delete(line));
  }

  private async run(job: LabJob, queue: Queue, stopping: AbortSignal): Promise<void> {
    stopping.throwIfAborted();
    const wanted = await this.intake.begin(job);
    if (!wanted) return;
    try {
      const files = await (queue === 'lab-text'
        ? this.reader.readText(wanted, stopping)
        : this.reader.readByPage(wanted, stopping));
      if (files) await this.intake.finish(job, files, stopping);
      else await this.intake.whileWanted(job, () => this.enqueue(job, 'lab-ocr'));
    } catch (error) {
      if (error instanceof ReadFailure) return this.intake.fail(job, error.message);
      if (error instanceof NotFoundException) return this.intake.fail(job, CAUSES.fileGone);
      throw error;
    }
  }
}
