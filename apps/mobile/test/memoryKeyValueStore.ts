import type { Entry, KeyValueStore } from '@/data/keyValueStore';

/** Storage at its weakest, as on iOS: a call with several keys can stop half-way. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** How many more keys can be written or removed before each attempt fails. */
  stepsLeft = Infinity;
  writtenChars = 0;
  readChars = 0;

  async keys(prefix = ''): Promise<string[]> {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  async read(keys: readonly string[]): Promise<Entry[]> {
    return keys.flatMap((key): Entry[] => {
      const value = this.values.get(key);
      this.readChars += value?.length ?? 0;
      return value === undefined ? [] : [[key, value]];
    });
  }

  async write(entries: readonly Entry[]): Promise<void> {
    for (const [key, value] of entries) {
      this.step();
      this.values.set(key, value);
      this.writtenChars += value.length;
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.step();
      this.values.delete(key);
    }
  }

  private step(): void {
    if (this.stepsLeft <= 0) throw new Error('database or disk is full');
    this.stepsLeft -= 1;
  }
}
