import type { BillingService } from '../billing/createBillingService';
import type { ModelService } from '../models/createModelService';
import { ModelMissingError, type InferenceScheduler } from '../models/InferenceScheduler';
import { isAbortError, withAbortController } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed } from '../runtime/outcome';
import { withKeepAwake } from '../runtime/withKeepAwake';
import { createYielder } from '../runtime/yielder';
import type { SearchService } from '../search/createSearchService';
import type { ActiveAnswer, ActiveAnswers } from './activeAnswers';
import { findClaim } from './citationMarkers';
import { generateAnswer, type AnswerRequest } from './generateAnswer';
import { getTurn } from './listTurns';
import { isScopeDeleted } from './scopeQueries';
import { isCompleteAnswer, type GeneratedAnswer } from './Turn';
import { saveAnswer, type CitationRow } from './turnStore';

export interface AnswerDependencies {
  billing: BillingService;
  models: ModelService;
  inference: InferenceScheduler;
  search: SearchService;
}

interface AnswerJob extends Omit<AnswerRequest, 'turnIndex'> {
  answerId: string;
  /** Runs once the question is admitted. Resolves with the index of the stored turn, or null without a thread. */
  storeTurn(): Promise<number | null>;
}

/** Returns a function that admits a question, generates its answer, stores it and counts it. */
export function createAnswerRunner(
  { adapters, changes, db, tasks }: CoreContext,
  { billing, models, inference, search }: AnswerDependencies,
  activeAnswers: ActiveAnswers,
) {
  async function generateOrKeepPartialAnswer(
    request: AnswerRequest,
    activeAnswer: ActiveAnswer,
  ): Promise<GeneratedAnswer> {
    const { signal: stopSignal } = activeAnswer.controller;
    try {
      return await withAbortController([stopSignal, tasks.shutdownSignal], ({ signal }) =>
        withKeepAwake(adapters, activeAnswer.answerId, () =>
          generateAnswer({ db, inference, search }, request, { activeAnswer, signal }),
        ),
      );
    } catch (error) {
      const partialAnswer = activeAnswer.getStreamedText();
      if (isAbortError(error))
        return { ...partialAnswer, status: stopSignal.aborted ? 'stopped' : 'interrupted' };
      if (!(error instanceof ModelMissingError)) adapters.errorReporter.report(error, 'generate answer');
      return { ...partialAnswer, status: 'failed' };
    }
  }

  async function locateCitations(answer: GeneratedAnswer, question: string): Promise<CitationRow[]> {
    const yieldToEventLoop = createYielder();
    const rows: CitationRow[] = [];
    for (const [index, passage] of answer.passages.entries()) {
      const number = index + 1;
      const claim = answer.status === 'nothing_found' ? question : findClaim(answer.text, number);
      const { excerpt, startOffset, startMs } = search.locateEvidence(passage, claim);
      rows.push({
        number,
        sourceId: passage.sourceId,
        excerpt,
        startOffset,
        startMs,
        pageNumber: passage.pageNumber,
      });
      await yieldToEventLoop();
    }
    return rows;
  }

  async function answerQuestion({ answerId, storeTurn, ...job }: AnswerJob, activeAnswer: ActiveAnswer) {
    if (await isScopeDeleted(db, job.scope)) return fail('scope_deleted');
    // The quota is checked before the model, so that a refused question never prompts a download.
    const reservation = await billing.reserveQuota('chatQuestions');
    if (!reservation) return fail('quota_exceeded');
    try {
      if (!models.isSetReady('language')) return fail('model_missing');
      const turnIndex = await storeTurn();
      if (turnIndex === null) return fail('thread_deleted');
      changes.emit({ topic: 'messages', id: job.threadId });

      const answer = await generateOrKeepPartialAnswer({ ...job, turnIndex }, activeAnswer);
      const citations = await locateCitations(answer, job.question);
      const isSaved = await saveAnswer(db, { answerId, status: answer.status, text: answer.text, citations });
      if (isSaved && isCompleteAnswer(answer)) await reservation.commit();
      const turn = await getTurn(db, { threadId: job.threadId, turnIndex });
      return turn ? succeed(turn) : fail('thread_deleted');
    } finally {
      reservation.release();
    }
  }

  return async function runAnswerJob(job: AnswerJob) {
    if (activeAnswers.getAnswer(job.threadId)) return fail('answer_in_progress');
    const activeAnswer = activeAnswers.beginAnswer(job.threadId, job.answerId);
    const outcome = answerQuestion(job, activeAnswer).finally(() => {
      activeAnswer.end();
      changes.emit({ topic: 'messages', id: job.threadId });
    });
    // Shutdown waits for the answer to be stored.
    tasks.track(outcome);
    return outcome;
  };
}
