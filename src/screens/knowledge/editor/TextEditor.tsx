import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';

import { useUnsavedChangesGuard } from '../../../components/useUnsavedChangesGuard';
import { MAX_TITLE_LENGTH } from '../../../core/knowledge/limits';
import { useAppNavigation } from '../../../state/routes';
import { useAdapters } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { NavigationHeader } from '../../../ui/NavigationHeader';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { TextInput } from '../../../ui/TextInput';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/tokens';
import { useToast } from '../../../ui/useToast';
import { useTextEditor, type TextEditorOptions } from './useTextEditor';

export function TextEditor({ heading, ...options }: TextEditorOptions & { heading: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const { draft, hasChanges, updateDraft, saveText, discardText } = useTextEditor(options);
  const [isSaved, setIsSaved] = useState(false);
  const [isNoticeVisible, setIsNoticeVisible] = useState(options.restoredDraft !== null);
  const bodyRef = useRef<NativeTextInput>(null);
  const isPasting = 'newKind' in options.target && options.target.newKind === 'text';

  const { guardSheet } = useUnsavedChangesGuard({
    hasChanges: hasChanges && !isSaved,
    onSave: saveText,
    onDiscard: discardText,
  });
  const save = useAction(async () => setIsSaved(await saveText()));
  const paste = useAction(async () => {
    const text = await clipboard.getText();
    if (text.trim() === '') showToast({ message: t('knowledge.editor.clipboardEmpty') });
    else updateDraft({ body: text });
  });

  // Leaves one render after the save, when the guard has been lifted.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      background="surface"
      contentStyle={styles.content}
      header={
        <NavigationHeader
          title={heading}
          onBack={navigation.goBack}
          actions={
            <Button
              size="compact"
              label={t('common.save')}
              disabled={!hasChanges}
              loading={save.isPending}
              onPress={save.run}
            />
          }
        />
      }
      footer={
        isPasting &&
        draft.body === '' && (
          <Button
            variant="soft"
            icon={ClipboardPaste}
            label={t('knowledge.editor.paste')}
            onPress={paste.run}
          />
        )
      }
    >
      {isNoticeVisible && (
        <Notice message={t('knowledge.editor.draftRestored')} onDismiss={() => setIsNoticeVisible(false)} />
      )}
      <TextInput
        variant="title"
        label={t('common.title')}
        placeholder={t('common.title')}
        value={draft.title}
        maxLength={MAX_TITLE_LENGTH}
        readOnly={save.isPending}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        onChangeText={(title) => updateDraft({ title })}
        style={styles.title}
      />
      <TextInput
        ref={bodyRef}
        multiline
        autoFocus={draft.body === '' && !isPasting}
        variant="reading"
        label={t('knowledge.editor.body')}
        placeholder={t(isPasting ? 'knowledge.editor.textPlaceholder' : 'knowledge.editor.notePlaceholder')}
        value={draft.body}
        readOnly={save.isPending}
        onChangeText={(body) => updateDraft({ body })}
        style={styles.body}
      />
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  title: { minHeight: MIN_TOUCH_SIZE },
  body: { flex: 1, paddingBottom: spacing.lg },
});
