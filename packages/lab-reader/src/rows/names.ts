import { isBiomarkerName, matchBiomarker } from '../catalogue';
import { emsBelow } from '../layout/lines';
import { keyOfTokens, textOf, type Token } from '../tokens/token';
import { isUnit } from '../units';
import { METHOD_LABEL, SUBTYPE, UNFINISHED } from '../vocabulary/notTests';
import { keyOf } from '../vocabulary/phrases';
import { type Anchor, isMethodLine } from './anchors';
import { hasResult, type Reading } from './readings';

const WRAP_LEADING_EMS = 1.65;
/** A value that sits between two lines belongs to both. */
const HALF_LINE_EMS = 0.9;
const HEADING_REACH_LINES = 6;

function nameText(parts: readonly Reading[]): string {
  return parts
    .map(({ name }) => textOf(name))
    .join(' ')
    .replace(/(?<=\p{Ll})- (?=\p{Ll})/gu, '');
}

function mayContinue(reading: Reading | undefined, title: Reading): reading is Reading {
  const [first] = reading?.name ?? [];
  if (!reading || !first || hasResult(reading) || /none|prose/.test(reading.kind)) return false;
  const indent = Math.abs(first.left - (title.name[0]?.left ?? 0));
  return indent < 2.5 * title.line.em && !METHOD_LABEL.test(keyOfTokens(reading.name));
}

/** Whether the wording alone shows that a name goes on from one line to the next. */
function runsOn(upper: Reading, lower: Reading): boolean {
  const key = keyOfTokens(upper.name);
  const isOpen = key.lastIndexOf('(') > key.lastIndexOf(')');
  return (
    isOpen || UNFINISHED.test(key) || (lower.kind !== 'biomarker' && /^\p{Ll}{2}/u.test(textOf(lower.name)))
  );
}

/** The lines above and below a name that lie close enough, and stop short of the value, to be part of it. */
function neighbours(
  { result, titleAt, at }: Anchor,
  title: Reading,
  readings: readonly Reading[],
): (Reading | null)[] {
  const edge = result.line.data[0]?.left ?? Infinity;
  const fits = (other: Reading | undefined): other is Reading =>
    mayContinue(other, title) && (at !== titleAt || (other.name.at(-1)?.right ?? 0) < edge);
  const isCentred = at === titleAt + 1 && emsBelow(title.line, result.line) < HALF_LINE_EMS;
  const [above, below] = [readings[titleAt - 1], readings[isCentred ? at + 1 : titleAt + 1]];
  return [
    fits(above) && emsBelow(above.line, title.line) < WRAP_LEADING_EMS ? above : null,
    fits(below) && emsBelow(title.line, below.line) < WRAP_LEADING_EMS ? below : null,
  ];
}

/** Whether a line is set closer to the name above it than to whatever comes next, as a wrapped line is. */
function clingsTo(title: Reading, below: Reading, readings: readonly Reading[], from: number): boolean {
  const next = readings[readings.indexOf(below, from) + 1];
  const leading = emsBelow(title.line, below.line);
  return leading < 1.4 && next !== undefined && leading < 0.85 * Math.min(2, emsBelow(below.line, next.line));
}

/** The lines of a test's name, which may wrap above or below the line that `anchor` found. */
export function nameLines(
  anchor: Anchor,
  readings: readonly Reading[],
  taken: ReadonlySet<Reading>,
): Reading[] {
  const { title, result } = anchor;
  if (!title) return [];
  if (title.line.isClause) return [title];
  const [above = null, below = null] = neighbours(anchor, title, readings).map((line) =>
    line && !taken.has(line) ? line : null,
  );
  if (!above && !below) return [title];

  const unit = result.fields.units[0]?.text ?? '';
  const entryOf = (parts: readonly Reading[]): string | undefined => {
    const match = matchBiomarker({ name: nameText(parts), unit, section: result.specimen });
    return match?.unitFits ? match.entry.id : undefined;
  };
  const own = entryOf([title]);
  const start = above && runsOn(above, title) ? [above, title] : [title];
  if (below && runsOn(title, below) && (own === undefined || !isMethodLine(below, title)))
    return [...start, below];

  const isWrapped = below !== null && clingsTo(title, below, readings, anchor.titleAt);
  const longer = [
    above && below && [above, title, below],
    below && (isWrapped || own === undefined || below.kind !== 'biomarker') && [title, below],
    above && above.kind !== 'aside' && (own === undefined || isTight(above, title)) && [above, title],
  ];
  const better = longer.find((parts) => parts && (entryOf(parts) ?? own) !== own);
  if (better) return better;
  const keepsMatch = below !== null && entryOf([...start, below]) === own;
  return isWrapped && keepsMatch && !isMethodLine(below, title) ? [...start, below] : start;
}

function isTight(above: Reading, title: Reading): boolean {
  return above.kind !== 'biomarker' && emsBelow(above.line, title.line) < 1.35;
}

export interface Name {
  readonly printed: string;
  /** What to look up: without a unit, and with the heading that a name such as "Direct" needs. */
  readonly lookup: string;
  readonly unit: string | null;
  readonly tokens: readonly Token[];
}

/** "Glucose (mg/dL)", "Glucose, mg/dL" and "Neutrophils %". */
function unitIn(name: string): { unit: string | null; rest: string } {
  const match = /[([]([^()[\]]+)[)\]]$|(?:, ?| (?:in |en )?)(\S*\/\S+|fL|pg)$|(%)/i.exec(name);
  const unit = match?.[1] ?? match?.[2] ?? match?.[3];
  if (!match || unit === undefined || !isUnit(unit) || /^(?:ratio|index|s)$/i.test(unit))
    return { unit: null, rest: name };
  return { unit, rest: unit === '%' ? name : name.slice(0, match.index).trim() };
}

function underHeading(name: string, { titleAt }: Anchor, readings: readonly Reading[]): string {
  if (isBiomarkerName(name)) return name;
  const above = readings.slice(Math.max(0, titleAt - HEADING_REACH_LINES), titleAt);
  const heading = above.findLast((reading) => /biomarker|name/.test(reading.kind) && !hasResult(reading));
  const full = heading ? `${textOf(heading.name)} ${name}` : name;
  return SUBTYPE.test(keyOf(name)) && isBiomarkerName(full) ? full : name;
}

/** OCR sets a raised footnote number on the line, and often misreads it: "Platelets 02", "Platelets2". */
function withoutFootnote(name: string, isOcr: boolean): string {
  const bare = name.replace(isOcr ? /(?<=[a-z]{3}|[.)]) ?[0o°]?\d$/i : /(?<=\D) 0\d$/, '');
  if (bare === name || isBiomarkerName(name)) return name;
  return /0\d$/.test(name) || isBiomarkerName(bare) ? bare : name;
}

export function nameOf(parts: readonly Reading[], anchor: Anchor, readings: readonly Reading[]): Name {
  const printed = withoutFootnote(
    nameText(parts).replace(/[*†‡]+$/, ''),
    anchor.result.line.page.source === 'ocr',
  );
  const { unit, rest } = unitIn(printed);
  return {
    printed,
    unit,
    lookup: underHeading(rest, anchor, readings),
    tokens: parts.flatMap(({ name }) => name),
  };
}
