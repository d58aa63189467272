import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

export const STACKING_OPTIONS: NativeStackNavigationOptions = {};

/** On a phone a covered screen keeps its size and place: only the web version has work to do. */
export function StackedScreen({ children }: { readonly children: ReactNode }): ReactNode {
  return children;
}
