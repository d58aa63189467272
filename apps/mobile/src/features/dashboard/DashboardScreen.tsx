import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Column, ListGroup, ListRow, Screen, SectionLabel, SkeletonList, Text } from '@/components';

import { ConcernRow } from './ConcernRow';
import { ScoresCard } from './ScoresCard';
import { type HealthOverview, useHealthOverview } from './useHealthOverview';

function Overview({ responses, concerns, advice }: HealthOverview): ReactElement {
  const isUrgent = concerns.some(({ urgent }) => urgent);
  return (
    <>
      {!isUrgent && <ScoresCard responses={responses} />}
      <SectionLabel title="Current flags" />
      <ListGroup>
        {concerns.map((concern) => (
          <ConcernRow key={concern.key} concern={concern} />
        ))}
        {concerns.length === 0 && (
          <ListRow
            icon="checkmark-circle-outline"
            tone="good"
            title="Nothing is flagged"
            subtitle="Lab values out of range, high blood pressure and missed medicines show here."
          />
        )}
      </ListGroup>
      {advice.length > 0 && <SectionLabel title="Recommendations" />}
      {advice.map(({ id, topic, text, urgent }) => (
        <Card key={id} tone={urgent ? 'error' : undefined}>
          <Column gap="xs">
            <Text variant="label" role="heading" color={urgent ? 'error' : 'action'}>
              {topic}
            </Text>
            <Text>{text}</Text>
          </Column>
        </Card>
      ))}
      {isUrgent && <SectionLabel title="Health scores" />}
      {isUrgent && <ScoresCard responses={responses} />}
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const overview = useHealthOverview();
  return (
    <Screen kind="tab" title="Dashboard">
      {overview ? <Overview {...overview} /> : <SkeletonList />}
      <SectionLabel title="Over time" />
      <ListGroup>
        <ListRow
          icon="analytics-outline"
          title="All my biomarkers"
          subtitle="Each lab value and its trend"
          onPress={() => router.push('/biomarkers')}
        />
        <ListRow
          icon="pulse-outline"
          title="Measurements"
          subtitle="Blood pressure, weight and more"
          onPress={() => router.push('/measurements')}
        />
        <ListRow
          icon="stats-chart-outline"
          title="Stats & reports"
          subtitle="Adherence, and a PDF for your doctor"
          onPress={() => router.push('/stats')}
        />
      </ListGroup>
    </Screen>
  );
}
