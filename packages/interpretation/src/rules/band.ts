import type { Urgency } from '@steadwell/domain/labs';

import type { TestKey } from '../report/result';
import type { Criterion } from './criterion';
import type { SourceId } from './sources';

const GRADED = ['emergency', 'today', 'days', 'routine'] as const;

/** In the test's standard unit. One without a source of its own is common practice. */
type Limit = number | readonly [value: number, source: SourceId];

/**
 * A value at or beyond a limit has that urgency. From `today` on it is critical, whatever the printed range says. A
 * flagged value that reaches no limit is trivial if there is a `routine` limit, and else routine.
 */
export type SideLimits = Readonly<Partial<Record<(typeof GRADED)[number], Limit>>>;

export interface Band {
  /** Stands in where the report prints no range. */
  readonly usual?: readonly [low: number | null, high: number | null];
  readonly low?: SideLimits;
  readonly high?: SideLimits;
  /** A value within this share of the range's limit is trivial, and with 0 none is. The default is a tenth of the range's width. */
  readonly leeway?: number;
  /** Some people live with it out of range, so `days` becomes `routine` where it has lasted and is stable. */
  readonly mayBeUsual?: true;
  /** Methods differ too much for one limit, so any result above the laboratory's own is critical. */
  readonly anyRise?: 'emergency' | 'today';
  /** What treatment aims for, unless the patient has a target of their own. */
  readonly target?: readonly [low: number | null, high: number | null, source: SourceId];
}

/** The general band, then those that replace parts of it for some patients. The first that fits is used. */
export type Bands = Partial<Record<TestKey, readonly [Band, ...(Band & { readonly for: Criterion })[]]>>;

/** The most pressing first. */
export function limitsOf(side: SideLimits = {}): { urgency: Urgency; value: number; source: SourceId }[] {
  return GRADED.flatMap((urgency) => {
    const limit = side[urgency];
    if (limit === undefined) return [];
    const [value, source] = typeof limit === 'number' ? ([limit, 'practice'] as const) : limit;
    return [{ urgency, value, source }];
  });
}
