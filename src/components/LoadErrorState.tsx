import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { ContentScrollView } from '../ui/ContentScrollView';
import { EmptyState } from '../ui/EmptyState';

/** The state of a screen whose query failed. */
export function LoadErrorState({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <ContentScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.loadError.title')}
        message={t('common.loadError.message')}
        actions={<Button label={t('common.retry')} onPress={() => void onRetry()} />}
      />
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
