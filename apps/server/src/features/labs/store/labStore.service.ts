import { Injectable } from '@nestjs/common';
import { isAtLeast, isBeingRead, isSameDay, LAB_STATUSES, type Urgency } from '@steadwell/domain/labs';
import { DataSource, In, IsNull, Not } from 'typeorm';

import { Clock } from '../../../platform/clock';
import { AccountsRepository } from '../../accounts/accounts.repository';
import { SyncService } from '../../sync/sync.service';
import { LabMailService } from '../mail/labMail.service';
import { URGENT_REVIEW_MAIL } from '../mail/mails';
import { LabResultsRepository, type ResultsWhere } from './labResults.repository';
import { patientView } from './patientView';
import type { StoredResult } from './storedResult';
import { workOf } from './work';

export const BEING_READ = In(LAB_STATUSES.filter(isBeingRead));

/** The urgent work in a result's entry of the queue. One mail speaks for all of it. */
export function urgentInEntryOf({ id, userId, batchId }: StoredResult): ResultsWhere {
  return { userId, ...(batchId === null ? { id } : { batchId }), urgentSince: Not(IsNull()) };
}

/** Every change to a result goes through here, one at a time for each patient across all servers. */
@Injectable()
export class LabStore {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accounts: AccountsRepository,
    private readonly results: LabResultsRepository,
    private readonly sync: SyncService,
    private readonly mail: LabMailService,
    private readonly clock: Clock,
  ) {}

  /** Pushes and erasure take the same lock, so no profile or document changes under `work`. */
  withPatient<Answer>(userId: string, work: () => Promise<Answer>): Promise<Answer> {
    return this.dataSource.transaction(async () => {
      await this.accounts.lock(userId, 'for_no_key_update');
      return work();
    });
  }

  withResult<Answer>(
    where: ResultsWhere,
    work: (result: StoredResult | null) => Promise<Answer>,
  ): Promise<Answer> {
    return this.withPatient(where.userId, async () => work(await this.results.findOne(where)));
  }

  /** For a reviewer's work in progress, of which the patient's devices learn nothing. */
  async saveUnseen(result: StoredResult): Promise<void> {
    await this.placeInQueue(result);
    await this.results.save(result);
  }

  async saveAndPublish(result: StoredResult): Promise<void> {
    result.updatedAt = new Date(Math.max(this.clock.now().getTime(), result.updatedAt.getTime() + 1));
    await this.saveUnseen(result);
    await this.sync.publish(result.userId, 'lab-results', patientView(result));
  }

  /** Done on every save, so that work can't turn urgent by any way that alerts nobody. */
  private async placeInQueue(result: StoredResult): Promise<void> {
    const now = this.clock.now();
    const { work, urgency } = workOf(result);
    // A new report has been waiting since its upload.
    if (work !== result.work && work !== 'review') result.waitingSince = now;

    if (work === null || work === 'unopened' || !isSameDay(urgency)) {
      result.urgentSince = null;
      result.operatorAlerted = false;
    } else if (result.urgentSince === null || !isAtLeast(result.urgency, urgency)) {
      result.urgentSince ??= now;
      result.reviewersAlertedAt = await this.alertReviewers(result, urgency);
    }
    result.work = work;
    result.urgency = urgency;
  }

  /** Gives the time of the mail. While an equally urgent report of its batch still waits, that one's mail counts. */
  private async alertReviewers(result: StoredResult, urgency: Urgency): Promise<Date | null> {
    const waiting = await this.results.find(urgentInEntryOf(result));
    const alerted = waiting.find((other) => isAtLeast(other.urgency, urgency));
    if (alerted) return alerted.reviewersAlertedAt;
    await this.mail.toReviewers([result], URGENT_REVIEW_MAIL);
    return this.clock.now();
  }
}
