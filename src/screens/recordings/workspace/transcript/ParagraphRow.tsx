import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Paragraph } from '../../../../core/recordings/paragraphStore';
import { formatTimestamp } from '../../../../i18n/formatters';
import { Badge } from '../../../../ui/Badge';
import { MarkedText } from '../../../../ui/MarkedText';
import { Pressable } from '../../../../ui/Pressable';
import type { MarkedRange } from '../../../../ui/splitMarkedText';
import { spacing } from '../../../../ui/tokens';
import { ParagraphTime, ParagraphTint, type ParagraphViewProps } from './ParagraphFrame';

interface ParagraphRowProps extends ParagraphViewProps {
  markedRanges?: readonly MarkedRange[];
  onShowActions?: (paragraph: Paragraph) => void;
}

export const ParagraphRow = memo(function ParagraphRow(props: ParagraphRowProps) {
  const { paragraph, text, isCurrent, markedRanges = [], onSeek, onShowActions } = props;
  const { t } = useTranslation();
  const emptyLabel = t(paragraph.isUnclear ? 'workspace.paragraph.unclear' : 'workspace.paragraph.empty');
  const showActions = onShowActions && text !== '' ? () => onShowActions(paragraph) : undefined;

  return (
    <Pressable
      aria-label={t(isCurrent ? 'workspace.paragraph.currentLabel' : 'workspace.paragraph.label', {
        time: formatTimestamp(paragraph.startMs),
        text: text || emptyLabel,
      })}
      accessibilityActions={
        showActions && [{ name: 'showActions', label: t('workspace.paragraph.sheetTitle') }]
      }
      onAccessibilityAction={showActions}
      onPress={() => onSeek(paragraph.startMs)}
      onLongPress={showActions}
      style={styles.row}
    >
      <ParagraphTint isCurrent={isCurrent} />
      <ParagraphTime {...props} />
      {text === '' ? (
        <View style={styles.badge}>
          <Badge label={emptyLabel} tone={paragraph.isUnclear ? 'warning' : 'neutral'} />
        </View>
      ) : (
        <MarkedText
          variant="reading"
          color={isCurrent ? 'text' : 'secondaryText'}
          text={text}
          ranges={markedRanges}
        />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, marginHorizontal: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  badge: { paddingVertical: spacing.xs },
});
