import type { Insertable } from 'kysely';

import type { ContentDatabase } from '../database/ContentDatabase';
import type { AnswerStatus, ChatTables } from '../database/tables/chat';
import type { CoreContext } from '../runtime/CoreContext';
import type { SearchScope } from '../search/SearchScope';
import { truncateText } from '../text/normalizeText';
import { MAX_THREAD_TITLE_LENGTH } from './limits';
import { filterSourceIds } from './scopeQueries';
import { getThread, toScopeColumns } from './threadStore';

export type CitationRow = Omit<Insertable<ChatTables['citations']>, 'messageId'> & { sourceId: string };

interface NewTurn {
  threadId: string;
  answerId: string;
  question: string;
  scope: SearchScope;
  isNewThread: boolean;
}

interface StoredAnswer {
  answerId: string;
  status: AnswerStatus;
  text: string;
  citations: readonly CitationRow[];
}

/**
 * Stores the question with an empty answer, and the thread if it is new. Returns the turn's index, or null if the
 * thread has been deleted.
 */
export function insertTurn({ db, adapters }: CoreContext, turn: NewTurn): Promise<number | null> {
  const { threadId, answerId, question, scope, isNewThread } = turn;
  const createdAt = adapters.clock.now();
  const title = truncateText(question, MAX_THREAD_TITLE_LENGTH);
  return db.transaction().execute(async (transaction) => {
    if (!isNewThread && !(await getThread(transaction, threadId))) return null;
    await transaction
      .insertInto('chatThreads')
      .values({ id: threadId, title, ...toScopeColumns(scope), createdAt, updatedAt: createdAt })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ updatedAt: createdAt }))
      .execute();
    const { lastIndex } = await transaction
      .selectFrom('chatMessages')
      .select(({ fn }) => fn.max<number | null>('turnIndex').as('lastIndex'))
      .where('threadId', '=', threadId)
      .where('role', '=', 'user')
      .executeTakeFirstOrThrow();
    const turnColumns = { threadId, turnIndex: (lastIndex ?? -1) + 1, createdAt };
    await transaction
      .insertInto('chatMessages')
      .values([
        { ...turnColumns, id: adapters.idGenerator.createId(), role: 'user', status: null, text: question },
        { ...turnColumns, id: answerId, role: 'assistant', status: 'interrupted', text: '' },
      ])
      .execute();
    return turnColumns.turnIndex;
  });
}

/** Replaces an answer and its citations in one transaction. Returns false if its thread has been deleted. */
export function saveAnswer(db: ContentDatabase, answer: StoredAnswer): Promise<boolean> {
  const { answerId, status, text, citations } = answer;
  return db.transaction().execute(async (transaction) => {
    const updatedRow = await transaction
      .updateTable('chatMessages')
      .set({ status, text })
      .where('id', '=', answerId)
      .returning('id')
      .executeTakeFirst();
    if (!updatedRow) return false;

    await transaction.deleteFrom('citations').where('messageId', '=', answerId).execute();
    if (citations.length === 0) return true;
    // A source can be deleted while its passage is being read.
    const sourceIds = citations.map(({ sourceId }) => sourceId);
    const existingIds = await filterSourceIds(transaction, { kind: 'all' }, sourceIds);
    const rows = citations.map((citation) => ({
      ...citation,
      messageId: answerId,
      ...(existingIds.has(citation.sourceId) ? {} : { sourceId: null, excerpt: '' }),
    }));
    await transaction.insertInto('citations').values(rows).execute();
    return true;
  });
}
