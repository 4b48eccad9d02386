import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '../../components/LoadErrorState';
import { useAppNavigation } from '../../state/routes';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/LoadingState';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { ScrollingEmptyState } from '../../ui/ScrollingEmptyState';

interface SourceUnavailableProps {
  /** A query that succeeded found no source. */
  query: { status: 'pending' | 'error' | 'success'; refetch: () => unknown };
}

/** The screen for a source that is loading, failed to load or was deleted. */
export function SourceUnavailable({ query: { status, refetch } }: SourceUnavailableProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen background="surface" header={<NavigationHeader onBack={navigation.goBack} />}>
      {status === 'pending' && <LoadingState variant="text" />}
      {status === 'error' && <LoadErrorState onRetry={refetch} />}
      {status === 'success' && (
        <ScrollingEmptyState
          icon={FileX}
          tone="neutral"
          title={t('knowledge.detail.deletedTitle')}
          message={t('knowledge.detail.deletedMessage')}
          actions={<Button variant="soft" label={t('common.back')} onPress={navigation.goBack} />}
        />
      )}
    </Screen>
  );
}
