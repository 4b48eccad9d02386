import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordingSummary } from '../../../core/recordings/listRecordings';
import { useServices } from '../../../state/services';
import { useFormatters } from '../../../state/useFormatters';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

const BADGES = {
  preparing: { tone: 'neutral' },
  none: { tone: 'neutral' },
  queued: { tone: 'info', icon: Clock },
  running: { tone: 'info' },
  done: { tone: 'neutral', icon: Check },
  noSpeech: { tone: 'neutral' },
  failed: { tone: 'danger', icon: CircleAlert },
  tooLong: { tone: 'warning', icon: Lock },
  added: { tone: 'accent', icon: Check },
} as const;

function selectStatus(recording: RecordingSummary, isPro: boolean): keyof typeof BADGES {
  switch (recording.transcriptStatus) {
    case 'none':
      return recording.audioStatus === 'ready' ? 'none' : 'preparing';
    case 'too_long':
      return isPro ? 'none' : 'tooLong';
    case 'done':
      if (recording.addedSourceId) return 'added';
      return recording.previewText === null ? 'noSpeech' : 'done';
    default:
      return recording.transcriptStatus;
  }
}

/** The transcript's status, the time of day and the origin. */
export function RecordingStatusLine({ recording }: { recording: RecordingSummary }) {
  const { t } = useTranslation();
  const { tier } = useAtomValue(useServices().billing.entitlementAtom);
  const time = useFormatters().formatTimeOfDay(recording.createdAt);
  const status = selectStatus(recording, tier !== 'free');
  return (
    <View style={styles.line}>
      <Badge label={t(`recordings.status.${status}`)} {...BADGES[status]} />
      <Text variant="caption" color="secondaryText" tabular>
        {recording.origin === 'recorded' ? time : t(`recordings.origin.${recording.origin}`, { time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
});
