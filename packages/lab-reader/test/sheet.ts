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
  colour?: Colour;
}

type Colour = [red: number, green: number, blue: number];

/** A filled rectangle under the print: shading, a rule, a stroke of highlighter. */
export interface Band {
  x: number;
  y: number;
  width: number;
  height: number;
  colour: Colour;
}

/** A page to print, which becomes either a real PDF page or, much faster, the words that it would give. */
export interface Sheet {
  runs: Run[];
  /** The heights of horizontal rules. */
  rules?: number[];
  bands?: Band[];
  monospace?: boolean;
  serif?: boolean;
  /** The part of the sheet that is kept, from its left edge. */
  cut?: { top: number; width: number; height: number };
}

const DEFAULT_SIZE = 9;
const SHIFT = { left: 0, center: 0.5, right: 1 };

type FontName = Parameters<typeof StandardFontEmbedder.for>[0];

function fontOf(sheet: Sheet, run: Run) {
  if (sheet.monospace) return StandardFonts.Courier;
  if (sheet.serif) return run.bold ? StandardFonts.TimesRomanBold : StandardFonts.TimesRoman;
  return run.bold ? StandardFonts.HelveticaBold : StandardFonts.Helvetica;
}

/** Sums single letters, because pdf-lib measures with kerning and draws without it. */
export function widthOf(sheet: Sheet, run: Run, text: string) {
  const font = StandardFontEmbedder.for(fontOf(sheet, run) as string as FontName);
  return [...text].reduce((sum, letter) => sum + font.widthOfTextAtSize(letter, run.size ?? DEFAULT_SIZE), 0);
}

export const leftOf = (sheet: Sheet, run: Run) =>
  run.x - SHIFT[run.align ?? 'left'] * widthOf(sheet, run, run.text);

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

/** A small table with little paper around it, since blank paper takes OCR as long as print does. */
export function slipOf(rows: readonly (readonly string[])[]): Sheet {
  const runs = rows.flatMap((cells, row) =>
    cells.map((text, column) => ({ text, x: [30, 140, 200, 270][column]!, y: 150 + row * 15, size: 10 })),
  );
  return { runs, cut: { top: 115, width: 380, height: 45 + rows.length * 15 } };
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
  const names = new Set(sheets.flatMap((sheet) => sheet.runs.map((run) => fontOf(sheet, run))));
  const fonts = new Map([...names].map((name) => [name, pdf.embedStandardFont(name)]));
  for (const sheet of sheets) {
    const page = pdf.addPage([SHEET_WIDTH, SHEET_HEIGHT]);
    const { cut } = sheet;
    if (cut) page.setCropBox(0, SHEET_HEIGHT - cut.top - cut.height, cut.width, cut.height);
    for (const { y, colour, ...band } of sheet.bands ?? []) {
      page.drawRectangle({ ...band, y: SHEET_HEIGHT - y - band.height, color: rgb(...colour) });
    }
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
        color: run.colour && rgb(...run.colour),
      });
    }
  }
  return pdf.save();
}
