import type { Trend } from '@steadwell/domain/trends';

import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { type TrendChoices, useTrendChoices } from '@/state/trendChoices';
import { useTrends } from '@/state/trends';

interface ChosenTrends {
  readonly trends: ReadonlyMap<string, Trend>;
  readonly choices: TrendChoices;
  readonly pinnedKeys: readonly string[];
  /** Waits for the choices too, so that no number shows in one unit and then jumps to another. */
  readonly loaded: boolean;
}

export function useChosenTrends(): ChosenTrends {
  const { trends, loaded } = useTrends();
  const { choices, loaded: hasChoices } = useTrendChoices();
  const isFirstSync = useIsFirstSync();
  const pinnedKeys = Object.keys(choices).filter((key) => choices[key]?.pinned);
  return { trends, choices, pinnedKeys, loaded: loaded && hasChoices && !isFirstSync };
}
