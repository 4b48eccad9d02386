import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed } from '../runtime/outcome';
import type { ActiveAnswers } from './activeAnswers';
import { MAX_THREAD_TITLE_LENGTH } from './limits';
import { listTurns } from './listTurns';
import { getThread, listThreads, type ThreadCursor } from './threadStore';
import type { Turn } from './Turn';

const TURN_PAGE_SIZE = 15;

export function createThreadOperations({ changes, db }: CoreContext, activeAnswers: ActiveAnswers) {
  /** Unsent composer text by thread id. The key is undefined for a new thread. */
  const drafts = new Map<string | undefined, string>();

  return {
    getThread: (threadId: string) => getThread(db, threadId),
    listThreads: (cursor: ThreadCursor | null = null) => listThreads(db, cursor),
    getDraft: (threadId: string | undefined) => drafts.get(threadId) ?? '',
    setDraft: (threadId: string | undefined, text: string) => void drafts.set(threadId, text),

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
      const title = input.replace(/[\s\0]+/g, ' ').trim();
      if (title === '' || title.length > MAX_THREAD_TITLE_LENGTH) return fail('thread_title_invalid');
      await db.updateTable('chatThreads').set({ title }).where('id', '=', threadId).execute();
      changes.emit({ topic: 'threads', id: threadId });
      return succeed();
    },

    async deleteThread(threadId: string): Promise<void> {
      await db.deleteFrom('chatThreads').where('id', '=', threadId).execute();
      activeAnswers.getAnswer(threadId)?.controller.abort();
      drafts.delete(threadId);
      changes.emit({ topic: 'threads', id: threadId });
    },
  };
}
