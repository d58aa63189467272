import type { TrendChoice } from '@steadwell/domain/records';

import { editPreferences, preferences, usePreferences } from './preferences';

export type { TrendChoice };

/** By trend key. */
export type TrendChoices = Readonly<Record<string, TrendChoice>>;

const NO_CHOICES: TrendChoices = {};

export function useTrendChoices(): { choices: TrendChoices; loaded: boolean } {
  return { choices: usePreferences().trends ?? NO_CHOICES, loaded: true };
}

export function saveTrendChoice(trendKey: string, change: TrendChoice): Promise<void> {
  const { trends } = preferences();
  return editPreferences({ trends: { ...trends, [trendKey]: { ...trends?.[trendKey], ...change } } });
}
