import { isOutOfRange } from '../labs';
import type { CalendarDate } from '../records';
import { formatDate, formatMonth } from '../text';
import { movementTo } from './change';
import type { Retest } from './retests';
import { comparableBefore, type Trend } from './trend';

/** A change stays news for this long. */
export const NEWS_DAYS = 365;

/** Most pressing first. */
const NEWS_KINDS = ['newlyOut', 'sudden', 'drifting', 'retestDue', 'backInRange'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];

export interface News {
  readonly trend: Trend;
  readonly kind: NewsKind;
  readonly label: string;
}

type Headline = Omit<News, 'trend'>;

/** Out of range, and going further from it. */
export function isMovingAway(trend: Trend): boolean {
  const { flag } = trend.latest.biomarker;
  return (
    (flag === 'high' || flag === 'low') &&
    movementTo(trend)?.direction === (flag === 'high' ? 'rising' : 'falling')
  );
}

function changeOf(trend: Trend): Headline | null {
  const is = trend.latest.biomarker;
  const was = comparableBefore(trend, trend.latest).at(-1)?.biomarker;
  if (!was) return null;
  if (isOutOfRange(is) && was.flag === 'normal') return { kind: 'newlyOut', label: 'Newly out of range' };
  if ([was.flag, is.flag].sort().join() === 'high,low')
    return { kind: 'newlyOut', label: `From ${was.flag} to ${is.flag}` };
  if (isOutOfRange(was) && is.flag === 'normal' && !is.critical)
    return { kind: 'backInRange', label: 'Back in range' };

  const movement = movementTo(trend);
  const way = movement?.direction === 'rising' ? 'up' : 'down';
  if (movement?.pace === 'sudden') return { kind: 'sudden', label: `Moved ${way} quickly` };
  if (movement?.pace !== 'drifting') return null;
  return { kind: 'drifting', label: `Drifting ${way} since ${formatMonth(movement.from.sampleDate)}` };
}

/** What the latest results since a date show, by the rule that the drafts use, and the retests that are due. */
export function whatChanged(
  trends: readonly Trend[],
  since: CalendarDate,
  retests?: ReadonlyMap<string, Retest>,
): News[] {
  return trends
    .flatMap((trend): News[] => {
      const retest = retests?.get(trend.key);
      // By then the change has been seen, and what is left is to act.
      if (retest?.isDue)
        return [{ trend, kind: 'retestDue', label: `Retest due ${formatDate(retest.date)}` }];
      const change = trend.latest.sampleDate >= since && changeOf(trend);
      return change ? [{ trend, ...change }] : [];
    })
    .map((news) => ({ news, place: 2 * NEWS_KINDS.indexOf(news.kind) - Number(isMovingAway(news.trend)) }))
    .sort((a, b) => a.place - b.place)
    .map(({ news }) => news);
}
