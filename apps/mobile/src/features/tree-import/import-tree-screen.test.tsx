import { ApiError, MAX_GEDCOM_BYTES } from '@oftentold/contracts';
import { screen } from '@testing-library/react-native';
import { CYCLIC_GEDCOM, FAMILY_GEDCOM } from '../../../../server/test/gedcom-fixtures';
import { pressButton } from '../../../test/interactions';
import { createSignedInApp, type SignedInApp } from '../../../test/render-app';
import type { PickedFile } from '../../infrastructure/platform/attachment-services';

async function openImport() {
  const app = createSignedInApp();
  await app.launch('/import-tree');
  return app;
}

async function chooseFile({ services }: SignedInApp, text: string, fields?: Partial<PickedFile>) {
  const bytes = new Uint8Array(Buffer.from(text));
  const file = services.createPickedFile({ name: 'costa.ged', sizeBytes: bytes.length, ...fields });
  services.fileStore.temporaryFiles.set(file.uri, bytes);
  services.filePickers.pickDocuments.mockResolvedValueOnce([file]);
  await pressButton(/^Choose (a|another) file$/);
}

it('previews the names and counts before it adds anyone', async () => {
  const app = await openImport();

  await chooseFile(app, FAMILY_GEDCOM);

  expect(await screen.findByRole('heading', { name: '3 people' })).toBeOnTheScreen();
  expect(screen.getByText('Åse Søndergård')).toBeOnTheScreen();
  expect(app.state.persons).toEqual([]);
});

it('imports the file and opens the tree with its persons', async () => {
  const app = await openImport();
  await chooseFile(app, FAMILY_GEDCOM);

  await pressButton('Add 3 people');
  expect(await screen.findByRole('heading', { name: '3 people added' })).toBeOnTheScreen();
  await pressButton('Open the tree');

  expect(await screen.findByText('3 people')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

it('offers no import for a file that adds nothing', async () => {
  const app = await openImport();
  await chooseFile(app, FAMILY_GEDCOM);
  await pressButton('Add 3 people');
  await screen.findByRole('heading', { name: '3 people added' });
  await app.launch('/import-tree');

  await chooseFile(app, FAMILY_GEDCOM);

  expect(await screen.findByText(/There is nothing to add/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

it('reports the relations that it would skip', async () => {
  await chooseFile(await openImport(), CYCLIC_GEDCOM);

  expect(await screen.findByText(/^1 family link is left out/)).toBeOnTheScreen();
});

it('refuses a file over MAX_GEDCOM_BYTES without a request', async () => {
  const app = await openImport();
  app.server.handlers.previewGedcomImport = jest.fn();

  await chooseFile(app, FAMILY_GEDCOM, { sizeBytes: MAX_GEDCOM_BYTES + 1 });

  expect(await screen.findByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(app.server.handlers.previewGedcomImport).not.toHaveBeenCalled();
});

it.each([
  ['gedcom_wrong_file_type', /isn’t a GEDCOM file/],
  ['gedcom_encoding_invalid', /choose UTF-8/],
  ['gedcom_truncated', /end of the file is missing/],
  ['gedcom_malformed', /file is damaged/],
  ['gedcom_without_persons', /no people in this file/],
  ['gedcom_too_many_persons', /more than 10,000 people/],
  ['limit_exceeded', /can hold 20,000 people/],
] as const)('explains %s and offers no retry', async (code, expectedText) => {
  const app = await openImport();
  app.server.handlers.previewGedcomImport = () => {
    throw new ApiError(code, 'Refused by the test');
  };

  await chooseFile(app, FAMILY_GEDCOM);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

it('explains a file that the phone cannot read', async () => {
  const app = await openImport();
  jest.spyOn(app.services.fileStore, 'readBytes').mockRejectedValueOnce(new Error('EIO'));

  await chooseFile(app, FAMILY_GEDCOM);

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t open the file/);
});

it('retries the preview of the same file after a server error', async () => {
  const app = await openImport();
  app.server.handlers.previewGedcomImport = jest
    .fn(app.server.handlers.previewGedcomImport)
    .mockRejectedValueOnce(new ApiError('service_unavailable', 'Refused by the test'));
  await chooseFile(app, FAMILY_GEDCOM);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: '3 people' })).toBeOnTheScreen();
});

it('keeps the preview when the import request fails', async () => {
  const app = await openImport();
  await chooseFile(app, FAMILY_GEDCOM);
  await screen.findByRole('heading', { name: '3 people' });
  await app.setOnline(false);

  await pressButton('Add 3 people');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The import didn’t finish/);
  expect(screen.getByRole('button', { name: 'Add 3 people' })).toBeEnabled();
});

it('keeps the preview when the picker is cancelled', async () => {
  const app = await openImport();
  await chooseFile(app, FAMILY_GEDCOM);
  await screen.findByRole('heading', { name: '3 people' });
  app.services.filePickers.pickDocuments.mockResolvedValueOnce([]);

  await pressButton('Choose another file');

  expect(screen.getByRole('heading', { name: '3 people' })).toBeOnTheScreen();
});

it('leaves no copy of the file on the phone', async () => {
  const app = await openImport();

  await chooseFile(app, FAMILY_GEDCOM);
  await screen.findByRole('heading', { name: '3 people' });

  expect(await app.services.fileStore.listEntries('tree-import')).toEqual([]);
});

it('disables the picker while offline', async () => {
  const app = await openImport();
  const button = await screen.findByRole('button', { name: 'Choose a file' });

  await app.setOnline(false);

  expect(button).toBeDisabled();
});
