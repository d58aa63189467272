import { isRising } from '@steadwell/domain/printed';

import { distance, isLimit, isNumeric, keyOfTokens, spanOf, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { findingOf } from '../vocabulary/resultWords';
import { emsBelow, type Line, lineOf } from './lines';

const WIDEST_LEADING_EMS = 1.7;

/** How the first half of a range, a unit or "Not detected" can end. */
const MAY_GO_ON = /\d ?(?:-|to|a|bis)$|\/\S*(?: sq)?$|(?:^| )mm\b|: [<>]=?$|^(?:no[nt]?|nao|nicht)-?$/;

type Cell = readonly Token[];

function isWholeRow({ data }: Line): boolean {
  return data.some(isLimit) && data.some(({ kind }) => kind === 'number');
}

function mayGoOn(cell: Cell, below: Line): boolean {
  if (cell.at(-1)?.kind !== 'number') return MAY_GO_ON.test(keyOfTokens(cell));
  return below.cells.some(([first, second]) => first?.key === '-' && second?.kind === 'number');
}

function withCells(line: Line, cells: readonly Cell[]): Line {
  const tokens = cells.toSorted((a, b) => spanOf(a).left - spanOf(b).left).flat();
  return { ...lineOf(line.page, line.words, tokens), y: line.y };
}

function wordsOf({ words }: Line, cell: Cell): Line['words'] {
  return words.filter(
    ({ x, width }) => distance({ left: x + width / 2, right: x + width / 2 }, spanOf(cell)) <= 0,
  );
}

/** In a row with no other value, or with another range, "48 -" is a result flagged as low. */
function mayBeRangeOf(others: readonly Token[], { figures: [low = '', high = low] }: Token): boolean {
  return (
    isRising(low, high) &&
    (others.length === 0 || others.some(isNumeric)) &&
    others.every(({ kind }) => kind !== 'range')
  );
}

/** Whether the two halves of a cell make one unit, range or finding, given the rest of their row. */
function readsAsOne(whole: Cell, others: readonly Token[], upper: Line, lower: Line): boolean {
  const broken = whole.find(({ top, bottom }) => top < upper.y && bottom > lower.y);
  if (!broken) return !whole.some(isNumeric) && findingOf(keyOfTokens(whole)) === 'absent';
  return broken.kind === 'unit' || (isNumeric(broken) && mayBeRangeOf(others, broken));
}

/** Joins a cell of the first line with its second half in the last, on the line that has their row's numbers. */
function joinCell(cell: Cell, lines: readonly Line[]): Line[] | null {
  const [upper, lower] = [lines[0], lines.at(-1)];
  if (!upper || !lower || upper === lower || emsBelow(upper, lower) > WIDEST_LEADING_EMS) return null;
  const rest = lower.cells.find((other) => distance(spanOf(other), spanOf(cell)) < 0);
  if (!rest) return null;
  const othersOn = ({ cells }: Line): Cell[] =>
    cells.filter(([first]) => first !== cell[0] && first !== rest[0]);
  const rows = lines.filter((line) =>
    line.data.some((token) => isNumeric(token) && !cell.includes(token) && !rest.includes(token)),
  );
  const row = rows[0] ?? lines.at(-2);
  const isUpperOwnRow = row !== lower || (isNumeric(cell[0]) && upper.label.length > 0);
  if (!row || (rows.includes(lower) && isUpperOwnRow)) return null;

  const whole = tokenize([...wordsOf(upper, cell), ...wordsOf(lower, rest)]);
  if (!readsAsOne(whole, othersOn(row).flat(), upper, lower)) return null;
  return lines.map((line) => withCells(line, line === row ? [...othersOn(line), whole] : othersOn(line)));
}

/** Puts together the ranges, units and findings that a narrow column has broken over two lines. */
export function joinWrappedCells(pageLines: readonly Line[]): Line[] {
  const lines = [...pageLines];
  for (const [index, line] of lines.entries()) {
    const below = lines[index + 1];
    if (!below || line.isClause || (isWholeRow(line) && isWholeRow(below))) continue;
    for (const cell of line.cells.filter((each) => mayGoOn(each, below))) {
      const joined =
        joinCell(cell, lines.slice(index, index + 2)) ?? joinCell(cell, lines.slice(index, index + 3));
      if (joined) lines.splice(index, joined.length, ...joined);
    }
  }
  return lines.filter(({ tokens }) => tokens.length > 0);
}
