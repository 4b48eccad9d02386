import type { Generated } from 'kysely';

export interface SearchTables {
  /** The sources whose chunks are missing or stale. A newer change replaces the row, and so its id. */
  indexJobs: {
    id: Generated<number>;
    sourceId: string;
  };
  chunks: {
    /** Never reused. */
    id: Generated<number>;
    sourceId: string;
    startOffset: number;
    endOffset: number;
    pageNumber: number | null;
    startMs: number | null;
    /** JSON `TimeAnchor[]`. */
    timeAnchors: string;
    text: string;
  };
  /** FTS5. `rowid` is the chunk's id, and `terms` has one line per sentence. */
  chunkIndex: { rowid: number; terms: string };
  /** Deleted chunks that are still in `chunkIndex`. */
  deletedChunks: { chunkId: number };
  /** Gives each source's title the stable integer key that FTS5 needs. */
  sourceTitles: { id: Generated<number>; sourceId: string; terms: string };
  /** FTS5 over `sourceTitles`, maintained by triggers. */
  titleIndex: { rowid: number; terms: string };
  /** Separate from `chunkVectors` so that loading the sign bits reads no vector. */
  chunkEmbeddings: {
    /** Ascends in the order of insertion. */
    id: Generated<number>;
    chunkId: number;
    embedderId: string;
    signBits: Uint8Array;
  };
  chunkVectors: {
    chunkId: number;
    /** A float32 unit vector. */
    vector: Uint8Array;
  };
}
