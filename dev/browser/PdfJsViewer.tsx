import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type UIEvent } from 'react';

import type { PdfViewer, PdfViewerProps } from '../../src/ports/PdfViewer';
import type { OpfsFileStore } from './opfsFileStore';
import { getPdfDocument } from './publicModules';

const RENDER_SCALE = 1.5;
/** Pages further than this from the current one hold no canvas. */
const RENDERED_PAGE_DISTANCE = 3;

type PageProps = Pick<PdfViewerProps, 'onError'> & { pdf: PDFDocumentProxy; pageNumber: number };

function PdfPage({ pdf, pageNumber, onError }: PageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    async function renderPage(page: PDFPageProxy): Promise<void> {
      const canvas = canvasRef.current;
      if (!canvas) return;
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
    }
    // Closing the document rejects its pending renders.
    pdf
      .getPage(pageNumber)
      .then(renderPage)
      .catch((error) => canvasRef.current && reportError(error));
  }, [pdf, pageNumber]);

  return <canvas ref={canvasRef} />;
}

function PdfPageList({ pdf, ...props }: PdfViewerProps & { pdf: PDFDocumentProxy }) {
  const listRef = useRef<HTMLDivElement>(null);
  const [currentPageNumber, setCurrentPageNumber] = useState(props.initialPageNumber);

  useEffect(() => {
    const list = listRef.current;
    list?.scrollTo({ top: (list.scrollHeight * (props.initialPageNumber - 1)) / pdf.numPages });
  }, [pdf, props.initialPageNumber]);

  function handleScroll({ currentTarget: list }: UIEvent): void {
    const scrollFraction = (list.scrollTop + list.clientHeight / 2) / list.scrollHeight;
    const pageNumber = Math.ceil(scrollFraction * pdf.numPages);
    if (pageNumber === currentPageNumber) return;
    setCurrentPageNumber(pageNumber);
    props.onPageChange(pageNumber);
  }

  const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
  const style = { backgroundColor: props.backgroundColor };
  return (
    <div ref={listRef} className="pdf-pages" style={style} tabIndex={0} onScroll={handleScroll}>
      {pageNumbers.map((pageNumber) => (
        <div key={pageNumber} className="pdf-page">
          {Math.abs(pageNumber - currentPageNumber) <= RENDERED_PAGE_DISTANCE && (
            <PdfPage pdf={pdf} pageNumber={pageNumber} onError={props.onError} />
          )}
        </div>
      ))}
    </div>
  );
}

/** Draws the pages only: links and text selection need the phone's viewer. */
export function createPdfJsViewer(fileStore: OpfsFileStore): PdfViewer {
  async function openPdf(path: string, password: string | null): Promise<PDFDocumentProxy> {
    const data = await fileStore.readFile(path);
    return (await getPdfDocument({ data, password: password ?? undefined })).promise;
  }

  return function PdfJsViewer(props) {
    const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
    const reportError = useEffectEvent(props.onError);

    useEffect(() => {
      const opening = openPdf(props.path, props.password);
      opening.then(setPdf, reportError);
      return () =>
        void opening.then(
          (openedPdf) => openedPdf.destroy(),
          () => {},
        );
    }, [props.path, props.password]);

    return pdf && <PdfPageList pdf={pdf} {...props} />;
  };
}
