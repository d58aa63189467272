import { Injectable, NotFoundException, type OnModuleInit } from '@nestjs/common';

import { JobsService } from '../../../platform/jobs/jobs.service';
import { Settings } from '../../../platform/settings/settings';
import type { FileEntity } from '../../files/file.entity';
import { FilesService } from '../../files/files.service';
import { type FilesToRead, IntakeService, type LabJob } from '../intake.service';
import { OcrProcess, TextProcess } from './readerProcesses';
import { CAUSES, MAX_RESULT_PAGES, ReadingFailure } from './readingFailure';
import type { FileReading } from './tasks';

/** Every job starts in the text queue and moves on if it needs OCR, so that a long scan holds up no PDF. */
const QUEUES = ['lab-text', 'lab-ocr'] as const;
type Queue = (typeof QUEUES)[number];

/** A bad file fails at once. These tries are for outages and killed servers. */
const JOB_ATTEMPTS = 25;

/** Reads the files of a result, and hands what it read to the intake. */
@Injectable()
export class ReadingService implements OnModuleInit {
  constructor(
    private readonly intake: IntakeService,
    private readonly textProcess: TextProcess,
    private readonly ocrProcess: OcrProcess,
    private readonly files: FilesService,
    private readonly jobs: JobsService,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    for (const queue of QUEUES) {
      this.jobs.work<LabJob>(queue, {
        attempts: JOB_ATTEMPTS,
        run: (job, stopping) => this.run(job, queue, stopping),
        giveUp: (job) => this.intake.fail(job, CAUSES.interrupted),
      });
    }
  }

  async enqueue({ id, userId, attempt }: LabJob, queue: Queue = 'lab-text'): Promise<void> {
    const job: LabJob = { id, userId, attempt };
    await this.jobs.enqueue(queue, job);
  }

  private async run(job: LabJob, queue: Queue, stopping: AbortSignal): Promise<void> {
    const wanted = await this.intake.begin(job);
    if (!wanted) return;
    try {
      const readings = await this.read(wanted, queue, stopping);
      if (readings) await this.intake.finish(job, readings, stopping);
      else await this.intake.whileWanted(job, () => this.enqueue(job, 'lab-ocr'));
    } catch (error) {
      if (error instanceof ReadingFailure) return this.intake.fail(job, error.message);
      if (error instanceof NotFoundException) return this.intake.fail(job, CAUSES.fileGone);
      throw error;
    }
  }

  /** Null where the files need the OCR queue. */
  private async read(
    wanted: FilesToRead,
    queue: Queue,
    stopping: AbortSignal,
  ): Promise<FileReading[] | null> {
    const options = {
      thorough: wanted.thorough,
      textOnly: queue === 'lab-text',
      modelDir: this.settings.ocrModelDir,
    };
    const files = await Promise.all(wanted.fileKeys.map((key) => this.findFile(wanted, key)));
    if (options.textOnly && (options.thorough || files.some((file) => file.mime !== 'application/pdf')))
      return null;

    const reader = options.textOnly ? this.textProcess : this.ocrProcess;
    const readings: FileReading[] = [];
    let pageCount = 0;
    for (const file of files) {
      const reading = await reader.run('read', { ...options, bytes: await this.files.read(file) }, stopping);
      if (!reading) return null;
      readings.push(reading);
      pageCount += reading.pageCount;
      if (pageCount > MAX_RESULT_PAGES) throw new ReadingFailure(CAUSES.tooManyPages);
    }
    return readings;
  }

  private async findFile({ userId }: LabJob, key: string): Promise<FileEntity> {
    const file = await this.files.find(userId, key);
    if (!file) throw new NotFoundException();
    return file;
  }
}
