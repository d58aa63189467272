import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { PulledKind, PullReply } from '@steadwell/domain/api';
import { idSchema } from '@steadwell/domain/records';
import { isTombstone, type Held, type Version } from '@steadwell/domain/sync';
import { Repository, type FindOptionsWhere } from 'typeorm';

import { runPrepared } from '../../platform/database/driver';
import { InstallationEntity } from '../../platform/database/installation.entity';
import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import type { Cipher } from '../../platform/encryption/cipher';
import { UserEntity } from '../accounts/user.entity';
import { RecordEntity } from './record.entity';
import { READ_HELD, READ_PAGE, WRITE, type HeldRow, type PageRow, type WriteRow } from './recordStatements';

const EARLIER_WRITES = 'earlier writes';

/** Some of an account's records of one kind, and its counters at the same instant. */
export interface HeldRecords {
  readonly userId: string;
  readonly kind: PulledKind;
  readonly lastChange: string;
  readonly accountBytes: number;
  readonly byId: ReadonlyMap<string, Held & { readonly sizeBytes: number }>;
}

export interface Change {
  readonly record: PulledKind;
  readonly data: Version;
}

function plainColumnsOf(kind: PulledKind, version: Version): Pick<WriteRow, 'file_key' | 'due_on'> {
  if (kind === 'documents' && 'fileKey' in version)
    return { file_key: idSchema.safeParse(version.fileKey).data };
  if (kind === 'plan-actions' && 'dueAt' in version) return { due_on: String(version.dueAt).split('T')[0] };
  return {};
}

function rowsFor(
  held: HeldRecords,
  writes: readonly Held[],
  cipher: Cipher,
): (WriteRow & { growth: number })[] {
  let place = 0;
  return writes.map(({ version, earlierWrites }) => {
    const plain = Buffer.from(JSON.stringify({ ...version, userId: held.userId }));
    place += plain.length;
    return {
      place,
      id: version.id,
      deleted: isTombstone(version),
      sealed: cipher.seal(held.kind, plain).toString('base64'),
      sealed_earlier_writes:
        earlierWrites.length > 0
          ? cipher.sealJson(EARLIER_WRITES, earlierWrites).toString('base64')
          : undefined,
      growth: plain.length - (held.byId.get(version.id)?.sizeBytes ?? 0),
      ...plainColumnsOf(held.kind, version),
    };
  });
}

function growthOf(rows: readonly { growth: number }[]): number {
  return rows.reduce((sum, { growth }) => sum + growth, 0);
}

/** Records are encrypted on their way in and decrypted on their way out. */
@Injectable()
export class RecordsRepository {
  constructor(
    @InjectRepository(RecordEntity) private readonly records: Repository<RecordEntity>,
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    @InjectRepository(InstallationEntity) private readonly installation: Repository<InstallationEntity>,
    private readonly keys: AccountKeys,
  ) {}

  /** Null when the account is gone. `ids` must not be empty. */
  async readHeld(userId: string, kind: PulledKind, ids: readonly string[]): Promise<HeldRecords | null> {
    const rows = await runPrepared<HeldRow>(this.records.manager, READ_HELD, [userId, kind, ids]);
    if (!rows[0]) return null;
    const cipher = await this.keys.cipherOf(userId);
    const byId = new Map<string, Held & { sizeBytes: number }>();
    for (const { sealed, sealed_earlier_writes: earlier } of rows) {
      if (!sealed) continue;
      const plain = cipher.open(kind, sealed);
      const version = JSON.parse(plain.toString()) as Version;
      const earlierWrites = earlier ? cipher.openJson<string[]>(EARLIER_WRITES, earlier) : [];
      byId.set(version.id, { version, earlierWrites, sizeBytes: plain.length });
    }
    return {
      userId,
      kind,
      byId,
      lastChange: rows[0].last_change,
      accountBytes: Number(rows[0].record_bytes),
    };
  }

  /** Writes in one statement, and returns the ids that another request has changed since `held` was read. */
  async write(held: HeldRecords, writes: readonly Held[]): Promise<string[]> {
    if (writes.length === 0) return [];
    const { userId, kind, lastChange } = held;
    const rows = rowsFor(held, writes, await this.keys.cipherOf(userId));
    const values = [userId, kind, lastChange, rows.at(-1)?.place, growthOf(rows), JSON.stringify(rows)];
    const written = await runPrepared<{ id: string }>(this.records.manager, WRITE, values);

    const writtenIds = new Set(written.map(({ id }) => id));
    const overtaken = rows.filter(({ id }) => !writtenIds.has(id));
    if (overtaken.length > 0) await this.users.decrement({ id: userId }, 'recordBytes', growthOf(overtaken));
    return overtaken.map(({ id }) => id);
  }

  /** A cursor is `history.number`. The history stands for one account in one epoch, since a number means nothing in another. */
  async readPage(userId: string, cursor: string): Promise<Omit<PullReply, 'serverTime'>> {
    const [history, number = '0'] = cursor.split('.');
    const cipher = await this.keys.cipherOf(userId);
    const [page] = await runPrepared<PageRow>(this.records.manager, READ_PAGE, [userId, history, number]);
    if (!page) throw new Error('The installation row is missing.');

    let end = 0;
    const changes = (page.kinds ?? []).map((record, index) => ({
      record,
      data: cipher.openJson(record, page.sealed.subarray(end, (end += page.sizes[index] ?? 0))),
    }));
    return { changes, cursor: `${page.history}.${page.last_number}`, more: page.more, epoch: page.epoch };
  }

  /** The account's records that meet any of the conditions, in the order of their changes. */
  async find(userId: string, ...conditions: FindOptionsWhere<RecordEntity>[]): Promise<Change[]> {
    const rows = await this.records
      .createQueryBuilder('record')
      .select(['kind', 'sealed'])
      .where(conditions.map((condition) => ({ ...condition, userId })))
      .orderBy('record.changeNumber')
      .getRawMany<Pick<RecordEntity, 'kind' | 'sealed'>>();
    if (rows.length === 0) return [];
    const cipher = await this.keys.cipherOf(userId);
    return rows.map(({ kind, sealed }) => ({ record: kind, data: cipher.openJson(kind, sealed) }));
  }

  async epoch(): Promise<string> {
    return (await this.installation.findOneByOrFail({})).epoch;
  }
}
