import { MAX_MEGAPIXELS, OcrNeededError } from './errors';
import { mimeOf } from './mimeOf';
import type { Page, PageOptions, PagePicture } from './page';

// pdf.js, sharp and the OCR runtime each take longer to load than a text PDF takes to read,
// so each is imported only by the file that needs it.

async function readPhoto(bytes: Uint8Array, options: PageOptions): Promise<Page> {
  if (options.textOnly) throw new OcrNeededError();
  options.onPage?.(1, 1);
  const [{ decodePicture }, { readPicture }] = await Promise.all([
    import('./decodePicture'),
    import('../ocr/readPicture'),
  ]);
  return readPicture({ number: 1, raster: await decodePicture(bytes), known: [] }, options);
}

/** Turns a PDF, JPEG, PNG or HEIC file into upright pages of placed words. */
export async function readPages(bytes: Uint8Array, options: PageOptions = {}): Promise<Page[]> {
  if (mimeOf(bytes) !== 'application/pdf') return [await readPhoto(bytes, options)];
  const { readPdf } = await import('./pdf/readPdf');
  return readPdf(bytes, options);
}

export async function countPages(pdf: Uint8Array): Promise<number> {
  const { openPdf } = await import('./pdf/openPdf');
  const document = await openPdf(pdf, 'text');
  await document.destroy();
  return document.numPages;
}

/** Whether a picture's header states more pixels than are ever read. Any other fault is left for the reading to find. */
export async function isOversized(picture: Uint8Array): Promise<boolean> {
  const { sizeOfPicture } = await import('./decodePicture');
  return sizeOfPicture(picture).then(
    ({ width, height }) => width * height > MAX_MEGAPIXELS * 1e6,
    () => false,
  );
}

/** Pictures of the pages of a PDF that were read from its text layer, in the frame of their words. */
export async function* renderTextPages(
  bytes: Uint8Array,
  numbers: readonly number[],
): AsyncGenerator<PagePicture> {
  if (numbers.length === 0) return;
  const { renderPictures } = await import('./pdf/renderPage');
  yield* renderPictures(bytes, numbers);
}

/** For browsers, most of which can't show HEIC. */
export async function heicToJpeg(bytes: Uint8Array): Promise<Uint8Array> {
  const [{ decodePicture }, { encodeJpeg }] = await Promise.all([
    import('./decodePicture'),
    import('./raster'),
  ]);
  return encodeJpeg(await decodePicture(bytes));
}
