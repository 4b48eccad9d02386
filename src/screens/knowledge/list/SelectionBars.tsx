import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '../../../components/CategoryPicker';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { NavigationHeader } from '../../../ui/NavigationHeader';
import { spacing } from '../../../ui/tokens';
import { useToast } from '../../../ui/useToast';
import { DeleteSourcesSheet } from '../DeleteSourcesSheet';
import type { SourceSelection } from './useSourceSelection';

export function SelectionHeader({ selection }: { selection: SourceSelection }) {
  const { t } = useTranslation();
  return (
    <NavigationHeader
      leading="close"
      leadingLabel={t('knowledge.selection.stop')}
      title={t('knowledge.selection.count', { count: selection.selectedIds?.length ?? 0 })}
      onBack={selection.stopSelecting}
    />
  );
}

export function SelectionActions({ selection }: { selection: SourceSelection }) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const sourceIds = selection.selectedIds ?? [];
  const buttonProps = { disabled: sourceIds.length === 0, style: styles.button };

  const move = useAction(async (categoryId: string) => {
    await knowledge.moveSources(sourceIds, categoryId);
    showToast({ message: t('knowledge.selection.moved', { count: sourceIds.length }), tone: 'success' });
    selection.stopSelecting();
  });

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
      <CategoryPicker
        visible={openSheet === 'move'}
        title={t('knowledge.selection.moveTitle')}
        onClose={() => setOpenSheet(null)}
        onSelect={move.run}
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
