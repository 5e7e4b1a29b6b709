import type { AtlasPlace, BookOptions, StorySummary } from '@oftentold/contracts';
import { groupBy } from '../../../infrastructure/group-by';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import { getAtlas } from '../../atlas/atlas-service';
import { listPersonRows, type PersonRow, requirePersonRow } from '../../persons/person-repository';
import type { ExportRun } from '../export-writer';
import { getOrCreateQrUrls } from '../qr-links/qr-link-service';
import {
  getFamilyName,
  listPrintableAttachments,
  listSameMomentAccounts,
  listStoryTexts,
  type PrintableAttachment,
  type SameMomentAccount,
  type StoryText,
} from './book-repository';
import { listPrintableStories } from './book-service';

export interface BookRequest {
  personId: string;
  options: BookOptions;
}

export interface SourceStory
  extends StorySummary, Pick<StoryText, 'sentences' | 'isRoughDraft' | 'promptText'> {
  attachments: PrintableAttachment[];
  sameMomentAccounts: SameMomentAccount[];
  qrUrl: string | null;
}

/** Everything that a book is typeset from. */
export interface BookSource {
  person: PersonRow;
  persons: Pick<PersonRow, 'id' | 'displayName' | 'birthYear' | 'deathYear'>[];
  familyName: string;
  stories: SourceStory[];
  places: AtlasPlace[];
  options: BookOptions;
  now: Date;
}

export async function loadBookSource(
  dependencies: ServerDependencies,
  run: Pick<ExportRun, 'exportId' | 'familyId'>,
  { personId, options }: BookRequest,
): Promise<BookSource> {
  const { database, clock } = dependencies;
  const { familyId } = run;
  const personKey = { familyId, personId };
  const stories = await listPrintableStories(database, personKey);
  const storyIds = stories.map(({ id }) => id);

  const texts = await listStoryTexts(database, storyIds);
  const playableIds = texts.filter((text) => text.hasPlaybackCopy).map((text) => text.storyId);
  const qrUrls = options.hasQrCodes
    ? await getOrCreateQrUrls(dependencies, run.exportId, playableIds)
    : new Map<string, string>();
  const textsByStoryId = new Map(texts.map((text) => [text.storyId, text]));
  const attachmentsByStoryId = groupBy(
    await listPrintableAttachments(database, familyId, storyIds),
    (attachment) => attachment.storyId,
  );
  const accountsByStoryId = groupBy(
    await listSameMomentAccounts(database, personKey),
    (account) => account.storyId,
  );

  return {
    person: await requirePersonRow(database, personKey),
    persons: await listPersonRows(database, familyId),
    familyName: await getFamilyName(database, familyId),
    stories: stories.flatMap((story) => {
      const text = textsByStoryId.get(story.id);
      if (!text) return [];
      return {
        ...story,
        ...text,
        attachments: attachmentsByStoryId.get(story.id) ?? [],
        sameMomentAccounts: accountsByStoryId.get(story.id) ?? [],
        qrUrl: qrUrls.get(story.id) ?? null,
      };
    }),
    places: (await getAtlas(database, personKey)).places,
    options,
    now: clock.getNow(),
  };
}
