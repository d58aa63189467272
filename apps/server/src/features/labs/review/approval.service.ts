import { Injectable } from '@nestjs/common';
import { formatDate } from '@steadwell/domain/text';

import { Clock } from '../../../platform/clock';
import { ApiException } from '../../../platform/http/apiException';
import type { Account } from '../../auth/account';
import { ReviewersService } from '../../reviewers/reviewers.service';
import type { Chart } from '../chart/chart.service';
import { RedraftingService } from '../chart/redrafting.service';
import { refusalOf } from '../draft/doubts';
import type { Draft } from '../draft/draft';
import { redraft } from '../draft/redraft';
import { amendmentsBetween, readsTheSame, unreadPagesOf } from '../draft/release';
import { supersededTests } from '../draft/superseded';
import { LabMailService } from '../mail/labMail.service';
import { AMENDED_MAIL, READY_MAIL } from '../mail/mails';
import { nextPatientReminder } from '../mail/patientReminders';
import { DocumentTitlesService } from '../store/documentTitles.service';
import { LabStore } from '../store/labStore.service';
import { NameMatchesRepository } from '../store/nameMatches.repository';
import { ReviewLogRepository } from '../store/reviewLog.repository';
import { setStatus, type StoredResult, wrongStatus } from '../store/storedResult';
import { signatureOf } from './signature';

export function changedMeanwhile(): ApiException {
  return new ApiException(
    'stale_edit',
    'This report changed after you opened it. Check the new version, then try again.',
  );
}

/**
 * The draft as it is true now. A reviewer who named the revision on their screen releases exactly what they read.
 * One who did not is stopped only by another urgency.
 */
function currentDraft(result: StoredResult, chart: Chart, isAsShown: boolean): Draft {
  if (!result.draft) throw wrongStatus(result);
  const draft = redraft(result.draft, chart(result));
  const urgency = result.draft.interpretation?.urgency;
  const hasMoved = isAsShown
    ? !readsTheSame(draft, result.draft)
    : urgency && urgency !== draft.interpretation?.urgency;
  if (hasMoved) throw changedMeanwhile();
  return { ...draft, supersededAtApproval: [...supersededTests(draft, chart(result))] };
}

/** The only place where a draft reaches a patient. */
@Injectable()
export class ApprovalService {
  constructor(
    private readonly store: LabStore,
    private readonly redrafting: RedraftingService,
    private readonly matches: NameMatchesRepository,
    private readonly titles: DocumentTitlesService,
    private readonly log: ReviewLogRepository,
    private readonly reviewers: ReviewersService,
    private readonly mail: LabMailService,
    private readonly clock: Clock,
  ) {}

  /** Releases all of one patient's `results`, with one mail, or none of them. */
  async approve(
    reviewer: Account,
    results: readonly StoredResult[],
    chart: Chart,
    isAsShown: boolean,
  ): Promise<void> {
    const checked = results.map((result) => {
      const draft = currentDraft(result, chart, isAsShown);
      const refusal = refusalOf(draft);
      if (refusal === null) return { result, draft, before: result.released };
      const place = results.length > 1 ? `${formatDate(draft.sampleDate)}: ` : '';
      throw new ApiException('doubts_unsettled', place + refusal);
    });
    const [first] = checked;
    if (!first) return;

    for (const { result, draft, before } of checked) {
      await this.release(reviewer, result, draft);
      await this.titles.nameByContent(result, draft, before);
      await this.matches.learnFrom(draft);
      await this.log.add(result, reviewer.email, before ? 'amended' : 'approved');
      if (before) await this.redrafting.recheckLater(result, before, draft);
    }
    await this.mail.toPatient(first.result, first.before ? AMENDED_MAIL : READY_MAIL);
    await this.redrafting.reassessWaiting(first.result.userId);
  }

  private async release(reviewer: Account, result: StoredResult, draft: Draft): Promise<void> {
    const { details, released: before } = result;
    const now = this.clock.now();
    if (before) details.amendments = amendmentsBetween(before, draft);
    else setStatus(result, 'ready');
    result[before ? 'amendedAt' : 'reviewedAt'] = now;
    result.draft = result.released = { ...draft, rechecks: [] };
    result.sampleDate = draft.sampleDate;
    result.batchId = null;
    result.reviewedBy = reviewer.id;
    result.remindPatientAt = nextPatientReminder(result, now);
    result.patientOpenedAt = null;
    details.reviewerName = await signatureOf(reviewer, this.reviewers);
    details.unreadPages = unreadPagesOf(draft);
    details.undated = undefined;
    details.wasReached = false;
    await this.store.saveAndPublish(result);
  }
}
