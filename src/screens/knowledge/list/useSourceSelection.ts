import { useState } from 'react';
import { useBackButton } from '../../../state/useBackButton';

export type SourceSelection = ReturnType<typeof useSourceSelection>;

/** `selectedIds` is null outside selection mode. */
export function useSourceSelection() {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const isSelecting = selectedIds !== null;

  const stopSelecting = () => setSelectedIds(null);
  useBackButton(isSelecting ? stopSelecting : undefined);

  return {
    selectedIds,
    isSelecting,
    startSelecting: () => setSelectedIds([]),
    stopSelecting,
    selectSources: (sourceIds: readonly string[]) => setSelectedIds(sourceIds),
    toggleSource: (sourceId: string) =>
      setSelectedIds((ids) =>
        ids?.includes(sourceId) ? ids.filter((id) => id !== sourceId) : [...(ids ?? []), sourceId],
      ),
  };
}
