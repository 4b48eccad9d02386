import path from 'node:path';

import { MODEL_CATALOG, MODEL_IDS } from '../../src/core/models/modelCatalog';
import type { ModelService } from '../../src/core/models/createModelService';
import { createNodeEngines } from './engines/createNodeEngines';

/** The real engines, loading each model from its catalog file in `modelDirectory` instead of the app's storage. */
export function createEnginesForDirectory(modelDirectory: string, models: ModelService) {
  return createNodeEngines((modelPath) => {
    const modelId = MODEL_IDS.find((id) => models.getModelPath(id) === modelPath);
    if (!modelId) throw new Error(`modelPath (${modelPath}) belongs to no model of the catalog`);
    return path.resolve(modelDirectory, MODEL_CATALOG[modelId].fileName);
  });
}
