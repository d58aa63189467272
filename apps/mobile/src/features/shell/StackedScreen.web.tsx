import { type NativeStackNavigationOptions, useIsFocused } from 'expo-router';
import type { CSSProperties, ReactNode } from 'react';

/**
 * Under any other kind of screen the stack takes the covered one out of the layout. Its rows then measure zero and
 * its scroll position reads zero, so that a list draws the wrong rows.
 */
export const STACKING_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal' };

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict' };

export function StackedScreen({ children }: { readonly children: ReactNode }): ReactNode {
  return <div style={{ ...FILL, visibility: useIsFocused() ? 'inherit' : 'hidden' }}>{children}</div>;
}
