import { standardValue } from '@steadwell/catalogue/biomarkers';
import { type DateOrder, latestOf, decimalsOf } from '@steadwell/domain/printed';

import { doubtsAbout } from './checks/doubtsAbout';
import { type Doubt, DOUBTS } from './doubts';
import type { Box, Page } from './pages/page';
import type { Report, ReportPage, ReportRow } from './report';
import { referenceText } from './results/chooseRange';
import { earlierValuesOf } from './results/earlier';
import { findResults } from './results/findResults';
import type { Result } from './results/interpret';
import { datesOfPage } from './results/sampleDates';
import type { KnownPatient } from './results/subject';
import { timingsOf } from './results/timings';
import type { PrintedResult } from './rows/printedResult';
import { spanOf } from './tokens/token';

const UNNAMED = 'Unnamed result';

function boxOf({ name, value, words, unit, ranges, referenceWords, flags, parsed }: PrintedResult): Box {
  const { page, y, em } = parsed.line;
  const limits = ranges.map((range) => range.limits);
  // A name that lies far below its value is at the foot of the page before.
  const ownName = name.tokens.filter(({ top }) => top < y + 4 * em);
  const tokens = [...ownName, value, ...words, unit, ...limits, ...referenceWords, ...flags].filter(
    (token) => token !== null,
  );
  const fraction = (length: number, whole: number): number => Math.min(1, Math.max(0, length / whole));
  const rounded = (share: number): number => Math.round(share * 10_000) / 10_000;
  const span = spanOf(tokens);
  const [left, right] = [fraction(span.left, page.width), fraction(span.right, page.width)];
  const top = fraction(Math.min(...tokens.map((token) => token.top)), page.height);
  const bottom = fraction(Math.max(...tokens.map((token) => token.bottom)), page.height);
  return { x: rounded(left), y: rounded(top), width: rounded(right - left), height: rounded(bottom - top) };
}

function printedDecimals({
  printed,
  range,
  refLow,
  refHigh,
  decimalMark,
}: Result): ReportRow['printedDecimals'] {
  const limits = range?.limits.figures ?? [];
  const count = (figure = ''): number => decimalsOf(figure, decimalMark);
  return {
    value: printed.value ? count(printed.value.figures[0]) : undefined,
    refLow: refLow === null ? undefined : count(limits[0]),
    refHigh: refHigh === null ? undefined : count(limits.at(-1)),
  };
}

function rowOf(
  result: Result,
  doubts: readonly Doubt[],
  timing: string | null,
  order: DateOrder | null,
): ReportRow {
  const { printed, value, comparator, text, unit, refLow, refHigh, flag, match, sampleDate } = result;
  const checkReasons = [...doubts.map((doubt) => DOUBTS[doubt]), ...(match?.doubt ? [match.doubt] : [])];
  return {
    printedName: printed.name.printed || UNNAMED,
    value,
    comparator,
    text,
    unit,
    refLow,
    refHigh,
    refLowStrict: result.refLowStrict,
    refHighStrict: result.refHighStrict,
    printedDecimals: printedDecimals(result),
    refText: referenceText(printed),
    flag,
    code: match?.entry.code ?? null,
    standard: match && value !== null ? standardValue(match.entry, value, unit) : null,
    sampleDate,
    timing,
    earlier: earlierValuesOf(result, order),
    needsCheck: checkReasons.length > 0,
    checkReasons,
    page: printed.parsed.line.page.number,
    box: boxOf(printed),
  };
}

/**
 * Reads the results out of a document's placed words, whether they come from a text layer or from OCR. What is known
 * of the patient settles which of several printed ranges applies.
 */
export function readReport(pages: readonly Page[], known?: KnownPatient): Report {
  const { calendar, patient, results } = findResults(pages, known);
  const doubts = doubtsAbout(results, calendar);
  const timings = timingsOf(results);
  const outcomes = pages.map((page): ReportPage => {
    const printed = results.map((result) => result.printed).filter(({ parsed }) => parsed.line.page === page);
    return { number: page.number, ...datesOfPage(page, printed, calendar), problem: page.problem ?? null };
  });
  return {
    sampleDate:
      results.length > 0 ? (calendar.sampleDate ?? latestOf(outcomes.map((page) => page.sampleDate))) : null,
    patient,
    pages: outcomes,
    rows: results.map((result, index) =>
      rowOf(result, doubts[index] ?? [], timings[index] ?? null, calendar.order),
    ),
  };
}
