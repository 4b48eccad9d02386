import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LoadingState } from '../../../../ui/LoadingState';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/tokens';

export function ArrivingTextPlaceholder() {
  const { t } = useTranslation();
  return (
    <ScrollView>
      <LoadingState variant="text" style={styles.lines} />
      <Text variant="secondary" color="secondaryText" align="center" style={styles.message}>
        {t('workspace.job.arrivingText')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lines: { padding: spacing.xl },
  message: { paddingHorizontal: spacing.xxxl, paddingVertical: spacing.sm },
});
