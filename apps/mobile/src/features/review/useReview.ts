import type { Picture, Review, ReviewChange } from '@steadwell/domain/labs';
import { useIsMutating, useMutation, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { isRefusal } from '@/core/errors';
import { reviewApi, type ReviewStep } from '@/services/api/reviewApi';

export const QUEUE_KEY = 'review-queue';
export const BATCH_KEY = 'review-batch';

/** Other people's results stay in memory only while a screen shows them, and never change there unasked. */
export const WHILE_SHOWN = { staleTime: Infinity, gcTime: 0 } as const;

/** The refusal shows that the server knows something that the screen doesn't. */
export function isOutOfDate(error: unknown): boolean {
  return isRefusal(error, 'stale_edit', 'doubts_unsettled', 'conflict');
}

export function reviewQuery(id: string, ahead = false): UseQueryOptions<Review> {
  return { ...WHILE_SHOWN, queryKey: ['review', id], queryFn: () => reviewApi.open(id, ahead) };
}

export function pageQuery(id: string, page: number): UseQueryOptions<Picture> {
  return { ...WHILE_SHOWN, queryKey: ['review-page', id, page], queryFn: () => reviewApi.page(id, page) };
}

export interface ReviewSteps {
  readonly take: (step: ReviewStep) => Promise<void>;
  readonly edit: (change: ReviewChange) => Promise<void>;
  readonly saveState: 'saved' | 'saving' | 'failed';
}

/** Steps go out one after another, each naming the revision that the one before it returned. */
export function useReviewSteps(shown: Review): ReviewSteps {
  const client = useQueryClient();
  const { queryKey } = reviewQuery(shown.id);
  const { mutateAsync: take, isError } = useMutation({
    mutationKey: queryKey,
    scope: { id: shown.id },
    gcTime: 0,
    mutationFn: async (step: ReviewStep) => {
      const reply = await reviewApi.take(client.getQueryData<Review>(queryKey) ?? shown, step);
      // With no screen to show it, a copy would stay in memory and go out of date.
      client.setQueryData<Review>(queryKey, (held) => held && reply);
      if (step.action !== 'edit') void client.invalidateQueries({ queryKey: [QUEUE_KEY] });
      // One report's edit redrafts the others of its batch.
      await client.invalidateQueries({ queryKey: [BATCH_KEY] });
    },
    onError: (error) => {
      if (!isOutOfDate(error)) return;
      void client.invalidateQueries({ queryKey });
      void client.invalidateQueries({ queryKey: [BATCH_KEY] });
    },
  });
  const isSaving = useIsMutating({ mutationKey: queryKey }) > 0;
  const atRest = isError ? 'failed' : 'saved';
  return { take, edit: (body) => take({ action: 'edit', body }), saveState: isSaving ? 'saving' : atRest };
}
