import { createEmbeddingEngine } from '../../src/core/models/embeddingEngine';
import { EMBEDDER_PROFILE, MODEL_CATALOG } from '../../src/core/models/modelCatalog';
import { setUpEngines, unloadAfterTest } from './engines';

const engines = setUpEngines([EMBEDDER_PROFILE.id]);

async function loadEmbedder() {
  const modelPath = MODEL_CATALOG[EMBEDDER_PROFILE.id].fileName;
  return unloadAfterTest(await engines.embedder.load({ ...EMBEDDER_PROFILE, modelPath }));
}

function computeDotProduct(left, right) {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

test('embeds the same text the same twice', async () => {
  const embedder = await loadEmbedder();

  const firstVector = await embedder.embed('The budget is 40,000 euros.');
  const secondVector = await embedder.embed('The budget is 40,000 euros.');

  expect(computeDotProduct(firstVector, secondVector)).toBeCloseTo(1, 4);
});

test('embeds different texts differently', async () => {
  const embedder = await loadEmbedder();

  const firstVector = await embedder.embed('The budget is 40,000 euros.');
  const secondVector = await embedder.embed('Mitochondria make ATP.');

  expect(computeDotProduct(firstVector, secondVector)).toBeLessThan(0.99);
});

test('appends the end token as one token', async () => {
  const embedder = await loadEmbedder();

  expect(await embedder.countTokens('abc')).toBe(4);
});

test('reads the first and the last token of an input of exactly the limit', async () => {
  const embedder = await loadEmbedder();
  const middle = 'a'.repeat(EMBEDDER_PROFILE.maxTokenCount - 3);

  const vector = await embedder.embed(`x${middle}x`);

  expect(await embedder.embed(`y${middle}x`)).not.toEqual(vector);
  expect(await embedder.embed(`x${middle}y`)).not.toEqual(vector);
});

test('rejects input over the token limit', async () => {
  const embedder = await loadEmbedder();

  await expect(embedder.embed('a'.repeat(EMBEDDER_PROFILE.maxTokenCount))).rejects.toThrow(RangeError);
});

test.each([
  ['1,200 Chinese characters', '知识库'.repeat(400)],
  ['one very long URL', `https://example.com/${'a1b2'.repeat(400)}`],
  ['600 emoji', '😀'.repeat(600)],
])('embeds %s in parts, as a unit vector', async (_description, text) => {
  const engine = createEmbeddingEngine(await loadEmbedder(), EMBEDDER_PROFILE);

  const vector = await engine.embedDocument(text);

  expect(computeDotProduct(vector, vector)).toBeCloseTo(1, 4);
});
