import type { AnswerStatus } from '../database/tables/chat';
import type { SourceKind } from '../database/tables/knowledge';
import type { Passage } from '../search/Passage';

export interface CitedSource {
  id: string;
  title: string;
  kind: SourceKind;
  /** Null if the source is not a recording, or has outlived it. */
  recordingId: string | null;
}

export interface Citation {
  number: number;
  /** Null once the source is deleted. */
  source: CitedSource | null;
  excerpt: string;
  startOffset: number;
  pageNumber: number | null;
  startMs: number | null;
}

/** A question and its answer. */
export interface Turn {
  threadId: string;
  turnIndex: number;
  question: string;
  answerId: string;
  /** Markdown, with a `[n]` marker for each of `citations`. */
  answer: string;
  status: AnswerStatus | 'generating';
  citations: Citation[];
  citedSourceIds: string[];
  /** Empty unless `status` is `nothing_found`. */
  closestPassages: Citation[];
}

/** The transient state of an answer that is being generated. */
export interface AnswerProgress {
  phase: 'searching' | 'reading' | 'writing';
  /** The passages in the current prompt. */
  passages: readonly Passage[];
  text: string;
  /** Set while a source is summarized. `number` starts at 1. */
  section: { number: number; count: number } | null;
}

/** Validated answer text. The marker `[n]` refers to `passages[n - 1]`. */
export interface CitedText {
  text: string;
  passages: readonly Passage[];
}

export interface GeneratedAnswer extends CitedText {
  status: AnswerStatus;
}

export type TurnKey = Pick<Turn, 'threadId' | 'turnIndex'>;

/** Only a complete answer counts against the quota. */
export function isCompleteAnswer({ status }: Pick<Turn, 'status'>): boolean {
  return status === 'answered' || status === 'truncated';
}
