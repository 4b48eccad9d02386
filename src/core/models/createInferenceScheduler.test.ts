import { createTestAdapters, createTestServices } from '../../../test/support/createTestServices';
import { createInferenceScheduler } from './createInferenceScheduler';
import { InferenceInterruptedError, ModelMissingError } from './InferenceScheduler';

const ENGINE_NAMES = ['languageModel', 'embedder', 'speechRecognizer', 'voiceActivityDetector'];
const SMALL_PHONE = { totalMemoryBytes: 3_700_000_000 };
const doNothing = async () => {};

/** `events` lists each load and unload of an engine. */
async function createScheduler({ totalMemoryBytes = 8_000_000_000, hasModels = true } = {}) {
  const adapters = createTestAdapters();
  adapters.deviceInfo.totalMemoryBytes = totalMemoryBytes;
  const events = [];
  for (const name of ENGINE_NAMES) {
    const { load } = adapters[name];
    adapters[name].load = async (options) => {
      events.push(`load ${name}`);
      return { ...(await load(options)), unload: async () => void events.push(`unload ${name}`) };
    };
  }
  const session = await createTestServices({ adapters, hasModels });
  return { ...session, events, scheduler: createInferenceScheduler(session.context, session.services) };
}

function createOptions(priority = 'interactive', signal = new AbortController().signal) {
  return { priority, signal };
}

/** Starts a job that returns when `finish` is called or its signal is aborted. */
async function startJob(runJob, options = createOptions()) {
  let result;
  const finish = await new Promise((resolveStarted) => {
    result = runJob(options, (_engine, signal) => {
      return new Promise((resolve) => {
        signal.addEventListener('abort', () => resolve('partial'));
        resolveStarted(() => resolve('complete'));
      });
    });
  });
  return { finish, result };
}

test('rejects a job whose model is not ready', async () => {
  const { scheduler } = await createScheduler({ hasModels: false });

  await expect(scheduler.withLanguageModel(createOptions(), doNothing)).rejects.toThrow(ModelMissingError);
});

test('runs waiting jobs by priority, then in arrival order', async () => {
  const { scheduler } = await createScheduler();
  const { finish } = await startJob(scheduler.withEmbedder);
  const order = [];
  const submit = (priority, name) =>
    scheduler.withEmbedder(createOptions(priority), async () => order.push(name));
  const jobs = [
    submit('background', 'embedding'),
    submit('transcription', 'window'),
    submit('interactive', 'question'),
    submit('interactive', 'translation'),
  ];

  finish();
  await Promise.all(jobs);

  expect(order).toEqual(['question', 'translation', 'window', 'embedding']);
});

