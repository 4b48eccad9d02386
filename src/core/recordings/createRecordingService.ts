// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';

export type RecordingService = ReturnType<typeof createRecordingService>;

export function createRecordingService(_context: CoreContext, _dependencies: object) {
  return { async start() {} };
}
