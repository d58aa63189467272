import { isOutOfRange, panelOf, panelsOf } from '../labs';
import { groupBy } from '../plan/groupBy';
import type { Trend } from './trend';

const OUT_OF_RANGE = 'Out of range';
const PINNED = 'Pinned';

export interface TrendSection {
  readonly title: string;
  readonly trends: readonly Trend[];
}

/** Out of range, with the critical first; then pinned; then by panel, in the order that reports print. */
export function trendSections(trends: readonly Trend[], pinnedKeys: readonly string[]): TrendSection[] {
  const rank = ({ key, latest }: Trend): number =>
    2 * Number(latest.biomarker.critical) + Number(pinnedKeys.includes(key));
  const groups = groupBy(
    [...trends].sort((a, b) => rank(b) - rank(a)),
    ({ key, latest }) => {
      if (isOutOfRange(latest.biomarker)) return OUT_OF_RANGE;
      return pinnedKeys.includes(key) ? PINNED : panelOf(latest.biomarker);
    },
  );
  return [OUT_OF_RANGE, PINNED, ...panelsOf(trends.map(({ latest }) => latest.biomarker))]
    .map((title) => ({ title, trends: groups.get(title) ?? [] }))
    .filter((section) => section.trends.length > 0);
}
