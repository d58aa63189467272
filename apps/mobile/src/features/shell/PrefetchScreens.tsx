import { useEffect } from 'react';

import { useToday } from '@/hooks/useClock';
import { usePlanHistory } from '@/state/plan';
import { useSession } from '@/state/session';

import { fetchDeferredScreens } from './deferred';

/** Fetches the other screens as soon as sign-in or Today can be used, so that they open offline and at once. */
export function PrefetchScreens(): null {
  const today = useToday();
  const isSignedOut = useSession(({ status }) => status === 'signedOut');
  const hasStarted = usePlanHistory({ from: today, to: today }) || isSignedOut;
  useEffect(() => {
    if (hasStarted) void fetchDeferredScreens();
  }, [hasStarted]);
  return null;
}
