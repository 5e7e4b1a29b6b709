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

/** Keeps `paragraphIndex` in view until the user scrolls. */
export function useFollowPlayback(paragraphIndex: number | null): FollowPlayback {
  const listRef = useRef<FlashListRef<Paragraph>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const animated = !useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || !isFollowing || paragraphIndex === null) return;
    if (paragraphIndex === 0) list.scrollToOffset({ offset: 0, animated });
    else void list.scrollToIndex({ index: paragraphIndex, viewPosition: VIEW_POSITION, animated });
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
