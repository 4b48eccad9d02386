// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type TranslationService = ReturnType<typeof createTranslationService>;

export function createTranslationService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
