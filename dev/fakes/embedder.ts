import { listGrams, splitWords, type Word } from '../../src/core/text/analyzer';
import { estimateTokenCount } from '../../src/core/text/estimateTokenCount';
import type { Embedder } from '../../src/ports/Embedder';

const DIMENSION_COUNT = 1024;
const GRAM_LENGTH = 4;
const DIMENSIONS_PER_FEATURE = 16;
// The catalog wraps a query in an instruction, which would make all queries alike.
const QUERY_INSTRUCTION = /^Instruct:.*\nQuery:/;

/** Short words, which are mostly function words, yield no feature. */
function listFeatures({ text, gramLength }: Word): string[] {
  return listGrams(text, gramLength ?? GRAM_LENGTH);
}

/** FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

function embedText(text: string): Float32Array {
  const features = new Set(splitWords(text.replace(QUERY_INSTRUCTION, '')).flatMap(listFeatures));
  const vector = new Float32Array(DIMENSION_COUNT);
  for (const feature of features.size > 0 ? features : [text]) {
    let state = hashText(feature);
    for (let count = 0; count < DIMENSIONS_PER_FEATURE; count++) {
      state = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) + 1;
      vector[(state >>> 8) % DIMENSION_COUNT]! += state < 0 ? -1 : 1;
    }
  }
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

/** Embeds hashed character n-grams: texts are similar when they share spellings, whatever they mean. */
export function createFakeEmbedder() {
  const embeddedTexts: string[] = [];
  const synonyms = new Map<string, string>();
  let nextError: Error | null = null;

  const embedder: Embedder = {
    load: async ({ maxTokenCount }) => ({
      async embed(text) {
        const tokenCount = estimateTokenCount(text);
        if (tokenCount > maxTokenCount) {
          throw new RangeError(`text has ${tokenCount} tokens, above maxTokenCount (${maxTokenCount})`);
        }
        const error = nextError;
        nextError = null;
        if (error) throw error;
        embeddedTexts.push(text);
        return embedText([...synonyms].reduce((result, [from, to]) => result.replaceAll(from, to), text));
      },
      countTokens: async (text) => estimateTokenCount(text),
      unload: async () => {},
    }),
  };

  return {
    ...embedder,
    /** Returns the texts embedded since the last call. */
    takeEmbeddedTexts: (): string[] => embeddedTexts.splice(0),
    /** Makes `text` embed as `meaning` does, as a real model would for a paraphrase or a translation. */
    addSynonym: (text: string, meaning: string): void => void synonyms.set(text, meaning),
    failNextEmbedding(error = new Error('The embedder failed')): void {
      nextError = error;
    },
  };
}
