import { useAtomValue } from 'jotai';
import { useState } from 'react';

import type { ModelSetId } from '../../core/models/modelCatalog';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';

/** Starts downloads, after asking about mobile data, and remembers a refusal for lack of storage. */
export function useModelDownload() {
  const { models } = useServices();
  const networkStatus = useAtomValue(models.networkStatusAtom);
  const [cellularSetIds, setCellularSetIds] = useState<readonly ModelSetId[] | null>(null);
  const [missingStorageBytes, setMissingStorageBytes] = useState<number | null>(null);

  const { run: startDownload } = useAction(async (setIds: readonly ModelSetId[], allowsCellular: boolean) => {
    const outcome = await models.downloadSets(setIds, { allowsCellular });
    setMissingStorageBytes(outcome.ok ? null : outcome.missingBytes);
  });

  return {
    /** The sets that wait for an answer about mobile data. */
    cellularSetIds,
    missingStorageBytes,
    startDownload,
    closeCellularQuestion: () => setCellularSetIds(null),
    requestDownload(setIds: readonly ModelSetId[]): void {
      if (networkStatus === 'cellular') setCellularSetIds(setIds);
      else startDownload(setIds, false);
    },
  };
}
