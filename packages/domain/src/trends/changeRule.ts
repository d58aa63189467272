import { type Biomarker, decimalsIn, type UnitScale } from '../labs';
import { daysBetween } from '../plan';
import { foldText } from '../text';
import { convert, isSameScale } from './convert';

const SUDDEN_WITHIN_DAYS = 90;
const DRIFT = { results: 3, days: 90 };
/** A swing against a drift that is under this share of the usual variation doesn't end it. */
const WOBBLE_SHARE = 0.5;
/** Where one step or the early half makes more than this share of the whole, it was a jump, or it has ended. */
const JUMP_SHARE = 0.8;

export type Direction = 'rising' | 'falling' | 'steady' | 'unknown';

/**
 * `stable`: within usual variation of the result before. `sudden`: beyond it within 90 days. `shifted`: beyond it
 * over a longer gap. `drifting`: three or more results that move one way, and together go beyond it. `unknown`: there
 * is no figure for the test's variation, or a result is no exact number.
 */
export type Pace = 'stable' | 'sudden' | 'shifted' | 'drifting' | 'unknown';

export type ComparedResult = Pick<
  Biomarker,
  'value' | 'comparator' | 'text' | 'unit' | 'printedDecimals' | 'analyte'
>;

export interface DatedResult {
  readonly sampleDate: string;
  readonly biomarker: ComparedResult;
}

export interface Movement<Point> {
  readonly pace: Pace;
  readonly direction: Direction;
  /** Where it began: the result before, or the first of a drift. */
  readonly from: Point;
  readonly days: number;
}

function ownScale({ analyte, unit }: ComparedResult): UnitScale {
  return analyte?.printedScale ?? { unit, factor: 1 };
}

function valueOn(result: ComparedResult, scale: UnitScale): number | null {
  return result.value === null ? null : convert(result.value, ownScale(result), scale);
}

/** Half of the last printed digit, on the given scale. */
function roundingOn(result: ComparedResult, scale: UnitScale): number {
  const decimals = Math.max(result.printedDecimals?.value ?? 0, decimalsIn(result.value ?? 0));
  return (0.5 * ownScale(result).factor) / scale.factor / 10 ** decimals;
}

/** Two units agree only as far as each was rounded. A value stored without its trailing zeros must hide no change. */
function isSameValue(before: ComparedResult, after: ComparedResult, was: number, is: number): boolean {
  const scale = ownScale(after);
  if (isSameScale(ownScale(before), scale)) return before.value === after.value;
  const rounding = Math.max(roundingOn(before, scale), roundingOn(after, scale));
  return Math.abs(is - was) <= Math.min(rounding, Math.abs(is) / 100);
}

/** A value such as `<0.5` is an interval, which has a direction only from a value outside it. */
export function directionOf(before: ComparedResult, after: ComparedResult): Direction {
  const [was, is] = [valueOn(before, ownScale(after)), after.value];
  if (was === null || is === null) {
    return was === is && foldText(before.text ?? '') === foldText(after.text ?? '') ? 'steady' : 'unknown';
  }
  const [wasSign, isSign] = [before.comparator?.[0], after.comparator?.[0]];
  const step = isSameValue(before, after, was, is) ? 0 : is - was;
  if (step === 0 && wasSign === isSign) return 'steady';
  if (step >= 0 && wasSign !== '>' && isSign !== '<') return 'rising';
  return step <= 0 && wasSign !== '<' && isSign !== '>' ? 'falling' : 'unknown';
}

/** A change in multiples of the test's usual variation, so that 1 or -1 is at its edge. Null where there is none. */
export function variationsBetween(
  before: ComparedResult,
  after: ComparedResult,
  judge = after,
): number | null {
  const variation = judge.analyte?.variation;
  if (!variation || before.comparator || after.comparator) return null;
  const scale = judge.analyte?.scales.find(({ unit }) => unit === variation.unit) ?? ownScale(judge);
  const [was, is] = [valueOn(before, scale), valueOn(after, scale)];
  if (was === null || is === null || was <= 0 || is < 0) return null;
  const edge = is > was ? 1 + variation.risePercent / 100 : 1 / (1 - variation.fallPercent / 100);
  return Math.log(is / was) / Math.log(edge);
}

function driftTo<Point extends DatedResult>(
  latest: Point,
  newestFirst: Iterable<Point>,
  direction: 'rising' | 'falling',
): Movement<Point> | null {
  const sign = direction === 'rising' ? 1 : -1;
  // How far the test has come since each result, newest first.
  const totals = [0];
  let start = { from: latest, total: 0, largest: 0, results: 1 };
  let walked = start;
  for (const from of newestFirst) {
    const step = variationsBetween(from.biomarker, walked.from.biomarker, latest.biomarker);
    if (step === null) break;
    const total = walked.total + step * sign;
    walked = { from, total, largest: Math.max(walked.largest, step * sign), results: totals.push(total) };
    if (total > start.total) start = walked;
    else if (total < start.total - WOBBLE_SHARE) break;
  }
  const { from, total, largest, results } = start;
  const earlyHalf = total - (totals[Math.floor(results / 2)] ?? 0);
  if (results < DRIFT.results || total <= 1 || Math.max(largest, earlyHalf) > total * JUMP_SHARE) return null;
  const days = daysBetween(from.sampleDate, latest.sampleDate);
  return days >= DRIFT.days ? { pace: 'drifting', direction, from, days } : null;
}

/** The one rule for how a test changed, for drafts and trends alike. `points` are oldest first, one a report. */
export function movementOf<Point extends DatedResult>(points: readonly Point[]): Movement<Point> | null {
  const [latest, ...earlier] = [...points].reverse();
  const [from] = earlier;
  if (!latest || !from) return null;

  const step = {
    from,
    direction: directionOf(from.biomarker, latest.biomarker),
    days: daysBetween(from.sampleDate, latest.sampleDate),
  };
  const size = step.direction === 'steady' ? 0 : variationsBetween(from.biomarker, latest.biomarker);
  if (size === null) return { ...step, pace: 'unknown' };
  const isLarge = Math.abs(size) > 1;
  if (isLarge && step.days <= SUDDEN_WITHIN_DAYS) return { ...step, pace: 'sudden' };
  const drift = driftTo(latest, earlier, 'rising') ?? driftTo(latest, earlier, 'falling');
  return drift ?? { ...step, pace: isLarge ? 'shifted' : 'stable' };
}
