import { matchBiomarker, standardValue } from '../catalogue';
import { emsBelow } from '../layout/lines';
import { isNumeric, keyOfTokens, textOf } from '../tokens/token';
import { readingsOf } from '../values/numbers';
import { METHOD, METHOD_LABEL } from '../vocabulary/notTests';
import { findingOf, isResultWord } from '../vocabulary/resultWords';
import { unitKey } from './chooseValues';
import { hasResult, type Reading } from './readings';

/** How far above its value a block's or card's title may stand. A labelled value may follow a page break. */
const TITLE_REACH_LINES = 6;
const LABELLED_TITLE_REACH_LINES = 25;
const TITLE_REACH_EMS = 12;
const RESTATEMENT_REACH_EMS = 4;
const HALF_LINE_EMS = 0.9;
const ROUNDING_SHARE = 0.06;

/** A line that carries a result, with the line that names it. The two are the same in a table's row. */
export interface Anchor {
  readonly at: number;
  readonly result: Reading;
  readonly titleAt: number;
  /** Null for a result that no line names. */
  readonly title: Reading | null;
  /** The anchor whose result this one gives again, in another unit. */
  readonly restates?: Anchor;
}

export function isLabelled({ line }: Reading): boolean {
  const at = line.data.findIndex(({ kind }) => kind === 'resultLabel');
  const next = line.data[at + 1];
  if (at < 0 || line.data.slice(0, at).some(({ kind }) => kind === 'number')) return false;
  return next?.key === ':' || next?.gap === 'cell' || line.data.every(({ kind }) => kind !== 'word');
}

/** A line under a name that says how the test was done. */
export function isMethodLine(reading: Reading, named: Reading): boolean {
  if (reading.kind === 'biomarker') return false;
  const isSmaller = reading.line.page.source === 'text' && heightOf(reading) < 0.93 * heightOf(named);
  return reading.kind === 'aside' || isSmaller || METHOD.test(keyOfTokens(reading.name));
}

function heightOf({ name: [first], line }: Reading): number {
  return first ? first.bottom - first.top : line.em;
}

function isNamed({ kind }: Reading): boolean {
  return kind === 'biomarker' || kind === 'name';
}

function standardOf({ fields: { values, units } }: Reading, name: string): number | undefined {
  const unit = units[0]?.text ?? '';
  const [value] = readingsOf(values[0]?.token.figures[0] ?? '').sort((a, b) => a - b);
  const match = matchBiomarker({ name, unit });
  return match && value !== undefined ? standardValue(match.entry, value, unit)?.value : undefined;
}

function restates(reading: Reading, previous: Anchor, between: readonly Reading[]): boolean {
  const unit = reading.fields.values[0]?.unit ?? reading.fields.units[0];
  const { title, result } = previous;
  if (!unit || !title || reading.fields.values.length === 0 || result.fields.values.length === 0)
    return false;
  if (result.fields.units.some((other) => unitKey(other) === unitKey(unit))) return false;
  if (emsBelow(result.line, reading.line) > RESTATEMENT_REACH_EMS) return false;
  if (between.some(({ kind }) => kind === 'biomarker')) return false;
  if (![reading, ...between].some(isNamed)) {
    return (
      matchBiomarker({ name: textOf(title.name), unit: unit.text })?.unitFits !== false ||
      reading.line.page.source === 'text'
    );
  }
  // With unknown words in between, only the numbers can show that both lines give the same result.
  const [first = NaN, second = NaN] = [result, reading].map((each) => standardOf(each, textOf(title.name)));
  return reading.kind !== 'biomarker' && Math.abs(first / second - 1) < ROUNDING_SHARE;
}

/** The ends of the bar that a card draws under its value. */
function isScale({ line }: Reading, above: readonly Reading[]): boolean {
  const limits = above.flatMap(({ fields }) => fields.ranges.flatMap((range) => range.limits.figures));
  return (
    line.tokens.length > 1 &&
    line.tokens.every(({ kind }) => kind === 'number') &&
    line.tokens.some(({ key }) => limits.includes(key))
  );
}

function findTitle(reading: Reading, above: readonly Reading[]): Reading | null {
  const remark = above.findLastIndex(({ kind }) => kind === 'prose');
  const titles = above
    .slice(isLabelled(reading) ? 0 : remark + 1)
    .filter((other) => isNamed(other) && !hasResult(other))
    .reverse();
  const near = titles.filter(
    (title) =>
      above.indexOf(title) >= above.length - TITLE_REACH_LINES &&
      emsBelow(title.line, reading.line) < TITLE_REACH_EMS,
  );
  const isTitle = (title: Reading, index: number): boolean => {
    const higher = near[index + 1];
    return !higher || !(isMethodLine(title, higher) || /: ?\S/.test(keyOfTokens(title.name)));
  };
  const isPageHead = reading.line.page !== above[0]?.line.page && isLabelled(reading);
  const carriedOver = isPageHead ? titles.find(({ kind }) => kind === 'biomarker') : undefined;
  return carriedOver ?? near.find(isTitle) ?? null;
}

