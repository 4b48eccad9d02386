import type { SourceKind } from '../database/tables/knowledge';

/** Says that the body from `offset` to the next anchor is spoken from `startMs`. */
export interface TimeAnchor {
  offset: number;
  startMs: number;
}

/** A chunk with its source. `text` is the body from `startOffset` to `endOffset`. */
export interface Passage {
  chunkId: number;
  sourceId: string;
  sourceTitle: string;
  sourceKind: SourceKind;
  text: string;
  startOffset: number;
  endOffset: number;
  pageNumber: number | null;
  startMs: number | null;
  /** The anchors in effect within the passage. Empty unless the source is a recording. */
  timeAnchors: TimeAnchor[];
}
