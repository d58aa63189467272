import { ConflictException, Injectable } from '@nestjs/common';
import { isBeingRead, type LabResult, type NewMessage, type SampleDetails } from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';

import { Clock } from '../../../platform/clock';
import { ApiException } from '../../../platform/http/apiException';
import { SyncService } from '../../sync/sync.service';
import { ChartService } from '../chart/chart.service';
import { RedraftingService } from '../chart/redrafting.service';
import { withSampleDate } from '../draft/applyChange';
import { redraft } from '../draft/redraft';
import { ReaderQueue } from '../reading/readerQueue.service';
import { LabResultsRepository } from '../store/labResults.repository';
import { LabStore } from '../store/labStore.service';
import { patientView } from '../store/patientView';
import { refuseFutureDate } from '../store/sampleDate';
import { noSuchResult, revise, setStatus, type StoredResult, wrongStatus } from '../store/storedResult';
import { addMessage } from '../store/thread';

const DRAFTED_DETAILS = ['sampleDate', 'fasting', 'pregnant', 'medicines'] as const;

/** What a patient can do with a result that they have. */
@Injectable()
export class LabResultsService {
  constructor(
    private readonly results: LabResultsRepository,
    private readonly store: LabStore,
    private readonly charts: ChartService,
    private readonly redrafting: RedraftingService,
    private readonly reader: ReaderQueue,
    private readonly sync: SyncService,
    private readonly clock: Clock,
  ) {}

  async isOwn(userId: string, id: string): Promise<boolean> {
    return (await this.results.patientOf({ id })) === userId;
  }

  async find(userId: string, id: string): Promise<LabResult | null> {
    const result = await this.results.findOne({ id, userId });
    return result && patientView(result);
  }

  retry(userId: string, id: string): Promise<LabResult> {
    return this.change(userId, id, async (result) => {
      if (isBeingRead(result.status)) return;
      if (result.status !== 'failed') throw wrongStatus(result);
      if (result.details.sentBack)
        throw new ApiException('sent_back', 'A specialist sent this file back. Please upload another file.');
      await this.readAgain(result, true);
    });
  }

  ask(userId: string, id: string, message: NewMessage): Promise<LabResult> {
    return this.change(userId, id, async (result) => {
      if (addMessage(result, message, { from: 'patient' }, this.clock.now()))
        await this.store.saveAndPublish(result);
    });
  }

  setSampleDate(userId: string, id: string, sampleDate: CalendarDate): Promise<LabResult> {
    return this.change(userId, id, async (result) => {
      if (result.status === 'ready')
        throw new ConflictException('This result has been approved. To change its date, ask the specialist.');
      refuseFutureDate(sampleDate, this.clock.now());
      await this.takeDetails(result, { sampleDate });
    });
  }

  /** Opening a version that has since been amended is not opening the amendment. */
  markOpened(userId: string, id: string, releasedAt: string | undefined): Promise<LabResult> {
    return this.change(userId, id, async (result) => {
      const latest = (result.amendedAt ?? result.reviewedAt)?.toISOString();
      if (!result.remindPatientAt || (releasedAt ?? latest) !== latest) return;
      result.remindPatientAt = null;
      result.patientOpenedAt = this.clock.now();
      await this.store.saveAndPublish(result);
    });
  }

  delete(userId: string, id: string): Promise<void> {
    return this.store.withResult({ id, userId }, async (result) => {
      if (!result) {
        if (await this.sync.isDeleted(userId, 'lab-results', id)) return;
        throw noSuchResult();
      }
      const now = this.clock.now().toISOString();
      await this.results.delete(id);
      await this.sync.publish(userId, 'lab-results', { id, updatedAt: now, deletedAt: now });
      if (result.released) await this.redrafting.recheckLater(result, result.released, null);
      await this.redrafting.reassessWaiting(userId);
    });
  }

  async read(result: StoredResult): Promise<void> {
    await this.store.saveAndPublish(result);
    await this.reader.enqueue(result);
  }

  async readAgain(result: StoredResult, isRetry: boolean): Promise<void> {
    if (result.status === 'failed') result.waitingSince = this.clock.now();
    if (!isBeingRead(result.status)) setStatus(result, 'pending');
    if (result.draft) revise(result, null);
    result.details.unreadPages = undefined;
    result.details.isRetry = isRetry;
    result.attempt += 1;
    await this.read(result);
  }

  /** Takes what the patient says later about a sample. Where it changes an approved result, an amendment starts. */
  async takeDetails(result: StoredResult, said: Partial<SampleDetails>): Promise<void> {
    const { details, draft, released } = result;
    const known = { ...details.request, sampleDate: details.undated ? null : result.sampleDate };
    // After approval a comment is a question, and no reason for an amendment.
    const drafted = released ? DRAFTED_DETAILS : ([...DRAFTED_DETAILS, 'comment'] as const);
    const isNews = drafted.some((field) => `${said[field] ?? known[field]}` !== `${known[field]}`);
    for (const field of [...DRAFTED_DETAILS, 'goalId', 'comment'] as const)
      details.request = { ...details.request, [field]: said[field] ?? details.request[field] };
    const sampleDate = said.sampleDate ?? undefined;
    if (sampleDate && !released) {
      result.sampleDate = sampleDate;
      details.undated = undefined;
    }
    if (draft && isNews) {
      const background = await this.charts.backgroundOf(result, { sampleDate });
      revise(result, redraft(sampleDate ? withSampleDate(draft, sampleDate) : draft, background));
    }
    await this.store.saveAndPublish(result);
    if (isNews && result.batchId !== null) await this.redrafting.reassessWaiting(result.userId);
  }

  private change(
    userId: string,
    id: string,
    work: (result: StoredResult) => Promise<void>,
  ): Promise<LabResult> {
    return this.store.withResult({ id, userId }, async (result) => {
      if (!result) throw noSuchResult();
      await work(result);
      return patientView(result);
    });
  }
}
