import type * as SqliteModule from '@sqlite.org/sqlite-wasm';
import type * as PdfJsModule from 'pdfjs-dist';

/** Both libraries find their other files through `import.meta.url`, so they stay outside the bundle. */
function importPublicModule<Module>(url: string): Promise<Module> {
  return import(/* @metro-ignore */ url) as Promise<Module>;
}

export async function loadSqlite(): Promise<SqliteModule.Sqlite3Static> {
  const { default: initSqlite } = await importPublicModule<typeof SqliteModule>('/sqlite/index.mjs');
  return initSqlite();
}

/** Without it, pdf.js starts a worker for every document. */
let sharedPdfWorker: PdfJsModule.PDFWorker | undefined;

export async function getPdfDocument(source: { data: Uint8Array | ArrayBuffer; password?: string }) {
  const pdfJs = await importPublicModule<typeof PdfJsModule>('/pdfjs/legacy/build/pdf.min.mjs');
  pdfJs.GlobalWorkerOptions.workerSrc = '/pdfjs/legacy/build/pdf.worker.min.mjs';
  sharedPdfWorker ??= pdfJs.PDFWorker.create({ verbosity: pdfJs.VerbosityLevel.ERRORS });
  return pdfJs.getDocument({
    ...source,
    worker: sharedPdfWorker,
    cMapUrl: '/pdfjs/cmaps/',
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
    isEvalSupported: false,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
  });
}
