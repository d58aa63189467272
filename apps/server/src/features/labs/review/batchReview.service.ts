import { Injectable } from '@nestjs/common';
import type { BatchApproval, BatchReview } from '@steadwell/domain/labs';

import { Clock } from '../../../platform/clock';
import type { Account } from '../../auth/account';
import { ChartService } from '../chart/chart.service';
import { RedraftingService } from '../chart/redrafting.service';
import { LabResultsRepository } from '../store/labResults.repository';
import { BEING_READ } from '../store/labStore.service';
import { ReviewLogRepository } from '../store/reviewLog.repository';
import { colleagueOn } from '../store/work';
import { ApprovalService, changedMeanwhile } from './approval.service';
import { ReviewAccessService } from './reviewAccess.service';
import { reviewView } from './reviewView';

/** The reports that a patient sent together. Each is edited as a result of its own, and all are approved at once. */
@Injectable()
export class BatchReviewService {
  constructor(
    private readonly access: ReviewAccessService,
    private readonly results: LabResultsRepository,
    private readonly charts: ChartService,
    private readonly redrafting: RedraftingService,
    private readonly approval: ApprovalService,
    private readonly log: ReviewLogRepository,
    private readonly clock: Clock,
  ) {}

  open(reviewer: Account, batchId: string): Promise<BatchReview> {
    return this.access.withPatient(reviewer, { batchId }, async (userId) => {
      const waiting = await this.results.find({ userId, batchId, status: 'in_review' });
      const chart = await this.charts.load(userId, waiting);
      for (const result of waiting) {
        await this.redrafting.catchUp(result, chart);
        await this.log.add(result, reviewer.email, 'opened', 'in its batch');
      }
      const reports = waiting.map((result) =>
        reviewView(result, chart(result), {
          openedBy: colleagueOn(result, reviewer.email, this.clock.now()),
          sendBacks: result.details.sendBacks,
        }),
      );
      return {
        id: batchId,
        reports: reports.sort((a, b) => b.sampleDate.localeCompare(a.sampleDate)),
        beingRead: await this.results.count({ userId, batchId, status: BEING_READ }),
      };
    });
  }

  approve(reviewer: Account, batchId: string, { revisions }: BatchApproval): Promise<void> {
    return this.access.withPatient(reviewer, { batchId }, async (userId) => {
      const waiting = await this.results.find({ userId, batchId, status: 'in_review' });
      const isAsSeen =
        waiting.length === Object.keys(revisions).length &&
        waiting.every(({ id, revision }) => revisions[id] === revision);
      if (!isAsSeen) throw changedMeanwhile();
      const chart = await this.charts.load(userId, waiting, { keepShared: true });
      await this.approval.approve(reviewer, waiting, chart, true);
    });
  }
}
