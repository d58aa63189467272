import { strToU8, zipSync } from 'fflate';

import { percentStyles, SHEET_START, withPercentSigns } from './workbookParts';

/** The reader parses this much XML in about a frame. */
const SLICE_CHARS = 128 * 1024;

const SHEET_END = /<\/(?:\w+:)?sheetData\b/;
const NUMBERED_ROW = /<(?:\w+:)?row\b[^<>]*?\sr\s*=\s*["'](\d+)/g;
const ROW_OF_ADDRESS = /(<(?:\w+:)?(?:row|c)\b[^<>]*?\sr\s*=\s*["'][A-Za-z]*)(\d+)/g;

interface Piece {
  readonly xml: string;
  /** How many of its sheet's rows stand above its first. */
  readonly rowsAbove: number;
}

export interface Slice extends Pick<Piece, 'rowsAbove'> {
  readonly workbook: Uint8Array;
}

function sheetOf(rows: string, rowsAbove = 0): Piece {
  const moved = rows.replace(
    ROW_OF_ADDRESS,
    (_, tag: string, row: string) => tag + (Number(row) - rowsAbove),
  );
  return { xml: `<worksheet><sheetData>${moved}</sheetData></worksheet>`, rowsAbove };
}

function* piecesOf(sheet: string, chars: number): Generator<Piece> {
  const end = sheet.search(SHEET_END);
  if (end <= chars) return yield { xml: sheet, rowsAbove: 0 };
  let [start, rowsAbove] = [sheet.indexOf('>', sheet.search(SHEET_START)) + 1, 0];
  while (start < end) {
    NUMBERED_ROW.lastIndex = start + chars;
    const next = NUMBERED_ROW.exec(sheet);
    const stop = next?.index ?? end;
    yield sheetOf(sheet.slice(start, stop), rowsAbove);
    [start, rowsAbove] = [stop, Number(next?.[1]) - 1];
  }
}

/**
 * The reader parses a workbook in one step, so it is given several that each hold some of the rows. Nothing in
 * them is compressed: it would unpack a large part in a worker, which Hermes lacks.
 */
export function* slicesOf(parts: ReadonlyMap<string, string>): Generator<Slice> {
  const styles = percentStyles(parts.get('xl/styles.xml') ?? '');
  const sheets = new Map([...parts].filter(([, text]) => SHEET_START.test(text)));
  const emptied = Object.fromEntries(
    [...parts].map(([name, text]) => [name, strToU8(sheets.has(name) ? sheetOf('').xml : text)]),
  );
  // Strings and styles are parsed again with each slice, which must not cost more than its rows do.
  const chars = Object.values(emptied).reduce((sum, { length }) => sum + length, SLICE_CHARS);

  let slice = { files: emptied, chars: 0, rowsAbove: 0 };
  const packed = (): Slice => ({ workbook: zipSync(slice.files, { level: 0 }), rowsAbove: slice.rowsAbove });
  for (const [name, sheet] of sheets) {
    for (const { xml, rowsAbove } of piecesOf(sheet, chars)) {
      if (slice.chars >= chars || slice.rowsAbove + rowsAbove !== 0) {
        yield packed();
        slice.chars = 0;
      }
      if (slice.chars === 0) slice = { files: { ...emptied }, chars: 0, rowsAbove };
      slice.files[name] = strToU8(withPercentSigns(xml, styles));
      slice.chars += xml.length;
    }
  }
  yield packed();
}
