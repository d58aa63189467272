import type { PulledKind } from '@steadwell/domain/api';
import type { PlanAction } from '@steadwell/domain/records';

import { createTaskQueue } from '../core/tasks';
import { stampedAfter, validateChange, type Change } from './change';
import { Mirror } from './mirror';
import { Outbox, type QueuedChange } from './outbox';
import { ALL_TIME, type Span } from './periods';
import { RecordView } from './recordView';
import type { Shelf } from './shelf';
import type { StoredRecord } from './storedRecord';

export type ActionMonths = Readonly<Record<string, readonly PlanAction[]>>;

interface Table {
  readonly mirror: Mirror;
  readonly view: RecordView;
}

/**
 * One account's records on this device: a mirror of the server, with the outbox laid over it. Edits go
 * only to the outbox and pulls only to the mirror, so the device never has to merge two versions.
 */
export class RecordStore {
  readonly outbox: Outbox;
  private readonly tables = new Map<PulledKind, Table>();
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = createTaskQueue();

  private constructor(
    private readonly shelf: Shelf,
    private readonly storedKeys: readonly string[],
  ) {
    this.outbox = new Outbox(shelf, (changes) => {
      for (const { kind, version } of changes) this.refresh(kind, [version.id]);
      this.notify();
    });
  }

  /** Reads the outbox alone. Records wait until they are asked for. */
  static async open(shelf: Shelf): Promise<RecordStore> {
    const store = new RecordStore(shelf, await shelf.keys());
    await store.outbox.load(store.storedKeys);
    return store;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  mirror(kind: PulledKind): Mirror {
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
  async save(changes: readonly Change[], now: Date): Promise<void> {
    const edits = changes.map((change) => validateChange(change, now));
    const { written } = await this.inTurn(async () => {
      await this.loadReplaced(edits);
      // Wrapped, so that the next save can show while this one is being written.
      return { written: this.outbox.add(edits.map((edit) => this.stamp(edit))) };
    });
    await written;
  }

  private async loadReplaced(edits: readonly QueuedChange[]): Promise<void> {
    const unqueued = edits.filter(({ kind, version }) => !this.outbox.get(kind, version.id));
    for (const kind of new Set(unqueued.map((edit) => edit.kind))) {
      await this.mirror(kind).loadAround(
        unqueued.filter((edit) => edit.kind === kind).map(({ version }) => version),
      );
    }
  }

  private stamp({ kind, version }: QueuedChange): QueuedChange {
    const replaced = [this.mirror(kind).get(version.id), this.outbox.get(kind, version.id)];
    return { kind, version: replaced.reduce(stampedAfter, version) };
  }

  private table(kind: PulledKind): Table {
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

  private refresh(kind: PulledKind, ids: readonly string[]): void {
    const { mirror, view } = this.table(kind);
    for (const id of ids) view.show(id, this.outbox.get(kind, id) ?? mirror.get(id));
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }
}
