import { ApiError, MAX_PERSON_PHOTO_BYTES } from '@oftentold/contracts';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createSyntheticTree } from '../../../../server/test/synthetic-tree';
import { getPersonClaims } from '../../../test/in-memory-server/person-handlers';
import { addPerson, addRelation, addStory } from '../../../test/in-memory-server/seed';
import { createSignedInApp, type SignedInApp } from '../../../test/render-app';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveAndReturn(app: SignedInApp) {
  await pressButton('Save');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
}

function createAppWithAda(options?: Parameters<typeof createSignedInApp>[0]) {
  const app = createSignedInApp(options);
  const ada = addPerson(app.state, app.familyId, { displayName: 'Ada', birthYear: 1940 });
  return { app, ada, editPath: `/person/${ada.id}/edit` };
}

describe('Tree screen', () => {
  it('links the user to the person added from the empty state', async () => {
    const app = createSignedInApp();
    await app.launch();

    await pressButton('Add myself');
    await typeText('Name', 'Clara');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Clara, No stories yet, you' })).toBeVisible();
  });

  it('opens the book of a pressed node', async () => {
    const { app, ada } = createAppWithAda();
    addStory(app.state, app.familyId, { tellerPersonId: ada.id });
    await app.launch();

    await pressButton('Ada, born 1940, 1 story');

    expect(app.getPathname()).toBe(`/book/${ada.id}`);
  });

  it('mounts only the nodes near the viewport', async () => {
    const app = createSignedInApp();
    const { persons, relations } = createSyntheticTree(300, () => randomUUID());
    persons.forEach((person) => addPerson(app.state, app.familyId, person));
    relations.forEach((relation) => addRelation(app.state, app.familyId, relation));
    await app.launch();

    const nodes = await screen.findAllByLabelText(/^Ada, born/);

    expect(nodes.length).toBeLessThan(60);
  });

  it('finds a person in the list by an alias without its accents', async () => {
    const { app } = createAppWithAda();
    addPerson(app.state, app.familyId, { displayName: 'Rosa', aliases: ['Mamã'] });
    await app.launch();

    await pressButton('Show as a list');
    await typeText('Find a person', 'mama');

    expect(await screen.findByRole('button', { name: 'Show Rosa in the tree' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Show Ada in the tree' })).toBeNull();
  });

  it('shows the stored tree after a restart without a network', async () => {
    const { app } = createAppWithAda();
    await app.launch();
    await screen.findByRole('button', { name: /^Ada/ });

    await app.setOnline(false);
    await app.launch();

    expect(await screen.findByRole('button', { name: /^Ada/ })).toBeVisible();
  });

  it('loads the tree on retry after a failure', async () => {
    const { app } = createAppWithAda();
    const { getTree } = app.server.handlers;
    app.server.handlers.getTree = () =>
      Promise.reject(new ApiError('rate_limited', 'Test failure'));
    await app.launch();
    await screen.findByText('This didn’t load');

    app.server.handlers.getTree = getTree;
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Ada/ })).toBeVisible();
  });

  it('links the claimant when the owner confirms a claim', async () => {
    const { app, ada } = createAppWithAda();
    const userId = randomUUID();
    getPersonClaims(app.state).add({
      familyId: app.familyId,
      personId: ada.id,
      userId,
      userDisplayName: 'Adelaide',
    });
    await app.launch();

    await pressButton('Confirm');

    await waitFor(() => expect(ada.linkedUserId).toBe(userId));
  });
});

