import { ApiError } from '@oftentold/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createSyntheticTree } from '../../../../server/test/synthetic-tree';
import { getPersonClaims } from '../../../test/in-memory-server/person-handlers';
import { addPerson, addRelation, addStory } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createAppWithAda } from '../../../test/person-fixtures';
import { createSignedInApp } from '../../../test/render-app';

describe('Tree screen', () => {
  it('links the user to the person added from the empty state', async () => {
    const app = createSignedInApp();
    await app.launch();

    await pressButton('Add myself');
    await typeText('Name', 'Clara');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Clara, No stories yet, you' })).toBeVisible();
  });

  it("prefills the user's name when they add themselves", async () => {
    const app = createSignedInApp();
    await app.launch();

    await pressButton('Add myself');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(app.user.displayName);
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
