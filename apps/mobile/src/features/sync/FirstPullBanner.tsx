import { useEffect, useState, type ReactElement } from 'react';

import { Banner } from '@/components';

/** Most first pulls are over sooner, and a banner would only flash. */
const PATIENCE_MS = 1500;

export function FirstPullBanner(): ReactElement | null {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title="Still fetching your records"
      message="Your plan comes first. Earlier history, notes and documents follow."
    />
  );
}
