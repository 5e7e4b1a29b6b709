import { routes } from '@oftentold/contracts';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { addPerson, createFamily, type TestFamily } from '../../../../test/account-fixtures';
import { uploadAttachment } from '../../../../test/attachment-fixtures';
import {
  countPdfImages,
  countPdfPages,
  listPdfFontNames,
  listPdfPageSizes,
  listPdfTitles,
  listPdfUrls,
  printBook,
} from '../../../../test/export-fixtures';
import { addStory, LISBON, type StoryFixture } from '../../../../test/story-fixtures';
import { useTestServer } from '../../../../test/use-test-server';
import { buildBookDocument } from './book-document';
import { loadBookSource } from './book-source';

const server = useTestServer();
let family: TestFamily;
let personId: string;

beforeEach(async () => {
  family = await createFamily(server);
  personId = await addPerson(server, family, { birthYear: 1940 });
});

function addToldStory(fixture: Partial<StoryFixture> = {}) {
  return addStory(server, family, { tellerPersonId: personId, ...fixture });
}

async function buildDocument({ hasRoughDraftText = true } = {}) {
  const run = { exportId: '', familyId: family.familyId };
  const options = { pageSize: 'a5', hasQrCodes: false, hasRoughDraftText } as const;
  return buildBookDocument(await loadBookSource(server.dependencies, run, { personId, options }));
}

async function listDocumentStories(options = {}) {
  return (await buildDocument(options)).chapters.flatMap((chapter) => chapter.stories);
}

describe('the PDF', () => {
  it.each([
    ['a5', '420x595'],
    ['6x9', '432x648'],
  ] as const)('has only pages of size %s', async (pageSize, expectedSize) => {
    await addToldStory();

    const pdf = await printBook(server, family, personId, { pageSize });

    expect(listPdfPageSizes(pdf)).toEqual([expectedSize]);
  });

  it('has a bookmark for every section and story', async () => {
    await addToldStory({ yearStart: 1962, places: [LISBON] });

    expect(listPdfTitles(await printBook(server, family, personId))).toEqual(
      expect.arrayContaining([
        'Contents',
        'The 1960s',
        'The summer trunk',
        'Places of a life',
        'Index',
      ]),
    );
  });

  it('prints Typst markup as text', async () => {
    const markup = '] #panic("x") *bold* $a$ <label> @ref';
    const mentionedId = await addPerson(server, family, { displayName: markup });
    await addToldStory({
      title: markup,
      promptText: markup,
      sentenceTexts: [markup],
      places: [{ ...LISBON, name: markup }],
      mentionedPersonIds: [mentionedId],
    });

    expect(listPdfTitles(await printBook(server, family, personId))).toContain(markup);
  });

  it('prints other scripts in the bundled fonts', async () => {
    await addToldStory({
      sentenceTexts: ['Łucja Ελένη Людмила فاطمة שרה लक्ष्मी สมศักดิ์ 王秀英 김민준'],
    });

    expect(listPdfFontNames(await printBook(server, family, personId)).sort()).toEqual([
      'GoogleSans',
      'IBMPlexMono',
      'Literata',
      'NotoNaskhArabic',
      'NotoSansHans',
      'NotoSansKR',
    ]);
  });

  it('holds no link unless QR codes are requested', async () => {
    await addToldStory({ audio: Buffer.from('audio') });

    expect(listPdfUrls(await printBook(server, family, personId))).toEqual([]);
  });

  it('prints an attached photo', async () => {
    const image = sharp({ create: { width: 60, height: 40, channels: 3, background: 'green' } });
    const bytes = await image.jpeg().toBuffer();
    await uploadAttachment(server, family, { storyId: await addToldStory(), bytes });
    await server.runJobs();

    expect(countPdfImages(await printBook(server, family, personId))).toBe(1);
  });

  async function attachPdf(storyId: string, bytes: Buffer) {
    await uploadAttachment(server, family, { storyId, bytes, contentType: 'application/pdf' });
    await server.runJobs();
  }

  it('prints each page of an attached PDF', async () => {
    const storyId = await addToldStory();
    const initialPageCount = countPdfPages(await printBook(server, family, personId));
    await attachPdf(
      storyId,
      NodeCompiler.create().pdf({ mainFileContent: 'One #pagebreak() Two' }),
    );

    expect(countPdfPages(await printBook(server, family, personId))).toBe(initialPageCount + 2);
  });

  it('prints the story when its attached PDF is damaged', async () => {
    await attachPdf(await addToldStory(), Buffer.from('%PDF-1.4 truncated'));

    expect(listPdfTitles(await printBook(server, family, personId))).toContain('The summer trunk');
  });
});

