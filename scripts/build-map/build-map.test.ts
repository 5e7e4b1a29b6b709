import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeLine, encodeLine } from './map-data';
import { createMapDocument } from './map-document';
import { unwrapLine } from './natural-earth';
import { clusterItems, getLongitudeRange } from './page/layout';

const asset = readFileSync(
  new URL('../../apps/mobile/assets/map/map.html', import.meta.url),
  'utf8',
);

describe('map.html', () => {
  it('is under 5 MB', () => {
    expect(Buffer.byteLength(asset)).toBeLessThan(5_000_000);
  });

  it('was built from the current page source', async () => {
    const getPolicy = (html: string) => /content="(default-src[^"]+)"/.exec(html)![1];
    const expectedDocument = await createMapDocument({
      tiles: {},
      labels: { countries: [], towns: [] },
    });

    expect(getPolicy(asset), 'run `npm run build:map`').toBe(getPolicy(expectedDocument));
  });
});

describe('encodeLine', () => {
  it('is reversed by decodeLine', () => {
    const coordinate = fc.integer({ min: -64, max: 4_160 });

    fc.assert(
      fc.property(fc.array(fc.tuple(coordinate, coordinate)), (points) => {
        expect(decodeLine(encodeLine(points))).toEqual(points);
      }),
      { seed: 1962 },
    );
  });
});

describe('unwrapLine', () => {
  it('continues past the antimeridian', () => {
    expect(
      unwrapLine([
        [179, 65],
        [-179, 66],
      ]),
    ).toEqual([
      [179, 65],
      [181, 66],
    ]);
  });
});

describe('getLongitudeRange', () => {
  it('spans the Atlantic for Lisbon and Newark', () => {
    expect(getLongitudeRange([-9, -74])).toEqual({ west: -74, east: -9 });
  });

  it('spans the Pacific for Auckland and San Francisco', () => {
    expect(getLongitudeRange([175, -122])).toEqual({ west: 175, east: 238 });
  });
});

describe('clusterItems', () => {
  it('groups only the items whose boxes overlap', () => {
    const clusters = clusterItems([0, 100, 5], (left) => ({
      left,
      right: left + 10,
      top: 0,
      bottom: 10,
    }));

    expect(clusters.map((cluster) => cluster.items)).toEqual([[0, 5], [100]]);
  });
});
