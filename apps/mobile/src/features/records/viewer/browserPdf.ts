import { canvasFactoryOf, withoutPlaceholder } from '@steadwell/domain/pdf';
import type * as PdfJs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

import { AppError } from '@/core/errors';

/** Small print stays legible when a page is drawn at twice its size or more. */
const MIN_PIXEL_RATIO = 2;
const MAX_SIDE_PIXELS = 4096;

// pdf.js starts a worker and fetches its decoders and fonts by address, so it is served as it is
// published instead of being bundled. metro.config.js puts it there.
const HOME = `${__DEV__ ? '' : process.env.EXPO_BASE_URL}/pdfjs/${version}`;

/** Kept running, since a new one could not be fetched offline. */
let worker: PdfJs.PDFWorker | undefined;

async function loadPdfJs(): Promise<typeof PdfJs> {
  try {
    return await import(/* @metro-ignore */ `${HOME}/legacy/build/pdf.min.mjs`);
  } catch {
    throw new AppError('The PDF viewer could not be loaded. Connect, then reload this page.');
  }
}

export async function openPdf(url: string): Promise<PdfJs.PDFDocumentLoadingTask> {
  const pdfjs = await loadPdfJs();
  pdfjs.GlobalWorkerOptions.workerSrc = `${HOME}/legacy/build/pdf.worker.min.mjs`;
  worker ??= new pdfjs.PDFWorker();
  return pdfjs.getDocument({
    url,
    worker,
    isEvalSupported: false,
    CanvasFactory: canvasFactoryOf(() => document.createElement('canvas')),
    cMapUrl: `${HOME}/cmaps/`,
    standardFontDataUrl: `${HOME}/standard_fonts/`,
    wasmUrl: `${HOME}/wasm/`,
  });
}

/** Draws the page at its canvas's size while that is in view, and frees the pixels when it is not. Returns how to stop. */
export function drawWhileVisible(
  page: PdfJs.PDFPageProxy,
  canvas: HTMLCanvasElement,
  onFailure: (cause: unknown) => void,
): () => void {
  const { width, height } = page.getViewport({ scale: 1 });
  canvas.style.aspectRatio = `${width} / ${height}`;
  withoutPlaceholder(canvas);
  let isVisible = false;
  let drawing: PdfJs.RenderTask | undefined;

  function draw(): void {
    const sharpScale = (canvas.clientWidth * Math.max(MIN_PIXEL_RATIO, devicePixelRatio)) / width;
    const scale = isVisible ? Math.min(sharpScale, MAX_SIDE_PIXELS / Math.max(width, height)) : 0;
    const viewport = page.getViewport({ scale });
    drawing?.cancel();
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    drawing = scale > 0 ? page.render({ canvas, viewport }) : undefined;
    drawing?.promise.catch((error: Error) => {
      if (error.name !== 'RenderingCancelledException') onFailure(error);
    });
  }

  const visibility = new IntersectionObserver((entries) => {
    isVisible = entries.at(-1)?.isIntersecting === true;
    draw();
  });
  const observers = [visibility, new ResizeObserver(draw)];
  observers.forEach((observer) => observer.observe(canvas));
  return () => {
    observers.forEach((observer) => observer.disconnect());
    drawing?.cancel();
  };
}
