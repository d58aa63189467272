import { useEffect } from 'react';

import { reportError } from '@/services/crashReports';
import { hideInSwitcher } from '@/services/phoneLock';
import { keepLocking, useAppLock } from '@/state/appLock';

/** Runs the app lock. False until it is known whether the lock is on, and so whether anything may be drawn. */
export function useAppLockGuard(): boolean {
  const isOn = useAppLock((lock) => lock.isOn);
  useEffect(() => keepLocking(), []);
  useEffect(() => {
    if (!isOn) return undefined;
    hideInSwitcher(true).catch(reportError);
    // Fails where Android has taken the window down already.
    return () => void hideInSwitcher(false).catch(() => undefined);
  }, [isOn]);
  return isOn !== null;
}
