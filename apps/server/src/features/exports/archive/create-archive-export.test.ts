import { routes } from '@oftentold/contracts';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { addMember, addPerson, createFamily } from '../../../../test/account-fixtures';
import { downloadArchive, type TestArchive } from '../../../../test/archive-fixtures';
import { uploadAttachment } from '../../../../test/attachment-fixtures';
import { listOwnExports } from '../../../../test/export-fixtures';
import { readFixture } from '../../../../test/media-fixtures';
import { uploadStory } from '../../../../test/pipeline-fixtures';
import { addStory, LISBON, PORTO } from '../../../../test/story-fixtures';
import { useTestServer } from '../../../../test/use-test-server';
import { parseGedcomTree } from '../../gedcom/gedcom-tree';

const server = useTestServer();

const AUDIO = readFixture('audio/tone.aac');
const LATITUDE = '+38.7251';

async function createTeller(displayName = 'Ada Costa') {
  const family = await createFamily(server, { name: 'The Costas' });
  const tellerPersonId = await addPerson(server, family, { displayName, birthYear: 1940 });
  return { family, tellerPersonId };
}

function listPathsContaining({ files }: TestArchive, text: string) {
  return [...files]
    .filter(([path, content]) => path.includes(text) || content.includes(text))
    .map(([path]) => path);
}

describe('the files', () => {
  it('are laid out by teller and story', async () => {
    const { family, tellerPersonId } = await createTeller();
    const story = { tellerPersonId, title: 'The trunk', yearStart: 1962, audio: AUDIO };
    const storyId = await addStory(server, family, story);
    await uploadAttachment(server, family, {
      storyId,
      bytes: readFixture('images/red-corner.heic'),
    });
    await uploadAttachment(server, family, {
      storyId,
      kind: 'letter',
      bytes: Buffer.from('%PDF-1.4'),
    });
    await server.runJobs();

    const { files } = await downloadArchive(server, family);

    expect([...files.keys()].filter((path) => !path.startsWith('fonts/'))).toEqual([
      'books/Ada Costa/1962 The trunk/story.m4a',
      'books/Ada Costa/1962 The trunk/original-1.m4a',
      'books/Ada Costa/1962 The trunk/transcript.txt',
      'books/Ada Costa/1962 The trunk/transcript.vtt',
      'books/Ada Costa/1962 The trunk/photo-1-original.heic',
      'books/Ada Costa/1962 The trunk/photo-1.jpg',
      'books/Ada Costa/1962 The trunk/letter-2-original.pdf',
      'family.json',
      'family.ged',
      'index.html',
    ]);
  });

  it('hold every segment of a recording byte for byte', async () => {
    const segments = [AUDIO, Buffer.concat([AUDIO, AUDIO])];
    const { family } = await uploadStory(server, { files: segments, durationSec: 6 });
    await server.runJobs();

    const { document, files } = await downloadArchive(server, family);

    expect(document.stories[0]?.originalPaths.map((path) => files.get(path))).toEqual(segments);
  });

  it('hold the originals of a story that could not be processed', async () => {
    const damagedAudio = Buffer.from('no decoder reads this');
    const { family } = await uploadStory(server, { files: [damagedAudio] });
    await server.runJobs();

    const { document, files } = await downloadArchive(server, family);

    expect(document.stories).toMatchObject([{ playbackPath: null, textPath: null }]);
    expect(files.get(document.stories[0]!.originalPaths[0]!)).toEqual(damagedAudio);
  });

  it('hold the transcript as text under its title and details', async () => {
    const { family, tellerPersonId } = await createTeller();
    const sentenceTexts = ['We came down.', 'It rained.'];
    const story = { title: 'The trunk', yearStart: 1962, places: [LISBON], sentenceTexts };
    await addStory(server, family, { tellerPersonId, ...story });

    const { document, readText } = await downloadArchive(server, family);

    expect(readText(document.stories[0]!.textPath!)).toBe(
      'The trunk\nTold by Ada Costa · 1962 · Lisbon\n\nWe came down. It rained.\n',
    );
  });

  it('hold the tree as GEDCOM', async () => {
    const { family } = await createTeller('Åse Søndergård');

    const { files } = await downloadArchive(server, family);

    expect(parseGedcomTree(files.get('family.ged')!, 2026).persons).toMatchObject([
      { displayName: 'Åse Søndergård', birthYear: 1940 },
    ]);
  });

  it('are written for a family without persons', async () => {
    const { readText } = await downloadArchive(server, await createFamily(server));

    expect(readText('index.html')).toContain('No stories have been told yet');
  });
});

