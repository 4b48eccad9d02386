import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitAtLinks } from '../../../core/knowledge/links';
import type { TextBlock } from '../../../core/knowledge/splitTextBlocks';
import type { TextRange } from '../../../core/text/TextRange';
import { formatTimestamp } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../state/routes';
import { Button } from '../../../ui/Button';
import { MarkedText } from '../../../ui/MarkedText';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';

interface TextBlockViewProps {
  block: TextBlock;
  /** In offsets of the whole body. */
  markedRange: TextRange | null;
  recordingId: string | null;
  /** A PDF's text marks no blank lines, so each of its lines is set as a paragraph. */
  isPdfText: boolean;
  onLinkPress: (url: string) => void;
}

function AnchorLabel({ block: { anchor }, recordingId }: Pick<TextBlockViewProps, 'block' | 'recordingId'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!anchor) return null;
  const { pageNumber, startMs } = anchor;
  const label = startMs === undefined ? t('knowledge.page', { pageNumber }) : formatTimestamp(startMs);
  if (recordingId === null) {
    return (
      <Text variant="caption" weight="semibold" color="secondaryText" tabular style={styles.anchor}>
        {label}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      size="compact"
      icon={Play}
      label={label}
      aria-label={t('common.playFrom', { time: label })}
      onPress={() => navigation.navigate('Workspace', { recordingId, startMs, autoplay: true })}
      style={styles.playButton}
    />
  );
}

export function TextBlockView({
  block,
  markedRange,
  recordingId,
  isPdfText,
  onLinkPress,
}: TextBlockViewProps) {
  const headingMarkLength = /^#{1,6} +(?=\S)/.exec(block.text)?.[0].length ?? 0;
  const isHeading = headingMarkLength > 0;
  const variant = isHeading ? 'headline' : 'reading';

  return (
    <View
      style={[
        block.isAfterBlankLine && (isHeading ? styles.headingGap : styles.paragraphGap),
        isPdfText && styles.pdfLineGap,
      ]}
    >
      <AnchorLabel block={block} recordingId={recordingId} />
      <Text selectable variant={variant} heading={isHeading} style={isHeading && styles.heading}>
        {splitAtLinks(block.text.slice(headingMarkLength)).map(({ text, start, isLink }) => {
          const offset = block.offset + headingMarkLength + start;
          const isMarked =
            markedRange && markedRange.start < offset + text.length && markedRange.end > offset;
          const ranges = isMarked
            ? [{ start: markedRange.start - offset, end: markedRange.end - offset }]
            : [];
          const linkProps = {
            role: 'link',
            color: 'accent',
            style: styles.link,
            onPress: () => onLinkPress(text),
          } as const;
          return (
            <MarkedText
              key={start}
              variant={variant}
              text={text}
              ranges={ranges}
              {...(isLink && linkProps)}
            />
          );
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphGap: { paddingTop: spacing.lg },
  // A heading sits closer to its own text than to the text before it.
  headingGap: { paddingTop: spacing.xxl },
  heading: { marginBottom: -spacing.xs },
  pdfLineGap: { paddingBottom: spacing.md },
  anchor: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  playButton: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginTop: -spacing.sm },
  link: { textDecorationLine: 'underline' },
});
