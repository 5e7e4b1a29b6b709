import { ApiError } from '@oftentold/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addPerson, addStory, addUser } from '../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../test/interactions';
import { createSignedInApp, createTestApp, type SignedInApp } from '../../test/render-app';

const RETRY_DELAY_MS = 2_000;
const STALE_AGE_MS = 60_000;

function addAdaWithStory(app: SignedInApp) {
  const person = addPerson(app.state, app.familyId, { displayName: 'Ada' });
  const story = addStory(app.state, app.familyId, {
    tellerPersonId: person.id,
    title: 'The trunk',
  });
  return { person, story };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function returnToForeground(app: SignedInApp) {
  await act(async () => app.services.appState.setForeground(false));
  await advanceTime(STALE_AGE_MS);
  await act(async () => app.services.appState.setForeground(true));
}

async function signInWithCode(app: SignedInApp, email: string) {
  await typeText('Your e-mail', email);
  await pressButton('Send me a code');
  await screen.findByLabelText('Sign-in code');
  await typeText('Sign-in code', app.state.sentSignInCodes.get(email)!);
}

function listCachePaths(app: SignedInApp) {
  return [...app.services.fileStore.files.keys()].filter((path) => path.startsWith('cache/'));
}

describe('route guards', () => {
  it('redirects a signed-out user to Welcome', async () => {
    const app = createTestApp();

    await app.launch('/me');

    await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
  });

  it('redirects a user without a family to Start', async () => {
    const app = createTestApp();
    app.storeSession(addUser(app.state));

    await app.launch();

    await waitFor(() => expect(app.getPathname()).toBe('/start'));
  });

  it('opens a deep link with its query after sign-in', async () => {
    const app = createSignedInApp();
    const { story } = addAdaWithStory(app);
    app.services.secureStorage.items.clear();
    await app.launch(`/story/${story.id}?sentenceIndex=0`);

    await signInWithCode(app, app.user.email);

    await waitFor(() => expect(app.getPathname()).toBe(`/story/${story.id}`));
    expect(app.getSearchParams()).toMatchObject({ sentenceIndex: '0' });
  });

  it('leaves the family when its requests start to return not_found', async () => {
    const app = createSignedInApp({ role: 'member' });
    await app.launch('/search');
    await screen.findByLabelText('Search the stories');
    app.state.memberships = [];

    await typeText('Search the stories', 'trunk');

    await waitFor(() => expect(app.getPathname()).toBe('/start'));
  });

  it('offers a retry when the account cannot be loaded', async () => {
    const app = createSignedInApp();
    const { getAccount } = app.server.handlers;
    app.server.handlers.getAccount = () => {
      throw new ApiError('internal_error', 'Simulated failure');
    };
    await app.launch();
    await advanceTime(RETRY_DELAY_MS);
    app.server.handlers.getAccount = getAccount;

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Tree' })).toBeOnTheScreen();
  });

  it('opens the Tree from a link that matches no route', async () => {
    const app = createSignedInApp();
    await app.launch('/no-such-screen');

    await pressButton('Go to the tree');

    expect(await screen.findByRole('tab', { name: 'Tree' })).toBeSelected();
  });
});

describe('tabs', () => {
  it('opens the screen of the pressed tab', async () => {
    const app = createSignedInApp();
    await app.launch();

    await pressButton('Me', 'tab');

    expect(app.getPathname()).toBe('/me');
  });
});

describe('an expired session', () => {
  async function launchAndExpireSession() {
    const app = createSignedInApp();
    await app.services.fileStore.writeText('recordings/segment.aac', 'audio');
    await app.launch('/me');
    await screen.findByRole('tab', { name: 'Me' });
    app.state.userIdsByToken.clear();
    await returnToForeground(app);
    await screen.findByLabelText('Your e-mail');
    return app;
  }

  it('removes the token and the cached responses', async () => {
    const app = await launchAndExpireSession();

    expect(app.services.secureStorage.items.size).toBe(0);
    expect(listCachePaths(app)).toEqual([]);
  });

  it('keeps the files outside the cache', async () => {
    const app = await launchAndExpireSession();

    expect(await app.services.fileStore.readText('recordings/segment.aac')).toBe('audio');
  });

  it("opens the Tree, not the previous user's screen, after the next sign-in", async () => {
    const app = await launchAndExpireSession();

    await signInWithCode(app, app.user.email);

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });
});

describe('the offline cache', () => {
  async function readStoryAndGoOffline(app: SignedInApp, storyId: string) {
    await app.launch(`/story/${storyId}`);
    await screen.findByRole('heading', { name: 'The trunk' });
    await advanceTime(RETRY_DELAY_MS);
    await app.setOnline(false);
  }

  it('shows an opened story after a restart without a network', async () => {
    const app = createSignedInApp();
    const { story } = addAdaWithStory(app);
    await readStoryAndGoOffline(app, story.id);

    await app.launch(`/story/${story.id}`);
    await advanceTime(RETRY_DELAY_MS);

    expect(await screen.findByText(/We came down to Lisbon in 1962/)).toBeOnTheScreen();
  });

  it("does not show one user's cached story to another user", async () => {
    const app = createSignedInApp();
    const { story } = addAdaWithStory(app);
    await readStoryAndGoOffline(app, story.id);
    app.storeSession(addUser(app.state));

    await app.launch(`/story/${story.id}`);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('The trunk')).toBeNull();
  });

  it('drops the cached copy of a story that was deleted', async () => {
    const app = createSignedInApp();
    const { story } = addAdaWithStory(app);
    await app.launch(`/story/${story.id}`);
    await screen.findByRole('heading', { name: 'The trunk' });
    story.deletedAt = new Date().toISOString();

    await returnToForeground(app);

    await waitFor(() => expect(screen.queryByText('The trunk')).toBeNull());
  });

  it('loads from the server when the cached files are corrupt', async () => {
    const app = createSignedInApp();
    const { story } = addAdaWithStory(app);
    await readStoryAndGoOffline(app, story.id);
    for (const path of listCachePaths(app)) await app.services.fileStore.writeText(path, '{"sta');
    await app.setOnline(true);

    await app.launch(`/story/${story.id}`);

    expect(await screen.findByRole('heading', { name: 'The trunk' })).toBeOnTheScreen();
  });
});
