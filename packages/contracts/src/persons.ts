import { z } from 'zod';
import {
  createTextSchema,
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  MAX_JSON_BODY_BYTES,
  personParamsSchema,
  signedMediaSchema,
  yearSchema,
} from './common';
import { defineRoute } from './route';

export const MAX_PERSONS_PER_FAMILY = 20_000;
export const MAX_ALIASES_PER_PERSON = 30;
const MAX_RELATIVES_PER_REQUEST = 100;
export const MAX_PERSON_PHOTO_BYTES = 15 * 1024 * 1024;

const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_PERSON_PHOTO_BYTES / 3) * 4;
const MAX_PERSON_BODY_BYTES = MAX_PHOTO_BASE64_LENGTH + MAX_JSON_BODY_BYTES;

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

const relationKindSchema = z.enum(['parent', 'spouse']);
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

const relativeRoleSchema = z.enum(['parent', 'child', 'spouse', 'former_spouse']);
export type RelativeRole = z.infer<typeof relativeRoleSchema>;

/** A relation seen from one of its ends: `personId` is that person's `role`. */
const relativeSchema = z.object({ personId: idSchema, role: relativeRoleSchema });
export type Relative = z.infer<typeof relativeSchema>;

/** A member's request to be linked to a person who has stories. The owner resolves it. */
const personClaimSchema = z.object({
  personId: idSchema,
  userId: idSchema,
  userDisplayName: z.string(),
});
export type PersonClaim = z.infer<typeof personClaimSchema>;

const treeSchema = z.object({
  persons: z.array(personSchema),
  relations: z.array(relationSchema),
  /** The owner receives every claim. A member receives only their own. */
  claims: z.array(personClaimSchema),
});
export type Tree = z.infer<typeof treeSchema>;

export const personFieldsSchema = z.object({
  displayName: personNameSchema,
  aliases: z.array(personNameSchema).max(MAX_ALIASES_PER_PERSON),
  birthYear: yearSchema.nullable(),
  deathYear: yearSchema.nullable(),
  gender: genderSchema.nullable(),
  isDeceased: z.boolean(),
  soundsLike: personNameSchema.nullable(),
  language: z
    .string()
    .regex(/^[a-z]{2,3}$/)
    .nullable(),
});
export type PersonFields = z.infer<typeof personFieldsSchema>;

const relativesSchema = z.array(relativeSchema).max(MAX_RELATIVES_PER_REQUEST);

/** An omitted key leaves its value unchanged. */
const personChangesSchema = personFieldsSchema.partial().extend({
  /** The base64 bytes of an image file. Null removes the photo. */
  photoBase64: z.string().min(1).max(MAX_PHOTO_BASE64_LENGTH).nullable().optional(),
  addedRelatives: relativesSchema.optional(),
  removedRelatives: relativesSchema.optional(),
  /** True links the caller to the person, or files a claim. False removes that link or claim. */
  isSelf: z.boolean().optional(),
});
export type PersonChanges = z.infer<typeof personChangesSchema>;

export const personErrors = {
  birth_year_in_future: 422,
  death_year_in_future: 422,
  death_before_birth: 422,
  lifespan_too_long: 422,
  relation_to_self: 422,
  relation_duplicate: 422,
  relation_cycle: 422,
  parent_not_older: 422,
  person_already_linked: 409,
  person_has_stories: 409,
  image_unreadable: 422,
  image_too_large: 422,
} as const;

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
    body: personChangesSchema
      .omit({ removedRelatives: true })
      .extend({ id: idSchema, displayName: personNameSchema }),
    response: personSchema,
    maxBodyBytes: MAX_PERSON_BODY_BYTES,
  }),
  updatePerson: defineRoute({
    method: 'PATCH',
    path: '/families/:familyId/persons/:personId',
    access: 'member',
    summary: "Change a person's fields, photo, relatives and link in one transaction",
    params: personParamsSchema,
    body: personChangesSchema.extend({ version: z.int() }),
    response: personSchema,
    maxBodyBytes: MAX_PERSON_BODY_BYTES,
  }),
  deletePerson: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/persons/:personId',
    access: 'member',
    summary: 'Delete a person who has told no story',
    params: personParamsSchema,
    response: emptyResponseSchema,
  }),
  mergePersons: defineRoute({
    method: 'POST',
    path: '/families/:familyId/persons/:personId/merge',
    access: 'owner',
    summary: "Move a duplicate's stories, relations and names to the person, and delete it",
    params: personParamsSchema,
    body: z.object({ version: z.int(), duplicatePersonId: idSchema, duplicateVersion: z.int() }),
    response: personSchema,
  }),
  resolvePersonClaim: defineRoute({
    method: 'POST',
    path: '/families/:familyId/persons/:personId/claims/:userId',
    access: 'owner',
    summary: "Approve or reject a member's claim to be the person",
    params: personParamsSchema.extend({ userId: idSchema }),
    body: z.object({ isApproved: z.boolean() }),
    response: emptyResponseSchema,
  }),
  unlinkPerson: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/persons/:personId/link',
    access: 'owner',
    summary: 'Remove the link between the person and a member',
    params: personParamsSchema,
    response: emptyResponseSchema,
  }),
};
