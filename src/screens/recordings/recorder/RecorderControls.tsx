import Bookmark from 'lucide-react-native/icons/bookmark';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecorderState } from '../../../core/recordings/recorder/recorderState';
import { useAdapters, useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { announce } from '../../../ui/announce';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

const STOP_BUTTON_SIZE = 84;

function LabelledControl(props: ComponentProps<typeof IconButton>) {
  return (
    <View style={styles.control}>
      <View style={styles.buttonArea}>
        <IconButton variant="filled" size={56} {...props} />
      </View>
      <Text aria-hidden variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.5}>
        {props.label}
      </Text>
    </View>
  );
}

export function RecorderControls({ phase, onStop }: { phase: RecorderState['phase']; onStop: () => void }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { recorder } = useServices().recordings;
  const isRecording = phase === 'recording';
  const togglePause = useAction(isRecording ? recorder.pause : recorder.resume);
  const addBookmark = useAction(async () => {
    await recorder.addBookmark();
    haptics.play('selection');
    announce(t('recordings.recorder.bookmarkAdded'));
  });
  return (
    <View style={styles.controls}>
      <LabelledControl
        icon={Bookmark}
        label={t('recordings.recorder.bookmark')}
        onPress={() => addBookmark.run()}
      />
      <LabelledControl
        icon={Square}
        iconFilled
        iconSize={32}
        size={STOP_BUTTON_SIZE}
        variant="danger"
        label={t('recordings.recorder.stop')}
        onPress={onStop}
      />
      <LabelledControl
        icon={isRecording ? Pause : Mic}
        variant={isRecording ? 'filled' : 'accent'}
        label={t(isRecording ? 'recordings.recorder.pause' : 'recordings.recorder.resume')}
        onPress={() => togglePause.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingBottom: spacing.xs,
  },
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  buttonArea: { height: STOP_BUTTON_SIZE, justifyContent: 'center' },
});
