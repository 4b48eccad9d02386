import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Paragraph } from '../../../../core/recordings/paragraphStore';

/** Keeps the last lines of the preceding paragraph in view. */
const CONTEXT_HEIGHT = 56;

interface ViewabilityChange {
  changed: { index: number | null; isViewable: boolean }[];
}

/**
 * Scrolls the list to `currentIndex` until the user scrolls or types. While `matchIndex` is set, the list shows
 * that paragraph instead.
 */
export function useFollowPlayback(currentIndex: number, matchIndex: number | undefined) {
  const listRef = useRef<FlashListRef<Paragraph>>(null);
  const pendingScrollCountRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isSuspended, setIsSuspended] = useState(false);
  // Closing the find bar leaves the list at the match.
  if (matchIndex !== undefined && !isSuspended) setIsSuspended(true);
  const targetIndex = matchIndex ?? (isSuspended ? undefined : currentIndex);

  const scrollToParagraph = useEffectEvent(async (index: number) => {
    pendingScrollCountRef.current += 1;
    const viewOffset = matchIndex === undefined ? -CONTEXT_HEIGHT : 0;
    await listRef.current?.scrollToIndex({ index, viewOffset, animated: !isMotionReduced });
    pendingScrollCountRef.current -= 1;
  });

  useEffect(() => {
    if (isLoaded && targetIndex !== undefined) void scrollToParagraph(targetIndex);
  }, [isLoaded, targetIndex]);

  const suspend = useCallback(() => setIsSuspended(true), []);
  const resume = useCallback(() => setIsSuspended(false), []);

  /** A screen reader, a keyboard and a pointer scroll without a drag. */
  function suspendIfScrolledAway({ changed }: ViewabilityChange): void {
    const hasLeftView = changed.some((token) => token.index === currentIndex && !token.isViewable);
    if (hasLeftView && pendingScrollCountRef.current === 0) suspend();
  }

  return {
    isSuspended,
    suspend,
    resume,
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: suspend,
      onViewableItemsChanged: suspendIfScrolledAway,
    },
  };
}
