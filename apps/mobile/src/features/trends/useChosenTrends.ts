import type { Trend } from '@steadwell/domain/trends';

import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { usePreferences } from '@/state/preferences';
import { chosenUnit, useTrends } from '@/state/trends';

interface ChosenTrends {
  readonly trends: ReadonlyMap<string, Trend>;
  readonly unitOf: (trend: Trend) => string | undefined;
  readonly pinnedKeys: readonly string[];
  readonly loaded: boolean;
}

export function useChosenTrends(): ChosenTrends {
  const { trends, loaded } = useTrends();
  const preferences = usePreferences();
  const isFirstSync = useIsFirstSync();
  return {
    trends,
    unitOf: (trend) => chosenUnit(trend, preferences),
    pinnedKeys: [...trends.keys()].filter((key) => preferences.trends?.[key]?.pinned),
    loaded: loaded && !isFirstSync,
  };
}
