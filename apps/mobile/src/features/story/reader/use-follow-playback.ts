import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Paragraph } from './paragraphs';

/** The share of the free space that stays above the paragraph. */
const VIEW_POSITION = 0.3;

export interface FollowPlayback {
  isFollowing: boolean;
  startFollowing(): void;
  listProps: {
    ref: RefObject<FlashListRef<Paragraph> | null>;
    onLoad(): void;
    onScrollBeginDrag(): void;
  };
}

async function scrollToParagraph(
  list: FlashListRef<Paragraph>,
  index: number,
  animated: boolean,
  signal: AbortSignal,
): Promise<void> {
  if (index === 0) return list.scrollToOffset({ offset: 0, animated });
  const target = { index, viewPosition: VIEW_POSITION };
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // A distant offset is an estimate. The first jump makes the list measure the rows around it.
  if (index < startIndex - 1 || index > endIndex + 1) await list.scrollToIndex(target);
  if (!signal.aborted) await list.scrollToIndex({ ...target, animated });
}

/** Keeps `paragraphIndex` in view until the user scrolls. */
export function useFollowPlayback(paragraphIndex: number | null): FollowPlayback {
  const listRef = useRef<FlashListRef<Paragraph>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const animated = !useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || !isFollowing || paragraphIndex === null) return;
    const controller = new AbortController();
    void scrollToParagraph(list, paragraphIndex, animated, controller.signal);
    return () => controller.abort();
  }, [paragraphIndex, isLoaded, isFollowing, animated]);

  return {
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: () => setIsFollowing(false),
    },
  };
}
