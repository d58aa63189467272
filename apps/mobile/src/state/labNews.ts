import type { LabResult } from '@steadwell/domain/labs';
import { DAY_MS } from '@steadwell/domain/time';

import { reportError } from '@/services/crashReports';

import { editPreferences, preferences, usePreferences } from './preferences';
import { serverNow, useRecords } from './records';

/** Older results are no news, even if they were never opened. */
const NEWS_LIFETIME_MS = 30 * DAY_MS;

function stampOf({ amendedAt, reviewedAt, updatedAt }: LabResult): string {
  return amendedAt ?? reviewedAt ?? updatedAt;
}

function isRecent(stamp: string, now: Date): boolean {
  return now.getTime() - Date.parse(stamp) < NEWS_LIFETIME_MS;
}

/** Results that became ready, were amended or failed, and have not been opened since on any device. */
export function useLabNews(now: Date): LabResult[] {
  const { records } = useRecords('lab-results');
  const { seenResults } = usePreferences();
  return records
    .filter((result) => result.status === 'ready' || result.status === 'failed')
    .filter((result) => seenResults?.[result.id] !== stampOf(result) && isRecent(stampOf(result), now));
}

/** If this fails, the worst is that a notice shows once more. */
export function markSeen(results: readonly LabResult[]): void {
  const stamps = [
    ...Object.entries(preferences().seenResults ?? {}),
    ...results.map((result) => [result.id, stampOf(result)] as const),
  ];
  const seenResults = Object.fromEntries(stamps.filter(([, stamp]) => isRecent(stamp, serverNow())));
  editPreferences({ seenResults }).catch(reportError);
}
