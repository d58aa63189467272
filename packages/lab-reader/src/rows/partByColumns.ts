import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import type { Guide } from '../layout/guide';
import type { Line } from '../layout/lines';
import { isLimit, keyOfTokens, spanOf, textOf, type Token } from '../tokens/token';
import { RESTATEMENT } from '../vocabulary/notTests';

const SMALL_PRINT_SHARE = 0.8;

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

/** A card may print a remark such as "Down 12%" under its name: in small type, or level with the range. */
export function withRemarkInLabel(line: Line, valueAbove: Token): Line {
  const { lead, label, data, cells, tokens, em } = line;
  const [remark = [], next] = cells;
  const isCutShort = lead.length === 0 && label.length > 0 && label.length < remark.length;
  if (!isCutShort || valueAbove.gap !== 'cell' || spanOf(remark).right > valueAbove.left) return line;
  const isSmallPrint =
    data[0]?.kind === 'number' && em < SMALL_PRINT_SHARE * (valueAbove.bottom - valueAbove.top);
  const isRemark = next ? next[0]?.kind === 'rangeLabel' : isSmallPrint && !data.some(isLimit);
  if (!isRemark || RESTATEMENT.test(keyOfTokens(label)) || isBiomarkerName(textOf(label))) return line;
  return { ...line, label: remark, data: tokens.slice(remark.length) };
}

/** Moves the border between a line's label and its data to where the table's columns show it to be. */
export function partByColumns(line: Line, guide: Guide): Line {
  return withRangeInData(withPatientAsLabel(withNumberInLabel(line, guide), guide), guide);
}
