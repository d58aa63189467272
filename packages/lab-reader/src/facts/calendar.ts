import {
  type Calendar,
  DATE_ORDERS,
  type DateOrder,
  evidentOrder,
  latestOf,
  parseDate,
} from '@steadwell/domain/printed';
import { DAY_MS } from '@steadwell/domain/time';

import { casedText } from '../layout/letterCase';
import type { Line } from '../layout/lines';
import { isLimit, keyOfTokens } from '../tokens/token';
import { containing } from '../vocabulary/phrases';
import { type PrintedDate, printedDates, SAMPLE_EVENTS } from './printedDates';

/** A calendar with the printed dates that say when a sample was collected. */
export interface SampleCalendar extends Calendar {
  readonly collections: readonly PrintedDate[];
}

const AMERICAN_ADDRESS =
  /\b(?!(?:ID|NO|NR|OP|IP|MR|UR)\b)[A-Z]{2},? \d{5}(?:-\d{4})?\b|\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}-\d{3}-\d{4}|\b(?:CLIA|NPI)\b/;
const NOT_AMERICAN = containing(`
  haem[a-z]+, nhs, fecha, data, datum, tarihi?, resultats?, resultados?, risultat[oi], prelev[a-z]+, ergebnis, cumm,
  pathology, nabl, sgpt, sesso, sex[eo], pa[cz]iente
`);

/** A sample is collected, received and reported within days, which one of the two orders may bear out. */
function closerOrder(dates: readonly PrintedDate[]): DateOrder | null {
  const [dayFirst = false, monthFirst = false] = DATE_ORDERS.map((order) => {
    const times = [...new Set(dates.map(({ token }) => Date.parse(parseDate(token.key, order) ?? '')))];
    return times
      .sort((a, b) => a - b)
      .some((time, index) => time - (times[index - 1] ?? -Infinity) < 14 * DAY_MS);
  });
  if (dayFirst === monthFirst) return null;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

function orderOf(dates: readonly PrintedDate[], lines: readonly Line[]): DateOrder | null {
  const evident = dates.map(({ token }) => evidentOrder(token.key)).find((order) => order !== null);
  const order = evident ?? closerOrder(dates);
  if (order !== null || dates.every(({ token }) => parseDate(token.key, null) !== null)) return order;
  if (lines.some(({ tokens, page }) => AMERICAN_ADDRESS.test(casedText(tokens, page)))) return 'monthFirst';
  return lines.some(({ tokens }) => NOT_AMERICAN.test(keyOfTokens(tokens))) ? 'dayFirst' : null;
}

/** A practice's printout labels no date, and opens each row with its own. */
function datesOfRows(lines: readonly Line[]): PrintedDate[] {
  return lines
    .filter(({ data }) => data.some(isLimit))
    .flatMap((line) =>
      line.lead.flatMap((token) => (token.kind === 'date' ? { token, line, event: null } : [])),
    );
}

export function calendarOf(lines: readonly Line[]): SampleCalendar {
  const dates = printedDates(lines);
  const order = orderOf(dates, lines);
  const labelled = SAMPLE_EVENTS.map((wanted) => dates.filter(({ event }) => event === wanted));
  const collections = labelled.find((found) => found.length > 0) ?? datesOfRows(lines);
  return {
    order,
    collections,
    sampleDate: latestOf(collections.map(({ token }) => parseDate(token.key, order))),
  };
}
