import type { LucideIcon } from 'lucide-react-native';
import FileMusic from 'lucide-react-native/icons/file-music';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../state/routes';
import { useIsRecording } from '../../../state/useIsRecording';
import { ActionSheet } from '../../../ui/ActionSheet';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { useIsNarrowScreen } from '../../../ui/useIsNarrowScreen';
import { FreeLimitCaption } from '../FreeLimitCaption';
import { useImportRecordings } from './useImportRecordings';

function ImportButton({ icon, label, onPress }: { icon: LucideIcon; label: string; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      style={[styles.importButton, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon icon={icon} />
      <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Record, Import audio and Import video. */
export function CaptureActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRecording = useIsRecording();
  const isNarrowScreen = useIsNarrowScreen();
  const { importAudio, importLibraryVideos, importVideoFiles } = useImportRecordings();
  const [isVideoSheetVisible, setIsVideoSheetVisible] = useState(false);
  return (
    <>
      {!isRecording && <FreeLimitCaption />}
      <View style={styles.buttons}>
        <ImportButton icon={FileMusic} label={t('recordings.importAudio')} onPress={importAudio} />
        <Button
          icon={isNarrowScreen ? undefined : Mic}
          variant={isRecording ? 'dangerSoft' : 'danger'}
          label={t(isRecording ? 'recordings.showRecorder' : 'recordings.record')}
          onPress={() => navigation.navigate('Recorder')}
          style={styles.recordButton}
        />
        <ImportButton
          icon={Film}
          label={t('recordings.importVideo')}
          onPress={() => setIsVideoSheetVisible(true)}
        />
      </View>
      <ActionSheet
        visible={isVideoSheetVisible}
        title={t('recordings.importVideo')}
        message={t('recordings.videoSource.message')}
        actions={[
          {
            label: t('recordings.videoSource.photoLibrary'),
            icon: Images,
            tone: 'violet',
            onPress: importLibraryVideos,
          },
          { label: t('recordings.videoSource.files'), icon: Folder, tone: 'info', onPress: importVideoFiles },
        ]}
        onClose={() => setIsVideoSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  importButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  recordButton: { flexGrow: 0.45, flexShrink: 1, maxWidth: '50%', alignSelf: 'stretch' },
});
