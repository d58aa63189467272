import { RECORD_KINDS, type RecordKind } from '@steadwell/domain/records';
import type { Version } from '@steadwell/domain/sync';
import { z } from 'zod';

import { createTaskQueue } from '../core/tasks';
import { chunksOf } from './chunks';
import { MAX_VALUE_CHARS, type Shelf } from './shelf';
import { readVersion } from './storedRecord';

export const OUTBOX_PREFIX = 'outbox/';
const SEQUENCE_DIGITS = 10;

const partSchema = z.array(z.object({ kind: z.enum(RECORD_KINDS), version: z.unknown() }));

export interface QueuedChange {
  readonly kind: RecordKind;
  readonly version: Version;
}

/** The changes of one save, by the key that holds them. */
interface Batch {
  readonly name: string;
  readonly parts: Map<string, readonly QueuedChange[]>;
  isWritten: boolean;
}

function readPart(data: unknown): QueuedChange[] {
  return partSchema.parse(data).map(({ kind, version }) => ({ kind, version: readVersion(kind, version) }));
}

function recordKey({ kind, version }: QueuedChange): string {
  return `${kind}/${version.id}`;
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
  private newest = new Map<string, QueuedChange>();
  private sequence = 0;
  private readonly inTurn = createTaskQueue();

  constructor(
    private readonly shelf: Shelf,
    private readonly onChange: (changes: readonly QueuedChange[]) => void,
  ) {}

  async load(storedKeys: readonly string[]): Promise<void> {
    const keys = storedKeys.filter((key) => key.startsWith(OUTBOX_PREFIX)).sort();
    const parts = await this.shelf.read(keys, readPart);
    const unfinished: string[] = [];
    for (const key of keys) {
      const name = key.slice(0, key.lastIndexOf('/'));
      if (key === `${name}/0`) this.batches.push({ name, parts: new Map(), isWritten: true });
      const batch = this.batches.at(-1);
      if (batch?.name === name) batch.parts.set(key, parts.get(key) ?? []);
      else unfinished.push(key);
      this.sequence = parseInt(key.slice(OUTBOX_PREFIX.length), 10);
    }
    await this.shelf.remove(unfinished);
    this.announce(this.batches.flatMap(changesOf));
  }

  get(kind: string, id: string): Version | undefined {
    return this.newest.size === 0 ? undefined : this.newest.get(`${kind}/${id}`)?.version;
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
    try {
      await this.inTurn(() => this.write(batch));
      batch.isWritten = true;
    } catch (error) {
      this.batches = this.batches.filter((other) => other !== batch);
      this.announce(changes);
      throw error;
    }
  }

  /** Drops these changes, and the earlier ones that they replaced. */
  settle(changes: readonly QueuedChange[]): Promise<void> {
    return this.inTurn(async () => {
      const settled = this.withReplaced(changes);
      // Oldest first, so that no crash leaves a replaced edit behind as the newest.
      for (const batch of this.batches.filter(({ isWritten }) => isWritten)) await this.drop(settled, batch);
      this.announce(changes);
    });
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
    this.newest = newestOf(this.batches.flatMap(changesOf));
    this.onChange(changes);
  }
}
