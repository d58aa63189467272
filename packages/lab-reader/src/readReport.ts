import { standardValue } from '@steadwell/catalogue/biomarkers';
import { type Check, generalChecks } from './checks/checks';
import { DOUBTS } from './doubts';
import { ocrChecks } from './checks/ocrChecks';
import { calendarOf } from './facts/calendar';
import { patientSexOf } from './facts/patient';
import { splitRunningText } from './layout/clauses';
import { trimFlowsheets } from './layout/flowsheets';
import { linesOf } from './layout/lines';
import { unfoldPanels } from './layout/panels';
import { resultDateOf, tablesOf } from './layout/tables';
import { tidyWords } from './layout/tidyWords';
import { joinWrappedCells } from './layout/wrappedCells';
import type { Box, Page } from './pages/page';
import type { Report, ReportRow } from './report';
import { referenceText } from './results/chooseRange';
import { figuresIn, interpret, type Result } from './results/interpret';
import { sift } from './results/sift';
import { gatherResults, type PrintedResult } from './rows/printedResults';
import { parseLines } from './rows/parsedLines';
import { spanOf } from './tokens/token';
import { decimalMarkOf } from './values/numbers';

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

function rowOf(result: Result, checks: readonly Check[]): ReportRow {
  const { printed, value, comparator, text, unit, refLow, refHigh, flag, match } = result;
  const doubts = new Set([
    ...result.doubts,
    ...checks.filter(([, fails]) => fails(result)).map(([doubt]) => doubt),
  ]);
  const checkReasons = [...[...doubts].map((doubt) => DOUBTS[doubt]), ...(match?.doubt ? [match.doubt] : [])];
  return {
    printedName: printed.name.printed || UNNAMED,
    value,
    comparator,
    text,
    unit,
    refLow,
    refHigh,
    refText: referenceText(printed),
    flag,
    code: match?.entry.code ?? null,
    standard: match && value !== null ? standardValue(match.entry, value, unit) : null,
    needsCheck: checkReasons.length > 0,
    checkReasons,
    page: printed.parsed.line.page.number,
    box: boxOf(printed),
  };
}

/** Reads the results out of a document's placed words, whether they come from a text layer or from OCR. */
export function readReport(pages: readonly Page[]): Report {
  const linesByPage = pages.map((page) => linesOf(page, tidyWords(page)));
  const calendar = calendarOf(linesByPage.flat());
  const sex = patientSexOf(linesByPage[0] ?? []);

  const lines = linesByPage.flatMap((pageLines) =>
    joinWrappedCells(splitRunningText(unfoldPanels(trimFlowsheets(pageLines, calendar)))),
  );
  const tables = tablesOf(lines, calendar);
  const printed = gatherResults(parseLines(tables));

  const measured = printed.filter(({ unit, ranges }) => unit !== null || ranges.length > 0);
  const decimalMark = decimalMarkOf(measured.flatMap(figuresIn));
  const results = sift(printed.map((result) => interpret(result, { decimalMark, sex })));

  const checks = {
    text: generalChecks(calendar),
    ocr: [
      ...generalChecks(calendar),
      ...ocrChecks(results.filter(({ printed }) => printed.parsed.line.page.source === 'ocr')),
    ],
  };
  return {
    sampleDate: results.length > 0 ? (calendar.sampleDate ?? resultDateOf(tables)) : null,
    rows: results.map((result) => rowOf(result, checks[result.printed.parsed.line.page.source])),
  };
}
