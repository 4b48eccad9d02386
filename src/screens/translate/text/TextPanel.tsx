import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModelSetupPrompt } from '../../../components/ModelSetupPrompt';
import { MAX_INPUT_LENGTH } from '../../../core/translation/limits';
import { useFormatters } from '../../../state/useFormatters';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/tokens';
import { AttemptContent } from '../AttemptContent';
import type { TextMode } from './useTextMode';

const MIN_COUNTED_LENGTH = MAX_INPUT_LENGTH * 0.8;

export function TextPanel({ textMode }: { textMode: TextMode }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { text, attempt, isTooLong } = textMode;

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.inputRow}>
          {/* No maxLength: it would silently cut pasted text. */}
          <TextInput
            multiline
            variant="reading"
            label={t('translate.text.label')}
            placeholder={t('translate.text.placeholder')}
            value={text}
            onChangeText={textMode.setText}
            readOnly={attempt?.status === 'translating'}
            style={[styles.input, !attempt && styles.tallInput]}
          />
          <View style={styles.clear}>
            {text !== '' && (
              <IconButton
                icon={X}
                label={t('translate.text.clear')}
                color="secondaryText"
                iconSize={18}
                onPress={textMode.clear}
              />
            )}
          </View>
        </View>
        {text.length >= MIN_COUNTED_LENGTH && (
          <Text variant="caption" color={isTooLong ? 'danger' : 'secondaryText'} align="right" tabular>
            {t('translate.text.length', {
              length: formatNumber(text.length),
              limit: formatNumber(MAX_INPUT_LENGTH),
            })}
          </Text>
        )}
        {isTooLong && (
          <Text role="alert" variant="secondary" color="danger">
            {t('failures.translation_input_too_long')}
          </Text>
        )}
      </Card>
      {attempt && (
        <Card variant="accent" style={styles.card}>
          <AttemptContent attempt={attempt} />
        </Card>
      )}
      <ModelSetupPrompt set="language" />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  inputRow: { flexDirection: 'row' },
  // Long text scrolls inside the input, which keeps the caret above the keyboard.
  input: { flex: 1, minHeight: 81, maxHeight: 162 },
  tallInput: { minHeight: 135 },
  clear: { width: MIN_TOUCH_SIZE, marginTop: -spacing.sm, marginRight: -spacing.md },
});
