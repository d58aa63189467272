import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const REMEMBERED = 50;

const useStore = create<{ keys: readonly string[] }>()(
  persist((): { keys: readonly string[] } => ({ keys: [] }), {
    name: 'plan-notices',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The keys of the notices that were dismissed on this device. */
export function useDismissals(): readonly string[] {
  return useStore(({ keys }) => keys);
}

export function dismiss(key: string): void {
  useStore.setState(({ keys }) => ({ keys: [...keys, key].slice(-REMEMBERED) }));
}
