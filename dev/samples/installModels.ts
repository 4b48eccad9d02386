import { REQUIRED_SET_IDS, type ModelSetId } from '../../src/core/models/modelCatalog';
import type { Session } from '../../src/core/openSession';

/** Downloads `setIds` through the model service, and resolves when they are ready. */
export async function installModels(
  { context: { store }, services: { models } }: Session,
  setIds: readonly ModelSetId[] = REQUIRED_SET_IDS,
): Promise<void> {
  const outcome = await models.downloadSets(setIds, { allowsCellular: true });
  if (!outcome.ok) throw new Error(`The download of setIds (${setIds.join()}) was refused: ${outcome.code}`);

  function isQueueMoving(): boolean {
    const phases = store.get(models.setsAtom).flatMap(({ phase }) => phase ?? []);
    return (
      phases.length > 0 && phases.every((phase) => ['queued', 'transferring', 'verifying'].includes(phase))
    );
  }

  let unsubscribe = () => {};
  await new Promise<void>((resolve) => {
    const resolveIfStopped = () => !isQueueMoving() && resolve();
    unsubscribe = store.sub(models.setsAtom, resolveIfStopped);
    resolveIfStopped();
  });
  unsubscribe();
  if (!setIds.every(models.isSetReady)) throw new Error(`The download of setIds (${setIds.join()}) failed`);
}
