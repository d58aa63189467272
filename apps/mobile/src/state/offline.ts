import { keepAppForOffline } from '@/services/offlineCopy';

import { keepContentForOffline } from './content';
import { connectedAccount } from './sessionStore';
import { useSyncStatus } from './sync';

/** Fetches what is not a record but must open offline too. It waits for a sync, so as not to slow the start. */
export function prepareForOffline(): () => void {
  const stop = useSyncStatus.subscribe(({ phase }, before) => {
    if (phase !== 'idle' || before.phase !== 'syncing' || !connectedAccount()) return;
    stop();
    keepAppForOffline();
    void keepContentForOffline();
  });
  return stop;
}
