import type { ErrorReporter } from '../../ports/ErrorReporter';
import type { EngineLoader, LoadedEngine } from './engineLoaders';

/** Holds loaded engines, and evicts the least recently used before it loads one too many. */
export function createEngineCache(maxLargeEngineCount: number, errorReporter: ErrorReporter) {
  /** In order of last use. */
  const loadedEngines = new Map<EngineLoader, LoadedEngine<unknown>>();

  async function unloadWhere(predicate: (loader: EngineLoader) => boolean): Promise<void> {
    const entries = [...loadedEngines].filter(([loader]) => predicate(loader));
    // Removing them all before the first await keeps a concurrent job from receiving one.
    entries.forEach(([loader]) => loadedEngines.delete(loader));
    for (const [loader, loadedEngine] of entries) {
      await loadedEngine.unload().catch((error) => errorReporter.report(error, `unload ${loader.slot}`));
    }
  }

  async function loadEngine(loader: EngineLoader): Promise<LoadedEngine<unknown>> {
    await unloadWhere(({ slot }) => slot === loader.slot);
    const largeLoaders = [...loadedEngines.keys()].filter(({ isLarge }) => isLarge);
    if (loader.isLarge && largeLoaders.length >= maxLargeEngineCount) {
      await unloadWhere((candidate) => candidate === largeLoaders[0]);
    }
    return loader.load();
  }

  return {
    unloadWhere,
    async getEngine<Engine>(loader: EngineLoader<Engine>): Promise<Engine> {
      const loadedEngine = loadedEngines.get(loader) ?? (await loadEngine(loader));
      loadedEngines.delete(loader);
      loadedEngines.set(loader, loadedEngine);
      return loadedEngine.engine as Engine;
    },
  };
}
