/** A rectangle in CSS pixels. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Groups items so that no two groups overlap. A group is drawn where its first item is. */
export function clusterItems<Item>(
  items: Item[],
  getBox: (item: Item) => Box,
): { first: Item; items: Item[]; box: Box }[] {
  const clusters: { first: Item; items: Item[]; box: Box }[] = [];
  for (const item of items) {
    const box = getBox(item);
    const cluster = clusters.find((candidate) => isOverlapping(candidate.box, box));
    if (cluster) cluster.items.push(item);
    else clusters.push({ first: item, items: [item], box });
  }
  return clusters;
}

/** Returns the copy of `lng` that is nearest to `centerLng` on a map that repeats sideways. */
export function getNearestLongitude(lng: number, centerLng: number): number {
  return lng + 360 * Math.round((centerLng - lng) / 360);
}

/** Returns the narrowest range that holds every longitude. `east` exceeds 180 across the Pacific. */
export function getLongitudeRange(longitudes: number[]): { west: number; east: number } {
  const sorted = [...longitudes].sort((left, right) => left - right);
  return sorted
    .map((west, index) => {
      const previous = sorted[index - 1];
      return { west, east: previous === undefined ? Math.max(...sorted) : previous + 360 };
    })
    .reduce((best, range) => (range.east - range.west < best.east - best.west ? range : best));
}
