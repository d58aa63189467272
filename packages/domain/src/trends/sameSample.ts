import { type Biomarker, decimalsIn, isOutOfRange } from '../labs';
import { groupBy } from '../plan/groupBy';
import { foldText } from '../text';
import { printedScaleOf, trendKeyOf, type TrendPoint } from './point';

/** Laboratories' factors differ a little, and a value stored without its zeros must not agree with anything. */
const TOLERANCE = { least: 0.005, most: 0.08 };

/** With this much in agreement, a value that differs between two reports is a correction. */
const CORRECTED = { leastAgreeing: 3, leastShare: 0.75 };

function halfLastDigit(row: Biomarker): number {
  const decimals = Math.max(row.printedDecimals?.value ?? 0, decimalsIn(row.value ?? 0));
  return printedScaleOf(row).factor / 2 / 10 ** decimals;
}

/** Two figures for one result agree only as far as each was rounded. */
function agreeRounded(a: Biomarker, b: Biomarker): boolean {
  if (!a.standard || !b.standard) return a.value === b.value;
  const size = Math.abs(a.standard.value);
  const slack = Math.min(halfLastDigit(a) + halfLastDigit(b) + TOLERANCE.least * size, TOLERANCE.most * size);
  return Math.abs(a.standard.value - b.standard.value) <= slack;
}

function agree(one: TrendPoint, other: TrendPoint): boolean {
  const [a, b] = [one.biomarker, other.biomarker];
  if (a.value === null || b.value === null)
    return foldText(a.text ?? '') === foldText(b.text ?? '') && a.value === b.value;
  if (a.comparator?.[0] !== b.comparator?.[0]) return false;
  const isCopied = (one.source === 'patient') !== (other.source === 'patient');
  return a.unit === b.unit && !isCopied ? a.value === b.value : agreeRounded(a, b);
}

/** One test, and nothing says that the samples were taken at different times. */
function mayBeOne(a: TrendPoint, b: TrendPoint): boolean {
  return (
    (a.timing === b.timing || !a.timing || !b.timing) && trendKeyOf(a.biomarker) === trendKeyOf(b.biomarker)
  );
}

/** Of a result printed twice, the row that stands is the flagged one, and then the one in the standard unit. */
function merit({ biomarker }: TrendPoint): number {
  return (
    4 * Number(isOutOfRange(biomarker)) +
    (biomarker.flag ? 2 : 0) +
    Number(printedScaleOf(biomarker).factor === 1)
  );
}

/** A report's rows, with a result that it prints twice given once. */
export function withoutRestated(rows: readonly TrendPoint[]): TrendPoint[] {
  const kept: TrendPoint[] = [];
  const keys = new Set<string>();
  for (const row of rows) {
    const key = trendKeyOf(row.biomarker);
    const restates = (other: TrendPoint): boolean =>
      mayBeOne(other, row) &&
      agree(other, row) &&
      (other.timing === row.timing || other.biomarker.unit !== row.biomarker.unit);
    const first = keys.has(key) ? kept.find(restates) : undefined;
    keys.add(key);
    if (!first) kept.push(row);
    else {
      const { timing, fasting } = first.timing ? first : row;
      kept[kept.indexOf(first)] = { ...(merit(row) > merit(first) ? row : first), timing, fasting };
    }
  }
  return kept;
}

interface Pair {
  readonly held: TrendPoint;
  readonly added: TrendPoint;
  readonly agrees: boolean;
}

function pairUp(held: readonly TrendPoint[], rows: readonly TrendPoint[]): Pair[] {
  const free = new Set(held);
  return rows.flatMap((added) => {
    const candidates = [...free].filter((point) => mayBeOne(point, added));
    const match = candidates.find((point) => agree(point, added)) ?? candidates[0];
    if (match) free.delete(match);
    return match ? [{ held: match, added, agrees: agree(match, added) }] : [];
  });
}

/**
 * Reports print no dependable sample number, so their values decide. Where most shared tests differ they are two
 * samples, even if the sodium is the same. A value with another flag is never taken for a correction.
 */
function ofOneSample(pairs: readonly Pair[]): Pair[] {
  const agreeing = pairs.filter(({ agrees }) => agrees).length;
  if (2 * agreeing < pairs.length) return [];
  const isCorrected = agreeing >= CORRECTED.leastAgreeing && agreeing >= CORRECTED.leastShare * pairs.length;
  const isAlike = ({ held: { biomarker: a }, added: { biomarker: b } }: Pair): boolean =>
    a.flag === b.flag && a.critical === b.critical;
  return pairs.filter((pair) => pair.agrees || (isCorrected && isAlike(pair)));
}

/** Adds a report to the points of its day. For a sample that both hold, the added row stands. */
export function withReport(day: readonly TrendPoint[], rows: readonly TrendPoint[]): TrendPoint[] {
  const replaced = new Map(ofOneSample(pairUp(day, rows)).map(({ held, added }) => [added, held]));
  const gone = new Set(replaced.values());
  const joined = rows.map((row) => {
    const old = replaced.get(row);
    if (!old) return row;
    const reportIds = [...old.reportIds, ...row.reportIds];
    return { ...row, reportIds, timing: row.timing ?? old.timing, fasting: row.fasting ?? old.fasting };
  });
  return [...day.filter((point) => !gone.has(point)), ...joined];
}

function placeOf({ sampleDate, biomarker }: TrendPoint): string {
  return sampleDate + trendKeyOf(biomarker);
}

/**
 * Tells whether an earlier column or a value of the patient's is new, or only repeats one of these points or one
 * that was new before it.
 */
export function newcomerCheck(held: readonly TrendPoint[]): (point: TrendPoint) => boolean {
  const places = groupBy(held, placeOf);
  return (point) => {
    const others = places.get(placeOf(point)) ?? [];
    if (others.some((other) => mayBeOne(other, point) && agree(other, point))) return false;
    places.set(placeOf(point), [...others, point]);
    return true;
  };
}
