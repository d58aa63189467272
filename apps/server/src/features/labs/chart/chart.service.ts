import { Injectable } from '@nestjs/common';
import { CONTEXT_DAYS } from '@steadwell/domain/labs';
import { addDays, buildPlan } from '@steadwell/domain/plan';
import type { CalendarDate, HealthProfile } from '@steadwell/domain/records';
import { In, Not } from 'typeorm';

import { Clock } from '../../../platform/clock';
import { ProfileService } from '../../profile/profile.service';
import { SyncService } from '../../sync/sync.service';
import type { Background } from '../draft/background';
import { LabResultsRepository } from '../store/labResults.repository';
import { dateOf, type StoredResult } from '../store/storedResult';
import { sharedContextOn, type SharedRecords } from './sharedContext';

const EARLIER_REPORTS_USED = 100;

/** Gives the background of any of the results that it was loaded for. */
export type Chart = (result: StoredResult) => Background;

export interface ChartOptions {
  /** The date that the result is about to get. */
  readonly sampleDate?: CalendarDate;
  /** Takes the shared context that was last stored with each result, which spares loading the plan. */
  readonly keepShared?: boolean;
}

/** Gathers what is known of a patient, once for any number of their results. */
@Injectable()
export class ChartService {
  constructor(
    private readonly results: LabResultsRepository,
    private readonly profiles: ProfileService,
    private readonly sync: SyncService,
    private readonly clock: Clock,
  ) {}

  async backgroundOf(result: StoredResult, options?: ChartOptions): Promise<Background> {
    return (await this.load(result.userId, [result], options))(result);
  }

  /** Also brings the shared context on each result up to date, and empties it if the agreement has ended. */
  async load(userId: string, results: readonly StoredResult[], options: ChartOptions = {}): Promise<Chart> {
    const dateFor = (result: StoredResult): CalendarDate =>
      options.sampleDate ?? result.draft?.sampleDate ?? result.sampleDate;
    const dates = results.map(dateFor).sort();
    const [earliestDate = dateOf(this.clock.now())] = dates;
    const profile = await this.profiles.of(userId);
    if (!profile.sharesWithReviewer) {
      for (const { details } of results) details.shared = null;
    } else if (!options.keepShared) {
      const records = await this.sharedRecords(userId, profile, earliestDate);
      for (const result of results)
        result.details.shared = sharedContextOn(dateFor(result), records, this.clock.now());
    }

    const latestDate = dates.at(-1) ?? earliestDate;
    const approved = await this.results.releasedBefore(userId, latestDate, EARLIER_REPORTS_USED);
    const waiting = await this.withBatches(userId, results);
    return (result) => ({
      sex: profile.sex ?? null,
      birthDate: profile.birthDate ?? null,
      details: result.details.request,
      shared: result.details.shared,
      uploadDate: dateOf(result.submittedAt),
      approved: [...approved].flatMap(([id, draft]) => (id === result.id ? [] : draft)),
      batch: waiting.flatMap((other) =>
        other.batchId === result.batchId && other.id !== result.id ? (other.draft ?? []) : [],
      ),
    });
  }

  /** All that waits in the batches of these results. They themselves count as they are now, saved or not. */
  private async withBatches(userId: string, results: readonly StoredResult[]): Promise<StoredResult[]> {
    const batched = results.filter(({ batchId }) => batchId !== null);
    if (batched.length === 0) return [];
    const others = await this.results.find({
      userId,
      status: 'in_review',
      batchId: In(batched.map(({ batchId }) => batchId)),
      id: Not(In(batched.map(({ id }) => id))),
    });
    return [...batched, ...others].sort((a, b) => a.id.localeCompare(b.id));
  }

  private async sharedRecords(
    userId: string,
    profile: HealthProfile,
    firstSample: CalendarDate,
  ): Promise<SharedRecords> {
    const records = {
      goals: await this.sync.list(userId, 'goals'),
      items: await this.sync.list(userId, 'plan-items'),
      revisions: await this.sync.list(userId, 'plan-revisions'),
      actions: await this.sync.planActionsSince(userId, addDays(firstSample, -CONTEXT_DAYS - 1)),
    };
    return {
      profile,
      plan: buildPlan(records, 'UTC'),
      measurements: await this.sync.list(userId, 'measurements'),
    };
  }
}
