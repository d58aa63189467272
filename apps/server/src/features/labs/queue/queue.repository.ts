import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type FindManyOptions, type FindOptionsWhere, In, LessThanOrEqual, Raw, Repository } from 'typeorm';

import { AccountKeys } from '../../../platform/encryption/accountKeys.service';
import { LabResultEntity, type Workflow } from '../store/labResult.entity';
import { sealLabel } from '../store/labResults.repository';
import type { Overview } from '../store/work';
import { DailyMailEntity } from './dailyMail.entity';

const LISTED_FIELDS = [
  'id',
  'userId',
  'status',
  'sampleDate',
  'batchId',
  'work',
  'urgency',
  'waitingSince',
  'reviewedAt',
  'openedBy',
  'openedAt',
] as const;
export type Listed = Pick<Workflow, (typeof LISTED_FIELDS)[number]> & Overview;

export function startingWith(reference: string): FindOptionsWhere<Workflow> {
  return { id: Raw((id) => `starts_with(CAST(${id} AS text), :reference)`, { reference }) };
}

/** Looks across all patients' results, by the columns that are not encrypted. */
@Injectable()
export class QueueRepository {
  constructor(
    @InjectRepository(LabResultEntity) private readonly results: Repository<LabResultEntity>,
    @InjectRepository(DailyMailEntity) private readonly dailyMail: Repository<DailyMailEntity>,
    private readonly keys: AccountKeys,
  ) {}

  find<Field extends keyof LabResultEntity>(
    fields: readonly Field[],
    options: Omit<FindManyOptions<LabResultEntity>, 'select'>,
  ): Promise<Pick<LabResultEntity, Field | 'id'>[]> {
    return this.results.find({
      ...options,
      select: Object.fromEntries(['id', ...fields].map((field) => [field, true])),
    });
  }

  count(where: FindOptionsWhere<Workflow>): Promise<number> {
    return this.results.countBy(where);
  }

  async listed(ids: readonly string[]): Promise<Map<string, Listed>> {
    const listed = new Map<string, Listed>();
    for (const row of await this.find([...LISTED_FIELDS, 'sealedOverview'], { where: { id: In(ids) } })) {
      const cipher = await this.keys.cipherOf(row.userId);
      listed.set(row.id, {
        ...row,
        ...cipher.openJson<Overview>(sealLabel(row.id, 'overview'), row.sealedOverview),
      });
    }
    return listed;
  }

  /** True for exactly one caller among all servers, if the last daily mail went no later than `due`. */
  async claimDailyMail(due: Date, now: Date): Promise<boolean> {
    await this.dailyMail.createQueryBuilder().insert().values({ id: true, sentAt: due }).orIgnore().execute();
    const { affected } = await this.dailyMail.update({ sentAt: LessThanOrEqual(due) }, { sentAt: now });
    return affected === 1;
  }
}
