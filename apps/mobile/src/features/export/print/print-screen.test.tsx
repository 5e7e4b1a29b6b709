import { ApiError } from '@oftentold/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import {
  finishExports,
  getExports,
  getQrLinks,
} from '../../../../test/in-memory-server/export-handlers';
import { addPerson, addStory } from '../../../../test/in-memory-server/seed';
import type { StoredStory } from '../../../../test/in-memory-server/state';
import { pressButton } from '../../../../test/interactions';
import { createSignedInApp } from '../../../../test/render-app';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setRegion(regionCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
}

beforeEach(() => setRegion('PT'));

async function openPrintScreen(storyFields: Partial<StoredStory>[] = [{}]) {
  const app = createSignedInApp();
  const person = addPerson(app.state, app.familyId, { displayName: 'Ada Costa' });
  const stories = storyFields.map((fields) =>
    addStory(app.state, app.familyId, { tellerPersonId: person.id, ...fields }),
  );
  await app.launch(`/print/${person.id}`);
  return { ...app, stories };
}

type PrintApp = Awaited<ReturnType<typeof openPrintScreen>>;

async function createBook(app: PrintApp, status: 'ready' | 'failed' = 'ready') {
  await pressButton('Make the PDF');
  await screen.findByRole('progressbar');
  finishExports(app.state, status);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

it('requests an A5 book without QR codes by default', async () => {
  const app = await openPrintScreen();

  await pressButton('Make the PDF');

  expect(getExports(app.state)).toMatchObject([
    { bookOptions: { pageSize: 'a5', hasRoughDraftText: true, hasQrCodes: false } },
  ]);
});

it('selects 6 × 9 inches by default in the United States', async () => {
  setRegion('US');

  await openPrintScreen();

  expect(await screen.findByRole('radio', { name: /6 × 9 inches/ })).toBeChecked();
});

it('requests the selected options', async () => {
  const app = await openPrintScreen([{ isRoughDraft: true }]);
  await pressButton(/6 × 9 inches/, 'radio');
  await pressButton('Leave out uncorrected words', 'switch');
  await pressButton('Add QR codes', 'switch');

  await pressButton('Make the PDF');

  expect(getExports(app.state)).toMatchObject([
    { bookOptions: { pageSize: '6x9', hasRoughDraftText: false, hasQrCodes: true } },
  ]);
});

it('opens a rough draft from the expanded list', async () => {
  const titles = ['First', 'Second', 'Third', 'Fourth'];
  const app = await openPrintScreen(titles.map((title) => ({ title, isRoughDraft: true })));
  await pressButton('Show all 4');

  await pressButton(/Fourth/);

  expect(app.getPathname()).toBe(`/story/${app.stories[3].id}`);
});

it('reports that an unfinished story is omitted', async () => {
  await openPrintScreen([{}, { status: 'processing' }]);

  expect(await screen.findByText(/1 story is still being written down/)).toBeOnTheScreen();
});

it('offers to record when the book has no story', async () => {
  await openPrintScreen([]);

  expect(await screen.findByRole('button', { name: 'Record a story' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Make the PDF' })).toBeNull();
});

it("shares the finished PDF under the person's name", async () => {
  const app = await openPrintScreen();
  await createBook(app);

  await pressButton('Save or share');

  await waitFor(() =>
    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/Ada Costa\.pdf$/),
      'application/pdf',
    ),
  );
});

it('shares a downloaded PDF again while offline', async () => {
  const app = await openPrintScreen();
  await createBook(app);
  await pressButton('Save or share');
  await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(1));
  await act(async () => app.setOnline(false));

  await pressButton('Save or share');

  await waitFor(() => expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(2));
});

it('reports that sizeBytes exceeds the free storage', async () => {
  const app = await openPrintScreen();
  app.services.fileStore.getFreeBytes = async () => 1;
  await createBook(app);

  await pressButton('Save or share');

  expect(await screen.findByText(/doesn’t have enough free space/)).toBeOnTheScreen();
});

it('cancels a book that is processing', async () => {
  const app = await openPrintScreen();
  await pressButton('Make the PDF');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Make the PDF' })).toBeOnTheScreen();
  expect(getExports(app.state)).toEqual([]);
});

it('retries a failed export', async () => {
  const app = await openPrintScreen();
  await createBook(app, 'failed');

  await pressButton('Try again');

  expect(getExports(app.state)).toMatchObject([{ status: 'processing' }]);
});

it('explains the limit on concurrent exports', async () => {
  const app = await openPrintScreen();
  app.server.handlers.createBookExport = () => {
    throw new ApiError('too_many_exports', 'Limit reached');
  };

  await pressButton('Make the PDF');

  expect(await screen.findByText(/2 things at a time/)).toBeOnTheScreen();
});

it('revokes the printed QR codes after a confirmation', async () => {
  const app = await openPrintScreen();
  await pressButton('Add QR codes', 'switch');
  await createBook(app);
  await pressButton(/Switch off printed codes/);

  await pressButton('Switch off');

  expect(await screen.findByText('The printed codes no longer play.')).toBeOnTheScreen();
  expect(getQrLinks(app.state)).toEqual([]);
});
