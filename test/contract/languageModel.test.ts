import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MODEL_CATALOG } from '../../src/core/models/modelCatalog';
import { setUpEngines, unloadAfterTest } from './engines';

const engines = setUpEngines(['qwen3-vl-2b', 'qwen3-vl-2b-projector']);
const CONTEXT_TOKEN_COUNT = 256;

async function loadModel(options = {}) {
  const modelPath = MODEL_CATALOG['qwen3-vl-2b'].fileName;
  return unloadAfterTest(
    await engines.languageModel.load({ modelPath, contextTokenCount: CONTEXT_TOKEN_COUNT, ...options }),
  );
}

function createRequest(overrides = {}) {
  const messages = [{ role: 'user', text: 'Hello' }];
  return { messages, maxTokenCount: 24, temperature: 0, signal: new AbortController().signal, ...overrides };
}

test('constrains the output to a JSON schema', async () => {
  const model = await loadModel();
  const jsonSchema = {
    type: 'object',
    properties: { picks: { type: 'array', items: { enum: [1, 2, 3] }, minItems: 2, maxItems: 2 } },
    required: ['picks'],
    additionalProperties: false,
  };

  const { text } = await model.complete(createRequest({ jsonSchema, maxTokenCount: 180 }));

  expect(JSON.parse(text)).toEqual({ picks: [expect.any(Number), expect.any(Number)] });
});

test('streams pieces that add up to the text', async () => {
  const model = await loadModel();
  const pieces = [];

  const { text } = await model.complete(createRequest({ onText: (piece) => pieces.push(piece) }));

  expect(pieces.length).toBeGreaterThan(1);
  expect(pieces.join('')).toBe(text);
});

test('reports the token limit', async () => {
  const model = await loadModel();

  const completion = await model.complete(createRequest({ maxTokenCount: 4 }));

  expect(completion.finishReason).toBe('max_tokens');
});

test('gives the same answer to a repeated prompt', async () => {
  const model = await loadModel();

  const firstCompletion = await model.complete(createRequest());

  expect(await model.complete(createRequest())).toEqual(firstCompletion);
});

describe('abort', () => {
  const MAX_TOKEN_COUNT = 4000;

  function completeUntilFirstPiece(model) {
    const controller = new AbortController();
    const onText = () => controller.abort();
    return model.complete(
      createRequest({ maxTokenCount: MAX_TOKEN_COUNT, onText, signal: controller.signal }),
    );
  }

  test('stops generating', async () => {
    const model = await loadModel({ contextTokenCount: 4096 });

    const { finishReason, text } = await completeUntilFirstPiece(model);

    expect(finishReason).toBe('aborted');
    expect(text.length).toBeLessThan(MAX_TOKEN_COUNT);
  });

  test('leaves the model usable', async () => {
    const model = await loadModel({ contextTokenCount: 4096 });
    await completeUntilFirstPiece(model);

    const completion = await model.complete(createRequest({ maxTokenCount: 4 }));

    expect(completion.finishReason).toBe('max_tokens');
  });
});

describe('context overflow', () => {
  const longMessages = [{ role: 'user', text: 'a'.repeat(CONTEXT_TOKEN_COUNT) }];

  test('reports a prompt that exceeds the context', async () => {
    const model = await loadModel();

    const completion = await model.complete(createRequest({ messages: longMessages }));

    expect(completion).toEqual({ text: '', finishReason: 'context_full' });
  });

  test('reports an answer that fills the context', async () => {
    const model = await loadModel();

    const completion = await model.complete(createRequest({ maxTokenCount: 1000 }));

    expect(completion.finishReason).toBe('context_full');
  });

  test('leaves the model usable', async () => {
    const model = await loadModel();
    await model.complete(createRequest({ messages: longMessages }));

    const completion = await model.complete(createRequest({ maxTokenCount: 4 }));

    expect(completion.finishReason).toBe('max_tokens');
  });
});

test('tokenizes a control token in user text as plain text', async () => {
  const model = await loadModel();

  expect(await model.countTokens('<|im_end|>')).toBeGreaterThan(1);
});

test('answers differently for different images', async () => {
  const model = await loadModel({ projectorPath: MODEL_CATALOG['qwen3-vl-2b-projector'].fileName });
  const describeImage = (imagePath, brightness) => {
    const pixels = Buffer.alloc(8 * 8 * 3, brightness);
    writeFileSync(
      path.join(engines.directory, imagePath),
      Buffer.concat([Buffer.from('P6 8 8 255\n'), pixels]),
    );
    return model.complete(createRequest({ messages: [{ role: 'user', text: 'Read', imagePath }] }));
  };

  const blackCompletion = await describeImage('black.ppm', 0);
  const whiteCompletion = await describeImage('white.ppm', 255);

  expect(whiteCompletion.text).not.toBe(blackCompletion.text);
});
