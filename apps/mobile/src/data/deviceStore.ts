import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Entry, KeyValueStore } from './keyValueStore';

// AsyncStorage refuses an empty list, so none is passed on.
export const deviceStore: KeyValueStore = {
  keys: async (prefix = '') => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(keys) {
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs.flatMap(([key, value]): Entry[] => (value == null ? [] : [[key, value]]));
  },
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
