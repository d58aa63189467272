import { randomUUID } from 'node:crypto';

import { biomarkerSchema, rangeLabel } from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';
import { foldText, formatDate } from '@steadwell/domain/text';
import type { ReportRow } from '@steadwell/lab-reader';

import { testOf } from '../draft/doubts';
import { type Draft, type EmptyPage, newRow, type Row, UNREVIEWED } from '../draft/draft';
import { datesOf, type UploadedPage } from './splitReports';

const printedFactsSchema = biomarkerSchema.omit({
  id: true,
  labResultId: true,
  name: true,
  critical: true,
  explanation: true,
  note: true,
  standard: true,
  analyte: true,
});

export const PROBLEM_WORDS: Readonly<Record<NonNullable<UploadedPage['problem']>, string>> = {
  blurred: 'The photo is too blurred.',
  too_small: 'The print is too small.',
  unknown_script: 'It is in a script that we can’t read.',
  unreadable: 'Its file could not be opened.',
};

function rowFrom(read: ReportRow, page: number): Row {
  const earlierColumns = read.earlier.map(({ date, value, comparator }) => ({
    sampleDate: date,
    value,
    comparator,
  }));
  const printed = printedFactsSchema.parse({
    ...read,
    timing: read.timing ?? undefined,
    ...(earlierColumns.length > 0 && { earlierColumns }),
  });
  const { printedName, unit, code, box } = read;
  const columnReasons = read.earlier
    .filter(({ needsCheck }) => needsCheck)
    .map(({ date, value }) => `Check the earlier column of ${formatDate(date)}, which was read as ${value}.`);
  return {
    ...newRow(randomUUID(), printed),
    needsCheck: read.needsCheck || columnReasons.length > 0,
    checkReasons: [...read.checkReasons, ...columnReasons],
    source: { page, box },
    asRead: { printedName, unit, code },
  };
}

/** Overlapping photos print a result twice. The surer copy stays, and the other can be restored. */
function withoutRepeats(rows: readonly Row[]): Row[] {
  const resultOf = ({ facts }: Row): string =>
    [testOf(facts), facts.comparator, facts.value, foldText(facts.text ?? ''), foldText(facts.unit)].join(
      '|',
    );
  const faults = (row: Row): number => 2 * Number(rangeLabel(row.facts) === null) + Number(row.needsCheck);
  const best = new Map<string, Row>();
  for (const row of rows) {
    const rival = best.get(resultOf(row));
    if (!rival || faults(row) < faults(rival)) best.set(resultOf(row), row);
  }
  return rows.map((row) => ({ ...row, removed: best.get(resultOf(row))?.source?.page !== row.source?.page }));
}

function emptyPagesOf(pages: readonly UploadedPage[], documentIds: readonly string[]): EmptyPage[] {
  return pages.flatMap(({ fileIndex, rows, problem, isPicture }, index) => {
    if (rows.length > 0 && problem === null) return [];
    const page = index + 1;
    const headline =
      rows.length > 0 ? `Results may be missing from page ${page}.` : `Nothing was read from page ${page}.`;
    const fileHasRows = pages.some((other) => other.fileIndex === fileIndex && other.rows.length > 0);
    return {
      page,
      documentId: documentIds[fileIndex],
      message: problem === null ? headline : `${headline} ${PROBLEM_WORDS[problem]}`,
      isLikelyProse: problem === null && !isPicture && fileHasRows,
    };
  });
}

function printedPatientOf(pages: readonly UploadedPage[]): Draft['printedPatients'] {
  return [...new Map(pages.map(({ patient }) => [JSON.stringify(patient), patient])).values()];
}

type Dating = Pick<Draft, 'sampleDate' | 'printedDate' | 'undated'>;

/** While the date is in doubt the latest possible one stands in, so that nothing passes for history. */
export function datingOf(
  pages: readonly UploadedPage[],
  typed: CalendarDate | null | undefined,
  uploadDate: CalendarDate,
): Dating {
  const choices = datesOf(pages);
  const latest = choices.at(-1);
  if (typed)
    return {
      sampleDate: typed,
      printedDate: choices.includes(typed) ? typed : (latest ?? null),
      undated: undefined,
    };
  if (latest && choices.length === 1) return { sampleDate: latest, printedDate: latest, undated: undefined };
  return { sampleDate: latest ?? uploadDate, printedDate: null, undated: { choices } };
}

/** The rows of one report as they were read. Its texts are still to be drafted. */
export function firstDraft(
  pages: readonly UploadedPage[],
  dating: Dating,
  documentIds: readonly string[],
): Draft {
  return {
    ...UNREVIEWED,
    ...dating,
    printedPatients: printedPatientOf(pages),
    emptyPages: emptyPagesOf(pages, documentIds),
    rows: withoutRepeats(pages.flatMap(({ rows }, index) => rows.map((row) => rowFrom(row, index + 1)))),
  };
}
