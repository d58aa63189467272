import { Injectable } from '@nestjs/common';
import type { NewMessage, Review, ReviewChange, SendBack } from '@steadwell/domain/labs';
import { DAY_MS } from '@steadwell/domain/time';
import { MoreThan, Not } from 'typeorm';

import { Clock } from '../../../platform/clock';
import { ApiException } from '../../../platform/http/apiException';
import type { Account } from '../../auth/account';
import { ReviewersService } from '../../reviewers/reviewers.service';
import { type Chart, type ChartOptions, ChartService } from '../chart/chart.service';
import { RedraftingService } from '../chart/redrafting.service';
import { applyChange, describeChange } from '../draft/applyChange';
import type { Draft } from '../draft/draft';
import { readsTheSame } from '../draft/release';
import { LabMailService } from '../mail/labMail.service';
import { MESSAGE_MAIL, SENT_BACK_MAIL } from '../mail/mails';
import { LabResultsRepository } from '../store/labResults.repository';
import { LabStore } from '../store/labStore.service';
import { ReviewLogRepository } from '../store/reviewLog.repository';
import { refuseFutureDate } from '../store/sampleDate';
import { revise, setStatus, type StoredResult, wrongStatus } from '../store/storedResult';
import { addMessage } from '../store/thread';
import { colleagueOn, isAmending } from '../store/work';
import { ApprovalService, changedMeanwhile } from './approval.service';
import { ReviewAccessService } from './reviewAccess.service';
import { reviewView } from './reviewView';
import { signatureOf } from './signature';

/** For this long, a file that was sent back bears on whatever the patient sends next. */
const SEND_BACK_MEMORY_MS = 14 * DAY_MS;

/**
 * What a reviewer can do with one result. Each step answers with the result as it then stands, so one that
 * changes nothing is logged as an opening.
 */
@Injectable()
export class ReviewService {
  constructor(
    private readonly access: ReviewAccessService,
    private readonly results: LabResultsRepository,
    private readonly store: LabStore,
    private readonly charts: ChartService,
    private readonly redrafting: RedraftingService,
    private readonly approval: ApprovalService,
    private readonly log: ReviewLogRepository,
    private readonly reviewers: ReviewersService,
    private readonly mail: LabMailService,
    private readonly clock: Clock,
  ) {}

  /** A desk that loads its next report `ahead` is logged as opening it, but not shown to colleagues as being there. */
  open(reviewer: Account, id: string, ahead: boolean): Promise<Review> {
    return this.step(reviewer, id, { keepShared: false }, async (result, chart) => {
      await this.redrafting.catchUp(result, chart);
      if (!ahead) await this.access.markPresent(reviewer, result);
      await this.log.add(result, reviewer.email, 'opened');
    });
  }

  edit(reviewer: Account, id: string, change: ReviewChange): Promise<Review> {
    const { sampleDate, revision, alone } = change;
    return this.step(reviewer, id, { sampleDate, keepShared: !sampleDate }, async (result, chart) => {
      const before = await this.seenDraft(reviewer, result, revision);
      refuseFutureDate(sampleDate, this.clock.now());
      const wasInBatch = result.batchId !== null;
      if (alone) result.batchId = null;
      const draft = applyChange(before, change, chart(result));
      if (!result.released && !alone && !readsTheSame(before, draft)) result.edited = true;
      revise(result, draft);
      await this.store.saveUnseen(result);
      await this.log.add(result, reviewer.email, 'edited', describeChange(draft, change));
      if (wasInBatch) await this.redrafting.reassessWaiting(result.userId);
    });
  }

  approve(reviewer: Account, id: string, revision: number | undefined): Promise<Review> {
    return this.step(reviewer, id, { keepShared: true }, async (result, chart) => {
      const draft = await this.seenDraft(reviewer, result, revision);
      if (result.released && readsTheSame(draft, result.released)) {
        if (isAmending(result)) await this.keepReleased(reviewer, result);
        else if (result.reviewedBy !== reviewer.id) await this.log.add(result, reviewer.email, 'opened');
        return;
      }
      // Approved by itself, it may not rest on reports that are still unchecked.
      result.batchId = null;
      await this.approval.approve(reviewer, [result], chart, revision !== undefined);
    });
  }

