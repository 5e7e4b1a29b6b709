import { ApiError } from '@oftentold/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addPerson, addStory, createSentences } from '../../../test/in-memory-server/seed';
import type { StoredStory } from '../../../test/in-memory-server/state';
import { pressButton } from '../../../test/interactions';
import { createSignedInApp } from '../../../test/render-app';

const LISBON = {
  id: randomUUID(),
  name: 'Lisbon',
  kind: 'town',
  gazetteerId: null,
  regionName: null,
  countryCode: null,
  lat: null,
  lng: null,
} as const;

function createFixture() {
  const app = createSignedInApp();
  const ada = addPerson(app.state, app.familyId, { birthYear: 1940 });
  const ben = addPerson(app.state, app.familyId, { displayName: 'Ben' });
  return {
    app,
    ada,
    ben,
    addBookStory: (fields: Partial<StoredStory>) =>
      addStory(app.state, app.familyId, { tellerPersonId: ada.id, ...fields }),
    openBook: () => app.launch(`/book/${ada.id}`),
    getMediaPlayer: () => app.services.mediaPlayers.at(-1)!,
  };
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children.props.children);
}

describe('BookScreen', () => {
  it('orders the chapters from before birth to told by others', async () => {
    const { ada, ben, addBookStory, openBook } = createFixture();
    ada.deathYear = 1965;
    addBookStory({});
    addBookStory({ yearStart: 1962 });
    addBookStory({ yearStart: 1918 });
    addBookStory({ tellerPersonId: ben.id, persons: [{ personId: ada.id, role: 'mentioned' }] });

    await openBook();

    await waitFor(() =>
      expect(listHeadings()).toEqual([
        'Ada',
        'Before I was born',
        '1940s',
        '1950s',
        '1960s',
        'Undated',
        'Told by others',
      ]),
    );
  });

  it('offers to record each decade of an empty book', async () => {
    await createFixture().openBook();

    expect(await screen.findByRole('button', { name: 'Record a story' })).toBeVisible();
    expect(await screen.findByRole('button', { name: /about the 2020s/ })).toBeVisible();
  });

  it('groups stories by place', async () => {
    const { addBookStory, openBook } = createFixture();
    addBookStory({ places: [LISBON] });
    addBookStory({});
    await openBook();

    await pressButton('By place');

    expect(listHeadings()).toEqual(['Ada', 'Lisbon', 'No place named']);
  });

  it('groups stories by person', async () => {
    const { ben, addBookStory, openBook } = createFixture();
    addBookStory({ persons: [{ personId: ben.id, role: 'present' }] });
    addBookStory({});
    await openBook();

    await pressButton('By person');

    expect(listHeadings()).toEqual(['Ada', 'Ben', 'No one else named']);
  });

  it('polls a processing story until it is ready', async () => {
    const { addBookStory, openBook } = createFixture();
    const story = addBookStory({ title: '', status: 'processing', progressPercent: 60 });
    await openBook();
    await screen.findByRole('button', { name: /Writing it down… 60%/ });

    Object.assign(story, { status: 'ready', title: 'The bakery' });

    expect(await screen.findByRole('button', { name: 'The bakery, 2 min' })).toBeVisible();
  });

  it('names the chapter of a story that becomes ready', async () => {
    const { addBookStory, openBook } = createFixture();
    const story = addBookStory({ status: 'processing', progressPercent: 60 });
    await openBook();
    await screen.findByRole('button', { name: /Writing it down… 60%/ });

    Object.assign(story, { status: 'ready', yearStart: 1994, yearEnd: 1994, chapterDecade: 1990 });

    expect(await screen.findByText('Filed under the 1990s')).toBeOnTheScreen();
  });

  it('retries a failed story from its card', async () => {
    const { addBookStory, openBook } = createFixture();
    addBookStory({ title: 'The bakery', status: 'failed', failureCode: 'transcription_failed' });
    await openBook();

    await pressButton('Retry The bakery');

    expect(await screen.findByRole('button', { name: 'Play The bakery' })).toBeVisible();
  });

  it('loads the book again after an error', async () => {
    const { app, addBookStory, openBook } = createFixture();
    addBookStory({ title: 'The bakery' });
    const { getBook } = app.server.handlers;
    app.server.handlers.getBook = () => {
      throw new ApiError('internal_error', 'Simulated failure');
    };
    await openBook();
    await screen.findByRole('button', { name: 'Try again' });

    app.server.handlers.getBook = getBook;
    await pressButton('Try again');

    expect(await screen.findByText('The bakery')).toBeVisible();
  });

  it('plays the stories in order and shows the current one in the mini player', async () => {
    const { addBookStory, openBook, getMediaPlayer } = createFixture();
    addBookStory({ title: 'Second', yearStart: 1970 });
    addBookStory({ title: 'First', yearStart: 1950 });
    await openBook();
    await pressButton('Listen');
    await waitFor(() => expect(getMediaPlayer().source?.title).toBe('First'));

    await act(async () => getMediaPlayer().listener.onEnded());

    expect(await screen.findByRole('button', { name: 'Open Second, now playing' })).toBeVisible();
  });

  it('keeps playing with the mini player on a tab screen', async () => {
    const { app, addBookStory, openBook, getMediaPlayer } = createFixture();
    addBookStory({ title: 'First' });
    await openBook();
    await pressButton('Listen');

    await pressButton('Back');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await screen.findByRole('button', { name: 'Stop listening' })).toBeVisible();
    expect(getMediaPlayer().isPlaying).toBe(true);
  });

  it('opens an unread transcript of an opened book after an offline restart', async () => {
    const { app, addBookStory, openBook } = createFixture();
    addBookStory({ title: 'The bakery', sentences: createSentences(['It smelled of bread.']) });
    await openBook();
    await waitFor(async () =>
      expect(await app.services.fileStore.listEntries(`cache/${app.user.id}/books`)).toHaveLength(
        1,
      ),
    );

    await app.setOnline(false);
    await openBook();
    await pressButton(/^The bakery/);

    expect(await screen.findByText('It smelled of bread.')).toBeVisible();
  });

  it('plays a downloaded file, named by media id, after an offline restart', async () => {
    const { app, addBookStory, openBook, getMediaPlayer } = createFixture();
    const story = addBookStory({ title: 'The bakery' });
    await openBook();
    await screen.findByText('The bakery');
    await pressButton('More');
    await pressButton('Download for offline listening');
    await screen.findByText('Audio is on this phone');

    await app.setOnline(false);
    await openBook();
    await pressButton('Listen');

    await waitFor(() =>
      expect(getMediaPlayer().source?.uri).toMatch(`/${story.media.files[0]!.id}.m4a`),
    );
  });

  it('refuses a download when storage is low', async () => {
    const { app, addBookStory, openBook } = createFixture();
    addBookStory({ title: 'The bakery' });
    app.services.fileStore.getFreeBytes = async () => 1_000;
    await openBook();
    await screen.findByText('The bakery');

    await pressButton('More');
    await pressButton('Download for offline listening');

    expect(await screen.findByText(/not enough free space/)).toBeVisible();
  });

  it('restores a story through Recently deleted', async () => {
    const { addBookStory, openBook } = createFixture();
    const story = addBookStory({ title: 'The bakery', deletedAt: new Date().toISOString() });
    await openBook();
    await pressButton('More');
    await pressButton('Recently deleted');

    await pressButton('Restore The bakery');

    expect(await screen.findByText('Nothing deleted')).toBeVisible();
    expect(story.deletedAt).toBeNull();
  });
});