function carriesResult(reading: Reading): boolean {
  const { kind, fields, line } = reading;
  const [value] = fields.values;
  if (isNamed(reading)) return hasResult(reading);
  if (kind === 'none' || kind === 'aside') {
    // A page's number, or an earlier result after its date.
    if (kind === 'none' && line.label.some((token) => isNumeric(token) || token.kind === 'date'))
      return false;
    if (value) return !METHOD_LABEL.test(keyOfTokens(reading.name)) || value.unit !== null;
    return (
      kind === 'none' &&
      fields.words.length > 0 &&
      (isLabelled(reading) || findingOf(keyOfTokens(fields.words)) !== null)
    );
  }
  if (kind === 'qualifier' && line.data.length === 0) return false;
  // "Fasting" or "Patient" under a heading is a test if it is laid out as one.
  const isMeasured = fields.units.length > 0 && fields.ranges.length > 0;
  return kind !== 'prose' && value?.token.kind === 'number' && isMeasured;
}

/** A row whose result is missing or illegible. */
function lacksResult(reading: Reading): boolean {
  const { kind, fields, guide, line } = reading;
  if (!isNamed(reading) || hasResult(reading) || fields.ranges.length > 1 || line.cells.length < 2)
    return false;
  if (isResultWord(keyOfTokens(reading.name))) return false;
  const [range] = fields.ranges;
  const hasRange = range !== undefined && guide.roleAt(range.limits) === 'range';
  const hasUnit = fields.units.some(({ gap }) => gap === 'cell');
  if (kind === 'biomarker') return hasRange || hasUnit || fields.doubts.includes('onlyEarlier');
  return hasRange && hasUnit && range.qualifier.length === 0;
}

function isEmptyCard(title: Reading, below: Reading | undefined): boolean {
  if (
    title.kind !== 'biomarker' ||
    title.line.data.length > 0 ||
    below?.line.tokens[0]?.kind !== 'rangeLabel'
  )
    return false;
  return title.line.page.source === 'ocr' && below.fields.ranges.length > 0 && !hasResult(below);
}

/** Beside a name that wraps around its row, a line opens with whatever the next column holds. */
function hasOwnName({ kind, line }: Reading, above: Reading | undefined): boolean {
  if (kind !== 'name' || line.isClause) return kind !== 'none' && kind !== 'aside';
  return (
    !above || !isNamed(above) || above.line.right > line.left || emsBelow(above.line, line) > HALF_LINE_EMS
  );
}

function anchorAt(readings: readonly Reading[], at: number, previous: Anchor | undefined): Anchor | null {
  const result = readings[at];
  if (!result || !carriesResult(result)) return null;
  const from = Math.max((previous?.at ?? -1) + 1, at - LABELLED_TITLE_REACH_LINES);
  const above = readings.slice(from, at);
  if (previous && restates(result, previous, above)) {
    return { at, result, titleAt: at, title: previous.title, restates: previous.restates ?? previous };
  }
  if (hasOwnName(result, above.at(-1))) return { at, result, titleAt: at, title: result };

  const isHistory = above.slice(-2).some(({ line }) => line.tokens[0]?.kind === 'earlierLabel');
  if (isScale(result, above) || (isHistory && !isLabelled(result))) return null;
  // On a bent page a value may come out just above its own row.
  const below = readings[at + 1];
  if (below && lacksResult(below) && emsBelow(result.line, below.line) < HALF_LINE_EMS) {
    return { at, result, titleAt: at + 1, title: below };
  }
  const title = findTitle(result, above);
  if (title) return { at, result, titleAt: from + above.indexOf(title), title };
  const isWhole = result.fields.units.length > 0 && (isLabelled(result) || result.fields.ranges.length > 0);
  return isWhole ? { at, result, titleAt: at, title: null } : null;
}

/** Every line that carries a result, or ought to, in reading order. */
export function findAnchors(readings: readonly Reading[]): Anchor[] {
  const anchors: Anchor[] = [];
  readings.forEach((_, at) => {
    const anchor = anchorAt(readings, at, anchors.at(-1));
    if (anchor) anchors.push(anchor);
  });
  const titles = new Set(anchors.map(({ title }) => title));
  readings.forEach((reading, at) => {
    if (!titles.has(reading) && (lacksResult(reading) || isEmptyCard(reading, readings[at + 1])))
      anchors.push({ at, result: reading, titleAt: at, title: reading });
  });
  return anchors.sort((a, b) => a.at - b.at);
}
