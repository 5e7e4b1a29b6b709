/** The data that the build script writes and the map page reads. */

/** Tiles are cut for zoom 0 to this level. Higher levels scale them. */
export const MAX_TILE_ZOOM = 5;
export const MAX_ZOOM = 10;
/** Coordinate units along one side of a tile. */
export const TILE_EXTENT = 4096;

export type LayerName = 'land' | 'lakes' | 'rivers' | 'regions' | 'borders';
export type Point = [x: number, y: number];

/** Each layer is a space-separated list of lines from `encodeLine`. */
export type Tile = Partial<Record<LayerName, string>>;

export type Label = [name: string, lat: number, lng: number, minZoom: number];

export interface MapData {
  tiles: Record<string, Tile>;
  /** Both lists are in order of importance. */
  labels: { countries: Label[]; towns: Label[] };
}

export function getTileKey(zoom: number, x: number, y: number): string {
  return `${zoom}/${x}/${y}`;
}

// The encoded polyline format: zigzag deltas in 5-bit groups, written as printable characters.
const CHARACTER_OFFSET = 63;
const GROUP_SIZE = 32;

function encodeInteger(value: number): string {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  while (remainder >= GROUP_SIZE) {
    text += String.fromCharCode(CHARACTER_OFFSET + GROUP_SIZE + (remainder % GROUP_SIZE));
    remainder = Math.floor(remainder / GROUP_SIZE);
  }
  return text + String.fromCharCode(CHARACTER_OFFSET + remainder);
}

function decodeIntegers(text: string): number[] {
  const integers: number[] = [];
  let value = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const group = text.charCodeAt(index) - CHARACTER_OFFSET;
    value += (group % GROUP_SIZE) * weight;
    weight *= GROUP_SIZE;
    if (group < GROUP_SIZE) {
      integers.push(value % 2 === 0 ? value / 2 : -(value + 1) / 2);
      value = 0;
      weight = 1;
    }
  }
  return integers;
}

export function encodeLine(points: Point[]): string {
  return points
    .map(([x, y], index) => {
      const [previousX, previousY] = points[index - 1] ?? [0, 0];
      return encodeInteger(x - previousX) + encodeInteger(y - previousY);
    })
    .join('');
}

export function decodeLine(text: string): Point[] {
  const deltas = decodeIntegers(text);
  const points: Point[] = [];
  for (let index = 0; index < deltas.length; index += 2) {
    const [x, y] = points.at(-1) ?? [0, 0];
    points.push([x + (deltas[index] ?? 0), y + (deltas[index + 1] ?? 0)]);
  }
  return points;
}
