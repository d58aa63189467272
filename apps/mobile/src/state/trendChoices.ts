import type { TrendChoice } from '@steadwell/domain/records';

import { editPreferences, preferences } from './preferences';

export function saveTrendChoice(trendKey: string, change: TrendChoice): Promise<void> {
  const { trends } = preferences();
  return editPreferences({ trends: { ...trends, [trendKey]: { ...trends?.[trendKey], ...change } } });
}
