import type { Embedder } from '../../ports/Embedder';
import { escapeControlTokens, type InitLlama, type LlamaEngine } from './llamaContext';

export const EMBEDDING_TIMEOUT_MS = 60_000;
/** Room for the special tokens that `tokenize` does not count. */
const SPECIAL_TOKEN_COUNT = 8;

// llama.rn 0.12 embedding() skips the tokens shared with the previous input. Use it again when that is fixed.
async function computeEmbedding(engine: LlamaEngine, input: string): Promise<Float32Array> {
  const { promise } = await engine.parallel.embedding(input);
  let timer: ReturnType<typeof setTimeout> | undefined;
  // `promise` never rejects: after an engine error it stays pending.
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `No embedding arrived within ${EMBEDDING_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new Error(message)), EMBEDDING_TIMEOUT_MS);
  });
  const { embedding } = await Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
  if (!embedding.every(Number.isFinite) || embedding.every((value) => value === 0)) {
    throw new Error(`The engine returned an invalid embedding of length ${embedding.length}`);
  }
  return Float32Array.from(embedding);
}

export function createLlamaEmbedder(
  initLlama: InitLlama,
  resolvePath: (relativePath: string) => string,
): Embedder {
  return {
    async load({ modelPath, maxTokenCount, pooling, endToken }) {
      // Input longer than n_batch or n_ubatch silently gives a wrong vector.
      const batchTokenCount = maxTokenCount + SPECIAL_TOKEN_COUNT;
      const engine = await initLlama({
        model: resolvePath(modelPath),
        embedding: true,
        pooling_type: pooling,
        n_ctx: batchTokenCount,
        n_batch: batchTokenCount,
        n_ubatch: batchTokenCount,
        n_parallel: 1,
      });
      await engine.parallel.enable({ n_parallel: 1, n_batch: batchTokenCount }).catch(async (error) => {
        await engine.release();
        throw error;
      });

      // parallel.embedding() adds special tokens only for a model with a start token, and Qwen3 has none.
      const createInput = (text: string) => escapeControlTokens(text) + endToken;
      const countTokens = async (text: string) => (await engine.tokenize(createInput(text))).tokens.length;

      return {
        countTokens,
        async embed(text) {
          const tokenCount = await countTokens(text);
          if (tokenCount > maxTokenCount) {
            throw new RangeError(
              `tokenCount (${tokenCount}) must not exceed maxTokenCount (${maxTokenCount})`,
            );
          }
          return computeEmbedding(engine, createInput(text));
        },
        unload: () => engine.release(),
      };
    },
  };
}
