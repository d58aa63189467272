import { Injectable } from '@nestjs/common';
import { addDays } from '@steadwell/domain/plan';
import { In, MoreThanOrEqual } from 'typeorm';

import { Clock } from '../../../platform/clock';
import type { Draft } from '../draft/draft';
import { rechecksFor } from '../draft/recheck';
import { redraft } from '../draft/redraft';
import { isSameJson } from '../draft/sameJson';
import { LabResultsRepository } from '../store/labResults.repository';
import { LabStore } from '../store/labStore.service';
import { dateOf, revise, type StoredResult } from '../store/storedResult';
import { isAmending } from '../store/work';
import { type Chart, ChartService } from './chart.service';

/** Older samples are history, which no other result can make urgent. */
const RECENT_DAYS = 120;

/** Keeps drafts true while the results and the profile around them change. */
@Injectable()
export class RedraftingService {
  constructor(
    private readonly results: LabResultsRepository,
    private readonly store: LabStore,
    private readonly charts: ChartService,
    private readonly clock: Clock,
  ) {}

  /** For a draft that a reviewer is about to see. What the patient has already is left as it is. */
  async catchUp(result: StoredResult, chart: Chart): Promise<void> {
    if (!result.draft || (result.status !== 'in_review' && !isAmending(result))) return;
    const draft = redraft(result.draft, chart(result));
    if (!isSameJson(draft, result.draft)) revise(result, draft);
    await this.store.saveUnseen(result);
  }

  /** Another result can raise or lower the urgency of those that wait, and that can't wait until they are opened. */
  async reassessWaiting(userId: string): Promise<void> {
    const recent = MoreThanOrEqual(addDays(dateOf(this.clock.now()), -RECENT_DAYS));
    const found = [
      ...(await this.results.find({ userId, status: 'in_review', sampleDate: recent })),
      ...(await this.results.find({ userId, status: 'in_review', urgency: In(['emergency', 'today']) })),
    ];
    const waiting = [...new Map(found.map((result) => [result.id, result])).values()];
    if (waiting.length === 0) return;
    const chart = await this.charts.load(userId, waiting, { keepShared: true });
    for (const result of waiting) {
      const draft = result.draft && redraft(result.draft, chart(result));
      if (draft?.interpretation?.urgency === result.urgency) continue;
      revise(result, draft);
      await this.store.saveUnseen(result);
    }
  }

  /** Starts an amendment of each approved result with a finding that rested on what `before` said. */
  async recheckLater(changed: StoredResult, before: Draft, after: Draft | null): Promise<void> {
    for (const later of await this.results.find({ userId: changed.userId, status: 'ready' })) {
      if (later.id === changed.id || !later.released || !later.draft) continue;
      const found = rechecksFor(later.released, before, after);
      if (found.length === 0) continue;
      const rechecks = [...new Set([...later.draft.rechecks, ...found])];
      const background = await this.charts.backgroundOf(later, { keepShared: true });
      revise(later, redraft({ ...later.draft, rechecks }, background));
      await this.store.saveUnseen(later);
    }
  }
}
