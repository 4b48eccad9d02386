import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useUiLabels } from './labels';
import { TextInput, type TextInputProps } from './TextInput';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';

// The placeholder cannot wrap.
const MAX_TEXT_SCALE = 1.6;

type SearchFieldProps = Omit<TextInputProps, 'style' | 'variant'> & {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
};

/** Has the role `searchbox`. `placeholder` defaults to `label`. */
export function SearchField({ style, ...props }: SearchFieldProps) {
  const { colors } = useTheme();
  const labels = useUiLabels();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }, style]}>
      <Icon icon={Search} size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          color="secondaryText"
          label={labels.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, borderRadius: radii.tile },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.sm },
});
