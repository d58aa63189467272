import { DecodeUTF8, Unzip, UnzipInflate } from 'fflate';

import { ImportError } from '../limits';
import { forEachPaced, pauseIfDue } from '../pace';

/** 100,000 rows of eight cells unpack to about half of this. */
const MAX_UNPACKED_BYTES = 80 * 1024 * 1024;
/** Empty ones count, since the reader fills in each sheet up to its last cell. */
const MAX_CELLS = 5_000_000;
/** However well it is packed, this much unpacks to a few megabytes. */
const STEP_BYTES = 4096;

export const SHEET_START = /<(?:\w+:)?sheetData\b/;

const TOO_BIG = 'This workbook is too large to read. Copy the results into a new one, or save them as CSV.';

/** The sizes that an archive states can lie, so the bytes are counted as they come. */
async function unpack(bytes: Uint8Array): Promise<Map<string, string>> {
  const parts = new Map<string, string>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    const isWanted = /^xl\/.*\.(?:xml|rels)$/.test(file.name);
    const decoder = new DecodeUTF8((text) => parts.set(file.name, (parts.get(file.name) ?? '') + text));
    file.ondata = (error, data, isLast) => {
      if (error) throw error;
      unpacked += data.length;
      decoder.push(data, isLast);
    };
    if (isWanted && (file.originalSize ?? 0) > MAX_UNPACKED_BYTES) throw new ImportError(TOO_BIG);
    if (isWanted) file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_BYTES) throw new ImportError(TOO_BIG);
    await pauseIfDue();
  }
  return parts;
}

/** From the addresses of its rows, and of its cells that are not empty tags. */
async function cellsSpanned(sheet: string): Promise<number> {
  let [rows, columns] = [0, 1];
  await forEachPaced(
    sheet.matchAll(/\sr\s*=\s*["']([A-Za-z]*)([^"']*)["'][^<>]*?(\/?)>/g),
    ([, letters = '', row, isEmpty]) => {
      const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
      rows = Math.max(rows, Number(row));
      if (!isEmpty) columns = Math.max(columns, column);
    },
  );
  return rows * columns;
}

/** The places of the cell styles that show 0.057 as 5.7%. */
export function percentStyles(styles: string): Set<string> {
  const idIn = (tag: string): string | undefined => /numFmtId="(\d+)"/.exec(tag)?.[1];
  const custom = (styles.match(/<numFmt [^<>]*>/g) ?? []).filter((tag) =>
    /[0#] ?%/.test(tag.replace(/\\ /g, ' ')),
  );
  const formats = new Set(['9', '10', ...custom.map(idIn)]);
  const cellStyles = styles.slice(styles.indexOf('<cellXfs')).match(/<xf\b[^<>]*>/g) ?? [];
  return new Set(cellStyles.flatMap((tag, place) => (formats.has(idIn(tag)) ? String(place) : [])));
}

/** The reader ignores formats, and would give an HbA1c of 5.7% as 0.057. */
export function withPercentSigns(sheet: string, styles: ReadonlySet<string>): string {
  if (styles.size === 0) return sheet;
  return sheet.replace(
    /(<(?:\w+:)?c [^<>]*>\s*(?:<(?:\w+:)?f[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?\s*)?<(?:\w+:)?v>)([^<]+)/g,
    (cell, start: string, number) => {
      const isPercent = styles.has(/ s="(\d+)"/.exec(start)?.[1] ?? '') && !/^<[^>]* t="[^n]/.test(start);
      return isPercent ? `${start}${number}%` : cell;
    },
  );
}

/** The text of each part, once the workbook's size has been checked. */
export async function checkedParts(bytes: Uint8Array): Promise<Map<string, string>> {
  const parts = await unpack(bytes);
  let cells = 0;
  for (const text of parts.values()) {
    if (SHEET_START.test(text)) cells += await cellsSpanned(text);
    if (!(cells <= MAX_CELLS)) throw new ImportError(TOO_BIG);
  }
  return parts;
}
