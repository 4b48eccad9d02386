import type { ContentDatabase } from '../database/ContentDatabase';
import type { InferenceScheduler } from '../models/InferenceScheduler';
import { retryAfterInterruption } from '../models/retryAfterInterruption';
import type { SearchService } from '../search/createSearchService';
import type { Passage } from '../search/Passage';
import type { ActiveAnswer } from './activeAnswers';
import { removeMarkers } from './citationMarkers';
import { completePrompt } from './completePrompt';
import { findPreviousQuestion, loadHistory, type QuestionContext } from './history';
import { CLOSEST_PASSAGE_COUNT, MAX_ANSWER_TOKEN_COUNT, PASSAGE_TOKEN_BUDGET } from './limits';
import { parseOutput, parsePartialOutput } from './parseOutput';
import { selectSourcesInScope } from './scopeQueries';
import { summarizeSource } from './summarizeSource';
import { asksForSummary, asksForWholeSummary, mentionsTitle } from './summaryRequest';
import type { GeneratedAnswer } from './Turn';

export interface AnswerRequest extends QuestionContext {
  /** `answerAnyway` runs the model whatever the relevance of the passages, and lets it use its own knowledge. */
  task: 'answer' | 'answerAnyway';
}

interface Dependencies {
  db: ContentDatabase;
  inference: InferenceScheduler;
  search: SearchService;
}

/** Returns the source to summarize whole: the only one in the scope, or a retrieved one that the question names. */
async function findSummarySourceId(
  db: ContentDatabase,
  { question, scope }: AnswerRequest,
  passages: readonly Passage[],
): Promise<string | undefined> {
  if (!asksForSummary(question)) return undefined;
  const firstSources = await selectSourcesInScope(db, scope).limit(2).execute();
  const namedSources = passages
    .map(({ sourceId, sourceTitle }) => ({ id: sourceId, title: sourceTitle }))
    .filter(({ title }) => mentionsTitle(question, title))
    .sort((a, b) => b.title.length - a.title.length);
  const [source] = firstSources.length === 1 ? firstSources : namedSources;
  return source && asksForWholeSummary(question, source.title) ? source.id : undefined;
}

function createDeclinedAnswer(passages: readonly Passage[]): GeneratedAnswer {
  return { status: 'nothing_found', text: '', passages: passages.slice(0, CLOSEST_PASSAGE_COUNT) };
}

export async function generateAnswer(
  { db, inference, search }: Dependencies,
  request: AnswerRequest,
  { activeAnswer, signal }: { activeAnswer: ActiveAnswer; signal: AbortSignal },
): Promise<GeneratedAnswer> {
  const { task, question, scope } = request;
  const previousQuestion = await findPreviousQuestion(db, request);
  const { isRelevant, passages } = await retryAfterInterruption(() =>
    search.retrievePassages({ question, previousQuestion, scope, tokenBudget: PASSAGE_TOKEN_BUDGET, signal }),
  );

  const summarySourceId = task === 'answer' && (await findSummarySourceId(db, request, passages));
  if (summarySourceId) {
    // A source that is still being indexed has only some of its passages.
    await search.indexSource(summarySourceId);
    const sourcePassages = await search.listSourcePassages(summarySourceId);
    return summarizeSource(inference, { question, passages: sourcePassages, activeAnswer, signal });
  }
  if (task === 'answer' && (!isRelevant || passages.length === 0)) return createDeclinedAnswer(passages);

  // Loading the model can take seconds, so the passages are shown before it.
  activeAnswer.setProgress({ phase: 'reading', passages });
  const { output, isTruncated, promptPassages } = await completePrompt(inference, {
    loadContent: async () => ({ task, question, passages, history: await loadHistory(db, request) }),
    maxTokenCount: MAX_ANSWER_TOKEN_COUNT,
    activeAnswer,
    signal,
    parsePartial: parsePartialOutput,
  });
  const answer = parseOutput(output, promptPassages);
  if (!answer) return createDeclinedAnswer(passages);
  if (!/[\p{L}\p{N}]/u.test(removeMarkers(answer.text))) return { status: 'failed', text: '', passages: [] };
  return { ...answer, status: isTruncated ? 'truncated' : 'answered' };
}
