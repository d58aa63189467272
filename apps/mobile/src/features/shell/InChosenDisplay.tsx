import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useDisplay } from '@/state/display';

/** Draws a screen afresh when units or formats change, so that no remembered text keeps the old ones. */
export function InChosenDisplay({ children }: { readonly children: ReactNode }): ReactElement {
  const settings = useDisplay(({ drawnWith }) => Object.values(drawnWith).join());
  return <Fragment key={settings}>{children}</Fragment>;
}
