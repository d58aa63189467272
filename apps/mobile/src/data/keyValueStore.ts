import { throwAsStorageError } from '../core/errors';

export type Entry = readonly [key: string, value: string];

/**
 * The device's storage. Calls take effect in the order made, and one value is written whole or not at
 * all. A write of several values is not atomic: on iOS each is a file of its own.
 */
export interface KeyValueStore {
  keys(prefix?: string): Promise<readonly string[]>;
  /** Leaves out the keys that hold nothing. */
  read(keys: readonly string[]): Promise<readonly Entry[]>;
  write(entries: readonly Entry[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** The keys under one prefix. Once `signal` aborts, late work can write nothing back. */
export function withPrefix(store: KeyValueStore, prefix: string, signal?: AbortSignal): KeyValueStore {
  const outer = (key: string): string => prefix + key;
  const inner = (key: string): string => key.slice(prefix.length);
  return {
    keys: async (start = '') => (await store.keys(outer(start))).map(inner),
    read: async (keys) => (await store.read(keys.map(outer))).map(([key, value]) => [inner(key), value]),
    async write(entries) {
      if (signal?.aborted) throw new Error('The account is closed.');
      await store.write(entries.map(([key, value]) => [outer(key), value])).catch(throwAsStorageError);
    },
    remove: (keys) => store.remove(keys.map(outer)),
  };
}
