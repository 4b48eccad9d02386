import type { Adapters } from '../../ports/Adapters';
import type { ModelService } from './createModelService';
import { createEmbeddingEngine } from './embeddingEngine';
import type { ModelId, ModelSetId } from './modelCatalog';

export interface LoadedEngine<Engine> {
  engine: Engine;
  unload(): Promise<void>;
}

export interface EngineLoader<Engine = unknown> {
  /** One engine is loaded per slot. */
  slot: 'language' | 'embedder' | 'recognizer' | 'detector';
  setId: ModelSetId;
  /** Whether it counts towards `maxLargeEngineCount`. */
  isLarge: boolean;
  load(): Promise<LoadedEngine<Engine>>;
}

export function createEngineLoaders(adapters: Adapters, { getModelPath, selection }: ModelService) {
  const { embedderProfile, languageProfile } = selection;

  async function loadLanguageModel(projectorId: ModelId | null) {
    const { contextTokenCount } = languageProfile;
    const model = await adapters.languageModel.load({
      modelPath: getModelPath(languageProfile.id),
      contextTokenCount,
      projectorPath: projectorId ? getModelPath(projectorId) : undefined,
    });
    return { engine: { ...model, contextTokenCount }, unload: model.unload };
  }

  async function loadEmbedder() {
    const { id, maxTokenCount, pooling, endToken } = embedderProfile;
    const embedder = await adapters.embedder.load({
      modelPath: getModelPath(id),
      maxTokenCount,
      pooling,
      endToken,
    });
    return { engine: createEmbeddingEngine(embedder, embedderProfile), unload: embedder.unload };
  }

  async function loadRecognizer() {
    const recognizer = await adapters.speechRecognizer.load(getModelPath(selection.speechModelId));
    return { engine: recognizer, unload: recognizer.unload };
  }

  async function loadDetector() {
    const detector = await adapters.voiceActivityDetector.load(getModelPath(selection.vadModelId));
    return { engine: detector, unload: detector.unload };
  }

  return {
    language: { slot: 'language', setId: 'language', isLarge: true, load: () => loadLanguageModel(null) },
    vision: {
      slot: 'language',
      setId: 'imageText',
      isLarge: true,
      load: () => loadLanguageModel(languageProfile.projectorId),
    },
    embedder: { slot: 'embedder', setId: 'language', isLarge: true, load: loadEmbedder },
    recognizer: { slot: 'recognizer', setId: 'speech', isLarge: true, load: loadRecognizer },
    detector: { slot: 'detector', setId: 'speech', isLarge: false, load: loadDetector },
  } satisfies Record<string, EngineLoader>;
}
