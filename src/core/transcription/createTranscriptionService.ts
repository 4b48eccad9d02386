// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';
import type { TranscriptionService } from './TranscriptionService';

export function createTranscriptionService(_context: CoreContext, _dependencies: object) {
  return { async start() {} } as TranscriptionService;
}
