import { flagLabel, numberLabel, panelOf, referenceOf } from '../labs';
import { SOURCE_LABELS, type TrendPoint } from '../trends';

type Cell = string | null | undefined;

function numberCell(value: number | null | undefined, decimals?: number): Cell {
  return typeof value === 'number' ? numberLabel(value, decimals) : null;
}

const COLUMNS: Readonly<Record<string, (row: TrendPoint['biomarker'], point: TrendPoint) => Cell>> = {
  'Sample date': (_, { sampleDate }) => sampleDate,
  Test: ({ name }) => name,
  'Printed name': ({ printedName }) => printedName,
  Panel: panelOf,
  Comparator: ({ comparator }) => comparator,
  Value: ({ value, text, printedDecimals }) => numberCell(value, printedDecimals?.value) ?? text,
  Unit: ({ unit }) => unit,
  'Range low': ({ refLow, printedDecimals }) => numberCell(refLow, printedDecimals?.refLow),
  'Range high': ({ refHigh, printedDecimals }) => numberCell(refHigh, printedDecimals?.refHigh),
  'Printed range': ({ refText }) => refText,
  Flag: flagLabel,
  'Standard value': ({ standard }) => numberCell(standard?.value),
  'Standard unit': ({ standard }) => standard?.unit,
  LOINC: ({ code }) => code,
  'LOINC name': ({ analyte }) => analyte?.loincName,
  Fasting: (_, { fasting }) => fasting?.toString(),
  Report: (_, { labResultId }) => labResultId && referenceOf(labResultId),
  Timing: (_, { timing }) => timing,
  Source: (_, { source }) => SOURCE_LABELS[source],
};

/** A row of headings, then each point as it was printed. */
export function resultsTable(points: readonly TrendPoint[]): Cell[][] {
  const rows = points.map((point) => Object.values(COLUMNS).map((cellOf) => cellOf(point.biomarker, point)));
  return [Object.keys(COLUMNS), ...rows];
}
