import type { Box } from '@steadwell/lab-reader/pages';
import sharp from 'sharp';

export interface Jpeg {
  readonly jpeg: Uint8Array;
  readonly width: number;
  readonly height: number;
}

interface Grey {
  readonly pixels: Uint8Array;
  readonly width: number;
  readonly height: number;
}

// In heights of the row's box.
const MARGIN_ABOVE = 0.3;
const MARGIN_BESIDE = 1.5;
/** Blank paper kept on each side of any ink, as a share of the page's width. */
const INK_CLEARANCE = 0.011;
/** As a share of the paper's brightness. Low, so that a faint point or `<` that the reader missed is still shown. */
const INK_CONTRAST = 0.16;
/** A shadow is brightened this many times at most, which leaves light print on a dark ground readable. */
const MAX_BRIGHTENING = 2.2;
const SEAM_BRIGHTNESS = 0.85;
/** A phone shows about this share of a page's width at its printed size. */
const MAX_STRIP_WIDTH = 0.55;
const WHITE = 255;

function indexesBetween(from: number, to: number, size: number): number[] {
  const first = Math.min(Math.max(0, Math.floor(from)), size - 1);
  const end = Math.max(Math.min(size, Math.ceil(to)), first + 1);
  return Array.from({ length: end - first }, (_, index) => first + index);
}

function shadeAt({ pixels, width }: Grey, x: number, y: number): number {
  return pixels[y * width + x] ?? 0;
}

/** Ink changes from left to right. Paper, shadows, shading and a table's rules don't. */
function hasInk(page: Grey, x: number, lines: readonly number[]): boolean {
  return lines.some((y) => {
    const [here, beside] = [shadeAt(page, x, y), shadeAt(page, Math.min(x + 3, page.width - 1), y)];
    return Math.abs(here - beside) > INK_CONTRAST * Math.max(here, beside);
  });
}

function columnsNearInk(page: Grey, columns: readonly number[], lines: readonly number[]): readonly number[] {
  const reach = Math.ceil(page.width * INK_CLEARANCE);
  const inked = columns.map((x) => hasInk(page, x, lines));
  const near = columns.filter((_, index) =>
    inked.slice(Math.max(0, index - reach), index + reach + 1).includes(true),
  );
  return near.length > 0 ? near : columns;
}

/** A pale seam shows each cut, so that marks from far apart can't pass for one sign. */
function joinedLines(page: Grey, columns: readonly number[], lines: readonly number[]): Uint8Array[] {
  const gains = columns.map((x, index) => {
    const isAtCut = (columns[index + 1] ?? x) - (columns[index - 1] ?? x) > 2;
    const paper = Math.max(...lines.map((y) => shadeAt(page, x, y)));
    return Math.min(WHITE / paper, MAX_BRIGHTENING) * (isAtCut ? SEAM_BRIGHTNESS : 1);
  });
  return lines.map((y) => Uint8Array.from(columns, (x, index) => shadeAt(page, x, y) * (gains[index] ?? 1)));
}

/** A line that is still too long breaks in two, at the cut nearest its middle. */
function folded(columns: readonly number[], maxWidth: number): (readonly number[])[] {
  const offCentre = (index: number): number => Math.abs(index - columns.length / 2);
  const [cut] = columns
    .flatMap((x, index) => (x - (columns[index - 1] ?? x) > 1 ? index : []))
    .sort((a, b) => offCentre(a) - offCentre(b));
  return cut === undefined || columns.length <= maxWidth
    ? [columns]
    : [columns.slice(0, cut), columns.slice(cut)];
}

/** A printed line is mostly the blank between its columns. Without that, it is large enough to read on a phone. */
async function cropRow(page: Grey, box: Box): Promise<Jpeg> {
  const [left, top] = [box.x * page.width, box.y * page.height];
  const [right, bottom] = [left + box.width * page.width, top + box.height * page.height];
  const lineHeight = Math.min(bottom - top, page.height / 60);
  const lines = indexesBetween(
    top - lineHeight * MARGIN_ABOVE,
    bottom + lineHeight * MARGIN_ABOVE,
    page.height,
  );
  const columns = columnsNearInk(
    page,
    indexesBetween(left - lineHeight * MARGIN_BESIDE, right + lineHeight * MARGIN_BESIDE, page.width),
    indexesBetween(top, bottom, page.height),
  );

  const strips = folded(columns, page.width * MAX_STRIP_WIDTH);
  const size = {
    width: Math.max(...strips.map((strip) => strip.length)),
    height: lines.length * strips.length,
  };
  const pixels = Buffer.alloc(size.width * size.height, WHITE);
  strips
    .flatMap((strip) => joinedLines(page, strip, lines))
    .forEach((line, index) => pixels.set(line, index * size.width));
  const jpeg = await sharp(pixels, { raw: { ...size, channels: 1 } })
    .jpeg({ quality: 85 })
    .toBuffer();
  return { ...size, jpeg };
}

/** Boxes are in fractions of the page. */
export async function cropRows(jpeg: Uint8Array, boxes: readonly Box[]): Promise<Jpeg[]> {
  const { data, info } = await sharp(jpeg).greyscale().raw().toBuffer({ resolveWithObject: true });
  return Promise.all(
    boxes.map((box) => cropRow({ pixels: data, width: info.width, height: info.height }, box)),
  );
}
