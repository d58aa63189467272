import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import { rejectPdf } from './openPdf';

/** Characters on one baseline, in points from the upright page's top left corner. */
export interface Span {
  readonly text: string;
  readonly x: number;
  readonly baseline: number;
  readonly width: number;
  readonly size: number;
}

/** A span as the PDF draws it: in one font, and anything from a letter to a line. */
export interface TextRun extends Span {
  readonly font: string;
  readonly monospace: boolean;
}

export interface TextLayer {
  /** The turn, in degrees, that makes most of the text upright. The page's own setting is often wrong. */
  readonly rotation: number;
  readonly width: number;
  readonly height: number;
  readonly runs: readonly TextRun[];
}

const MAX_SLANT_DEGREES = 5;
const MIN_SIZE_POINTS = 1.5;

/** Anticlockwise, from 0 to 360. */
function directionOf(item: TextItem): number {
  const [a = 1, b = 0]: readonly number[] = item.transform;
  return ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
}

function runsAlong(item: TextItem, rotation: number): boolean {
  const apart = Math.abs(directionOf(item) - rotation);
  return Math.min(apart, 360 - apart) <= MAX_SLANT_DEGREES;
}

function mainRotation(items: readonly TextItem[], declared: number): number {
  const characters = new Map([[declared, 0]]);
  for (const item of items) {
    const rotation = (Math.round(directionOf(item) / 90) * 90) % 360;
    if (runsAlong(item, rotation))
      characters.set(rotation, (characters.get(rotation) ?? 0) + item.str.length);
  }
  return [...characters].reduce((most, entry) => (entry[1] > most[1] ? entry : most))[0];
}

function toRun(item: TextItem, viewport: PageViewport, monospace: boolean): TextRun {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: readonly number[] = item.transform;
  const [x = 0, baseline = 0]: readonly number[] = viewport.convertToViewportPoint(e, f);
  // Measured square to the baseline, so that sheared italics are no taller than their neighbours.
  const size = (Math.abs(a * d - b * c) / Math.hypot(a, b)) * viewport.userUnit;
  const width = item.width * viewport.userUnit;
  return { text: item.str, x, baseline, width, size, font: item.fontName, monospace };
}

/** The page's text, without watermarks and margin notes that run across its main direction. */
export async function readTextLayer(page: PDFPageProxy): Promise<TextLayer> {
  const content = await page.getTextContent().catch(rejectPdf);
  const items = content.items.filter((item): item is TextItem => 'str' in item && /\S/.test(item.str));
  const rotation = mainRotation(items, page.rotate);
  const viewport = page.getViewport({ scale: 1, rotation });
  const runs = items
    .filter((item) => runsAlong(item, rotation))
    .map((item) => toRun(item, viewport, content.styles[item.fontName]?.fontFamily === 'monospace'))
    .filter((run) => run.size >= MIN_SIZE_POINTS);
  return { rotation, width: viewport.width, height: viewport.height, runs };
}
