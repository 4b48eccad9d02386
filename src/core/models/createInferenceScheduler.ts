import type { LifecycleState } from '../../ports/AppLifecycle';
import { isAbortError, throwIfAborted, withAbortController } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import type { ModelService } from './createModelService';
import { createEngineCache } from './engineCache';
import { createEngineLoaders, type EngineLoader } from './engineLoaders';
import {
  InferenceInterruptedError,
  ModelMissingError,
  type InferenceScheduler,
  type RunJob,
} from './InferenceScheduler';
import { createPriorityLock } from './priorityLock';

const RANKS = { unloading: 0, interactive: 1, transcription: 2, background: 3 };

interface RunningJob {
  loader: EngineLoader;
  controller: AbortController;
  /** Replaces the job's result once the scheduler has aborted it. */
  interruption?: Error;
}

export function createInferenceScheduler(
  { adapters, store, tasks }: CoreContext,
  { models }: { models: ModelService },
): InferenceScheduler {
  const { appLifecycle, errorReporter } = adapters;
  const loaders = createEngineLoaders(adapters, models);
  const cache = createEngineCache(models.selection.maxLargeEngineCount, errorReporter);
  const lock = createPriorityLock((rank) => rank === RANKS.unloading || appLifecycle.getState() === 'active');
  let runningJob: RunningJob | null = null;

  function createMissingError({ setId }: EngineLoader): Error {
    return new ModelMissingError(`The models of setId (${setId}) are not ready`);
  }

  function interruptJob(error: Error): void {
    if (!runningJob) return;
    runningJob.interruption ??= error;
    runningJob.controller.abort();
  }

  function unloadAfterJob(predicate: (loader: EngineLoader) => boolean): Promise<void> {
    return lock.runExclusively({ rank: RANKS.unloading }, () => cache.unloadWhere(predicate));
  }

  async function runJob<Engine, Result>(
    loader: EngineLoader<Engine>,
    controller: AbortController,
    job: (engine: Engine, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    if (!models.isSetReady(loader.setId)) throw createMissingError(loader);
    if (appLifecycle.getState() !== 'active') throw new InferenceInterruptedError('The app is not active');
    const currentJob: RunningJob = { loader, controller };
    runningJob = currentJob;
    try {
      const engine = await cache.getEngine(loader);
      throwIfAborted(controller.signal);
      const result = await job(engine, controller.signal);
      if (currentJob.interruption) throw currentJob.interruption;
      return result;
    } catch (error) {
      // A context can stay broken after an engine error. One that was only stopped is intact.
      const isStopped = isAbortError(error) || error === currentJob.interruption;
      if (!isStopped) await cache.unloadWhere((candidate) => candidate === loader);
      throw currentJob.interruption ?? error;
    } finally {
      runningJob = null;
    }
  }

  function createJobRunner<Engine>(loader: EngineLoader<Engine>): RunJob<Engine> {
    return async ({ priority, signal }, job) => {
      if (!models.isSetReady(loader.setId)) throw createMissingError(loader);
      return withAbortController([signal, tasks.shutdownSignal], (controller) =>
        lock.runExclusively({ rank: RANKS[priority], signal: controller.signal }, () =>
          runJob(loader, controller, job),
        ),
      );
    };
  }

  function applyLifecycleState(state: LifecycleState): void {
    if (state === 'active') return lock.grantNext();
    interruptJob(new InferenceInterruptedError(`The lifecycle state (${state}) is not active`));
    // iOS revokes GPU work in the background only, which leaves the context broken.
    if (state === 'background') tasks.run('unload engines', () => unloadAfterJob(() => true));
  }

  function unloadIdleEngines(): void {
    const busyLoader = runningJob?.loader;
    tasks.run('unload idle engines', () => cache.unloadWhere((loader) => loader !== busyLoader));
  }

  function unloadDeletedEngines(): void {
    const readySetIds = store.get(models.readySetsAtom);
    const isDeleted = (loader: EngineLoader) => !readySetIds.includes(loader.setId);
    if (runningJob && isDeleted(runningJob.loader)) interruptJob(createMissingError(runningJob.loader));
    tasks.run('unload deleted engines', () => unloadAfterJob(isDeleted));
  }

  tasks.onShutdown(appLifecycle.subscribe(applyLifecycleState));
  tasks.onShutdown(appLifecycle.subscribeToMemoryWarnings(unloadIdleEngines));
  tasks.onShutdown(store.sub(models.readySetsAtom, unloadDeletedEngines));
  tasks.onShutdown(() => unloadAfterJob(() => true));

  return {
    withLanguageModel: createJobRunner(loaders.language),
    withVisionModel: createJobRunner(loaders.vision),
    withEmbedder: createJobRunner(loaders.embedder),
    withSpeechRecognizer: createJobRunner(loaders.recognizer),
    withVoiceActivityDetector: createJobRunner(loaders.detector),
  };
}
