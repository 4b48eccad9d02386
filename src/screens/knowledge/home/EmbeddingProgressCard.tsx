import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../state/services';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

/** Less work than this ends within seconds, and a card would only flash. */
const MIN_VISIBLE_TOTAL_COUNT = 20;

export function EmbeddingProgressCard() {
  const { t } = useTranslation();
  const { search } = useServices();
  const progress = useAtomValue(search.embeddingProgressAtom);
  const hasFailed = useAtomValue(search.hasEmbeddingFailedAtom);
  if (hasFailed) {
    return (
      <Notice
        tone="warning"
        message={t('knowledge.embedding.failed')}
        action={{ label: t('common.retry'), onPress: search.retryEmbedding }}
        style={styles.notice}
      />
    );
  }
  if (!progress || (progress.totalCount < MIN_VISIBLE_TOTAL_COUNT && !progress.isPaused)) return null;

  return (
    <Card style={styles.card}>
      <Text variant="secondary" weight="semibold">
        {t('knowledge.embedding.title')}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {t(progress.isPaused ? 'knowledge.embedding.paused' : 'knowledge.embedding.message')}
      </Text>
      <ProgressBar
        label={t('knowledge.embedding.title')}
        progress={progress.embeddedCount / progress.totalCount}
        style={styles.progress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.lg },
  notice: { marginTop: spacing.lg },
  progress: { marginTop: spacing.md },
});
