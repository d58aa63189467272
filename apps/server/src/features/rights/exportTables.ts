import { type Biomarker, type LabResult, rangeLabel } from '@steadwell/domain/labs';
import type { OwnValues } from '@steadwell/domain/records';
import type { Version } from '@steadwell/domain/sync';
import { ownValuesOf, SOURCE_LABELS } from '@steadwell/domain/trends';

const BOOKKEEPING = ['userId', 'fieldStamps', 'replacedStamps'];
const NAMED_REFERENCES: Readonly<Record<string, string>> = { goalId: 'goal', planItemId: 'planItem' };

/** A record as a row for people to read: it names its goal and plan item, and its id comes last. */
export function readableRow(
  { id, updatedAt, ...fields }: Version,
  titles: ReadonlyMap<unknown, string>,
): object {
  const cells = Object.entries(fields).flatMap(([field, value]): unknown[][] => {
    if (BOOKKEEPING.includes(field)) return [];
    return Object.hasOwn(NAMED_REFERENCES, field)
      ? [[NAMED_REFERENCES[field], titles.get(value)]]
      : [[field, value]];
  });
  return { ...Object.fromEntries(cells), updatedAt, id };
}

function labValueRow(sampleDate: string, row: Biomarker): object {
  const { name, comparator, value, text, unit, refLow, refHigh, timing, flag, explanation, code } = row;
  return {
    sampleDate,
    name,
    comparator,
    value: value ?? text,
    unit,
    refLow,
    refHigh,
    printedRange: rangeLabel(row),
    timing,
    flag,
    explanation,
    code,
  };
}

export function labValueRows(results: readonly LabResult[], own: readonly OwnValues[]): object[] {
  return [
    ...results.flatMap(({ id: labResultId, sampleDate, fasting, biomarkers = [] }) =>
      biomarkers.map((row) => ({ ...labValueRow(sampleDate, row), fasting, labResultId })),
    ),
    ...ownValuesOf(own, results).map(({ sampleDate, biomarker }) => ({
      ...labValueRow(sampleDate, biomarker),
      source: SOURCE_LABELS.patient,
    })),
  ];
}

export function exportReadme(email: string, madeAt: Date, missingFiles: readonly string[]): string {
  const lines = [
    `The Steadwell account of ${email}, as the server held it on ${madeAt.toUTCString()}.`,
    '',
    'documents   Your files, as you added them.',
    'tables      Your records and lab values, for a spreadsheet. Times that end in Z are in UTC.',
    'data        Your records and lab results in full, as JSON, with who opened each result.',
    '',
    'A lab result has values only once a specialist has approved it.',
    'This archive is not encrypted. Keep it somewhere safe.',
    ...(missingFiles.length > 0
      ? ['', 'These files are missing or damaged on the server:', ...missingFiles]
      : []),
  ];
  return `${lines.join('\r\n')}\r\n`;
}
