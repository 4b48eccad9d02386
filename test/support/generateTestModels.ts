import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EMBEDDER_PROFILE, MODEL_CATALOG, MODEL_IDS, type ModelId } from '../../src/core/models/modelCatalog';
import { createImageProjector, createQwenModel, LANGUAGE_MODEL_WIDTH } from './testModels/llamaModels';
import { createVadModel, createWhisperModel } from './testModels/whisperModels';

const MODEL_FACTORIES = {
  speech: createWhisperModel,
  vad: createVadModel,
  llm: () => createQwenModel(LANGUAGE_MODEL_WIDTH),
  embedding: () => createQwenModel(EMBEDDER_PROFILE.dimensionCount),
  projector: createImageProjector,
};

/** Writes tiny untrained models that the real engines load, under the catalog's file names. */
export function generateTestModels(outputDirectory: string, modelIds: readonly ModelId[] = MODEL_IDS): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const modelId of modelIds) {
    const { kind, fileName } = MODEL_CATALOG[modelId];
    writeFileSync(path.join(outputDirectory, fileName), MODEL_FACTORIES[kind]());
  }
}
