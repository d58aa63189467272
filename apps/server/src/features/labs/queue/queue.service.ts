import { hash } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  isSameDay,
  QUEUE_LISTS,
  type QueueEntry,
  type QueueSummary,
  type WaitingTime,
} from '@steadwell/domain/labs';
import { DAY_MS, MINUTE_MS } from '@steadwell/domain/time';
import { In, IsNull, MoreThan, Not } from 'typeorm';
import { z } from 'zod';

import { Clock } from '../../../platform/clock';
import type { Account } from '../../auth/account';
import { colleagueOn, DESK_WORK } from '../store/work';
import { arrange } from './arrange';
import { type Listed, QueueRepository, startingWith } from './queue.repository';

const ORDER_FIELDS = ['userId', 'batchId', 'work', 'urgency', 'waitingSince'] as const;
const LONGEST_PAGE = 1000;
const FIGURES_SPAN_MS = 30 * DAY_MS;
const WAITS_MEASURED = 200;
const FEWEST_WAITS = 3;

export const queueQuerySchema = z.object({
  status: z.enum(QUEUE_LISTS).default('in_review'),
  /** The start of a result's reference. */
  q: z
    .string()
    .max(60)
    .overwrite((typed) => typed.replace(/[\s#]/g, '').toLowerCase())
    .optional(),
  offset: z.coerce.number().int().nonnegative().default(0),
  limit: z.coerce.number().int().min(1).max(LONGEST_PAGE).default(LONGEST_PAGE),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export interface QueueStatus {
  readonly waiting: number;
  readonly oldestUrgentSince: Date | null;
}

function entryOf(lead: Listed, reports: readonly Listed[], openedBy: string | null): QueueEntry {
  const total = (field: 'rowCount' | 'outOfRangeCount' | 'doubtfulCount'): number =>
    reports.reduce((sum, report) => sum + report[field], 0);
  const { id, status, work, urgency, sampleDate } = lead;
  return {
    id,
    status,
    work,
    urgency,
    sampleDate,
    openedBy,
    amending: work === 'amendment',
    batchId: reports.length > 1 ? lead.batchId : null,
    reportCount: reports.length,
    patientRef: hash('sha256', lead.userId).slice(0, 12),
    reviewedAt: lead.reviewedAt?.toISOString() ?? null,
    waitingSince: new Date(
      Math.min(...reports.map(({ waitingSince }) => waitingSince.getTime())),
    ).toISOString(),
    critical: reports.some(({ critical }) => critical),
    awaitsAnswer: reports.some(({ awaitsAnswer }) => awaitsAnswer),
    panels: [...new Set(reports.flatMap(({ panels }) => panels))],
    rowCount: total('rowCount'),
    outOfRangeCount: total('outOfRangeCount'),
    doubtfulCount: total('doubtfulCount'),
  };
}

/** A reviewer's own results are left out of all that they get here, since even a count tells of flags. */
@Injectable()
export class QueueService {
  constructor(
    private readonly queue: QueueRepository,
    private readonly clock: Clock,
  ) {}

  async page(reviewer: Account, query: QueueQuery): Promise<{ entries: QueueEntry[]; total: number }> {
    const { groups, total } = await this.idsOnPage(reviewer, query);
    const listed = await this.queue.listed(groups.flat());
    const entries = groups.flatMap((ids) => {
      const reports = ids.flatMap((id) => listed.get(id) ?? []);
      const [colleague = null] = reports.flatMap(
        (report) => colleagueOn(report, reviewer.email, this.clock.now()) ?? [],
      );
      return reports[0] ? entryOf(reports[0], reports, colleague) : [];
    });
    return { entries, total };
  }

  async summary(reviewer: Account): Promise<QueueSummary> {
    const userId = Not(reviewer.id);
    const all = await this.queue.find([...ORDER_FIELDS, 'revision', 'updatedAt', 'openedBy', 'openedAt'], {
      where: { userId, work: Not(IsNull()) },
      order: { id: 'ASC' },
    });
    const entries = arrange(all.filter(({ work }) => work !== 'unopened'));
    const recent = { userId, reviewedAt: MoreThan(this.clock.fromNow(-FIGURES_SPAN_MS)) };
    const approved = await this.queue.count(recent);
    const states = all.map((result) => {
      const { id, work, revision, updatedAt } = result;
      return [id, work, revision, updatedAt.getTime(), colleagueOn(result, reviewer.email, this.clock.now())];
    });
    return {
      waiting: entries.length,
      urgent: entries.filter(([lead]) => isSameDay(lead.urgency)).length,
      unopened: all.filter(({ work }) => work === 'unopened').length,
      approved,
      approvedUnedited: await this.queue.count({ ...recent, edited: false }),
      version: hash('sha256', [approved, ...states].join()).slice(0, 16),
    };
  }

  async status(): Promise<QueueStatus> {
    const [oldest] = await this.queue.find(['urgentSince'], {
      where: { urgentSince: Not(IsNull()) },
      order: { urgentSince: 'ASC' },
      take: 1,
    });
    return {
      waiting: await this.queue.count({ work: In(DESK_WORK) }),
      oldestUrgentSince: oldest?.urgentSince ?? null,
    };
  }

  /** The median over patients, so that one large batch doesn't set it. It is the same for any report, urgent or not. */
  async waitingTime(): Promise<WaitingTime> {
    const approved = await this.queue.find(['userId', 'submittedAt', 'reviewedAt'], {
      where: { reviewedAt: MoreThan(this.clock.fromNow(-FIGURES_SPAN_MS)) },
      order: { reviewedAt: 'DESC' },
      take: WAITS_MEASURED,
    });
    const latestWaits = new Map(
      approved
        .toReversed()
        .map(({ userId, submittedAt, reviewedAt }) => [userId, Number(reviewedAt) - Number(submittedAt)]),
    );
    const waits = [...latestWaits.values()].sort((a, b) => a - b);
    const median = waits.length >= FEWEST_WAITS ? waits[Math.floor(waits.length / 2)] : undefined;
    return { usualMinutes: median === undefined ? null : Math.ceil(median / MINUTE_MS) };
  }

  private async idsOnPage(
    reviewer: Account,
    { status, q, offset, limit }: QueueQuery,
  ): Promise<{ groups: string[][]; total: number }> {
    const among = { userId: Not(reviewer.id), ...(q && startingWith(q)) };
    if (status === 'ready') {
      const where = { ...among, status };
      const page = await this.queue.find([], {
        where,
        order: { reviewedAt: 'DESC', id: 'ASC' },
        skip: offset,
        take: limit,
      });
      return { groups: page.map(({ id }) => [id]), total: await this.queue.count(where) };
    }
    const work = status === 'unopened' ? status : In(DESK_WORK);
    const entries = arrange(await this.queue.find(ORDER_FIELDS, { where: { ...among, work } }));
    const groups = entries.slice(offset, offset + limit).map((reports) => reports.map(({ id }) => id));
    return { groups, total: entries.length };
  }
}