describe('family.json', () => {
  it('links a story to its places, persons and accounts of the same moment', async () => {
    const { family, tellerPersonId } = await createTeller();
    const benId = await addPerson(server, family, { displayName: 'Ben' });
    const moment = { yearStart: 1962, places: [LISBON] };
    await addStory(server, family, { ...moment, tellerPersonId, mentionedPersonIds: [benId] });
    const linkedStoryId = await addStory(server, family, { ...moment, tellerPersonId: benId });

    const { document } = await downloadArchive(server, family);

    expect(document).toMatchObject({ version: 1, places: [{ name: 'Lisbon' }] });
    expect(document.stories[0]).toMatchObject({
      placeIds: [document.places[0]?.id],
      persons: [{ personId: benId, role: 'mentioned' }],
      sameMomentStoryIds: [linkedStoryId],
    });
  });

  it("lists a person's years of residence", async () => {
    const { family, tellerPersonId: personId } = await createTeller();
    await addStory(server, family, { tellerPersonId: personId, places: [PORTO] });
    const { id: placeId } = await server.database
      .selectFrom('places')
      .select('id')
      .where('familyId', '=', family.familyId)
      .executeTakeFirstOrThrow();
    const residence = { personId, placeId, yearFrom: 1940, yearTo: 1962 };
    await server.database.insertInto('personPlaces').values(residence).execute();

    expect((await downloadArchive(server, family)).document.residences).toEqual([residence]);
  });
});

describe('private data', () => {
  it('omits e-mail addresses, user ids and invite codes', async () => {
    const { family, tellerPersonId } = await createTeller();
    const member = await addMember(server, family);
    await addPerson(server, family, { linkedUserId: member.userId, createdBy: member.userId });
    await addStory(server, family, { tellerPersonId, audio: AUDIO });
    const params = { familyId: family.familyId };
    const invite = await family.owner.callRoute(routes.createInvite, { params, body: {} });

    const archive = await downloadArchive(server, family);

    const privateTexts = ['@example.com', family.owner.userId, member.userId, invite.code];
    expect(privateTexts.flatMap((text) => listPathsContaining(archive, text))).toEqual([]);
  });

  it('omits a deleted story with its media, attachments and places', async () => {
    const { family, tellerPersonId } = await createTeller();
    const canary = 'Zanzibar';
    const storyId = await addStory(server, family, {
      tellerPersonId,
      title: canary,
      sentenceTexts: [canary],
      places: [{ ...PORTO, name: canary }],
      audio: Buffer.from(canary),
    });
    await uploadAttachment(server, family, { storyId, bytes: Buffer.from(`%PDF-${canary}`) });
    await server.runJobs();
    const params = { familyId: family.familyId, storyId };
    await family.owner.callRoute(routes.deleteStory, { params });

    expect(listPathsContaining(await downloadArchive(server, family), canary)).toEqual([]);
  });

  it("omits another family's data", async () => {
    const other = await createTeller('Zanzibar');
    const story = { tellerPersonId: other.tellerPersonId, audio: Buffer.from('Zanzibar') };
    await addStory(server, other.family, story);

    const archive = await downloadArchive(server, (await createTeller()).family);

    expect(listPathsContaining(archive, 'Zanzibar')).toEqual([]);
  });

  it('omits the GPS position of a video and of a photo', async () => {
    const { family, storyId } = await uploadStory(server, {
      plan: 'legacy',
      files: [readFixture('location/user-data.mov')],
      contentType: 'video/quicktime',
    });
    const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .withExif({ IFD3: { GPSMapDatum: LATITUDE } })
      .jpeg()
      .toBuffer();
    await uploadAttachment(server, family, { storyId, bytes: photo });
    await server.runJobs();

    const archive = await downloadArchive(server, family);

    expect([...archive.files.keys()].filter((path) => path.includes('original'))).toHaveLength(2);
    expect(listPathsContaining(archive, LATITUDE)).toEqual([]);
  });
});

it('fails the export when a stored object is missing', async () => {
  const { family, getStory } = await uploadStory(server);
  await server.runJobs();
  await server.dependencies.storage.deleteObject((await getStory()).media.files[0]!.id);

  await family.owner.callRoute(routes.createArchiveExport, {
    params: { familyId: family.familyId },
  });
  await server.runJobs();

  expect(await listOwnExports(family)).toMatchObject([{ status: 'failed', file: null }]);
});

it('is written again when an attachment is deleted during the export', async () => {
  const { family, tellerPersonId } = await createTeller();
  const storyId = await addStory(server, family, { tellerPersonId, audio: AUDIO });
  await uploadAttachment(server, family, { storyId, bytes: Buffer.from('%PDF-1.4') });
  await server.runJobs();
  const { storage } = server.dependencies;
  const readObject = storage.readObject.bind(storage);
  vi.spyOn(storage, 'readObject').mockImplementationOnce(async (key) => {
    const [original] = await server.database
      .deleteFrom('mediaFiles')
      .where('familyId', '=', family.familyId)
      .where('role', '=', 'attachment_original')
      .returning('id')
      .execute();
    await server.database.deleteFrom('attachments').where('storyId', '=', storyId).execute();
    await storage.deleteObject(original.id);
    return readObject(key);
  });
  const params = { familyId: family.familyId };
  await family.owner.callRoute(routes.createArchiveExport, { params });

  await server.runJobs();
  await server.skipJobDelays();
  await server.runJobs();

  expect(await listOwnExports(family)).toMatchObject([{ status: 'ready' }]);
});
