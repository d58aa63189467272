import { readFile } from 'node:fs/promises';

import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { renderPage } from '../../src/pages/pdf/renderPage';
import { edit } from '../../src/pages/raster';

const SCAN_MEGAPIXELS = 2.2;

/** A screenshot of the first page. */
export async function pngOf(pdf: Uint8Array, megapixels = SCAN_MEGAPIXELS): Promise<Uint8Array> {
  return edit(await renderPage(pdf, 1, 0, megapixels))
    .png()
    .toBuffer();
}

/** The same pages as pictures, with no text layer. */
export async function scanOf(pdf: Uint8Array, megapixels = SCAN_MEGAPIXELS): Promise<Uint8Array> {
  const scan = await PDFDocument.create({ updateMetadata: false });
  for (const [index, original] of (await PDFDocument.load(pdf)).getPages().entries()) {
    const jpeg = await edit(await renderPage(pdf, index + 1, 0, megapixels))
      .jpeg()
      .toBuffer();
    const { width, height } = original.getCropBox();
    scan.addPage([width, height]).drawImage(await scan.embedJpg(new Uint8Array(jpeg)), { width, height });
  }
  return scan.save();
}

/** Just over 100 megapixels. Only its header says so, which shows that nothing more is decoded. */
export async function oversizedJpeg(): Promise<Uint8Array> {
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(10_001, frame + 5);
  bytes.writeUInt16BE(10_000, frame + 7);
  return bytes;
}

/** A photo of a made-up report: Glucose 7.1 mmol/L, range 3.9-5.5. A file, since sharp can't write HEIC. */
export function glucoseHeic(): Promise<Uint8Array> {
  return readFile(new URL('./glucose.heic', import.meta.url));
}
