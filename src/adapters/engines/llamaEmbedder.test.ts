import { createLlamaEmbedder, EMBEDDING_TIMEOUT_MS } from './llamaEmbedder';

async function loadEmbedder(promise) {
  const embedding = jest.fn(async () => ({ requestId: 1, promise }));
  const engine = {
    tokenize: async () => ({ tokens: [1] }),
    parallel: { enable: async () => true, embedding },
  };
  const options = { modelPath: 'model.bin', maxTokenCount: 8, pooling: 'last', endToken: '<|endoftext|>' };
  return { embedding, ...(await createLlamaEmbedder(async () => engine, String).load(options)) };
}

afterEach(() => jest.useRealTimers());

test('appends the end token that llama.rn leaves out', async () => {
  const { embed, embedding } = await loadEmbedder(Promise.resolve({ embedding: [1, 0] }));

  await embed('Hello');

  expect(embedding).toHaveBeenCalledWith('Hello<|endoftext|>');
});

test.each([[[0, 0]], [[NaN, 1]], [[]]])('rejects the vector %p', async (vector) => {
  const { embed } = await loadEmbedder(Promise.resolve({ embedding: vector }));

  await expect(embed('Hello')).rejects.toThrow('invalid embedding');
});

test('times out when the engine never answers', async () => {
  jest.useFakeTimers();
  const { embed } = await loadEmbedder(new Promise(() => {}));

  const [outcome] = await Promise.allSettled([
    embed('Hello'),
    jest.advanceTimersByTimeAsync(EMBEDDING_TIMEOUT_MS),
  ]);

  expect(outcome.reason.message).toBe(`No embedding arrived within ${EMBEDDING_TIMEOUT_MS} ms`);
});
