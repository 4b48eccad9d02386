import lectureParagraphs from '../../../dev/samples/lecture/paragraphs.json';
import script from '../../../dev/samples/lecture/script.json';
import { createTestServices } from '../../../test/support/createTestServices';
import { importRecording } from '../../../test/support/recordings';
import {
  createLectureFile,
  createSilence,
  createSound,
  createWavFileFrom,
  readTranscript,
} from '../../../test/support/transcription';

const LOOP = 'Thanks for watching. '.repeat(10);

/** Transcribes `file` after scripting the first windows with `[text, language]` pairs. */
async function transcribe(file, { results = [], options } = {}) {
  const session = await createTestServices();
  const recordingId = await importRecording(session, await file);
  results.forEach((result) => session.adapters.speechRecognizer.enqueueText(...result));
  await session.services.transcription.enqueue(recordingId, options);
  await session.waitUntilIdle();
  return {
    ...(await readTranscript(session, recordingId)),
    requests: session.adapters.speechRecognizer.requests,
  };
}

function createWindows(windowCount) {
  return createWavFileFrom(
    Array(windowCount)
      .fill([createSound(24_000), createSilence(1000)])
      .flat(),
  );
}

test("writes the sample lecture's paragraphs", async () => {
  const { paragraphs } = await transcribe(createLectureFile());

  expect(paragraphs.map(({ text }) => text)).toEqual(
    lectureParagraphs.map((sentences) => sentences.join(' ')),
  );
});

test("times each of the sample lecture's sentences within 50 ms", async () => {
  const { paragraphs } = await transcribe(createLectureFile());

  expect(paragraphs.flatMap(({ segments }) => segments.map(({ startMs }) => startMs))).toEqual(
    script.sentences.map(({ startMs }) => expect.closeTo(startMs, -2)),
  );
});

test('finishes 30 s of silence without a paragraph or a recognition request', async () => {
  const transcript = await transcribe(createWavFileFrom([createSilence(30_000)]));

  expect(transcript).toMatchObject({ status: 'done', paragraphs: [], requests: [] });
});

test('writes no paragraph for a window of non-speech tags', async () => {
  const transcript = await transcribe(createWindows(1), { results: [[' [Music]']] });

  expect(transcript).toMatchObject({ status: 'done', paragraphs: [] });
});

test('times speech after 10 s of silence within 1 s', async () => {
  const file = createWavFileFrom([createSound(3000), createSilence(10_000), createSound(3000)]);

  const { paragraphs } = await transcribe(file, { results: [['Before the gap. After the gap.']] });

  expect(Math.abs(paragraphs[1].startMs - 13_000)).toBeLessThan(1000);
});

test('sends uninterrupted sound exactly once across block boundaries', async () => {
  const { requests } = await transcribe(createWavFileFrom([createSound(95_000)]));

  expect(requests.reduce((sum, { samples }) => sum + samples.length, 0)).toBe(95 * 16_000);
});

test('continues a sentence across windows in one paragraph', async () => {
  const { paragraphs } = await transcribe(createWindows(2), {
    results: [['Sleep is when'], ['we remember.']],
  });

  expect(paragraphs.map(({ text }) => text)).toEqual(['Sleep is when we remember.']);
});

test('marks nothing unclear in audio that the stand-in does not know', async () => {
  const { paragraphs } = await transcribe(createWindows(3));

  expect(new Set(paragraphs.map(({ isUnclear }) => isUnclear))).toEqual(new Set([false]));
});

describe('a window that loops', () => {
  test('is replaced by a retry with sampling', async () => {
    const transcript = await transcribe(createWindows(1), { results: [[LOOP], ['Real words.']] });

    expect(transcript).toMatchObject({
      text: 'Real words.',
      requests: [{ temperature: 0 }, { temperature: 0.4 }],
    });
  });

  test('twice is marked unclear between unaffected windows', async () => {
    const { paragraphs } = await transcribe(createWindows(3), {
      results: [['First.'], [LOOP], [LOOP], ['Third.']],
    });

    expect(paragraphs).toMatchObject([
      { text: 'First.', isUnclear: false },
      { text: '', isUnclear: true, startMs: 24_800, endMs: 49_200 },
      { text: 'Third.', isUnclear: false },
    ]);
  });
});

describe('language', () => {
  const scriptLanguages = (languages) => languages.map((language) => ['Words.', language]);

  test.each([
    ['is fixed once three windows agree', 'auto', ['de', 'de', 'de'], [null, null, null, 'de']],
    ['is detected per window if they disagree', 'auto', ['de', 'en', 'de'], [null, null, null, null]],
    ['is detected per window when mixed', 'mixed', ['de', 'de', 'de'], [null, null, null, null]],
    ['is the chosen one', 'fr', [], ['fr', 'fr', 'fr', 'fr']],
    ['has no script subtag for the engine', 'zh-Hant', [], ['zh', 'zh', 'zh', 'zh']],
  ])('%s', async (_, language, detectedLanguages, expectedLanguages) => {
    const results = scriptLanguages(detectedLanguages);

    const { requests } = await transcribe(createWindows(4), { results, options: { language } });

    expect(requests.map((request) => request.language)).toEqual(expectedLanguages);
  });

  test('is not taken from a window without speech', async () => {
    const { language } = await transcribe(createWindows(2), {
      results: [
        ['[Music]', 'nn'],
        ['Hola.', 'es'],
      ],
    });

    expect(language).toBe('es');
  });

  test.each([
    ['zh-Hans', '简体'],
    ['zh-Hant', '繁體'],
  ])('%s reaches the prompt of every window', async (language, scriptName) => {
    const { requests } = await transcribe(createWindows(2), { options: { language } });

    expect(requests.map(({ prompt }) => prompt)).toEqual(Array(2).fill(expect.stringContaining(scriptName)));
  });
});

test("prompts every window with the user's names and terms", async () => {
  const { requests } = await transcribe(createWindows(2), {
    options: { vocabulary: ' Ebbinghaus,\n\nREM sleep ' },
  });

  expect(requests.map(({ prompt }) => prompt)).toEqual(['Ebbinghaus, REM sleep.', 'Ebbinghaus, REM sleep.']);
});
