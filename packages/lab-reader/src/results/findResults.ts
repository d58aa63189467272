import { decimalMarkOf } from '@steadwell/domain/printed';

import { calendarOf, type SampleCalendar } from '../facts/calendar';
import { type PrintedPatient, printedPatientOf } from '../facts/patient';
import { splitRunningText } from '../layout/clauses';
import { trimFlowsheets } from '../layout/flowsheets';
import { linesOf } from '../layout/lines';
import { unfoldPanels } from '../layout/panels';
import { withoutSiteCodes } from '../layout/siteCodes';
import { tablesOf } from '../layout/tables';
import { tidyWords } from '../layout/tidyWords';
import { joinWrappedCells } from '../layout/wrappedCells';
import type { Page } from '../pages/page';
import { type ParsedLine, parseLines } from '../rows/parsedLines';
import { gatherResults } from '../rows/printedResults';
import { keyOfTokens } from '../tokens/token';
import { NOT_FROM_A_PATIENT } from '../vocabulary/notTests';
import { figuresIn, interpret, type Result } from './interpret';
import { sampleDatesOf } from './sampleDates';
import { sift } from './sift';
import { type KnownPatient, subjectOf } from './subject';

export interface Findings {
  readonly calendar: SampleCalendar;
  readonly patient: PrintedPatient;
  readonly parsedLines: readonly ParsedLine[];
  readonly results: readonly Result[];
}

/** Water is tested for calcium, iron and pH too. A comment on a patient's lead level may mention it once. */
function isOfNoPatient(
  { sex, birthYear, ageYears }: PrintedPatient,
  parsedLines: readonly ParsedLine[],
): boolean {
  if ((sex ?? birthYear ?? ageYears) !== null) return false;
  const signs = parsedLines
    .filter(({ kind }) => kind !== 'prose')
    .flatMap(({ line }) => keyOfTokens(line.tokens).match(NOT_FROM_A_PATIENT) ?? []);
  return new Set(signs).size > 1;
}

/** In a script that OCR can't read, only a Latin abbreviation can name a test. Two letters may be chance. */
function isLegiblyNamed({ printed, match }: Result): boolean {
  if (printed.parsed.line.page.problem !== 'unknown_script') return true;
  return match?.certainty === 'exact' && match.unitFits && /[A-Za-z]{3}|\(\w+\)/.test(printed.name.printed);
}

/** From placed words to results that are not yet checked. */
export function findResults(pages: readonly Page[], known?: KnownPatient): Findings {
  const linesByPage = pages.map((page) => linesOf(page, tidyWords(page)));
  const calendar = calendarOf(linesByPage.flat());
  const patient = printedPatientOf(linesByPage[0] ?? []);

  const lines = linesByPage.flatMap((pageLines) =>
    joinWrappedCells(splitRunningText(withoutSiteCodes(unfoldPanels(trimFlowsheets(pageLines, calendar))))),
  );
  const parsedLines = parseLines(tablesOf(lines, calendar));
  const printed = gatherResults(parsedLines);

  const measured = printed.filter(({ unit, ranges }) => unit !== null || ranges.length > 0);
  const decimalMark = decimalMarkOf(measured.flatMap(figuresIn));
  const dates = sampleDatesOf(printed, calendar);
  const candidates = printed.map((result, index) => {
    const sampleDate = dates[index] ?? null;
    return interpret(result, { decimalMark, sampleDate, subject: subjectOf(patient, sampleDate, known) });
  });
  return {
    calendar,
    patient,
    parsedLines,
    results: isOfNoPatient(patient, parsedLines) ? [] : sift(candidates.filter(isLegiblyNamed)),
  };
}
