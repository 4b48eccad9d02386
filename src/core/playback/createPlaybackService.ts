// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type PlaybackService = ReturnType<typeof createPlaybackService>;

export function createPlaybackService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
