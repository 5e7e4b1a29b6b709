import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Paragraph } from './paragraphs';

/** The fraction of the free space that stays above the paragraph. */
const VIEW_POSITION = 0.3;

interface FollowPlayback {
  isFollowing: boolean;
  startFollowing(): void;
  /** Also stops following, so that playback does not scroll back. */
  scrollToEnd(): void;
  listProps: Pick<
    FlashListProps<Paragraph>,
    'keyExtractor' | 'initialScrollIndex' | 'onScrollBeginDrag'
  > & {
    ref: RefObject<FlashListRef<Paragraph> | null>;
  };
}

/** FlashList needs stable keys to hold its position while it measures estimated rows. */
function getParagraphKey(paragraph: Paragraph): string {
  return String(paragraph.firstSentenceIndex);
}

/** Opens at `paragraphIndex`, and keeps it in view until the user scrolls. */
export function useFollowPlayback(paragraphIndex: number | null): FollowPlayback {
  const listRef = useRef<FlashListRef<Paragraph>>(null);
  const [initialIndex] = useState(paragraphIndex);
  const shownIndexRef = useRef(initialIndex);
  const [isFollowing, setIsFollowing] = useState(true);
  const animated = !useReducedMotion();

  useEffect(() => {
    const index = isFollowing ? paragraphIndex : null;
    if (index === shownIndexRef.current) return;
    shownIndexRef.current = index;
    if (index === null) return;
    if (index === 0) listRef.current?.scrollToOffset({ offset: 0, animated });
    else void listRef.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated });
  }, [paragraphIndex, isFollowing, animated]);

  return {
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    scrollToEnd() {
      setIsFollowing(false);
      listRef.current?.scrollToEnd({ animated });
    },
    listProps: {
      ref: listRef,
      keyExtractor: getParagraphKey,
      // The first paragraph is shown below the heading, without scrolling.
      initialScrollIndex: initialIndex || undefined,
      onScrollBeginDrag: () => setIsFollowing(false),
    },
  };
}
