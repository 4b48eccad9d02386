import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useUiLabels } from './labels';
import { Sheet, type SheetProps } from './Sheet';
import { TextField } from './TextField';
import type { TextInputProps } from './TextInput';
import { spacing } from './tokens';

type TextPromptSheetProps = Pick<SheetProps, 'visible' | 'onClose' | 'onClosed' | 'title' | 'message'> & {
  label: string;
  initialValue?: string;
  submitLabel: string;
  /** Receives the untrimmed text while the sheet is open. The owner then closes it or sets `error`. */
  onSubmit: (text: string) => void;
  /** Shown until the text is edited again. */
  error?: string | null;
  loading?: boolean;
  inputProps?: Pick<
    TextInputProps,
    'placeholder' | 'maxLength' | 'secureTextEntry' | 'autoCapitalize' | 'autoCorrect' | 'inputMode'
  >;
};

/** Asks for one line of text. Once it is edited, only Cancel discards it. */
export function TextPromptSheet({
  label,
  initialValue = '',
  submitLabel,
  onSubmit,
  error,
  loading,
  inputProps,
  onClosed,
  ...sheetProps
}: TextPromptSheetProps) {
  const labels = useUiLabels();
  const [draft, setDraft] = useState<string | null>(null);
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const text = draft ?? initialValue;
  const isBlank = text.trim() === '';

  function submitText(): void {
    if (isBlank || loading) return;
    setSubmittedText(text);
    onSubmit(text);
  }

  function handleClosed(): void {
    setDraft(null);
    setSubmittedText(null);
    onClosed?.();
  }

  return (
    <Sheet {...sheetProps} dismissible={text === initialValue} onClosed={handleClosed}>
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        {...inputProps}
        label={label}
        value={text}
        error={text === submittedText ? error : null}
        onChangeText={setDraft}
        onSubmitEditing={submitText}
      />
      <View style={styles.buttons}>
        <Button
          label={labels.cancel}
          variant="neutral"
          onPress={() => sheetProps.onClose()}
          style={styles.button}
        />
        <Button
          label={submitLabel}
          disabled={isBlank}
          loading={loading}
          onPress={submitText}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
