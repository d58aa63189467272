import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { createCanvas } from '@napi-rs/canvas';
import { canvasFactoryOf } from '@steadwell/domain/pdf';
import type { PDFDocumentProxy } from 'pdfjs-dist';

import { MAX_MEGAPIXELS, MAX_PAGES, UnreadableFileError } from '../errors';
import { getDocument, VerbosityLevel } from './pdfJs';

const ASSETS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** For `catch`: whatever pdf.js can't parse is the file's fault. */
export function rejectPdf(error: unknown): never {
  const locked = error instanceof Error && error.name === 'PasswordException';
  throw new UnreadableFileError(locked ? 'password' : 'damaged', error);
}

/** pdf.js salvages what it can of a cut-off download, and the missing results would go unnoticed. */
function isCutShort(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const end = file.lastIndexOf('%%EOF');
  return end < 0 || file.includes(' 0 obj', end);
}

/** The caller destroys the document. Opened for its text, it loads no pictures and no stand-in fonts. */
export async function openPdf(bytes: Uint8Array, purpose: 'text' | 'drawing'): Promise<PDFDocumentProxy> {
  if (isCutShort(bytes)) throw new UnreadableFileError('damaged');
  const task = getDocument({
    // A copy, because pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    CanvasFactory: canvasFactoryOf(() => createCanvas(1, 1)),
    maxImageSize: purpose === 'text' ? 0 : MAX_MEGAPIXELS * 1e6,
    cMapUrl: `${ASSETS}/cmaps/`,
    standardFontDataUrl: purpose === 'text' ? undefined : `${ASSETS}/standard_fonts/`,
    wasmUrl: `${ASSETS}/wasm/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await task.promise.catch(rejectPdf);
    if (document.numPages === 0) throw new UnreadableFileError('empty');
    if (document.numPages > MAX_PAGES) throw new UnreadableFileError('tooManyPages');
    return document;
  } catch (error) {
    await task.destroy();
    throw error;
  }
}
