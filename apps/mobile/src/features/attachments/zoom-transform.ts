import { clampValue } from '../../shared/clamp-value';

export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

const MIN_SWIPE_DISTANCE = 64;

export type StepDirection = 'previous' | 'next';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The content is scaled about the viewport's center and then moved by `x` and `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

/** Returns the size of `image` when it is scaled to fit `viewport`. */
export function fitSize(image: Size, viewport: Size): Size {
  'worklet';
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Centers the content along an axis that it does not fill, and leaves no gap along one that it does. */
export function constrainTransform(
  { scale, x, y }: ZoomTransform,
  content: Size,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, [-maxX, maxX]), y: clampValue(y, [-maxY, maxY]) };
}

/** Keeps the content under `focus`, measured from the viewport's center, in its position. */
export function zoomAroundPoint(
  transform: ZoomTransform,
  requestedScale: number,
  focus: Point,
): ZoomTransform {
  'worklet';
  const scale = clampValue(requestedScale, [MIN_SCALE, MAX_SCALE]);
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focus.x - (focus.x - transform.x) * ratio,
    y: focus.y - (focus.y - transform.y) * ratio,
  };
}

/** Returns null when the drag pans a zoomed image, is short, or is mostly vertical. */
export function getSwipeDirection(scale: number, translation: Point): StepDirection | null {
  'worklet';
  const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(translation.y));
  if (scale > MIN_SCALE || Math.abs(translation.x) < minDistance) return null;
  return translation.x < 0 ? 'next' : 'previous';
}
