import { Injectable } from '@nestjs/common';
import { CURRENT_KINDS, type CurrentReply, type PullReply } from '@steadwell/domain/api';
import type { CalendarDate } from '@steadwell/domain/records';
import { In, MoreThanOrEqual } from 'typeorm';

import { Clock } from '../../platform/clock';
import { RecordsRepository } from './records.repository';

@Injectable()
export class PullService {
  constructor(
    private readonly records: RecordsRepository,
    private readonly clock: Clock,
  ) {}

  async pull(userId: string, cursor = ''): Promise<PullReply> {
    return { ...(await this.records.readPage(userId, cursor)), serverTime: this.clock.now().toISOString() };
  }

  /** What a new device needs for Today, ahead of its first pull. */
  async current(userId: string, since: CalendarDate): Promise<CurrentReply> {
    return {
      epoch: await this.records.epoch(),
      changes: await this.records.find(
        userId,
        { kind: In(CURRENT_KINDS) },
        { dueOn: MoreThanOrEqual(since) },
      ),
      serverTime: this.clock.now().toISOString(),
    };
  }
}
