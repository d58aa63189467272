import type { ReactNode } from 'react';

/** Goes around a FlashList. On a phone a covered screen keeps its size: only the web version has work to do. */
export function FrozenWhenCovered({ children }: { readonly children: ReactNode }): ReactNode {
  return children;
}
