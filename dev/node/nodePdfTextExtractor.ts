// SKELETON: the owner replaces this file.
import type { PdfTextExtractor } from '../../src/ports/PdfTextExtractor';

export function createNodePdfTextExtractor(_fileStore: object) {
  return {} as PdfTextExtractor;
}
