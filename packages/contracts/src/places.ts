import { z } from 'zod';
import { createTextSchema, familyParamsSchema, idSchema } from './common';
import { defineRoute } from './route';

export const placeKindSchema = z.enum(['town', 'region', 'country']);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeNameSchema = createTextSchema(1, 120);

/** A geographic location. Coordinates are null when no gazetteer knows it. */
const locationSchema = z.object({
  name: z.string(),
  kind: placeKindSchema,
  gazetteerId: z.string().nullable(),
  regionName: z.string().nullable(),
  countryCode: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Location = z.infer<typeof locationSchema>;

export const placeSchema = locationSchema.extend({ id: idSchema });
export type Place = z.infer<typeof placeSchema>;

/** One of the family's places, a gazetteer entry, or a name typed freely. */
export const placeReferenceSchema = z.union([
  z.object({ placeId: idSchema }),
  z.object({ gazetteerId: createTextSchema(1, 40) }),
  z.object({ name: placeNameSchema }),
]);
export type PlaceReference = z.infer<typeof placeReferenceSchema>;

export const placeRoutes = {
  searchPlaces: defineRoute({
    method: 'GET',
    path: '/families/:familyId/place-suggestions',
    access: 'member',
    summary: "Suggest the family's places and gazetteer entries whose name starts with the text",
    params: familyParamsSchema,
    query: z.object({ text: placeNameSchema }),
    response: z.object({
      familyPlaces: z.array(placeSchema),
      gazetteerLocations: z.array(locationSchema),
      /** By `countryCode`. Hermes has no `Intl.DisplayNames`. */
      countryNames: z.record(z.string(), z.string()),
    }),
  }),
};
