import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { ScrollingEmptyState } from '../ui/ScrollingEmptyState';

/** The state of a screen whose query failed. */
export function LoadErrorState({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <ScrollingEmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
      actions={<Button label={t('common.retry')} onPress={() => void onRetry()} />}
    />
  );
}
