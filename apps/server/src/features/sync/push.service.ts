import { Injectable } from '@nestjs/common';
import type { PushResult } from '@steadwell/domain/api';
import type { RecordKind } from '@steadwell/domain/records';
import {
  decideWrite,
  isTombstone,
  parseChange,
  type Held,
  type ParsedChange,
  type Version,
  type WriteDecision,
} from '@steadwell/domain/sync';
import { z } from 'zod';

import { Clock } from '../../platform/clock';
import { ApiException } from '../../platform/http/apiException';
import { KB, MAX_ACCOUNT_RECORD_BYTES, MAX_RECORD_BYTES, MB } from '../../platform/limits/limits';
import { RecordsRepository, type HeldRecords } from './records.repository';

const MAX_NESTING = 16;
const TOO_DEEP = `This record is nested more than ${MAX_NESTING} levels deep.`;
const TOO_LARGE = `This record is too large. The limit is ${MAX_RECORD_BYTES / KB} kB.`;
const ACCOUNT_FULL = `Your records have reached the limit of ${MAX_ACCOUNT_RECORD_BYTES / MB} MB. Delete some to make room.`;

const namedSchema = z.object({ id: z.string().max(200) });

/** A valid record, and its place in the request. */
interface Write {
  readonly place: number;
  readonly version: Version;
}

function isNestedBeyond(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isNestedBeyond(levels - 1, inner));
}

function check(kind: RecordKind, input: unknown): ParsedChange {
  if (isNestedBeyond(MAX_NESTING, input)) return { ok: false, reason: TOO_DEEP };
  if (Buffer.byteLength(JSON.stringify(input)) > MAX_RECORD_BYTES) return { ok: false, reason: TOO_LARGE };
  return parseChange(kind, input);
}

function rejection(input: unknown, reason: string): PushResult {
  return { id: namedSchema.safeParse(input).data?.id ?? null, outcome: 'rejected', updatedAt: null, reason };
}

@Injectable()
export class PushService {
  constructor(
    private readonly records: RecordsRepository,
    private readonly clock: Clock,
  ) {}

  /** Gives one result for each record, in the same order. */
  async push(userId: string, kind: RecordKind, records: readonly unknown[]): Promise<PushResult[]> {
    const results = new Array<PushResult>(records.length);
    let writes: Write[] = [];
    records.forEach((input, place) => {
      const parsed = check(kind, input);
      if (parsed.ok) writes.push({ place, version: parsed.version });
      else results[place] = rejection(input, parsed.reason);
    });
    while (writes.length > 0) writes = await this.tryWrites(userId, kind, writes, results);
    return results;
  }

  /** Holds no lock while it decides. Returns the writes that another request overtook, to be decided again. */
  private async tryWrites(
    userId: string,
    kind: RecordKind,
    writes: readonly Write[],
    results: PushResult[],
  ): Promise<Write[]> {
    const ids = writes.map(({ version }) => version.id);
    const held = await this.records.readHeld(userId, kind, ids);
    if (!held) throw new ApiException('account_deleted', 'This account has been deleted.');

    const winners = new Map<string, Held>();
    for (const { place, version } of writes) {
      const { result, next } = this.decide(held, winners.get(version.id), version);
      results[place] = result;
      if (next) winners.set(version.id, next);
    }
    const overtaken = new Set(await this.records.write(held, [...winners.values()]));
    return writes.filter(({ version }) => overtaken.has(version.id));
  }

  private decide(held: HeldRecords, earlierInBatch: Held | undefined, version: Version): WriteDecision {
    const decision = decideWrite(earlierInBatch ?? held.byId.get(version.id), version, this.clock.now());
    const needsRoom = decision.next && !isTombstone(version);
    const isFull = held.accountBytes >= MAX_ACCOUNT_RECORD_BYTES;
    return needsRoom && isFull ? { result: rejection(version, ACCOUNT_FULL) } : decision;
  }
}
