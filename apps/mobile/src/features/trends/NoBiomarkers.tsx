import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, SkeletonList } from '@/components';
import { OtherWaysIn } from '@/features/ownValues';

export function NoBiomarkers({ loaded }: { readonly loaded: boolean }): ReactElement {
  if (!loaded) return <SkeletonList />;
  return (
    <EmptyState
      icon="analytics-outline"
      title="No biomarkers yet"
      message="Once a lab result is ready, each of its values starts a trend here."
      action={{ label: 'Upload a report', onPress: () => router.push('/labs/upload') }}
    >
      <OtherWaysIn />
    </EmptyState>
  );
}
