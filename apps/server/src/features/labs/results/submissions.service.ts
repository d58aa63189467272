import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  documentIdsOf,
  type LabReceipt,
  type LabRequest,
  type SampleDetails,
  type TypedRequest,
} from '@steadwell/domain/labs';
import { Not } from 'typeorm';

import { Clock } from '../../../platform/clock';
import { ApiException } from '../../../platform/http/apiException';
import { SyncService } from '../../sync/sync.service';
import { ChartService } from '../chart/chart.service';
import { RedraftingService } from '../chart/redrafting.service';
import { applyChange } from '../draft/applyChange';
import { UNREVIEWED } from '../draft/draft';
import { FileReader } from '../reading/fileReader.service';
import { LabResultsRepository } from '../store/labResults.repository';
import { BEING_READ, LabStore } from '../store/labStore.service';
import { patientView } from '../store/patientView';
import { refuseFutureDate } from '../store/sampleDate';
import { newResult, noSuchResult, type StoredResult } from '../store/storedResult';
import { addMessage } from '../store/thread';
import { LabResultsService } from './labResults.service';
import { type Sources, SourcesService } from './sources.service';

const MAX_UNREAD_RESULTS = 200;
const MAX_WAITING_TYPED_RESULTS = 500;

/** The new files stand where the first unread one stood, so that the pages keep their order. */
function withRetaken({ status, details }: StoredResult, retaken: readonly string[]): string[] {
  if (status === 'failed') return [...retaken];
  const ids = documentIdsOf(details.request);
  const unread = (details.unreadPages ?? []).filter(({ page }) => {
    const fileKey = details.pages[page - 1]?.fileKey;
    return details.pages.filter((place) => place.fileKey === fileKey).length === 1;
  });
  const isUnread = (id: string): boolean => unread.some(({ documentId }) => documentId === id);
  // With fewer new photos than unread ones there is no telling which are replaced, and no page may vanish.
  if (unread.length === 0 || retaken.length < unread.length) return [...ids, ...retaken];
  return ids.flatMap((id) => (isUnread(id) ? retaken : id));
}

/** Turns what a patient sends into a result. Every request is safe to repeat. */
@Injectable()
export class SubmissionsService {
  constructor(
    private readonly results: LabResultsRepository,
    private readonly store: LabStore,
    private readonly own: LabResultsService,
    private readonly sources: SourcesService,
    private readonly reader: FileReader,
    private readonly charts: ChartService,
    private readonly redrafting: RedraftingService,
    private readonly sync: SyncService,
    private readonly clock: Clock,
  ) {}

  async submitFiles(
    userId: string,
    { replaces, documentId, extraDocumentIds, ...sent }: LabRequest,
  ): Promise<LabReceipt> {
    const documentIds = documentIdsOf({ documentId, extraDocumentIds });
    await this.reader.refuseOversized(userId, (await this.sources.find(userId, documentIds))?.fileKeys ?? []);
    return this.once(userId, sent, async (details) => {
      const replaced = replaces
        ? await this.results.findOne({ userId, id: replaces, status: Not('ready') })
        : null;
      const sources = await this.sources.find(
        userId,
        replaced ? withRetaken(replaced, documentIds) : documentIds,
      );
      if (!sources)
        throw new ApiException(
          'file_missing',
          'The file of this result is not on the server. Please upload it again.',
        );

      const earlier = await this.results.findOne({ userId, fingerprint: sources.fingerprint });
      if (earlier)
        return { ...patientView(await this.repeat(earlier, sources, details)), alreadyUploaded: true };
      await this.refuseFlood(userId);
      const result =
        replaced ?? newResult(userId, { ...details, ...sources.documents }, sources, this.clock.now());
      if (replaced) await this.takeFiles(replaced, sources, details);
      else await this.own.read(result);
      return { ...patientView(result), alreadyUploaded: false };
    });
  }

