// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';
import type { InferenceScheduler } from './InferenceScheduler';

export function createInferenceScheduler(_context: CoreContext, _dependencies: object) {
  return {} as InferenceScheduler;
}
