import type * as PdfJs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';

/** Sharp at the greatest zoom on a phone, and a bound on memory whatever the page's shape. */
const LONG_SIDE_PIXELS = 2400;

// pdf.js starts a worker and fetches its decoders and fonts by address, so it is served as it is
// published instead of being bundled. metro.config.js puts it there.
const HOME = `${__DEV__ ? '' : process.env.EXPO_BASE_URL}/pdfjs/${version}`;

export async function openPdf(url: string): Promise<PdfJs.PDFDocumentLoadingTask> {
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ `${HOME}/legacy/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${HOME}/legacy/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url,
    isEvalSupported: false,
    cMapUrl: `${HOME}/cmaps/`,
    standardFontDataUrl: `${HOME}/standard_fonts/`,
    wasmUrl: `${HOME}/wasm/`,
  });
}

/** Draws the page while its canvas is in view, and frees the pixels when it is not. Returns how to stop. */
export function drawWhileVisible(
  page: PdfJs.PDFPageProxy,
  canvas: HTMLCanvasElement,
  onFailure: () => void,
): () => void {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: LONG_SIDE_PIXELS / Math.max(width, height) });
  canvas.style.aspectRatio = `${width} / ${height}`;
  let drawing: PdfJs.RenderTask | undefined;

  const observer = new IntersectionObserver((entries) => {
    const isVisible = entries.at(-1)?.isIntersecting;
    drawing?.cancel();
    canvas.width = isVisible ? viewport.width : 1;
    canvas.height = isVisible ? viewport.height : 1;
    drawing = isVisible ? page.render({ canvas, viewport }) : undefined;
    drawing?.promise.catch((error: Error) => {
      if (error.name !== 'RenderingCancelledException') onFailure();
    });
  });
  observer.observe(canvas);
  return () => {
    observer.disconnect();
    drawing?.cancel();
  };
}
