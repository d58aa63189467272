import { Injectable } from '@nestjs/common';
import type { PulledKind } from '@steadwell/domain/api';
import type { RecordKind, RecordOf } from '@steadwell/domain/records';
import { isTombstone, nextStamp, type Version } from '@steadwell/domain/sync';
import type { EntityManager } from 'typeorm';

import { parseStored, readRecords, writeRecords } from './recordRows';

const LIVE_RECORDS = 'SELECT data FROM records WHERE user_id = $1 AND kind = $2 AND NOT deleted';

/** How other modules read a patient's records and add to the patient's pull. */
@Injectable()
export class SyncService {
  /** The server's own version always wins. It reaches the pull when the manager's transaction commits. */
  async publish(manager: EntityManager, userId: string, kind: PulledKind, view: Version): Promise<void> {
    const shelf = { userId, kind };
    const reading = await readRecords(manager, shelf, [view.id]);
    if (!reading) return;
    const updatedAt = nextStamp(new Date(view.updatedAt), reading.held.get(view.id)?.version.updatedAt);
    const write = { version: { ...view, updatedAt }, earlierWrites: [] };
    const overtaken = await writeRecords(manager, shelf, reading, [write]);
    if (overtaken.length > 0) await this.publish(manager, userId, kind, view);
  }

  async isDeleted(manager: EntityManager, userId: string, kind: PulledKind, id: string): Promise<boolean> {
    const held = (await readRecords(manager, { userId, kind }, [id]))?.held.get(id);
    return held !== undefined && isTombstone(held.version);
  }

  /** The live records among `ids`, in that order. */
  async find<Kind extends RecordKind>(
    manager: EntityManager,
    userId: string,
    kind: Kind,
    ids: readonly string[],
  ): Promise<RecordOf<Kind>[]> {
    const sql = `${LIVE_RECORDS} AND id = ANY($3) ORDER BY array_position($3, id)`;
    const rows = await manager.query<{ data: string }[]>(sql, [userId, kind, ids]);
    return rows.map(({ data }) => parseStored(data));
  }

  async list<Kind extends RecordKind>(
    manager: EntityManager,
    userId: string,
    kind: Kind,
  ): Promise<RecordOf<Kind>[]> {
    const rows = await manager.query<{ data: string }[]>(LIVE_RECORDS, [userId, kind]);
    return rows.map(({ data }) => parseStored(data));
  }
}
