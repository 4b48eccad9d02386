// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type TranscriptionService = ReturnType<typeof createTranscriptionService>;

export function createTranscriptionService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
