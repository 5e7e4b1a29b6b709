import { MAX_PERSON_PHOTO_BYTES } from '@oftentold/contracts';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addPerson, addRelation, addStory } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createAppWithAda } from '../../../test/person-fixtures';
import { createSignedInApp, type SignedInApp } from '../../../test/render-app';

async function saveAndReturn(app: SignedInApp) {
  await pressButton('Save');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
}

describe('Person form', () => {
  it('stores every field of a new person', async () => {
    const app = createSignedInApp();
    await app.launch('/person/new');

    await typeText('Name', ' Siobhán ');
    await typeText('Year of birth', '1936');
    await typeText('Year of death', '2019');
    await typeText('Other names', 'Nana, Shiv,');
    await typeText('Name sounds like', 'Shivawn');
    await pressButton('Woman', 'radio');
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
    await pressButton('Child', 'radio');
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
    await pressButton('Discard changes');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('tells a member that the owner confirms a claim to a teller', async () => {
    const { app, ada, editPath } = createAppWithAda({ role: 'member' });
    addStory(app.state, app.familyId, { tellerPersonId: ada.id });
    await app.launch(editPath);

    await pressButton('This is me', 'switch');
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
