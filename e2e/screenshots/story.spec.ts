import { routes } from '@oftentold/contracts';
import { readFixture } from '../../apps/server/test/media-fixtures';
import { addStory, LISBON, type StoryFixture } from '../../apps/server/test/story-fixtures';
import { uploadRecording } from '../../apps/server/test/upload-fixtures';
import { createPhotoFile, pickFile } from '../support/attachments';
import {
  createBookFixture,
  pressButton,
  TRUNK_SENTENCES,
  TRUNK_TITLE,
} from '../support/book-fixtures';
import { expect, test } from '../support/fixtures';

test('an audio story and its links', async ({ page, phone, backend, capture }) => {
  const { family, storyId, benId, addSameMomentStory } = await createBookFixture(backend);
  await addSameMomentStory();
  await addStory(backend, family, {
    tellerPersonId: benId,
    yearStart: 1974,
    places: [LISBON],
    sentenceTexts: ['There were carnations in every rifle on the avenue.'],
  });
  await phone.signIn(family.owner, `/story/${storyId}`);
  await page.getByText(TRUNK_SENTENCES[0]!).click();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:0[5-9]/,
  );
  await pressButton(page, 'Pause');
  await capture('story/audio', { isMainScreen: true });

  await page.getByRole('button', { name: 'Ask Ben for their version' }).scrollIntoViewIfNeeded();
  await capture('story/ask-for-version');
  await pressButton(page, 'More');
  await capture('story/menu');
  await pressButton(page, 'Cancel');
  await pressButton(page, /Tomás 1962/);
  await expect(page.getByText('Nobody was allowed to touch it.')).toBeVisible();
  await capture('story/side-by-side', { isMainScreen: true });

  await page.goto(`/story/${storyId}/links`);
  await expect(page.getByRole('heading', { name: 'Also in Lisbon' })).toBeVisible();
  await capture('story/related');
});

test('a photo that is attached to a long story', async ({ page, phone, backend, capture }) => {
  const sentenceTexts = Array.from({ length: 20 }, () => TRUNK_SENTENCES).flat();
  const { family, storyId } = await createBookFixture(backend, { sentenceTexts });
  await phone.signIn(family.owner, `/story/${storyId}`);
  await pressButton(page, 'Attach a photo or letter');
  await pickFile(page, 'Photo library', await createPhotoFile());
  await pressButton(page, 'Add to story');

  await expect(page.getByRole('button', { name: 'Photo', exact: true })).toBeInViewport({
    ratio: 0.9,
  });
  await capture('story/attached');
});

test('a video story', async ({ page, phone, backend, capture }) => {
  const { family, adaId } = await createBookFixture(backend);
  const storyId = await uploadRecording(backend, family, {
    tellerPersonId: adaId,
    title: 'Showing the sewing machine',
    files: [readFixture('video/h264.mp4')],
    contentType: 'video/mp4',
    durationSec: 2,
  });
  await phone.signIn(family.owner, `/story/${storyId}`);
  await expect(page.getByRole('button', { name: /^Date/ })).toBeVisible();
  await capture('story/video', { isMainScreen: true });

  await pressButton(page, 'Full screen');
  await expect(page.getByRole('button', { name: 'Leave full screen' })).toBeVisible();
  await capture('story/video-full-screen');
});

test('story states', async ({ page, phone, backend, capture }) => {
  const { family, benId, tomasId, addAdaStory } = await createBookFixture(backend);
  const unfiled = { title: '', sentenceTexts: [] };
  const states: Record<string, Partial<StoryFixture>> = {
    uploading: { ...unfiled, status: 'uploading' },
    processing: { ...unfiled, status: 'processing', progressPercent: 60 },
    failed: { ...unfiled, status: 'failed', failureCode: 'transcription_failed' },
    'no-speech': unfiled,
    'rough-draft': { isRoughDraft: true, yearStart: 1952, isDateApproximate: true },
    'undated-with-suggestions': {
      promptText: 'Who taught you to sew?',
      sentenceTexts: ['It was Dona Amélia, who lived above Zé and his pigeons.'],
      personSuggestions: JSON.stringify([
        { name: 'Amélia', candidatePersonIds: [] },
        { name: 'Zé', candidatePersonIds: [benId, tomasId] },
      ]),
    },
  };
  await phone.signIn(family.owner, `/story/${crypto.randomUUID()}`);
  await expect(page.getByText('This story is not here')).toBeVisible();
  await capture('story/not-found');

  for (const [name, fields] of Object.entries(states)) {
    const storyId = await addAdaStory({ title: TRUNK_TITLE, ...fields });
    if (fields.status) {
      await backend.database
        .updateTable('stories')
        .set({ revisionId: null })
        .where('id', '=', storyId)
        .execute();
    }
    await page.goto(`/story/${storyId}`);
    await expect(page.getByText(/Told by Ada/)).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await capture(`story/${name}`);
  }
});

