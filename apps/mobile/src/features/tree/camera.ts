import { clampValue } from '../../shared/clamp-value';
import type { Point, Rectangle, Size } from './layout/geometry';

export const MIN_SCALE = 0.25;
export const MAX_SCALE = 2;

const MIN_LEGIBLE_SCALE = 0.8;
const MAX_OPENING_SCALE = 1.5;
const CONTENT_MARGIN = 16;
/** The mounted area changes in steps of this many layout points, not on every frame. */
const MOUNT_STEP = 200;

/** A layout point `p` appears on screen at `p * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

/** The range of one axis's offset in which the content still covers the viewport's center. */
export function getPanRange(contentLength: number, viewportLength: number): [number, number] {
  'worklet';
  return [viewportLength / 2 - contentLength, viewportLength / 2];
}

/** Changes the scale and keeps the content under `anchor`, a screen point, in position. */
export function zoomCamera(camera: Camera, anchor: Point, requestedScale: number): Camera {
  'worklet';
  const scale = clampValue(requestedScale, [MIN_SCALE, MAX_SCALE]);
  const ratio = scale / camera.scale;
  return {
    scale,
    x: anchor.x - (anchor.x - camera.x) * ratio,
    y: anchor.y - (anchor.y - camera.y) * ratio,
  };
}

/** The part of the layout that is on screen, extended by one to two `MOUNT_STEP`s on each side. */
export function getMountedArea({ x, y, scale }: Camera, viewport: Size): Rectangle {
  'worklet';
  const left = (Math.floor(-x / scale / MOUNT_STEP) - 1) * MOUNT_STEP;
  const top = (Math.floor(-y / scale / MOUNT_STEP) - 1) * MOUNT_STEP;
  const width = (Math.ceil(viewport.width / scale / MOUNT_STEP) + 3) * MOUNT_STEP;
  const height = (Math.ceil(viewport.height / scale / MOUNT_STEP) + 3) * MOUNT_STEP;
  return { x: left, y: top, width, height };
}

export function getFitScale(content: Size, viewport: Size): number {
  const widthScale = (viewport.width - 2 * CONTENT_MARGIN) / content.width;
  const heightScale = (viewport.height - 2 * CONTENT_MARGIN) / content.height;
  return clampValue(Math.min(widthScale, heightScale), [MIN_SCALE, MAX_SCALE]);
}

/**
 * Shows the whole tree, or else all of its generations, when that stays legible. Text in nodes follows
 * `fontScale` through the zoom.
 */
export function getOpeningScale(content: Size, viewport: Size, fontScale: number): number {
  const naturalScale = clampValue(fontScale, [1, MAX_OPENING_SCALE]);
  const fitScales = [
    getFitScale(content, viewport),
    getFitScale({ ...content, width: 1 }, viewport),
  ];
  const legibleScale = fitScales.find((scale) => scale >= naturalScale * MIN_LEGIBLE_SCALE);
  return Math.min(naturalScale, legibleScale ?? naturalScale);
}

function calculateOffset(focus: number, contentLength: number, viewportLength: number): number {
  const freeLength = viewportLength - contentLength;
  if (freeLength >= 2 * CONTENT_MARGIN - 1) return freeLength / 2;
  return clampValue(viewportLength / 2 - focus, [freeLength - CONTENT_MARGIN, CONTENT_MARGIN]);
}

/** Centers `focus`, as far as that leaves no empty space beside the content. */
export function frameRectangle(
  focus: Rectangle,
  content: Size,
  viewport: Size,
  scale: number,
): Camera {
  return {
    scale,
    x: calculateOffset((focus.x + focus.width / 2) * scale, content.width * scale, viewport.width),
    y: calculateOffset(
      (focus.y + focus.height / 2) * scale,
      content.height * scale,
      viewport.height,
    ),
  };
}
