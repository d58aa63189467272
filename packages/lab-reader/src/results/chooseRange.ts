import { decimalMarkOf, parseFigure } from '@steadwell/domain/printed';

import type { Doubt } from '../doubts';
import { unitKey } from '../rows/figures';
import { isQualified, type PrintedRange } from '../rows/printedRanges';
import type { PrintedResult } from '../rows/printedResult';
import { keyOfTokens, textOf } from '../tokens/token';
import { ageSpanOf, lifeStageOf } from '../vocabulary/lifeStages';
import { type Sex, sexOf, tierOf } from '../vocabulary/qualifiers';
import { fitsLife, type Subject } from './subject';

interface RangeChoice {
  readonly range: PrintedRange | null;
  readonly doubt: Doubt | null;
}

const sexFor = ({ qualifier }: PrintedRange): Sex | null => sexOf(keyOfTokens(qualifier));
const tierFor = ({ qualifier }: PrintedRange): string | null => tierOf(keyOfTokens(qualifier));

/** Keeps the ranges that pass, unless none does. */
function narrow(
  ranges: readonly PrintedRange[],
  passes: (range: PrintedRange) => boolean,
): readonly PrintedRange[] {
  const passing = ranges.filter(passes);
  return passing.length > 0 ? passing : ranges;
}

/** Childhood, pregnancy and the like last only a while, so a range for one of them hardly ever stands alone. */
function isForOthers(range: PrintedRange, subject: Subject): boolean {
  if (!isQualified(range)) return false;
  const { sex } = subject;
  const key = keyOfTokens(range.qualifier);
  const isPassing =
    (lifeStageOf(key) ?? 'notPregnant') !== 'notPregnant' || (ageSpanOf(key)?.[1] ?? Infinity) <= 18;
  if (!(fitsLife(key, subject) ?? !isPassing)) return true;
  return tierFor(range) === 'unhealthy' || (sex !== null && (sexFor(range) ?? sex) !== sex);
}

/** "Female:" with its range on another line, where the range for men may have been lost. */
function namesSexAlone({ referenceWords }: PrintedResult): boolean {
  return referenceWords.at(-1)?.key === ':' && sexOf(keyOfTokens(referenceWords)) !== null;
}

function isOfUnsureSex(range: PrintedRange, sex: Sex): boolean {
  return (sexFor(range) ?? (lifeStageOf(keyOfTokens(range.qualifier)) && 'female')) !== sex;
}

/** Tiers in columns of their own start with the best. An optimal range gives way to the standard one around it. */
function amongColumns([first, second]: readonly PrintedRange[]): PrintedRange | null {
  const figures = [first, second].flatMap((range) => range?.limits.figures ?? []);
  const mark = decimalMarkOf(figures) ?? '.';
  const [low = NaN, high = NaN, outerLow = NaN, outerHigh = NaN] = figures.map((figure) =>
    parseFigure(figure, mark),
  );
  return (outerLow <= low && high <= outerHigh ? second : first) ?? null;
}

/** Drops the ranges for other ages and stages of life. One that is surely the patient's outranks a general one. */
function forTimeOfLife(ranges: readonly PrintedRange[], subject: Subject): readonly PrintedRange[] {
  const fit = ({ qualifier }: PrintedRange): boolean | null | undefined =>
    fitsLife(keyOfTokens(qualifier), subject);
  const possible = narrow(ranges, (range) => fit(range) !== false);
  return possible.some((range) => fit(range) === null)
    ? possible
    : narrow(possible, (range) => fit(range) === true);
}

/** The range that applies. The unit and the patient's sex, age and pregnancy settle it; a tier is only ever a proposal. */
export function chooseRange(result: PrintedResult, subject: Subject): RangeChoice {
  const { sex } = subject;
  const distinct = result.ranges.filter(
    (range, index) => result.ranges.findIndex(({ limits }) => limits.key === range.limits.key) === index,
  );
  const inUnit = narrow(distinct, ({ unit }) => unit === null || unitKey(unit) === unitKey(result.unit));
  const [only] = inUnit;
  if (!only) return { range: null, doubt: null };
  if (inUnit.length === 1) {
    if (only.isGuessed) return { range: only, doubt: 'guessedRange' };
    const isDoubtful = result.ranges.length === 1 && (isForOthers(only, subject) || namesSexAlone(result));
    return { range: only, doubt: isDoubtful ? 'rangeForOthers' : null };
  }

  // A row's own plain range outranks a table of tiers printed under it.
  const isOwn = only.qualifier.length === 0 && result.parsed.fields.ranges.includes(only);
  const isTierBelow = (range: PrintedRange): boolean =>
    range.qualifier.length > 0 && sexFor(range) === null && range.limits.top > only.limits.top;
  if (isOwn && inUnit.slice(1).every(isTierBelow) && inUnit.some(tierFor))
    return { range: only, doubt: null };

  // Only where both sexes are named: "H" and "M" are men and women in Spanish.
  const isBySex = sex !== null && new Set(inUnit.map(sexFor).filter(Boolean)).size === 2;
  const ofSex = isBySex ? inUnit.filter((range) => (sexFor(range) ?? sex) === sex) : inUnit;
  const own = forTimeOfLife(ofSex, subject);
  const [settled] = own;
  // A range that is left over may still be for a sex that is not known, or the first of those under "Women".
  const isOpen =
    own.length < ofSex.length &&
    inUnit.some(sexFor) &&
    (!settled || sex === null || isOfUnsureSex(settled, sex));
  if (settled && own.length === 1 && !isOpen) return { range: settled, doubt: null };
  const healthy = narrow(own, (range) => tierFor(range) === 'healthy');
  const proposed = narrow(healthy, (range) => isBySex && sexFor(range) === sex);
  const areColumns = own.every(
    ({ limits, qualifier }) => qualifier.length === 0 && result.parsed.line.data.includes(limits),
  );
  return {
    range: proposed.length === 1 || areColumns ? amongColumns(proposed) : null,
    doubt: 'severalRanges',
  };
}

/** All of a result's references as printed, for the reviewer and the patient. */
export function referenceText({ ranges, referenceWords }: PrintedResult): string | null {
  const texts = ranges.map((range) => {
    const words = ranges.length > 1 || isQualified(range) ? textOf(range.qualifier) : '';
    return `${words.replace(/[\s()[\],;]+$/, '')} ${range.limits.text}`.trim();
  });
  return texts.join('; ') || textOf(referenceWords) || null;
}
