import { resolveCategoryId } from '../knowledge/categories';
import type { KnowledgeService } from '../knowledge/createKnowledgeService';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed } from '../runtime/outcome';
import type { SearchScope } from '../search/SearchScope';
import { removeNulCharacters } from '../text/normalizeText';
import { createActiveAnswers } from './activeAnswers';
import { createAnswerRunner, type AnswerDependencies } from './createAnswerRunner';
import { createThreadOperations } from './createThreadOperations';
import { findExcerptRange } from './findExcerptRange';
import { MAX_QUESTION_LENGTH } from './limits';
import { getTurn } from './listTurns';
import { filterSourceIds, getScopeCategoryId } from './scopeQueries';
import { getThread } from './threadStore';
import { isCompleteAnswer, type Citation, type TurnKey } from './Turn';
import { insertTurn, saveAnswer } from './turnStore';

interface Question {
  text: string;
  /** Omit to start a thread. */
  threadId?: string;
  /** The scope of a new thread. An existing thread keeps its own. */
  scope?: SearchScope;
  /** Called once the question is stored, before its answer is generated. */
  onStored?(threadId: string): void;
}

export function createChatService(
  context: CoreContext,
  { knowledge, ...dependencies }: AnswerDependencies & { knowledge: KnowledgeService },
) {
  const { adapters, changes, db, store, tasks } = context;
  const activeAnswers = createActiveAnswers(context);
  const runAnswerJob = createAnswerRunner(context, dependencies, activeAnswers);

  /** Resolves when the answer is stored, whatever its status. A refused question stores nothing. */
  async function askQuestion({ text, onStored, ...target }: Question) {
    if (text.length > MAX_QUESTION_LENGTH) return fail('question_too_long');
    const question = removeNulCharacters(text).trim();
    if (question === '') return fail('question_empty');
    const thread = target.threadId === undefined ? undefined : await getThread(db, target.threadId);
    if (thread === null) return fail('thread_deleted');

    const turn = {
      question,
      threadId: thread?.id ?? adapters.idGenerator.createId(),
      answerId: adapters.idGenerator.createId(),
      scope: thread?.scope ?? target.scope ?? { kind: 'all' },
    };
    return runAnswerJob({
      ...turn,
      task: 'answer',
      async storeTurn() {
        const turnIndex = await insertTurn(context, { ...turn, isNewThread: !thread });
        if (turnIndex !== null) onStored?.(turn.threadId);
        return turnIndex;
      },
    });
  }

  /** Replaces an answer that used no quota. A counted answer is never replaced: ask its question again. */
  async function replaceAnswer(turnKey: TurnKey, task: 'answer' | 'answerAnyway') {
    const turn = await getTurn(db, turnKey);
    const thread = await getThread(db, turnKey.threadId);
    if (!turn || !thread) return fail('thread_deleted');
    const { answerId, question, turnIndex } = turn;
    if (isCompleteAnswer(turn)) return succeed(turn);

    return runAnswerJob({
      threadId: thread.id,
      scope: thread.scope,
      answerId,
      question,
      task,
      async storeTurn() {
        await saveAnswer(db, { answerId, status: 'interrupted', text: '', citations: [] });
        return turnIndex;
      },
    });
  }

  function stopAnswer(threadId: string): void {
    activeAnswers.getAnswer(threadId)?.controller.abort();
  }

  async function stopAnswersFromDeletedSources(): Promise<void> {
    for (const [threadId, { passages }] of Object.entries(store.get(activeAnswers.progressAtom))) {
      const sourceIds = passages.map(({ sourceId }) => sourceId);
      const existingIds = await filterSourceIds(db, { kind: 'all' }, sourceIds);
      if (sourceIds.some((sourceId) => !existingIds.has(sourceId))) stopAnswer(threadId);
    }
  }

  return {
    ...createThreadOperations(context, activeAnswers),
    /** The answers being generated, by thread id. */
    progressAtom: activeAnswers.progressAtom,
    askQuestion,
    stopAnswer,
    retryAnswer: (turnKey: TurnKey) => replaceAnswer(turnKey, 'answer'),
    answerAnyway: (turnKey: TurnKey) => replaceAnswer(turnKey, 'answerAnyway'),

    /** Files the note in the category of the thread's scope, so that separate material stays separate. */
    async saveAnswerAsNote({ threadId, ...note }: { threadId: string; title: string; body: string }) {
      const thread = await getThread(db, threadId);
      if (!thread) return fail('thread_deleted');
      const categoryId = await resolveCategoryId(db, await getScopeCategoryId(db, thread.scope));
      const outcome = await knowledge.createNote({ ...note, categoryId });
      return outcome.ok ? succeed({ ...outcome.value, categoryId }) : outcome;
    },

    /** Returns the excerpt's range in the current body, or null if an edit has removed it. */
    async locateCitation(citation: Citation) {
      const sourceText = citation.source && (await knowledge.getSourceText(citation.source.id));
      return sourceText && findExcerptRange(sourceText.body, citation);
    },

    async start(): Promise<void> {
      tasks.onShutdown(
        changes.subscribe(({ topic }) => {
          if (topic === 'sources')
            tasks.run('stop answers from deleted sources', stopAnswersFromDeletedSources);
        }),
      );
    },
  };
}
