import { Text as NativeText } from 'react-native';
import { splitMarkedText, type MarkedRange } from './splitMarkedText';
import { Text, type TextProps } from './Text';
import { useTheme } from './theme';

type MarkedTextProps = Omit<TextProps, 'children'> & { text: string; ranges: readonly MarkedRange[] };

/** Text with highlighted ranges, for search matches, quotes and cited passages. */
export function MarkedText({ text, ranges, ...props }: MarkedTextProps) {
  const { colors } = useTheme();
  if (ranges.length === 0) return <Text {...props}>{text}</Text>;

  const markStyles = {
    marked: { backgroundColor: colors.highlight, color: colors.text },
    active: { backgroundColor: colors.accent, color: colors.onAccent },
  };
  return (
    <Text {...props}>
      {splitMarkedText(text, ranges).map((segment) =>
        segment.mark === 'none' ? (
          segment.text
        ) : (
          <NativeText key={segment.start} style={markStyles[segment.mark]}>
            {segment.text}
          </NativeText>
        ),
      )}
    </Text>
  );
}
