import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addInvite } from '../../../test/in-memory-server/invite-handlers';
import { addFamily, addUser } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createSignedInApp, createTestApp, type TestApp } from '../../../test/render-app';

const EMAIL = 'clara@example.com';
const WRONG_CODE = '000000';

async function openCodeScreen(initialUrl = '/', app = createTestApp()) {
  await app.launch(initialUrl);
  await typeText('Your e-mail', EMAIL);
  await pressButton('Send me a code');
  await screen.findByLabelText('Sign-in code');
  return app;
}

function enterSentCode(app: TestApp) {
  return typeText('Sign-in code', app.state.sentSignInCodes.get(EMAIL)!);
}

async function enterFiveWrongCodes() {
  for (let attempt = 0; attempt < 5; attempt++) {
    await typeText('Sign-in code', WRONG_CODE);
    await screen.findByRole('alert');
  }
}

describe('Welcome', () => {
  it('shows an error for a malformed address', async () => {
    await createTestApp().launch();

    await typeText('Your e-mail', 'clara');
    await pressButton('Send me a code');

    expect(
      await screen.findByRole('alert', { name: /Enter your e-mail address/ }),
    ).toBeOnTheScreen();
  });

  it('shows a retry message when the server is unreachable', async () => {
    const app = createTestApp();
    await app.launch();
    await app.setOnline(false);

    await typeText('Your e-mail', EMAIL);
    await pressButton('Send me a code');

    expect(await screen.findByRole('alert', { name: /can’t reach Oftentold/ })).toBeOnTheScreen();
  });

  it('explains the sign-in to a user who opened an invite link', async () => {
    await createTestApp().launch('/join?code=ABCD2345');

    expect(await screen.findByText('Sign in to accept your invitation.')).toBeOnTheScreen();
  });

  it('ignores the submit key while a code request is pending', async () => {
    const app = createTestApp();
    const requestSignInCode = jest
      .spyOn(app.server.handlers, 'requestSignInCode')
      .mockReturnValue(new Promise(() => {}));
    await app.launch();
    await typeText('Your e-mail', EMAIL);
    await pressButton('Send me a code');
    await screen.findByRole('button', { name: 'Send me a code', busy: true });

    await act(async () => fireEvent(screen.getByLabelText('Your e-mail'), 'submitEditing'));

    expect(requestSignInCode).toHaveBeenCalledTimes(1);
  });

  it('suggests the e-mail code when the passkey prompt is cancelled', async () => {
    const app = createTestApp();
    jest.spyOn(app.services.passkeys, 'getCredential').mockResolvedValue(null);
    await app.launch();

    await pressButton('Use a passkey');

    expect(await screen.findByRole('alert', { name: /No passkey was used/ })).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it("opens a returning user's tree", async () => {
    const app = createTestApp();
    addFamily(app.state, addUser(app.state, { email: EMAIL }).id);
    await openCodeScreen('/', app);

    await enterSentCode(app);

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('accepts a pasted code that contains spaces', async () => {
    const app = await openCodeScreen();

    await typeText('Sign-in code', app.state.sentSignInCodes.get(EMAIL)!.replace(/\d{3}/g, ' $&'));

    await waitFor(() => expect(app.getPathname()).toBe('/passkey-offer'));
  });

  it('reports a wrong code', async () => {
    await openCodeScreen();

    await typeText('Sign-in code', WRONG_CODE);

    expect(await screen.findByRole('alert', { name: /That code isn’t right/ })).toBeOnTheScreen();
  });

  it('reports an expired code', async () => {
    const app = await openCodeScreen();
    app.state.getNow = () => new Date(Date.now() + 11 * 60_000);

    await enterSentCode(app);

    expect(await screen.findByRole('alert', { name: /That code has expired/ })).toBeOnTheScreen();
  });

  it('shows the end time of the lock after five wrong codes', async () => {
    await openCodeScreen();

    await enterFiveWrongCodes();

    expect(screen.getByRole('alert', { name: /Too many wrong codes.*\d:\d\d/ })).toBeOnTheScreen();
  });

  it('offers no new code during the lock', async () => {
    await openCodeScreen();

    await enterFiveWrongCodes();

    expect(screen.queryByText(/a new code/)).toBeNull();
  });

  it('keeps the code when the server is unreachable', async () => {
    const app = await openCodeScreen();
    await app.setOnline(false);

    await typeText('Sign-in code', '123456');
    await screen.findByRole('alert', { name: /can’t reach Oftentold/ });

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
  });

  it('sends a new code after the resend delay', async () => {
    await openCodeScreen();
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton('Send a new code');

    expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
  });
});

describe('passkey offer', () => {
  it('opens Create family for a new user', async () => {
    const app = await openCodeScreen();
    await enterSentCode(app);

    await pressButton('Create a passkey');

    expect(await screen.findByRole('button', { name: 'Create family' })).toBeOnTheScreen();
  });

  it('returns to the invite link that was opened before sign-in', async () => {
    const app = createTestApp();
    addInvite(app.state, addFamily(app.state, addUser(app.state).id).id, { code: 'ABCD2345' });
    await openCodeScreen('/join?code=ABCD2345', app);
    await enterSentCode(app);

    await pressButton('Not now');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD-2345');
  });

  it('ignores a nextHref outside the app', async () => {
    const app = createSignedInApp();
    await app.launch('/passkey-offer?nextHref=https://other.example');

    await pressButton('Not now');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });
});

describe('Passkeys', () => {
  it('lists a created passkey', async () => {
    await createSignedInApp().launch('/passkeys');

    await pressButton('Create a passkey');

    expect(await screen.findByText('iPhone')).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    await createSignedInApp().launch('/passkeys');
    await pressButton('Create a passkey');

    await pressButton('Remove passkey iPhone');
    await pressButton('Remove');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('explains a failure of the platform authenticator', async () => {
    const app = createSignedInApp();
    jest
      .spyOn(app.services.passkeys, 'createCredential')
      .mockRejectedValue(new Error('InvalidStateError'));
    await app.launch('/passkeys');

    await pressButton('Create a passkey');

    expect(await screen.findByText(/Your phone couldn’t use a passkey/)).toBeOnTheScreen();
  });
});
