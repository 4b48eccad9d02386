import { atom } from 'jotai/vanilla';

import type { ModelAssetRow } from '../database/tables/models';
import type { CoreContext } from '../runtime/CoreContext';
import { MODELS_DIRECTORY } from '../runtime/storagePaths';
import type { ModelId } from './modelCatalog';
import { getModelPath, type ManifestEntry } from './modelManifest';

export interface ModelAsset extends ManifestEntry {
  status: ModelAssetRow['status'] | 'absent';
  storedBytes: number;
  allowsCellular: boolean;
}

export type ModelAssetStore = ReturnType<typeof createModelAssetStore>;

/** Keeps the `modelAssets` rows, the model files and `assetsAtom` in agreement. */
export function createModelAssetStore(context: CoreContext, entries: ManifestEntry[]) {
  const { adapters, changes, deviceDb, store } = context;
  const { fileStore } = adapters;
  const assetsAtom = atom(
    entries.map((entry): ModelAsset => ({
      ...entry,
      status: 'absent',
      storedBytes: 0,
      allowsCellular: false,
    })),
  );

  function updateAsset(modelId: ModelId, fields: Partial<ModelAsset>): void {
    store.set(assetsAtom, (assets) =>
      assets.map((asset) => (asset.id === modelId ? { ...asset, ...fields } : asset)),
    );
  }

  async function loadRows(): Promise<void> {
    const rows = await deviceDb.selectFrom('modelAssets').selectAll().execute();
    store.set(assetsAtom, (assets) =>
      assets.map((asset): ModelAsset => {
        const row = rows.find(({ id, sha256 }) => id === asset.id && sha256 === asset.sha256);
        return { ...asset, status: row?.status ?? 'absent', allowsCellular: row?.allowsCellular === 1 };
      }),
    );
    changes.emit({ topic: 'models' });
  }

  async function deleteRows(modelIds: ModelId[]): Promise<void> {
    await deviceDb.deleteFrom('modelAssets').where('id', 'in', modelIds).execute();
    await loadRows();
  }

  async function deleteFile(entry: ManifestEntry): Promise<void> {
    await fileStore.delete(getModelPath(entry));
    updateAsset(entry.id, { storedBytes: 0 });
  }

  return {
    assetsAtom,
    deleteFile,
    deleteRows,
    setStoredBytes: (modelId: ModelId, storedBytes: number) => updateAsset(modelId, { storedBytes }),

    /** Loads the stored state, and removes files without a row and ready rows without a complete file. */
    async restore(): Promise<void> {
      await loadRows();
      const keptPaths = new Set<string>();
      for (const asset of store.get(assetsAtom).filter(({ status }) => status !== 'absent')) {
        const storedBytes = (await fileStore.getSizeBytes(getModelPath(asset))) ?? 0;
        if (asset.status === 'ready' && storedBytes !== asset.sizeBytes) {
          await deleteRows([asset.id]);
        } else {
          keptPaths.add(getModelPath(asset));
          updateAsset(asset.id, { storedBytes });
        }
      }
      for (const path of await fileStore.listFiles(MODELS_DIRECTORY)) {
        if (!keptPaths.has(path)) await fileStore.delete(path);
      }
    },

    async markDownloading(assets: ModelAsset[], allowsCellular: boolean): Promise<void> {
      const rows = assets.map(({ id, sha256 }): ModelAssetRow => ({
        id,
        sha256,
        status: 'downloading',
        allowsCellular: allowsCellular ? 1 : 0,
      }));
      await deviceDb.replaceInto('modelAssets').values(rows).execute();
      await loadRows();
    },

    /** Changes only rows that are still downloading, so that a pause or a deletion is never overwritten. */
    async endDownloads(modelIds: ModelId[], status: 'paused' | 'ready' | 'corrupt'): Promise<void> {
      await deviceDb
        .updateTable('modelAssets')
        .set({ status })
        .where('id', 'in', modelIds)
        .where('status', '=', 'downloading')
        .execute();
      await loadRows();
    },
  };
}
