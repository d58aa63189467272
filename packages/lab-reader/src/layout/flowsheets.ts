import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import { type Calendar, parseDate } from '@steadwell/domain/printed';
import { textOf } from '../tokens/token';
import { type Line, linesOf } from './lines';

/** A flowsheet's units and ranges may stand between its names and its first date. */
const MOST_HEAD_LINES = 3;

function namesColumns({ cells, data }: Line): boolean {
  return (
    cells.length > 2 && data.length === 0 && cells.slice(1).every((cell) => isBiomarkerName(textOf(cell)))
  );
}

function dayOf(line: Line | undefined, { order }: Calendar): string | null {
  const first = line?.tokens[0];
  return first?.kind === 'date' ? parseDate(first.key, order ?? 'dayFirst') : null;
}

function rightOf(edge: number, { page, words }: Line): Line[] {
  return linesOf(
    page,
    words.filter(({ x }) => x > edge),
  );
}

/**
 * A flowsheet has a column for each test and a row for each date. Without its first column and all dates but the
 * latest, it is a row of cards.
 */
export function trimFlowsheets(lines: readonly Line[], calendar: Calendar): readonly Line[] {
  const head = lines.findIndex(namesColumns);
  const first = lines.findIndex((line, index) => index > head && dayOf(line, calendar) !== null);
  if (head < 0 || first < 0 || first - head > MOST_HEAD_LINES) return lines;

  let end = first;
  let latest = first;
  for (; dayOf(lines[end], calendar) !== null; end++) {
    if ((dayOf(lines[end], calendar) ?? '') >= (dayOf(lines[latest], calendar) ?? '')) latest = end;
  }
  const edge = lines[latest]?.cells[0]?.at(-1)?.right ?? 0;
  const kept = [...lines.slice(head, first), ...lines.slice(latest, latest + 1)];
  return [
    ...lines.slice(0, head),
    ...kept.flatMap((line) => rightOf(edge, line)),
    ...trimFlowsheets(lines.slice(end), calendar),
  ];
}
