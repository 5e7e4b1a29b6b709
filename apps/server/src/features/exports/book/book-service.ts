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
  listStorySummaries,
  listToldStories,
  type PersonKey,
} from '../../stories/book-repository';
import { requirePerson } from '../../stories/book-service';
import { startExport } from '../export-service';
import { countRevocableQrLinks } from '../qr-links/qr-link-service';
import { listBookStoryStates } from './book-repository';

/** A failed story can still have a title, attachments and typed text. */
function isPrintable({ status }: Pick<StorySummary, 'status'>): boolean {
  return status === 'ready' || status === 'failed';
}

/** The stories that the person told, then those that mention them, each in order of `yearStart`. */
export async function listPrintableStories(
  database: Database,
  personKey: PersonKey,
): Promise<StorySummary[]> {
  const storyLists = await Promise.all([
    listToldStories(database, personKey),
    listMentioningStories(database, personKey),
  ]);
  return storyLists.flat().filter(isPrintable);
}

export async function getPrintSummary(
  database: Database,
  actor: MemberActor,
  personId: string,
): Promise<PrintSummary> {
  const { familyId } = actor;
  // This also rejects a missing person.
  const revocableQrLinkCount = await countRevocableQrLinks(database, actor, personId);
  const stories = await listBookStoryStates(database, { familyId, personId });
  const printableStories = stories.filter(isPrintable);
  const roughDraftIds = printableStories.filter((story) => story.hasRoughText).map(({ id }) => id);
  return {
    storyCount: printableStories.length,
    unfinishedStoryCount: stories.length - printableStories.length,
    roughDrafts: await listStorySummaries(database, familyId, roughDraftIds),
    revocableQrLinkCount,
  };
}

export async function startBookExport(
  dependencies: ServerDependencies,
  actor: MemberActor,
  personId: string,
  bookOptions: BookOptions,
): Promise<FamilyExport> {
  const personKey = { familyId: actor.familyId, personId };
  await requirePerson(dependencies.database, personKey);
  const stories = await listBookStoryStates(dependencies.database, personKey);
  if (!stories.some(isPrintable)) {
    throw new ApiError('book_without_stories', `personId ${personId} has no finished story`);
  }
  return startExport(dependencies, actor, { kind: 'book', personId, bookOptions });
}
