import Copy from 'lucide-react-native/icons/copy';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Highlight } from '../../../../core/highlights/HighlightService';
import { splitSentences } from '../../../../core/text/splitSentences';
import type { TextRange } from '../../../../core/text/TextRange';
import type { Paragraph } from '../../../../core/recordings/paragraphStore';
import { useAdapters, useServices } from '../../../../state/services';
import { useAction, useShowFailure } from '../../../../state/useAction';
import { useCopyText } from '../../../../state/useCopyText';
import { Button } from '../../../../ui/Button';
import { Icon } from '../../../../ui/Icon';
import { Pressable } from '../../../../ui/Pressable';
import { Sheet } from '../../../../ui/Sheet';
import { Text } from '../../../../ui/Text';
import { useTheme } from '../../../../ui/theme';
import { radii, spacing } from '../../../../ui/tokens';
import { useSheetAction } from '../../../../ui/useSheetAction';

interface ParagraphSheetProps {
  paragraph: Paragraph | null;
  highlights: readonly Highlight[];
  onClose: () => void;
}

/** Lists the sentences of a paragraph. Each one toggles its highlight. */
export function ParagraphSheet({ paragraph, highlights, onClose }: ParagraphSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const { haptics } = useAdapters();
  const showFailure = useShowFailure();
  const copyText = useCopyText();
  const { closeThenRun, runPendingAction } = useSheetAction(onClose);
  const text = paragraph?.text ?? '';

  function findHighlight({ start, end }: TextRange): Highlight | undefined {
    return highlights.find(
      ({ paragraphId, range }) =>
        paragraphId === paragraph?.id && range && range.start < end && start < range.end,
    );
  }

  const toggleHighlight = useAction(async (range: TextRange) => {
    if (!paragraph) return;
    haptics.play('selection');
    const highlight = findHighlight(range);
    if (highlight) return services.highlights.remove(highlight.id);
    const outcome = await services.highlights.add({ paragraphId: paragraph.id, range });
    if (!outcome.ok) closeThenRun(() => showFailure(outcome.code));
  });

  return (
    <Sheet
      visible={paragraph !== null}
      onClose={onClose}
      onClosed={runPendingAction}
      title={t('workspace.paragraph.sheetTitle')}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button
            variant="neutral"
            icon={Copy}
            label={t('workspace.paragraph.copy')}
            onPress={() => closeThenRun(() => copyText(text))}
          />
        </>
      }
    >
      {splitSentences(text).map((range) => {
        const isHighlighted = findHighlight(range) !== undefined;
        return (
          <Pressable
            key={range.start}
            role="checkbox"
            aria-checked={isHighlighted}
            onPress={() => toggleHighlight.run(range)}
            style={[
              styles.sentence,
              { backgroundColor: isHighlighted ? colors.highlight : colors.background },
            ]}
          >
            <Text style={styles.sentenceText}>{text.slice(range.start, range.end)}</Text>
            <Icon icon={Highlighter} size={18} color={isHighlighted ? 'text' : 'secondaryText'} />
          </Pressable>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sentence: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  sentenceText: { flex: 1 },
});
