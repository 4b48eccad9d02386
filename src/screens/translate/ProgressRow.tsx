import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function ProgressRow({ label, onStop }: { label: string; onStop?: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Spinner />
      <Text variant="secondary" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      {onStop && (
        <Button
          label={t('common.stop')}
          variant="plain"
          size="compact"
          onPress={onStop}
          style={styles.stop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 28 },
  label: { flex: 1 },
  stop: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
