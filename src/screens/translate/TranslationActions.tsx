import { useAtomValue } from 'jotai';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpeakableTranslation } from '../../core/translation/voice/createSpeechOutput';
import { useServices } from '../../state/services';
import { useAction, useShowFailure } from '../../state/useAction';
import { useCopyText } from '../../state/useCopyText';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface TranslationActionsProps {
  translation: SpeakableTranslation;
  caption: string;
  /** Further buttons. */
  children?: ReactNode;
}

/** The last row of a card with a finished translation: a caption, Read aloud and Copy. */
export function TranslationActions({ translation, caption, children }: TranslationActionsProps) {
  const { t } = useTranslation();
  const { speech, conversation } = useServices().translation;
  const showFailure = useShowFailure();
  const copyText = useCopyText();
  const isSpeaking = useAtomValue(speech.speakingIdAtom) === translation.id;
  const isTurnActive = useAtomValue(conversation.turnAtom) !== null;

  const toggleSpeech = useAction(async () => {
    if (isSpeaking) return speech.stop();
    const result = await speech.speak(translation);
    if (!result.ok) showFailure(result.code);
  });

  return (
    <View style={styles.row}>
      <Text variant="caption" color="secondaryText" style={styles.caption}>
        {caption}
      </Text>
      <IconButton
        icon={isSpeaking ? CircleStop : Volume2}
        label={isSpeaking ? t('translate.result.stopSpeaking') : t('translate.result.speak')}
        color="accent"
        iconSize={20}
        disabled={isTurnActive}
        onPress={toggleSpeech.run}
      />
      <IconButton
        icon={Copy}
        label={t('translate.result.copy')}
        color="secondaryText"
        iconSize={18}
        onPress={() => copyText(translation.output)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the glyphs, not their touch targets, with the card's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
  caption: { flex: 1 },
});
