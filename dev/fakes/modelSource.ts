// SKELETON: the owner replaces this file.
import type { ModelSource } from '../../src/ports/ModelSource';

export function createFakeModelSource(_options?: object) {
  return {} as ModelSource;
}
