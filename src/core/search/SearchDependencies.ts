import type { ModelService } from '../models/createModelService';
import type { InferenceScheduler } from '../models/InferenceScheduler';

export interface SearchDependencies {
  models: Pick<ModelService, 'embedderProfile' | 'isSetReady'>;
  inference: Pick<InferenceScheduler, 'withEmbedder'>;
}
