import { type Calendar, DATE_ORDERS, parseDate, sortableDate } from '@steadwell/domain/printed';

import { keyOfTokens, overlaps, type Span, spanOf, type Token } from '../tokens/token';
import { CURRENT_WORD, EARLIER_WORD, HEADING_FILLER, headingRoleOf, LAST_WORD } from '../vocabulary/headings';
import type { Column } from './header';
import type { Line } from './lines';

// Every column that may hold results gets a score from its heading's words and date. The best holds this report's.
// One that scores nearly as well stays a candidate, so that a row with a number in both is marked.

const SCORES = { current: 3, plain: 2, unknownWord: 1, last: 0, earlier: -2 };
const CLEAR_LEAD = 2;
const LONGEST_HEADING_TOKENS = 4;

type Candidate = Column & { readonly score: number };

const mayHoldResults = ({ role }: Column): boolean => role === 'result' || role === 'earlier';

function isUnknown({ kind, key }: Token): boolean {
  return kind === 'word' && /\p{L}{2}/u.test(key) && headingRoleOf(key) === null && !HEADING_FILLER.test(key);
}

function scoreOfWords({ role }: Column, words: readonly Token[]): number {
  const key = words.map((word) => word.key).join(' ');
  const isLast = LAST_WORD.test(key);
  const isEarlier = EARLIER_WORD.test(key) || (role === 'earlier' && !isLast);
  if (CURRENT_WORD.test(key)) return isEarlier ? SCORES.unknownWord : SCORES.current;
  if (isEarlier) return SCORES.earlier;
  if (isLast) return SCORES.last;
  return words.some(isUnknown) ? SCORES.unknownWord : SCORES.plain;
}

/** Which of some dates can be the newest. Samples of one day are in the same order as the days are. */
function newestOf(dates: readonly Token[], { order, sampleDate }: Calendar): Set<Token | undefined> {
  const isSettled = order !== null || dates.every(({ key }) => parseDate(key, null) !== null);
  const newest = (isSettled ? [order] : DATE_ORDERS).flatMap((each) => {
    const days = dates.map(({ key }) => sortableDate(key, each));
    const today = days.find((day) => day === sampleDate) ?? days.toSorted().at(-1);
    const step = Math.sign((days.at(-1) ?? '').localeCompare(days[0] ?? ''));
    return dates.filter((_, index) => days[index] === today && (step === 0 || days[index + step] !== today));
  });
  return new Set(newest);
}

/** The score of the newest date, given what the header's words say. */
function scoreOfDate(
  date: Token,
  dates: readonly Token[],
  named: readonly Column[],
  calendar: Calendar,
): number {
  const heading = named.find((column) => column.score !== undefined && overlaps(column, date));
  if (heading?.role === 'earlier') return heading.score ?? SCORES.earlier;
  const isSampleDate = sortableDate(date.key, calendar.order) === calendar.sampleDate;
  const results = named.filter(({ role, score = 0 }) => role === 'result' && score > SCORES.earlier);
  if (results.some((column) => !overlaps(column, spanOf(dates))))
    return isSampleDate ? SCORES.unknownWord : SCORES.earlier;
  if (results.length > 0 || isSampleDate) return SCORES.current;
  // Today's results have no heading here: dates after "Previous", or a lone one after the ranges, are history.
  const isHistory = named.some(
    ({ role, left }) => left < date.right && (role === 'earlier' || (role === 'range' && dates.length === 1)),
  );
  return isHistory ? SCORES.earlier : SCORES.plain;
}

function withDates(named: readonly Column[], printedDates: readonly Token[], calendar: Calendar): Column[] {
  // A date that stands over the ranges or the units is the last line of the patient's box.
  const dates = printedDates.filter(
    (date) => !named.some((column) => /name|range|unit/.test(column.role) && overlaps(column, date)),
  );
  const newest = newestOf(dates, calendar);
  const dated = dates.map((date): Candidate => ({
    ...spanOf([date]),
    role: 'result',
    day: parseDate(date.key, calendar.order),
    score: newest.has(date) ? scoreOfDate(date, dates, named, calendar) : SCORES.earlier,
  }));
  const isReplaced = (column: Column): boolean =>
    (column.role === 'result' ? [spanOf(dates)] : dates).some((span) => overlaps(column, span));
  return [...named.filter((column) => !isReplaced(column)), ...dated];
}

interface Decision {
  readonly columns: readonly Column[];
  /** Headings that leave open whether the numbers under them are this report's results. */
  readonly contested: readonly Span[];
}

/** Decides which columns of a header hold this report's results, and which hold earlier ones. */
export function chooseResultColumn(
  header: readonly Line[],
  named: readonly Column[],
  dates: readonly Token[],
  calendar: Calendar,
): Decision {
  const cells = header.flatMap((line) => line.cells);
  const unnamed = cells.filter(
    (cell) =>
      cell.length <= LONGEST_HEADING_TOKENS &&
      ![...named, ...dates].some((known) => overlaps(known, spanOf(cell))),
  );
  const isVersion = (cell: readonly Token[]): boolean =>
    [CURRENT_WORD, EARLIER_WORD].some((pattern) => pattern.test(keyOfTokens(cell)));
  const versions = unnamed.filter(isVersion).map((cell): Column => ({ ...spanOf(cell), role: 'result' }));
  const scored = [...named, ...versions].map((column) => {
    const words = cells.flat().filter((token) => overlaps(column, token));
    return mayHoldResults(column) ? { ...column, score: scoreOfWords(column, words) } : column;
  });
  const columns = withDates(scored, dates, calendar);

  const candidates = columns.filter((column): column is Candidate => column.score !== undefined);
  const best = Math.max(...candidates.map(({ score }) => score));
  // After the ranges, "Last" is the result before an unheaded one.
  const isAfterRanges = ({ left }: Span): boolean =>
    named.some((other) => other.role === 'range' && other.left < left);
  const isCurrent = (column: Candidate): boolean =>
    column.score > Math.max(best - CLEAR_LEAD, SCORES.earlier) &&
    !(best === SCORES.last && candidates.length === 1 && isAfterRanges(column));
  const earlier = new Set<Column>(candidates.filter((column) => !isCurrent(column)));
  return {
    columns: columns.map((column) =>
      column.score === undefined ? column : { ...column, role: earlier.has(column) ? 'earlier' : 'result' },
    ),
    contested: [
      ...unnamed.filter((cell) => !isVersion(cell) && cell.some(isUnknown)).map(spanOf),
      ...(best === SCORES.unknownWord ? earlier : []),
    ],
  };
}
