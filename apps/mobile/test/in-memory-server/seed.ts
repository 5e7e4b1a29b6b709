import {
  calculateRemainingQuota,
  getDecade,
  type MembershipRole,
  type Person,
  type PlanId,
  PLANS,
  type Relation,
  type Sentence,
  type User,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import { addMediaFile, signMediaFile } from './media-files';
import type { InFamily, ServerState, StoredStory } from './state';

const SENTENCE_DURATION_MS = 5_000;

export function addUser(state: ServerState, fields: Partial<User> = {}): User {
  const id = randomUUID();
  const createdAt = state.getNow().toISOString();
  const user = { id, email: `${id}@example.com`, displayName: 'Clara', createdAt, ...fields };
  state.users.push(user);
  return user;
}

/** Returns the session's token. */
export function addSession(state: ServerState, userId: string): string {
  const token = randomUUID();
  state.userIdsByToken.set(token, userId);
  return token;
}

export function addMembership(
  state: ServerState,
  familyId: string,
  userId: string,
  role: MembershipRole = 'member',
): void {
  state.memberships.push({ familyId, userId, role });
}

export function addFamily(state: ServerState, ownerUserId: string, name = 'The Costas') {
  const family = { id: randomUUID(), name, ownerUserId };
  state.families.push(family);
  addMembership(state, family.id, ownerUserId, 'owner');
  return family;
}

export function grantPlan(state: ServerState, userId: string, plan: PlanId, usedSec = 0): void {
  const { monthlyMinutes, video } = PLANS[plan];
  state.entitlementsByUserId.set(userId, {
    plan,
    seatOf: null,
    monthlyMinutes,
    video,
    usedSec,
    remainingSec: calculateRemainingQuota({ monthlyMinutes, usedSec }),
    periodStart: state.getNow().toISOString(),
    periodEnd: dayjs(state.getNow()).add(1, 'month').toISOString(),
    pendingPlan: null,
  });
}

export function addPerson(
  state: ServerState,
  familyId: string,
  fields: Partial<Person> = {},
): InFamily<Person> {
  const person = {
    id: randomUUID(),
    familyId,
    displayName: 'Ada',
    aliases: [],
    birthYear: null,
    deathYear: null,
    gender: null,
    isDeceased: false,
    soundsLike: null,
    language: null,
    photo: null,
    linkedUserId: null,
    storyCount: 0,
    version: 1,
    ...fields,
  };
  state.persons.push(person);
  return person;
}

export function addRelation(
  state: ServerState,
  familyId: string,
  fields: Pick<Relation, 'fromPersonId' | 'toPersonId' | 'kind'> & Partial<Relation>,
): InFamily<Relation> {
  const relation = { id: randomUUID(), familyId, isFormer: false, ...fields };
  state.relations.push(relation);
  return relation;
}

export function createSentences(texts: string[]): Sentence[] {
  return texts.map((text, index) => ({
    text,
    startMs: index * SENTENCE_DURATION_MS,
    endMs: (index + 1) * SENTENCE_DURATION_MS,
    isExcluded: false,
  }));
}

/** Adds a ready audio story, recorded by the family's owner unless `fields` says otherwise. */
export function addStory(
  state: ServerState,
  familyId: string,
  fields: Pick<StoredStory, 'tellerPersonId'> & Partial<StoredStory>,
): StoredStory {
  const yearStart = fields.yearStart ?? null;
  const sentences = fields.sentences ?? createSentences(['We came down to Lisbon in 1962.']);
  const story: StoredStory = {
    id: randomUUID(),
    familyId,
    recordedByUserId: state.families.find(({ id }) => id === familyId)!.ownerUserId,
    mediaType: 'audio',
    durationSec: 120,
    title: 'One trunk and a sewing machine',
    excerpt: sentences[0]?.text ?? '',
    status: 'ready',
    progressPercent: 100,
    failureCode: null,
    isAwaitingQuota: false,
    isRefiling: false,
    yearStart,
    yearEnd: yearStart,
    chapterDecade: yearStart === null ? null : getDecade(yearStart),
    isDateApproximate: false,
    dateSource: 'ai',
    dateEvidence: null,
    places: [],
    persons: [],
    personIds: fields.persons?.map(({ personId }) => personId) ?? [],
    personSuggestions: [],
    revisionId: randomUUID(),
    sentences,
    nameSpans: [],
    isRoughDraft: false,
    splitSentenceIndexes: [],
    promptText: null,
    media: {
      files: [signMediaFile(state, addMediaFile(state, familyId, 'audio/mp4'))],
      poster: null,
      startMs: 0,
      endMs: null,
      waveform: [20, 60, 90, 40],
    },
    canDelete: true,
    version: 1,
    createdAt: state.getNow().toISOString(),
    deletedAt: null,
    ...fields,
  };
  state.stories.push(story);
  return story;
}
