import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaLabel } from '../../../components/QuotaLabel';
import { getDraftKey } from '../../../core/chat/createThreadOperations';
import { MAX_QUESTION_LENGTH } from '../../../core/chat/limits';
import type { SearchScope } from '../../../core/search/SearchScope';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { TextInput } from '../../../ui/TextInput';
import { useTheme } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, shadows, spacing } from '../../../ui/tokens';
import type { QuestionActions } from '../useQuestionActions';
import { useScopeLabel } from '../useScopeLabel';
import { useDraft } from './useDraft';
import { useWebSearch } from './useWebSearch';
import { WebSearchToggle } from './WebSearchToggle';

interface ComposerProps {
  threadId: string | undefined;
  scope: SearchScope;
  /** Defined while an answer is being generated. */
  onStop?: () => void;
  onAsk: QuestionActions['ask'];
  onChangeScope(): void;
}

export function Composer({ threadId, scope, onStop, onAsk, onChangeScope }: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scopeLabel = useScopeLabel(scope);
  const webSearch = useWebSearch();
  const [text, setText] = useDraft(getDraftKey({ threadId, scope }));

  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  const isBlocked = webSearch.isEnabled ? webSearch.needsInternet : scopeLabel.isDeleted;
  const canSubmit = text.trim() !== '' && !isTooLong && !isBlocked;
  const placeholder = t(webSearch.isEnabled ? 'chat.composer.webPlaceholder' : 'chat.composer.placeholder');

  function submitText(): void {
    if (!webSearch.isEnabled) return onAsk({ text, onStored: () => setText('') });
    webSearch.searchWeb(text);
    setText('');
  }

  return (
    <View style={styles.container}>
      {webSearch.needsInternet && (
        <Notice tone="warning" icon={WifiOff} message={t('failures.needs_internet')} />
      )}
      {scopeLabel.isDeleted && <Notice tone="neutral" message={t('failures.scope_deleted')} />}
      {isTooLong && <Notice tone="danger" message={t('failures.question_too_long')} />}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <TextInput
          multiline
          label={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <View style={styles.controls}>
          <View style={styles.chips}>
            <Chip
              variant={webSearch.isEnabled || scopeLabel.isDeleted ? 'outline' : 'soft'}
              icon={scopeLabel.icon}
              trailingIcon={ChevronDown}
              label={scopeLabel.label}
              aria-label={t('chat.scope.change', { scope: scopeLabel.label })}
              onPress={onChangeScope}
              style={styles.scopeChip}
            />
            <WebSearchToggle isEnabled={webSearch.isEnabled} onToggle={webSearch.toggle} />
          </View>
          {onStop && !webSearch.isEnabled ? (
            <IconButton
              icon={Square}
              iconSize={14}
              iconFilled
              variant="accent"
              label={t('common.stop')}
              onPress={onStop}
            />
          ) : (
            <IconButton
              icon={webSearch.isEnabled ? ArrowUpRight : ArrowUp}
              variant={canSubmit ? 'accent' : 'filled'}
              label={t(webSearch.isEnabled ? 'chat.composer.openBrowser' : 'chat.composer.send')}
              disabled={!canSubmit}
              onPress={submitText}
            />
          )}
        </View>
      </View>
      <QuotaLabel kind="chatQuestions" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  frame: { borderWidth: 1, borderRadius: 24, boxShadow: shadows.floating },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  chips: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  scopeChip: { flexShrink: 1 },
});
