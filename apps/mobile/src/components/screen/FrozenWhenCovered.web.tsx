import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/** In a covered screen every row measures zero, and FlashList would draw all of them to fill its height. */
export function FrozenWhenCovered({ children }: { readonly children: ReactNode }): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
