import type { ModelSetId } from '../../src/core/models/modelCatalog';
import type { Session } from '../../src/core/openSession';

export function getModelSet({ context, services }: Session, setId: ModelSetId) {
  return context.store.get(services.models.setsAtom).find(({ id }) => id === setId);
}

/** Polls `predicate`. The test's own timeout ends a wait that never succeeds. */
export async function waitUntil(predicate: () => boolean): Promise<void> {
  while (!predicate()) await new Promise((resolve) => setTimeout(resolve, 2));
}
