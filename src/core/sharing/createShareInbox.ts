// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type ShareInbox = ReturnType<typeof createShareInbox>;

export function createShareInbox(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
