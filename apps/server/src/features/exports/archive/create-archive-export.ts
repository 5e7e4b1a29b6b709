import type { Database } from '../../../infrastructure/database/database';
import { groupBy } from '../../../infrastructure/group-by';
import { listEffectiveRows, mergeYearRanges } from '../../atlas/residence-rules';
import { formatGedcom } from '../../gedcom/gedcom-writer';
import type { ExportRun, ExportWriter } from '../export-writer';
import { classifyReadError } from '../stale-snapshot';
import { getStoryTitle } from '../story-labels';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  type ArchiveDocument,
  archiveDocumentSchema,
  type ArchivePerson,
  type ArchiveStory,
} from './archive-document';
import { type FamilySnapshot, readFamilySnapshot } from './archive-repository';
import { createDirectoryAllocator } from './directory-names';
import { createEntryWriter, type EntryWriter } from './entry-writer';
import { renderIndexPage } from './page/index-page';
import { readFontFiles } from './page/page-fonts';
import { createStoryWriter } from './story-writer';
import { streamZip } from './zip-stream';

function listResidences({ residences }: FamilySnapshot): ArchiveDocument['residences'] {
  const rowGroups = groupBy(residences, ({ personId, placeId }) => `${personId}:${placeId}`);
  return [...rowGroups.values()].flatMap((rows) => {
    const years = mergeYearRanges(listEffectiveRows(rows));
    return years && rows[0] ? [{ ...rows[0], ...years }] : [];
  });
}

/** Adds one directory per person, with one subdirectory per story that they told. */
async function addBooks(
  snapshot: FamilySnapshot,
  writer: EntryWriter,
): Promise<Pick<ArchiveDocument, 'persons' | 'stories'>> {
  const addStory = createStoryWriter(snapshot, writer);
  const allocateDirectory = createDirectoryAllocator();
  const storiesByTellerId = groupBy(snapshot.stories, (story) => story.tellerPersonId);
  const persons: ArchivePerson[] = [];
  const stories: ArchiveStory[] = [];

  for (const person of snapshot.persons) {
    const toldStories = storiesByTellerId.get(person.id) ?? [];
    if (toldStories.length === 0 && !person.photo) {
      persons.push({ ...person, photoPath: null });
      continue;
    }
    const directory = allocateDirectory('books', person.displayName);
    const photoPath = person.photo && (await writer.addCopy(`${directory}/portrait`, person.photo));
    persons.push({ ...person, photoPath });
    for (const story of toldStories) {
      const name = `${story.yearStart ?? ''} ${getStoryTitle(story)}`;
      stories.push(await addStory(story, allocateDirectory(directory, name)));
    }
  }
  return { persons, stories };
}

/** Media makes up nearly all of an archive, so its size is the measure of progress. */
async function* trackProgress(
  content: AsyncIterable<Uint8Array>,
  { files }: FamilySnapshot,
  { reportProgress }: ExportRun,
): AsyncIterable<Uint8Array> {
  const expectedBytes = files.reduce((sum, file) => sum + file.sizeBytes, 1);
  let writtenBytes = 0;
  for await (const chunk of content) {
    writtenBytes += chunk.length;
    reportProgress(Math.min(1, writtenBytes / expectedBytes));
    yield chunk;
  }
}

async function* detectDeletedFiles(
  content: AsyncIterable<Uint8Array>,
  database: Database,
  { files, persons }: FamilySnapshot,
): AsyncIterable<Uint8Array> {
  try {
    yield* content;
  } catch (error) {
    const photos = persons.flatMap((person) => person.photo ?? []);
    const fileIds = [...files, ...photos].map((file) => file.id);
    throw await classifyReadError(database, fileIds, error);
  }
}

/** Writes the archive that docs/export-format.md describes. */
export const createArchiveExport: ExportWriter = async (dependencies, run) => {
  const createdAt = dependencies.clock.getNow();
  const snapshot = await readFamilySnapshot(dependencies.database, run.familyId);

  const content = streamZip(createdAt, async (addEntry) => {
    const writer = createEntryWriter(dependencies, addEntry);
    const document = archiveDocumentSchema.parse({
      format: ARCHIVE_FORMAT,
      version: ARCHIVE_VERSION,
      createdAt: createdAt.toISOString(),
      family: snapshot.family,
      relations: snapshot.relations,
      places: snapshot.places,
      residences: listResidences(snapshot),
      ...(await addBooks(snapshot, writer)),
    } satisfies ArchiveDocument);

    await writer.addText('family.json', `${JSON.stringify(document, null, 2)}\n`);
    await writer.addText('family.ged', formatGedcom(document.persons, document.relations));
    await writer.addText('index.html', renderIndexPage(document));
    for (const { path, bytes } of await readFontFiles()) await writer.addText(path, [bytes]);
  });
  return trackProgress(detectDeletedFiles(content, dependencies.database, snapshot), snapshot, run);
};
