import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.35;
const SHORT_WINDOW_MAX_HEIGHT = 670;
const NARROW_WINDOW_MAX_WIDTH = 359;

const TextScaleContext = createContext(1);

interface TextScaleProviderProps {
  scale: number;
  children: ReactNode;
}

/** Multiplies the size of the text in `children` by `scale`, on top of the system font scale. */
export function TextScaleProvider({ scale, children }: TextScaleProviderProps): ReactElement {
  return <TextScaleContext value={scale}>{children}</TextScaleContext>;
}

/** The multiplier of the nearest `TextScaleProvider`, without the system font scale. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** The effective multiplier of rendered text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useTextScale();
}

/** True when text is so large that side-by-side content must be stacked. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}

/** True on a short phone or with large text, where screens omit decoration. */
export function useIsHeightLimited(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height <= SHORT_WINDOW_MAX_HEIGHT;
}

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width <= NARROW_WINDOW_MAX_WIDTH;
}
