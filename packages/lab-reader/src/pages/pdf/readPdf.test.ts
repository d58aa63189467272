import {
  degrees,
  PDFDocument,
  type PDFPage,
  setCharacterSpacing,
  setTextRenderingMode,
  StandardFonts,
  TextRenderingMode,
} from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { generateReport } from '../../../test/layouts';
import { scanOf, scrambledOf } from '../../../test/pictures';
import { linesOf } from '../../../test/pictures/linesOf';
import { reportPdf } from '../../../test/reportPdf';
import { pdfOf, slipOf } from '../../../test/sheet';
import { OcrNeededError } from '../errors';
import { readPages, renderTextPages } from '../readPages';

const glucose = await reportPdf({
  rows: [{ name: 'Glucose', value: '7.1', unit: 'mmol/L', range: '3.9-5.5' }],
});
const grey = await sharp({ create: { width: 900, height: 1200, channels: 3, background: '#eee' } })
  .jpeg()
  .toBuffer();

async function drawn(draw: (page: PDFPage) => unknown) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 800]);
  page.setFontSize(10);
  await draw(page);
  return pdf.save();
}

const readText = (pdf: Uint8Array) => readPages(pdf, { textOnly: true });
const pageOf = async (draw: (page: PDFPage) => unknown) => (await readText(await drawn(draw)))[0]!;

async function drawPicture(page: PDFPage, y: number, height: number) {
  page.drawImage(await page.doc.embedJpg(new Uint8Array(grey)), { x: 0, y, width: 600, height });
}

function drawRows(page: PDFPage) {
  for (let row = 0; row < 12; row++)
    page.drawText(`Potassium in serum 4.${row} mmol/L 3.5-5.1`, { x: 50, y: 740 - row * 14 });
}

describe('a text layer', () => {
  it('gives each word of a line its own box', async () => {
    const { words } = await pageOf((page) => page.drawText('Bilirubin WWW 17.5', { x: 100, y: 700 }));
    expect(words.map((word) => word.text)).toEqual(['Bilirubin', 'WWW', '17.5']);
    expect(words[2]).toMatchObject({ y: 92, height: 10, confidence: 1 });
    expect(Math.abs(words[2]!.x - 169.4)).toBeLessThan(1);
  });

  it.each([
    [90, 0],
    [90, 90],
    [180, 0],
    [0, 270],
  ])('is turned upright when drawn at %i° on a page set to %i°', async (angle, setting) => {
    const page = await pageOf((sheet) => {
      sheet.setRotation(degrees(setting));
      sheet.drawText('Sodium 140\nUrea 5.1', { x: 300, y: 400, rotate: degrees(angle) });
    });
    expect(linesOf(page)).toEqual(['Sodium 140', 'Urea 5.1']);
  });

  it('has overprinted bold once, and no slanted watermark', async () => {
    const page = await pageOf((sheet) => {
      for (const shift of [0, 0.3, 0.6]) sheet.drawText('Ferritin 11', { x: 100 + shift, y: 700 + shift });
      sheet.drawText('COPY 2', { x: 150, y: 690, size: 40, rotate: degrees(35) });
    });
    expect(linesOf(page)).toEqual(['Ferritin 11']);
  });

  it('joins letter-spaced words and numbers', async () => {
    const page = await pageOf((sheet) => {
      sheet.pushOperators(setCharacterSpacing(2));
      sheet.drawText('SODIUM', { x: 100, y: 700 });
      sheet.drawText('138', { x: 300, y: 700 });
    });
    expect(linesOf(page)).toEqual(['SODIUM 138']);
  });

  it('keeps a power or a footnote mark from lengthening a number', async () => {
    const pieces = [
      ['5.4', 0],
      ['1', 4],
      [' 10', 0],
      ['9', 4],
      ['/L B', 0],
      ['12', -2],
    ] as const;
    const page = await pageOf((sheet) => {
      const font = sheet.doc.embedStandardFont(StandardFonts.Helvetica);
      let x = 100;
      for (const [text, rise] of pieces) {
        const size = rise === 0 ? 10 : 7;
        sheet.drawText(text, { x, y: 700 + rise, size });
        x += font.widthOfTextAtSize(text, size);
      }
    });
    expect(linesOf(page)).toEqual(['5.4^1 10^9/L B12']);
  });

  it('has a picture in which the ink lies where the words are', async () => {
    const pdf = await drawn((page) => page.drawText('HEMOGLOBIN', { x: 200, y: 100, rotate: degrees(90) }));
    const page = (await readText(pdf))[0]!;
    const { value: picture } = await renderTextPages(pdf, [1]).next();
    const { info } = await sharp(picture.jpeg).trim({ threshold: 60 }).toBuffer({ resolveWithObject: true });
    expect(-info.trimOffsetLeft! / picture.width).toBeCloseTo(page.words[0]!.x / page.width, 2);
    expect(-info.trimOffsetTop! / picture.height).toBeCloseTo(page.words[0]!.y / page.height, 2);
  });
});

describe('OCR is called for', () => {
  it('by a scan', async () => {
    await expect(readText(await scanOf(glucose))).rejects.toThrow(OcrNeededError);
  });

  it.each([
    ['other letters', undefined],
    ['any other characters', (code: number) => 33 + ((code * 37) % 94)],
    ['glyph numbers', (code: number) => code - 29],
    ['private codes', (code: number) => 0xe000 + code],
    ['another script', (code: number) => 0x4e00 + code],
  ])('by fonts that map their shapes to %s', async (_, swap) => {
    await expect(readText(await scrambledOf(glucose, swap))).rejects.toThrow(OcrNeededError);
  });

  it('by a picture pasted under typed results', async () => {
    const page = pageOf((sheet) => drawPicture(sheet, 200, 300).then(() => drawRows(sheet)));
    await expect(page).rejects.toThrow(OcrNeededError);
  });

  it("by a scanner's own invisible text", async () => {
    const page = pageOf(async (sheet) => {
      await drawPicture(sheet, 0, 800);
      sheet.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      drawRows(sheet);
    });
    await expect(page).rejects.toThrow(OcrNeededError);
  });

  it('by a thorough second attempt', async () => {
    await expect(readPages(glucose, { thorough: true, textOnly: true })).rejects.toThrow(OcrNeededError);
  });
});

describe('OCR is spared', () => {
  it('for a report printed over stationery', async () => {
    const page = await pageOf((sheet) => drawPicture(sheet, 0, 800).then(() => drawRows(sheet)));
    expect(linesOf(page)).toHaveLength(12);
  });

  it('for Chinese names that run into their abbreviations', async () => {
    const names = 'abcd(HGB) efghi(WBC) jklmn(RBC) opqrs(PLT) tuvwx(HCT)'.split(' ');
    const pdf = await pdfOf([slipOf(names.map((name) => [name, '121', '130-175']))]);
    const [page] = await readText(await scrambledOf(pdf, (code) => (code > 96 ? 0x4e00 + code : code)));
    expect(linesOf(page)[0]).toMatch(/^\p{sc=Han}{4}\(HGB\) 121 130-175$/u);
  });

  it('for a blank page', async () => {
    expect(await pageOf(() => undefined)).toMatchObject({ source: 'text', words: [] });
  });

  it('for sound reports in many languages and layouts', async () => {
    const sheets = Array.from({ length: 25 }, (_, seed) => generateReport(seed).sheets[0]!);
    expect(await readText(await pdfOf(sheets))).toHaveLength(25);
  });
});
