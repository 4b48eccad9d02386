import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getTextStyle } from './Text';
import { useTheme } from './theme';
import type { TextVariant } from './tokens';

export type TextInputProps = NativeTextInputProps & {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
};

/** A themed input with no frame, for composers and editors. */
export function TextInput({ label, variant = 'body', style, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  // On iOS, lineHeight moves the text of a single-line input off its vertical centre.
  const { lineHeight, ...textStyle } = getTextStyle(variant);

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      {...props}
      style={[
        styles.input,
        textStyle,
        { color: colors.text },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
