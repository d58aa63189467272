import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { glucoseHeic, oversizedJpeg, pngOf } from '../../test/pictures';
import { reportPdf } from '../../test/reportPdf';
import { pdfOf } from '../../test/sheet';
import { heicToJpeg, readPages } from './readPages';

const pdf = await reportPdf({ rows: [{ name: 'Glucose', value: '7.1' }] });
const png = await pngOf(pdf, 0.3);
const jpeg = await sharp(png).jpeg().toBuffer();
const heic = await glucoseHeic();

const cutShort = (bytes: Uint8Array) => bytes.subarray(0, Math.floor(bytes.length * 0.6));

async function lockedPdf() {
  const document = await PDFDocument.load(pdf);
  const { context } = document;
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 });
  return document.save({ useObjectStreams: false });
}

describe('a bad file', () => {
  it.each([
    ['an empty file', () => new Uint8Array(), /empty/],
    ['a text file', () => Buffer.from('Glucose 7.1'), /Unsupported file/],
    ['a PDF with a password', lockedPdf, /password/],
    ['a PDF cut short', () => cutShort(pdf), /cut short/],
    ['a PDF in name only', () => Buffer.from('%PDF-1.7\nnothing\n%%EOF'), /damaged/],
    ['a JPEG cut short', () => cutShort(jpeg), /cut short/],
    ['a PNG cut short', () => cutShort(png), /cut short/],
    ['a HEIC cut short', () => cutShort(heic), /cut short/],
    ['a PDF of 51 pages', () => pdfOf(Array.from({ length: 51 }, () => ({ runs: [] }))), /50 pages/],
    ['a picture of over 100 megapixels', oversizedJpeg, /100 megapixels/],
  ])('is refused with its cause: %s', async (_, make, cause) => {
    await expect(readPages(await make())).rejects.toMatchObject({
      name: 'UnreadableFileError',
      message: expect.stringMatching(cause),
    });
  });
});

it('converts HEIC to a JPEG that shows the same upright picture', async () => {
  const converted = sharp(await heicToJpeg(heic));
  const { format, width, height } = await converted.metadata();
  expect(format).toBe('jpeg');
  expect(height).toBeGreaterThan(width);
  expect((await converted.stats()).channels[0]!.stdev).toBeGreaterThan(20);
});

it('says what a folder of OCR models lacks', async () => {
  await expect(readPages(png, { modelDir: import.meta.dirname })).rejects.toThrow(/no detection model/);
});
