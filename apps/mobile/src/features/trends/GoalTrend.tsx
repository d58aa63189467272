import type { Goal } from '@steadwell/domain/records';
import { goalJourney, type GoalJourney, resultText, type Trend, trendOfGoal } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Card, ProgressBar, SectionLabel, Text } from '@/components';
import { dotted, formatDate, formatPercent } from '@/core/format';

import { TrendCard } from './detail/TrendCard';
import { TargetRow } from './target/TargetRow';
import { type TrendView, useTrendView } from './trendView';
import { useChosenTrends } from './useChosenTrends';

const PLOT_HEIGHT = 150;

function Nearness({
  journey,
  view: { latest },
}: {
  readonly journey: GoalJourney;
  readonly view: TrendView;
}): ReactElement {
  const { start, nearness, covered } = journey;
  const isFirst = start.sampleDate === latest.sampleDate;
  return (
    <Card>
      <Text variant="heading">{nearness}</Text>
      <ProgressBar value={covered / 100} label="The way to the target" tone="good" />
      <Text variant="caption">
        {isFirst
          ? `${resultText(latest)} on ${formatDate(latest.sampleDate)}. Your next result will show how it moves.`
          : dotted(
              `From ${start.label} to ${resultText(latest)}`,
              covered < 100 && `${formatPercent(covered)} of the way`,
            )}
      </Text>
    </Card>
  );
}

function TrendSection({ trend, goal }: { readonly trend: Trend; readonly goal: Goal }): ReactElement {
  const usual = useTrendView(trend);
  const journey = useMemo(() => goalJourney(goal, usual), [goal, usual]);
  const view = useMemo(() => ({ ...usual, target: journey?.target ?? usual.target }), [usual, journey]);
  const open = { label: 'Full trend', onPress: (): void => router.push(`/biomarkers/${trend.key}`) };
  return (
    <>
      <SectionLabel title={trend.name} action={open} />
      {journey && <Nearness journey={journey} view={view} />}
      <TrendCard view={view} period="all" plotHeight={PLOT_HEIGHT} />
      {view.hasChart && !view.target && (
        <TargetRow card targetKey={trend.key} unit={view.scale.unit} target={null} />
      )}
    </>
  );
}

/** The biomarker that a goal follows, as a whole section. Draws nothing until there is a result for it. */
export function GoalTrend({ goal }: { readonly goal: Goal }): ReactElement | null {
  const { trends, loaded } = useChosenTrends();
  const trend = trendOfGoal(goal, [...trends.values()]);
  return trend && loaded ? <TrendSection trend={trend} goal={goal} /> : null;
}
