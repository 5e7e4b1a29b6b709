export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** The town nearest to the median of an area's towns, so that the area's pin is on its land. */
export function findLabelPoint(towns: Coordinates[]): Coordinates {
  const median = {
    lat: calculateMedian(towns.map((town) => town.lat)),
    lng: calculateMedian(towns.map((town) => town.lng)),
  };
  let nearest = { point: median, distanceKm: Infinity };
  for (const { lat, lng } of towns) {
    const distanceKm = calculateDistanceKm(median, { lat, lng });
    if (distanceKm < nearest.distanceKm) nearest = { point: { lat, lng }, distanceKm };
  }
  return nearest.point;
}

function calculateMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}
