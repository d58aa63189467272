import { RECORD_KINDS, type RecordKind } from '@steadwell/domain/records';
import type { Version } from '@steadwell/domain/sync';
import { z } from 'zod';

import { createTaskQueue } from '../core/tasks';
import { chunksOf } from './chunks';
import { MAX_VALUE_CHARS, type Shelf } from './shelf';
import { readVersion } from './storedRecord';

export const OUTBOX_PREFIX = 'outbox/';
const SEQUENCE_DIGITS = 10;

const partSchema = z.array(
  z.object({ kind: z.enum(RECORD_KINDS), version: z.unknown(), base: z.unknown().optional() }),
);

export interface QueuedChange {
  readonly kind: RecordKind;
  readonly version: Version;
  /** The server's version that it was made from, or null for a new record. Without one, the last write wins. */
  readonly base?: Version | null;
}

/** The changes of one save, by the key that holds them. */
interface Batch {
  readonly name: string;
  readonly parts: Map<string, readonly QueuedChange[]>;
  isWritten: boolean;
}

function readPart(data: unknown): QueuedChange[] {
  return partSchema.parse(data).map(({ kind, version, base }) => ({
    kind,
    version: readVersion(kind, version),
    base: base === undefined || base === null ? base : readVersion(kind, base),
  }));
}

function recordKey({ kind, version }: QueuedChange): string {
  return `${kind}/${version.id}`;
}

function batchNameOf(key: string): string {
  return key.slice(0, key.lastIndexOf('/'));
}

function changesOf(batch: Batch): QueuedChange[] {
  return [...batch.parts.values()].flat();
}

function newestOf(changes: readonly QueuedChange[]): Map<string, QueuedChange> {
  return new Map(changes.map((change) => [recordKey(change), change]));
}

/**
 * The edits that the server has yet to confirm. An entry holds the whole record, so a change and its
 * place in the queue are one write. A batch too large for one value is split into `outbox/BATCH/PART`,
 * and counts only once part 0, which is written last, is there.
 */
export class Outbox {
  private batches: Batch[] = [];
  /** The changes to each record, oldest first. */
  private byRecord = new Map<string, QueuedChange[]>();
  private sequence = 0;
  private readonly inTurn = createTaskQueue();

  constructor(
    private readonly shelf: Shelf,
    private readonly onChange: (changes: readonly QueuedChange[]) => void,
  ) {}

  async load(storedKeys: readonly string[]): Promise<void> {
    await this.shelf.remove(await this.adopt(storedKeys));
  }

  /** Takes in what another browser tab has saved. Says whether there was any. */
  reload(): Promise<boolean> {
    return this.inTurn(async () => {
      const known = this.batches.length;
      await this.adopt(await this.shelf.keys(OUTBOX_PREFIX));
      return this.batches.length > known;
    });
  }

  /** The newest change to a record. */
  get(kind: string, id: string): QueuedChange | undefined {
    return this.byRecord.size === 0 ? undefined : this.byRecord.get(`${kind}/${id}`)?.at(-1);
  }

  /** The changes to the same record that led up to this one since the server's version, oldest first. */
  madeFromSameBase(change: QueuedChange): QueuedChange[] {
    const all = this.byRecord.get(recordKey(change)) ?? [];
    const earlier = all.slice(0, Math.max(all.indexOf(change), 0));
    return earlier.filter(({ base }) => base !== undefined && base?.updatedAt === change.base?.updatedAt);
  }

