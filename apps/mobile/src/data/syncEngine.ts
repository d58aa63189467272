import { MAX_PUSH_RECORDS, PULLED_KINDS, type PullReply } from '@steadwell/domain/api';
import { RECORD_KINDS, type RecordKind } from '@steadwell/domain/records';
import type { Version } from '@steadwell/domain/sync';
import { z } from 'zod';

import { chunksOf } from './chunks';
import type { QueuedChange } from './outbox';
import type { RecordStore } from './recordStore';
import type { Shelf } from './shelf';
import { readVersion } from './storedRecord';
import type { SyncStore } from './syncStore';

export const POSITION_KEY = 'position';

/** Small enough to get through a poor connection before the request times out. */
const MAX_PUSH_CHARS = 256 * 1024;

const positionSchema = z.object({
  epoch: z.string(),
  cursor: z.string().nullable(),
  /** When more values than this have been set aside, the mirror has holes and is pulled afresh. */
  setAsideCount: z.int(),
  /** Null until the first pull has reached its end. */
  syncedAt: z.string().nullable(),
  /** The server's clock at the last pull. */
  serverTime: z.string().optional(),
  lostLabResultIds: z.array(z.string()),
});
type Position = z.infer<typeof positionSchema>;

export interface Rejection extends QueuedChange {
  readonly reason: string;
}

interface SyncParts {
  readonly records: RecordStore;
  readonly shelf: Shelf;
  readonly remote: SyncStore;
  readonly now: () => Date;
  readonly signal?: AbortSignal;
}

/**
 * Pushes the outbox, pulls into the mirror, and only then drops what the server answered. The server
 * alone decides which write wins, and every step can be repeated, so a run may stop anywhere.
 */
export class SyncEngine {
  /** How far this device's clock is ahead of the server's. */
  clockOffsetMs = 0;
  private readonly answered = new WeakSet<QueuedChange>();
  private refusals = new WeakMap<QueuedChange, string>();

  private constructor(
    private readonly parts: SyncParts,
    public position: Position | undefined,
  ) {}

  static async open(parts: SyncParts): Promise<SyncEngine> {
    return new SyncEngine(parts, await parts.shelf.get(POSITION_KEY, positionSchema));
  }

  async run(): Promise<void> {
    const { outbox } = this.parts.records;
    const queued = outbox.written();
    // An answer from a server whose epoch isn't known yet could be undone by a restore, unnoticed.
    if (!this.position && queued.length > 0) await this.pull();
    await this.push(queued.filter((change) => !this.answered.has(change) && !this.refusals.has(change)));
    await this.pull();
    const answered = queued.filter((change) => this.answered.has(change));
    if (answered.length > 0) await outbox.settle(answered);
  }

  /** They stay in the outbox, and are sent again when edited, on request and at the next launch. */
  rejections(): Rejection[] {
    return this.parts.records.outbox.written().flatMap((change) => {
      const reason = this.refusals.get(change);
      return reason === undefined ? [] : [{ ...change, reason }];
    });
  }

  forgetRejections(): void {
    this.refusals = new WeakMap();
  }

  private async push(changes: readonly QueuedChange[]): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const ofKind = changes.filter((change) => change.kind === kind);
      for (const batch of chunksOf(ofKind, MAX_PUSH_CHARS, MAX_PUSH_RECORDS)) await this.send(kind, batch);
    }
  }

  private async send(kind: RecordKind, batch: readonly QueuedChange[]): Promise<void> {
    const { remote, signal } = this.parts;
    const versions = batch.map(({ version }) => version);
    const results = await remote.push(kind, versions, signal);
    batch.forEach((change, index) => {
      const result = results[index];
      if (result?.outcome === 'rejected') this.refusals.set(change, result.reason ?? '');
      else if (result) this.answered.add(change);
    });
  }

  private async pull(): Promise<void> {
    const { setAsideCount } = this.parts.shelf;
    let cursor = this.position?.setAsideCount === setAsideCount ? this.position.cursor : null;
    for (let more = true; more;) {
      const page = await this.fetchPage(cursor);
      if (!this.position)
        await this.advance({ ...page, cursor: null, more: true }, { setAsideCount, lostLabResultIds: [] });
      else if (page.epoch !== this.position.epoch) return this.recoverFromRestore(page.epoch);
      const labResultIds = await this.apply(page);
      const lost = this.position?.lostLabResultIds.filter((id) => !labResultIds.includes(id)) ?? [];
      await this.advance(page, { setAsideCount, lostLabResultIds: lost });
      ({ cursor, more } = page);
    }
  }

  /** The old position stands until the end, so an interrupted recovery starts again. */
  private async recoverFromRestore(epoch: string): Promise<void> {
    const { records, shelf } = this.parts;
    await Promise.all(PULLED_KINDS.map((kind) => records.load(kind)));
    const { setAsideCount } = shelf;
    await this.sendEverything();

    const lost = new Set(records.list('lab-results').map(({ id }) => id));
    let page: PullReply | undefined;
    do {
      page = await this.fetchPage(page?.cursor ?? null);
      if (page.epoch !== epoch) return this.recoverFromRestore(page.epoch);
      for (const id of await this.apply(page)) lost.delete(id);
    } while (page.more);
    await this.advance(page, { setAsideCount, lostLabResultIds: [...lost] });
  }

  private async sendEverything(): Promise<void> {
    const { records } = this.parts;
    const queued = records.outbox.written();
    const mirrored = RECORD_KINDS.flatMap((kind) => {
      const versions = records.mirror(kind).versions();
      return versions.filter(({ id }) => !records.outbox.get(kind, id)).map((version) => ({ kind, version }));
    });
    for (const change of queued) this.answered.delete(change);
    await this.push([...mirrored, ...queued]);
    // The pull would replace a refused record with the backup's older one.
    const refused = mirrored.filter((change) => this.refusals.has(change));
    await records.outbox.add(refused.filter(({ kind, version }) => !records.outbox.get(kind, version.id)));
  }

  private async fetchPage(cursor: string | null): Promise<PullReply> {
    const { remote, signal, now } = this.parts;
    const askedMs = now().getTime();
    const page = await remote.pull(cursor, signal);
    const serverMs = Date.parse(page.serverTime);
    // The server answered at some time between the two readings, so a slow reply is no offset.
    this.clockOffsetMs = Math.max(askedMs - serverMs, 0) + Math.min(now().getTime() - serverMs, 0);
    return page;
  }

  /** Returns the ids of the page's lab results. */
  private async apply({ changes }: PullReply): Promise<string[]> {
    let labResults: Version[] = [];
    for (const kind of new Set(changes.map(({ record }) => record))) {
      const versions = changes
        .filter(({ record }) => record === kind)
        .map(({ data }) => readVersion(kind, data));
      await this.parts.records.mirror(kind).put(versions);
      if (kind === 'lab-results') labResults = versions;
    }
    return labResults.map(({ id }) => id);
  }

  private async advance(
    {
      epoch,
      cursor,
      serverTime,
      more,
    }: Pick<Position, 'epoch' | 'cursor' | 'serverTime'> & { more: boolean },
    state: Pick<Position, 'setAsideCount' | 'lostLabResultIds'>,
  ): Promise<void> {
    const syncedAt = more ? (this.position?.syncedAt ?? null) : this.parts.now().toISOString();
    const position = { ...state, epoch, cursor, serverTime, syncedAt };
    await this.parts.shelf.set(POSITION_KEY, position);
    this.position = position;
  }
}
