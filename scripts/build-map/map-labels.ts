import { readGeonamesTowns } from '../../apps/server/src/features/gazetteer/geonames-towns';
import type { Label, MapData, Point } from './map-data';
import { readCountries } from './natural-earth';

/** The zoom from which a town is named, by its least population. */
const TOWN_MIN_ZOOMS: [minPopulation: number, minZoom: number][] = [
  [3_000_000, 3.5],
  [500_000, 4],
  [200_000, 5],
  [80_000, 5.5],
  [35_000, 6.25],
  [15_000, 7],
];

/** A country is named once its largest ring covers about this many square pixels. */
const MIN_COUNTRY_AREA_PX = 1_500;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** The shoelace formula. `area` is in square degrees. */
function measureRing(ring: Point[]): { area: number; lng: number; lat: number } {
  let doubleArea = 0;
  let lngSum = 0;
  let latSum = 0;
  ring.forEach(([lng, lat], index) => {
    const [nextLng, nextLat] = ring[index + 1] ?? [lng, lat];
    const crossProduct = lng * nextLat - nextLng * lat;
    doubleArea += crossProduct;
    lngSum += (lng + nextLng) * crossProduct;
    latSum += (lat + nextLat) * crossProduct;
  });
  return {
    area: Math.abs(doubleArea / 2),
    lng: lngSum / (3 * doubleArea),
    lat: latSum / (3 * doubleArea),
  };
}

function buildCountryLabels(): Label[] {
  return readCountries()
    .map(({ name, rings }) => ({
      name,
      ...rings.map(measureRing).reduce((left, right) => (right.area > left.area ? right : left)),
    }))
    .sort((left, right) => right.area - left.area)
    .map(({ name, lat, lng, area }) => {
      const pixelsPerDegree = Math.sqrt(MIN_COUNTRY_AREA_PX / area);
      const minZoom = Math.log2((pixelsPerDegree * 360) / 256);
      return [name, roundCoordinate(lat), roundCoordinate(lng), roundCoordinate(minZoom)];
    });
}

async function buildTownLabels(): Promise<Label[]> {
  const towns = await readGeonamesTowns();
  return towns
    .sort((left, right) => right.population - left.population)
    .flatMap(({ name, lat, lng, population }): Label[] => {
      const minZoom = TOWN_MIN_ZOOMS.find(([minPopulation]) => population >= minPopulation)?.[1];
      return minZoom ? [[name, roundCoordinate(lat), roundCoordinate(lng), minZoom]] : [];
    });
}

export async function buildLabels(): Promise<MapData['labels']> {
  return { countries: buildCountryLabels(), towns: await buildTownLabels() };
}