describe('the document', () => {
  it('orders chapters from before birth to stories told by others', async () => {
    const tellerPersonId = await addPerson(server, family, { displayName: 'Ben' });
    await addToldStory({ tellerPersonId, yearStart: 1950, mentionedPersonIds: [personId] });
    for (const yearStart of [null, 1962, 1915, 1935]) await addToldStory({ yearStart });

    expect((await buildDocument()).chapters).toMatchObject([
      { title: 'Before I was born', caption: null },
      { title: 'The 1960s', caption: 'age 20–29' },
      { title: 'Undated', caption: null },
      { title: 'Told by others', stories: [{ tellerName: 'Ben' }] },
    ]);
  });

  it('omits deleted and unfinished stories', async () => {
    await addToldStory({ title: 'Ready' });
    await addToldStory({ deletedAt: new Date() });
    await addToldStory({ status: 'processing' });

    expect(await listDocumentStories()).toMatchObject([{ title: 'Ready' }]);
  });

  it('omits only the text of rough drafts when hasRoughDraftText is false', async () => {
    await addToldStory({ yearStart: 1961, isRoughDraft: true });
    await addToldStory({ yearStart: 1962, sentenceTexts: ['Corrected.'] });

    expect(await listDocumentStories({ hasRoughDraftText: false })).toMatchObject([
      { textStatus: 'omitted', paragraphs: [] },
      { textStatus: 'final', paragraphs: [{ text: 'Corrected.' }] },
    ]);
  });

  it("notes a relative's account of the same moment", async () => {
    const tellerPersonId = await addPerson(server, family, { displayName: 'Ben' });
    await addToldStory({ yearStart: 1962, places: [LISBON] });
    await addToldStory({ tellerPersonId, title: 'The hill', yearStart: 1962, places: [LISBON] });
    await addToldStory({ tellerPersonId, title: 'Much later', yearStart: 1990, places: [LISBON] });

    expect(await listDocumentStories()).toMatchObject([
      { notes: [{ tellerName: 'Ben', title: 'The hill', storyId: null }] },
    ]);
  });

  it('sorts accented names among the others in the index', async () => {
    const mentionedPersonIds = await Promise.all(
      ['Zara', 'Élise', 'Ben'].map((displayName) => addPerson(server, family, { displayName })),
    );
    await addToldStory({ mentionedPersonIds });

    const { personIndex } = await buildDocument();

    expect(personIndex.map(({ name }) => name)).toEqual(['Ben', 'Élise', 'Zara']);
  });

  it('qualifies two places of the same name in the index', async () => {
    const lisbonMaine = { gazetteerId: '1', regionName: 'Maine', countryCode: 'US', lng: -70 };
    await addToldStory({ places: [LISBON, { ...LISBON, ...lisbonMaine }] });

    const { placeIndex } = await buildDocument();

    expect(placeIndex.map(({ qualifier }) => qualifier)).toEqual([
      'Portugal',
      'Maine, United States',
    ]);
  });
});

it('lists rough drafts in the print summary', async () => {
  await addToldStory({ title: 'Rough', isRoughDraft: true });
  await addToldStory({ title: 'Corrected' });
  const params = { familyId: family.familyId, personId };

  const summary = await family.owner.callRoute(routes.getPrintSummary, { params });

  expect(summary.roughDrafts).toMatchObject([{ title: 'Rough' }]);
});

it('counts told, mentioning and unfinished stories in the print summary', async () => {
  const tellerPersonId = await addPerson(server, family, { displayName: 'Ben' });
  await addToldStory();
  await addToldStory({ status: 'processing' });
  await addToldStory({ deletedAt: new Date() });
  await addToldStory({ tellerPersonId, mentionedPersonIds: [personId] });
  await addToldStory({ tellerPersonId });
  const params = { familyId: family.familyId, personId };

  const summary = await family.owner.callRoute(routes.getPrintSummary, { params });

  expect(summary).toMatchObject({ storyCount: 2, unfinishedStoryCount: 1 });
});
