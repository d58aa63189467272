import { scaleOf } from '@steadwell/catalogue/biomarkers';
import { decimalsOf, parseFigure } from '@steadwell/domain/printed';

import type { Doubt } from '../doubts';
import { wordsUnder } from '../layout/lines';
import type { Result } from '../results/interpret';
import { scan } from '../tokens/scan';
import { type Relation, RELATIONS } from './relations';

/** A result as a term of a relation: its standard value, and how far rounding may have moved that. */
interface Term {
  readonly result: Result;
  readonly value: number;
  readonly rounding: number;
  readonly factor: number;
}

/** A relation with the results that it is about, the whole first. */
interface Equation {
  readonly relation: Relation;
  readonly terms: readonly Term[];
}

export interface CrossCheck {
  readonly disagreeing: ReadonlyMap<Result, Doubt>;
  /** Those whose digits the report bears out. That says nothing about their column, unit, comparator or range. */
  readonly confirmed: ReadonlySet<Result>;
}

const AGREEMENT_SLACK = 0.002;
const BEYOND_DOUBT = 0.98;

function termOf(result: Result): Term[] {
  const { match, value, unit, comparator, printed, decimalMark } = result;
  const factor = match && scaleOf(match.entry, unit)?.factor;
  if (!factor || value === null || comparator !== null) return [];
  const decimals = decimalsOf(printed.value?.figures[0] ?? '', decimalMark);
  // A count of 4,520,000 was rounded to its last digit that is not a zero, and one of 5,000 to hundreds at least.
  const zeros =
    decimals > 0 || value < 1000
      ? 0
      : Math.min(/0*$/.exec(`${value}`)?.[0].length ?? 0, `${value}`.length - 2);
  return [{ result, factor, value: value * factor, rounding: 0.5 * 10 ** (zeros - decimals) * factor }];
}

function holds({ relation: { whole, compute }, terms }: Equation, slack: number): boolean {
  const [stated = { value: 1, rounding: 0 }] = whole ? terms : [];
  const parts = terms.slice(whole ? 1 : 0);
  const values = parts.map(({ value }) => value);
  const computed = compute(...values);
  const play = parts.reduce(
    (sum, { value, rounding }, index) =>
      sum + Math.abs(compute(...values.with(index, value + rounding)) - computed),
    stated.rounding,
  );
  return !(Math.abs(computed - stated.value) > play + slack * Math.abs(stated.value));
}

/** A test printed twice with different values, as for two samples, takes part in nothing. */
function equationsAmong(terms: readonly Term[]): Equation[] {
  // By hand, since loading d3-array takes longer than a text PDF takes to read.
  const byTest = new Map<string | undefined, Term[]>();
  for (const term of terms)
    byTest.set(term.result.match?.entry.id, [...(byTest.get(term.result.match?.entry.id) ?? []), term]);
  const find = (ids: string | readonly string[]): Term | undefined => {
    const [first, ...others] =
      typeof ids === 'string' ? (byTest.get(ids) ?? []) : ids.flatMap((id) => byTest.get(id) ?? []);
    return others.some(({ result }) => result.unit === first?.result.unit) ? undefined : first;
  };
  return RELATIONS.flatMap((relation) => {
    const needed = [...(relation.whole ? [relation.whole] : []), ...relation.parts];
    if (!needed.every(find)) return [];
    return { relation, terms: [...needed, ...(relation.extras ?? [])].flatMap((ids) => find(ids) ?? []) };
  });
}

/** The other values that OCR thought possible, or null where it was not asked. */
function rivalsOf({ result: { printed, decimalMark }, factor }: Term): number[] | null {
  const rivals = printed.value && wordsUnder(printed.value, printed.parsed.line.page)[0]?.rivals;
  const tokens = rivals?.flatMap((text) => scan(text, false).filter(({ figures }) => figures.length > 0));
  if (!tokens || tokens.some(({ comparator }) => comparator !== null)) return null;
  return tokens.map(({ figures }) => factor * parseFigure(figures[0] ?? '', decimalMark));
}

/** An equation vouches for a number only if it would break with each number that it could be mistaken for. */
function isBorneOut(term: Term, agreeing: readonly Equation[]): boolean {
  const own = agreeing.filter(({ terms }) => terms.includes(term));
  const breaksWith = (value: number): boolean =>
    own.some((equation) => {
      const terms = equation.terms.map((each) => (each === term ? { ...term, value } : each));
      return !holds({ ...equation, terms }, AGREEMENT_SLACK);
    });
  return own.length > 0 && (rivalsOf(term)?.every(breaksWith) ?? false);
}

/** Checks the results of each sample against one another. */
export function crossCheck(results: readonly Result[]): CrossCheck {
  const all = results.flatMap(termOf);
  const equations = [...new Set(results.map(({ sampleDate }) => sampleDate))].flatMap((day) =>
    equationsAmong(all.filter(({ result }) => result.sampleDate === day)),
  );
  const agreeing = equations.filter((equation) => holds(equation, AGREEMENT_SLACK));
  const isUnsure = ({ result }: Term): boolean => (result.printed.value?.confidence ?? 1) < BEYOND_DOUBT;

  const disagreeing = new Map<Result, Doubt>();
  for (const equation of equations.filter((each) => !holds(each, each.relation.slack))) {
    const open = equation.terms.filter((term) => !agreeing.some(({ terms }) => terms.includes(term)));
    const suspects = open.length > 0 ? open : equation.terms;
    // Where every number is clear, one mark sends the reviewer to all of them.
    if (!suspects.some(isUnsure) && suspects.some(({ result }) => disagreeing.has(result))) continue;
    const blamed = suspects.some(isUnsure) ? suspects.filter(isUnsure) : suspects.slice(0, 1);
    for (const { result } of blamed) disagreeing.set(result, equation.relation.doubt);
  }
  const confirmed = all.filter((term) => isUnsure(term) && isBorneOut(term, agreeing));
  return { disagreeing, confirmed: new Set(confirmed.map(({ result }) => result)) };
}
