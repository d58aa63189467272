import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { CalendarDate } from '@steadwell/domain/records';
import { type FindOptionsWhere, LessThan, Repository } from 'typeorm';

import { AccountKeys } from '../../../platform/encryption/accountKeys.service';
import type { Draft } from '../draft/draft';
import { LabResultEntity, type Workflow } from './labResult.entity';
import type { Details, StoredResult } from './storedResult';
import { overviewOf } from './work';

export type ResultsWhere = FindOptionsWhere<Workflow> & Pick<Workflow, 'userId'>;

/** Binds a sealed part to its result and its column. */
export function sealLabel(resultId: string, part: 'details' | 'overview' | 'draft' | 'released'): string {
  return `lab-results/${resultId}/${part}`;
}

/** Whole results, one patient's at a time. */
@Injectable()
export class LabResultsRepository {
  /** A draft is large and never changed in place, so one that is still the object that was read is not written again. */
  private readonly asStored = new WeakMap<StoredResult, Pick<StoredResult, 'draft' | 'released'>>();

  constructor(
    @InjectRepository(LabResultEntity) private readonly rows: Repository<LabResultEntity>,
    private readonly keys: AccountKeys,
  ) {}

  async patientOf(where: FindOptionsWhere<Workflow>): Promise<string | null> {
    return (await this.rows.findOne({ select: { id: true, userId: true }, where }))?.userId ?? null;
  }

  async resultIdOfFile(userId: string, fileKey: string): Promise<string | null> {
    const rows = await this.rows.find({ select: { id: true, fileKeys: true }, where: { userId } });
    return rows.find(({ fileKeys }) => fileKeys.includes(fileKey))?.id ?? null;
  }

  count(where: ResultsWhere): Promise<number> {
    return this.rows.countBy(where);
  }

  /** The newest sample first. */
  async find(where: ResultsWhere): Promise<StoredResult[]> {
    const rows = await this.rows.find({ where, order: { sampleDate: 'DESC', id: 'ASC' } });
    if (rows.length === 0) return [];
    const cipher = await this.keys.cipherOf(where.userId);
    return rows.map(
      ({ sealedDetails, sealedOverview: _overview, sealedDraft, sealedReleased, ...workflow }) => {
        const { id } = workflow;
        const released = sealedReleased && cipher.openJson<Draft>(sealLabel(id, 'released'), sealedReleased);
        const draft = sealedDraft ? cipher.openJson<Draft>(sealLabel(id, 'draft'), sealedDraft) : released;
        const details = cipher.openJson<Details>(sealLabel(id, 'details'), sealedDetails);
        const result = { ...workflow, details, draft, released };
        this.asStored.set(result, { draft, released });
        return result;
      },
    );
  }

  async findOne(where: ResultsWhere): Promise<StoredResult | null> {
    return (await this.find(where))[0] ?? null;
  }

  /** By result id, the newest sample first. */
  async releasedBefore(userId: string, date: CalendarDate, most: number): Promise<Map<string, Draft>> {
    const rows = await this.rows.find({
      select: { id: true, sealedReleased: true },
      where: { userId, status: 'ready', sampleDate: LessThan(date) },
      order: { sampleDate: 'DESC', reviewedAt: 'DESC' },
      take: most,
    });
    const cipher = await this.keys.cipherOf(userId);
    return new Map(
      rows.flatMap(({ id, sealedReleased }) =>
        sealedReleased
          ? [[id, cipher.openJson<Draft>(sealLabel(id, 'released'), sealedReleased)] as const]
          : [],
      ),
    );
  }

  async save(result: StoredResult): Promise<void> {
    // Who has it open is written by itself, and may be newer than this copy.
    const { details, draft, released, openedBy: _by, openedAt: _at, ...workflow } = result;
    const { id } = workflow;
    const stored = this.asStored.get(result);
    const cipher = await this.keys.cipherOf(result.userId);
    const row = {
      ...workflow,
      sealedDetails: cipher.sealJson(sealLabel(id, 'details'), details),
      sealedOverview: cipher.sealJson(sealLabel(id, 'overview'), overviewOf(result)),
      ...((draft !== stored?.draft || released !== stored.released) && {
        sealedDraft: draft && draft !== released ? cipher.sealJson(sealLabel(id, 'draft'), draft) : null,
      }),
      ...(released !== stored?.released && {
        sealedReleased: released && cipher.sealJson(sealLabel(id, 'released'), released),
      }),
    };
    await (stored ? this.rows.update(id, row) : this.rows.insert(row));
    this.asStored.set(result, { draft, released });
  }

  async update(where: FindOptionsWhere<Workflow>, fields: Partial<Workflow>): Promise<void> {
    await this.rows.update(where, fields);
  }

  async delete(id: string): Promise<void> {
    await this.rows.delete(id);
  }
}
