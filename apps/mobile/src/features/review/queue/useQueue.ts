import { isSameDay, type QueueEntry, type QueueList, type QueueSummary } from '@steadwell/domain/labs';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type Href, useIsFocused } from 'expo-router';

import { reviewApi } from '@/services/api/reviewApi';

import { QUEUE_KEY } from '../useReview';

const PAGE_SIZE = 50;
const POLL_MS = 10_000;
const SUMMARY_KEY = [QUEUE_KEY, 'summary'];
const LISTS_KEY = [QUEUE_KEY, 'list'];

/** Only this is polled. A list is fetched again when the summary says that something changed. */
export function useQueueSummary(pollMs: number = POLL_MS): UseQueryResult<QueueSummary> {
  const client = useQueryClient();
  return useQuery({
    queryKey: SUMMARY_KEY,
    staleTime: 0,
    refetchInterval: pollMs,
    subscribed: useIsFocused(),
    queryFn: async () => {
      const known = client.getQueryData<QueueSummary>(SUMMARY_KEY);
      const summary = await reviewApi.summary();
      if (known && known.version !== summary.version)
        void client.invalidateQueries({ queryKey: LISTS_KEY }, { cancelRefetch: false });
      return summary;
    },
  });
}

export function useQueue(list: QueueList, reference = ''): UseInfiniteQueryResult<QueueEntry[]> {
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, list, reference],
    staleTime: 0,
    subscribed: useIsFocused(),
    queryFn: ({ pageParam }) =>
      reviewApi.queue({ status: list, q: reference, offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE),
    // An entry can slip onto the next page between two requests.
    select: ({ pages }) => [...new Map(pages.flat().map((entry) => [entry.id, entry])).values()],
  });
}

export function hrefOf({ id, batchId }: Pick<QueueEntry, 'id' | 'batchId'>): Href {
  return batchId === null ? `/review/${id}` : `/review/batch/${batchId}`;
}

/** No colleague has it open, and it either needs no answer from the patient or can't wait for one. */
export function isFree({ openedBy, awaitsAnswer, urgency }: QueueEntry): boolean {
  return openedBy === null && (!awaitsAnswer || isSameDay(urgency));
}
