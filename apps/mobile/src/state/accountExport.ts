import type { CalendarDate } from '@steadwell/domain/records';

import { shareDownload } from '@/services/files/download';

import { refreshProfile } from './session';
import { runSync } from './sync';

export async function downloadEverything(today: CalendarDate): Promise<void> {
  // A phone's own downloader can't tell why it failed, and an ordinary request can.
  await refreshProfile();
  await runSync();
  await shareDownload({ name: `Steadwell ${today}.zip`, mime: 'application/zip', path: '/me/export' });
}
