import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '../../../components/LoadErrorState';
import { useWorkspaceContent } from '../../../state/queries/workspace';
import type { ScreenProps } from '../../../state/routes';
import { Button } from '../../../ui/Button';
import { LoadingState } from '../../../ui/LoadingState';
import { NavigationHeader } from '../../../ui/NavigationHeader';
import { Screen } from '../../../ui/Screen';
import { ScrollingEmptyState } from '../../../ui/ScrollingEmptyState';
import { usePlaybackSession } from './player/usePlaybackSession';
import { Workspace } from './Workspace';

export function WorkspaceScreen({ route: { params }, navigation }: ScreenProps<'Workspace'>) {
  const { t } = useTranslation();
  const { data: content, isError, refetch } = useWorkspaceContent(params.recordingId);
  const positionMsAtom = usePlaybackSession(params);
  const goBack = () => navigation.goBack();

  if (content) return <Workspace content={content} params={params} positionMsAtom={positionMsAtom} />;

  return (
    <Screen list background="surface" header={<NavigationHeader onBack={goBack} />}>
      {content === undefined &&
        (isError ? <LoadErrorState onRetry={refetch} /> : <LoadingState variant="text" />)}
      {content === null && (
        <ScrollingEmptyState
          icon={FileX}
          tone="neutral"
          title={t('workspace.missing.title')}
          message={t('workspace.missing.message')}
          actions={<Button variant="soft" label={t('common.back')} onPress={goBack} />}
        />
      )}
    </Screen>
  );
}
