import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Paragraph } from '../../../../core/recordings/paragraphStore';

/** Keeps the last line of the preceding paragraph in view. */
const CONTEXT_HEIGHT = 40;
/** With the default delay of 250 ms, a paragraph that leaves the view sooner is never reported. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

export interface MatchLocation {
  paragraphIndex: number;
  /** How far into the paragraph's text the match is, from 0 to 1. */
  fraction: number;
}

interface FollowInputs {
  currentIndex: number;
  match: MatchLocation | undefined;
  isEditing: boolean;
}

interface ViewabilityChange {
  viewableItems: { index: number | null }[];
  changed: { index: number | null; isViewable: boolean }[];
}

/** Scrolls the list to `currentIndex` until the user scrolls or types. While `match` is set, it shows the match. */
export function useFollowPlayback({ currentIndex, match, isEditing }: FollowInputs) {
  const listRef = useRef<FlashListRef<Paragraph>>(null);
  const pendingScrollCountRef = useRef(0);
  const isFirstLayoutRef = useRef(true);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isSuspended, setIsSuspended] = useState(false);
  const [viewableIndexes, setViewableIndexes] = useState<(number | null)[]>([]);

  // A jump past the neighbouring paragraphs is a seek, and the user expects to see where it landed. The return to
  // the start at the end of the audio is not, and must not move the text that is being read or edited.
  const [previousIndex, setPreviousIndex] = useState(currentIndex);
  if (currentIndex !== previousIndex) {
    setPreviousIndex(currentIndex);
    if (currentIndex > 0 && Math.abs(currentIndex - previousIndex) > 1) setIsSuspended(false);
  }
  // Closing the find bar leaves the list at the match.
  if (match && !isSuspended) setIsSuspended(true);

  const targetIndex = match?.paragraphIndex ?? (isSuspended ? undefined : currentIndex);
  const matchFraction = match?.fraction;

  const scrollToIndex = useEffectEvent(
    async (params: { index: number; viewOffset?: number; viewPosition?: number }) => {
      pendingScrollCountRef.current += 1;
      await listRef.current?.scrollToIndex({ ...params, animated: !isMotionReduced });
      pendingScrollCountRef.current -= 1;
    },
  );

  // `isEditing` changes the height of every row.
  useEffect(() => {
    if (!isLoaded) return;
    // The list opens at its first paragraph. Scrolling there would undo a scroll that the user has already begun.
    const isInitialPosition = isFirstLayoutRef.current && targetIndex === 0 && matchFraction === undefined;
    isFirstLayoutRef.current = false;
    if (targetIndex === undefined || isInitialPosition) return;
    // `viewPosition` keeps a match in view in a paragraph that is taller than the list.
    const placement =
      matchFraction === undefined ? { viewOffset: -CONTEXT_HEIGHT } : { viewPosition: matchFraction };
    void scrollToIndex({ index: targetIndex, ...placement });
  }, [isLoaded, targetIndex, matchFraction, isEditing]);

  const suspend = useCallback(() => setIsSuspended(true), []);
  const resume = useCallback(() => setIsSuspended(false), []);

  function handleViewabilityChange({ viewableItems, changed }: ViewabilityChange): void {
    setViewableIndexes(viewableItems.map((token) => token.index));
    // A screen reader, a keyboard and a pointer scroll without a drag.
    const hasLeftView = changed.some((token) => token.index === currentIndex && !token.isViewable);
    if (hasLeftView && pendingScrollCountRef.current === 0) suspend();
  }

  return {
    isSuspended,
    isCurrentViewable: viewableIndexes.includes(currentIndex),
    suspend,
    resume,
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: suspend,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: handleViewabilityChange,
    },
  };
}
