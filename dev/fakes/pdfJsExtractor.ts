import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';

import type { FileStore } from '../../src/ports/FileStore';
import { PdfError, type PdfTextExtractor } from '../../src/ports/PdfTextExtractor';

type GetDocument = (source: {
  data: Uint8Array;
  password?: string;
}) => PDFDocumentLoadingTask | Promise<PDFDocumentLoadingTask>;

async function extractPageText(pdf: PDFDocumentProxy, pageNumber: number): Promise<string> {
  try {
    const page = await pdf.getPage(pageNumber);
    // The phone's extractors leave ligatures as they are.
    const { items } = await page.getTextContent({ disableNormalization: true });
    page.cleanup();
    return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  } catch (cause) {
    throw new PdfError('damaged', `Cannot read pageNumber (${pageNumber})`, { cause });
  }
}

/** `getDocument` is pdf.js's, from the build that suits the runtime. */
export function createPdfJsExtractor(fileStore: FileStore, getDocument: GetDocument): PdfTextExtractor {
  return {
    async open(path, password) {
      const data = await fileStore.readBytes(path, 0, (await fileStore.getSizeBytes(path)) ?? 0);
      const loadingTask = await getDocument({ data, password: password ?? undefined });
      try {
        const pdf = await loadingTask.promise;
        return {
          pageCount: pdf.numPages,
          extractPageText: (pageNumber) => extractPageText(pdf, pageNumber),
          close: () => loadingTask.destroy(),
        };
      } catch (cause) {
        await loadingTask.destroy();
        const passwordCode = password ? 'password_incorrect' : 'password_required';
        const code = (cause as Error).name === 'PasswordException' ? passwordCode : 'damaged';
        throw new PdfError(code, `Cannot open path (${path})`, { cause });
      }
    },
  };
}
