import {
  type GazetteerMatch,
  listGazetteerMatches,
} from '../../features/gazetteer/gazetteer-repository';
import { createNameKey } from '../../features/gazetteer/name-key';
import type { Database } from '../../infrastructure/database/database';
import { chooseLocations } from './disambiguation';
import type { Geocoder } from './geocoder';
import { listPlaceReadings } from './place-readings';
import { selectSettings } from './setting-selection';

/** Geocodes a story with one query against the tables that `loadGazetteer` fills. */
export function createGazetteerGeocoder(database: Database): Geocoder {
  return {
    async geocodeMentions({ mentions, knownPlaces, countryHints }) {
      if (mentions.length === 0) return [];
      const nameKeys = new Set(mentions.map((mention) => createNameKey(mention.name)));
      const matchesByKey = new Map<string, GazetteerMatch[]>();
      for (const match of await listGazetteerMatches(database, [...nameKeys])) {
        matchesByKey.set(match.nameKey, [...(matchesByKey.get(match.nameKey) ?? []), match]);
      }

      const knownKeys = new Set(knownPlaces.map((place) => createNameKey(place.name)));
      const readings = listPlaceReadings(mentions, matchesByKey, knownKeys);
      const matchByKey = chooseLocations(readings, { knownPlaces, countryHints });
      return selectSettings(readings, matchByKey, knownPlaces);
    },
  };
}
