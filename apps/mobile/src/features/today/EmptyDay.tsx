import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, SkeletonList } from '@/components';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useRecords } from '@/state/records';

export function EmptyDay({ isToday }: { readonly isToday: boolean }): ReactElement {
  const hasGoals = useRecords('goals').records.some(({ status }) => status === 'active');
  const isArriving = useIsFirstSync();
  if (isArriving) return <SkeletonList />;
  if (!isToday) return <EmptyState icon="calendar-clear-outline" title="No actions on this day" />;
  return (
    <EmptyState
      icon="sunny-outline"
      title="No actions today"
      message={
        hasGoals
          ? 'Nothing in your plan is due today.'
          : 'Start with a goal, then add the medicines, visits or habits that lead to it.'
      }
      action={{ label: 'Create goal', onPress: () => router.push('/goal/edit') }}
    >
      {hasGoals ? (
        <Button variant="tinted" label="Add a plan item" onPress={() => router.push('/item/edit')} />
      ) : (
        <Button variant="tinted" label="Browse expert plans" onPress={() => router.push('/expert-plans')} />
      )}
    </EmptyState>
  );
}
