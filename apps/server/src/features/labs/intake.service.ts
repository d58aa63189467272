import { Injectable } from '@nestjs/common';
import { documentIdsOf, type LabResult } from '@steadwell/domain/labs';
import type { CalendarDate, Sex } from '@steadwell/domain/records';

import { Settings } from '../../platform/settings/settings';
import { ProfileService } from '../profile/profile.service';
import { ChartService } from './chart/chart.service';
import { RedraftingService } from './chart/redrafting.service';
import type { Draft } from './draft/draft';
import { redraft } from './draft/redraft';
import { reword } from './draft/reword';
import { firstDraft } from './intake/firstDraft';
import { assign, belongsTo, dated, offshootOf, type Part } from './intake/parts';
import { datesOf, splitReports } from './intake/splitReports';
import { PagesService } from './pages.service';
import { CAUSES } from './reading/readFailure';
import type { ReadFile } from './reading/tasks';
import { DocumentTitlesService } from './store/documentTitles.service';
import { LabResultsRepository } from './store/labResults.repository';
import { BEING_READ, LabStore } from './store/labStore.service';
import { NameMatchesRepository } from './store/nameMatches.repository';
import { latestDateAt } from './store/sampleDate';
import { setStatus, type StoredResult } from './store/storedResult';

const REWORDING_TIME_MS = 30_000;

/** One attempt at reading one result's files. */
export type LabJob = Pick<StoredResult, 'id' | 'userId' | 'attempt'>;

export interface FilesToRead extends LabJob {
  readonly fileKeys: readonly string[];
  /** These same files have been read before, and gave nothing. */
  readonly thorough: boolean;
  /** Settles which of several printed ranges applies. */
  readonly patient: {
    readonly sex: Sex | null;
    readonly birthDate: CalendarDate | null;
    readonly pregnant: boolean | null;
    readonly dueDate: CalendarDate | null;
  };
}

/** All that the reading of files does to a result. A job may run twice, or late, and then changes nothing. */
@Injectable()
export class IntakeService {
  constructor(
    private readonly results: LabResultsRepository,
    private readonly store: LabStore,
    private readonly charts: ChartService,
    private readonly redrafting: RedraftingService,
    private readonly matches: NameMatchesRepository,
    private readonly pages: PagesService,
    private readonly titles: DocumentTitlesService,
    private readonly profiles: ProfileService,
    private readonly settings: Settings,
  ) {}

  /** Null where the result was deleted, finished or retried meanwhile. */
  async begin(job: LabJob): Promise<FilesToRead | null> {
    const result = await this.ifStillWanted(job, async (wanted) => {
      if (wanted.status === 'processing') return;
      setStatus(wanted, 'processing');
      await this.store.saveAndPublish(wanted);
    });
    if (!result) return null;
    const {
      sex = null,
      birthDate = null,
      pregnancy,
      sharesWithReviewer,
    } = await this.profiles.of(job.userId);
    const pregnant = result.details.request.pregnant ?? null;
    const dueDate = (sharesWithReviewer && pregnancy?.dueDate) || null;
    return {
      ...job,
      fileKeys: result.fileKeys,
      thorough: result.details.isRetry ?? false,
      patient: { sex, birthDate, pregnant, dueDate },
    };
  }

  /** False once the result is no longer wanted. */
  async progress(job: LabJob, progress: LabResult['progress']): Promise<boolean> {
    const result = await this.ifStillWanted(job, (wanted) => {
      wanted.details.progress = progress;
      return this.store.saveAndPublish(wanted);
    });
    return result !== null;
  }

  async finish(job: LabJob, files: readonly ReadFile[], stopping: AbortSignal): Promise<void> {
    const upload = await this.results.findOne({ id: job.id, userId: job.userId });
    if (!upload) return;
    const reports = splitReports(files, latestDateAt(upload.submittedAt), (page) => belongsTo(upload, page));
    if (reports.length === 0) return this.fail(job, CAUSES.noResults);

    const parts: Part[] = [];
    for (const pages of reports) {
      const read = firstDraft(
        pages,
        dated(upload, pages, reports.length === 1),
        documentIdsOf(upload.details.request),
      );
      parts.push({ pages, draft: await this.reworded(upload, await this.matches.proposeIn(read), stopping) });
    }
    await this.ifStillWanted(job, (result) => this.sendToReview(result, parts, files));
  }

  async fail(job: LabJob, cause: string): Promise<void> {
    await this.ifStillWanted(job, (result) => {
      setStatus(result, 'failed', cause);
      return this.store.saveAndPublish(result);
    });
  }

  /** Runs `work` in a transaction that holds the result. False, with nothing done, once it is no longer wanted. */
  async whileWanted(job: LabJob, work: () => Promise<void>): Promise<boolean> {
    return (await this.ifStillWanted(job, work)) !== null;
  }

  /** A language model is slow, so it works before the lock is taken. Later drafting keeps what still holds. */
  private async reworded(upload: StoredResult, draft: Draft, stopping: AbortSignal): Promise<Draft> {
    const { llm } = this.settings;
    if (!llm) return draft;
    const background = await this.charts.backgroundOf(upload, { sampleDate: draft.sampleDate });
    return reword(redraft(draft, background), { ...llm, timeLimitMs: REWORDING_TIME_MS }, stopping);
  }

  private async sendToReview(
    upload: StoredResult,
    parts: readonly Part[],
    files: readonly ReadFile[],
  ): Promise<void> {
    const { userId, details } = upload;
    const pictures = new Map(upload.fileKeys.map((key, index) => [key, files[index]?.pictures ?? []]));
    if (parts.length > 1) {
      upload.batchId ??= details.request.batchId ?? upload.id;
      details.request = { ...details.request, batchId: upload.batchId, sampleDate: null };
    }

    const results: StoredResult[] = [];
    // The upload's own result is narrowed last, since the others start as copies of it.
    for (const part of parts.toReversed()) {
      const result = part === parts[0] ? upload : offshootOf(upload, part);
      if (result !== upload && (await this.results.count({ userId, fingerprint: result.fingerprint })) > 0)
        continue;
      // The patient may have sent the date while the files were being read.
      assign(result, { ...part, draft: { ...part.draft, ...dated(upload, part.pages, parts.length === 1) } });
      const otherDates = parts.flatMap((other) => (other === part ? [] : datesOf(other.pages)));
      result.details.otherDates = [...(details.otherDates ?? []), ...otherDates];
      results.push(result);
    }

    const chart = await this.charts.load(userId, results);
    for (const result of results) {
      result.draft &&= redraft(result.draft, chart(result));
      await this.store.saveAndPublish(result);
      await this.pages.keepPictures(result, pictures);
    }
    await this.titles.nameByDate(results);
    if (upload.batchId !== null) await this.redrafting.reassessWaiting(userId);
  }

  private ifStillWanted(
    { id, userId, attempt }: LabJob,
    work: (result: StoredResult) => Promise<void>,
  ): Promise<StoredResult | null> {
    return this.store.withResult({ id, userId, attempt, status: BEING_READ }, async (result) => {
      if (result) await work(result);
      return result;
    });
  }
}
