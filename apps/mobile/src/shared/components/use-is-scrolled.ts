import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The offset at which a page's title has moved under the bar. */
export const TITLE_SCROLL_OFFSET = 80;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** `isScrolled` is true while the vertical offset exceeds `thresholdY`. */
export function useIsScrolled(thresholdY = 0): { isScrolled: boolean; onScroll: ScrollHandler } {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > thresholdY),
  };
}
