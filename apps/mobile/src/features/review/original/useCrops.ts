import type { Picture, Review, ReviewRow } from '@steadwell/domain/labs';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reviewApi } from '@/services/api/reviewApi';

import { WHILE_SHOWN } from '../useReview';

export type Crop = Picture | 'loading' | 'missing';

interface CropSource {
  readonly cropOf: (row: ReviewRow) => Crop;
  readonly error: Error | null;
  readonly retry: () => unknown;
}

/** Fetches a page at a time, so that a long report never crowds out a save. */
export function useCrops({ id, biomarkers }: Review): CropSource {
  // The pages of doubtful rows come first, as those rows do.
  const pages = [...biomarkers.filter((row) => row.needsCheck), ...biomarkers].flatMap(
    (row) => row.source?.page ?? [],
  );
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...WHILE_SHOWN,
    queryKey: ['review-crops', id],
    queryFn: ({ pageParam }) => reviewApi.crops(id, pageParam),
    enabled: pages.length > 0,
    initialPageParam: pages[0] ?? 1,
    getNextPageParam: (_crops, _allCrops, _page, fetched) => pages.find((page) => !fetched.includes(page)),
  });

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);

  const whileAbsent = isFetching || (hasNextPage && !error) ? 'loading' : 'missing';
  return {
    cropOf: (row) => data?.pages.find((crops) => row.id in crops)?.[row.id] ?? whileAbsent,
    error,
    retry: () => refetch(),
  };
}
