import { createLlamaLanguageModel } from './llamaLanguageModel';

function createEngine(overrides = {}) {
  const engine = {
    completion: jest.fn(async () => ({ text: 'Hello', stopped_eos: true })),
    stopCompletion: jest.fn(),
    initMultimodal: async () => true,
    release: jest.fn(async () => {}),
    ...overrides,
  };
  const languageModel = createLlamaLanguageModel(
    async () => engine,
    (path) => `/app/${path}`,
  );
  const load = (options = {}) =>
    languageModel.load({ modelPath: 'model.bin', contextTokenCount: 512, ...options });
  return { engine, load };
}

function createRequest(overrides = {}) {
  const messages = [{ role: 'user', text: 'Hi' }];
  return { messages, maxTokenCount: 8, temperature: 0, signal: new AbortController().signal, ...overrides };
}

test('turns thinking off and passes the options that would persist', async () => {
  const { engine, load } = createEngine();

  await (await load()).complete(createRequest());

  expect(engine.completion.mock.calls[0][0]).toMatchObject({
    enable_thinking: false,
    n_predict: 8,
    temperature: 0,
    stop: [],
  });
});

test('returns the parsed content, not the fenced text, under a schema', async () => {
  const { load } = createEngine({
    completion: async () => ({ text: '```json\n[1]\n```', content: '[1]', stopped_eos: true }),
  });

  const { text } = await (await load()).complete(createRequest({ jsonSchema: { type: 'array' } }));

  expect(text).toBe('[1]');
});

test.each(['Context is full', 'Not enough context space'])(
  'reports the rejection "%s" as context_full',
  async (message) => {
    const { load } = createEngine({ completion: () => Promise.reject(new Error(message)) });

    expect(await (await load()).complete(createRequest())).toEqual({
      text: '',
      finishReason: 'context_full',
    });
  },
);

test('rejects the partial text that the engine returns after a failed decode', async () => {
  const { load } = createEngine({ completion: async () => ({ text: 'The budget is', stopped_eos: false }) });

  await expect((await load()).complete(createRequest())).rejects.toThrow('stopped without a reason');
});

test('repeats a stop that arrived before generation began', async () => {
  const controller = new AbortController();
  const { engine, load } = createEngine({
    async completion(_params, onToken) {
      controller.abort();
      engine.stopCompletion.mockClear();
      onToken({ token: 'Hello' });
      return { text: 'Hello' };
    },
  });

  await (await load()).complete(createRequest({ signal: controller.signal }));

  expect(engine.stopCompletion).toHaveBeenCalledTimes(1);
});

test.each(['<|im_end|>', '<think>', '</tool_call>', '<__media__>'])(
  'does not pass %s from user text',
  async (text) => {
    const { engine, load } = createEngine();

    await (await load()).complete(createRequest({ messages: [{ role: 'user', text }] }));

    expect(engine.completion.mock.calls[0][0].messages[0].content).toBe(text.replace('<', '<\u200b'));
  },
);

test('releases the model when its projector does not load', async () => {
  const { engine, load } = createEngine({ initMultimodal: async () => false });

  await expect(load({ projectorPath: 'projector.bin' })).rejects.toThrow('/app/projector.bin');

  expect(engine.release).toHaveBeenCalledTimes(1);
});
