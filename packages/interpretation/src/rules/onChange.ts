import type { EarlierResult } from '../report/history';
import type { Report } from '../report/report';
import type { Result, TestKey } from '../report/result';
import { type Criterion, EMPTY_MATCH, merged } from './criterion';
import { inStandardUnit, testName } from './onResults';

/** Longer ago than this, only the last result serves as a baseline, since an old extreme says little. */
const BASELINE_DAYS = 90;

type Finder = (result: Result, report: Report) => EarlierResult | null | undefined | false;

/** Picks the results for which an earlier one can be found that makes the statement true. */
function compared(keys: readonly TestKey[], text: string, find: Finder): Criterion {
  return {
    text: `${testName(...keys) || 'any result'} ${text}`,
    match(report) {
      const candidates = keys.length > 0 ? keys.flatMap((key) => report.resultsOf(key)) : report.results;
      const matches = candidates.flatMap((result) => {
        const earlier = result.value !== null && find(result, report);
        return earlier ? [{ ...EMPTY_MATCH, results: [result], earlier: [earlier] }] : [];
      });
      return matches.length > 0 ? merged(matches) : null;
    },
  };
}

/** In percent of the earlier value, or as an amount in the standard unit. */
type Step = { readonly days: number } & ({ readonly percent: number } | { readonly by: number });

function moved(verb: 'rose' | 'fell'): (key: TestKey, step: Step) => Criterion {
  const sign = verb === 'rose' ? 1 : -1;
  return (key, step) => {
    const size = 'by' in step ? inStandardUnit(key, step.by) : `${step.percent}%`;
    return compared([key], `${verb} by ${size} or more within ${step.days} days`, (result, { history }) => {
      if (result.row.comparator?.startsWith(sign > 0 ? '<' : '>')) return null;
      return history.of(result).find(({ value, daysAgo, row }, index) => {
        const least = 'by' in step ? step.by : (value * step.percent) / 100;
        const isBaseline = daysAgo <= (index === 0 ? step.days : Math.min(step.days, BASELINE_DAYS));
        const isExact = !row.comparator?.startsWith(sign > 0 ? '>' : '<');
        return (
          isBaseline && isExact && least > 0 && ((result.value ?? value) - value) * sign >= least * 0.999
        );
      });
    });
  };
}

export const rose = moved('rose');
export const fell = moved('fell');

export function drifting(direction: 'rising' | 'falling', ...keys: TestKey[]): Criterion {
  return compared(keys, `${direction} steadily, beyond usual variation`, (result, { history }) => {
    const movement = history.movementOf(result);
    return movement?.pace === 'drifting' && movement.direction === direction && movement.from;
  });
}

export function stable(...keys: TestKey[]): Criterion {
  return compared(keys, 'within usual variation of the last result', (result, { history }) => {
    const movement = history.movementOf(result);
    return movement?.pace === 'stable' && movement.from;
  });
}

function wasOnSide({ value }: EarlierResult, { range, target }: Result, side: string): boolean {
  const { low, high } = target ?? range;
  return side === 'low' ? value < (low ?? -Infinity) : value > (high ?? Infinity);
}

/** Every result back to one at least this old was out of range on the same side. */
export function lasting(days: number, ...keys: TestKey[]): Criterion {
  return compared(keys, `out of range for ${days} days or more`, (result, { history }) => {
    const isOut = (each: EarlierResult): boolean => wasOnSide(each, result, result.outcome);
    const end = history.of(result).find((each) => each.daysAgo >= days || !isOut(each));
    return result.outcome !== 'normal' && end && isOut(end) && end;
  });
}

const findImprovement: Finder = (result, { history }) => {
  const last = history.last(result);
  const side = last && ['low', 'high'].find((each) => wasOnSide(last, result, each));
  if (!side || ![side, 'normal'].includes(result.outcome)) return null;
  const movement = history.movementOf(result);
  const isReal = movement && movement.pace !== 'stable' && movement.pace !== 'unknown';
  return isReal && movement.direction === (side === 'low' ? 'rising' : 'falling') && movement.from;
};

export function improved(...keys: TestKey[]): Criterion {
  return compared(keys, 'moved towards its range, beyond usual variation', findImprovement);
}

export const backInRange = compared(
  [],
  'moved back into its range, beyond usual variation',
  (result, report) => result.outcome === 'normal' && findImprovement(result, report),
);

export function testedWithin(days: number, key: TestKey): Criterion {
  return compared([key], `also tested within ${days} days`, (result, { history }) =>
    history.of(result).find(({ daysAgo }) => daysAgo <= days),
  );
}
