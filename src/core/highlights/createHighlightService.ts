// SKELETON: the owner replaces this file.
import type { CoreContext } from '../runtime/CoreContext';
import type { HighlightService } from './HighlightService';

export function createHighlightService(_context: CoreContext, _dependencies: object) {
  return {} as HighlightService;
}
