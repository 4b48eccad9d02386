import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

type TextFieldProps = TextInputProps & { error?: string | null; hint?: string };

/** A framed input with its label above and its error or hint below. `style` applies to the input. */
export function TextField({ error, hint, style, onFocus, onBlur, ...props }: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const description = error || hint;

  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondary" weight="semibold" color="secondaryText">
        {props.label}
      </Text>
      <TextInput
        accessibilityHint={description}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
          style,
        ]}
      />
      {description ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'secondaryText'}
        >
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  multiline: { minHeight: 120 },
});
