// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type SearchService = ReturnType<typeof createSearchService>;

export function createSearchService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
