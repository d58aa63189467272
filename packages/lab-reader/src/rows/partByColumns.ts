import { isBiomarkerName } from '../catalogue';
import type { Guide } from '../layout/guide';
import type { Line } from '../layout/lines';
import { textOf } from '../tokens/token';

/** In a table of clotting times, "Patient value" names a row. */
function withPatientAsLabel(line: Line, guide: Guide): Line {
  const { label, data } = line;
  const [first] = data;
  if (label.length > 0 || !first?.key.startsWith('patient') || !guide.isUnder('name', first)) return line;
  return { ...line, label: [first], data: data.slice(1) };
}

/** In a table, a bare number that ends some words outside the results is one of them: "Cobas 8000". */
function withNumberInLabel(line: Line, guide: Guide): Line {
  const { label, data } = line;
  const [number] = data;
  if (data.length > 1 || number?.kind !== 'number' || number.gap !== 'space' || !guide.hasColumns)
    return line;
  if (guide.roleAt(number) === 'result' || isBiomarkerName(textOf(label))) return line;
  return { ...line, label: [...label, number], data: [] };
}

/** In the column of ranges, a range is data whatever words come before it: "Supine 2.8 - 39.9". */
function withRangeInData(line: Line, guide: Guide): Line {
  const { label, data } = line;
  const at = data.length > 0 ? -1 : label.findIndex(({ kind }) => kind === 'range');
  const cellStart = at > 0 ? label.slice(0, at).findLast(({ gap }) => gap === 'cell') : undefined;
  if (!cellStart || guide.roleAt(cellStart) !== 'range') return line;
  return { ...line, label: label.slice(0, at), data: label.slice(at) };
}

/** Moves the border between a line's label and its data to where the table's columns show it to be. */
export function partByColumns(line: Line, guide: Guide): Line {
  return withRangeInData(withPatientAsLabel(withNumberInLabel(line, guide), guide), guide);
}
