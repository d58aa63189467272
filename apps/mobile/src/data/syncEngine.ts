import { PULLED_KINDS, type CurrentReply, type PullReply } from '@steadwell/domain/api';
import { checkClock, correctedTime, type ClockCheck } from '@steadwell/domain/sync';
import { DAY_MS } from '@steadwell/domain/time';

import { ALL_TIME, spanOfDays } from './periods';
import { actionsCompleteFrom, POSITION_KEY, positionSchema, type Position } from './position';
import { Pusher, type Rejection } from './pusher';
import type { RecordStore } from './recordStore';
import { offerMirror } from './restore';
import type { Shelf } from './shelf';
import { readVersion } from './storedRecord';
import type { SyncStore } from './syncStore';

/** A new device fetches this many days of ticks ahead of the rest of its history, and more on request. */
const RECENT_DAYS = 45;
const MOST_DAYS_AHEAD = 400;

/** A record that other devices keep changing in between waits for the next run. */
const MAX_ROUNDS = 4;

interface SyncParts {
  readonly records: RecordStore;
  readonly shelf: Shelf;
  readonly remote: SyncStore;
  readonly now: () => Date;
  readonly signal?: AbortSignal;
}

/**
 * Pushes the outbox, pulls into the mirror, and only then drops what the server stored. A stale change is laid
 * over the pulled version and sent again. Every step can be repeated, so a run may stop anywhere.
 */
export class SyncEngine {
  private readonly pusher: Pusher;
  private wantedSince = ALL_TIME.last;

  private constructor(
    private readonly parts: SyncParts,
    public position: Position | undefined,
  ) {
    this.pusher = new Pusher(parts.records.outbox, parts.remote, parts.signal);
  }

  static async open(parts: SyncParts): Promise<SyncEngine> {
    return new SyncEngine(parts, await parts.shelf.get(POSITION_KEY, positionSchema));
  }

  /** The time to stamp an edit with. */
  serverNow(): Date {
    return correctedTime(this.parts.now(), this.position);
  }

  async run(): Promise<void> {
    for (let round = 1; round <= MAX_ROUNDS; round += 1) {
      // An answer from a server whose epoch isn't known yet could be undone by a restore, unnoticed.
      const start = this.position ?? (await this.pullCurrent());
      const answered = await this.pusher.sendOutbox();
      const { epoch } = await this.pull(start);
      if (epoch !== start.epoch) continue;
      if (!(await this.parts.records.settle(answered, this.pusher.wasStored, this.serverNow()))) return;
    }
  }

  rejections(): Rejection[] {
    return this.pusher.rejections();
  }

  forgetRejections(): void {
    this.pusher.forgetRejections();
  }

  /** Lets the ticks from this UTC day on jump the queue of a first pull, as a counted supply needs. */
  hurryActionsSince(day: string): void {
    if (day < this.wantedSince && day >= this.dayBefore(MOST_DAYS_AHEAD)) this.wantedSince = day;
  }

  private dayBefore(days: number): string {
    return spanOfDays(new Date(this.parts.now().getTime() - days * DAY_MS)).first;
  }

  /** Ticks are stored before their items, so that no dose shows as missed for want of them. */
  private async pullCurrent(): Promise<Position> {
    const { remote, shelf, signal } = this.parts;
    const actionsSince = this.dayBefore(RECENT_DAYS);
    const { changes, ...answer } = await this.timed(() => remote.pullCurrent(actionsSince, signal));
    await this.apply(changes.filter(({ record }) => record !== 'plan-items'));
    const position = await this.moveTo({
      ...answer,
      actionsSince,
      cursor: null,
      syncedAt: null,
      setAsideCount: shelf.setAsideCount,
      lostLabResultIds: [],
    });
    await this.apply(changes.filter(({ record }) => record === 'plan-items'));
    return position;
  }

  private async pullWanted(position: Position): Promise<Position> {
    const actionsSince = this.wantedSince;
    const { changes, epoch } = await this.parts.remote.pullCurrent(actionsSince, this.parts.signal);
    if (epoch !== position.epoch) return position;
    await this.apply(changes);
    return this.moveTo({ ...position, actionsSince });
  }

  private async pull(start: Position): Promise<Position> {
    const { setAsideCount } = this.parts.shelf;
    let position = start.setAsideCount === setAsideCount ? start : { ...start, setAsideCount, cursor: null };
    for (;;) {
      if (this.wantedSince < actionsCompleteFrom(position)) position = await this.pullWanted(position);
      const { changes, more, ...answer } = await this.fetchPage(position.cursor);
      if (answer.epoch !== position.epoch) return this.recoverFromRestore(answer.epoch);
      const labResultIds = await this.apply(changes);
      position = await this.moveTo({
        ...position,
        ...answer,
        syncedAt: more ? position.syncedAt : this.parts.now().toISOString(),
        lostLabResultIds: position.lostLabResultIds.filter((id) => !labResultIds.includes(id)),
      });
      if (!more) return position;
    }
  }

  /** The old position stands until the end, so an interrupted recovery starts again. */
  private async recoverFromRestore(epoch: string): Promise<Position> {
    const { records, shelf, now } = this.parts;
    await Promise.all(PULLED_KINDS.map((kind) => records.load(kind)));
    const { setAsideCount } = shelf;
    await offerMirror(records, this.pusher, this.serverNow());

    const lost = new Set(records.list('lab-results').map(({ id }) => id));
    for (let cursor: string | null = null; ;) {
      const { changes, more, ...answer }: PullReply & ClockCheck = await this.fetchPage(cursor);
      if (answer.epoch !== epoch) return this.recoverFromRestore(answer.epoch);
      for (const id of await this.apply(changes)) lost.delete(id);
      cursor = answer.cursor;
      if (more) continue;
      return this.moveTo({
        ...answer,
        setAsideCount,
        syncedAt: now().toISOString(),
        lostLabResultIds: [...lost],
      });
    }
  }

  private fetchPage(cursor: string | null): Promise<PullReply & ClockCheck> {
    return this.timed(() => this.parts.remote.pull(cursor, this.parts.signal));
  }

  private async timed<Reply extends CurrentReply>(
    request: () => Promise<Reply>,
  ): Promise<Reply & ClockCheck> {
    const askedAt = this.parts.now();
    const reply = await request();
    return { ...reply, ...checkClock(askedAt, reply.serverTime, this.parts.now()) };
  }

  /** Returns the ids of the lab results among the changes. */
  private async apply(changes: PullReply['changes']): Promise<string[]> {
    let labResultIds: string[] = [];
    for (const kind of new Set(changes.map(({ record }) => record))) {
      const versions = changes
        .filter(({ record }) => record === kind)
        .map(({ data }) => readVersion(kind, data));
      await this.parts.records.mirror(kind).put(versions);
      if (kind === 'lab-results') labResultIds = versions.map(({ id }) => id);
    }
    return labResultIds;
  }

  private async moveTo(position: Position): Promise<Position> {
    await this.parts.shelf.set(POSITION_KEY, position);
    this.position = position;
    this.parts.records.notify();
    return position;
  }
}
