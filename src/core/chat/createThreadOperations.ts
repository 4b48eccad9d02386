import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed } from '../runtime/outcome';
import { eraseDeletedContent } from '../runtime/writeAheadLog';
import type { SearchScope } from '../search/SearchScope';
import { toSingleLine } from '../text/normalizeText';
import type { ActiveAnswers } from './activeAnswers';
import { MAX_THREAD_TITLE_LENGTH } from './limits';
import { listTurns } from './listTurns';
import { getThread, listThreads, type ThreadCursor } from './threadStore';
import type { Turn } from './Turn';

const TURN_PAGE_SIZE = 15;

interface DraftTarget {
  /** Undefined for a new thread. */
  threadId: string | undefined;
  scope: SearchScope;
}

/** A new thread has one draft per scope, so that text about one category never appears in another. */
export function getDraftKey({ threadId, scope }: DraftTarget): string {
  if (threadId !== undefined) return threadId;
  if (scope.kind === 'all') return scope.kind;
  return scope.kind === 'category' ? scope.categoryId : scope.sourceId;
}

export function createThreadOperations(context: CoreContext, activeAnswers: ActiveAnswers) {
  const { changes, db } = context;
  /** Unsent composer text by `getDraftKey`. */
  const drafts = new Map<string, string>();

  return {
    getThread: (threadId: string) => getThread(db, threadId),
    listThreads: (cursor: ThreadCursor | null = null) => listThreads(db, cursor),
    getDraft: (draftKey: string) => drafts.get(draftKey) ?? '',
    setDraft: (draftKey: string, text: string) => void drafts.set(draftKey, text),

    /** Returns one page, newest first. */
    async listTurns(threadId: string, beforeTurnIndex: number | null = null) {
      // Read before the rows, so that an answer that ends meanwhile is not reported as interrupted.
      const activeAnswerId = activeAnswers.getAnswer(threadId)?.answerId;
      const storedTurns = await listTurns(db, { threadId, beforeTurnIndex, limit: TURN_PAGE_SIZE });
      const turns = storedTurns.map((turn): Turn =>
        turn.answerId === activeAnswerId ? { ...turn, status: 'generating' } : turn,
      );
      const oldestIndex = turns.at(-1)?.turnIndex ?? 0;
      return { turns, nextCursor: oldestIndex > 0 ? oldestIndex : null };
    },

    async renameThread(threadId: string, input: string) {
      const title = toSingleLine(input);
      if (title === '' || title.length > MAX_THREAD_TITLE_LENGTH) return fail('thread_title_invalid');
      await db.updateTable('chatThreads').set({ title }).where('id', '=', threadId).execute();
      changes.emit({ topic: 'threads', id: threadId });
      return succeed();
    },

    async deleteThread(threadId: string): Promise<void> {
      await db.deleteFrom('chatThreads').where('id', '=', threadId).execute();
      activeAnswers.getAnswer(threadId)?.controller.abort();
      drafts.delete(threadId);
      eraseDeletedContent(context);
      changes.emit({ topic: 'threads', id: threadId });
    },
  };
}
