import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Screen, SectionLabel, SkeletonList } from '@/components';

import { Flags, Recommendations } from './Flags';
import { LatestResult, TrendHighlights } from './LabHighlights';
import { ScoresCard } from './ScoresCard';
import { type HealthOverview, useHealthOverview } from './useHealthOverview';

/** Lab results lead, unless something needs action now. */
function Overview(overview: HealthOverview): ReactElement {
  const isUrgent = overview.concerns.some(({ urgent }) => urgent);
  return (
    <>
      {isUrgent && <Flags {...overview} />}
      <LatestResult />
      <TrendHighlights />
      {!isUrgent && <Flags {...overview} />}
      <Recommendations {...overview} />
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
      <SectionLabel title="More" />
      <ListGroup>
        <ListRow
          icon="pulse-outline"
          title="Measurements"
          subtitle="Blood pressure, weight and more"
          onPress={() => router.push('/measurements')}
        />
        <ListRow
          icon="stats-chart-outline"
          title="Stats & reports"
          subtitle="How your plan is going"
          onPress={() => router.push('/stats')}
        />
        <ListRow
          icon="clipboard-outline"
          title="Prepare for a visit"
          subtitle="One page for your doctor"
          onPress={() => router.push('/visit-page')}
        />
      </ListGroup>
    </Screen>
  );
}
