import type { LoadedEmbedder } from '../../ports/Embedder';
import type { EmbeddingEngine } from './InferenceScheduler';
import type { EmbedderProfile } from './modelCatalog';

function normalizeVector(vector: Float32Array): Float32Array {
  const norm = Math.sqrt(vector.reduce((sum, value) => sum + value * value, 0));
  return norm === 0 ? vector : vector.map((value) => value / norm);
}

/** Splits at a space shortly before the middle, or else between two code points. */
function splitInHalf(text: string): [string, string] {
  const characters = [...text];
  const middleIndex = Math.floor(characters.length / 2);
  const spaceIndex = characters.lastIndexOf(' ', middleIndex);
  const splitIndex = spaceIndex > middleIndex / 2 ? spaceIndex : middleIndex;
  return [characters.slice(0, splitIndex).join(''), characters.slice(splitIndex).join('')];
}

export function createEmbeddingEngine(embedder: LoadedEmbedder, profile: EmbedderProfile): EmbeddingEngine {
  /** Text over the token limit gets the mean direction of its halves. */
  async function embedText(prefix: string, text: string): Promise<Float32Array> {
    if (text.length < 2 || (await embedder.countTokens(prefix + text)) <= profile.maxTokenCount) {
      const vector = await embedder.embed(prefix + text);
      if (vector.length < profile.dimensionCount) {
        throw new RangeError(
          `The embedding's length (${vector.length}) is less than dimensionCount (${profile.dimensionCount})`,
        );
      }
      return normalizeVector(vector.slice(0, profile.dimensionCount));
    }
    const [firstHalf, secondHalf] = splitInHalf(text);
    const firstVector = await embedText(prefix, firstHalf);
    const secondVector = await embedText(prefix, secondHalf);
    return normalizeVector(firstVector.map((value, index) => value + (secondVector[index] ?? 0)));
  }

  return {
    embedQuery: (text) => embedText(profile.queryPrefix, text),
    embedDocument: (text) => embedText(profile.documentPrefix, text),
  };
}
