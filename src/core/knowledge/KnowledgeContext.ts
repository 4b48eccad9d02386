import type { CoreContext } from '../runtime/CoreContext';

/** What the parts of the knowledge service share. */
export interface KnowledgeContext extends CoreContext {
  /** Call after a source's title or body is committed. Resolves when keyword search finds the source. */
  publishSource(sourceId: string): Promise<void>;
}
