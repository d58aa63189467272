import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, EmptyState, ListGroup, Screen, SectionLabel, SkeletonList } from '@/components';
import { useSharePdf } from '@/features/reports';
import { useHomeContext } from '@/features/trends';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/state/records';

import { ItemStatsRow } from './ItemStatsRow';
import { ActionsOverTime, Totals } from './PlanSummary';
import { SeriesSection } from './SeriesSection';
import { GoalFilter, PeriodFilter } from './StatsFilters';
import { statsReport } from './statsReport';
import { usePeriod } from './usePeriod';
import { type Stats, useStats } from './useStats';
import { rangeText } from './wording';

function ExportButton({ stats }: { readonly stats: Stats | null }): ReactElement {
  const home = useHomeContext(stats?.goal);
  const { share, isBusy } = useSharePdf();
  const exportPdf = (shown: Stats): void =>
    share(() => ({
      name: `Health report ${shown.range.from} to ${shown.range.to}.pdf`,
      html: statsReport(shown, home),
    }));
  return (
    <Button
      icon="share-outline"
      label="Export PDF"
      disabled={!stats}
      busy={isBusy}
      onPress={() => stats && exportPdf(stats)}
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
    </Screen>
  );
}
