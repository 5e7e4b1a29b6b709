import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The offset at which a page's title has moved under the bar. */
const TITLE_SCROLL_OFFSET = 80;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

export function useIsScrolled(): { isScrolled: boolean; onScroll: ScrollHandler } {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET),
  };
}
