import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import { isLabel, isLimit, isNumeric, keyOfTokens, textOf, type Token } from '../tokens/token';
import { PAPERWORK, RESTATEMENT } from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { NOT_DONE } from '../vocabulary/resultWords';
import { partsOf } from './lineParts';
import { type Line, linesOf } from './lines';

/** How far left of its tests' names a panel's headings may start. */
const INDENT_EMS = 2.5;
const MOST_PANELS = 5;
const NARROWEST_CARD_EMS = 12;

function isMeasured(data: readonly Token[]): boolean {
  const [value, ...rest] = data.filter((token) => isNumeric(token) || token.kind === 'unit');
  return value?.kind === 'number' && rest.some(isLimit);
}

function startsSecondRow({ label, data }: Line, index: number): boolean {
  if (data[index]?.kind !== 'word' && !isLabel(data[index])) return false;
  const [before, rest] = [data.slice(0, index), data.slice(index)];
  if (isLabel(rest[0])) {
    const isFilled =
      rest[1] !== undefined && rest[1].gap !== 'cell' && (rest[1].key === ':' || isNumeric(rest[1]));
    return isFilled && rest.length > 2 && before.length > 2 && before[0]?.kind === rest[0]?.kind;
  }
  const second = partsOf(rest);
  if (label.length === 0 && !isMeasured(second.data)) return false;
  const key = keyOfTokens(second.label);
  const isOneCell = second.label.every((token, place) => place === 0 || token.gap !== 'cell');
  if (
    second.data.length === 0 ||
    !isOneCell ||
    isQualifier(key) ||
    [RESTATEMENT, PAPERWORK, NOT_DONE].some((other) => other.test(key))
  )
    return false;
  return (isMeasured(before) && isMeasured(second.data)) || isBiomarkerName(textOf(second.label));
}

/** Cards side by side start with a line of names, each perhaps with a code in its corner. */
function secondTitleOf({ cells, data }: Line): Token | undefined {
  if (cells.length < 2 || data.length > 0) return undefined;
  const titles = cells.filter((cell) => isBiomarkerName(textOf(cell)));
  const codes = cells.filter((cell, index) => index % 2 === 1 && cell.length === 1 && !titles.includes(cell));
  const haveCodes = codes.length === titles.length && cells.length === 2 * titles.length;
  return haveCodes || titles.length === cells.length ? titles[1]?.[0] : undefined;
}

function startsAt([first]: readonly Token[], edge: number, { em }: Line): boolean {
  return first !== undefined && Math.abs(first.left - edge) < em / 2;
}

/**
 * Where a page's second column of cards starts: names and labels such as "Range" line up there, as they do in the
 * first. This holds where a wrapped name has put the cards out of step.
 */
function cardEdgeOf(lines: readonly Line[]): number | undefined {
  const labels = lines.flatMap(({ data }) =>
    data.filter(({ kind, gap }) => kind.endsWith('Label') && gap === 'cell'),
  );
  const isRightOf = (label: Token, other: Token): boolean =>
    label.kind === other.kind && label.left - other.left > NARROWEST_CARD_EMS * (other.bottom - other.top);
  const isUnderName = ({ left }: Token): boolean =>
    lines.some((line) =>
      line.cells.some((cell) => startsAt(cell, left, line) && isBiomarkerName(textOf(cell))),
    );
  const places = [
    ...new Map(labels.map((label) => [`${label.kind} ${Math.round(label.left)}`, label])).values(),
  ];
  return places
    .sort((a, b) => a.left - b.left)
    .find(
      (label) =>
        places.some((other) => isRightOf(label, other) && (other.key === label.key || isUnderName(other))) &&
        isUnderName(label),
    )?.left;
}

/** Where a second row or card starts on a line that already has one. */
function gutterOf(line: Line, cardEdge: number | undefined): number | null {
  if (cardEdge !== undefined && line.cells.some((cell) => startsAt(cell, cardEdge, line))) return cardEdge;
  const { data } = line;
  const start =
    secondTitleOf(line) ??
    data.find((token, index) => index > 0 && token.gap === 'cell' && startsSecondRow(line, index));
  return start?.left ?? null;
}

function firstCellPast(line: Line, gutter: number): readonly Token[] | undefined {
  return line.cells.find((cell) => cell.some(({ right }) => right > gutter));
}

function crosses(line: Line, gutter: number): boolean {
  return (firstCellPast(line, gutter)?.[0]?.left ?? Infinity) < gutter - INDENT_EMS * line.em;
}

/** A row of a full-width table, which happens to have a gap where the gutter is. */
function readsAcross(line: Line, gutter: number): boolean {
  const first = firstCellPast(line, gutter)?.[0];
  if (!first || line.label.length === 0 || first === line.tokens[0]) return false;
  const isComplete = line.data.some((token) => token.right < gutter && isLimit(token));
  return !isComplete && (isNumeric(first) || first.kind === 'unit');
}

/** The last line, going up or down from `start`, that the gutter divides. */
function bandEnd(
  lines: readonly Line[],
  start: number,
  step: 1 | -1,
  gutter: number,
  cardEdge?: number,
): number {
  let end = start;
  let isInterrupted = false;
  for (let index = start + step; ; index += step) {
    const line = lines[index];
    if (!line || crosses(line, gutter)) return end;
    const isPaired = Math.abs((gutterOf(line, cardEdge) ?? Infinity) - gutter) < INDENT_EMS * line.em;
    isInterrupted = !isPaired && (isInterrupted || readsAcross(line, gutter));
    if (!isInterrupted) end = index;
  }
}

function halves(band: readonly Line[], gutter: number): Line[][] {
  const page = band[0]?.page;
  if (!page) return [];
  return [false, true].map((isRight) => {
    const words = band.flatMap((line) => {
      const edge = firstCellPast(line, gutter)?.[0]?.left ?? Infinity;
      return line.words.filter((word) => word.x + word.width > edge === isRight);
    });
    return linesOf(page, words);
  });
}

/** A page's lines in reading order: where tables or cards stand side by side, all of the left one comes first. */
export function unfoldPanels(lines: readonly Line[], panelsToTheLeft = 0): Line[] {
  const unfolded: Line[] = [];
  const cardEdge = cardEdgeOf(lines);
  let rest = lines;
  while (panelsToTheLeft < MOST_PANELS) {
    const paired = rest.find((line) => gutterOf(line, cardEdge) !== null);
    const gutter = paired ? gutterOf(paired, cardEdge) : null;
    if (!paired || gutter === null) break;
    const top = bandEnd(rest, rest.indexOf(paired), -1, gutter, cardEdge);
    const bottom = bandEnd(rest, rest.indexOf(paired), 1, gutter, cardEdge);
    const [left = [], right = []] = halves(rest.slice(top, bottom + 1), gutter);
    unfolded.push(...rest.slice(0, top), ...left, ...unfoldPanels(right, panelsToTheLeft + 1));
    rest = rest.slice(bottom + 1);
  }
  return [...unfolded, ...rest];
}
