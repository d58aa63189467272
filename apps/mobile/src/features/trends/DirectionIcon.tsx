import type { Direction } from '@steadwell/domain/trends';
import type { ReactElement } from 'react';

import { type IconName, LineIcon } from '@/components/Icon';

const ICONS: Readonly<Record<Direction, IconName>> = {
  rising: 'trending-up',
  falling: 'trending-down',
  steady: 'arrow-forward',
  unknown: 'swap-horizontal',
};

/** Never green or red: whether up is good depends on the test and the person. */
export function DirectionIcon({
  direction,
  size,
}: {
  readonly direction: Direction;
  readonly size?: number;
}): ReactElement {
  return <LineIcon name={ICONS[direction]} size={size} color="action" />;
}
