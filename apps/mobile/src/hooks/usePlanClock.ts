import type { Clock } from '@steadwell/domain/plan';
import { useMemo } from 'react';

import { useCurrentMinute, useZone } from './useClock';

/** The time and zone as the plan's rules take them. It keeps its identity for a minute. */
export function usePlanClock(): Clock {
  const now = useCurrentMinute();
  const zone = useZone();
  return useMemo(() => ({ now, zone }), [now, zone]);
}
