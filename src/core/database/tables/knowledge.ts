import type { Generated } from 'kysely';

export type SourceKind = 'text' | 'pdf' | 'image' | 'note' | 'recording';

/** `pending`: chunks are missing or stale. `keywords`: keyword search works. `complete`: also embedded. */
export type IndexStatus = 'pending' | 'keywords' | 'complete';

/** Says that the body from `offset` (UTF-16 code units) to the next anchor is on a page or starts at a time. */
export interface BodyAnchor {
  offset: number;
  pageNumber?: number;
  startMs?: number;
}

export interface KnowledgeTables {
  categories: {
    id: string;
    name: string;
    sortOrder: number;
  };
  sources: {
    id: string;
    kind: SourceKind;
    title: string;
    categoryId: string;
    filePath: string | null;
    recordingId: string | null;
    contentHash: string | null;
    indexStatus: Generated<IndexStatus>;
    embedderId: string | null;
    createdAt: number;
    updatedAt: number;
  };
  /** Separate from `sources` so that lists never read bodies. */
  sourceBodies: {
    sourceId: string;
    /** JSON `BodyAnchor[]`, sorted by offset. */
    anchors: string;
    body: string;
  };
}
