import { z } from 'zod';
import {
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  personParamsSchema,
  yearSchema,
} from './common';
import { type Place, placeSchema } from './places';
import { defineRoute } from './route';
import { storySummarySchema } from './stories';

/** Years of residence. A null year is unknown. */
export const residenceSchema = z
  .object({ yearFrom: yearSchema.nullable(), yearTo: yearSchema.nullable() })
  .refine(({ yearFrom, yearTo }) => yearFrom === null || yearTo === null || yearTo >= yearFrom, {
    path: ['yearTo'],
    message: 'yearTo must not precede yearFrom',
  });
export type Residence = z.infer<typeof residenceSchema>;

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

const atlasStorySchema = storySummarySchema.pick({
  id: true,
  tellerPersonId: true,
  title: true,
  durationSec: true,
  yearStart: true,
  yearEnd: true,
  isDateApproximate: true,
});
export type AtlasStory = z.infer<typeof atlasStorySchema>;

const atlasPlaceSchema = placeSchema.extend({
  /** The years of residence when `isResidence`, otherwise the span of the dated stories. */
  yearFrom: z.int().nullable(),
  yearTo: z.int().nullable(),
  isResidence: z.boolean(),
  /** In order of `yearStart`, undated stories last. */
  stories: z.array(atlasStorySchema),
});
export type AtlasPlace = z.infer<typeof atlasPlaceSchema>;

const atlasSchema = z.object({
  /** In the order of the person's life, places without a year last. */
  places: z.array(atlasPlaceSchema),
});
export type Atlas = z.infer<typeof atlasSchema>;

/** A position that came from the gazetteer is shared by the family and cannot be moved. */
export function isPositionEditable(place: Pick<Place, 'gazetteerId' | 'lat'>): boolean {
  return place.gazetteerId === null || place.lat === null;
}

export const atlasErrors = {
  place_position_fixed: 409,
} as const;

export const atlasRoutes = {
  getAtlas: defineRoute({
    method: 'GET',
    path: '/families/:familyId/persons/:personId/atlas',
    access: 'member',
    summary: "List the places of a person's life with their years and stories",
    params: personParamsSchema,
    response: atlasSchema,
  }),
  updateResidence: defineRoute({
    method: 'PUT',
    path: '/families/:familyId/persons/:personId/residences/:placeId',
    access: 'member',
    summary: 'Set the years that a person lived in a place. Two nulls mean that they never did',
    params: personParamsSchema.extend({ placeId: idSchema }),
    body: residenceSchema,
    response: emptyResponseSchema,
  }),
  updatePlacePosition: defineRoute({
    method: 'PUT',
    path: '/families/:familyId/places/:placeId/position',
    access: 'member',
    summary: 'Position a place that the gazetteer has no coordinates for',
    params: familyParamsSchema.extend({ placeId: idSchema }),
    body: positionSchema,
    response: emptyResponseSchema,
  }),
};
