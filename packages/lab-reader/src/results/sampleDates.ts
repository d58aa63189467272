import { DATE_ORDERS, type DateOrder, latestOf, parseDate } from '@steadwell/domain/printed';

import type { SampleCalendar } from '../facts/calendar';
import type { PrintedDate } from '../facts/printedDates';
import type { Line } from '../layout/lines';
import type { Page } from '../pages/page';
import type { ReportPage } from '../report';
import type { PrintedResult } from '../rows/printedResult';

function latestAmong(dates: readonly PrintedDate[], order: DateOrder | null): string | null {
  return latestOf(dates.map(({ token }) => parseDate(token.key, order)));
}

/** All that a cumulative report says of its sample is the date that heads the results. */
function columnDateOf({ parsed, value, words }: PrintedResult): string | null {
  const place = value ?? words[0];
  return (place && parsed.guide.columnAt(place)?.day) ?? null;
}

/**
 * When each result's sample was collected: the date that opens its line or heads its column, or else the last one
 * printed above it on its page, or else its page's, or else that of the result before.
 */
export function sampleDatesOf(
  results: readonly PrintedResult[],
  { collections, order, sampleDate }: SampleCalendar,
): (string | null)[] {
  let inForce = sampleDate;
  let last: Line | undefined;
  return results.map((result) => {
    const { line } = result.parsed;
    const onPage = collections.filter((date) => date.line.page === line.page);
    const from = last?.page === line.page ? last.y : -Infinity;
    const above = onPage.filter((date) => from < date.line.y && date.line.y <= line.y);
    const announced = above.length === 0 && last?.page !== line.page ? onPage : above;
    if (announced.length > 0) inForce = latestAmong(announced, order);
    last = line;
    const own = line.lead.find(({ kind }) => kind === 'date');
    return own ? parseDate(own.key, order) : (columnDateOf(result) ?? inForce);
  });
}

export function datesOfPage(
  page: Page,
  results: readonly PrintedResult[],
  { collections, order }: SampleCalendar,
): Pick<ReportPage, 'sampleDate' | 'sampleDateChoices'> {
  const onPage = collections.filter(({ line }) => line.page === page);
  const sampleDate = latestAmong(onPage, order) ?? latestOf(results.map(columnDateOf));
  const choices = sampleDate === null ? DATE_ORDERS.flatMap((each) => latestAmong(onPage, each) ?? []) : [];
  return { sampleDate, sampleDateChoices: choices.sort() };
}
