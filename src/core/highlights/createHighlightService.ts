// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type HighlightService = ReturnType<typeof createHighlightService>;

export function createHighlightService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