  discardAmendment(reviewer: Account, id: string, revision: number | undefined): Promise<Review> {
    return this.step(reviewer, id, { keepShared: true }, async (result) => {
      if (!result.released) throw wrongStatus(result);
      if (!isAmending(result)) {
        const message =
          'There is nothing left to discard: this amendment has already been approved or discarded.';
        throw new ApiException('stale_edit', `${message} The patient has the version that you now see.`);
      }
      await this.seenDraft(reviewer, result, revision);
      await this.keepReleased(reviewer, result);
    });
  }

  sendBack(reviewer: Account, id: string, { revision, reason }: SendBack): Promise<Review> {
    return this.step(reviewer, id, { keepShared: true }, async (result) => {
      const { details, fingerprint } = result;
      await this.seenDraft(reviewer, result, revision);
      setStatus(result, 'failed', `The specialist sent this file back: ${reason}`);
      revise(result, null);
      const reviewerName = await signatureOf(reviewer, this.reviewers);
      details.sendBacks.push({ at: this.clock.now().toISOString(), reviewerName, reason, fingerprint });
      details.sentBack = true;
      details.unreadPages = undefined;
      await this.store.saveAndPublish(result);
      await this.mail.toPatient(result, SENT_BACK_MAIL);
      await this.log.add(result, reviewer.email, 'sent_back');
      if (result.batchId !== null) await this.redrafting.reassessWaiting(result.userId);
    });
  }

  write(reviewer: Account, id: string, message: NewMessage): Promise<Review> {
    return this.step(reviewer, id, { keepShared: true }, async (result, chart) => {
      await this.redrafting.catchUp(result, chart);
      const author = { from: 'reviewer', reviewerName: await signatureOf(reviewer, this.reviewers) } as const;
      if (!addMessage(result, message, author, this.clock.now()))
        return this.log.add(result, reviewer.email, 'opened');
      await this.store.saveAndPublish(result);
      await this.mail.toPatient(result, MESSAGE_MAIL);
      await this.log.add(result, reviewer.email, 'wrote');
    });
  }

  /** Takes a message that needs no answer, or an urgent result whose patient was reached, off the queue. */
  close(reviewer: Account, id: string, messagesSeen: number | undefined): Promise<Review> {
    return this.step(reviewer, id, { keepShared: true }, async (result, chart) => {
      await this.redrafting.catchUp(result, chart);
      const { details, work } = result;
      if (work !== 'question' && work !== 'unopened') return this.log.add(result, reviewer.email, 'opened');
      if (details.thread.length > (messagesSeen ?? Infinity)) throw changedMeanwhile();
      if (work === 'question') details.hasQuestion = false;
      else details.wasReached = true;
      await this.store.saveUnseen(result);
      const detail = work === 'question' ? 'as needing no answer' : 'as the patient was reached';
      await this.log.add(result, reviewer.email, 'closed', detail);
    });
  }

  private async keepReleased(reviewer: Account, result: StoredResult): Promise<void> {
    revise(result, result.released);
    await this.store.saveUnseen(result);
    await this.log.add(result, reviewer.email, 'discarded');
  }

  /** The draft, provided that it is the one which this reviewer has in front of them. */
  private async seenDraft(
    reviewer: Account,
    result: StoredResult,
    revision: number | undefined,
  ): Promise<Draft> {
    if (!result.draft) throw wrongStatus(result);
    if (result.revision !== (revision ?? (await this.log.lastSeenRevision(result.id, reviewer.email))))
      throw changedMeanwhile();
    return result.draft;
  }

  private step(
    reviewer: Account,
    id: string,
    options: ChartOptions,
    work: (result: StoredResult, chart: Chart) => Promise<void>,
  ): Promise<Review> {
    return this.access.withResult(reviewer, id, async (result) => {
      const { userId, submittedAt } = result;
      const chart = await this.charts.load(userId, [result], options);
      await work(result, chart);
      const updatedAt = MoreThan(new Date(submittedAt.getTime() - SEND_BACK_MEMORY_MS));
      const failed = await this.results.find({ userId, status: 'failed', id: Not(id), updatedAt });
      return reviewView(result, chart(result), {
        openedBy: colleagueOn(result, reviewer.email, this.clock.now()),
        sendBacks: [result, ...failed].flatMap(({ details }) => details.sendBacks),
      });
    });
  }
}
