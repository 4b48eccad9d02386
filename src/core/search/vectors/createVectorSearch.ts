import type { EmbeddingEngine } from '../../models/InferenceScheduler';
import { isAbortError } from '../../runtime/abort';
import type { CoreContext } from '../../runtime/CoreContext';
import type { Question, ScoredChunk } from '../rankChunks';
import { VECTORS } from '../retrievalParameters';
import { filterByScope } from '../scopeFilters';
import type { SearchDependencies } from '../SearchDependencies';
import { createVectorIndex } from './createVectorIndex';
import { selectQueuedSources } from './embeddingStore';
import { isEngineUnavailable } from './isEngineUnavailable';
import { computeDotProduct } from './vectorCodec';

interface VectorResult {
  /** Scored by cosine similarity, best first. Empty without an embedder. */
  chunks: ScoredChunk[];
  minSimilarity: number;
  /** An embedder is installed but did not see the whole scope, so a miss proves nothing. */
  isIncomplete: boolean;
}

export type VectorSearch = ReturnType<typeof createVectorSearch>;

async function embedQuestion(engine: EmbeddingEngine, { question, previousQuestion }: Question) {
  const vector = await engine.embedQuery(question);
  if (!previousQuestion) return vector;
  const previousVector = await engine.embedQuery(previousQuestion);
  const sum = vector.map((value, index) => value + VECTORS.previousQuestionWeight * previousVector[index]!);
  const length = Math.sqrt(computeDotProduct(sum, sum));
  return sum.map((value) => value / length);
}

export function createVectorSearch({ adapters, db }: CoreContext, { models, inference }: SearchDependencies) {
  const { id: embedderId, relevanceThreshold: minSimilarity } = models.embedderProfile;
  const index = createVectorIndex(db, embedderId);

  /** Returns null if the embedder fails, since keywords alone can still answer. */
  async function tryEmbedQuestion(question: Question, signal: AbortSignal): Promise<Float32Array | null> {
    try {
      return await inference.withEmbedder({ priority: 'interactive', signal }, (engine) =>
        embedQuestion(engine, question),
      );
    } catch (error) {
      if (isAbortError(error)) throw error;
      if (!isEngineUnavailable(error)) adapters.errorReporter.report(error, 'embed question');
      return null;
    }
  }

  async function searchQuestion(question: Question, signal: AbortSignal): Promise<VectorResult> {
    if (!models.isSetReady('language')) return { chunks: [], minSimilarity, isIncomplete: false };
    const queuedSource = await selectQueuedSources(db)
      .where(filterByScope('id', question.scope))
      .limit(1)
      .executeTakeFirst();
    const vector = await tryEmbedQuestion(question, signal);
    const chunks = vector ? await index.findNearestChunks(vector, question.scope) : [];
    return { chunks, minSimilarity, isIncomplete: !vector || queuedSource !== undefined };
  }

  return { searchQuestion, unloadIndex: index.unload };
}
