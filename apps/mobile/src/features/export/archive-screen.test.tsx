import { ApiError } from '@oftentold/contracts';
import { screen } from '@testing-library/react-native';
import { finishExports, getExports } from '../../../test/in-memory-server/export-handlers';
import { addPerson, addStory } from '../../../test/in-memory-server/seed';
import { pressButton } from '../../../test/interactions';
import { createSignedInApp } from '../../../test/render-app';

function createAppWithStory() {
  const app = createSignedInApp({ role: 'member' });
  const teller = addPerson(app.state, app.familyId);
  addStory(app.state, app.familyId, { tellerPersonId: teller.id });
  return app;
}

async function startArchive() {
  const app = createAppWithStory();
  await app.launch('/export');
  await pressButton('Prepare the download');
  await screen.findByText('Waiting to start…');
  return app;
}

it('counts the persons and stories', async () => {
  await createAppWithStory().launch('/export');

  expect(await screen.findByText(/^1 person\s·\s1 story$/)).toBeOnTheScreen();
});

it("shares the finished archive under the family's name for a member without a plan", async () => {
  const app = await startArchive();
  finishExports(app.state);

  await pressButton('Save or share');

  await screen.findByRole('button', { name: 'Save or share', busy: false });
  expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/The Costas Oftentold\.zip$/),
    'application/zip',
  );
});

it('shows the running export after a restart', async () => {
  const app = await startArchive();
  getExports(app.state)[0].progressPercent = 40;

  await app.launch('/export');

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

it('retries a failed export', async () => {
  const app = await startArchive();
  finishExports(app.state, 'failed');

  await pressButton('Try again');

  expect(await screen.findByText('Waiting to start…')).toBeOnTheScreen();
});

it('replaces a finished archive with a new one', async () => {
  const app = await startArchive();
  finishExports(app.state);

  await pressButton('Prepare a new one');

  await screen.findByText('Waiting to start…');
  expect(getExports(app.state)).toMatchObject([{ status: 'processing' }]);
});

it('disables preparing while offline', async () => {
  const app = createAppWithStory();
  await app.launch('/export');
  await screen.findByRole('button', { name: 'Prepare the download' });

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Prepare the download' })).toBeDisabled();
});

it('loads on retry after an error', async () => {
  const app = createAppWithStory();
  const { listExports } = app.server.handlers;
  app.server.handlers.listExports = () => {
    throw new ApiError('internal_error', 'Simulated failure');
  };
  await app.launch('/export');
  await screen.findByRole('button', { name: 'Try again' });
  app.server.handlers.listExports = listExports;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Prepare the download' })).toBeOnTheScreen();
});

it('offers to add a person to an empty family', async () => {
  const app = createSignedInApp();
  await app.launch('/export');

  await pressButton('Add a person');

  expect(app.getPathname()).toBe('/person/new');
});
