import { isSameDay, type LabResult } from '@steadwell/domain/labs';
import { DAY_MS, MINUTE_MS } from '@steadwell/domain/time';
import { useQueries } from '@tanstack/react-query';

import { labsApi } from '@/services/api/labsApi';
import { reportError } from '@/services/crashReports';

import { editPreferences, preferences, usePreferences } from './preferences';
import { serverNow, useRecords } from './records';
import { runSync } from './sync';

/** Older results are no news, even if they were never opened. */
const NEWS_LIFETIME_MS = 30 * DAY_MS;

interface News {
  readonly kind: 'ready' | 'amended' | 'failed' | 'message' | 'incomplete';
  readonly at: string;
}

function standingOf({
  status,
  amendedAt,
  reviewedAt,
  updatedAt,
  submittedAt,
  undated,
  unreadPages,
}: LabResult): News | null {
  if (status === 'ready')
    return amendedAt ? { kind: 'amended', at: amendedAt } : { kind: 'ready', at: reviewedAt ?? updatedAt };
  if (status === 'failed') return { kind: 'failed', at: updatedAt };
  const needsHelp = status === 'in_review' && Boolean(undated ?? unreadPages?.length);
  return needsHelp ? { kind: 'incomplete', at: submittedAt ?? updatedAt } : null;
}

/** The latest thing about a result that its patient should hear of. */
export function newsOf(result: LabResult): News | null {
  const standing = standingOf(result);
  const answer = result.thread?.filter(({ from }) => from === 'reviewer').at(-1);
  return answer && answer.at > (standing?.at ?? '') ? { kind: 'message', at: answer.at } : standing;
}

/** A result that was approved before reports had an urgency goes by its critical values. */
export function isPressing({ urgency, biomarkers = [] }: LabResult): boolean {
  return urgency === undefined ? biomarkers.some(({ critical }) => critical) : isSameDay(urgency);
}

/** A failed result after which the patient has sent something else. */
export function isReplaced(result: LabResult, all: readonly LabResult[]): boolean {
  const { status, updatedAt, batchId } = result;
  const isLater = (other: LabResult): boolean =>
    (other.submittedAt ?? '') > updatedAt && (!batchId || other.batchId !== batchId);
  return status === 'failed' && all.some(isLater);
}

function isRecent(stamp: string, now: Date): boolean {
  return now.getTime() - Date.parse(stamp) < NEWS_LIFETIME_MS;
}

/** Results with news, that have not been opened since on any device. */
export function useLabNews(now: Date): LabResult[] {
  const { records } = useRecords('lab-results');
  const { seenResults } = usePreferences();
  return records.filter((result) => {
    const at = newsOf(result)?.at;
    const isFresh = at !== undefined && (result.awaitsOpening || isRecent(at, now));
    return isFresh && seenResults?.[result.id] !== at && !isReplaced(result, records);
  });
}

/** If this fails, the worst is that a notice shows once more. */
export function markSeen(results: readonly LabResult[]): void {
  const known = preferences().seenResults ?? {};
  const seen = results.flatMap((result) => {
    const at = newsOf(result)?.at;
    const isNews =
      at !== undefined && known[result.id] !== at && (result.awaitsOpening || isRecent(at, serverNow()));
    return isNews ? [[result.id, at] as const] : [];
  });
  if (seen.length === 0) return;
  const kept = Object.entries(known).filter(([, stamp]) => isRecent(stamp, serverNow()));
  editPreferences({ seenResults: Object.fromEntries([...kept, ...seen]) }).catch(reportError);
}

/** Tells the server of urgent results that were opened, offline too, which ends its reminders. */
export function useOpeningReceipts(): void {
  const { records } = useRecords('lab-results');
  const { seenResults } = usePreferences();
  const opened = records.filter(
    (result) => result.awaitsOpening && seenResults?.[result.id] === newsOf(result)?.at,
  );
  useQueries({
    queries: opened.map(({ id, amendedAt, reviewedAt }) => ({
      queryKey: ['lab-opened', id, amendedAt],
      refetchInterval: MINUTE_MS,
      notifyOnChangeProps: [],
      queryFn: async () => {
        await labsApi.markOpened(id, { releasedAt: amendedAt ?? reviewedAt });
        await runSync();
        return true;
      },
    })),
  });
}
