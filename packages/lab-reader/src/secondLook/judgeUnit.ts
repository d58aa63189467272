import {
  allowedUnits,
  type BiomarkerMatch,
  CATALOGUE,
  matchBiomarker,
  standardValue,
  unitsForName,
} from '@steadwell/catalogue/biomarkers';
import { commonUnitSpellings, measuresOf, repairUnit } from '@steadwell/catalogue/units';
import { possibleValues } from '@steadwell/domain/printed';
import { greatest, groups, max } from 'd3-array';

import type { Result } from '../results/interpret';
import { textOf } from '../tokens/token';
import { byShape, type Fold, scorerOf } from './spellings';
import { type Judge, proposals } from './verdict';

// Scores are natural logarithms of chances. A character that the network did not see at all costs about 9.

/** What a unit must make up in its letters for not being the test's, or any test's, or for making the value absurd. */
const HANDICAPS = { otherTests: 7, noTests: 4, implausible: 5 };
const WIDEST_SPAN = 10_000;
const CLEAR_LEAD = 3.5;
/** How far a unit may lie behind the network's own best text: to be taken, and to count as read. */
const MOST_BEHIND = { taken: 16, read: 9 };

/** The network hardly knows raised digits, and takes any of them for one of these, or drops it. */
const RAISED_DIGIT = { signs: ['%', '°', '"', "'", '?', '®', '^2'], handicap: 1.5, handicapIfLost: 5 };

const POWER = /\^\d+|(?<=m)[23]$/;

const byUnitShape: Fold = (text) => byShape(text).replace('~', '');

let common: { readonly spellings: readonly string[]; readonly measures: ReadonlySet<string> } | undefined;

const isUsed = (unit: string): boolean => measuresOf(unit).some((measure) => common?.measures.has(measure));

function matchWith(unit: string, { printed }: Result): BiomarkerMatch | null {
  return matchBiomarker({ name: printed.name.lookup, unit, section: printed.parsed.specimen });
}

function handicapOf(unit: string, own: ReadonlySet<string>, result: Result | undefined): number {
  const measures = measuresOf(unit);
  if (!result || !measures.some((measure) => own.has(measure))) {
    return (own.size > 0 ? HANDICAPS.otherTests : 0) + (isUsed(unit) ? 0 : HANDICAPS.noTests);
  }
  const entry = matchWith(unit, result)?.entry;
  const figure = (result.refHigh ? result.range?.limits : result.printed.value)?.figures.at(-1);
  if (!entry?.plausible || figure === undefined) return 0;
  const [least, most] = entry.plausible;
  // Nought is a plausible count of basophils, but a thousandth of the usual is no upper limit.
  const floor = result.refHigh ? Math.max(least, most / WIDEST_SPAN) : least;
  const sizes = possibleValues(figure).map((value) => standardValue(entry, value, unit)?.value ?? floor);
  return sizes.some((size) => size >= floor && size <= most) ? 0 : HANDICAPS.implausible;
}

/** Scores the units that the test can have, and all others, against the letters that the network weighed. */
export const judgeUnit: Judge = (views, { tokens, result }, spot) => {
  common ??= {
    spellings: commonUnitSpellings(),
    measures: new Set(CATALOGUE.flatMap(allowedUnits).flatMap(measuresOf)),
  };
  const scoreOf = scorerOf(views, byUnitShape);
  const plainly = (text: string): number => scoreOf(spot.before + text + spot.after);
  const letters = (text: string): number => {
    if (!POWER.test(text)) return plainly(text);
    const { signs, handicap, handicapIfLost } = RAISED_DIGIT;
    const blurred = signs.map((sign) => plainly(text.replace(POWER, sign)) - handicap);
    return Math.max(plainly(text), plainly(text.replace(POWER, '')) - handicapIfLost, ...blurred);
  };
  const fitting =
    result && unitsForName(result.printed.name.lookup).filter((unit) => matchWith(unit, result)?.unitFits);
  const own = new Set(fitting?.flatMap(measuresOf));
  const seen = [...proposals(views, spot), textOf(tokens)];
  const likely = common.spellings.filter((unit) =>
    measuresOf(unit).some((measure) => (own.size > 0 ? own : common?.measures)?.has(measure)),
  );
  const units = groups([...seen.flatMap((text) => repairUnit(text) ?? []), ...likely], byUnitShape).flatMap(
    ([, alike]) => {
      const text = greatest(alike, (unit) => -handicapOf(unit, own, result)) ?? '';
      const score = letters(text);
      return { text, score, merit: score - handicapOf(text, own, result) };
    },
  );

  const best = greatest(units, ({ merit }) => merit);
  const plainest = max(seen, plainly) ?? 0;
  const behind = plainest - (best?.score ?? -Infinity);
  if (!best || behind > Math.min(MOST_BEHIND[own.size > 0 ? 'taken' : 'read'], 7 * best.text.length))
    return null;
  const measures = measuresOf(best.text);
  const others = units.filter(({ text }) => !measuresOf(text).some((measure) => measures.includes(measure)));
  // Either the letters fit another unit nearly as well, or they spell one that only the test speaks against.
  const isSpelt = ({ text, score }: typeof best): boolean =>
    score > Math.max(best.score + 1, plainest - 1) &&
    isUsed(text) &&
    !byShape(best.text).startsWith(byShape(text));
  const isContested = others.some(
    (other) => other.merit > best.merit - CLEAR_LEAD || (own.size > 1 && isSpelt(other)),
  );
  const isInferred = isContested || (own.size > 1 && behind > MOST_BEHIND.read);
  // Only the first look knows the spaces in "% of total Hgb".
  const text =
    tokens.length === 1 && textOf(tokens).replace(/ (?=\p{L}{2})/gu, '') === best.text
      ? textOf(tokens)
      : best.text;
  return { text, confidence: isInferred ? 0.5 : 0.99, isInferred };
};
