import { Injectable, NotFoundException, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';

import { UserEntity } from '../../accounts/user.entity';
import type { FileEntity } from '../../files/file.entity';
import { FilesService } from '../../files/files.service';
import { JobsService } from '../../../platform/jobs/jobs.service';
import { MailService } from '../../../platform/mail/mail.service';
import { Settings } from '../../../platform/settings/settings';
import { draftFromReport } from '../draft/draft';
import { reword } from '../draft/reword';
import { LabResultEntity } from '../labResult.entity';
import { BEING_READ, LabStore, setDraft, setStatus } from '../labStore.service';
import { URGENT_REVIEW_MAIL } from '../mails';
import { PagesService } from '../pages.service';
import { loadHistory } from '../patientHistory';
import { joinReports } from './joinReports';
import { OcrProcess, TextProcess } from './readerProcesses';
import { CAUSES, MAX_RESULT_PAGES, ReadingFailure } from './readingFailure';
import type { FileReading } from './tasks';

/** Every job starts in the text queue and moves on if it needs OCR, so that a long scan holds up no PDF. */
const QUEUES = ['lab-text', 'lab-ocr'] as const;
type Queue = (typeof QUEUES)[number];

/** A bad file fails at once. These tries are for outages and killed servers. */
const JOB_ATTEMPTS = 25;
const REWORDING_TIME_MS = 30_000;

type ReadingJob = Pick<LabResultEntity, 'id' | 'userId' | 'attempt'>;

/** Takes a result from pending to in review or failed. A job may run twice, or late, and then changes nothing. */
@Injectable()
export class ReadingService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly store: LabStore,
    private readonly pages: PagesService,
    private readonly textProcess: TextProcess,
    private readonly ocrProcess: OcrProcess,
    private readonly files: FilesService,
    private readonly jobs: JobsService,
    private readonly mail: MailService,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    for (const queue of QUEUES) {
      this.jobs.work<ReadingJob>(queue, {
        attempts: JOB_ATTEMPTS,
        run: (job, stopping) => this.run(job, queue, stopping),
        giveUp: (job) => this.fail(job, CAUSES.interrupted),
      });
    }
  }

  async enqueue(
    manager: EntityManager,
    { id, userId, attempt }: ReadingJob,
    queue: Queue = 'lab-text',
  ): Promise<void> {
    const job: ReadingJob = { id, userId, attempt };
    await this.jobs.enqueue(manager, queue, job);
  }

  private async run(job: ReadingJob, queue: Queue, stopping: AbortSignal): Promise<void> {
    const result = await this.ifStillWanted(job, async (wanted, manager) => {
      if (wanted.status === 'processing') return;
      setStatus(wanted, 'processing');
      await this.store.saveAndPublish(manager, wanted);
    });
    if (!result) return;
    try {
      const readings = await this.read(result, queue, stopping);
      if (readings) await this.sendToReview(result, readings, stopping);
      else await this.ifStillWanted(job, (_, manager) => this.enqueue(manager, job, 'lab-ocr'));
    } catch (error) {
      if (error instanceof ReadingFailure) return this.fail(job, error.message);
      if (error instanceof NotFoundException) return this.fail(job, CAUSES.fileGone);
      throw error;
    }
  }

  /** Null where the files need the OCR queue. */
  private async read(
    result: LabResultEntity,
    queue: Queue,
    stopping: AbortSignal,
  ): Promise<FileReading[] | null> {
    const options = {
      thorough: result.attempt > 1,
      textOnly: queue === 'lab-text',
      modelDir: this.settings.ocrModelDir,
    };
    const files = await Promise.all(result.fileKeys.map((key) => this.findFile(result, key)));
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

  private async findFile({ userId }: LabResultEntity, key: string): Promise<FileEntity> {
    const file = await this.files.find(this.dataSource.manager, userId, key);
    if (!file) throw new NotFoundException();
    return file;
  }

  private async sendToReview(
    read: LabResultEntity,
    readings: readonly FileReading[],
    stopping: AbortSignal,
  ): Promise<void> {
    const report = joinReports(readings);
    if (report.rows.length === 0) throw new ReadingFailure(CAUSES.noResults);
    const { llm } = this.settings;
    const drafted = draftFromReport(
      report,
      read.sampleDate,
      await loadHistory(this.dataSource.manager, read),
    );
    const draft = llm ? await reword(drafted, { ...llm, timeLimitMs: REWORDING_TIME_MS }, stopping) : drafted;

    await this.ifStillWanted(read, async (result, manager) => {
      setStatus(result, 'in_review');
      setDraft(result, draft);
      result.pageCounts = readings.map((reading) => reading.pageCount);
      await this.store.saveAndPublish(manager, result);
      await this.pages.keepPictures(manager, result, readings);
      if (result.critical) await this.alertReviewers(manager, result);
    });
  }

  private async alertReviewers(manager: EntityManager, { userId }: LabResultEntity): Promise<void> {
    // A reviewer who is this result's patient must not learn of a critical value before approval.
    const patient = await manager.findOneByOrFail(UserEntity, { id: userId });
    for (const to of this.settings.reviewerEmails.filter((email) => email !== patient.email)) {
      await this.mail.enqueue(manager, { userId, to, ...URGENT_REVIEW_MAIL });
    }
  }

  private async fail(job: ReadingJob, cause: string): Promise<void> {
    await this.ifStillWanted(job, async (result, manager) => {
      setStatus(result, 'failed', cause);
      await this.store.saveAndPublish(manager, result);
    });
  }

  /** A result may be deleted, finished by another worker, or retried while a job for it is under way. */
  private ifStillWanted(
    { id, userId, attempt }: ReadingJob,
    work: (result: LabResultEntity, manager: EntityManager) => Promise<void>,
  ): Promise<LabResultEntity | null> {
    return this.store.withLock({ id, userId, attempt, status: BEING_READ }, async (result, manager) => {
      if (result) await work(result, manager);
      return result;
    });
  }
}
