import type { PlaceKind } from '@oftentold/contracts';

export interface GazetteerLocationTable {
  id: string;
  name: string;
  kind: PlaceKind;
  /** GeoNames path of the area that the location is or lies in: `US`, `US.GA` or `US.GA.059`. */
  areaCode: string;
  regionName: string | null;
  countryCode: string;
  lat: number;
  lng: number;
  population: number;
}

export interface GazetteerNameTable {
  nameKey: string;
  locationId: string;
  /** False for GeoNames' alternate names, which are noisy. */
  isPrimary: boolean;
  /** Copied from the location, so that a prefix search ranks its matches before the join. */
  population: number;
}

export interface GazetteerTables {
  gazetteerLocations: GazetteerLocationTable;
  gazetteerNames: GazetteerNameTable;
  gazetteerVersions: { version: number };
}
