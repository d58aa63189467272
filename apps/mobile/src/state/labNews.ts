import type { LabResult } from '@steadwell/domain/labs';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { reportError } from '@/services/crashReports';

import { queryClient } from './queryClient';
import { useRecords } from './records';
import { currentAccount } from './sessionStore';

const SHELF_KEY = 'seen-lab-results';
/** Older results are no news, even to a device that has never shown them. */
const NEWS_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** For each result, the stamp of the version that was last opened on this device. */
const seenSchema = z.record(z.string(), z.string());
type Seen = z.infer<typeof seenSchema>;

const seenQuery = {
  queryKey: [SHELF_KEY],
  queryFn: async (): Promise<Seen> => (await currentAccount().shelf.get(SHELF_KEY, seenSchema)) ?? {},
  staleTime: Infinity,
};

function stampOf({ amendedAt, reviewedAt, updatedAt }: LabResult): string {
  return amendedAt ?? reviewedAt ?? updatedAt;
}

/** Results that became ready, were amended or failed, and have not been opened since. */
export function useLabNews(now: Date): LabResult[] {
  const { records } = useRecords('lab-results');
  const { data: seen } = useQuery(seenQuery);
  if (!seen) return [];
  return records
    .filter(
      (result) =>
        (result.status === 'ready' || result.status === 'failed') && seen[result.id] !== stampOf(result),
    )
    .filter((result) => now.getTime() - Date.parse(stampOf(result)) < NEWS_LIFETIME_MS);
}

async function saveSeen(results: readonly LabResult[]): Promise<void> {
  const { shelf } = currentAccount();
  await queryClient.ensureQueryData(seenQuery);
  const stamps = Object.fromEntries(results.map((result) => [result.id, stampOf(result)]));
  await shelf.set(
    SHELF_KEY,
    queryClient.setQueryData<Seen>(seenQuery.queryKey, (seen) => ({ ...seen, ...stamps })),
  );
}

/** If this fails, the worst is that a notice shows once more. */
export function markSeen(results: readonly LabResult[]): void {
  saveSeen(results).catch(reportError);
}
