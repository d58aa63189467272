import { PDFDocument, StandardFontEmbedder, StandardFonts, rgb } from 'pdf-lib';

import type { Page, PlacedWord } from '../src/pages/page';

const SHEET_WIDTH = 595;
const SHEET_HEIGHT = 842;

/** Text on a baseline `y`, in points from the sheet's top left corner. */
export interface Run {
  text: string;
  x: number;
  y: number;
  size?: number;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

/** A page to print, which becomes either a real PDF page or, much faster, the words that it would give. */
export interface Sheet {
  runs: Run[];
  /** The heights of horizontal rules. */
  rules?: number[];
  monospace?: boolean;
}

const DEFAULT_SIZE = 9;
const SHIFT = { left: 0, center: 0.5, right: 1 };

type FontName = Parameters<typeof StandardFontEmbedder.for>[0];

function fontOf(sheet: Sheet, run: Run) {
  if (sheet.monospace) return StandardFonts.Courier;
  return run.bold ? StandardFonts.HelveticaBold : StandardFonts.Helvetica;
}

/** Sums single letters, because pdf-lib measures with kerning and draws without it. */
function widthOf(sheet: Sheet, run: Run, text: string) {
  const font = StandardFontEmbedder.for(fontOf(sheet, run) as string as FontName);
  return [...text].reduce((sum, letter) => sum + font.widthOfTextAtSize(letter, run.size ?? DEFAULT_SIZE), 0);
}

const leftOf = (sheet: Sheet, run: Run) => run.x - SHIFT[run.align ?? 'left'] * widthOf(sheet, run, run.text);

function wordsOf(sheet: Sheet, run: Run): PlacedWord[] {
  const size = run.size ?? DEFAULT_SIZE;
  const left = leftOf(sheet, run);
  return [...run.text.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    x: left + widthOf(sheet, run, run.text.slice(0, index)),
    y: run.y - 0.8 * size,
    width: widthOf(sheet, run, text),
    height: size,
    confidence: 1,
  }));
}

export function pagesOf(sheets: readonly Sheet[]): Page[] {
  return sheets.map((sheet, index) => ({
    number: index + 1,
    width: SHEET_WIDTH,
    height: SHEET_HEIGHT,
    source: 'text',
    words: sheet.runs.flatMap((run) => wordsOf(sheet, run)),
  }));
}

export async function pdfOf(sheets: readonly Sheet[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const names = [StandardFonts.Helvetica, StandardFonts.HelveticaBold, StandardFonts.Courier];
  const fonts = new Map(names.map((name) => [name, pdf.embedStandardFont(name)]));
  for (const sheet of sheets) {
    const page = pdf.addPage([SHEET_WIDTH, SHEET_HEIGHT]);
    for (const y of sheet.rules ?? []) {
      page.drawLine({
        start: { x: 40, y: SHEET_HEIGHT - y },
        end: { x: SHEET_WIDTH - 40, y: SHEET_HEIGHT - y },
        thickness: 0.6,
        color: rgb(0.55, 0.6, 0.65),
      });
    }
    for (const run of sheet.runs.filter(({ text }) => text !== '')) {
      page.drawText(run.text, {
        x: leftOf(sheet, run),
        y: SHEET_HEIGHT - run.y,
        size: run.size ?? DEFAULT_SIZE,
        font: fonts.get(fontOf(sheet, run)),
      });
    }
  }
  return pdf.save();
}
