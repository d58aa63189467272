import { isDeepStrictEqual } from 'node:util';

import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { canBecome, failureText, isBeingRead, LAB_STATUSES, type LabStatus } from '@steadwell/domain/labs';
import { DataSource, type EntityManager, type FindOptionsWhere, In } from 'typeorm';

import { Clock } from '../../platform/clock';
import { SyncService } from '../sync/sync.service';
import { type Draft, factsOf } from './draft/draft';
import { LabResultEntity } from './labResult.entity';
import { patientView } from './patientView';
import { overviewOf } from './reviewView';

export const BEING_READ = In(LAB_STATUSES.filter(isBeingRead));

const STATUS_EXPLANATIONS: Readonly<Record<LabStatus, string>> = {
  pending: 'This result is still waiting to be read.',
  processing: 'This result is still being read.',
  in_review: 'This result has been read and is in review.',
  ready: 'This result has already been approved.',
  failed: 'This result could not be read, or was sent back.',
};

export function noSuchResult(): NotFoundException {
  return new NotFoundException('There is no such lab result.');
}

export function wrongStatus({ status }: LabResultEntity): ConflictException {
  return new ConflictException(STATUS_EXPLANATIONS[status]);
}

export function setStatus(result: LabResultEntity, status: LabStatus, cause?: string): void {
  if (!canBecome(result.status, status)) throw wrongStatus(result);
  result.status = status;
  result.error = cause === undefined ? null : failureText(cause);
}

export function setDraft(result: LabResultEntity, draft: Draft): void {
  result.draft = draft;
  result.overview = overviewOf(draft);
  result.critical = factsOf(draft).some((facts) => facts.critical);
  // The released copy has been through JSON, which drops undefined fields.
  result.amending =
    result.released !== null && !isDeepStrictEqual(JSON.parse(JSON.stringify(draft)), result.released);
}

/** Every change to a result goes through here, one at a time across all servers. */
@Injectable()
export class LabStore {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sync: SyncService,
    private readonly clock: Clock,
  ) {}

  lock(manager: EntityManager, where: FindOptionsWhere<LabResultEntity>): Promise<LabResultEntity | null> {
    return manager.findOne(LabResultEntity, { where, lock: { mode: 'pessimistic_write' } });
  }

  withLock<Answer>(
    where: FindOptionsWhere<LabResultEntity>,
    work: (result: LabResultEntity | null, manager: EntityManager) => Promise<Answer>,
  ): Promise<Answer> {
    return this.dataSource.transaction(async (manager) => work(await this.lock(manager, where), manager));
  }

  /** For a reviewer's work in progress, of which the patient's devices learn nothing. */
  async saveUnseen(manager: EntityManager, result: LabResultEntity): Promise<void> {
    await manager.update(LabResultEntity, result.id, result);
  }

  async saveAndPublish(manager: EntityManager, result: LabResultEntity): Promise<void> {
    result.updatedAt = new Date(Math.max(this.clock.now().getTime(), result.updatedAt.getTime() + 1));
    await this.saveUnseen(manager, result);
    await this.sync.publish(manager, result.userId, 'lab-results', patientView(result));
  }
}
