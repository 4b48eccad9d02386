import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ModelSetId } from '../core/models/modelCatalog';
import { isDownloadActive } from '../core/models/modelSetState';
import { useAppNavigation } from '../state/routes';
import { useServices } from '../state/services';
import { useFormatters } from '../state/useFormatters';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

interface ModelSetupPromptProps {
  set: ModelSetId;
  style?: StyleProp<ViewStyle>;
}

/** A card that opens Model setup. It renders nothing when `set` is ready or this phone cannot run it. */
export function ModelSetupPrompt({ set: setId, style }: ModelSetupPromptProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const { models } = useServices();
  const set = useAtomValue(models.setsAtom).find(({ id }) => id === setId);
  const isReady = useAtomValue(models.readySetsAtom).includes(setId);
  if (!set || isReady) return null;

  const isDownloading = isDownloadActive(set) || set.phase === 'queued';
  const title = isDownloading ? t('models.prompt.downloadingTitle') : t('models.setUp');
  const message = isDownloading
    ? t('models.prompt.downloadingMessage', {
        name: t(`models.sets.${setId}.name`),
        percent: formatPercent(set.storedBytes / set.sizeBytes),
      })
    : t(`models.sets.${setId}.needed`);

  return (
    <Card
      variant="accent"
      role="button"
      aria-label={title}
      onPress={() => navigation.navigate('ModelSetup', { requiredSet: setId })}
      style={[styles.card, style]}
    >
      <IconTile icon={Download} tone="solid" />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary" color="secondaryText" tabular={isDownloading}>
          {message}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
