import type { PDFPageProxy } from 'pdfjs-dist';

import { MAX_MEGAPIXELS, OcrNeededError, UnreadableFileError } from '../errors';
import type { Page, PageOptions, PlacedWord } from '../page';
import { hasGarbledFont } from './garbled';
import { findHiddenPrint, pictureSizes } from './hiddenPrint';
import { openPdf, rejectPdf } from './openPdf';
import { placeWords } from './placeWords';
import { readTextLayer, type TextLayer } from './textLayer';

/** About 225 and 340 dots per inch on A4. */
const SCAN_MEGAPIXELS = { quick: 5, thorough: 11 };

interface Job {
  readonly bytes: Uint8Array;
  /** Of every picture in the file, in pixels. */
  readonly sizes: readonly number[];
  readonly options: PageOptions;
}

async function readByOcr(
  { bytes, sizes, options }: Job,
  number: number,
  layer: TextLayer,
  trusted: readonly PlacedWord[],
): Promise<Page> {
  if (sizes.some((size) => Number.isFinite(size) && size > MAX_MEGAPIXELS * 1e6)) {
    throw new UnreadableFileError('tooManyPixels');
  }
  if (options.textOnly) throw new OcrNeededError();
  const [{ renderPage }, { readPicture }] = await Promise.all([
    import('./renderPage'),
    import('../../ocr/readPicture'),
  ]);
  const raster = await renderPage(
    bytes,
    number,
    layer.rotation,
    SCAN_MEGAPIXELS[options.thorough ? 'thorough' : 'quick'],
  );
  const scale = raster.width / layer.width;
  const known = trusted.map(({ x, y, width, height, ...word }) => ({
    ...word,
    x: x * scale,
    y: y * scale,
    width: width * scale,
    height: height * scale,
  }));
  return readPicture({ number, raster, known }, options);
}

async function readPage(job: Job, page: PDFPageProxy, followsTextPage: boolean): Promise<Page> {
  const number = page.pageNumber;
  const layer = await readTextLayer(page);
  if (job.options.thorough || hasGarbledFont(layer)) return readByOcr(job, number, layer, []);
  const words = placeWords(layer.runs);
  const hidden = await findHiddenPrint(page, layer, job.sizes, followsTextPage);
  if (hidden !== 'none') return readByOcr(job, number, layer, hidden === 'beside' ? words : []);
  return { number, width: layer.width, height: layer.height, source: 'text', words };
}

/** Each page is read from its text layer where that tells the whole truth, and by OCR where it doesn't. */
export async function readPdf(bytes: Uint8Array, options: PageOptions): Promise<Page[]> {
  const document = await openPdf(bytes, 'text');
  try {
    const job = { bytes, sizes: pictureSizes(bytes), options };
    const pages: Page[] = [];
    for (let number = options.onlyPage ?? 1; number <= (options.onlyPage ?? document.numPages); number++) {
      options.onPage?.(number, document.numPages);
      const page = await document.getPage(number).catch(rejectPdf);
      pages.push(await readPage(job, page, pages.at(-1)?.source === 'text'));
    }
    return pages;
  } finally {
    await document.destroy();
  }
}
