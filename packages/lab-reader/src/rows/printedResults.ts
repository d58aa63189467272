import { possibleValues } from '@steadwell/domain/printed';

import { emsApart } from '../layout/lines';
import { isLimit, type Token } from '../tokens/token';
import { type Anchor, findAnchors } from './anchors';
import { type Figure, unitKey } from './figures';
import { gatherDetails } from './details';
import type { Fields } from './fields';
import { hasResult } from './lineKinds';
import { shareNamedRanges } from './namedRanges';
import { type Name, nameOf } from './names';
import type { PrintedRange } from './printedRanges';
import type { PrintedResult } from './printedResult';
import type { ParsedLine } from './parsedLines';
import { nameLines } from './wrappedNames';

const STRAY_REACH_EMS = 7;

/** How many times larger or smaller than a range a value is. */
function misfit(value: Token, { limits }: PrintedRange): number {
  const sizeOf = (figure = '0'): number => Math.max(...possibleValues(figure).map(Math.abs), 0.01);
  const [size, top] = [sizeOf(value.figures[0]), sizeOf(limits.figures.at(-1))];
  const bottom = limits.figures.length > 1 ? sizeOf(limits.figures[0]) : 0;
  return Math.max(1, size / top, bottom / size);
}

/** Which of a line's values a range is for. */
function ownerOf(
  range: PrintedRange,
  ranges: readonly PrintedRange[],
  values: readonly Figure[],
): Figure | undefined {
  if (values.length < 2) return values[0];
  const isOwnUnit = range.unit !== null && range.unit.gap !== 'cell';
  const byUnit = isOwnUnit ? values.find(({ unit }) => unitKey(unit) === unitKey(range.unit)) : undefined;
  const byOrder = ranges.length === values.length ? values[ranges.indexOf(range)] : undefined;
  const before = values.findLast(({ token }) => token.left < range.limits.left) ?? values[0];
  const fitting = values.find(
    ({ token }) => before && 4 * misfit(token, range) < misfit(before.token, range),
  );
  return byUnit ?? byOrder ?? fitting ?? before;
}

/** Of two values on a line, earlier results without a unit belong to the one that has the range. */
function isEarlierOf(
  value: Figure | undefined,
  { unit }: Figure,
  { values, ranges, units }: Fields,
): boolean {
  const ownUnit = unit?.gap === 'cell' ? null : unit;
  if (ownUnit) return unitKey(ownUnit) === unitKey(value?.unit ?? units[0]);
  return (
    values.length < 2 ||
    (ranges.length === 1 && ranges.every((range) => ownerOf(range, ranges, values) === value))
  );
}

function loneUnits({ line, fields }: ParsedLine): readonly Token[] {
  const [first] = line.tokens;
  return first?.kind === 'unit' && line.cells[0]?.length === 1 ? [first] : fields.units;
}

/** The ends of a bar only repeat a range that is printed in full. */
function rangesOn(lines: readonly ParsedLine[]): PrintedRange[] {
  const ranges = lines.toSorted((a, b) => a.line.y - b.line.y).flatMap(({ fields }) => fields.ranges);
  const stated = ranges.filter(({ isGuessed }) => !isGuessed);
  return stated.length > 0 ? stated : ranges;
}

function hasUnreadLabel({ line, fields }: ParsedLine): boolean {
  return fields.doubts.includes('unreadRange') && line.data.some(({ kind }) => kind === 'rangeLabel');
}

