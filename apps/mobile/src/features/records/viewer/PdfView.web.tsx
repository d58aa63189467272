import type { PDFPageProxy } from 'pdfjs-dist';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { drawWhileVisible, openPdf } from './browserPdf';
import { BrowserZoom } from './BrowserZoom';
import { Opening } from './Opening';
import type { FileViewProps } from './viewProps';

interface PdfPageProps extends Pick<FileViewProps, 'onUnreadable'> {
  readonly page: PDFPageProxy;
  readonly pageCount: number;
}

function PdfPage({ page, pageCount, onUnreadable }: PdfPageProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(
    () => (canvas.current ? drawWhileVisible(page, canvas.current, onUnreadable) : undefined),
    [page, onUnreadable],
  );
  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={`Page ${page.pageNumber} of ${pageCount}`}
      style={{ width: '100%', background: 'white' }}
    />
  );
}

export function PdfView({ uri, title, onUnreadable }: FileViewProps): ReactElement {
  const [pages, setPages] = useState<readonly PDFPageProxy[]>([]);

  useEffect(() => {
    const opening = openPdf(uri);
    opening
      .then((task) => task.promise)
      .then((pdf) => Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))))
      .then(setPages, onUnreadable);
    return () => void opening.then((task) => task.destroy(), onUnreadable);
  }, [uri, onUnreadable]);

  if (pages.length === 0) return <Opening />;
  return (
    <BrowserZoom title={title}>
      {pages.map((page) => (
        <PdfPage key={page.pageNumber} page={page} pageCount={pages.length} onUnreadable={onUnreadable} />
      ))}
    </BrowserZoom>
  );
}
