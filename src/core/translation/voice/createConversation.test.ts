import { createTestServices } from '../../../../test/support/createTestServices';
import { waitUntil } from '../../../../test/support/models';
import { consumeQuota } from '../../../../test/support/quota';
import {
  ENGLISH_TO_SPANISH,
  getTranslationCount,
  speakUtterance,
  startListening,
} from '../../../../test/support/translation';
import { getScriptPrompt } from '../../speech/speechLanguages';
import { MAX_UTTERANCE_MS } from '../limits';

async function setUp(options = {}) {
  const testServices = await createTestServices(options);
  const { adapters, context, services } = testServices;
  const { conversation, speech } = services.translation;
  return {
    ...testServices,
    conversation,
    speech,
    getUtterances: () => context.store.get(conversation.utterancesAtom),
    listCaptureFiles: () => adapters.fileStore.listFiles(adapters.audioRecorder.captureDirectory),
  };
}

/** Resolves after one second of an utterance whose button is still held. */
async function startUtterance() {
  const fixture = await setUp();
  fixture.adapters.speechRecognizer.enqueueText('Thank you.');
  const { result } = await startListening(fixture);
  fixture.adapters.clock.advance(1000);
  return { ...fixture, result };
}

describe('an utterance', () => {
  test('is spoken in the other language', async () => {
    const fixture = await setUp();

    await speakUtterance(fixture, 'Thank you.');

    expect(fixture.adapters.speechSynthesizer.utterances).toEqual([{ text: 'Gracias.', language: 'es-ES' }]);
  });

  test("is recognized in its speaker's language and script", async () => {
    const fixture = await setUp();

    await speakUtterance(fixture, '謝謝。', { pair: { from: 'zh-Hant', to: 'en' } });

    expect(fixture.adapters.speechRecognizer.requests).toMatchObject([
      { language: 'zh', prompt: getScriptPrompt('zh-Hant') },
    ]);
  });

  test('counts once, even if it is replayed', async () => {
    const fixture = await setUp();
    await speakUtterance(fixture, 'Thank you.');

    await fixture.speech.speak(fixture.getUtterances()[0]!);

    expect(getTranslationCount(fixture)).toBe(1);
  });

  test('leaves no capture file', async () => {
    const fixture = await setUp();

    await speakUtterance(fixture, 'Thank you.');

    expect(await fixture.listCaptureFiles()).toEqual([]);
  });

  test('ends at the maximum length', async () => {
    const { adapters, result, getUtterances } = await startUtterance();

    adapters.clock.advance(MAX_UTTERANCE_MS);
    await result;

    expect(getUtterances()).toMatchObject([{ output: 'Gracias.' }]);
  });

  test('is translated up to an interruption by a call', async () => {
    const { adapters, result, getUtterances } = await startUtterance();

    adapters.audioRecorder.setSessionState('paused');
    adapters.clock.advance(100);
    await result;

    expect(getUtterances()).toMatchObject([{ output: 'Gracias.' }]);
  });

  test("is not ended by the other speaker's button", async () => {
    const { conversation, context } = await startUtterance();

    conversation.finishListening('es');

    expect(context.store.get(conversation.captureProgressAtom)).not.toBeNull();
  });

  test('stops the speech of the previous one', async () => {
    const fixture = await setUp();
    fixture.adapters.speechSynthesizer.holdSpeech();
    void speakUtterance(fixture, 'Thank you.');
    await waitUntil(fixture.adapters.speechSynthesizer.isSpeaking);

    await startListening(fixture);

    expect(fixture.adapters.speechSynthesizer.isSpeaking()).toBe(false);
  });
});

describe('leaving during an utterance', () => {
  test('translates it without speaking', async () => {
    const { adapters, conversation, result } = await startUtterance();

    conversation.leave();

    expect(await result).toMatchObject({ value: { output: 'Gracias.' } });
    expect(adapters.speechSynthesizer.utterances).toEqual([]);
  });

  test('for another app releases the microphone', async () => {
    const { adapters, conversation, result } = await startUtterance();

    adapters.appLifecycle.setState('background');
    await waitUntil(() => adapters.audioRecorder.getSessionState() === 'stopped');
    conversation.stop();

    expect(await result).toEqual({ ok: false, code: 'translation_stopped' });
  });
});

describe('a turn without speech', () => {
  test('is too short after a tap', async () => {
    const fixture = await setUp();

    expect(await speakUtterance(fixture, 'Thank you.', { durationMs: 100 })).toEqual({
      ok: false,
      code: 'utterance_too_short',
    });
  });

  test('opens no session after a release before the recorder is ready', async () => {
    const { adapters, conversation } = await setUp();

    const result = conversation.listen(ENGLISH_TO_SPANISH);
    conversation.finishListening('en');
    await result;

    expect(adapters.audioRecorder.getSessionState()).toBeNull();
  });

  test('reports silence as nothing heard, whatever Whisper would invent', async () => {
    const fixture = await setUp();
    fixture.adapters.audioRecorder.setInputSilent(true);

    expect(await speakUtterance(fixture, 'Thanks for watching!')).toEqual({
      ok: false,
      code: 'nothing_heard',
    });
  });

  test('reports a non-speech tag as nothing heard', async () => {
    expect(await speakUtterance(await setUp(), '[BLANK_AUDIO]')).toEqual({
      ok: false,
      code: 'nothing_heard',
    });
  });
});

describe('a failure', () => {
  test('of the decoder leaves no capture file', async () => {
    const fixture = await setUp();
    fixture.adapters.audioDecoder.decode = () => Promise.reject(new Error('Injected decode failure'));

    await speakUtterance(fixture, 'Thank you.');

    expect(fixture.adapters.errorReporter.takeErrors()).toHaveLength(1);
    expect(await fixture.listCaptureFiles()).toEqual([]);
  });

  test('of the model keeps what was heard for a retry', async () => {
    const fixture = await setUp();
    fixture.adapters.languageModel.failNextCompletion();
    await speakUtterance(fixture, 'Thank you.');
    fixture.adapters.errorReporter.takeErrors();

    await fixture.conversation.retry(fixture.getUtterances()[0]!);

    expect(fixture.getUtterances()).toMatchObject([
      { input: 'Thank you.', output: 'Gracias.', status: 'done' },
    ]);
  });

  test('of the voice is reported', async () => {
    const fixture = await setUp();
    fixture.adapters.speechSynthesizer.failNextSpeech();

    expect(await speakUtterance(fixture, 'Thank you.')).toEqual({ ok: false, code: 'speech_failed' });
    expect(fixture.adapters.errorReporter.takeErrors()).toHaveLength(1);
  });
});

type Fixture = Awaited<ReturnType<typeof setUp>>;

test.each<[string, (fixture: Fixture) => unknown]>([
  ['microphone_denied', ({ adapters }) => adapters.audioRecorder.setPermission('denied')],
  ['voice_missing', ({ adapters }) => adapters.speechSynthesizer.setVoiceLocales(['en-US'])],
  ['recording_in_progress', ({ services }) => services.recordings.recorder.start('Lecture')],
  ['quota_exceeded', ({ services }) => consumeQuota(services.billing, 'translations', 5)],
])('listening is refused with %s', async (code, arrange) => {
  const fixture = await setUp();
  await arrange(fixture);

  expect(await fixture.conversation.listen(ENGLISH_TO_SPANISH)).toEqual({ ok: false, code });
});

test('listening is refused without models', async () => {
  const { conversation } = await setUp({ hasModels: false });

  expect(await conversation.listen(ENGLISH_TO_SPANISH)).toEqual({ ok: false, code: 'model_missing' });
});
