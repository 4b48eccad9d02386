// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type ModelService = ReturnType<typeof createModelService>;

export function createModelService(_context: CoreContext) {
  return { async start() {} };
}
