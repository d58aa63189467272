import { distance, type Token } from '../tokens/token';
import type { Line } from './lines';

/** Dates that stand in cells of their own, side by side, and not each after its label. */
export function columnDates(line: Line): Token[] {
  if (!line.tokens.some(({ kind }) => kind === 'date')) return [];
  const dated = line.cells.map((cell) =>
    cell.every(({ kind }) => kind !== 'word') ? cell.find(({ kind }) => kind === 'date') : undefined,
  );
  return dated.filter((date) => date !== undefined);
}

/** Whether dates with no heading beside them stand over rows of results. */
export function headsResults(dates: readonly Token[], below: readonly Line[]): boolean {
  const isUnderDate = (token: Token): boolean =>
    token.kind === 'number' && dates.some((date) => distance(date, token) < 0);
  return (
    dates.length > 1 &&
    below.some(({ label, data }) => label.length > 0 && data.filter(isUnderDate).length > 1)
  );
}
