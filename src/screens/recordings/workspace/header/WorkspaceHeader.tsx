import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '../../../../core/recordings/recordingStore';
import { formatTimestamp } from '../../../../i18n/formatters';
import { useAppNavigation } from '../../../../state/routes';
import { useFormatters } from '../../../../state/useFormatters';
import { IconButton } from '../../../../ui/IconButton';
import { NavigationHeader } from '../../../../ui/NavigationHeader';
import { Text } from '../../../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../../../ui/tokens';
import { useIsShortScreen } from '../../../../ui/useIsShortScreen';
import { KnowledgeButton } from './KnowledgeButton';
import { MoreButton } from './MoreButton';
import { ShareButton } from './ShareButton';

interface WorkspaceHeaderProps {
  recording: Recording;
  hasTranscript: boolean;
  /** The transcript has text, and no job is changing it. */
  isFinished: boolean;
  onFind: () => void;
  onTranscribeAgain: () => void;
}

export function WorkspaceHeader({
  recording,
  hasTranscript,
  isFinished,
  onFind,
  onTranscribeAgain,
}: WorkspaceHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const isShortScreen = useIsShortScreen();

  return (
    <>
      <NavigationHeader
        title={isShortScreen ? recording.title : undefined}
        onBack={() => navigation.goBack()}
        actions={
          <>
            {hasTranscript && <IconButton icon={Search} label={t('workspace.find.open')} onPress={onFind} />}
            <ShareButton recordingId={recording.id} hasTranscript={hasTranscript} />
            <MoreButton
              recording={recording}
              onTranscribeAgain={isFinished ? onTranscribeAgain : undefined}
            />
          </>
        }
      />
      {isShortScreen ? (
        isFinished && (
          <View style={styles.summary}>
            <KnowledgeButton recording={recording} />
          </View>
        )
      ) : (
        <View style={styles.summary}>
          <Text heading variant="title" numberOfLines={2}>
            {recording.title}
          </Text>
          <View style={styles.details}>
            <Text tabular variant="secondary" color="secondaryText">
              {t('workspace.subtitle', {
                day: formatDay(recording.createdAt),
                duration: formatTimestamp(recording.durationMs),
              })}
            </Text>
            {isFinished && <KnowledgeButton recording={recording} />}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
});
