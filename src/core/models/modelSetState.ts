import { canTransfer, type DownloadQueueState } from './downloadQueue';
import type { ModelAsset } from './modelAssetStore';
import type { ModelSet } from './modelCatalog';

type DownloadPhase =
  'queued' | 'transferring' | 'verifying' | 'stalled' | 'storageFull' | 'offline' | 'waitingForWifi';

export interface ModelSetState extends ModelSet {
  status: ModelAsset['status'];
  /** Non-null exactly while `status` is `downloading`. */
  phase: DownloadPhase | null;
  sizeBytes: number;
  storedBytes: number;
  remainingMs: number | null;
}

export function sumRemainingBytes(assets: { sizeBytes: number; storedBytes: number }[]): number {
  return assets.reduce((sum, asset) => sum + asset.sizeBytes - asset.storedBytes, 0);
}

export function isDownloadActive({ phase }: ModelSetState): boolean {
  return phase === 'transferring' || phase === 'verifying';
}

function combineStatuses(assets: ModelAsset[]): ModelAsset['status'] {
  const statuses = new Set(assets.map(({ status }) => status));
  if (statuses.has('downloading')) return 'downloading';
  if (statuses.has('corrupt')) return 'corrupt';
  if (statuses.size === 1 && statuses.has('ready')) return 'ready';
  if (statuses.size === 1 && statuses.has('absent')) return 'absent';
  return 'paused';
}

function getPhase(
  assets: ModelAsset[],
  { current, networkStatus }: DownloadQueueState,
): DownloadPhase | null {
  const pendingAsset = assets.find(({ status }) => status === 'downloading');
  if (!pendingAsset) return null;
  const currentPhase = assets.some(({ id }) => id === current?.modelId) ? current?.phase : undefined;
  if (currentPhase === 'verifying') return currentPhase;
  if (networkStatus === 'offline') return 'offline';
  if (!canTransfer(pendingAsset, networkStatus)) return 'waitingForWifi';
  return currentPhase ?? 'queued';
}

export function describeModelSet(
  set: ModelSet,
  allAssets: ModelAsset[],
  queueState: DownloadQueueState,
): ModelSetState {
  const assets = allAssets.filter(({ id }) => set.modelIds.includes(id));
  const phase = getPhase(assets, queueState);
  const sizeBytes = assets.reduce((sum, asset) => sum + asset.sizeBytes, 0);
  const remainingBytes = sumRemainingBytes(assets);
  const bytesPerSecond = phase === 'transferring' ? queueState.current?.bytesPerSecond : null;
  return {
    ...set,
    status: combineStatuses(assets),
    phase,
    sizeBytes,
    storedBytes: sizeBytes - remainingBytes,
    remainingMs: bytesPerSecond ? (1000 * remainingBytes) / bytesPerSecond : null,
  };
}

/** Returns the sets that can be used now: their own files and those of their prerequisite are ready. */
export function listUsableSets(sets: ModelSetState[]): ModelSetState[] {
  const readySets = sets.filter(({ status }) => status === 'ready');
  return readySets.filter(
    ({ prerequisiteSetId }) => !prerequisiteSetId || readySets.some(({ id }) => id === prerequisiteSetId),
  );
}