test('rejects an aborted job without waiting for its turn', async () => {
  const { scheduler } = await createScheduler();
  await startJob(scheduler.withEmbedder);
  const controller = new AbortController();

  const result = scheduler.withEmbedder(createOptions('interactive', controller.signal), doNothing);
  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('returns the partial result of a job that its caller stopped', async () => {
  const { scheduler } = await createScheduler();
  const controller = new AbortController();
  const { result } = await startJob(
    scheduler.withLanguageModel,
    createOptions('interactive', controller.signal),
  );

  controller.abort();

  expect(await result).toBe('partial');
});

describe('memory', () => {
  test('keeps both engines of a question loaded on a 4 GB phone', async () => {
    const { scheduler, events } = await createScheduler(SMALL_PHONE);

    await scheduler.withEmbedder(createOptions(), doNothing);
    await scheduler.withLanguageModel(createOptions(), doNothing);
    await scheduler.withEmbedder(createOptions(), doNothing);
    await scheduler.withLanguageModel(createOptions(), doNothing);

    expect(events).toEqual(['load embedder', 'load languageModel']);
  });

  test('transcribes and embeds in turn without a reload on a 4 GB phone', async () => {
    const { scheduler, events } = await createScheduler(SMALL_PHONE);

    await scheduler.withVoiceActivityDetector(createOptions(), doNothing);
    await scheduler.withSpeechRecognizer(createOptions(), doNothing);
    await scheduler.withEmbedder(createOptions(), doNothing);
    await scheduler.withVoiceActivityDetector(createOptions(), doNothing);
    await scheduler.withSpeechRecognizer(createOptions(), doNothing);

    expect(events).toEqual(['load voiceActivityDetector', 'load speechRecognizer', 'load embedder']);
  });

  test('unloads the least recently used engine before it loads a third on a 4 GB phone', async () => {
    const { scheduler, events } = await createScheduler(SMALL_PHONE);
    await scheduler.withEmbedder(createOptions(), doNothing);
    await scheduler.withSpeechRecognizer(createOptions(), doNothing);
    await scheduler.withEmbedder(createOptions(), doNothing);

    await scheduler.withLanguageModel(createOptions(), doNothing);

    expect(events.slice(2)).toEqual(['unload speechRecognizer', 'load languageModel']);
  });

  test('never holds the language model twice', async () => {
    const { scheduler, events, services, waitUntilIdle } = await createScheduler();
    await services.models.downloadSets(['imageText']);
    await waitUntilIdle();
    await scheduler.withLanguageModel(createOptions(), doNothing);

    await scheduler.withVisionModel(createOptions(), doNothing);

    expect(events).toEqual(['load languageModel', 'unload languageModel', 'load languageModel']);
  });

  test('unloads all but the busy engine on a memory warning', async () => {
    const { scheduler, events, adapters, waitUntilIdle } = await createScheduler();
    await scheduler.withEmbedder(createOptions(), doNothing);
    await startJob(scheduler.withSpeechRecognizer);

    adapters.appLifecycle.sendMemoryWarning();
    await waitUntilIdle();

    expect(events.slice(2)).toEqual(['unload embedder']);
  });
});

describe('leaving the foreground', () => {
  test('discards the result of the running job', async () => {
    const { scheduler, adapters } = await createScheduler();
    const { result } = await startJob(scheduler.withSpeechRecognizer);

    adapters.appLifecycle.setState('inactive');

    await expect(result).rejects.toThrow(InferenceInterruptedError);
  });

  test.each([
    ['keeps the engine of a job that a system overlay stopped', 'inactive', ['load languageModel']],
    [
      'loads the engine again after the background',
      'background',
      ['load languageModel', 'unload languageModel', 'load languageModel'],
    ],
  ])('%s', async (_title, state, expectedEvents) => {
    const { scheduler, events, adapters } = await createScheduler();
    const { result } = await startJob(scheduler.withLanguageModel);
    adapters.appLifecycle.setState(state);
    adapters.appLifecycle.setState('active');

    await Promise.allSettled([result, scheduler.withLanguageModel(createOptions(), doNothing)]);

    expect(events).toEqual(expectedEvents);
  });

  test('unloads the engines', async () => {
    const { scheduler, events, adapters, waitUntilIdle } = await createScheduler();
    await scheduler.withEmbedder(createOptions(), doNothing);

    adapters.appLifecycle.setState('background');
    await waitUntilIdle();

    expect(events).toEqual(['load embedder', 'unload embedder']);
  });

  test('holds a new job until the app is active', async () => {
    const { scheduler, adapters, waitUntilIdle } = await createScheduler();
    adapters.appLifecycle.setState('background');
    const result = scheduler.withEmbedder(createOptions(), async () => adapters.appLifecycle.getState());
    await waitUntilIdle();

    adapters.appLifecycle.setState('active');

    expect(await result).toBe('active');
  });
});

describe('recovery', () => {
  test('loads the engine again after an error', async () => {
    const { scheduler, events } = await createScheduler();
    await Promise.allSettled([
      scheduler.withEmbedder(createOptions(), () => Promise.reject(new Error('Decode failed'))),
    ]);

    await scheduler.withEmbedder(createOptions(), doNothing);

    expect(events).toEqual(['load embedder', 'unload embedder', 'load embedder']);
  });

  test('runs the next job after a failed load', async () => {
    const { scheduler, adapters } = await createScheduler();
    jest.spyOn(adapters.embedder, 'load').mockRejectedValueOnce(new Error('Out of memory'));
    await Promise.allSettled([scheduler.withEmbedder(createOptions(), doNothing)]);

    expect(await scheduler.withEmbedder(createOptions(), async () => 'complete')).toBe('complete');
  });

  test('rejects the running job when its model is deleted', async () => {
    const { scheduler, services } = await createScheduler();
    const { result } = await startJob(scheduler.withLanguageModel);

    const [outcome] = await Promise.allSettled([result, services.models.deleteSet('language')]);

    expect(outcome.reason).toBeInstanceOf(ModelMissingError);
  });

  test('unloads the engines of a deleted set only', async () => {
    const { scheduler, events, services, waitUntilIdle } = await createScheduler();
    await scheduler.withEmbedder(createOptions(), doNothing);
    await scheduler.withSpeechRecognizer(createOptions(), doNothing);

    await services.models.deleteSet('speech');
    await waitUntilIdle();

    expect(events.slice(2)).toEqual(['unload speechRecognizer']);
  });
});
