import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Highlight } from '../../../../core/highlights/HighlightService';
import { formatTimestamp } from '../../../../i18n/formatters';
import { useServices } from '../../../../state/services';
import { useAction } from '../../../../state/useAction';
import { useCopyText } from '../../../../state/useCopyText';
import { Button } from '../../../../ui/Button';
import { ConfirmSheet } from '../../../../ui/ConfirmSheet';
import { renderContentScrollView } from '../../../../ui/ContentScrollView';
import { spacing } from '../../../../ui/tokens';
import { HighlightCard } from './HighlightCard';

interface HighlightListProps {
  highlights: readonly Highlight[];
  isGenerating: boolean;
  onGenerate: () => void;
}

export function HighlightList({ highlights, isGenerating, onGenerate }: HighlightListProps) {
  const { t } = useTranslation();
  const services = useServices();
  const copyText = useCopyText();
  const removeHighlight = useAction(services.highlights.remove);
  const [highlightToRemove, setHighlightToRemove] = useState<Highlight | null>(null);
  const [isConfirmingGeneration, setIsConfirmingGeneration] = useState(false);
  const hasGeneratedHighlights = highlights.some((highlight) => highlight.origin !== 'user');

  function formatQuote({ quote, startMs }: Highlight): string {
    return t('workspace.highlights.quoteWithTime', { quote, time: formatTimestamp(startMs) });
  }

  function playHighlight({ startMs }: Highlight): void {
    void services.playback.seekTo(startMs);
    void services.playback.play();
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="soft"
        size="compact"
        icon={Sparkles}
        label={t(
          hasGeneratedHighlights ? 'workspace.highlights.generateAgain' : 'workspace.highlights.generate',
        )}
        disabled={isGenerating}
        onPress={hasGeneratedHighlights ? () => setIsConfirmingGeneration(true) : onGenerate}
      />
      <Button
        variant="neutral"
        size="compact"
        icon={Copy}
        label={t('workspace.highlights.copyAll')}
        onPress={() => copyText(highlights.map(formatQuote).join('\n\n'))}
      />
    </View>
  );

  return (
    <>
      <FlashList
        data={highlights}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={(highlight) => highlight.id}
        renderItem={({ item }) => (
          <HighlightCard
            highlight={item}
            onPlay={() => playHighlight(item)}
            onCopy={() => copyText(formatQuote(item))}
            onRemove={() => setHighlightToRemove(item)}
          />
        )}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      <ConfirmSheet
        visible={highlightToRemove !== null}
        onClose={() => setHighlightToRemove(null)}
        title={t('workspace.highlights.removeTitle')}
        message={t('workspace.highlights.quote', { quote: highlightToRemove?.quote ?? '' })}
        actions={[
          {
            label: t('workspace.highlights.confirmRemove'),
            destructive: true,
            onPress: () => highlightToRemove && removeHighlight.run(highlightToRemove.id),
          },
        ]}
      />
      <ConfirmSheet
        visible={isConfirmingGeneration}
        onClose={() => setIsConfirmingGeneration(false)}
        title={t('workspace.highlights.generateAgain')}
        message={t('workspace.highlights.generateAgainMessage')}
        actions={[{ label: t('workspace.highlights.generate'), onPress: onGenerate }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
