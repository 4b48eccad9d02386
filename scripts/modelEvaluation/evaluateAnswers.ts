import { getOutcomeValue } from '../../dev/getOutcomeValue';
import { removeMarkers } from '../../src/core/chat/citationMarkers';
import type { Turn } from '../../src/core/chat/Turn';
import type { Session } from '../../src/core/openSession';
import { importArticles } from '../retrieval/importArticles';
import type { Article } from '../retrieval/readSquadFile';
import { computeRate, sampleEvenly } from './sampling';
import { containsAnswer } from './textMetrics';

/** Asks each question in a new thread, over a library of all `articles` that is fully embedded. */
export async function evaluateAnswers(
  { context, services }: Session,
  articles: readonly Article[],
  limit: number,
) {
  const sourceIds = await importArticles(services, articles);
  await context.tasks.waitUntilIdle();
  const questions = articles.flatMap(({ body, questions }, articleIndex) =>
    questions.map(({ text, answers }) => ({
      text,
      sourceId: sourceIds[articleIndex]!,
      expectedAnswers: answers.map(({ start, end }) => body.slice(start, end)),
    })),
  );

  const results: { status: Turn['status']; isCorrect: boolean; isSourceCited: boolean }[] = [];
  for (const { text, sourceId, expectedAnswers } of sampleEvenly(questions, limit)) {
    const { status, answer, citedSourceIds } = getOutcomeValue(await services.chat.askQuestion({ text }));
    const answerText = removeMarkers(answer);
    const isCorrect = expectedAnswers.some((expectedAnswer) => containsAnswer(answerText, expectedAnswer));
    results.push({ status, isCorrect, isSourceCited: citedSourceIds.includes(sourceId) });
  }
  return {
    questionCount: results.length,
    answerAccuracy: computeRate(results, ({ isCorrect }) => isCorrect),
    citationAccuracy: computeRate(results, ({ isSourceCited }) => isSourceCited),
    refusalRate: computeRate(results, ({ status }) => status === 'nothing_found'),
    failureRate: computeRate(results, ({ status }) => status === 'failed'),
  };
}
