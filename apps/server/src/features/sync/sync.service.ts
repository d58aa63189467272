import { Injectable } from '@nestjs/common';
import type { PulledKind } from '@steadwell/domain/api';
import type { CalendarDate, RecordKind, RecordOf } from '@steadwell/domain/records';
import { nextStamp, type Version } from '@steadwell/domain/sync';
import { In, MoreThanOrEqual, type FindOptionsWhere } from 'typeorm';

import type { RecordEntity } from './record.entity';
import { RecordsRepository } from './records.repository';

/** How other features read a patient's records and add to the patient's pull. */
@Injectable()
export class SyncService {
  constructor(private readonly records: RecordsRepository) {}

  /** The server's own version always wins. Inside a transaction, it reaches the pull when that commits. */
  async publish(userId: string, kind: PulledKind, view: Version): Promise<void> {
    const held = await this.records.readHeld(userId, kind, [view.id]);
    if (!held) return;
    const updatedAt = nextStamp(new Date(view.updatedAt), held.byId.get(view.id)?.version.updatedAt);
    const overtaken = await this.records.write(held, [
      { version: { ...view, updatedAt }, earlierWrites: [] },
    ]);
    if (overtaken.length > 0) await this.publish(userId, kind, view);
  }

  async isDeleted(userId: string, kind: PulledKind, id: string): Promise<boolean> {
    return (await this.records.find(userId, { kind, id, deleted: true })).length > 0;
  }

  /** The live records among `ids`, in that order. */
  async find<Kind extends RecordKind>(
    userId: string,
    kind: Kind,
    ids: readonly string[],
  ): Promise<RecordOf<Kind>[]> {
    const found = await this.live(userId, kind, { id: In(ids) });
    return found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }

  list<Kind extends RecordKind>(userId: string, kind: Kind): Promise<RecordOf<Kind>[]> {
    return this.live(userId, kind);
  }

  /** Those that are due on this UTC date or later. */
  planActionsSince(userId: string, since: CalendarDate): Promise<RecordOf<'plan-actions'>[]> {
    return this.live(userId, 'plan-actions', { dueOn: MoreThanOrEqual(since) });
  }

  private async live<Kind extends RecordKind>(
    userId: string,
    kind: Kind,
    condition?: FindOptionsWhere<RecordEntity>,
  ): Promise<RecordOf<Kind>[]> {
    const changes = await this.records.find(userId, { ...condition, kind, deleted: false });
    return changes.map(({ data }) => data as RecordOf<Kind>);
  }
}
