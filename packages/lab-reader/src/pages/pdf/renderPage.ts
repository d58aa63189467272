import { createCanvas } from '@napi-rs/canvas';
import { withoutPlaceholder } from '@steadwell/domain/pdf';
import type { PDFPageProxy } from 'pdfjs-dist';

import type { PagePicture } from '../page';
import { encodeJpeg, type Raster, scaleFor } from '../raster';
import { openPdf, rejectPdf } from './openPdf';
import { readTextLayer } from './textLayer';

const PICTURE_MEGAPIXELS = 2.8;

/** pdf.js draws on this library's canvas under Node, but its types name only a browser's. */
type PdfCanvas = Parameters<PDFPageProxy['render']>[0]['canvas'];

/** Sized by area, not by dots per inch: PDFs made from photos declare pages of any size. */
async function draw(page: PDFPageProxy, rotation: number, megapixels: number): Promise<Raster> {
  const scale = scaleFor(page.getViewport({ scale: 1, rotation }), megapixels);
  const viewport = page.getViewport({ scale, rotation });
  const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
  const canvas = createCanvas(width, height);
  withoutPlaceholder(canvas);
  await page.render({ canvas: canvas as unknown as PdfCanvas, viewport }).promise.catch(rejectPdf);
  page.cleanup();
  return { data: new Uint8Array(canvas.data()), width, height, channels: 4 };
}

export async function renderPage(
  bytes: Uint8Array,
  number: number,
  rotation: number,
  megapixels: number,
): Promise<Raster> {
  const document = await openPdf(bytes, 'drawing');
  try {
    return await draw(await document.getPage(number), rotation, megapixels);
  } finally {
    await document.destroy();
  }
}

export async function* renderPictures(
  bytes: Uint8Array,
  numbers: readonly number[],
): AsyncGenerator<PagePicture> {
  const document = await openPdf(bytes, 'drawing');
  try {
    for (const number of numbers) {
      const page = await document.getPage(number).catch(rejectPdf);
      const { rotation } = await readTextLayer(page);
      const raster = await draw(page, rotation, PICTURE_MEGAPIXELS);
      yield { number, width: raster.width, height: raster.height, jpeg: await encodeJpeg(raster) };
    }
  } finally {
    await document.destroy();
  }
}
