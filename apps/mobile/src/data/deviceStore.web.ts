import { createStore, delMany, promisifyRequest, setMany } from 'idb-keyval';

import type { Entry, KeyValueStore } from './keyValueStore';

// In a browser AsyncStorage is localStorage, whose 5 MB hold too little history.
const table = createStore('steadwell', 'values');

export const deviceStore: KeyValueStore = {
  async keys(prefix = '') {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return (await table('readonly', (store) => promisifyRequest(store.getAllKeys(range)))).map(String);
  },
  // Keys that are read together lie together, and one request for their range takes half as long as one for each.
  async read(keys) {
    if (keys.length === 0) return [];
    const sorted = [...keys].sort();
    const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
    const [found, values] = await table('readonly', (store) =>
      Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ]),
    );
    return keys.flatMap((key): Entry[] => {
      const value = values[found.indexOf(key)];
      return value === undefined ? [] : [[key, value]];
    });
  },
  write: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      table,
    ),
  remove: (keys) => delMany([...keys], table),
};
