import { z } from 'zod';
import {
  createTextSchema,
  familyParamsSchema,
  idSchema,
  signedMediaSchema,
  yearSchema,
} from './common';
import { defineRoute } from './route';

export const MAX_PERSONS_PER_FAMILY = 20_000;
export const MAX_ALIASES_PER_PERSON = 30;

export const genderSchema = z.enum(['female', 'male', 'other']);
export type Gender = z.infer<typeof genderSchema>;

export const personNameSchema = createTextSchema(1, 120);

export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  aliases: z.array(z.string()),
  birthYear: z.int().nullable(),
  deathYear: z.int().nullable(),
  gender: genderSchema.nullable(),
  isDeceased: z.boolean(),
  soundsLike: z.string().nullable(),
  /** ISO 639 code that is passed to the speech engine. */
  language: z.string().nullable(),
  photo: signedMediaSchema.nullable(),
  linkedUserId: idSchema.nullable(),
  storyCount: z.int(),
  version: z.int(),
});
export type Person = z.infer<typeof personSchema>;

export const relationKindSchema = z.enum(['parent', 'spouse']);
export type RelationKind = z.infer<typeof relationKindSchema>;

/** In a `parent` relation, `fromPersonId` is the parent. */
export const relationSchema = z.object({
  id: idSchema,
  fromPersonId: idSchema,
  toPersonId: idSchema,
  kind: relationKindSchema,
  isFormer: z.boolean(),
});
export type Relation = z.infer<typeof relationSchema>;

export const treeSchema = z.object({
  persons: z.array(personSchema),
  relations: z.array(relationSchema),
});
export type Tree = z.infer<typeof treeSchema>;

export const personErrors = {} as const;

export const personRoutes = {
  getTree: defineRoute({
    method: 'GET',
    path: '/families/:familyId/tree',
    access: 'member',
    summary: "Get the family's persons and relations",
    params: familyParamsSchema,
    response: treeSchema,
  }),
  createPerson: defineRoute({
    method: 'POST',
    path: '/families/:familyId/persons',
    access: 'member',
    summary: 'Add a person. Repeating the request with the same id adds nobody',
    params: familyParamsSchema,
    body: z.object({
      id: idSchema,
      displayName: personNameSchema,
      birthYear: yearSchema.nullable().default(null),
    }),
    response: personSchema,
  }),
};
