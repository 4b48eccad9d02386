import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../../../components/LoadErrorState';
import type { Source } from '../../../core/knowledge/sourceQueries';
import type { TextRange } from '../../../core/text/TextRange';
import { useTextBlocks } from '../../../state/queries/knowledge';
import { useOpenUrl } from '../../../state/useOpenUrl';
import { renderContentScrollView } from '../../../ui/ContentScrollView';
import { LoadingState } from '../../../ui/LoadingState';
import { spacing } from '../../../ui/tokens';
import { TextBlockView } from './TextBlockView';

/** A passage that starts this early is on the first screen, under the heading. */
const FIRST_SCREEN_LENGTH = 250;

interface TextReaderProps {
  source: Source;
  /** Marked, and in view at first. */
  markedRange: TextRange | null;
  header: ReactElement;
  footer?: ReactElement;
}

export function TextReader({ source, markedRange, header, footer }: TextReaderProps) {
  const openUrl = useOpenUrl();
  const { data: blocks, isError, refetch } = useTextBlocks(source);
  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (!blocks) return <LoadingState variant="text" />;

  const markedIndex =
    markedRange && markedRange.start > FIRST_SCREEN_LENGTH
      ? blocks.findIndex(({ offset, text }) => offset + text.length > markedRange.start)
      : -1;

  return (
    <FlashList
      data={blocks}
      renderScrollComponent={renderContentScrollView}
      keyExtractor={(block) => String(block.offset)}
      initialScrollIndex={markedIndex >= 0 ? markedIndex : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <TextBlockView
          block={item}
          markedRange={markedRange}
          recordingId={source.recordingId}
          isPdfText={source.kind === 'pdf'}
          onLinkPress={openUrl}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
});
