import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_THREAD_TITLE_LENGTH } from '../../core/chat/limits';
import type { Thread } from '../../core/chat/threadStore';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { ActionSheet } from '../../ui/ActionSheet';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { TextPromptSheet } from '../../ui/TextPromptSheet';

/** The menu of a thread, with its rename and delete sheets. The screen renders `threadSheets`. */
export function useThreadSheets(onDeleted?: () => void) {
  const { t } = useTranslation();
  const { chat } = useServices();
  const [thread, setThread] = useState<Thread | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const [titleError, setTitleError] = useState<string | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  function openSheet(sheet: 'menu' | 'delete', selectedThread: Thread): void {
    setThread(selectedThread);
    setVisibleSheet(sheet);
  }

  const rename = useAction(async (threadId: string, title: string) => {
    const outcome = await chat.renameThread(threadId, title);
    setTitleError(outcome.ok ? null : t(`failures.${outcome.code}`));
    if (outcome.ok) closeSheet();
  });
  const remove = useAction(async (threadId: string) => {
    await chat.deleteThread(threadId);
    onDeleted?.();
  });

  const threadSheets = thread && (
    <>
      <ActionSheet
        visible={visibleSheet === 'menu'}
        onClose={closeSheet}
        title={thread.title}
        actions={[
          { label: t('common.rename'), icon: Pencil, onPress: () => setVisibleSheet('rename') },
          {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => setVisibleSheet('delete'),
          },
        ]}
      />
      <TextPromptSheet
        visible={visibleSheet === 'rename'}
        onClose={closeSheet}
        title={t('chat.thread.renameTitle')}
        label={t('common.title')}
        initialValue={thread.title}
        submitLabel={t('common.save')}
        onSubmit={(title) => rename.run(thread.id, title)}
        error={titleError}
        loading={rename.isPending}
        inputProps={{ maxLength: MAX_THREAD_TITLE_LENGTH }}
      />
      <ConfirmSheet
        visible={visibleSheet === 'delete'}
        onClose={closeSheet}
        title={t('chat.thread.deleteTitle')}
        message={t('chat.thread.deleteMessage', { title: thread.title })}
        actions={[
          { label: t('chat.thread.delete'), destructive: true, onPress: () => remove.run(thread.id) },
        ]}
      />
    </>
  );

  return { threadSheets, openSheet };
}
