import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const storedSchema = z.object({ choice: z.enum(THEME_CHOICES) });
type Stored = z.infer<typeof storedSchema>;

const useThemeStore = create<Stored>()(
  persist((): Stored => ({ choice: 'system' }), {
    name: 'theme',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => storedSchema.catch(current).parse(stored),
  }),
);

/** The choice belongs to the device, so it outlasts a sign-out. */
export function useThemeChoice(): ThemeChoice {
  return useThemeStore((state) => state.choice);
}

export function setThemeChoice(choice: ThemeChoice): void {
  useThemeStore.setState({ choice });
}
