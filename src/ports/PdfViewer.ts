import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** A `FileStore` path. */
  path: string;
  password: string | null;
  /** 1-based. */
  initialPageNumber: number;
  backgroundColor: string;
  onPageChange(pageNumber: number): void;
  onLinkPress(url: string): void;
  onError(error: unknown): void;
}

/** Fills its parent. */
export type PdfViewer = ComponentType<PdfViewerProps>;
