import { createStore, delMany, getMany, keys as allKeys, setMany } from 'idb-keyval';

import type { Entry, KeyValueStore } from './keyValueStore';

// In a browser AsyncStorage is localStorage, whose 5 MB hold too little history.
const table = createStore('steadwell', 'values');

export const deviceStore: KeyValueStore = {
  keys: () => allKeys<string>(table),
  async read(keys) {
    const values = await getMany<string | undefined>([...keys], table);
    return keys.flatMap((key, index): Entry[] => (values[index] === undefined ? [] : [[key, values[index]]]));
  },
  write: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      table,
    ),
  remove: (keys) => delMany([...keys], table),
};
