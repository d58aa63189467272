import type { ComponentType } from 'react';

import * as screens from './deferredScreens';

/** A phone has every screen installed. Metro's inline requires run a screen's code when it is first opened. */
export function deferred(name: keyof typeof screens): ComponentType {
  return screens[name];
}

export async function fetchDeferredScreens(): Promise<void> {}

export function useHasFirstScreen(): boolean {
  return true;
}
