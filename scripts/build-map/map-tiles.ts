import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import {
  encodeLine,
  getTileKey,
  type LayerName,
  type MapData,
  MAX_TILE_ZOOM,
  type Point,
  TILE_EXTENT,
} from './map-data';
import { readLayers } from './natural-earth';

const LAYER_OPTIONS: Record<LayerName, { isArea: boolean; minZoom: number }> = {
  land: { isArea: true, minZoom: 0 },
  lakes: { isArea: true, minZoom: 1 },
  rivers: { isArea: false, minZoom: 4 },
  regions: { isArea: false, minZoom: 3 },
  borders: { isArea: false, minZoom: 1 },
};

/** In tile units. 16 units are one CSS pixel. The highest tile zoom is not simplified. */
const SIMPLIFY_TOLERANCE = 7;

function createIndex(lines: Point[][], isArea: boolean): GeoJSONVT {
  // Each ring is its own polygon. The page fills with the even-odd rule, which restores the holes.
  const features = lines.map((line): Feature => ({
    type: 'Feature',
    properties: {},
    geometry: isArea
      ? { type: 'Polygon', coordinates: [line] }
      : { type: 'LineString', coordinates: line },
  }));
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT, tolerance: SIMPLIFY_TOLERANCE },
  );
}

function listTileCoordinates(minZoom: number): [zoom: number, x: number, y: number][] {
  const coordinates: [number, number, number][] = [];
  for (let zoom = minZoom; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) coordinates.push([zoom, x, y]);
    }
  }
  return coordinates;
}

export function buildTiles(): MapData['tiles'] {
  const layers = readLayers();
  const tiles: MapData['tiles'] = {};
  for (const layerName of Object.keys(layers) as LayerName[]) {
    const { isArea, minZoom } = LAYER_OPTIONS[layerName];
    const index = createIndex(layers[layerName], isArea);
    for (const [zoom, x, y] of listTileCoordinates(minZoom)) {
      const features = index.getTile(zoom, x, y)?.features ?? [];
      const lines = features.flatMap((feature) => (feature.type === 1 ? [] : feature.geometry));
      if (lines.length === 0) continue;
      const key = getTileKey(zoom, x, y);
      tiles[key] = { ...tiles[key], [layerName]: lines.map(encodeLine).join(' ') };
    }
  }
  return tiles;
}
