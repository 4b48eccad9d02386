import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';

import { PdfError, type PdfTextExtractor } from '../../ports/PdfTextExtractor';

// The native modules never send the CORRUPT_PDF code of the library's types.
const ERROR_CODES: Record<string, PdfError['code']> = {
  PASSWORD_REQUIRED: 'password_required',
  INCORRECT_PASSWORD: 'password_incorrect',
  // iOS
  PDF_LOAD_ERROR: 'damaged',
  PDF_PAGE_ERROR: 'damaged',
  // Android
  PDF_ERROR: 'damaged',
  PDF_EXTRACTION_ERROR: 'damaged',
};

export function createPdfTextExtractor(resolvePath: (relativePath: string) => string): PdfTextExtractor {
  return {
    async open(path, password) {
      function rethrowAsPdfError(cause: { code?: string }): never {
        const code = ERROR_CODES[cause.code ?? ''];
        throw code
          ? new PdfError(code, `Cannot read path (${path}): ${cause.code}`, { cause })
          : (cause as Error);
      }

      // Android does not percent-decode a file:// URI, so both platforms get a plain path.
      const filePath = resolvePath(path);
      return {
        pageCount: await getPageCount(filePath, password ?? undefined).catch(rethrowAsPdfError),
        // Each call opens the file again. The whole-file call is faster, but marks no page boundaries.
        extractPageText: (pageNumber) =>
          extractTextFromPage(filePath, pageNumber, password ?? undefined).catch(rethrowAsPdfError),
        close: async () => {},
      };
    },
  };
}
