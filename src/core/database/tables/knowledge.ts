import type { Generated } from 'kysely';

export type SourceKind = 'text' | 'pdf' | 'image' | 'note' | 'recording';

/** `pending`: chunks are missing or stale. `keywords`: keyword search works. `complete`: also embedded. */
export type IndexStatus = 'pending' | 'keywords' | 'complete';

export type TextStatus =
  /** Typed, decoded or taken from a text layer. */
  | 'exact'
  /** The body is a single URL. */
  | 'link_only'
  /** A PDF or an image without readable text. */
  | 'none'
  | 'recognition_pending'
  | 'recognized'
  /** The model reached its output limit before the end of the image's text. */
  | 'recognized_partly'
  | 'recognition_failed';

export type ImportKind = 'text' | 'pdf' | 'image';

/** A `blocked` import keeps its file and waits for the user. `failureCode` says for what. */
export type ImportStatus = 'copying' | 'queued' | 'blocked' | 'imported' | 'duplicate' | 'failed';

export type ImportFailureCode =
  | 'insufficient_storage'
  | 'import_unsupported_type'
  | 'import_empty'
  | 'import_unreadable'
  | 'import_interrupted'
  | 'import_repeatedly_interrupted'
  | 'text_too_large'
  | 'text_binary'
  | 'text_encoding'
  | 'pdf_too_large'
  | 'pdf_too_many_pages'
  | 'pdf_damaged'
  | 'pdf_password_required'
  | 'pdf_password_incorrect'
  | 'image_too_large'
  | 'image_damaged';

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
    /** 1 for the default category until it is renamed: its name is then shown translated. */
    hasDefaultName: Generated<0 | 1>;
    /** Maintained by triggers. */
    sourceCount: Generated<number>;
  };
  sources: {
    id: string;
    kind: SourceKind;
    title: string;
    categoryId: string;
    filePath: string | null;
    recordingId: string | null;
    contentHash: string | null;
    pageCount: number | null;
    isPasswordProtected: Generated<0 | 1>;
    textStatus: Generated<TextStatus>;
    /** Incremented by each change of the body. */
    bodyVersion: Generated<number>;
    hasEditedTopics: Generated<0 | 1>;
    indexStatus: Generated<IndexStatus>;
    embedderId: string | null;
    createdAt: number;
    updatedAt: number;
  };
  /** Separate from `sources` so that lists never read bodies. */
  sourceBodies: {
    sourceId: string;
    /** JSON `BodyAnchor[]`, sorted by offset. A PDF page without text has no anchor. */
    anchors: string;
    body: string;
  };
  /** Unsaved editor text. `draftKey` is the source's id, or the kind of a source that does not exist yet. */
  sourceDrafts: { draftKey: string; sourceId: string | null; title: string; body: string };
  sourceTopics: {
    sourceId: string;
    topicKey: string;
    label: string;
    sortOrder: number;
    /** A copy of `sources.updatedAt`, so that an index orders a topic's sources. A trigger keeps it current. */
    updatedAt: number;
  };
  /** Maintained by triggers on `sourceTopics`. */
  topics: { topicKey: string; label: string; sourceCount: number };
  sourceImports: {
    id: string;
    fileName: string;
    kind: ImportKind;
    categoryId: string;
    status: ImportStatus;
    failureCode: ImportFailureCode | null;
    attemptCount: Generated<number>;
    /** The new source, or the existing one with the same content. */
    sourceId: string | null;
  };
  /** Files that no row refers to any longer and that may still be on disk. */
  discardedSourceFiles: { filePath: string };
}
