import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { LogEntry, LoggedAction } from '@steadwell/domain/labs';
import { In, Not, Repository } from 'typeorm';

import { Clock } from '../../../platform/clock';
import { AccountKeys } from '../../../platform/encryption/accountKeys.service';
import type { Workflow } from './labResult.entity';
import { ReviewLogEntity } from './reviewLog.entity';

type Logged = Pick<Workflow, 'id' | 'userId' | 'revision'>;

/** These need no look at the draft, so they don't count as having seen it. */
const BLIND_ACTIONS: readonly LoggedAction[] = ['viewed_page', 'wrote', 'closed'];

export function detailLabel(entryId: string): string {
  return `review-log/${entryId}`;
}

@Injectable()
export class ReviewLogRepository {
  constructor(
    @InjectRepository(ReviewLogEntity) private readonly entries: Repository<ReviewLogEntity>,
    private readonly keys: AccountKeys,
    private readonly clock: Clock,
  ) {}

  async add(result: Logged, reviewer: string, action: LoggedAction, detail?: string): Promise<void> {
    const id = randomUUID();
    const cipher = await this.keys.cipherOf(result.userId);
    await this.entries.insert({
      id,
      reviewer,
      action,
      resultId: result.id,
      patientId: result.userId,
      revision: result.revision,
      at: this.clock.now(),
      sealedDetail: detail ? cipher.sealJson(detailLabel(id), detail) : null,
    });
  }

  /** Newest first. */
  async of({ id: resultId, userId }: Logged): Promise<LogEntry[]> {
    const entries = await this.entries.find({ where: { resultId }, order: { revision: 'DESC', at: 'DESC' } });
    const cipher = await this.keys.cipherOf(userId);
    return entries.map(({ id, at, reviewer, action, sealedDetail }) => ({
      at: at.toISOString(),
      reviewer,
      action,
      detail: sealedDetail && cipher.openJson<string>(detailLabel(id), sealedDetail),
    }));
  }

  /** A result that nobody has changed is at revision 0, so it can be approved as the queue lists it. */
  async lastSeenRevision(resultId: string, reviewer: string): Promise<number> {
    return (
      (await this.entries.maximum('revision', { resultId, reviewer, action: Not(In(BLIND_ACTIONS)) })) ?? 0
    );
  }
}