  /** Resolves once every change so far has been written or taken back. */
  whenQuiet(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  /** The last change to each record. One that could still be taken back is not to be sent. */
  written(): QueuedChange[] {
    return [...newestOf(this.batches.filter(({ isWritten }) => isWritten).flatMap(changesOf)).values()];
  }

  /** The changes show at once, and are taken back if they can't be written. */
  async add(changes: readonly QueuedChange[]): Promise<void> {
    if (changes.length === 0) return;
    const batch = this.newBatch([...newestOf(changes).values()]);
    this.batches.push(batch);
    this.announce(changes);
    await this.inTurn(async () => {
      try {
        await this.write(batch);
        batch.isWritten = true;
      } catch (error) {
        this.batches = this.batches.filter((other) => other !== batch);
        this.announce(changes);
        throw error;
      }
    });
  }

  /** Drops these changes, and the earlier ones that they replaced. */
  settle(changes: readonly QueuedChange[]): Promise<void> {
    return this.inTurn(async () => {
      const settled = this.withReplaced(changes);
      try {
        // Oldest first, so that no crash leaves a replaced edit behind as the newest.
        for (const batch of this.batches.filter(({ isWritten }) => isWritten))
          await this.drop(settled, batch);
      } finally {
        this.announce(changes);
      }
    });
  }

  /** Reads the batches that aren't in memory yet, and returns the keys of those that were never finished. */
  private async adopt(storedKeys: readonly string[]): Promise<string[]> {
    const known = new Set(this.batches.map(({ name }) => name));
    const keys = storedKeys
      .filter((key) => key.startsWith(OUTBOX_PREFIX) && !known.has(batchNameOf(key)))
      .sort();
    const parts = await this.shelf.read(keys, readPart);
    const found: Batch[] = [];
    const unfinished: string[] = [];
    for (const key of keys) {
      const name = batchNameOf(key);
      if (key === `${name}/0`) found.push({ name, parts: new Map(), isWritten: true });
      const batch = found.at(-1);
      if (batch?.name === name) batch.parts.set(key, parts.get(key) ?? []);
      else unfinished.push(key);
      this.sequence = Math.max(this.sequence, parseInt(key.slice(OUTBOX_PREFIX.length), 10));
    }
    if (found.length > 0) {
      this.batches = [...this.batches, ...found].sort((a, b) => (a.name < b.name ? -1 : 1));
      this.announce(found.flatMap(changesOf));
    }
    return unfinished;
  }

  private newBatch(changes: readonly QueuedChange[]): Batch {
    this.sequence += 1;
    // Two browser tabs can reach the same number, and must not share a key.
    const suffix = Math.random().toString(36).slice(2, 8);
    const name = `${OUTBOX_PREFIX}${String(this.sequence).padStart(SEQUENCE_DIGITS, '0')}-${suffix}`;
    const parts = new Map(
      chunksOf(changes, MAX_VALUE_CHARS).map((part, index) => [`${name}/${index}`, part]),
    );
    return { name, parts, isWritten: false };
  }

  private async write(batch: Batch): Promise<void> {
    const parts = [...batch.parts];
    if (parts.length > 1) await this.shelf.write(parts.slice(1));
    await this.shelf.write(parts.slice(0, 1));
  }

  private withReplaced(changes: readonly QueuedChange[]): Set<QueuedChange> {
    const settled = new Set(changes);
    const settledRecords = new Set<string>();
    for (const change of this.batches.flatMap(changesOf).reverse()) {
      if (settled.has(change)) settledRecords.add(recordKey(change));
      else if (settledRecords.has(recordKey(change))) settled.add(change);
    }
    return settled;
  }

  private async drop(settled: ReadonlySet<QueuedChange>, batch: Batch): Promise<void> {
    if (changesOf(batch).every((change) => settled.has(change))) {
      await this.shelf.remove([...batch.parts.keys()]);
      this.batches = this.batches.filter((other) => other !== batch);
      return;
    }
    for (const [key, part] of batch.parts) {
      const rest = part.filter((change) => !settled.has(change));
      if (rest.length === part.length) continue;
      await this.shelf.set(key, rest);
      batch.parts.set(key, rest);
    }
  }

  private announce(changes: readonly QueuedChange[]): void {
    this.byRecord = new Map();
    for (const change of this.batches.flatMap(changesOf)) {
      const key = recordKey(change);
      this.byRecord.set(key, [...(this.byRecord.get(key) ?? []), change]);
    }
    this.onChange(changes);
  }
}
