import type { Connector } from './connectors';
import { getBounds, type Point, type Rectangle } from './geometry';

export const LINE_WIDTH = 2;
const DASH_LENGTH = 5;
const DASH_PITCH = 9;

export type Corner = 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';

/** A filled line, or the two borders of a box that meet at `corner`. */
export interface ConnectorShape extends Rectangle {
  key: string;
  corner: Corner | null;
}

type Shape = Omit<ConnectorShape, 'key'>;

function createShape(points: Point[], corner: Corner | null): Shape {
  const { x, y, width, height } = getBounds(points);
  const margin = LINE_WIDTH / 2;
  return {
    x: x - margin,
    y: y - margin,
    width: width + LINE_WIDTH,
    height: height + LINE_WIDTH,
    corner,
  };
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function listSegments(points: Point[]): [Point, Point][] {
  return points.flatMap((start, index): [Point, Point][] => {
    const end = points[index + 1];
    return end ? [[start, end]] : [];
  });
}

function listDashes([start, end]: [Point, Point]): Shape[] {
  const length = Math.abs(end.x - start.x) + Math.abs(end.y - start.y);
  return Array.from({ length: Math.floor(length / DASH_PITCH) }, (_, index) => {
    const offsets = [index * DASH_PITCH, index * DASH_PITCH + DASH_LENGTH - LINE_WIDTH];
    return createShape(
      offsets.map((offset) => interpolatePoint(start, end, offset / length)),
      null,
    );
  });
}

function createCornerShape(start: Point, vertex: Point, end: Point): Shape {
  const isTop = vertex.y <= Math.min(start.y, end.y);
  const isLeft = vertex.x <= Math.min(start.x, end.x);
  return createShape(
    [start, vertex, end],
    `${isTop ? 'top' : 'bottom'}${isLeft ? 'Left' : 'Right'}`,
  );
}

function listShapes({ kind, points }: Connector): Shape[] {
  const segments = listSegments(points);
  if (kind === 'former_partner') return segments.flatMap(listDashes);
  if (segments.length === 1) return [createShape(points, null)];

  // Two corners share the segment between them, half each.
  return segments.flatMap(([start, vertex], index) => {
    const end = points[index + 2];
    if (!end) return [];
    const from = index === 0 ? start : interpolatePoint(start, vertex, 0.5);
    const to = index === segments.length - 2 ? end : interpolatePoint(vertex, end, 0.5);
    return [createCornerShape(from, vertex, to)];
  });
}

/** Connectors are drawn as views, because one SVG of the whole tree exceeds Android's bitmap limit. */
export function listConnectorShapes(connectors: Connector[]): ConnectorShape[] {
  return connectors.flatMap(listShapes).map((shape, index) => ({ ...shape, key: String(index) }));
}
