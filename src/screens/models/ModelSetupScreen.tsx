import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REQUIRED_SET_IDS } from '../../core/models/modelCatalog';
import type { ModelSetState } from '../../core/models/modelSetState';
import type { ScreenProps } from '../../state/routes';
import { useServices } from '../../state/services';
import { useAction } from '../../state/useAction';
import { useFormatters } from '../../state/useFormatters';
import { ListGroup } from '../../ui/ListGroup';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ModelSetRow, UnsupportedImageTextRow } from './ModelSetRow';
import { ModelSetupButton } from './ModelSetupButton';
import { CellularSheet, DeleteModelSheet } from './ModelSetupSheets';
import { StorageCard } from './StorageCard';
import { useModelDownload } from './useModelDownload';
import { useReadyAnnouncement } from './useReadyAnnouncement';

export function ModelSetupScreen({ navigation, route }: ScreenProps<'ModelSetup'>) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { models } = useServices();
  const sets = useAtomValue(models.setsAtom);
  const readySetIds = useAtomValue(models.readySetsAtom);
  const isOffline = useAtomValue(models.networkStatusAtom) === 'offline';
  const download = useModelDownload();
  const pauseSet = useAction(models.pauseSet);
  const [setToDelete, setSetToDelete] = useState<ModelSetState | null>(null);
  useReadyAnnouncement();

  const requiredSetId = route.params?.requiredSet;
  const targetSetIds = requiredSetId ? [requiredSetId] : REQUIRED_SET_IDS;
  const optionalSets = sets.filter(({ id }) => !REQUIRED_SET_IDS.includes(id));
  const hasDownload = sets.some(({ status }) => status === 'downloading');
  const needsInternet = isOffline && (hasDownload || !targetSetIds.every((id) => readySetIds.includes(id)));

  const renderRow = (set: ModelSetState) => (
    <ModelSetRow
      key={set.id}
      set={set}
      isPrerequisiteMissing={set.prerequisiteSetId !== null && !readySetIds.includes(set.prerequisiteSetId)}
      onDownload={() => download.requestDownload([set.id])}
      onPause={() => pauseSet.run(set.id)}
      onDelete={() => setSetToDelete(set)}
    />
  );

  return (
    <Screen
      scroll
      header={<NavigationHeader scrolledTitle={t('models.setUp')} onBack={navigation.goBack} />}
      footer={
        <ModelSetupButton
          setIds={targetSetIds}
          onDownload={download.requestDownload}
          onDone={navigation.goBack}
        />
      }
    >
      <View style={styles.introduction}>
        <Text variant="largeTitle" heading>
          {t('models.setUp')}
        </Text>
        <Text color="secondaryText">{t('models.introduction')}</Text>
      </View>
      {needsInternet && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title={t('failures.needs_internet')}
          message={t('models.notices.offline')}
          style={styles.notice}
        />
      )}
      {download.missingStorageBytes !== null && (
        <Notice
          tone="danger"
          title={t('models.notices.storageTitle')}
          message={t('models.notices.storage', { size: formatBytes(download.missingStorageBytes) })}
          style={styles.notice}
        />
      )}
      <ListGroup>{sets.filter(({ id }) => REQUIRED_SET_IDS.includes(id)).map(renderRow)}</ListGroup>
      <SectionHeader title={t('models.optional')} />
      <ListGroup>
        {optionalSets.length > 0 ? optionalSets.map(renderRow) : <UnsupportedImageTextRow />}
      </ListGroup>
      <SectionHeader title={t('models.storage.title')} />
      <StorageCard modelBytes={sets.reduce((sum, set) => sum + set.storedBytes, 0)} />
      <CellularSheet
        setIds={download.cellularSetIds}
        onAnswer={download.startDownload}
        onClose={download.closeCellularQuestion}
      />
      <DeleteModelSheet set={setToDelete} onClose={() => setSetToDelete(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, marginBottom: spacing.xl },
  notice: { marginBottom: spacing.md },
});
