import { type Standing, standingOf, supplyHistoryFrom } from '@steadwell/domain/plan';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { EmptyState, IconButton, ListGroup, Screen, SectionLabel } from '@/components';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan, usePlanHistory } from '@/state/plan';

import { ItemRow } from './ItemRow';

const SECTIONS: readonly { title: string; standings: readonly Standing[] }[] = [
  { title: 'Taking now', standings: ['running'] },
  { title: 'Starting later', standings: ['upcoming'] },
  { title: 'Paused', standings: ['paused'] },
  { title: 'No longer taken', standings: ['stopped', 'finished', 'inactive'] },
];

const ADD = { label: 'Add a medicine', onPress: (): void => router.push('/item/edit?type=medication') };

export function MedicinesScreen(): ReactElement {
  const clock = usePlanClock();
  const { plan } = usePlan({ from: useToday() });
  const hasHistory = usePlanHistory({ from: supplyHistoryFrom(plan, clock) });
  const medicines = plan.filter(({ item }) => item.type === 'medication');
  const sections = SECTIONS.map(({ title, standings }) => ({
    title,
    courses: medicines.filter((course) => standings.includes(standingOf(course, clock))),
  })).filter(({ courses }) => courses.length > 0);

  return (
    <Screen
      title="Medicines"
      subtitle="From all your goals"
      actions={<IconButton {...ADD} icon="add" variant="filled" />}
    >
      {sections.length === 0 && (
        <EmptyState
          icon="pill"
          title="No medicines yet"
          message="Add what you take, and each dose shows on Today."
          action={ADD}
        />
      )}
      {sections.map(({ title, courses }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <ListGroup>
            {courses.map((course) => (
              <ItemRow key={course.item.id} course={course} hasHistory={hasHistory} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
