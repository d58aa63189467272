import type { LabStatus, QueueEntry, Review, ReviewChange } from '@steadwell/domain/labs';
import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { httpStatusOf } from '@/core/errors';
import { reviewApi, type ReviewStep } from '@/services/api/reviewApi';

const QUEUE_KEY = 'review-queue';

/** Other people's results stay in memory only while a screen shows them, and never change there unasked. */
export const WHILE_SHOWN = { staleTime: Infinity, gcTime: 0 } as const;

export function useQueue(status: LabStatus, reference: string, pollMs: number): UseQueryResult<QueueEntry[]> {
  return useQuery({
    queryKey: [QUEUE_KEY, status, reference],
    queryFn: () => reviewApi.queue(status, reference),
    staleTime: 0,
    refetchInterval: pollMs,
  });
}

export function useReview(id: string): UseQueryResult<Review> {
  return useQuery({ ...WHILE_SHOWN, queryKey: ['review', id], queryFn: () => reviewApi.open(id) });
}

interface ReviewSteps {
  readonly take: (step: ReviewStep) => Promise<void>;
  readonly edit: (change: ReviewChange) => Promise<void>;
}

/** Steps go out one after another, each naming the revision that the one before it returned. */
export function useReviewSteps(shown: Review): ReviewSteps {
  const client = useQueryClient();
  const queryKey = ['review', shown.id];
  const { mutateAsync: take } = useMutation({
    mutationKey: queryKey,
    scope: { id: shown.id },
    gcTime: 0,
    mutationFn: async (step: ReviewStep) => {
      client.setQueryData(
        queryKey,
        await reviewApi.take(client.getQueryData<Review>(queryKey) ?? shown, step),
      );
      void client.invalidateQueries({ queryKey: [QUEUE_KEY] });
    },
    onError: (error) => {
      if (httpStatusOf(error) === 409) void client.invalidateQueries({ queryKey });
    },
  });
  return { take, edit: (body) => take({ action: 'edit', body }) };
}

export function useIsSaving({ id }: Review): boolean {
  return useIsMutating({ mutationKey: ['review', id] }) > 0;
}
