import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addInvite } from '../../../test/in-memory-server/invite-handlers';
import { addFamily, addMembership, addPerson, addUser } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createSignedInApp, createTestApp, type SignedInApp } from '../../../test/render-app';

function createAppWithoutFamily() {
  const app = createTestApp();
  app.storeSession(addUser(app.state));
  const otherFamily = addFamily(
    app.state,
    addUser(app.state, { displayName: 'Rosa' }).id,
    'The Silvas',
  );
  return { ...app, otherFamilyId: otherFamily.id };
}

function addNamedMember(app: SignedInApp, displayName: string) {
  addMembership(app.state, app.familyId, addUser(app.state, { displayName }).id);
}

describe('Create family', () => {
  it('opens the empty tree of the new family', async () => {
    await createAppWithoutFamily().launch();

    await typeText('Family name', 'Test');
    await pressButton('Create family');

    expect(await screen.findByText('Add yourself first')).toBeOnTheScreen();
  });

  it('requires a family name', async () => {
    await createAppWithoutFamily().launch();

    await pressButton('Create family');

    expect(
      await screen.findByRole('alert', { name: /Enter a name for your family/ }),
    ).toBeOnTheScreen();
  });

  it('lets a user without a family sign out', async () => {
    await createAppWithoutFamily().launch();

    await pressButton('Account options');
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
  });
});

describe('Join', () => {
  it('shows the inviting family before joining', async () => {
    const app = createAppWithoutFamily();
    const { code } = addInvite(app.state, app.otherFamilyId);

    await app.launch(`/join?code=${code}`);

    expect(await screen.findByText('The Silvas')).toBeOnTheScreen();
  });

  it('joins with a code typed in lower case', async () => {
    const app = createAppWithoutFamily();
    addInvite(app.state, app.otherFamilyId, { code: 'ABCD2345' });
    await app.launch('/join');

    await typeText('Invite code', 'abcd 2345');
    await pressButton('Join family');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('ignores the submit key while a redemption is pending', async () => {
    const app = createAppWithoutFamily();
    const { code } = addInvite(app.state, app.otherFamilyId);
    const redeemInvite = jest
      .spyOn(app.server.handlers, 'redeemInvite')
      .mockReturnValue(new Promise(() => {}));
    await app.launch(`/join?code=${code}`);
    await pressButton('Join family');
    await screen.findByRole('button', { name: 'Join family', busy: true });

    await act(async () => fireEvent(screen.getByLabelText('Invite code'), 'submitEditing'));

    expect(redeemInvite).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['unknown', { code: 'ZZZZ9999' }, /don’t know this code/],
    ['expired', { expiresAt: new Date(0) }, /has expired/],
    ['used', { usedAt: new Date(0) }, /already been used/],
  ])('explains an %s code', async (_status, inviteFields, expectedMessage) => {
    const app = createAppWithoutFamily();
    addInvite(app.state, app.otherFamilyId, { code: 'ABCD2345', ...inviteFields });
    await app.launch('/join');

    await typeText('Invite code', 'ABCD2345');

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });
});

describe('Invite and seats', () => {
  async function launchWithInvite() {
    const app = createSignedInApp();
    addInvite(app.state, app.familyId, { code: 'ABCD2345' });
    await app.launch('/invite');
    return app;
  }

  it('lists a created invite as pending', async () => {
    await createSignedInApp().launch('/invite');

    await pressButton('Create invite code');

    expect(await screen.findByText(/^Pending until/)).toBeOnTheScreen();
  });

  it('creates an invite for a Person', async () => {
    const app = createSignedInApp();
    addPerson(app.state, app.familyId, { displayName: 'Ben' });
    await app.launch('/invite');

    await pressButton('Invite a person in the tree');
    await pressButton(/Ben/);

    expect(await screen.findByText('Invite for Ben')).toBeOnTheScreen();
  });

  it('shares a link that contains the code', async () => {
    const app = await launchWithInvite();

    await pressButton('Share');

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('/join?code=ABCD2345'),
    );
  });

  it('copies the code', async () => {
    const app = await launchWithInvite();

    await pressButton('Copy');

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith('ABCD-2345');
  });

  it('revokes an invite after confirmation', async () => {
    await launchWithInvite();

    await pressButton('Options for invite ABCD-2345');
    await pressButton('Revoke invite');
    await pressButton('Revoke invite');

    expect(await screen.findByRole('button', { name: 'Create invite code' })).toBeOnTheScreen();
  });

  it('assigns a seat', async () => {
    const app = createSignedInApp({ plan: 'family_keepsake' });
    addNamedMember(app, 'Rosa');
    await app.launch('/invite');

    await pressButton('Options for Rosa');
    await pressButton('Give a seat');

    expect(await screen.findByText('2 of 5 seats taken')).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    const app = createSignedInApp();
    addNamedMember(app, 'Rosa');
    await app.launch('/invite');

    await pressButton('Options for Rosa');
    await pressButton('Remove from family');
    await pressButton('Remove');

    expect(await screen.findByRole('heading', { name: '1 member' })).toBeOnTheScreen();
  });

  it("shows the member's view after ownership is transferred", async () => {
    const app = createSignedInApp();
    addNamedMember(app, 'Rosa');
    await app.launch('/invite');

    await pressButton('Options for Rosa');
    await pressButton('Make owner');
    await pressButton('Make owner');

    expect(
      await screen.findByText('Rosa invites relatives and gives out seats.'),
    ).toBeOnTheScreen();
  });

  it('offers a member no action on other members', async () => {
    await createSignedInApp({ role: 'member' }).launch('/invite');

    await screen.findByRole('heading', { name: '2 members' });

    expect(screen.queryByRole('button', { name: /Options for|Create invite/ })).toBeNull();
  });
});

describe('Your families', () => {
  it('switches to another family', async () => {
    const app = createSignedInApp();
    addFamily(app.state, app.user.id, 'The Silvas');
    await app.launch('/families');

    await pressButton(/The Silvas/);

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await screen.findByRole('heading', { name: 'The Silvas' })).toBeOnTheScreen();
  });

  it('renames the family', async () => {
    await createSignedInApp().launch('/families');

    await pressButton('Rename family');
    await typeText('Family name', 'The Costa Silvas');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'The Costa Silvas' })).toBeOnTheScreen();
  });

  it('redirects a member who leaves their only family to Create family', async () => {
    await createSignedInApp({ role: 'member' }).launch('/families');

    await pressButton('Leave family');
    await pressButton('Leave family');

    expect(await screen.findByRole('button', { name: 'Create family' })).toBeOnTheScreen();
  });
});
