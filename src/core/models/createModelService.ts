import { atom, type Atom } from 'jotai/vanilla';

import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Failure } from '../runtime/outcome';
import { getAvailableBytes } from '../runtime/storageReserve';
import { createDownloadQueue } from './downloadQueue';
import { createModelAssetStore, type ModelAsset } from './modelAssetStore';
import { listModelSets, selectModels, type ModelId, type ModelSetId } from './modelCatalog';
import { getManifestEntry, getModelPath, parseManifest } from './modelManifest';
import { describeModelSet, listUsableSets, sumRemainingBytes } from './modelSetState';

type DownloadOutcome = { ok: true } | (Failure<'insufficient_storage'> & { missingBytes: number });

export type ModelService = ReturnType<typeof createModelService>;

export function createModelService(context: CoreContext) {
  const { adapters, store } = context;
  const manifest = parseManifest(adapters.modelSource.getManifest());
  const selection = selectModels(adapters.deviceInfo.totalMemoryBytes);
  const sets = listModelSets(selection);
  const entries = sets.flatMap(({ modelIds }) => modelIds.map((id) => getManifestEntry(manifest, id)));
  const assetStore = createModelAssetStore(context, entries);
  const queue = createDownloadQueue(context, assetStore);
  let lastCommand: Promise<unknown> = Promise.resolve();

  const setsAtom = atom((get) =>
    sets.map((set) => describeModelSet(set, get(assetStore.assetsAtom), get(queue.stateAtom))),
  );
  // The string keeps `readySetsAtom` from changing with every progress update.
  const readyKeyAtom = atom((get) =>
    listUsableSets(get(setsAtom))
      .map(({ id }) => id)
      .join(),
  );
  const readySetsAtom: Atom<ModelSetId[]> = atom((get) =>
    sets.map(({ id }) => id).filter((id) => get(readyKeyAtom).split(',').includes(id)),
  );

  /** Runs commands in call order, so that a download cannot start while its file is being deleted. */
  function enqueueCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    const result = lastCommand.then(command, command);
    lastCommand = result;
    return result;
  }

  function listModelIds(setIds: readonly (ModelSetId | null)[]): ModelId[] {
    return sets.filter(({ id }) => setIds.includes(id)).flatMap(({ modelIds }) => modelIds);
  }

  /** Includes the assets of prerequisite sets. */
  function listMissingAssets(setIds: readonly ModelSetId[]): ModelAsset[] {
    const prerequisiteIds = sets.filter(({ id }) => setIds.includes(id)).map((set) => set.prerequisiteSetId);
    const modelIds = listModelIds([...setIds, ...prerequisiteIds]);
    return store
      .get(assetStore.assetsAtom)
      .filter(({ id, status }) => modelIds.includes(id) && status !== 'ready');
  }

  async function downloadSets(
    setIds: readonly ModelSetId[],
    allowsCellular: boolean,
  ): Promise<DownloadOutcome> {
    const missingAssets = listMissingAssets(setIds);
    if (missingAssets.length === 0) return succeed();
    const queuedAssets = store
      .get(assetStore.assetsAtom)
      .filter((asset) => asset.status === 'downloading' || missingAssets.includes(asset));
    const missingBytes = sumRemainingBytes(queuedAssets) - (await getAvailableBytes(adapters.fileStore));
    if (missingBytes > 0) return { ...fail('insufficient_storage'), missingBytes };
    await assetStore.markDownloading(missingAssets, allowsCellular);
    queue.resume();
    return succeed();
  }

  async function pauseSet(setId: ModelSetId): Promise<void> {
    const modelIds = listModelIds([setId]);
    await assetStore.endDownloads(modelIds, 'paused');
    await queue.stop(modelIds);
  }

  async function deleteSet(setId: ModelSetId): Promise<void> {
    const modelIds = listModelIds([setId]);
    await assetStore.deleteRows(modelIds);
    await queue.stop(modelIds);
    for (const modelId of modelIds) await assetStore.deleteFile(getManifestEntry(manifest, modelId));
  }

  return {
    selection,
    embedderProfile: selection.embedderProfile,
    languageProfile: selection.languageProfile,
    /** The sets that this phone can run. */
    setsAtom,
    readySetsAtom,
    networkStatusAtom: atom((get) => get(queue.stateAtom).networkStatus),
    /** False for `imageText` on a phone with too little memory for it. */
    isSetSupported: (setId: ModelSetId) => sets.some(({ id }) => id === setId),
    isSetReady: (setId: ModelSetId) => store.get(readySetsAtom).includes(setId),
    getModelPath: (modelId: ModelId) => getModelPath(getManifestEntry(manifest, modelId)),
    getDownloadBytes: (setIds: readonly ModelSetId[]) => sumRemainingBytes(listMissingAssets(setIds)),
    getStorageInfo: () => adapters.fileStore.getStorageInfo(),
    /** Starts, resumes or retries. Resolves once queued; without `allowsCellular` the download waits for Wi-Fi. */
    downloadSets: (setIds: readonly ModelSetId[], { allowsCellular = false } = {}) =>
      enqueueCommand(() => downloadSets(setIds, allowsCellular)),
    pauseSet: (setId: ModelSetId) => enqueueCommand(() => pauseSet(setId)),
    deleteSet: (setId: ModelSetId) => enqueueCommand(() => deleteSet(setId)),
    async start(): Promise<void> {
      await assetStore.restore();
      await queue.start();
    },
  };
}
