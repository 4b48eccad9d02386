// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type ChatService = ReturnType<typeof createChatService>;

export function createChatService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
