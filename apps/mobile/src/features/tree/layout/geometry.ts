export const NODE_WIDTH = 136;
export const NODE_HEIGHT = 164;
export const PARTNER_GAP = 34;
export const BLOCK_GAP = 28;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export function areIntersecting(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getBounds(points: Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
