import type { Concern } from '@steadwell/domain/health';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  Card,
  Column,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  SkeletonList,
  Text,
} from '@/components';

import { ConcernRow } from './ConcernRow';
import { LatestResult, TrendHighlights } from './LabHighlights';
import { ScoresCard } from './ScoresCard';
import { type HealthOverview, useHealthOverview } from './useHealthOverview';

/** Of each kind. The rest are folded away, unless they are urgent. */
const FIRST_FLAGS = 3;

function Flags({ concerns, advice }: HealthOverview): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const placeOf = (concern: Concern): number =>
    concerns.filter(({ kind }) => kind === concern.kind).indexOf(concern);
  const shown = concerns.filter((concern) => showsAll || concern.urgent || placeOf(concern) < FIRST_FLAGS);
  return (
    <>
      <SectionLabel title="Current flags" />
      <ListGroup>
        {shown.map((concern) => (
          <ConcernRow key={concern.key} concern={concern} />
        ))}
        {shown.length < concerns.length && (
          <ListRow
            title={`${concerns.length - shown.length} more`}
            trailing={<Icon name="chevron-down" size={18} />}
            onPress={() => setShowsAll(true)}
          />
        )}
        {concerns.length === 0 && (
          <ListRow
            icon="checkmark-circle-outline"
            tone="good"
            title="Nothing is flagged"
            subtitle="Lab values out of range, high or low readings and missed medicines show here."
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
    </>
  );
}

/** Lab results lead, unless something needs action now. */
function Overview(overview: HealthOverview): ReactElement {
  const isUrgent = overview.concerns.some(({ urgent }) => urgent);
  return (
    <>
      {isUrgent && <Flags {...overview} />}
      <LatestResult />
      <TrendHighlights />
      {!isUrgent && <Flags {...overview} />}
      <SectionLabel title="Health scores" />
      <ScoresCard {...overview} />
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
