import type { ContentDatabase } from '../database/ContentDatabase';
import type { SearchScope } from '../search/SearchScope';
import { estimateTokenCount } from '../text/estimateTokenCount';
import { truncateText } from '../text/normalizeText';
import { removeMarkers } from './citationMarkers';
import { HISTORY_TOKEN_BUDGET, MAX_HISTORY_TURN_COUNT } from './limits';
import { listTurns } from './listTurns';
import type { HistoryTurn } from './prompts';
import { filterSourceIds } from './scopeQueries';

const MAX_HISTORY_QUESTION_LENGTH = 140;
const MAX_HISTORY_ANSWER_LENGTH = 300;

export interface QuestionContext {
  threadId: string;
  turnIndex: number;
  question: string;
  scope: SearchScope;
}

function takeTurnsWithinBudget(turns: HistoryTurn[]): HistoryTurn[] {
  let tokenCount = 0;
  return turns.filter(({ question, answer }) => {
    tokenCount += estimateTokenCount(question + answer);
    return tokenCount <= HISTORY_TOKEN_BUDGET;
  });
}

/** Newest first. A model that sees its answer to the same question copies it, so such turns are left out. */
async function listRecentTurns(db: ContentDatabase, { threadId, turnIndex, question }: QuestionContext) {
  const turns = await listTurns(db, { threadId, beforeTurnIndex: turnIndex, limit: MAX_HISTORY_TURN_COUNT });
  return turns.filter((turn) => turn.question !== question);
}

export async function findPreviousQuestion(
  db: ContentDatabase,
  context: QuestionContext,
): Promise<string | undefined> {
  return (await listRecentTurns(db, context))[0]?.question;
}

/**
 * Returns the recent turns that may enter the prompt, oldest first. A turn may enter only if every source that it
 * cites is still in the scope. An uncited answer cannot be checked.
 */
export async function loadHistory(db: ContentDatabase, context: QuestionContext): Promise<HistoryTurn[]> {
  const recentTurns = await listRecentTurns(db, context);
  const citedSourceIds = recentTurns.flatMap((turn) => turn.citedSourceIds);
  const sourceIdsInScope = await filterSourceIds(db, context.scope, citedSourceIds);
  const allowedTurns = recentTurns
    .filter(({ citations }) => citations.length > 0)
    .filter(({ citations }) => citations.every(({ source }) => source && sourceIdsInScope.has(source.id)))
    .map((turn) => ({
      question: truncateText(turn.question, MAX_HISTORY_QUESTION_LENGTH),
      answer: truncateText(removeMarkers(turn.answer), MAX_HISTORY_ANSWER_LENGTH),
    }));
  return takeTurnsWithinBudget(allowedTurns).reverse();
}
