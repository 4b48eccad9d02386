import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pause from 'lucide-react-native/icons/pause';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModelSetState } from '../../core/models/modelSetState';
import { useFormatters } from '../../state/useFormatters';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ModelSetNotice } from './ModelSetNotice';
import { ModelSetProgress } from './ModelSetProgress';

const SET_ICONS = { speech: AudioLines, language: MessageCircle, imageText: ScanText };

interface ModelSetRowProps {
  set: ModelSetState;
  isPrerequisiteMissing: boolean;
  onDownload: () => void;
  onPause: () => void;
  onDelete: () => void;
}

function ModelSetButtons({ set, onDownload, onPause, onDelete }: ModelSetRowProps) {
  const { t } = useTranslation();
  const name = t(`models.sets.${set.id}.name`);
  if (set.status === 'downloading') {
    return (
      <IconButton
        icon={Pause}
        variant="filled"
        label={t('models.actions.pause', { name })}
        onPress={onPause}
      />
    );
  }
  const downloadLabel = t(`models.actions.${set.status === 'paused' ? 'resume' : 'download'}`, { name });
  return (
    <>
      {set.status !== 'absent' && (
        <IconButton
          icon={Trash}
          iconSize={20}
          color="secondaryText"
          label={t('models.actions.delete', { name })}
          onPress={onDelete}
        />
      )}
      {(set.status === 'absent' || set.status === 'paused') && (
        <IconButton icon={Download} variant="soft" label={downloadLabel} onPress={onDownload} />
      )}
    </>
  );
}

export function ModelSetRow(props: ModelSetRowProps) {
  const { set, isPrerequisiteMissing, onDownload } = props;
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const purpose = t(`models.sets.${set.id}.purpose`);
  const hasProgress = set.status === 'downloading' || set.status === 'paused';

  const subtitle = (
    <>
      <Text variant="secondary" color="secondaryText">
        {hasProgress ? purpose : t('models.purposeAndSize', { purpose, size: formatBytes(set.sizeBytes) })}
      </Text>
      {isPrerequisiteMissing && (
        <Text variant="secondary" color="secondaryText">
          {t('models.needsLanguage')}
        </Text>
      )}
      {set.status === 'ready' && !isPrerequisiteMissing && (
        <View style={styles.badge}>
          <Badge label={t('models.ready')} tone="accent" icon={Check} />
        </View>
      )}
    </>
  );
  const footer = (hasProgress || set.status === 'corrupt') && (
    <View style={styles.footer}>
      {hasProgress && <ModelSetProgress set={set} />}
      <ModelSetNotice set={set} onDownload={onDownload} />
    </View>
  );

  return (
    <ListRow
      title={t(`models.sets.${set.id}.name`)}
      subtitle={subtitle}
      leading={<IconTile icon={SET_ICONS[set.id]} />}
      accessory={<ModelSetButtons {...props} />}
      footer={footer}
    />
  );
}

/** Shown on a phone with too little memory for the set. */
export function UnsupportedImageTextRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('models.sets.imageText.name')}
      subtitle={t('models.unsupported')}
      leading={<IconTile icon={SET_ICONS.imageText} tone="neutral" />}
    />
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
  footer: { gap: spacing.md, paddingBottom: spacing.xs },
});
