import { distance, spanOf, type Token } from '../tokens/token';
import { type Calendar, parseDate, sortableDate } from '../values/dates';
import type { Column } from './header';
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

/** Whether a header's words leave the column under its latest date to this report's results. */
function mayBeCurrent(
  date: Token,
  dates: readonly Token[],
  named: readonly Column[],
  isSampleDate: boolean,
): boolean {
  const results = named.filter(({ role }) => role === 'result');
  if (results.some((column) => distance(column, spanOf(dates)) >= 0)) return false;
  if (named.some((column) => column.role === 'earlier' && distance(column, date) < 0)) return false;
  if (results.length > 0 || isSampleDate) return true;
  // Today's results have no heading here: dates after "Previous", or a lone one after the ranges, are history.
  return !named.some(
    ({ role, left }) => left < date.right && (role === 'earlier' || (role === 'range' && dates.length === 1)),
  );
}

/** Samples of one day are in the same order as the days are. */
function isLastOfDay(days: readonly string[], index: number): boolean {
  const step = Math.sign((days.at(-1) ?? '').localeCompare(days[0] ?? ''));
  return step === 0 || days[index + step] !== days[index];
}

/** Of columns headed by dates, the latest holds this report's results, unless words say that another does. */
export function withDates(
  named: readonly Column[],
  printedDates: readonly Token[],
  { order, sampleDate }: Calendar,
): Column[] {
  // A date that stands over the ranges or the units is the last line of the patient's box.
  const dates = printedDates.filter(
    (date) => !named.some((column) => /name|range|unit/.test(column.role) && distance(column, date) < 0),
  );
  const days = dates.map(({ key }) => sortableDate(key, order));
  const today = days.find((day) => day === sampleDate) ?? days.toSorted().at(-1);
  const dated = dates.map((date, index): Column => {
    const isCurrent =
      days[index] === today &&
      isLastOfDay(days, index) &&
      mayBeCurrent(date, dates, named, today === sampleDate);
    return { ...spanOf([date]), role: isCurrent ? 'result' : 'earlier', day: parseDate(date.key, order) };
  });
  const isReplaced = (column: Column): boolean =>
    (column.role === 'result' ? [spanOf(dates)] : dates).some((span) => distance(column, span) < 0);
  return [...named.filter((column) => !isReplaced(column)), ...dated];
}
