import type { Page, PageOptions } from '../page';
import { openPdf, rejectPdf } from './openPdf';
import { placeWords } from './placeWords';
import { readTextLayer } from './textLayer';

export async function readPdf(bytes: Uint8Array, options: PageOptions): Promise<Page[]> {
  const document = await openPdf(bytes);
  try {
    const pages: Page[] = [];
    for (let number = 1; number <= document.numPages; number++) {
      options.onPage?.(number, document.numPages);
      const { width, height, runs } = await readTextLayer(await document.getPage(number).catch(rejectPdf));
      pages.push({ number, width, height, source: 'text', words: placeWords(runs) });
    }
    return pages;
  } finally {
    await document.destroy();
  }
}
