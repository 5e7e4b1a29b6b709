import { type Coords, GridLayer } from 'leaflet';
import type { MapColors } from '../../../apps/mobile/src/infrastructure/platform/map-messages';
import {
  decodeLine,
  getTileKey,
  type MapData,
  MAX_TILE_ZOOM,
  type Tile,
  TILE_EXTENT,
} from '../map-data';

const TILE_SIZE_PX = 256;
/** Canvases overlap by one pixel, which hides seams at fractional zoom. */
const CANVAS_SIZE_PX = TILE_SIZE_PX + 1;

function createPath(encodedLines = ''): Path2D {
  const path = new Path2D();
  for (const encodedLine of encodedLines.split(' ')) {
    decodeLine(encodedLine).forEach(([x, y], index) => {
      if (index === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    });
  }
  return path;
}

function drawTile(
  context: CanvasRenderingContext2D,
  tile: Tile,
  { colors, unitsPerPixel }: { colors: MapColors; unitsPerPixel: number },
): void {
  function strokePath(path: Path2D, color: string, widthPx: number): void {
    context.strokeStyle = color;
    context.lineWidth = widthPx * unitsPerPixel;
    context.stroke(path);
  }
  function fillArea(path: Path2D, color: string): void {
    context.fillStyle = color;
    context.fill(path, 'evenodd');
    strokePath(path, colors.coast, 0.8);
  }

  context.lineJoin = 'round';
  fillArea(createPath(tile.land), colors.land);
  strokePath(createPath(tile.rivers), colors.coast, 0.7);
  strokePath(createPath(tile.regions), colors.border, 0.4);
  fillArea(createPath(tile.lakes), colors.water);
  strokePath(createPath(tile.borders), colors.border, 0.9);
}

export class VectorTileLayer extends GridLayer {
  constructor(
    private readonly tiles: MapData['tiles'],
    private readonly colors: MapColors,
  ) {
    super({ tileSize: TILE_SIZE_PX, updateWhenIdle: false, updateWhenZooming: false });
  }

  protected override createTile({ x, y, z }: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = Math.round(CANVAS_SIZE_PX * window.devicePixelRatio);

    const sourceZoom = Math.min(z, MAX_TILE_ZOOM);
    const scale = 2 ** (z - sourceZoom);
    const tile = this.tiles[getTileKey(sourceZoom, Math.floor(x / scale), Math.floor(y / scale))];
    const context = canvas.getContext('2d');
    if (!tile || !context) return canvas;

    const unitsPerPixel = TILE_EXTENT / TILE_SIZE_PX / scale;
    const canvasScale = canvas.width / CANVAS_SIZE_PX / unitsPerPixel;
    context.scale(canvasScale, canvasScale);
    context.translate((-(x % scale) * TILE_EXTENT) / scale, (-(y % scale) * TILE_EXTENT) / scale);
    drawTile(context, tile, { colors: this.colors, unitsPerPixel });
    return canvas;
  }
}
