import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionLabel } from '@/components';
import { useRecords } from '@/state/records';

/** The lists that gather items and readings from all goals. */
export function PlanLinks(): ReactElement | null {
  const goals = useRecords('goals').records;
  if (goals.length === 0) return null;
  return (
    <>
      <SectionLabel title="Across your goals" />
      <ListGroup>
        <ListRow icon="pill" title="Medicines" onPress={() => router.push('/medicines')} />
        <ListRow icon="calendar-outline" title="Coming visits" onPress={() => router.push('/visits')} />
        <ListRow icon="pulse-outline" title="Measurements" onPress={() => router.push('/measurements')} />
      </ListGroup>
    </>
  );
}
