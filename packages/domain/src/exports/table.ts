import { type Biomarker, flagLabel, type LabResult, panelOf, referenceOf } from '../labs';
import { readyInOrder } from '../trends';

type Cell = string | number | null | undefined;

const COLUMNS: Readonly<Record<string, (row: Biomarker, result: LabResult) => Cell>> = {
  'Sample date': (_, { sampleDate }) => sampleDate,
  Test: ({ name }) => name,
  'Printed name': ({ printedName }) => printedName,
  Panel: panelOf,
  Comparator: ({ comparator }) => comparator,
  Value: ({ value, text }) => value ?? text,
  Unit: ({ unit }) => unit,
  'Range low': ({ refLow }) => refLow,
  'Range high': ({ refHigh }) => refHigh,
  'Printed range': ({ refText }) => refText,
  Flag: flagLabel,
  'Standard value': ({ standard }) => standard?.value,
  'Standard unit': ({ standard }) => standard?.unit,
  LOINC: ({ code }) => code,
  'LOINC name': ({ analyte }) => analyte?.loincName,
  Fasting: (_, { fasting }) => (fasting === null ? null : String(fasting)),
  Report: (_, { id }) => referenceOf(id),
};

/** A row of headings, then every approved result as it was printed, oldest first. */
export function resultsTable(results: readonly LabResult[]): Cell[][] {
  const rows = readyInOrder(results).flatMap((result) =>
    (result.biomarkers ?? []).map((row) => Object.values(COLUMNS).map((cellOf) => cellOf(row, result))),
  );
  return [Object.keys(COLUMNS), ...rows];
}
