import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Turn } from '../../../core/chat/Turn';
import { useAppNavigation } from '../../../state/routes';
import { useAdapters, useServices } from '../../../state/services';
import { useAction, useShowFailure } from '../../../state/useAction';
import { useCategoryName } from '../../../state/useCategoryName';
import { useCopyText } from '../../../state/useCopyText';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/tokens';
import { useToast } from '../../../ui/useToast';
import { formatAnswer } from './formatCitation';

const ICON_PROPS = { iconSize: 19, color: 'secondaryText' } as const;

export function AnswerActions({ turn, onAskAgain }: { turn: Turn; onAskAgain?: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { chat, knowledge } = useServices();
  const getCategoryName = useCategoryName();
  const { haptics, shareSheet } = useAdapters();
  const copyText = useCopyText();
  const showToast = useToast();
  const showFailure = useShowFailure();

  const share = useAction(() => shareSheet.shareText(formatAnswer(t, turn)));
  const saveAsNote = useAction(async () => {
    const { threadId, question } = turn;
    const outcome = await chat.saveAnswerAsNote({ threadId, title: question, body: formatAnswer(t, turn) });
    if (!outcome.ok) return showFailure(outcome.code);
    const { sourceId, categoryId } = outcome.value;
    const category = (await knowledge.listCategories()).find(({ id }) => id === categoryId);
    haptics.play('success');
    showToast({
      message: t('chat.answer.savedAsNote', { category: category ? getCategoryName(category) : '' }),
      tone: 'success',
      action: {
        label: t('chat.answer.openNote'),
        onPress: () => navigation.navigate('SourceDetail', { sourceId }),
      },
    });
  });

  return (
    <View style={styles.actions}>
      <IconButton
        {...ICON_PROPS}
        icon={Copy}
        label={t('chat.answer.copy')}
        onPress={() => copyText(formatAnswer(t, turn))}
      />
      <IconButton
        {...ICON_PROPS}
        icon={NotebookPen}
        label={t('chat.answer.saveAsNote')}
        disabled={saveAsNote.isPending}
        onPress={saveAsNote.run}
      />
      <IconButton {...ICON_PROPS} icon={Share} label={t('chat.answer.share')} onPress={share.run} />
      {onAskAgain && (
        <IconButton {...ICON_PROPS} icon={RefreshCw} label={t('chat.answer.askAgain')} onPress={onAskAgain} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
