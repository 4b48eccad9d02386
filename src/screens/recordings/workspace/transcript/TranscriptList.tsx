import { FlashList } from '@shopify/flash-list';
import { atom, useAtomValue, type Atom } from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { findParagraphIndex } from '../../../../core/transcripts/findParagraphIndex';
import type { Paragraph } from '../../../../core/recordings/paragraphStore';
import type { ParagraphEdits } from '../../../../core/transcripts/draftStore';
import { Button } from '../../../../ui/Button';
import { ContentScrollView } from '../../../../ui/ContentScrollView';
import type { MarkedRange } from '../../../../ui/splitMarkedText';
import { spacing } from '../../../../ui/tokens';
import { COMPACT_PLAYER_HEIGHT } from '../player/playerLayout';
import { ParagraphInput } from './ParagraphInput';
import { ParagraphRow } from './ParagraphRow';
import { useFollowPlayback, type MatchLocation } from './useFollowPlayback';

/** A player can land one audio frame before the time that it was asked for. */
const SEEK_TOLERANCE_MS = 50;
const FOLLOW_BUTTON_CLEARANCE = 64;

export type MarkedRangesById = ReadonlyMap<string, readonly MarkedRange[]>;

interface TranscriptListProps {
  paragraphs: readonly Paragraph[];
  positionMsAtom: Atom<number>;
  edits?: ParagraphEdits;
  markedRanges?: MarkedRangesById;
  bookmarkTimesMs?: readonly number[];
  /** The active match of the find bar. */
  match?: MatchLocation;
  isPlaying: boolean;
  onSeek: (positionMs: number) => void;
  onShowActions?: (paragraph: Paragraph) => void;
  /** Turns each paragraph into an input. */
  onChangeText?: (paragraphId: string, text: string) => void;
}

/** Keeps the caret above the player, which sits on the keyboard. */
function CaretAwareScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={COMPACT_PLAYER_HEIGHT + FOLLOW_BUTTON_CLEARANCE} />
  );
}

function renderScrollView(props: ScrollViewProps) {
  return <ContentScrollView {...props} component={CaretAwareScrollView} />;
}

export function TranscriptList(props: TranscriptListProps) {
  const { paragraphs, positionMsAtom, edits, markedRanges, bookmarkTimesMs, match, onSeek, onChangeText } =
    props;
  const { t } = useTranslation();
  // A position update renders nothing here unless it crosses into another paragraph.
  const currentIndex = useAtomValue(
    useMemo(
      () =>
        atom((get) => Math.max(0, findParagraphIndex(paragraphs, get(positionMsAtom) + SEEK_TOLERANCE_MS))),
      [paragraphs, positionMsAtom],
    ),
  );
  const bookmarkedIndexes = useMemo(
    () => new Set(bookmarkTimesMs?.map((timeMs) => findParagraphIndex(paragraphs, timeMs))),
    [paragraphs, bookmarkTimesMs],
  );
  const [initialIndex] = useState(match?.paragraphIndex ?? currentIndex);
  const { isSuspended, isCurrentViewable, suspend, resume, listProps } = useFollowPlayback({
    currentIndex,
    match,
    isEditing: onChangeText !== undefined,
  });
  const isFollowOffered = isSuspended && !match && (props.isPlaying || !isCurrentViewable);
  const seekAndFollow = useCallback(
    (positionMs: number) => {
      onSeek(positionMs);
      resume();
    },
    [onSeek, resume],
  );

  function renderParagraph({ item: paragraph, index }: { item: Paragraph; index: number }) {
    const viewProps = {
      paragraph,
      text: edits?.[paragraph.id] ?? paragraph.text,
      isCurrent: index === currentIndex,
      isBookmarked: bookmarkedIndexes.has(index),
      onSeek: seekAndFollow,
    };
    // The key keeps a recycled cell from carrying the focus and the caret to another paragraph.
    return onChangeText ? (
      <ParagraphInput key={paragraph.id} {...viewProps} onChangeText={onChangeText} onType={suspend} />
    ) : (
      <ParagraphRow
        {...viewProps}
        markedRanges={markedRanges?.get(paragraph.id)}
        onShowActions={props.onShowActions}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={paragraphs}
        keyExtractor={(paragraph) => paragraph.id}
        renderItem={renderParagraph}
        renderScrollComponent={renderScrollView}
        initialScrollIndex={initialIndex}
        keyboardDismissMode={onChangeText ? 'interactive' : 'on-drag'}
        contentContainerStyle={styles.content}
      />
      {isFollowOffered && (
        <Button
          size="compact"
          icon={LocateFixed}
          label={t('workspace.paragraph.follow')}
          onPress={resume}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: spacing.xs, paddingBottom: FOLLOW_BUTTON_CLEARANCE },
  followButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
