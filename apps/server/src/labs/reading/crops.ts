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
/** Out of 255. Low, so that a faint decimal point or `<` that the reader missed is still shown. */
const INK_CONTRAST = 36;
const SEAM_BRIGHTNESS = 0.85;

function indexesBetween(from: number, to: number, size: number): number[] {
  const first = Math.min(Math.max(0, Math.floor(from)), size - 1);
  const end = Math.max(Math.min(size, Math.ceil(to)), first + 1);
  return Array.from({ length: end - first }, (_, index) => first + index);
}

/** Ink changes from left to right. Paper, shadows, shading and a table's rules don't. */
function hasInk({ pixels, width }: Grey, x: number, lines: readonly number[]): boolean {
  const beside = Math.min(x + 3, width - 1);
  return lines.some(
    (y) => Math.abs((pixels[y * width + x] ?? 0) - (pixels[y * width + beside] ?? 0)) > INK_CONTRAST,
  );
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
function joinedLine({ pixels, width }: Grey, y: number, columns: readonly number[]): Uint8Array {
  return Uint8Array.from(columns, (x, index) => {
    const isAtCut = (columns[index + 1] ?? x) - (columns[index - 1] ?? x) > 2;
    const shade = pixels[y * width + x] ?? 0;
    return isAtCut ? shade * SEAM_BRIGHTNESS : shade;
  });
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

  const size = { width: columns.length, height: lines.length };
  const pixels = Buffer.concat(lines.map((y) => joinedLine(page, y, columns)));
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
