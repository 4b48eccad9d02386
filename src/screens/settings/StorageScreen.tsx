import { useAtomValue } from 'jotai';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { useLibrarySizes } from '../../state/queries/backup';
import { useDeviceStorage } from '../../state/queries/models';
import { useAppNavigation } from '../../state/routes';
import { useServices } from '../../state/services';
import { useFormatters } from '../../state/useFormatters';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { SettingsPage } from './SettingsPage';

const KINDS = [
  { kind: 'recordings', icon: AudioLines, tone: 'accent' },
  { kind: 'documents', icon: FileText, tone: 'info' },
  { kind: 'database', icon: TextSearch, tone: 'warning' },
  { kind: 'models', icon: Download, tone: 'violet' },
] as const;

type Sizes = Record<(typeof KINDS)[number]['kind'], number>;

function StorageBreakdown({ sizes }: { sizes: Sizes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes } = useFormatters();
  const navigation = useAppNavigation();
  const { data: storage } = useDeviceStorage();
  const totalBytes = Object.values(sizes).reduce((sum, sizeBytes) => sum + sizeBytes);

  return (
    <View style={styles.cards}>
      <Card style={styles.summary}>
        <Text variant="secondary" color="secondaryText">
          {t('settings.storage.used')}
        </Text>
        <Text variant="largeTitle">{formatBytes(totalBytes)}</Text>
        <View aria-hidden style={styles.bar}>
          {KINDS.filter(({ kind }) => sizes[kind] > 0).map(({ kind, tone }) => (
            <View
              key={kind}
              style={[
                styles.segment,
                { flexGrow: (100 * sizes[kind]) / totalBytes, backgroundColor: colors[tone] },
              ]}
            />
          ))}
        </View>
        {storage && (
          <Text variant="secondary" color="secondaryText">
            {t('settings.storage.free', { size: formatBytes(storage.freeBytes) })}
          </Text>
        )}
      </Card>
      <ListGroup>
        {KINDS.map(({ kind, icon, tone }) => (
          <ListRow
            key={kind}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`settings.storage.${kind}`)}
            subtitle={formatBytes(sizes[kind])}
            chevron={kind === 'models'}
            onPress={kind === 'models' ? () => navigation.navigate('ModelSetup') : undefined}
          />
        ))}
      </ListGroup>
    </View>
  );
}

export function StorageScreen() {
  const { t } = useTranslation();
  const { data, isError, refetch } = useLibrarySizes();
  const modelSets = useAtomValue(useServices().models.setsAtom);
  const models = modelSets.reduce((sum, { storedBytes }) => sum + storedBytes, 0);

  return (
    <SettingsPage title={t('settings.storage.title')}>
      {data && (
        <StorageBreakdown
          sizes={{
            recordings: data.recordingBytes,
            documents: data.documentBytes,
            database: data.databaseBytes,
            models,
          }}
        />
      )}
      {!data && (isError ? <LoadErrorState onRetry={refetch} /> : <LoadingState style={styles.loading} />)}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  loading: { paddingHorizontal: 0 },
  summary: { gap: spacing.xs },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: 6 },
});
