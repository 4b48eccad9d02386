// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type KnowledgeService = ReturnType<typeof createKnowledgeService>;

export function createKnowledgeService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
