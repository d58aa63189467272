import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  showFailure,
  SkeletonList,
} from '@/components';
import { useToday } from '@/hooks/useClock';
import { sharePdf } from '@/services/files/share';
import { useRecords } from '@/state/records';
import { useSession } from '@/state/session';

import { ItemStatsRow } from './ItemStatsRow';
import { ActionsOverTime, Totals } from './PlanSummary';
import { SeriesSection } from './SeriesSection';
import { GoalFilter, PeriodFilter } from './StatsFilters';
import { statsReport } from './statsReport';
import { usePeriod } from './usePeriod';
import { type Stats, useStats } from './useStats';
import { rangeText } from './wording';

function ExportButton({ stats }: { readonly stats: Stats | null }): ReactElement {
  const profile = useSession((session) => session.profile);
  const { mutate, isPending } = useMutation({
    mutationFn: async (shown: Stats) =>
      sharePdf({
        name: `Health report ${shown.range.from} to ${shown.range.to}.pdf`,
        html: statsReport(shown, profile),
      }),
    onError: (error) => showFailure(error),
  });
  return (
    <Button
      icon="share-outline"
      label="Export PDF"
      disabled={!stats}
      busy={isPending}
      onPress={() => stats && mutate(stats)}
    />
  );
}

function StatsBody({ stats }: { readonly stats: Stats }): ReactElement {
  const { items, series, total } = stats;
  return (
    <>
      <Totals stats={stats} />
      {total.done + total.missed + total.skipped + total.pending > 0 && <ActionsOverTime stats={stats} />}
      {items.length > 0 && (
        <>
          <SectionLabel title="By plan item" />
          <ListGroup>
            {items.map((item) => (
              <ItemStatsRow key={item.course.item.id} stats={item} />
            ))}
          </ListGroup>
        </>
      )}
      {series.map((each) => (
        <SeriesSection key={each.key} series={each} stats={stats} />
      ))}
      {items.length + series.length === 0 && (
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing in this period"
          message="Actions that you tick and measurements that you log are counted here."
          action={{ label: 'Open measurements', onPress: () => router.push('/measurements') }}
        />
      )}
    </>
  );
}

function LabResultsLink(): ReactElement | null {
  const hasResults = useRecords('lab-results').records.some(({ status }) => status === 'ready');
  if (!hasResults) return null;
  return (
    <ListRow
      card
      icon="flask-outline"
      title="Lab results have their own PDF"
      subtitle="Choose which biomarkers to share with your doctor"
      onPress={() => router.push('/biomarkers')}
    />
  );
}

export function StatsScreen(): ReactElement {
  const params = useLocalSearchParams<{ goalId?: string }>();
  const today = useToday();
  const goals = useRecords('goals').records;
  const [goalId, setGoalId] = useState(params.goalId ?? null);
  const goal = goals.find(({ id }) => id === goalId);
  const period = usePeriod();
  const isValid = period.errors === null;
  const stats = useStats(isValid ? period.range : { from: today, to: today }, goal);

  return (
    <Screen
      title="Stats & reports"
      subtitle={isValid ? rangeText(period.range) : 'Choose the dates'}
      footer={<ExportButton stats={isValid ? stats : null} />}
    >
      <PeriodFilter period={period} />
      <GoalFilter goals={goals} goalId={goal?.id ?? null} leadingId={params.goalId} onChange={setGoalId} />
      {isValid && (stats ? <StatsBody stats={stats} /> : <SkeletonList />)}
      <LabResultsLink />
    </Screen>
  );
}
