import { IS_WHISPER_NODE_AVAILABLE } from '../../dev/node/engines/whisperNode';
import { MODEL_CATALOG } from '../../src/core/models/modelCatalog';
import { setUpEngines, unloadAfterTest } from './engines';

const engines = setUpEngines(['whisper-base', 'silero-vad']);
const describeIfAvailable = IS_WHISPER_NODE_AVAILABLE ? describe : describe.skip;
const SAMPLES_PER_MS = 16;

function createTone({ durationMs, startMs = 0, endMs = durationMs }) {
  const samples = new Int16Array(durationMs * SAMPLES_PER_MS).map(
    (_value, index) => 9000 * Math.sin(index / 5),
  );
  return samples.fill(0, 0, startMs * SAMPLES_PER_MS).fill(0, endMs * SAMPLES_PER_MS);
}

describeIfAvailable('voice activity detector (whisper.node is built only for Linux x64)', () => {
  async function detectSpeechInSeconds(samples, options = {}) {
    const detector = unloadAfterTest(
      await engines.voiceActivityDetector.load(MODEL_CATALOG['silero-vad'].fileName),
    );
    const defaults = { threshold: 0.5, minSpeechMs: 100, minSilenceMs: 100, paddingMs: 0 };
    const ranges = await detector.detectSpeech(samples, { ...defaults, ...options });
    return ranges.map(({ startMs, endMs }) => [Math.round(startMs / 100) / 10, Math.round(endMs / 100) / 10]);
  }

  test('locates sound in 16-bit PCM, in milliseconds', async () => {
    const samples = createTone({ durationMs: 5000, startMs: 2000, endMs: 3000 });

    expect(await detectSpeechInSeconds(samples)).toEqual([[2, 3]]);
  });

  test('reads only the samples of a view into a larger buffer', async () => {
    const samples = createTone({ durationMs: 5000, startMs: 2000, endMs: 3000 });

    expect(await detectSpeechInSeconds(samples.subarray(1000 * SAMPLES_PER_MS))).toEqual([[1, 2]]);
  });

  test('applies paddingMs', async () => {
    const samples = createTone({ durationMs: 5000, startMs: 2000, endMs: 3000 });

    expect(await detectSpeechInSeconds(samples, { paddingMs: 500 })).toEqual([[1.5, 3.5]]);
  });

  test.each([0, 1, 3000])('finds no speech in %i ms of silence', async (durationMs) => {
    expect(await detectSpeechInSeconds(new Int16Array(durationMs * SAMPLES_PER_MS))).toEqual([]);
  });
});

describeIfAvailable('speech recognizer (whisper.node is built only for Linux x64)', () => {
  async function loadRecognizer() {
    return unloadAfterTest(await engines.speechRecognizer.load(MODEL_CATALOG['whisper-base'].fileName));
  }

  function createRequest(overrides = {}) {
    const samples = createTone({ durationMs: 2000 });
    return {
      samples,
      language: 'de',
      prompt: '',
      temperature: 0,
      signal: new AbortController().signal,
      ...overrides,
    };
  }

  test("reports times in milliseconds, on Whisper's 20 ms grid", async () => {
    const recognizer = await loadRecognizer();

    const { segments } = await recognizer.transcribe(
      createRequest({ samples: createTone({ durationMs: 30_000 }) }),
    );

    expect(segments[0].endMs).toBeGreaterThan(3000);
    expect(segments[0].endMs).toBeLessThan(30_000);
    expect(segments[0].endMs % 20).toBe(0);
  });

  test('clamps times to the duration of the audio', async () => {
    const recognizer = await loadRecognizer();

    const { segments } = await recognizer.transcribe(createRequest());

    expect(segments.at(-1).endMs).toBe(2000);
  });

  test('detects the language when none is given, instead of assuming English', async () => {
    const recognizer = await loadRecognizer();

    const { language } = await recognizer.transcribe(createRequest({ language: null }));

    expect(language).toMatch(/^(?!en$)[a-z]{2,3}$/);
  });

  test('rejects when aborted', async () => {
    const recognizer = await loadRecognizer();
    const controller = new AbortController();

    const recognition = recognizer.transcribe(createRequest({ signal: controller.signal }));
    controller.abort();

    await expect(recognition).rejects.toMatchObject({ name: 'AbortError' });
  });
});