function resultsOf(
  { result }: Anchor,
  name: Name,
  details: readonly ParsedLine[],
  hasStrayRange: boolean,
): PrintedResult[] {
  const lines = [result, ...details];
  const { values, words, units, flags, earlier } = result.fields;
  const ranges = details.length === 0 ? result.fields.ranges : rangesOn(lines);
  const doubts = [...result.fields.doubts];
  if (hasStrayRange) doubts.push(ranges.length > 0 ? 'severalRanges' : 'unreadRange');
  if (details.some(hasUnreadLabel)) doubts.push('unreadRange');
  return (values.length > 0 ? values : [undefined]).map((value) => ({
    name,
    value: value?.token ?? null,
    words,
    unit: value?.unit ?? units[0] ?? details.flatMap(loneUnits)[0] ?? null,
    ranges: ranges.filter((range) => ownerOf(range, ranges, values) === value),
    referenceWords: lines.find(({ fields }) => fields.referenceWords.length > 0)?.fields.referenceWords ?? [],
    flags: flags.filter(
      (flag) => (values.findLast(({ token }) => token.left < flag.left) ?? values[0]) === value,
    ),
    earlier: earlier.filter((figure) => !figure.isInProse && isEarlierOf(value, figure, result.fields)),
    doubts: doubts.filter((doubt) => doubt !== 'unreadRange' || ranges.length === 0),
    parsed: result,
  }));
}

/** A bound after unknown words, as in "Aim for: <130", may be a range and no result. */
function isSurelyOwnRow({ result: { fields, isInGuideline }, title }: Anchor): boolean {
  if (isInGuideline) return false;
  if (fields.values[0]?.role === 'result' && fields.units[0]?.gap === 'cell') return true;
  return title?.kind === 'biomarker' || fields.ranges.length > 0 || fields.values[0]?.token.kind !== 'bound';
}

function followsWords({ qualifier, limits }: PrintedRange): boolean {
  return qualifier.some(({ kind, left }) => kind === 'word' && left < limits.left);
}

/** A range that no result took may well belong to a value next to it that has none, or one for some people only. */
function isBesideStrayRange(
  { at, result }: Anchor,
  details: readonly ParsedLine[],
  parsedLines: readonly ParsedLine[],
  claimed: ReadonlySet<ParsedLine>,
): boolean {
  if (result.fields.values.length === 0 || !result.fields.ranges.every(followsWords)) return false;
  const ranges = rangesOn([result, ...details]);
  if (ranges.length > 1 || !ranges.every(followsWords)) return false;
  const below = parsedLines.slice(at + 1, at + 5);
  const end = below.findIndex((other) => claimed.has(other) && hasResult(other));
  const isStray = (other: ParsedLine): boolean =>
    other !== result &&
    !claimed.has(other) &&
    !/prose|paperwork|biomarker/.test(other.kind) &&
    other.line.tokens.some(isLimit);
  return [...parsedLines.slice(Math.max(0, at - 1), at), ...(end < 0 ? below : below.slice(0, end))].some(
    (other) => isStray(other) && emsApart(result.line, other.line) < STRAY_REACH_EMS,
  );
}

/** Puts lines together into results: each value with its name, unit, ranges and flags, wherever they are printed. */
export function gatherResults(parsedLines: readonly ParsedLine[]): PrintedResult[] {
  const anchors = findAnchors(parsedLines);
  const details = gatherDetails(anchors, parsedLines);
  // A stray number, such as a page's, must not take a line away from the name above it.
  const sound = anchors.filter(
    ({ result }, index) =>
      result.line.tokens.length > 1 || details[index]?.some(({ fields }) => fields.ranges.length > 0),
  );
  const taken = new Set(sound.flatMap(({ title }) => title ?? []));
  const claimed = new Set([...anchors.filter(isSurelyOwnRow).map(({ result }) => result), ...details.flat()]);
  const names = new Map<Anchor | undefined, Name>();
  const results = anchors.flatMap((anchor, index) => {
    const lines = anchor.restates ? [] : nameLines(anchor, parsedLines, taken);
    for (const line of lines) taken.add(line);
    const name = names.get(anchor.restates) ?? nameOf(lines, anchor, parsedLines);
    names.set(anchor, name);
    const own = details[index] ?? [];
    return resultsOf(anchor, name, own, isBesideStrayRange(anchor, own, parsedLines, claimed));
  });
  return shareNamedRanges(results);
}
