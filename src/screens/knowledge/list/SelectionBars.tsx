import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { NavigationHeader } from '../../../ui/NavigationHeader';
import { spacing } from '../../../ui/tokens';
import { DeleteSourcesSheet } from '../DeleteSourcesSheet';
import { MoveSourcesSheet } from '../MoveSourcesSheet';
import type { SourceSelection } from './useSourceSelection';

interface SelectionHeaderProps {
  selection: SourceSelection;
  /** Resolves with every source of the list, also those on pages that are not loaded. */
  listSourceIds: () => Promise<string[]>;
}

export function SelectionHeader({ selection, listSourceIds }: SelectionHeaderProps) {
  const { t } = useTranslation();
  const selectAll = useAction(async () => selection.selectSources(await listSourceIds()));
  return (
    <NavigationHeader
      leading="close"
      leadingLabel={t('knowledge.selection.stop')}
      title={t('knowledge.selection.count', { count: selection.selectedIds?.length ?? 0 })}
      onBack={selection.stopSelecting}
      actions={
        <Button
          variant="plain"
          size="compact"
          label={t('knowledge.selection.selectAll')}
          onPress={selectAll.run}
        />
      }
    />
  );
}

export function SelectionActions({ selection }: { selection: SourceSelection }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const sourceIds = selection.selectedIds ?? [];
  const buttonProps = { disabled: sourceIds.length === 0, style: styles.button };

  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        variant="soft"
        icon={FolderInput}
        label={t('knowledge.selection.move')}
        onPress={() => setOpenSheet('move')}
      />
      <Button
        {...buttonProps}
        variant="dangerSoft"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setOpenSheet('delete')}
      />
      <MoveSourcesSheet
        visible={openSheet === 'move'}
        sourceIds={sourceIds}
        onClose={() => setOpenSheet(null)}
        onMoved={selection.stopSelecting}
      />
      <DeleteSourcesSheet
        sourceIds={openSheet === 'delete' ? sourceIds : []}
        onClose={() => setOpenSheet(null)}
        onDeleted={selection.stopSelecting}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
