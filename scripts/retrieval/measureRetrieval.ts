import { withTemporarySession } from '../../dev/node/withTemporarySession';
import { PASSAGE_TOKEN_BUDGET } from '../../src/core/chat/limits';
import type { Services } from '../../src/core/createServices';
import type { Passage } from '../../src/core/search/Passage';
import { importArticles } from './importArticles';
import type { Article, LabelledQuestion } from './readSquadFile';

function retrievePassages({ search }: Services, { text }: LabelledQuestion) {
  const { signal } = new AbortController();
  return search.retrievePassages({
    question: text,
    scope: { kind: 'all' },
    tokenBudget: PASSAGE_TOKEN_BUDGET,
    signal,
  });
}

function sumLengths(passages: readonly Passage[]): number {
  return passages.reduce((sum, { text }) => sum + text.length, 0);
}

function computeRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : Number((numerator / denominator).toFixed(4));
}

/** Asks every question of a library that holds every article. */
async function measureRanking(services: Services, articles: readonly Article[]) {
  const passagesByChunkId = new Map<number, Passage>();
  const questions: (LabelledQuestion & { sourceId: string })[] = [];
  for (const [index, sourceId] of (await importArticles(services, articles)).entries()) {
    questions.push(...articles[index]!.questions.map((question) => ({ ...question, sourceId })));
    const passages = await services.search.listSourcePassages(sourceId);
    passages.forEach((passage) => passagesByChunkId.set(passage.chunkId, passage));
  }

  const totals = { hitsAt1: 0, hitsAt5: 0, promptHits: 0, promptLength: 0, bestFiveLength: 0 };
  for (const question of questions) {
    const holdsAnswer = ({ sourceId, startOffset, endOffset }: Passage) =>
      sourceId === question.sourceId &&
      question.answers.some(({ start, end }) => startOffset <= start && end <= endOffset);
    const { isRelevant, passages, rankedChunkIds } = await retrievePassages(services, question);
    const bestFive = rankedChunkIds.slice(0, 5).flatMap((chunkId) => passagesByChunkId.get(chunkId) ?? []);
    totals.hitsAt1 += Number(bestFive.slice(0, 1).some(holdsAnswer));
    totals.hitsAt5 += Number(bestFive.some(holdsAnswer));
    if (!isRelevant) continue;
    totals.promptHits += Number(passages.some(holdsAnswer));
    totals.promptLength += sumLengths(passages);
    totals.bestFiveLength += sumLengths(bestFive);
  }
  return {
    questionCount: questions.length,
    chunkCount: passagesByChunkId.size,
    recallAt1: computeRatio(totals.hitsAt1, questions.length),
    recallAt5: computeRatio(totals.hitsAt5, questions.length),
    promptAnswerRecall: computeRatio(totals.promptHits, questions.length),
    promptSizeRatio: computeRatio(totals.promptLength, totals.bestFiveLength),
  };
}

async function countAccepted(services: Services, questions: readonly LabelledQuestion[]): Promise<number> {
  let acceptedCount = 0;
  for (const question of questions)
    acceptedCount += Number((await retrievePassages(services, question)).isRelevant);
  return acceptedCount;
}

/** Asks every question of a library that holds only the even-indexed articles. */
async function measureRefusals(services: Services, articles: readonly Article[]) {
  const importedArticles = articles.filter((_, index) => index % 2 === 0);
  await importArticles(services, importedArticles);
  const answerable = importedArticles.flatMap(({ questions }) => questions);
  const offTopic = articles.filter((_, index) => index % 2 === 1).flatMap(({ questions }) => questions);
  const refusedCount = offTopic.length - (await countAccepted(services, offTopic));
  return {
    answerableAcceptanceRate: computeRatio(await countAccepted(services, answerable), answerable.length),
    offTopicRefusalRate: computeRatio(refusedCount, offTopic.length),
  };
}

/** Measures keyword search alone: no model is installed. A rate with no question behind it is null. */
export async function measureRetrieval(articles: readonly Article[]) {
  return {
    ...(await withTemporarySession(({ services }) => measureRanking(services, articles))),
    ...(await withTemporarySession(({ services }) => measureRefusals(services, articles))),
  };
}
