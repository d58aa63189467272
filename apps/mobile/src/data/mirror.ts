import type { Version } from '@steadwell/domain/sync';
import { z } from 'zod';

import { createTaskQueue } from '../core/tasks';
import { chunksOf, jsonLength } from './chunks';
import { isWithin, joinSpans, periodOf, spanAround, type Span } from './periods';
import { MAX_VALUE_CHARS, type Shelf } from './shelf';
import { readVersion } from './storedRecord';

/**
 * How many shards are read at a time, and how many are then shown together. While storage fetches the next, the
 * screen can answer a touch. Only ticks are shown in parts, since screens ask for them by date.
 */
const TICK_STEPS = { read: 40, shown: 400 };
const OTHER_STEPS = { read: 4, shown: Infinity };

const listSchema = z.array(z.unknown());

interface Shard {
  readonly key: string;
  readonly versions: Map<string, Version>;
  /** Measured when first needed, since most shards are only ever read. */
  chars?: number;
}

/** What the server holds of one kind, in shards named `records/KIND/PERIOD/PART` that load on demand. */
export class Mirror {
  private readonly prefix: string;
  private readonly periodsOfUnread = new Map<string, string>();
  private readonly shards = new Map<string, Shard>();
  private readonly homes = new Map<string, Shard>();
  private readonly unwritten = new Set<Shard>();
  private readonly inTurn = createTaskQueue();

  constructor(
    private readonly kind: string,
    private readonly shelf: Shelf,
    storedKeys: readonly string[],
    private readonly onChange: (ids: readonly string[]) => void,
  ) {
    this.prefix = `records/${kind}/`;
    for (const key of storedKeys) {
      if (!key.startsWith(this.prefix)) continue;
      this.periodsOfUnread.set(key, key.slice(this.prefix.length, key.lastIndexOf('/')));
    }
  }

  get(id: string): Version | undefined {
    return this.homes.get(id)?.versions.get(id);
  }

  /** All that is loaded, tombstones too. */
  versions(): Version[] {
    return [...this.shards.values()].flatMap((shard) => [...shard.versions.values()]);
  }

  isLoaded(span: Span): boolean {
    for (const period of this.periodsOfUnread.values()) if (isWithin(period, span)) return false;
    return true;
  }

  async load(span: Span): Promise<void> {
    if (!this.isLoaded(span)) await this.inTurn(() => this.read(span));
  }

  /** Loads whatever could hold earlier versions of these records. */
  async loadAround(versions: readonly Version[]): Promise<void> {
    const spans = versions.filter(({ id }) => !this.homes.has(id)).map(spanAround);
    if (spans.length > 0) await this.load(spans.reduce(joinSpans));
  }

  async put(versions: readonly Version[]): Promise<void> {
    await this.loadAround(versions);
    await this.inTurn(async () => {
      for (const period of new Set(versions.map(periodOf))) await this.read({ first: period, last: period });
      for (const version of versions) this.file(version);
      this.onChange(versions.map(({ id }) => id));
      await this.flush();
    });
  }

  private async read(span: Span): Promise<void> {
    const keys = [...this.periodsOfUnread].filter(([, period]) => isWithin(period, span)).map(([key]) => key);
    const parse = (data: unknown): Version[] =>
      listSchema.parse(data).map((item) => readVersion(this.kind, item));
    const steps = this.kind === 'plan-actions' ? TICK_STEPS : OTHER_STEPS;
    for (const part of chunksOf(keys, Infinity, steps.shown)) {
      const stored: [key: string, versions: Version[]][] = [];
      for (const step of chunksOf(part, Infinity, steps.read))
        stored.push(...(await this.shelf.read(step, parse)));
      for (const [key, versions] of stored) this.adopt(key, versions);
      for (const key of part) this.periodsOfUnread.delete(key);
      this.onChange(stored.flatMap(([, versions]) => versions.map(({ id }) => id)));
    }
  }

  private adopt(key: string, versions: readonly Version[]): void {
    const shard = this.shardAt(key);
    for (const version of versions) {
      // A move between shards that was cut short leaves a record in both.
      const twin = this.get(version.id);
      if (twin && twin.updatedAt >= version.updatedAt) {
        this.unwritten.add(shard);
        continue;
      }
      if (twin) this.takeOut(version.id);
      shard.versions.set(version.id, version);
      this.homes.set(version.id, shard);
    }
  }

  private file(version: Version): void {
    this.takeOut(version.id);
    const shard = this.reserveRoom(periodOf(version), jsonLength(version));
    shard.versions.set(version.id, version);
    this.homes.set(version.id, shard);
    this.unwritten.add(shard);
  }

  private takeOut(id: string): void {
    const home = this.homes.get(id);
    if (!home) return;
    if (home.chars !== undefined) home.chars -= jsonLength(home.versions.get(id));
    home.versions.delete(id);
    this.unwritten.add(home);
  }

  private reserveRoom(period: string, chars: number): Shard {
    for (let part = 0; ; part += 1) {
      const shard = this.shardAt(`${this.prefix}${period}/${part}`);
      shard.chars ??= jsonLength([...shard.versions.values()]);
      if (shard.versions.size === 0 || shard.chars + chars <= MAX_VALUE_CHARS) {
        shard.chars += chars;
        return shard;
      }
    }
  }

  private shardAt(key: string): Shard {
    const shard = this.shards.get(key) ?? { key, versions: new Map<string, Version>() };
    this.shards.set(key, shard);
    return shard;
  }

  private async flush(): Promise<void> {
    const shards = [...this.unwritten];
    const filled = shards.filter(({ versions }) => versions.size > 0);
    await this.shelf.write(filled.map(({ key, versions }) => [key, [...versions.values()]]));
    await this.shelf.remove(shards.filter(({ versions }) => versions.size === 0).map(({ key }) => key));
    this.unwritten.clear();
  }
}
