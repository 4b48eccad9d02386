import { PdfError, type PdfDocument, type PdfTextExtractor } from '../../../ports/PdfTextExtractor';
import type { BodyAnchor } from '../../database/tables/knowledge';
import { throwIfAborted } from '../../runtime/abort';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { createYielder } from '../../runtime/yielder';
import type { SourceText } from '../bodyQueries';
import { MAX_BODY_LENGTH, MAX_PDF_PAGE_COUNT } from '../limits';
import { cleanPageText } from './cleanPageText';

export interface PdfReadOptions {
  password: string | null;
  signal: AbortSignal;
  onProgress(pageNumber: number, pageCount: number): void;
}

/** Opens the PDF for the duration of `read`, and turns a `PdfError` into a failure. */
export async function withPdfDocument<Value, Code extends string>(
  extractor: PdfTextExtractor,
  { path, password }: { path: string; password: string | null },
  read: (pdf: PdfDocument) => Promise<Outcome<Value, Code>>,
): Promise<Outcome<Value, Code | `pdf_${PdfError['code']}`>> {
  let pdf: PdfDocument | undefined;
  try {
    pdf = await extractor.open(path, password);
    return await read(pdf);
  } catch (error) {
    if (error instanceof PdfError) return fail(`pdf_${error.code}`);
    throw error;
  } finally {
    await pdf?.close();
  }
}

/** One damaged page does not refuse the document: it is listed among the pages without readable text. */
async function readPageText(pdf: PdfDocument, pageNumber: number): Promise<string> {
  try {
    return cleanPageText(await pdf.extractPageText(pageNumber));
  } catch (error) {
    if (error instanceof PdfError) return '';
    throw error;
  }
}

async function readPages(
  pdf: PdfDocument,
  { signal, onProgress }: PdfReadOptions,
): Promise<Outcome<SourceText & { pageCount: number }, 'pdf_too_many_pages' | 'text_too_large'>> {
  const { pageCount } = pdf;
  if (pageCount > MAX_PDF_PAGE_COUNT) return fail('pdf_too_many_pages');
  const yieldToEventLoop = createYielder();
  const anchors: BodyAnchor[] = [];
  let body = '';
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await yieldToEventLoop();
    throwIfAborted(signal);
    onProgress(pageNumber, pageCount);
    const text = await readPageText(pdf, pageNumber);
    // A scanned page often has a text layer that holds only its page number.
    if (!/\p{L}|\d\D+\d/u.test(text)) continue;
    if (anchors.length > 0) body += '\n\n';
    anchors.push({ offset: body.length, pageNumber });
    body += text;
    if (body.length > MAX_BODY_LENGTH) return fail('text_too_large');
  }
  return succeed({ body, anchors, pageCount });
}

export function readPdfFile(extractor: PdfTextExtractor, path: string, options: PdfReadOptions) {
  return withPdfDocument(extractor, { path, password: options.password }, (pdf) => readPages(pdf, options));
}
