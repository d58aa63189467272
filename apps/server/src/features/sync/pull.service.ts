import { Injectable } from '@nestjs/common';
import { CURRENT_KINDS, type CurrentReply, type PullReply } from '@steadwell/domain/api';
import { DataSource } from 'typeorm';
import { z } from 'zod';

import { Clock } from '../../platform/clock';
import { runPrepared } from '../../platform/database/driver';
import { MB } from '../../platform/limits/limits';

const PAGE_BYTES = MB;

/** `history.number`. The history stands for one account in one epoch, since a number means nothing in another. */
export const cursorSchema = z
  .string()
  .regex(/^([0-9a-f]{16}\.\d{1,15})?$/, 'Send back the cursor of the last pull, or none.');

/** A page is a range of numbers. With a LIMIT, the planner would sort all of an unusually large account for each page. */
const READ_PAGE = {
  name: 'read changes',
  text: `SELECT epoch, history, page.changes, coalesce(page.last_number, start.number) AS last_number,
           coalesce(page.last_number < (SELECT max(change_number) FROM records WHERE user_id = $1), false) AS more
         FROM (SELECT epoch FROM installation LIMIT 1) AS installation,
           LATERAL (SELECT left(encode(sha256(uuid_send(epoch) || uuid_send($1)), 'hex'), 16) AS history) AS current,
           LATERAL (SELECT CASE WHEN history = $2 THEN $3::bigint ELSE 0 END AS number) AS start,
           LATERAL (
             SELECT string_agg(concat('{"record":"', kind, '","data":', data, '}'), ',') AS changes,
               max(change_number) AS last_number
             FROM (
               SELECT kind, data, change_number
               FROM records WHERE user_id = $1 AND change_number > start.number
                 AND change_number < ${PAGE_BYTES} +
                   (SELECT min(change_number) FROM records WHERE user_id = $1 AND change_number > start.number)
               ORDER BY change_number
             ) AS next
           ) AS page`,
};

interface Page {
  readonly epoch: string;
  readonly history: string;
  readonly changes: string | null;
  readonly last_number: string;
  readonly more: boolean;
}

@Injectable()
export class PullService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** A `PullReply` as JSON text. The records are stored as JSON, so they are joined and never parsed. */
  async pull(userId: string, cursor = ''): Promise<string> {
    const [history, number = '0'] = cursor.split('.');
    const [page] = await runPrepared<Page>(this.dataSource.manager, READ_PAGE, [userId, history, number]);
    if (!page) throw new Error('The installation row is missing.');
    const position: Omit<PullReply, 'changes'> = {
      cursor: `${page.history}.${page.last_number}`,
      more: page.more,
      epoch: page.epoch,
      serverTime: this.clock.now().toISOString(),
    };
    return `{"changes":[${page.changes ?? ''}],${JSON.stringify(position).slice(1)}`;
  }

  async current(userId: string, since: string): Promise<CurrentReply> {
    const [{ epoch }] = await this.dataSource.query<[{ epoch: string }]>('SELECT epoch FROM installation');
    const changes = await this.dataSource.query<CurrentReply['changes']>(
      `SELECT kind AS record, data::json FROM records WHERE user_id = $1
         AND (kind = ANY($2) OR (kind = 'plan-actions' AND substring(data FROM '"dueAt":"([^"]+)') >= $3))`,
      [userId, CURRENT_KINDS, since],
    );
    return { changes, epoch, serverTime: this.clock.now().toISOString() };
  }
}
