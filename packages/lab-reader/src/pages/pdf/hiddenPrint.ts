import type { PDFPageProxy } from 'pdfjs-dist';

import type { Box } from '../page';
import { rejectPdf } from './openPdf';
import { AnnotationMode, OPS, Util } from './pdfJs';
import type { TextLayer } from './textLayer';

/** What a page shows that its text layer doesn't say. */
export type HiddenPrint =
  | 'none'
  /** Pictures or outlines of text, beside any real text. */
  | 'beside'
  /** A scan, under the invisible text of some other OCR whose doubts are unknown. */
  | 'under';

interface Drawing {
  readonly pictures: readonly Box[];
  readonly pathNumbers: number;
  readonly invisibleText: boolean;
}

const VECTOR_OPS = new Set([OPS.constructPath, OPS.shadingFill, OPS.showText]);
const MIN_PICTURE_POINTS = 50;
const INVISIBLE_MODE = 3;
/** No more than a stamped header and footer. */
const FEW_CHARACTERS = 300;
const MIN_BARE_SHARE = 0.15;
const MIN_PICTURE_SHARE = 0.1;
const TABLE_PIXELS = 200_000;
const SCAN_PIXELS = 800_000;
/** A letter drawn as an outline takes about a hundred numbers; a table's grid, far fewer in all. */
const OUTLINED_TEXT_NUMBERS = 5000;

/**
 * The pixel counts of a PDF's pictures, straight from its bytes: their dictionaries are never compressed or
 * encrypted. Asking pdf.js what a page draws takes longer than reading its text, and this spares most files that.
 */
export function pictureSizes(bytes: Uint8Array): number[] {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const sizes: number[] = [];
  for (let at = file.indexOf('/Height'); at >= 0; at = file.indexOf('/Height', at + 1)) {
    const before = file
      .toString('latin1', Math.max(0, at - 400), at)
      .split(' obj')
      .at(-1);
    const dictionary = `${before}${file.toString('latin1', at, at + 400)}`;
    // A side given by reference could be any length.
    const side = (pattern: RegExp): number => Number(pattern.exec(dictionary)?.[1] ?? Infinity);
    sizes.push(side(/\/Width\s+(\d+)\s*[/>]/) * side(/\/Height\s+(\d+)\s*[/>]/));
  }
  return sizes;
}

function unitSquareUnder([a = 0, b = 0, c = 0, d = 0, e = 0, f = 0]: readonly number[]): Box {
  const [x, y] = [e + Math.min(0, a) + Math.min(0, c), f + Math.min(0, b) + Math.min(0, d)];
  return { x, y, width: Math.abs(a) + Math.abs(c), height: Math.abs(b) + Math.abs(d) };
}

/**
 * Decoding pictures is slow, so the document was opened without them. Each still leaves its trace: it is
 * placed by stretching the unit square over it, and nothing else is drawn at that scale.
 */
async function readDrawing(page: PDFPageProxy, rotation: number): Promise<Drawing> {
  const { fnArray, argsArray } = await page
    .getOperatorList({ annotationMode: AnnotationMode.DISABLE })
    .catch(rejectPdf);
  let state = { matrix: page.getViewport({ scale: 1, rotation }).transform, invisible: false };
  const saved: (typeof state)[] = [];
  const unused = new Set<readonly number[]>();
  const transform = (by: readonly number[]): void => {
    state = { ...state, matrix: Util.transform(state.matrix, by) };
    unused.add(state.matrix);
  };
  let [pathNumbers, invisibleLead] = [0, 0];
  fnArray.forEach((op, i) => {
    const args = argsArray[i];
    if (op === OPS.save || op === OPS.paintFormXObjectBegin) saved.push(state);
    if (op === OPS.restore || op === OPS.paintFormXObjectEnd) state = saved.pop() ?? state;
    if (op === OPS.transform) transform(args);
    if (op === OPS.paintFormXObjectBegin && args[0]) transform(args[0]);
    if (op === OPS.setTextRenderingMode) state = { ...state, invisible: args[0] === INVISIBLE_MODE };
    if (op === OPS.showText) invisibleLead += state.invisible ? 1 : -1;
    if (op === OPS.constructPath) pathNumbers += args[1]?.[0]?.length ?? 0;
    if (VECTOR_OPS.has(op)) unused.delete(state.matrix);
  });
  page.cleanup();
  const pictures = Array.from(unused, unitSquareUnder).filter((box) => box.width > MIN_PICTURE_POINTS);
  return { pictures, pathNumbers, invisibleText: invisibleLead > 0 };
}

/** The height of the tallest band across `box` that has no text on it. */
function bareHeight(box: Box, { runs }: TextLayer): number {
  const levels = runs
    .filter((run) => run.x + run.width > box.x && run.x < box.x + box.width)
    .map((run) => run.baseline - box.y)
    .filter((level) => level > 0 && level < box.height)
    .sort((a, b) => a - b);
  return [...levels, box.height].reduce((most, level, i) => Math.max(most, level - (levels[i - 1] ?? 0)), 0);
}

function charactersOn(box: Box, { runs }: TextLayer): number {
  return runs
    .filter(
      ({ x, baseline: y }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height,
    )
    .reduce((total, run) => total + run.text.length, 0);
}

function shareOf(pictures: readonly Box[], layer: TextLayer): number {
  return pictures.reduce((total, box) => total + box.width * box.height, 0) / (layer.width * layer.height);
}

/** Letterheads, and stationery with the report printed over it, hold no results. */
function mayHoldResults(picture: Box, layer: TextLayer): boolean {
  const inMargin = picture.y + picture.height < 0.2 * layer.height || picture.y > 0.8 * layer.height;
  return !inMargin && charactersOn(picture, layer) < FEW_CHARACTERS;
}

export async function findHiddenPrint(
  page: PDFPageProxy,
  layer: TextLayer,
  sizes: readonly number[],
  followsTextPage: boolean,
): Promise<HiddenPrint> {
  const whole = { x: 0, y: 0, width: layer.width, height: layer.height };
  const characters = charactersOn(whole, layer);
  const sparse = characters < FEW_CHARACTERS;
  const hasRoom =
    sizes.some((size) => size >= TABLE_PIXELS) && bareHeight(whole, layer) > MIN_BARE_SHARE * layer.height;
  const mayBeScan = !followsTextPage && sizes.some((size) => size >= SCAN_PIXELS);
  if (!sparse && !hasRoom && !mayBeScan) return 'none';

  const { pictures, pathNumbers, invisibleText } = await readDrawing(page, layer.rotation);
  if (invisibleText && shareOf(pictures, layer) > MIN_PICTURE_SHARE) return 'under';
  if (characters === 0) return pictures.length > 0 || pathNumbers > 100 ? 'beside' : 'none';
  const bare = pictures.filter((picture) => mayHoldResults(picture, layer));
  return shareOf(bare, layer) > MIN_PICTURE_SHARE || (sparse && pathNumbers > OUTLINED_TEXT_NUMBERS)
    ? 'beside'
    : 'none';
}
