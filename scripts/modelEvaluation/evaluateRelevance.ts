import { createEngineLoaders } from '../../src/core/models/engineLoaders';
import type { Session } from '../../src/core/openSession';
import { computeDotProduct } from '../../src/core/search/vectors/vectorCodec';
import { importArticles } from '../retrieval/importArticles';
import type { Article } from '../retrieval/readSquadFile';
import { computeRate, sampleEvenly } from './sampling';

/** A false "nothing on this topic" is the worst failure, so the threshold must keep this share of questions. */
const MIN_ACCEPTANCE_RATE = 0.98;

/**
 * Embeds the chunks of the even-indexed articles and compares the best similarity of their questions with that of
 * the other articles' questions. `session` needs no installed model.
 */
export async function evaluateRelevance(
  { context, services }: Session,
  articles: readonly Article[],
  limit: number,
) {
  const { models, search } = services;
  const { engine, unload } = await createEngineLoaders(context.adapters, models).embedder.load();
  const importedArticles = articles.filter((_, index) => index % 2 === 0);
  const chunkVectors: Float32Array[] = [];
  for (const sourceId of await importArticles(services, importedArticles)) {
    for (const { text } of await search.listSourcePassages(sourceId)) {
      chunkVectors.push(await engine.embedDocument(text));
    }
  }

  async function listBestSimilarities(askedArticles: readonly Article[]): Promise<number[]> {
    const similarities: number[] = [];
    for (const { text } of sampleEvenly(
      askedArticles.flatMap(({ questions }) => questions),
      limit,
    )) {
      const queryVector = await engine.embedQuery(text);
      similarities.push(Math.max(...chunkVectors.map((vector) => computeDotProduct(queryVector, vector))));
    }
    return similarities.sort((a, b) => a - b);
  }

  const answerable = await listBestSimilarities(importedArticles);
  const offTopic = await listBestSimilarities(articles.filter((_, index) => index % 2 === 1));
  await unload();
  const describeThreshold = (threshold: number) => ({
    threshold,
    answerableAcceptanceRate: computeRate(answerable, (similarity) => similarity >= threshold),
    offTopicRefusalRate: computeRate(offTopic, (similarity) => similarity < threshold),
  });
  return {
    current: describeThreshold(models.embedderProfile.relevanceThreshold),
    suggested: describeThreshold(answerable[Math.floor((1 - MIN_ACCEPTANCE_RATE) * answerable.length)]!),
  };
}
