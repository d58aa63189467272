import { failureCause } from '@steadwell/domain/labs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Screen, SkeletonList } from '@/components';
import { describeError } from '@/core/errors';
import { goBack } from '@/core/navigation';

import { ReviewDesk } from './ReviewDesk';
import { useReview } from './useReview';

export function ReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: review, error, isPending, refetch } = useReview(id);
  if (review?.status === 'in_review' || review?.status === 'ready')
    return <ReviewDesk key={id} review={review} />;
  return (
    <Screen title="Report" backTo="/review">
      {isPending && <SkeletonList rows={6} />}
      {error && <ErrorState message={describeError(error)} onRetry={() => refetch()} />}
      {review && (
        <EmptyState
          icon="document-outline"
          title="Nothing to review here"
          message={review.error === null ? 'This report is still being read.' : failureCause(review.error)}
          action={{ label: 'Back to the queue', onPress: () => goBack('/review') }}
        />
      )}
    </Screen>
  );
}
