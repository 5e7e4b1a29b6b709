import {
  ApiError,
  type BookOptions,
  type FamilyExport,
  type PrintSummary,
  type StorySummary,
} from '@oftentold/contracts';
import type { Database } from '../../../infrastructure/database/database';
import type { MemberActor } from '../../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import {
  listMentioningStories,
  listToldStories,
  type PersonKey,
} from '../../stories/book-repository';
import { requirePerson } from '../../stories/book-service';
import { startExport } from '../export-service';
import { countRevocableQrLinks } from '../qr-links/qr-link-service';
import { listRoughDraftIds } from './book-repository';

interface PrintableStories {
  /** The stories that the person told, then those that mention them, each in order of `yearStart`. */
  stories: StorySummary[];
  unfinishedStoryCount: number;
}

export async function listPrintableStories(
  database: Database,
  personKey: PersonKey,
): Promise<PrintableStories> {
  await requirePerson(database, personKey);
  const storyLists = await Promise.all([
    listToldStories(database, personKey),
    listMentioningStories(database, personKey),
  ]);
  const allStories = storyLists.flat();
  // A failed story can still have a title, attachments and typed text.
  const stories = allStories.filter(({ status }) => status === 'ready' || status === 'failed');
  return { stories, unfinishedStoryCount: allStories.length - stories.length };
}

export async function getPrintSummary(
  database: Database,
  actor: MemberActor,
  personId: string,
): Promise<PrintSummary> {
  const { stories, unfinishedStoryCount } = await listPrintableStories(database, {
    familyId: actor.familyId,
    personId,
  });
  const roughDraftIds = await listRoughDraftIds(
    database,
    stories.map(({ id }) => id),
  );
  return {
    storyCount: stories.length,
    unfinishedStoryCount,
    roughDrafts: stories.filter(({ id }) => roughDraftIds.has(id)),
    revocableQrLinkCount: await countRevocableQrLinks(database, actor, personId),
  };
}

export async function startBookExport(
  dependencies: ServerDependencies,
  actor: MemberActor,
  personId: string,
  bookOptions: BookOptions,
): Promise<FamilyExport> {
  const personKey = { familyId: actor.familyId, personId };
  const { stories } = await listPrintableStories(dependencies.database, personKey);
  if (stories.length === 0) {
    throw new ApiError('book_without_stories', `personId ${personId} has no finished story`);
  }
  return startExport(dependencies, actor, { kind: 'book', personId, bookOptions });
}
