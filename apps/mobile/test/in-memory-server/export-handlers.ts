import {
  ApiError,
  EXPORT_RETENTION_DAYS,
  type FamilyExport,
  MAX_CONCURRENT_EXPORTS,
  PDF_CONTENT_TYPE,
} from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { type HandlerInput, type Handlers, requireEntity } from './handler';
import { addMediaFile, signMediaFile } from './media-files';
import { defineStateSlice, type InFamily, type ServerState } from './state';

const RETENTION_MS = EXPORT_RETENTION_DAYS * 24 * 60 * 60 * 1000;

type StoredExport = InFamily<FamilyExport> & { createdBy: string };
type BookInput = HandlerInput<'getPrintSummary'>;

export const getExports = defineStateSlice((): StoredExport[] => []);

export const getQrLinks = defineStateSlice(
  (): { createdBy: string; personId: string; storyId: string }[] => [],
);

function removeMatches<Item>(items: Item[], isMatch: (item: Item) => boolean): void {
  items.splice(0, items.length, ...items.filter((item) => !isMatch(item)));
}

function listBookStories(state: ServerState, personId: string | null) {
  const stories = state.stories.filter(
    (story) =>
      story.deletedAt === null &&
      (story.tellerPersonId === personId || story.personIds.some((id) => id === personId)),
  );
  const finishedStories = stories.filter(({ status }) => ['ready', 'failed'].includes(status));
  return { finishedStories, unfinishedStoryCount: stories.length - finishedStories.length };
}

/** Does the worker's part for every export that is processing. */
export function finishExports(state: ServerState, status: 'ready' | 'failed' = 'ready'): void {
  for (const entry of getExports(state).filter((stored) => stored.status === 'processing')) {
    entry.status = status;
    if (status === 'failed') continue;

    const { familyId, createdBy, personId } = entry;
    const contentType = entry.kind === 'book' ? PDF_CONTENT_TYPE : 'application/zip';
    entry.progressPercent = 100;
    entry.file = signMediaFile(state, addMediaFile(state, familyId, contentType));
    if (personId === null || !entry.bookOptions?.hasQrCodes) continue;

    for (const story of listBookStories(state, personId).finishedStories) {
      getQrLinks(state).push({ createdBy, personId, storyId: story.id });
    }
  }
}

function startExport(
  { state, actor, params: { familyId } }: HandlerInput<'createArchiveExport'>,
  fields: Pick<FamilyExport, 'kind' | 'personId' | 'bookOptions'>,
): FamilyExport {
  const ownExports = getExports(state).filter(({ createdBy }) => createdBy === actor.userId);
  const previous = ownExports.find(
    (entry) => entry.familyId === familyId && entry.personId === fields.personId,
  );
  const running = ownExports.filter((entry) => entry !== previous && entry.status === 'processing');
  if (running.length >= MAX_CONCURRENT_EXPORTS) {
    throw new ApiError('too_many_exports', `userId ${actor.userId} has ${running.length} exports`);
  }

  const now = state.getNow();
  const created: StoredExport = {
    ...fields,
    id: randomUUID(),
    familyId,
    createdBy: actor.userId,
    status: 'processing',
    progressPercent: 0,
    file: null,
    createdAt: now.toISOString(),
    expiresAt: new Date(now.getTime() + RETENTION_MS).toISOString(),
  };
  removeMatches(getExports(state), (entry) => entry === previous);
  getExports(state).unshift(created);
  return created;
}

function createRevocableFilter({ state, actor, params }: BookInput) {
  const person = requireEntity(state.persons, params.familyId, params.personId);
  const canRevokeAll = actor.role === 'owner' || person.linkedUserId === actor.userId;
  return ({ personId, createdBy }: { personId: string | null; createdBy: string }) =>
    personId === person.id && (canRevokeAll || createdBy === actor.userId);
}

export const exportHandlers: Handlers = {
  createArchiveExport: (input) =>
    startExport(input, { kind: 'archive', personId: null, bookOptions: null }),

  createBookExport(input) {
    const { state, params, body } = input;
    const { id: personId } = requireEntity(state.persons, params.familyId, params.personId);
    if (listBookStories(state, personId).finishedStories.length === 0) {
      throw new ApiError('book_without_stories', `personId ${personId} has no finished story`);
    }
    return startExport(input, { kind: 'book', personId, bookOptions: body });
  },

  listExports: ({ state, actor, params }) => ({
    exports: getExports(state).filter(
      ({ familyId, createdBy, expiresAt }) =>
        familyId === params.familyId &&
        createdBy === actor.userId &&
        new Date(expiresAt) > state.getNow(),
    ),
  }),

  deleteExport({ state, actor, params }) {
    const ownExports = getExports(state).filter(({ createdBy }) => createdBy === actor.userId);
    const deleted = requireEntity(ownExports, params.familyId, params.exportId);
    removeMatches(getExports(state), (entry) => entry === deleted);
    return {};
  },

  getPrintSummary(input) {
    const isRevocable = createRevocableFilter(input);
    const { finishedStories, unfinishedStoryCount } = listBookStories(
      input.state,
      input.params.personId,
    );
    return {
      storyCount: finishedStories.length,
      unfinishedStoryCount,
      roughDrafts: finishedStories.filter((story) => story.isRoughDraft),
      revocableQrLinkCount: getQrLinks(input.state).filter(isRevocable).length,
    };
  },

  revokeQrLinks(input) {
    const isRevocable = createRevocableFilter(input);
    removeMatches(getQrLinks(input.state), isRevocable);
    removeMatches(
      getExports(input.state),
      (entry) => isRevocable(entry) && entry.bookOptions?.hasQrCodes === true,
    );
    return {};
  },
};
