import type { ContentDatabase } from '../database/ContentDatabase';
import type { SearchScope } from '../search/SearchScope';
import { estimateTokenCount } from '../text/estimateTokenCount';
import { removeMarkers } from './citationMarkers';
import { HISTORY_TOKEN_BUDGET, MAX_HISTORY_TURN_COUNT } from './limits';
import { listTurns } from './listTurns';
import type { HistoryTurn } from './prompts';
import { filterSourceIds } from './scopeQueries';
import { truncateText } from './truncateText';

const MAX_HISTORY_QUESTION_LENGTH = 140;
const MAX_HISTORY_ANSWER_LENGTH = 300;

export interface QuestionContext {
  threadId: string;
  turnIndex: number;
  question: string;
  scope: SearchScope;
}

function takeWithinBudget(turns: HistoryTurn[]): HistoryTurn[] {
  let tokenCount = 0;
  return turns.filter(({ question, answer }) => {
    tokenCount += estimateTokenCount(question + answer);
    return tokenCount <= HISTORY_TOKEN_BUDGET;
  });
}

/**
 * Returns the recent turns that may enter the prompt, oldest first, and the previous question for retrieval.
 * A turn may enter only if every source that it cites is still in the scope. An uncited answer cannot be checked.
 */
export async function loadHistory(
  db: ContentDatabase,
  { threadId, turnIndex, question, scope }: QuestionContext,
) {
  const recentTurns = await listTurns(db, {
    threadId,
    beforeTurnIndex: turnIndex,
    limit: MAX_HISTORY_TURN_COUNT,
  });
  // A model that sees its answer to the same question copies it.
  const otherTurns = recentTurns.filter((turn) => turn.question !== question);
  const sourceIdsInScope = await filterSourceIds(
    db,
    scope,
    otherTurns.flatMap((turn) => turn.citedSourceIds),
  );
  const allowedTurns = otherTurns
    .filter(({ citations }) => citations.length > 0)
    .filter(({ citations }) => citations.every(({ source }) => source && sourceIdsInScope.has(source.id)))
    .map((turn) => ({
      question: truncateText(turn.question, MAX_HISTORY_QUESTION_LENGTH),
      answer: truncateText(removeMarkers(turn.answer), MAX_HISTORY_ANSWER_LENGTH),
    }));
  return { history: takeWithinBudget(allowedTurns).reverse(), previousQuestion: otherTurns[0]?.question };
}
