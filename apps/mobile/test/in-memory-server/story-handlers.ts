import {
  ApiError,
  canChangeTeller,
  canDeleteStory,
  DELETED_STORY_RETENTION_DAYS,
  getDecade,
  type StoryOwnership,
  type StoryUpdate,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import { type HandlerInput, type Handlers, requireEntity } from './handler';
import { resolvePlaceReference } from './place-handlers';
import type { ServerState, StoredStory } from './state';
import { listLinks } from './story-links';

type Actor = HandlerInput<'getStory'>['actor'];

export function listActiveStories(state: ServerState, familyId: string): StoredStory[] {
  return state.stories
    .filter((story) => story.familyId === familyId && story.deletedAt === null)
    .sort((left, right) => (left.yearStart ?? Infinity) - (right.yearStart ?? Infinity));
}

export function requireActiveStory(
  state: ServerState,
  { familyId, storyId }: { familyId: string; storyId: string },
): StoredStory {
  return requireEntity(listActiveStories(state, familyId), familyId, storyId);
}

function findLinkedUserId(state: ServerState, personId: string): string | null {
  return state.persons.find(({ id }) => id === personId)?.linkedUserId ?? null;
}

export function getStoryOwnership(state: ServerState, story: StoredStory): StoryOwnership {
  const tellerUserId = findLinkedUserId(state, story.tellerPersonId);
  return { recordedByUserId: story.recordedByUserId, tellerUserId };
}

function requireDeletePermission(state: ServerState, story: StoredStory, actor: Actor): void {
  if (canDeleteStory(actor, getStoryOwnership(state, story))) return;
  throw new ApiError('not_permitted', `userId ${actor.userId} cannot delete storyId ${story.id}`);
}

function convertToResponse(state: ServerState, story: StoredStory, actor: Actor): StoredStory {
  return { ...story, canDelete: canDeleteStory(actor, getStoryOwnership(state, story)) };
}

function applyUpdate(state: ServerState, story: StoredStory, update: StoryUpdate): void {
  const { date, addedPersons, removedPersonIds, dismissedSuggestionNames } = update;
  story.title = update.title ?? story.title;
  story.tellerPersonId = update.tellerPersonId ?? story.tellerPersonId;
  if (date !== undefined) {
    story.yearStart = date?.yearStart ?? null;
    story.yearEnd = date?.yearEnd ?? null;
    story.chapterDecade = date && getDecade(date.yearStart);
    story.isDateApproximate = date?.isApproximate ?? false;
    story.dateSource = 'user';
    story.dateEvidence = null;
  }

  const addedPlaces = update.addedPlaces.map((reference) =>
    resolvePlaceReference(state, story.familyId, reference),
  );
  story.places = [...new Set([...story.places, ...addedPlaces])].filter(
    (place) => !update.removedPlaceIds.includes(place.id),
  );

  const replacedIds = [...removedPersonIds, ...addedPersons.map(({ personId }) => personId)];
  story.persons = [
    ...story.persons.filter(({ personId }) => !replacedIds.includes(personId)),
    ...addedPersons,
  ];
  story.personIds = story.persons.map(({ personId }) => personId);
  story.personSuggestions = story.personSuggestions.filter(
    ({ name }) => !dismissedSuggestionNames.includes(name),
  );
  story.version += 1;
}

export const storyHandlers: Handlers = {
  getBook({ state, params: { familyId, personId } }) {
    requireEntity(state.persons, familyId, personId);
    const stories = listActiveStories(state, familyId);
    return {
      stories: stories
        .filter((story) => story.tellerPersonId === personId)
        .map((story) => {
          const links = listLinks(story, stories).filter((link) => link.isSameMoment);
          const tellerIds = links.map((link) => link.story.tellerPersonId);
          return { ...story, sameMomentTellerIds: [...new Set(tellerIds)] };
        }),
      mentioningStories: stories.filter(
        (story) => story.tellerPersonId !== personId && story.personIds.includes(personId),
      ),
    };
  },

  getStory: ({ state, params, actor }) =>
    convertToResponse(state, requireActiveStory(state, params), actor),

  getStoryMedia: ({ state, params }) => requireActiveStory(state, params).media,

  createStoryClip({ state, params }) {
    const [file] = requireActiveStory(state, params).media.files;
    if (!file) throw new ApiError('story_not_ready', `storyId ${params.storyId} has no media`);
    return file;
  },

  listLinkedStories({ state, params, query }) {
    const stories = listActiveStories(state, params.familyId);
    const links = listLinks(requireActiveStory(state, params), stories);
    return { links: links.slice(0, query.limit), totalCount: links.length };
  },

  updateStory({ state, params, body, actor }) {
    const story = requireActiveStory(state, params);
    if (body.version !== story.version) {
      throw new ApiError('version_conflict', `version ${body.version} is not ${story.version}`);
    }
    const nextTellerUserId = findLinkedUserId(state, body.tellerPersonId ?? story.tellerPersonId);
    if (!canChangeTeller(actor, getStoryOwnership(state, story), nextTellerUserId)) {
      throw new ApiError('not_permitted', `userId ${actor.userId} cannot change tellerPersonId`);
    }
    applyUpdate(state, story, body);
    return convertToResponse(state, story, actor);
  },

  // The response shows the job as started. It has finished by the next request.
  reprocessStory({ state, params, actor }) {
    const story = requireActiveStory(state, params);
    Object.assign(story, { status: 'ready', failureCode: null });
    return { ...convertToResponse(state, story, actor), status: 'processing', progressPercent: 0 };
  },

  deleteStory({ state, params, actor }) {
    const story = requireActiveStory(state, params);
    requireDeletePermission(state, story, actor);
    story.deletedAt = state.getNow().toISOString();
    return {};
  },

  listDeletedStories: ({ state, params, actor }) => ({
    stories: state.stories
      .filter((story) => story.familyId === params.familyId && story.deletedAt !== null)
      .map((story) => ({
        ...story,
        purgeAt: dayjs(story.deletedAt).add(DELETED_STORY_RETENTION_DAYS, 'day').toISOString(),
        canRestore: canDeleteStory(actor, getStoryOwnership(state, story)),
      })),
  }),

  restoreStory({ state, params, actor }) {
    const story = requireEntity(state.stories, params.familyId, params.storyId);
    requireDeletePermission(state, story, actor);
    story.deletedAt = null;
    return {};
  },
};