  submitValues(userId: string, { values, ...sent }: TypedRequest): Promise<LabReceipt> {
    return this.once(userId, sent, async (details) => {
      if ((await this.results.count({ userId, status: 'in_review' })) >= MAX_WAITING_TYPED_RESULTS)
        throw new ApiException(
          'rate_limited',
          'Many of your results are waiting for review. Send more once they are done.',
        );
      const sources = { fileKeys: [], fingerprint: `typed/${sent.id}` };
      const result = newResult(userId, { ...details, documentId: null }, sources, this.clock.now());
      result.status = 'in_review';
      result.draft = applyChange(
        { ...UNREVIEWED, sampleDate: sent.sampleDate, printedDate: null, rows: [] },
        { biomarkers: values.map((value) => ({ ...value, id: randomUUID() })) },
        await this.charts.backgroundOf(result),
      );
      await this.store.saveAndPublish(result);
      if (result.batchId !== null) await this.redrafting.reassessWaiting(userId);
      return { ...patientView(result), alreadyUploaded: false };
    });
  }

  private once(
    userId: string,
    sent: SampleDetails,
    create: (details: SampleDetails) => Promise<LabReceipt>,
  ): Promise<LabReceipt> {
    const { id, goalId, batchId } = sent;
    refuseFutureDate(sent.sampleDate, this.clock.now());
    return this.store.withResult({ id, userId }, async (repeated) => {
      if (repeated) return { ...patientView(repeated), alreadyUploaded: false };
      if (await this.sync.isDeleted(userId, 'lab-results', id))
        throw new ApiException('deleted', 'This lab result was deleted.');
      const isTaken =
        (await this.results.patientOf({ id })) ??
        (batchId && (await this.results.patientOf({ batchId, userId: Not(userId) })));
      if (isTaken) throw noSuchResult();
      // A goal may be deleted while the upload waits, which is no reason to refuse the report.
      const [goal] = goalId ? await this.sync.find(userId, 'goals', [goalId]) : [];
      return create({ ...sent, goalId: goal?.id, comment: sent.comment || null });
    });
  }

  /** The same files again. What came with them is taken, and so are the documents if the first ones were deleted. */
  private async repeat(
    earlier: StoredResult,
    sources: Sources,
    details: SampleDetails,
  ): Promise<StoredResult> {
    const held = await this.sources.find(earlier.userId, documentIdsOf(earlier.details.request));
    if (earlier.status === 'failed' || (!held && !earlier.draft)) {
      await this.takeFiles(earlier, held?.fingerprint === sources.fingerprint ? held : sources, details);
      return earlier;
    }
    if (!held) earlier.details.request = { ...earlier.details.request, ...sources.documents };
    this.takeComment(earlier, details);
    await this.own.takeDetails(earlier, details);
    return earlier;
  }

  private async takeFiles(result: StoredResult, sources: Sources, details: SampleDetails): Promise<void> {
    const { request, sentBack } = result.details;
    const isRetry = result.status === 'failed' && !sentBack && result.fingerprint === sources.fingerprint;
    this.takeComment(result, details);
    result.fileKeys = sources.fileKeys;
    result.fingerprint = sources.fingerprint;
    result.submittedAt = this.clock.now();
    // A file that failed may have been the wrong one, and then so was the date that came with it.
    const kept =
      result.status === 'failed'
        ? { ...request, sampleDate: null, goalId: null, fileName: details.fileName }
        : request;
    result.details.request = { ...kept, ...sources.documents };
    await this.own.takeDetails(result, details);
    await this.own.readAgain(result, isRetry);
  }

  private takeComment(result: StoredResult, { id, comment }: SampleDetails): void {
    const { details } = result;
    if (!comment || details.thread.some(({ text }) => text === comment)) return;
    const hadQuestion = details.hasQuestion;
    addMessage(result, { id, text: comment }, { from: 'patient' }, this.clock.now());
    // Whoever approves the report reads its comment. After that it needs a place of its own in the queue.
    details.hasQuestion = result.status === 'ready' || hadQuestion;
  }

  private async refuseFlood(userId: string): Promise<void> {
    if ((await this.results.count({ userId, status: BEING_READ })) < MAX_UNREAD_RESULTS) return;
    const message = `${MAX_UNREAD_RESULTS} of your reports are waiting to be read. Send more once they are done.`;
    throw new ApiException('rate_limited', message);
  }
}
