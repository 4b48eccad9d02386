import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export type SourceSelection = ReturnType<typeof useSourceSelection>;

/** `selectedIds` is null outside selection mode. */
export function useSourceSelection() {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    isSelecting,
    startSelecting: () => setSelectedIds([]),
    stopSelecting: () => setSelectedIds(null),
    selectSources: (sourceIds: readonly string[]) => setSelectedIds(sourceIds),
    toggleSource: (sourceId: string) =>
      setSelectedIds((ids) =>
        ids?.includes(sourceId) ? ids.filter((id) => id !== sourceId) : [...(ids ?? []), sourceId],
      ),
  };
}
