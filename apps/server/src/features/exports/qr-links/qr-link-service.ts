import { randomBytes } from 'node:crypto';
import type { StorySummary } from '@oftentold/contracts';
import type { Database } from '../../../infrastructure/database/database';
import type { MemberActor } from '../../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import { requirePersonRow } from '../../persons/person-repository';
import { listStorySummaries } from '../../stories/book-repository';
import type { StoryKey } from '../../stories/story-repository';
import {
  deleteExportsWithQrCodes,
  deleteQrLinks,
  findLinkedStoryKey,
  insertQrLinks,
  listQrLinks,
  lockBookExport,
  type QrLinkFilter,
} from './qr-link-repository';

/** Printed books hold this path, so it must never change. */
export const QR_PAGE_PATH = '/listen';

const TOKEN_BYTES = 16;
const TOKEN_PATTERN = /^[\w-]{22}$/;

export interface LinkedStoryDetails {
  story: StorySummary;
  tellerName: string;
}

/** Maps story ids to URLs. The export's creator keeps the links of their earlier prints of the book. */
export function getOrCreateQrUrls(
  { database, settings }: ServerDependencies,
  exportId: string,
  storyIds: string[],
): Promise<Map<string, string>> {
  return database.transaction().execute(async (transaction) => {
    const filter = await lockBookExport(transaction, exportId);
    const existingLinks = await listQrLinks(transaction, filter);
    const linkedStoryIds = new Set(existingLinks.map((link) => link.storyId));
    const newLinks = storyIds
      .filter((storyId) => !linkedStoryIds.has(storyId))
      .map((storyId) => ({
        ...filter,
        storyId,
        token: randomBytes(TOKEN_BYTES).toString('base64url'),
      }));
    await insertQrLinks(transaction, newLinks);

    return new Map(
      [...existingLinks, ...newLinks].map(({ storyId, token }) => [
        storyId,
        `${settings.publicUrl}${QR_PAGE_PATH}/${token}`,
      ]),
    );
  });
}

/** The owner and the book's person can revoke every member's links. Others revoke their own. */
async function getRevocableFilter(
  database: Database,
  { familyId, userId, role }: MemberActor,
  personId: string,
): Promise<QrLinkFilter> {
  const person = await requirePersonRow(database, { familyId, personId });
  const canRevokeAll = role === 'owner' || person.linkedUserId === userId;
  return canRevokeAll ? { familyId, personId } : { familyId, personId, createdBy: userId };
}

export async function countRevocableQrLinks(
  database: Database,
  actor: MemberActor,
  personId: string,
): Promise<number> {
  const filter = await getRevocableFilter(database, actor, personId);
  return (await listQrLinks(database, filter)).length;
}

/** Also deletes the prepared PDFs that hold the links, so that nobody prints codes that do not work. */
export function revokeQrLinks(
  database: Database,
  actor: MemberActor,
  personId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const filter = await getRevocableFilter(transaction, actor, personId);
    await deleteExportsWithQrCodes(transaction, filter);
    await deleteQrLinks(transaction, filter);
  });
}

export async function resolveQrToken(
  database: Database,
  token: string,
): Promise<StoryKey | undefined> {
  return TOKEN_PATTERN.test(token) ? findLinkedStoryKey(database, token) : undefined;
}

export async function findLinkedStoryDetails(
  database: Database,
  token: string,
): Promise<LinkedStoryDetails | undefined> {
  const storyKey = await resolveQrToken(database, token);
  if (!storyKey) return undefined;

  const { familyId, storyId } = storyKey;
  const [story] = await listStorySummaries(database, familyId, [storyId]);
  if (!story) return undefined;
  const teller = await requirePersonRow(database, { familyId, personId: story.tellerPersonId });
  return { story, tellerName: teller.displayName };
}
