import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedRow, type GroupedRowProps } from './GroupedRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type ListRowProps = Omit<GroupedRowProps, 'children' | 'style'> & {
  title: string;
  titleColor?: ColorName;
  /** A string, or an element such as MarkedText. */
  subtitle?: ReactNode;
  /** Usually an IconTile. */
  leading?: ReactNode;
  /** Secondary text at the trailing edge, such as a setting's current value. */
  value?: string;
  /** Non-interactive content such as a Badge. Controls go in `accessory`. */
  trailing?: ReactNode;
  chevron?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  trailing,
  chevron,
  ...rowProps
}: ListRowProps) {
  const isValueStacked = useIsNarrowScreen();
  return (
    <GroupedRow {...rowProps}>
      <View style={styles.row}>
        {leading}
        <View style={styles.texts}>
          <Text weight="semibold" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="secondary" color="secondaryText">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
          {value && isValueStacked ? <Text color="secondaryText">{value}</Text> : null}
        </View>
        {value && !isValueStacked ? (
          <Text color="secondaryText" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {chevron && <Icon icon={ChevronRight} size={18} color="secondaryText" />}
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  trailing: { maxWidth: '45%' },
});