test('a story that is loading, fails, and is offline', async ({
  page,
  phone,
  backend,
  capture,
}) => {
  const { family, storyId } = await createBookFixture(backend);
  await page.route(`**/stories/${storyId}`, () => {});
  await phone.signIn(family.owner, `/story/${storyId}`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await capture('story/loading');

  await page.route(`**/stories/${storyId}`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('story/error');

  await page.unroute(`**/stories/${storyId}`);
  await page.reload();
  await expect(page.getByText(TRUNK_TITLE)).toBeVisible();
  await phone.setOffline(true);
  await pressButton(page, 'Play');
  await expect(page.getByText(/not downloaded/)).toBeVisible();
  await capture('story/offline');
});

test('correcting the details', async ({ page, phone, backend, capture }) => {
  const { family, storyId } = await createBookFixture(backend);
  await phone.signIn(family.owner, `/story/${storyId}`);
  await pressButton(page, 'Correct this story');
  await capture('story/edit-menu');
  await pressButton(page, 'Title');
  await capture('story/edit-title');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Place: Lisbon');
  await capture('story/edit-places');
  await page.getByLabel('Add a town, region or country').fill('Lis');
  await expect(page.getByRole('button', { name: /^Lisbon/ }).first()).toBeVisible();
  await capture('story/edit-places-search');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Person: Ben');
  await capture('story/edit-people', { isMainScreen: true });
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Date: 1962');
  await capture('story/edit-date', { isMainScreen: true });

  await family.owner.callRoute(routes.updateStory, {
    params: { familyId: family.familyId, storyId },
    body: { version: 1, date: { yearStart: 1963, yearEnd: 1963 } },
  });
  await page.getByLabel('Year', { exact: true }).fill('1965');
  await pressButton(page, 'Save');
  await expect(page.getByText(/It now says/)).toBeVisible();
  await capture('story/edit-conflict');
});

test('correcting the transcript', async ({ page, phone, backend, capture }) => {
  const sentenceTexts = TRUNK_SENTENCES.map((text) => text.replace('Ben', 'Bem'));
  const { family, storyId, addAdaStory } = await createBookFixture(backend, {
    sentenceTexts,
    splitSentenceIndexes: [2],
  });
  await addAdaStory({ title: 'The night ferry', sentenceTexts: ['Bem was sick the whole way.'] });
  const params = { familyId: family.familyId, storyId };
  await phone.signIn(family.owner, `/story/${storyId}`);
  await pressButton(page, 'See where to split');
  await expect(page.getByRole('button', { name: /Split here/ })).toBeVisible();
  await capture('story/split');

  await page.goto(`/story/${storyId}/transcript`);
  await pressButton(page, /Bem carried/);
  await page.getByLabel('Words at 0:05').fill(TRUNK_SENTENCES[1]!);
  await capture('story/edit-transcript', { isMainScreen: true });

  const { revisionId, sentences } = await family.owner.callRoute(routes.getStory, { params });
  sentences[1]!.text = 'Bem carried the trunk all the way up the street.';
  await family.owner.callRoute(routes.updateTranscript, {
    params,
    body: { baseRevisionId: revisionId, sentences },
  });
  await pressButton(page, 'Save');
  await expect(page.getByText(/They wrote/)).toBeVisible();
  await capture('story/transcript-conflict');
  await pressButton(page, 'Save');
  await expect(page.getByText('The night ferry')).toBeVisible();
  await capture('story/name-correction');

  await page.goto(`/story/${storyId}/revisions`);
  await expect(page.getByText('Current')).toBeVisible();
  await capture('story/revisions');
  await pressButton(page, /Written down automatically/);
  await expect(page.getByRole('button', { name: 'Restore this version' })).toBeVisible();
  await capture('story/revision');
});

test('recently deleted', async ({ page, phone, backend, capture }) => {
  const { family, storyId } = await createBookFixture(backend);
  await phone.signIn(family.owner, '/deleted');
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await capture('deleted/empty');

  await family.owner.callRoute(routes.deleteStory, {
    params: { familyId: family.familyId, storyId },
  });
  await page.reload();
  await expect(page.getByText(TRUNK_TITLE)).toBeVisible();
  await capture('deleted/stories', { isMainScreen: true });
});
