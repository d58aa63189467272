import {
  documentIdsOf,
  isBeingRead,
  type LabReceipt,
  type LabRequest,
  type LabResult,
  type NewMessage,
} from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';
import { type Query, useQueries } from '@tanstack/react-query';

import { labsApi } from '@/services/api/labsApi';

import { useRecords } from './records';
import { dropLostLabResult, runSync, useSyncStatus } from './sync';

const QUICK_POLL_MS = 1500;
const SLOW_POLL_MS = 15_000;
/** One pull brings news of all results, so a long backlog is watched through a few of them. */
const MAX_POLLED_RESULTS = 5;

export function useLabResultsOfDocument(documentId: string): LabResult[] {
  const { records } = useRecords('lab-results');
  return records.filter((result) => documentIdsOf(result).includes(documentId));
}

/** The results that a server restored from an older backup no longer has. */
export function useLostResultIds(): readonly string[] {
  return useSyncStatus((status) => status.lostLabResultIds);
}

/** Asks after unfinished results. News is then fetched by a sync, so that the store has one source. */
export function useStatusPolling(results: readonly LabResult[]): void {
  const lostIds = useLostResultIds();
  const polled = results
    .filter(({ id, status }) => (isBeingRead(status) || status === 'in_review') && !lostIds.includes(id))
    .sort(
      (a, b) =>
        Number(isBeingRead(b.status)) - Number(isBeingRead(a.status)) ||
        a.updatedAt.localeCompare(b.updatedAt),
    )
    .slice(0, MAX_POLLED_RESULTS);
  useQueries({
    queries: polled.map(({ id, status, updatedAt }) => ({
      queryKey: ['lab-status', id, status],
      refetchInterval: ({ state }: Query<string>) =>
        isBeingRead(status) && !state.error ? QUICK_POLL_MS : SLOW_POLL_MS,
      notifyOnChangeProps: [],
      queryFn: async () => {
        const latest = await labsApi.get(id);
        if (latest.status !== status || latest.updatedAt > updatedAt) await runSync();
        return latest.updatedAt;
      },
    })),
  });
}

/** Sends documents that are already in Records. New files go through the upload queue. */
export async function interpretDocuments(request: LabRequest): Promise<LabReceipt> {
  await runSync();
  const receipt = await labsApi.submit(request);
  await runSync();
  return receipt;
}

export async function retryLabResult(id: string): Promise<void> {
  await labsApi.retry(id);
  await runSync();
}

export async function askAboutResult(id: string, message: NewMessage): Promise<void> {
  await labsApi.ask(id, message);
  await runSync();
}

export async function answerSampleDate(id: string, sampleDate: CalendarDate): Promise<void> {
  await labsApi.setSampleDate(id, { sampleDate });
  await runSync();
}

/** Needs a connection, unless only this device has the result. */
export async function deleteLabResult(id: string): Promise<void> {
  if (!useSyncStatus.getState().lostLabResultIds.includes(id)) await labsApi.delete(id);
  await dropLostLabResult(id);
}
