import type { PulledKind } from '@steadwell/domain/api';
import type { PlanAction, RecordKind } from '@steadwell/domain/records';
import { isSameContent, type Version } from '@steadwell/domain/sync';

import { createTaskQueue } from '../core/tasks';
import { AppError } from '../core/errors';
import { applyChange, wantedVersion, type Change } from './change';
import { ClashLog, type ClashNotice, noticeOf } from './clashLog';
import { Mirror } from './mirror';
import { Outbox, type QueuedChange } from './outbox';
import { ALL_TIME, withMoveNoted, type Span } from './periods';
import { rebase } from './rebase';
import { RecordView } from './recordView';
import type { Shelf } from './shelf';
import type { StoredRecord } from './storedRecord';

export type ActionMonths = Readonly<Record<string, readonly PlanAction[]>>;

/** Goes through thousands of changes with pauses. Not for a tick: a pause can last while the app is out of sight. */
export type Pace = (changes: readonly Change[], visit: (change: Change) => void) => Promise<void>;

interface Table {
  readonly mirror: Mirror;
  readonly view: RecordView;
}

function queuedOver(base: Version | null, kind: RecordKind, version: Version): QueuedChange {
  return { kind, version: withMoveNoted(version, base), base };
}

/**
 * One account's records on this device: a mirror of the server, with the outbox laid over it. Edits go
 * only to the outbox and pulls only to the mirror.
 */
export class RecordStore {
  readonly outbox: Outbox;
  readonly clashes: ClashLog;
  private readonly tables = new Map<string, Table>();
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = createTaskQueue();

  private constructor(
    private readonly shelf: Shelf,
    readonly storedKeys: readonly string[],
  ) {
    this.clashes = new ClashLog(shelf, () => this.notify());
    this.outbox = new Outbox(shelf, (changes) => {
      for (const { kind, version } of changes) this.refresh(kind, [version.id]);
      this.notify();
    });
  }

  /** Reads the outbox alone. Records wait until they are asked for. */
  static async open(shelf: Shelf): Promise<RecordStore> {
    const store = new RecordStore(shelf, await shelf.keys());
    await Promise.all([store.outbox.load(store.storedKeys), store.clashes.load()]);
    return store;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** There is one for any kind that the server sends, known to this release or not. */
  mirror(kind: string): Mirror {
    return this.table(kind).mirror;
  }

  load(kind: PulledKind, span: Span = ALL_TIME): Promise<void> {
    return this.mirror(kind).load(span);
  }

  // A view holds only what its kind's schema has accepted, which these three casts rely on.

  list<Kind extends PulledKind>(kind: Kind): readonly StoredRecord<Kind>[] {
    return this.table(kind).view.list() as readonly StoredRecord<Kind>[];
  }

  get<Kind extends PulledKind>(kind: Kind, id: string): StoredRecord<Kind> | undefined {
    return this.table(kind).view.get(id) as StoredRecord<Kind> | undefined;
  }

  actionMonths(): ActionMonths {
    return this.table('plan-actions').view.byMonth() as ActionMonths;
  }

  /** All of the changes are kept, or none. They show before they are written. */
  async save(changes: readonly Change[], now: Date, pace?: Pace): Promise<void> {
    const edits: (QueuedChange & { change: Change })[] = [];
    const check = (change: Change): void =>
      void edits.push({ change, kind: change.kind, version: wantedVersion(change, now) });
    if (pace) await pace(changes, check);
    else changes.forEach(check);
    const notices: ClashNotice[] = [];
    const { written } = await this.inTurn(async () => {
      await this.loadMirrored(edits.filter(({ kind, version }) => !this.outbox.get(kind, version.id)));
      const queued = edits.flatMap(({ change, kind, version: wanted }) => {
        const current = this.outbox.get(kind, wanted.id)?.version ?? this.mirror(kind).get(wanted.id);
        const { versions, clash } = applyChange(change, wanted, current);
        if (clash === 'deleted')
          throw new AppError('This was deleted on another device, so it can’t be changed.');
        if (clash && current) notices.push(noticeOf(kind, clash, wanted, current));
        return versions.map((version) => queuedOver(this.baseOf(kind, version.id), kind, version));
      });
      // Wrapped, so that the next save can show while this one is being written.
      return { written: this.outbox.add(queued) };
    });
    await written;
    await this.clashes.add(notices);
  }

  /**
   * After a pull, takes the answered changes out of the outbox. Whatever the server lacks of them, or of edits
   * made since, is queued again over its version. Says whether there is any such.
   */
  async settle(
    answered: readonly QueuedChange[],
    wasStored: (change: QueuedChange) => boolean,
    now: Date,
  ): Promise<boolean> {
    if (answered.length === 0) return false;
    await this.loadMirrored(answered);
    for (const { kind, version } of answered) if (!this.mirror(kind).get(version.id)) await this.load(kind);
    return this.inTurn(async () => {
      await this.outbox.whenQuiet();
      const newest = answered.flatMap(({ kind, version }) => this.outbox.get(kind, version.id) ?? []);
      const notices: ClashNotice[] = [];
      const requeued = newest
        .filter((change) => !wasStored(change))
        .flatMap((change): QueuedChange[] => {
          const { kind } = change;
          const mirror = this.mirror(kind);
          const held = mirror.get(change.version.id);
          if (!held) return [{ ...change }];
          const stored = this.outbox.madeFromSameBase(change).filter(wasStored).at(-1);
          const { versions, clash } = rebase(change, stored, held, now);
          if (clash) notices.push(noticeOf(kind, clash, change.version, held));
          return versions.map((version) => queuedOver(mirror.get(version.id) ?? null, kind, version));
        });
      await this.clashes.add(notices);
      await this.outbox.add(requeued);
      await this.outbox.settle(newest);
      return requeued.length > 0;
    });
  }

  /** The server's version from which the record, as it now shows, was made. */
  private baseOf(kind: string, id: string): Version | null {
    const mirrored = this.mirror(kind).get(id) ?? null;
    const queued = this.outbox.get(kind, id);
    if (queued?.base === undefined) return mirrored;
    const isNewer = (mirrored?.updatedAt ?? '') > (queued.base?.updatedAt ?? '');
    return isNewer && isSameContent(queued.version, mirrored) ? mirrored : queued.base;
  }

  /** Loads whatever could hold the server’s versions of these records. */
  async loadMirrored(changes: readonly QueuedChange[]): Promise<void> {
    for (const kind of new Set(changes.map((change) => change.kind))) {
      await this.mirror(kind).loadAround(
        changes.filter((change) => change.kind === kind).map(({ version }) => version),
      );
    }
  }

  private table(kind: string): Table {
    const table = this.tables.get(kind) ?? {
      view: new RecordView(),
      mirror: new Mirror(kind, this.shelf, this.storedKeys, (ids) => {
        this.refresh(kind, ids);
        this.notify();
      }),
    };
    this.tables.set(kind, table);
    return table;
  }

  private refresh(kind: string, ids: readonly string[]): void {
    const { mirror, view } = this.table(kind);
    for (const id of ids) view.show(id, this.outbox.get(kind, id)?.version ?? mirror.get(id));
  }

  notify(): void {
    for (const listener of this.listeners) listener();
  }
}
