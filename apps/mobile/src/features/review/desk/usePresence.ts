import type { Presence, Review } from '@steadwell/domain/labs';
import { MINUTE_MS } from '@steadwell/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { reviewApi } from '@/services/api/reviewApi';

/** Tells colleagues that this report is on screen. Its answer is about this very copy, and never an earlier one. */
export function usePresence({ id, revision, work, thread }: Review): Presence | undefined {
  // If this gets lost, the mark runs out by itself.
  useFocusEffect(useCallback(() => () => void reviewApi.leave(id).catch(() => undefined), [id]));
  return useQuery({
    queryKey: ['review-presence', id, revision, work, thread.length],
    queryFn: () => reviewApi.stay(id),
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
  }).data;
}

export function hasMovedOn(review: Review, { revision, work, messageCount }: Presence): boolean {
  return revision !== review.revision || work !== review.work || messageCount !== review.thread.length;
}
