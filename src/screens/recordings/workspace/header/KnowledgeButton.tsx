import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '../../../../components/CategoryPicker';
import type { Recording } from '../../../../core/recordings/recordingStore';
import { useKnowledgeStatus } from '../../../../state/queries/workspace';
import { useAppNavigation } from '../../../../state/routes';
import { useAdapters, useServices } from '../../../../state/services';
import { useAction, useShowFailure } from '../../../../state/useAction';
import { announce } from '../../../../ui/announce';
import { Button } from '../../../../ui/Button';

export function KnowledgeButton({ recording: { id, addedSourceId } }: { recording: Recording }) {
  const { t } = useTranslation();
  const { transcripts } = useServices();
  const { haptics } = useAdapters();
  const navigation = useAppNavigation();
  const showFailure = useShowFailure();
  const { data: status } = useKnowledgeStatus(id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const saveSnapshot = useAction(async (categoryId?: string) => {
    const outcome = await transcripts.addToKnowledgeBase(id, categoryId);
    if (!outcome.ok) return showFailure(outcome.code);
    haptics.play('success');
    announce(t(addedSourceId ? 'workspace.knowledge.updatedMessage' : 'workspace.knowledge.addedMessage'));
  });

  const buttonPropsByStatus = {
    not_added: {
      variant: 'soft',
      icon: Plus,
      label: t('workspace.knowledge.add'),
      onPress: () => setIsPickerVisible(true),
    },
    out_of_date: {
      variant: 'primary',
      icon: RefreshCw,
      label: t('workspace.knowledge.update'),
      onPress: () => saveSnapshot.run(),
    },
    added: {
      variant: 'plain',
      icon: Check,
      label: t('workspace.knowledge.added'),
      onPress: () => addedSourceId && navigation.navigate('SourceDetail', { sourceId: addedSourceId }),
    },
  } as const;

  return (
    <>
      {status && <Button size="compact" loading={saveSnapshot.isPending} {...buttonPropsByStatus[status]} />}
      <CategoryPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        message={t('workspace.knowledge.pickerMessage')}
        onSelect={saveSnapshot.run}
      />
    </>
  );
}
