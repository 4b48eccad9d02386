import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

export function CitationNumber({ number, isDeleted }: { number: number; isDeleted?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: isDeleted ? colors.fill : colors.accentSoft }]}>
      <Text variant="caption" weight="bold" color={isDeleted ? 'secondaryText' : 'accent'} tabular>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', minWidth: 20, paddingHorizontal: 5, paddingVertical: 2, borderRadius: 6 },
});
