import { atom } from 'jotai/vanilla';

import type { NetworkStatus } from '../../ports/NetworkMonitor';
import { isAbortError, throwIfAborted, withAbortController } from '../runtime/abort';
import type { CoreContext } from '../runtime/CoreContext';
import { isStorageFullError } from '../runtime/storageReserve';
import { withKeepAwake } from '../runtime/withKeepAwake';
import { createWorker } from '../runtime/worker';
import { downloadModelFile } from './downloadModelFile';
import type { ModelAsset, ModelAssetStore } from './modelAssetStore';
import type { ModelId } from './modelCatalog';
import { getModelPath } from './modelManifest';
import { createTransferRateMeter } from './transferRateMeter';
import { verifyModelFile } from './verifyModelFile';

const KEEP_AWAKE_TAG = 'model-download';

export interface DownloadQueueState {
  networkStatus: NetworkStatus;
  /** The model in progress. A stalled or storageFull model holds the queue until `resume`. */
  current: {
    modelId: ModelId;
    phase: 'transferring' | 'verifying' | 'stalled' | 'storageFull';
    bytesPerSecond: number | null;
  } | null;
}

type Phase = NonNullable<DownloadQueueState['current']>['phase'];

export function canTransfer(asset: ModelAsset, networkStatus: NetworkStatus): boolean {
  return networkStatus === 'wifi' || (networkStatus === 'cellular' && asset.allowsCellular);
}

/** Downloads and verifies the assets whose status is `downloading`, one at a time. */
export function createDownloadQueue({ adapters, store, tasks }: CoreContext, assetStore: ModelAssetStore) {
  const { appLifecycle, clock, errorReporter, fileStore, networkMonitor } = adapters;
  const stateAtom = atom<DownloadQueueState>({ networkStatus: 'offline', current: null });
  const worker = createWorker(tasks, 'model download', processNextAsset);
  let running: { modelId: ModelId; abort(): void; finished: Promise<void> } | null = null;

  function setCurrent(current: DownloadQueueState['current']): void {
    store.set(stateAtom, (state) => ({ ...state, current }));
  }

  /** Returns the phase that holds the queue, or null if the asset became ready or corrupt. */
  async function downloadAndVerifyAsset(asset: ModelAsset, signal: AbortSignal): Promise<Phase | null> {
    const onProgress = createTransferRateMeter(clock, ({ receivedBytes, bytesPerSecond }) => {
      assetStore.setStoredBytes(asset.id, receivedBytes);
      setCurrent({ modelId: asset.id, phase: 'transferring', bytesPerSecond });
    });
    const outcome = await downloadModelFile(adapters, asset, { signal, onProgress }).finally(async () => {
      assetStore.setStoredBytes(asset.id, (await fileStore.getSizeBytes(getModelPath(asset))) ?? 0);
    });
    if (!outcome.ok) return outcome.code;

    setCurrent({ modelId: asset.id, phase: 'verifying', bytesPerSecond: null });
    const isIntact = await verifyModelFile(fileStore, asset);
    throwIfAborted(signal);
    if (!isIntact) await assetStore.deleteFile(asset);
    await assetStore.endDownloads([asset.id], isIntact ? 'ready' : 'corrupt');
    return null;
  }

  async function processAsset(asset: ModelAsset, signal: AbortSignal): Promise<void> {
    let phase: Phase | null = null;
    try {
      phase = await withKeepAwake(adapters, KEEP_AWAKE_TAG, () => downloadAndVerifyAsset(asset, signal));
    } catch (error) {
      if (isAbortError(error)) return;
      phase = isStorageFullError(error) ? 'storageFull' : 'stalled';
      if (phase === 'stalled') errorReporter.report(error, 'model download');
    } finally {
      setCurrent(phase && !signal.aborted ? { modelId: asset.id, phase, bytesPerSecond: null } : null);
    }
  }

  async function processNextAsset(): Promise<boolean> {
    const { current, networkStatus } = store.get(stateAtom);
    const asset = store
      .get(assetStore.assetsAtom)
      .filter(({ status }) => status === 'downloading')
      .find(
        (candidate) => candidate.storedBytes >= candidate.sizeBytes || canTransfer(candidate, networkStatus),
      );
    if (!asset || current) return false;
    await withAbortController([tasks.shutdownSignal], (controller) => {
      const finished = processAsset(asset, controller.signal);
      running = { modelId: asset.id, abort: () => controller.abort(), finished };
      return finished.finally(() => (running = null));
    });
    return true;
  }

  function resume(): void {
    const phase = store.get(stateAtom).current?.phase;
    if (phase === 'stalled' || phase === 'storageFull') setCurrent(null);
    worker.wake();
  }

  function applyNetworkStatus(networkStatus: NetworkStatus): void {
    if (networkStatus === store.get(stateAtom).networkStatus) return;
    store.set(stateAtom, (state) => ({ ...state, networkStatus }));
    // The open connection belongs to the previous network.
    if (store.get(stateAtom).current?.phase !== 'verifying') running?.abort();
    resume();
  }

  return {
    stateAtom,
    resume,
    async start(): Promise<void> {
      tasks.onShutdown(networkMonitor.subscribe(applyNetworkStatus));
      // The system suspends requests in the background, which ends in a stall.
      tasks.onShutdown(appLifecycle.subscribe((state) => state === 'active' && resume()));
      applyNetworkStatus(await networkMonitor.getStatus());
      resume();
    },
    /** Resolves when none of `modelIds` is being written. Change their status first, or they start again. */
    async stop(modelIds: ModelId[]): Promise<void> {
      if (running && modelIds.includes(running.modelId)) {
        running.abort();
        await running.finished;
      }
      resume();
    },
  };
}
