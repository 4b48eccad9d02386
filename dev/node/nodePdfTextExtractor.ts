import path from 'node:path';

import type * as PdfJs from 'pdfjs-dist';

import type { FileStore } from '../../src/ports/FileStore';
import type { PdfTextExtractor } from '../../src/ports/PdfTextExtractor';
import { createPdfJsExtractor } from '../fakes/pdfJsExtractor';

export function createNodePdfTextExtractor(fileStore: FileStore): PdfTextExtractor {
  return createPdfJsExtractor(fileStore, (source) => {
    // pdf.js is an ES module that uses import.meta. Node's own require loads it, and Jest's does not.
    const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
    const { getDocument, VerbosityLevel } = nodeRequire('pdfjs-dist/legacy/build/pdf.mjs') as typeof PdfJs;
    const packageDirectory = path.dirname(nodeRequire.resolve('pdfjs-dist/package.json'));
    return getDocument({
      ...source,
      cMapUrl: `${packageDirectory}/cmaps/`,
      standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    });
  });
}