describe('Person form', () => {
  it('stores every field of a new person', async () => {
    const app = createSignedInApp();
    await app.launch('/person/new');

    await typeText('Name', ' Siobhán ');
    await typeText('Year of birth', '1936');
    await typeText('Year of death', '2019');
    await typeText('Other names', 'Nana, Shiv,');
    await typeText('Name sounds like', 'Shivawn');
    fireEvent.press(screen.getByRole('radio', { name: 'Woman' }));
    await pressButton(/^Speaks/);
    await pressButton('English');
    await saveAndReturn(app);

    expect(app.state.persons).toMatchObject([
      {
        displayName: 'Siobhán',
        birthYear: 1936,
        deathYear: 2019,
        isDeceased: true,
        aliases: ['Nana', 'Shiv'],
        soundsLike: 'Shivawn',
        gender: 'female',
        language: 'en',
      },
    ]);
  });

  it.each([
    ['Name', ' ', 'Enter a name.'],
    ['Year of birth', '40', 'Enter four digits, like 1940.'],
    ['Year of birth', '2199', 'That year hasn’t come yet.'],
    ['Year of death', '1939', 'This is before the year of birth.'],
  ])('refuses %s "%s"', async (label, text, expectedMessage) => {
    const { app, editPath } = createAppWithAda();
    await app.launch(editPath);

    await typeText(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(app.server.calledRouteNames).not.toContain('updatePerson');
  });

  it('adds the relation chosen for the person whom the form was opened from', async () => {
    const { app, ada } = createAppWithAda();
    await app.launch();

    await pressButton('Add a relative');
    await typeText('Name', 'Rosa');
    fireEvent.press(screen.getByRole('radio', { name: 'Child' }));
    await saveAndReturn(app);

    expect(app.state.relations).toMatchObject([{ kind: 'parent', fromPersonId: ada.id }]);
  });

  it('adds a parent who is created in the picker', async () => {
    const { app, ada, editPath } = createAppWithAda();
    await app.launch(editPath);

    await pressButton('Add a parent');
    await typeText('Search or add a name', 'Eva');
    await pressButton('Add “Eva” to the tree');
    await screen.findByLabelText('Eva, Parent');
    await saveAndReturn(app);

    expect(app.state.relations).toMatchObject([{ kind: 'parent', toPersonId: ada.id }]);
  });

  it('refuses a parent who is younger than the person', async () => {
    const { app, editPath } = createAppWithAda();
    addPerson(app.state, app.familyId, { displayName: 'Rosa', birthYear: 1964 });
    await app.launch(editPath);

    await pressButton('Add a parent');
    await pressButton(/^Rosa, born/);

    expect(await screen.findByText(/^A parent must be born before their child/)).toBeVisible();
  });

  it('marks a spouse as former', async () => {
    const { app, ada, editPath } = createAppWithAda();
    const ben = addPerson(app.state, app.familyId, { displayName: 'Ben' });
    addRelation(app.state, app.familyId, {
      kind: 'spouse',
      fromPersonId: ben.id,
      toPersonId: ada.id,
    });
    await app.launch(editPath);

    await pressButton('Change relation to Ben');
    await pressButton('Mark as former spouse');
    await saveAndReturn(app);

    expect(app.state.relations).toMatchObject([{ kind: 'spouse', isFormer: true }]);
  });

  it('removes a relation', async () => {
    const { app, ada, editPath } = createAppWithAda();
    const rosa = addPerson(app.state, app.familyId, { displayName: 'Rosa' });
    addRelation(app.state, app.familyId, {
      kind: 'parent',
      fromPersonId: ada.id,
      toPersonId: rosa.id,
    });
    await app.launch(editPath);

    await pressButton('Remove relation to Rosa');
    await saveAndReturn(app);

    expect(app.state.relations).toEqual([]);
  });

  it('sends the bytes of a picked photo', async () => {
    const { app, editPath } = createAppWithAda();
    await app.launch(editPath);

    await pressButton('Add a photo');
    await pressButton('Choose from photos');
    await screen.findByRole('button', { name: 'Change photo' });
    await saveAndReturn(app);

    expect([...app.state.mediaFiles[0].bytes]).toEqual([0xff, 0xd8, 0xff, 0xe0]);
  });

  it('refuses a photo over MAX_PERSON_PHOTO_BYTES', async () => {
    const { app, editPath } = createAppWithAda();
    const file = app.services.createPickedFile();
    app.services.fileStore.temporaryFiles.set(file.uri, new Uint8Array(MAX_PERSON_PHOTO_BYTES + 1));
    app.services.filePickers.pickPhotos.mockResolvedValue([file]);
    await app.launch(editPath);

    await pressButton('Add a photo');
    await pressButton('Choose from photos');

    expect(
      await screen.findByText('This photo is over 15 MB. Choose a smaller one.'),
    ).toBeVisible();
  });

  it("keeps both members' changes after a version conflict", async () => {
    const { app, ada, editPath } = createAppWithAda();
    await app.launch(editPath);
    await typeText('Name', 'Ada Costa');
    Object.assign(ada, { birthYear: 1941, version: 2 });

    await pressButton('Save');
    await screen.findByText('Someone else just changed this person');
    await saveAndReturn(app);

    expect(ada).toMatchObject({ displayName: 'Ada Costa', birthYear: 1941 });
  });

  it('keeps the typed values when saving fails', async () => {
    const { app, editPath } = createAppWithAda();
    await app.launch(editPath);
    await typeText('Name', 'Ada Costa');
    await app.setOnline(false);

    await pressButton('Save');

    expect(await screen.findByText(/^We can’t reach Oftentold/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada Costa');
  });

  it('stays open when the user declines to discard changes', async () => {
    const app = createSignedInApp();
    await app.launch();
    await pressButton('Add person');
    await typeText('Name', 'Ada');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  });

  it('closes when the user discards changes', async () => {
    const app = createSignedInApp();
    await app.launch();
    await pressButton('Add person');
    await typeText('Name', 'Ada');

    await pressButton('Close');
    const discardButton = await screen.findByRole('button', { name: 'Discard changes' });
    await act(async () => fireEvent.press(discardButton));

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('tells a member that the owner confirms a claim to a teller', async () => {
    const { app, ada, editPath } = createAppWithAda({ role: 'member' });
    addStory(app.state, app.familyId, { tellerPersonId: ada.id });
    await app.launch(editPath);

    fireEvent.press(await screen.findByRole('switch', { name: 'This is me' }));
    await pressButton('Save');

    expect(await screen.findByText(/owner will confirm that this is you/)).toBeOnTheScreen();
  });

  it('adds a suggested person to the story that named them', async () => {
    const { app, ada } = createAppWithAda();
    const story = addStory(app.state, app.familyId, { tellerPersonId: ada.id });
    await app.launch(`/person/new?displayName=Ben&storyId=${story.id}`);

    await saveAndReturn(app);

    expect(app.state.stories[0].persons).toMatchObject([{ personId: app.state.persons[1].id }]);
  });

  it('deletes a person after confirmation', async () => {
    const { app, editPath } = createAppWithAda();
    await app.launch(editPath);

    await pressButton('Delete this person');
    await pressButton('Delete');

    expect(await screen.findByText('Add yourself first')).toBeVisible();
  });

  it('explains why a teller cannot be deleted', async () => {
    const { app, ada, editPath } = createAppWithAda();
    addStory(app.state, app.familyId, { tellerPersonId: ada.id });
    await app.launch(editPath);

    await pressButton('Delete this person');

    expect(await screen.findByText('Ada has told stories')).toBeOnTheScreen();
  });
});

describe('Merge screen', () => {
  async function chooseDuplicate() {
    const { app, ada } = createAppWithAda();
    addPerson(app.state, app.familyId, { displayName: 'Adelaide', birthYear: 1941 });
    await app.launch(`/person/${ada.id}/merge`);
    await pressButton('Choose the duplicate');
    await pressButton(/^Adelaide/);
    return app;
  }

  it('previews the value that the merge drops', async () => {
    await chooseDuplicate();

    expect(
      await screen.findByText('The duplicate’s year of birth, 1941, is dropped.'),
    ).toBeVisible();
  });

  it('merges after confirmation', async () => {
    const app = await chooseDuplicate();

    await pressButton('Merge');
    const dialog = await screen.findByLabelText('Merge Adelaide into Ada?');
    fireEvent.press(within(dialog).getByRole('button', { name: 'Merge' }));

    await waitFor(() => expect(app.state.persons).toMatchObject([{ aliases: ['Adelaide'] }]));
  });

  it('is closed to a member', async () => {
    const { app, ada } = createAppWithAda({ role: 'member' });

    await app.launch(`/person/${ada.id}/merge`);

    expect(await screen.findByText('Only the owner can merge')).toBeVisible();
  });
});
