import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';
import { DataSource, type FindOptionsWhere, In, IsNull, LessThanOrEqual, Not } from 'typeorm';

import { Clock } from '../../../platform/clock';
import { LabMailService } from '../mail/labMail.service';
import { DAILY_MAIL, OPERATOR_MAIL, UNOPENED_MAIL, URGENT_REVIEW_MAIL } from '../mail/mails';
import { nextPatientReminder } from '../mail/patientReminders';
import type { Workflow } from '../store/labResult.entity';
import { LabResultsRepository, type ResultsWhere } from '../store/labResults.repository';
import { LabStore, urgentInEntryOf } from '../store/labStore.service';
import type { StoredResult } from '../store/storedResult';
import { DESK_WORK } from '../store/work';
import { QueueRepository } from './queue.repository';

const REVIEWER_PAUSES = [
  ['emergency', 15 * MINUTE_MS],
  ['today', HOUR_MS],
] as const;
const OPERATOR_AFTER_MS = HOUR_MS;
/** Work that is cleared as it comes in needs no mail. */
const DAILY_MAIL_AFTER_MS = HOUR_MS;

interface Reminder {
  readonly due: FindOptionsWhere<Workflow>;
  send(result: StoredResult): Promise<void>;
  /** The results for which that mail counts, the due one among them. So a batch brings as few mails as one report. */
  covers(result: StoredResult): ResultsWhere;
  afterwards(covered: StoredResult): Partial<Workflow>;
}

/** Sees that nothing urgent waits unseen. Every server runs this, and each mail still goes out once. */
@Injectable()
export class RemindersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly queue: QueueRepository,
    private readonly results: LabResultsRepository,
    private readonly store: LabStore,
    private readonly mail: LabMailService,
    private readonly clock: Clock,
  ) {}

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async remindReviewers(): Promise<void> {
    for (const [urgency, pauseMs] of REVIEWER_PAUSES) {
      const reviewersAlertedAt = LessThanOrEqual(this.clock.fromNow(-pauseMs));
      await this.sendDue({
        due: { urgency, urgentSince: Not(IsNull()), reviewersAlertedAt },
        send: (result) => this.mail.toReviewers([result], URGENT_REVIEW_MAIL),
        covers: urgentInEntryOf,
        afterwards: () => ({ reviewersAlertedAt: this.startOfMinute() }),
      });
    }
    await this.sendDue({
      due: { urgentSince: LessThanOrEqual(this.clock.fromNow(-OPERATOR_AFTER_MS)), operatorAlerted: false },
      send: (result) => this.mail.toOperator(result, OPERATOR_MAIL),
      covers: urgentInEntryOf,
      afterwards: () => ({ operatorAlerted: true }),
    });
  }

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  remindPatients(): Promise<void> {
    return this.sendDue({
      due: { remindPatientAt: LessThanOrEqual(this.clock.now()) },
      send: (result) => this.mail.toPatient(result, UNOPENED_MAIL),
      covers: ({ userId }) => ({ userId, remindPatientAt: Not(IsNull()) }),
      afterwards: (result) => ({ remindPatientAt: nextPatientReminder(result, this.startOfMinute()) }),
    });
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async sendDailyMail(): Promise<void> {
    const waitingSince = LessThanOrEqual(this.clock.fromNow(-DAILY_MAIL_AFTER_MS));
    const routine = await this.queue.find(['userId'], {
      where: { work: In(DESK_WORK), urgentSince: IsNull(), waitingSince },
    });
    if (routine.length === 0) return;
    await this.dataSource.transaction(async () => {
      if (await this.queue.claimDailyMail(this.clock.fromNow(-DAY_MS), this.startOfMinute()))
        await this.mail.toReviewers(routine, DAILY_MAIL);
    });
  }

  /** A round starts just after the minute. Counted from any later moment, each pause would miss its round. */
  private startOfMinute(): Date {
    return new Date(Math.floor(this.clock.now().getTime() / MINUTE_MS) * MINUTE_MS);
  }

  /** Each result is looked up again under its lock, since another server may have dealt with it. */
  private async sendDue({ due, send, covers, afterwards }: Reminder): Promise<void> {
    for (const { id, userId } of await this.queue.find(['userId'], { where: due })) {
      await this.store.withResult({ ...due, id, userId }, async (result) => {
        if (!result) return;
        await send(result);
        for (const covered of await this.results.find(covers(result)))
          await this.results.update({ id: covered.id }, afterwards(covered));
      });
    }
  }
}
