import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContentScrollView } from '../../../../ui/ContentScrollView';
import { EmptyState } from '../../../../ui/EmptyState';
import { LoadingState } from '../../../../ui/LoadingState';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/tokens';

/** Stands in for the transcript of a job that has produced no paragraph. */
export function EmptyJobTranscript({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  return (
    <ContentScrollView contentContainerStyle={styles.content}>
      {hasFailed ? (
        <EmptyState
          icon={AudioLines}
          tone="neutral"
          title={t('workspace.job.noTextTitle')}
          message={t('workspace.job.noTextMessage')}
        />
      ) : (
        <>
          <LoadingState variant="text" />
          <Text variant="secondary" color="secondaryText" align="center" style={styles.message}>
            {t('workspace.job.arrivingText')}
          </Text>
        </>
      )}
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: { paddingHorizontal: spacing.xxxl, paddingVertical: spacing.sm },
});
