import { useIsFocused } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SettingsButton } from '../../components/SettingsButton';
import type { TranslationMode } from '../../core/translation/Translation';
import { useAppNavigation } from '../../state/routes';
import { useServices } from '../../state/services';
import { ContentScrollView } from '../../ui/ContentScrollView';
import { IconButton } from '../../ui/IconButton';
import { LargeTitleHeader } from '../../ui/LargeTitleHeader';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { LanguageBar } from './LanguageBar';
import { TextPanel } from './text/TextPanel';
import { TranslateButton } from './text/TranslateButton';
import { useTextMode } from './text/useTextMode';
import { UsageCaption } from './UsageCaption';
import { ConversationPanel } from './voice/ConversationPanel';
import { SpeakButtons } from './voice/SpeakButtons';
import { useVoiceMode } from './voice/useVoiceMode';

const MODES: readonly TranslationMode[] = ['text', 'voice'];

/** In a shorter window, at the default text size, the mode and language controls scroll with the content. */
const MIN_PINNED_WINDOW_HEIGHT = 780;
const MAX_FOLLOWED_LENGTH = 100;

export function TranslateScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { translation } = useServices();
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const [mode, setMode] = useState<TranslationMode>('text');
  const isVoice = mode === 'voice';
  const textMode = useTextMode();
  const voiceMode = useVoiceMode({ isVisible: isVoice && isFocused });
  const isShortScreen = height / fontScale < MIN_PINNED_WINDOW_HEIGHT;
  // A long result is read from its start, so the view does not follow it.
  const followsOutput = isVoice || (textMode.attempt !== null && textMode.text.length <= MAX_FOLLOWED_LENGTH);

  // Leaving the tab or the mode releases the microphone and stops speech.
  useEffect(() => (isFocused ? translation.conversation.leave : undefined), [isFocused, mode, translation]);

  const headerActions = (
    <>
      <IconButton
        icon={History}
        label={t('translate.history.title')}
        variant="filled"
        onPress={() => navigation.navigate('TranslationHistory')}
      />
      <SettingsButton />
    </>
  );

  return (
    <Screen
      bottomInset={false}
      header={<LargeTitleHeader title={t('translate.title')} actions={headerActions} />}
      footer={
        <>
          {isVoice ? <SpeakButtons voiceMode={voiceMode} /> : <TranslateButton textMode={textMode} />}
          <UsageCaption />
        </>
      }
    >
      <ContentScrollView
        ref={scrollRef}
        stickyHeaderIndices={isShortScreen ? [] : [0]}
        onContentSizeChange={() => followsOutput && scrollRef.current?.scrollToEnd()}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.controls, { backgroundColor: colors.background }]}>
          <SegmentedControl
            options={MODES.map((value) => ({ value, label: t(`translate.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <LanguageBar
            disabled={voiceMode.turn !== null || textMode.attempt?.status === 'translating'}
            onSwap={isVoice ? translation.swapLanguages : textMode.swapLanguages}
          />
        </View>
        <View style={styles.panel}>
          {isVoice ? (
            <ConversationPanel voiceMode={voiceMode} isShortScreen={isShortScreen} />
          ) : (
            <TextPanel textMode={textMode} />
          )}
        </View>
      </ContentScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  panel: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
