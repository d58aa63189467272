import { CURRENT_KINDS, type CurrentReply, type PullReply, type PushResult } from '@steadwell/domain/api';
import type { RecordKind } from '@steadwell/domain/records';
import { decideWrite, parseChange, type Held, type Version } from '@steadwell/domain/sync';

import { dueAtOf } from '@/data/storedRecord';
import type { SyncStore } from '@/data/syncStore';

interface Row extends Held {
  readonly kind: string;
  readonly sequence: number;
}

/** One account's side of the server: a map by record id, under the server's own write rule. */
export class MemorySyncStore implements SyncStore {
  pageSize = 2000;
  now = (): Date => new Date();
  /** Gives the reason for refusing a record, as a full account would. */
  refuse: (version: Version) => string | undefined = () => undefined;
  private rows = new Map<string, Row>();
  private sequence = 0;
  private epoch = 1;

  async push(kind: RecordKind, records: readonly Version[]): Promise<PushResult[]> {
    return records.map((record) => {
      const change = parseChange(kind, JSON.parse(JSON.stringify(record)));
      const reason = change.ok ? this.refuse(change.version) : change.reason;
      if (!change.ok || reason) return { id: record.id, outcome: 'rejected', updatedAt: null, reason };
      const { result, next } = decideWrite(this.rows.get(`${kind}/${record.id}`), change.version, this.now());
      if (next) this.hold(kind, next);
      return result;
    });
  }

  async pull(cursor: string | null): Promise<PullReply> {
    const [epoch, sequence = 0] = (cursor ?? '').split(':').map(Number);
    const after = epoch === this.epoch ? sequence : 0;
    const rows = [...this.rows.values()].filter((row) => row.sequence > after);
    const page = rows.slice(0, this.pageSize);
    return {
      changes: page.map(({ kind, version }) => ({ record: kind, data: version })),
      cursor: `${this.epoch}:${page.at(-1)?.sequence ?? after}`,
      more: rows.length > page.length,
      epoch: String(this.epoch),
      serverTime: this.now().toISOString(),
    };
  }

  async pullCurrent(since: string): Promise<CurrentReply> {
    const rows = [...this.rows.values()].filter(
      ({ kind, version }) => CURRENT_KINDS.some((each) => each === kind) || (dueAtOf(version) ?? '') >= since,
    );
    return {
      changes: rows.map(({ kind, version }) => ({ record: kind, data: version })),
      epoch: String(this.epoch),
      serverTime: this.now().toISOString(),
    };
  }

  /** Writes as the server itself does, for a lab result. */
  publish(kind: string, version: Version): void {
    this.hold(kind, { version, earlierWrites: [] });
  }

  versions(kind: string): Version[] {
    return [...this.rows.values()].filter((row) => row.kind === kind).map(({ version }) => version);
  }

  /** Returns the function that restores this backup. */
  backUp(): () => void {
    const { sequence } = this;
    const rows = [...this.rows];
    return () => {
      this.rows = new Map(rows);
      this.sequence = sequence;
      this.epoch += 1;
    };
  }

  clear(): void {
    this.rows.clear();
    this.refuse = () => undefined;
  }

  private hold(kind: string, held: Held): void {
    const key = `${kind}/${held.version.id}`;
    this.sequence += 1;
    // Deleted first, so that the map stays in the order of writing.
    this.rows.delete(key);
    this.rows.set(key, { ...held, kind, sequence: this.sequence });
  }
}

export const syncStore = new MemorySyncStore();
