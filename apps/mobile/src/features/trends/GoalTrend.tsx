import type { Goal } from '@steadwell/domain/records';
import type { Trend } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components';

import { TrendCard } from './detail/TrendCard';
import { useTrendView } from './trendView';
import { useChosenTrends } from './useChosenTrends';

const PLOT_HEIGHT = 150;

function TrendSection({ trend }: { readonly trend: Trend }): ReactElement {
  const view = useTrendView(trend);
  const open = { label: 'Full trend', onPress: (): void => router.push(`/biomarkers/${trend.key}`) };
  return (
    <>
      <SectionLabel title={trend.name} action={open} />
      <TrendCard view={view} period="all" plotHeight={PLOT_HEIGHT} />
    </>
  );
}

/** The biomarker that a goal follows, as a whole section. Draws nothing until there is a result for it. */
export function GoalTrend({ goal }: { readonly goal: Goal }): ReactElement | null {
  const { trends, loaded } = useChosenTrends();
  const trend = goal.trendKey ? trends.get(goal.trendKey) : undefined;
  return trend && loaded ? <TrendSection trend={trend} /> : null;
}
