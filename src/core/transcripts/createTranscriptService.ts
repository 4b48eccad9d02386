// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type TranscriptService = ReturnType<typeof createTranscriptService>;

export function createTranscriptService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
