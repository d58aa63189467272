import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useSession } from '@/state/session';

const REASONS = {
  account_deleted:
    'Your account has been deleted. Its records, files and reminders were removed from this device.',
  device_revoked:
    'This device was signed out from another one, so its records and reminders were removed. Sign in to get them back.',
} as const;

/** Says why the device has cleared itself. */
export function ClearedBanner(): ReactElement | null {
  const reason = useSession((session) => session.clearedBecause);
  return reason && <Banner message={REASONS[reason]} />;
}
