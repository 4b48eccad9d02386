import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NewerDatabaseError } from '../core/database/openDatabase';
import { isStorageFullError } from '../core/runtime/storageReserve';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';

export function StartupScreen() {
  return (
    <Screen contentStyle={styles.centered}>
      <Spinner />
    </Screen>
  );
}

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      {error instanceof NewerDatabaseError ? (
        <EmptyState
          icon={CircleArrowUp}
          title={t('common.startupError.newerTitle')}
          message={t('common.startupError.newerMessage')}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t('common.startupError.title')}
          message={t(isStorageFullError(error) ? 'failures.insufficient_storage' : 'failures.unexpected')}
          actions={<Button label={t('common.retry')} onPress={onRetry} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
