import { useEffect, useState, type ReactElement } from 'react';

import { Banner } from '@/components';
import { useSyncStatus } from '@/state/sync';

/** Most first pulls are over sooner, and a banner would only flash. */
const PATIENCE_MS = 1500;

/** It comes and goes unasked, so it must not stand above the doses. */
export function FirstPullBanner(): ReactElement | null {
  const isFirstPull = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt === null);
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isFirstPull) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isFirstPull]);

  if (!isFirstPull || !isSlow) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title="Still fetching your records"
      message="Your plan comes first. Earlier history, notes and documents follow."
    />
  );
}
