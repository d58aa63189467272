import { Injectable } from '@nestjs/common';
import type { Sex } from '@steadwell/domain/api';
import type { CalendarDate } from '@steadwell/domain/records';
import { DataSource, type EntityManager } from 'typeorm';

import { MailService } from '../../platform/mail/mail.service';
import { Settings } from '../../platform/settings/settings';
import { UserEntity } from '../accounts/user.entity';
import { draftFromReport } from './draft/draft';
import { reword } from './draft/reword';
import type { LabResultEntity } from './labResult.entity';
import { BEING_READ, LabStore, setDraft, setStatus } from './labStore.service';
import { URGENT_REVIEW_MAIL } from './mails';
import { PagesService } from './pages.service';
import { loadHistory } from './patientHistory';
import { joinReports } from './reading/joinReports';
import { CAUSES } from './reading/readingFailure';
import type { FileReading } from './reading/tasks';

const REWORDING_TIME_MS = 30_000;

/** One attempt at reading one result's files. */
export type LabJob = Pick<LabResultEntity, 'id' | 'userId' | 'attempt'>;

export interface FilesToRead extends LabJob {
  readonly fileKeys: readonly string[];
  /** Settles which of several printed ranges applies. */
  readonly patient: {
    readonly sex: Sex | null;
    readonly birthDate: CalendarDate | null;
    readonly pregnant: boolean | null;
  };
}

/** All that the reading of files does to a result. A job may run twice, or late, and then changes nothing. */
@Injectable()
export class IntakeService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly store: LabStore,
    private readonly pages: PagesService,
    private readonly mail: MailService,
    private readonly settings: Settings,
  ) {}

  /** Null where the result was deleted, finished or retried meanwhile. */
  async begin(job: LabJob): Promise<FilesToRead | null> {
    const result = await this.ifStillWanted(job, async (wanted, manager) => {
      if (wanted.status === 'processing') return;
      setStatus(wanted, 'processing');
      await this.store.saveAndPublish(manager, wanted);
    });
    if (!result) return null;
    const { sex, birthDate } = await this.dataSource.manager.findOneByOrFail(UserEntity, { id: job.userId });
    const pregnant = result.request.pregnant ?? null;
    return { ...job, fileKeys: result.fileKeys, patient: { sex, birthDate, pregnant } };
  }

  /** False once the result is no longer wanted. */
  progress(job: LabJob, _progress: { page: number; pageCount: number }): Promise<boolean> {
    return this.whileWanted(job, () => Promise.resolve());
  }

  async finish(job: LabJob, files: readonly FileReading[], stopping: AbortSignal): Promise<void> {
    const report = joinReports(files);
    if (report.rows.length === 0) return this.fail(job, CAUSES.noResults);
    const read = await this.ifStillWanted(job, () => Promise.resolve());
    if (!read) return;
    const { llm } = this.settings;
    const drafted = draftFromReport(
      report,
      read.sampleDate,
      await loadHistory(this.dataSource.manager, read),
    );
    const draft = llm ? await reword(drafted, { ...llm, timeLimitMs: REWORDING_TIME_MS }, stopping) : drafted;

    await this.ifStillWanted(job, async (result, manager) => {
      setStatus(result, 'in_review');
      setDraft(result, draft);
      result.pageCounts = files.map((file) => file.pageCount);
      await this.store.saveAndPublish(manager, result);
      await this.pages.keepPictures(manager, result, files);
      if (result.critical) await this.alertReviewers(manager, result);
    });
  }

  async fail(job: LabJob, cause: string): Promise<void> {
    await this.ifStillWanted(job, async (result, manager) => {
      setStatus(result, 'failed', cause);
      await this.store.saveAndPublish(manager, result);
    });
  }

  /** Runs `work` in a transaction that holds the result. False, with nothing done, once it is no longer wanted. */
  async whileWanted(job: LabJob, work: (manager: EntityManager) => Promise<void>): Promise<boolean> {
    return (await this.ifStillWanted(job, (_, manager) => work(manager))) !== null;
  }

  private async alertReviewers(manager: EntityManager, { userId }: LabResultEntity): Promise<void> {
    // A reviewer who is this result's patient must not learn of a critical value before approval.
    const patient = await manager.findOneByOrFail(UserEntity, { id: userId });
    for (const to of this.settings.reviewerEmails.filter((email) => email !== patient.email)) {
      await this.mail.enqueue(manager, { userId, to, ...URGENT_REVIEW_MAIL });
    }
  }

  private ifStillWanted(
    { id, userId, attempt }: LabJob,
    work: (result: LabResultEntity, manager: EntityManager) => Promise<void>,
  ): Promise<LabResultEntity | null> {
    return this.store.withLock({ id, userId, attempt, status: BEING_READ }, async (result, manager) => {
      if (result) await work(result, manager);
      return result;
    });
  }
}
