export class PdfError extends Error {
  constructor(
    readonly code: 'password_required' | 'password_incorrect' | 'damaged',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface PdfDocument {
  pageCount: number;
  /** `pageNumber` is 1-based. A page without a text layer gives blank text. */
  extractPageText(pageNumber: number): Promise<string>;
  close(): Promise<void>;
}

export interface PdfTextExtractor {
  /** Opens the `FileStore` file at `path`. Rejects with `PdfError`. */
  open(path: string, password: string | null): Promise<PdfDocument>;
}
