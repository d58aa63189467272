import { emsApart, emsBelow } from '../layout/lines';
import { distance, isLabel, spanOf, type Token } from '../tokens/token';
import type { Anchor } from './anchors';
import type { ParsedLine } from './parsedLines';

/** The widest step from one line of a row to its next. */
const STEP_EMS = 2.8;
const LABELLED_STEP_EMS = 6;
const MOST_DETAIL_LINES = 14;
const LONGEST_QUALIFIER_WORDS = 6;

function isBrief(tokens: readonly Token[]): boolean {
  return (
    tokens.filter(({ kind }) => kind === 'word').length <= LONGEST_QUALIFIER_WORDS &&
    tokens.at(-1)?.key !== '.'
  );
}

/** Leaves out what OCR makes of ruled lines and smudges. */
function saysAnything({ kind, line, fields }: ParsedLine): boolean {
  if (fields.ranges.length + fields.units.length > 0 || line.data.some(isLabel)) return true;
  return kind !== 'none' && line.tokens.some(({ confidence }) => confidence > 0.6);
}

function hasRangeLabel({ line }: ParsedLine): boolean {
  return (
    line.data.find((token) => token.kind === 'rangeLabel' || token.kind === 'range')?.kind === 'rangeLabel'
  );
}

/** Whether a line's ranges, or its lone unit, stand in a column of their own to the right of the name. */
function isInColumn({ fields, guide, line }: ParsedLine, row: ParsedLine): boolean {
  const own = row.fields.ranges.flatMap(({ limits, qualifier }) => [limits, ...qualifier]);
  const [range] = fields.ranges;
  const cell = line.cells.find((tokens) =>
    range ? tokens.some(({ left }) => left === range.limits.left) : tokens[0]?.kind === 'unit',
  );
  if (!cell || spanOf(cell).left < (row.name.at(-1)?.right ?? row.line.left)) return false;
  if (!isBrief(cell)) return false;
  if (row.fields.values.some(({ token }) => distance(token, spanOf(cell)) < 0 && own.length > 0))
    return false;
  return !range || guide.roleAt(spanOf(cell)) === 'range' || distance(spanOf(own), spanOf(cell)) < 0;
}

/** Whether a line has the unit that a row lacks, by itself or right under the value. */
function givesUnit({ kind, fields, line }: ParsedLine, row: ParsedLine): boolean {
  const [unit] = fields.units;
  if (kind === 'prose' || !unit || row.fields.units.length > 0) return false;
  const isUnderValue =
    unit.gap === 'cell' && row.fields.values.some(({ token }) => distance(token, unit) < 0);
  return isUnderValue || (kind === 'none' && line.data.length <= 2);
}

/** Of the lines that lead away from a row, those that give its unit or more of its ranges. */
function detailsAmong(lines: readonly ParsedLine[], row: ParsedLine): ParsedLine[] {
  const details: ParsedLine[] = [];
  const needsRange = row.fields.ranges.length === 0;
  let last = row;
  let isListOpen = hasRangeLabel(row);
  const labelledAt = needsRange
    ? lines.findIndex((parsed) => parsed.kind === 'none' && hasRangeLabel(parsed))
    : -1;
  for (const [index, parsed] of lines.slice(0, MOST_DETAIL_LINES).entries()) {
    const { line, fields, kind } = parsed;
    const step = emsApart(last.line, line);
    const isOpening = needsRange && hasRangeLabel(parsed);
    if (step > (isOpening ? LABELLED_STEP_EMS : STEP_EMS) || line.tokens[0]?.kind === 'earlierLabel') break;
    // A vital sign is no result, but its range is its own.
    if (
      kind === 'prose' &&
      fields.values.some(({ role, token }) => role === 'result' && token.gap === 'cell')
    )
      break;
    const isListed = fields.ranges.length > 0 && kind !== 'prose' && kind !== 'biomarker';
    const isBare =
      needsRange &&
      (kind === 'none' || kind === 'qualifier') &&
      !line.data.some(isLabel) &&
      isBrief(line.tokens);
    const isDetail =
      isOpening || givesUnit(parsed, row) || isInColumn(parsed, row) || (isListed && (isListOpen || isBare));
    if (isDetail) details.push(parsed);
    else if (kind === 'prose' && line.left < row.line.right && index > labelledAt) break;
    isListOpen = isOpening || (isListOpen && isDetail);
    last = parsed;
  }
  return details;
}

/**
 * How many of the lines between two rows belong to the upper one. All do, unless the cells are centred on their
 * rows, which shows as a wider gap among the lines, or as lines above the upper row.
 */
function shareOfUpper(
  upper: ParsedLine,
  between: readonly ParsedLine[],
  lower: ParsedLine,
  linesAboveUpper: number,
): number {
  const lines = [upper, ...between, lower].map(({ line }) => line);
  const gaps = lines.slice(1).map((line, index) => emsBelow(lines[index] ?? line, line));
  const widest = Math.max(...gaps);
  if (widest > 1.15 * (gaps.at(-1) ?? 0)) return gaps.lastIndexOf(widest);
  const isEven = widest < 1.15 * Math.min(...gaps);
  return isEven && linesAboveUpper > 0 ? linesAboveUpper : between.length;
}

/** Whether the last of the lines between two rows is the lower row's only range, set a little high. */
function isOnlyRangeOf(lower: ParsedLine, last: ParsedLine): boolean {
  const isPlain =
    last.fields.ranges.length === 1 && last.fields.ranges.every(({ qualifier }) => qualifier.length === 0);
  return isPlain && lower.fields.ranges.length === 0 && emsBelow(last.line, lower.line) < 1;
}

/** For each anchor, the other lines that hold its ranges or its unit. */
export function gatherDetails(
  anchors: readonly Anchor[],
  parsedLines: readonly ParsedLine[],
): ParsedLine[][] {
  const linesFrom = (start: number, end?: number): ParsedLine[] =>
    parsedLines.slice(start, end).filter(saysAnything);
  let above = linesFrom(0, anchors[0]?.at ?? 0);
  return anchors.map(({ at, titleAt, result }, index) => {
    const inBlock = titleAt > at ? linesFrom(titleAt, titleAt + 1) : linesFrom(titleAt, at);
    const higher = above.filter((parsed) => !inBlock.includes(parsed)).reverse();
    const nearest = higher.findIndex((parsed) => !isInColumn(parsed, result));
    const centred = detailsAmong(nearest < 0 ? higher : higher.slice(0, nearest), result).reverse();

    const next = anchors[index + 1];
    const between = linesFrom(Math.max(at, titleAt) + 1, next && Math.min(next.at, next.titleAt));
    const lower = next && parsedLines[Math.min(next.at, next.titleAt)];
    const last = between.at(-1);
    let share = between.length;
    if (next && lower && last && isInColumn(last, next.result)) {
      const hasRange =
        between.length > 1 || [result, ...centred].some(({ fields }) => fields.ranges.length > 0);
      share =
        hasRange && isOnlyRangeOf(next.result, last)
          ? share - 1
          : shareOfUpper(result, between, lower, centred.length);
    }
    above = between.slice(share);
    return [
      ...centred,
      ...inBlock.filter(({ kind }) => kind !== 'prose'),
      ...detailsAmong(between.slice(0, share), result),
    ];
  });
}
