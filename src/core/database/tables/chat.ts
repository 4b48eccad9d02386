/**
 * An answer is stored as `interrupted` before it is generated, so a killed process needs no repair.
 * `truncated` is an answer that reached the token limit; `source_too_long` is a refused summary.
 */
export type AnswerStatus =
  'interrupted' | 'answered' | 'truncated' | 'nothing_found' | 'stopped' | 'failed' | 'source_too_long';

export interface ChatTables {
  chatThreads: {
    id: string;
    title: string;
    scopeKind: 'all' | 'category' | 'source';
    /** A category id or a source id. The row that it names may have been deleted. */
    scopeId: string | null;
    createdAt: number;
    updatedAt: number;
  };
  chatMessages: {
    id: string;
    threadId: string;
    /** Shared by a question and its answer. */
    turnIndex: number;
    role: 'user' | 'assistant';
    /** Null for a question. */
    status: AnswerStatus | null;
    text: string;
    createdAt: number;
  };
  /** The passages that an answer cites. For `nothing_found`, the closest passages, which are not citations. */
  citations: {
    messageId: string;
    /** The number of the `[n]` marker in the message text. */
    number: number;
    /** Null, with an empty `excerpt`, once the source is deleted. */
    sourceId: string | null;
    /** The position of `excerpt` in the source's body when the answer was written. */
    startOffset: number;
    pageNumber: number | null;
    startMs: number | null;
    excerpt: string;
  };
}
