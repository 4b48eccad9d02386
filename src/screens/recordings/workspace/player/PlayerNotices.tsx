import { useAtomValue } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../../state/services';
import { Icon } from '../../../../ui/Icon';
import { Notice } from '../../../../ui/Notice';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/tokens';
import { MAX_PLAYER_FONT_SCALE } from './playerLayout';

/** The accuracy notice, and the reason that playback is unavailable if there is one. */
export function PlayerNotices({ recordingId }: { recordingId: string }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const hasFailed = useAtomValue(playback.stateAtom)?.status === 'failed';
  const isBlocked = useAtomValue(playback.isBlockedAtom);

  return (
    <View style={styles.notices}>
      {hasFailed && (
        <Notice
          tone="danger"
          message={t('workspace.player.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void playback.open(recordingId) }}
        />
      )}
      {isBlocked && <Notice tone="neutral" message={t('workspace.player.blockedByRecorder')} />}
      <View style={styles.accuracy}>
        <Icon icon={Info} size={13} color="secondaryText" />
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_PLAYER_FONT_SCALE}
          style={styles.accuracyText}
        >
          {t('workspace.player.accuracyNotice')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
  accuracy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: -spacing.lg,
  },
  accuracyText: { flexShrink: 1 },
});
