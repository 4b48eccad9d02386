import { createWhisperRecognizer } from './whisperRecognizer';

const RESULT = {
  result: '',
  language: 'en',
  isAborted: false,
  segments: [{ text: ' Hello', t0: 50, t1: 120 }],
};

async function loadRecognizer(result = RESULT) {
  const transcribeData = jest.fn(() => ({ stop: async () => {}, promise: Promise.resolve(result) }));
  const initWhisper = async () => ({ transcribeData, release: async () => {} });
  return { transcribeData, ...(await createWhisperRecognizer(initWhisper, String).load('model.bin')) };
}

function createRequest(overrides = {}) {
  const samples = new Int16Array(32_000);
  return {
    samples,
    language: null,
    prompt: '',
    temperature: 0,
    signal: new AbortController().signal,
    ...overrides,
  };
}

test('converts centiseconds to milliseconds', async () => {
  const { transcribe } = await loadRecognizer();

  const { segments } = await transcribe(createRequest());

  expect(segments).toEqual([{ text: ' Hello', startMs: 500, endMs: 1200 }]);
});

test('passes exactly the 16-bit samples of a view', async () => {
  const { transcribe, transcribeData } = await loadRecognizer();

  await transcribe(createRequest({ samples: Int16Array.of(1, 2, -3, 4).subarray(1, 3) }));

  expect([...new Int16Array(transcribeData.mock.calls[0][0])]).toEqual([2, -3]);
});

test('asks for language detection and never for translation', async () => {
  const { transcribe, transcribeData } = await loadRecognizer();

  await transcribe(createRequest());

  expect(transcribeData.mock.calls[0][1]).toMatchObject({ language: 'auto', translate: false });
});

test('discards the partial segments of a stopped job', async () => {
  const { transcribe } = await loadRecognizer({ ...RESULT, isAborted: true });

  await expect(transcribe(createRequest())).rejects.toMatchObject({ name: 'AbortError' });
});

test('rejects when the engine missed the stop and finished', async () => {
  const { transcribe } = await loadRecognizer();
  const controller = new AbortController();

  const recognition = transcribe(createRequest({ signal: controller.signal }));
  controller.abort();

  await expect(recognition).rejects.toMatchObject({ name: 'AbortError' });
});
