import { ApiError } from '@oftentold/contracts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createSentences } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createStoryFixture } from '../../../test/story-fixture';

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

async function correctSecondSentence(text: string) {
  await pressButtons(/Then Bem carried/);
  await typeText('Words at 0:05', text);
}

describe('reading a story', () => {
  it('plays from a pressed sentence', async () => {
    const { openStory, getMediaPlayer } = createStoryFixture();
    await openStory();

    fireEvent.press(await screen.findByText('Then Bem carried the trunk.'));

    await waitFor(() =>
      expect(getMediaPlayer()).toMatchObject({ positionMs: 5_000, isPlaying: true }),
    );
  });

  it('restores the position after a restart', async () => {
    const { openStory, getMediaPlayer } = createStoryFixture();
    await openStory();
    await pressButtons('Play');
    await waitFor(() => expect(getMediaPlayer().isPlaying).toBe(true));
    await act(async () => getMediaPlayer().emitProgress(72_000));

    await openStory();

    await waitFor(() =>
      expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '1:12 of 2:00' }),
    );
  });

  it("opens a person's book from their name", async () => {
    const { app, ben, story, openStory } = createStoryFixture();
    story.nameSpans = [{ sentenceIndex: 1, startIndex: 5, endIndex: 8, personId: ben.id }];
    await openStory();

    fireEvent.press(await screen.findByRole('link', { name: 'Bem' }));

    expect(app.getPathname()).toBe(`/book/${ben.id}`);
  });

  it('retries a failed story', async () => {
    const { story, openStory } = createStoryFixture({
      status: 'failed',
      failureCode: 'filing_failed',
    });
    await openStory();

    await pressButtons('Retry');

    await waitFor(() => expect(story.status).toBe('ready'));
  });

  it('shows a notice for a partial recording', async () => {
    const { story, openStory } = createStoryFixture();
    story.media.isPartial = true;

    await openStory();

    expect(await screen.findByText(/^Only part of this recording arrived/)).toBeVisible();
  });

  it('loads the links again after an error', async () => {
    const { app, openStory } = createStoryFixture();
    const { listLinkedStories } = app.server.handlers;
    app.server.handlers.listLinkedStories = () => {
      throw new ApiError('rate_limited', 'Simulated failure');
    };
    await openStory();
    await screen.findByText('Related stories didn’t load.');
    app.server.handlers.listLinkedStories = listLinkedStories;

    await pressButton('Try again');

    expect(await screen.findByText('No one else has told about this yet.')).toBeVisible();
  });

  it('plays the linked story in the side-by-side view', async () => {
    const { story, addBenStory, openStory, getMediaPlayer } = createStoryFixture();
    const persons = [{ personId: story.tellerPersonId, role: 'present' as const }];
    addBenStory({ title: 'The hill', yearStart: 1962, persons });
    await openStory();

    await pressButtons(/We came down to Lisbon/, 'Play The hill');

    await waitFor(() => expect(getMediaPlayer().source).toMatchObject({ artist: 'Ben' }));
  });

  it('lists all links when there are more than ten', async () => {
    const { addBenStory, openStory } = createStoryFixture();
    for (let index = 0; index < 11; index += 1) addBenStory({ yearStart: 1962 });
    await openStory();

    await pressButtons('See all 11');

    await screen.findByRole('heading', { name: 'Around the same time' });
    expect(screen.getAllByRole('button', { name: /We came down to Lisbon/ })).toHaveLength(11);
  });

  it('asks a mentioned person for their version', async () => {
    const { ben, story, openStory } = createStoryFixture();
    story.persons = [{ personId: ben.id, role: 'mentioned' }];
    await openStory();

    await pressButtons('Ask Ben for their version');

    expect(await screen.findByRole('button', { name: 'Asked' })).toBeDisabled();
  });

  it('shares the text with its title and teller', async () => {
    const { app, openStory } = createStoryFixture();
    await openStory();
    await screen.findByText(/Told by Ada/);

    await pressButtons('More', 'Share the words');

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      'The trunk\nTold by Ada · 1962\n\nWe came down in the summer. Then Bem carried the trunk.',
    );
  });

  it('shares the audio under a file name without path characters', async () => {
    const { app, openStory } = createStoryFixture({ title: '../Avó: 100%?' });
    await openStory();

    await pressButtons('More', 'Share the recording');

    await waitFor(() =>
      expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
        `cache/${app.user.id}/shared/Avó 100.m4a`,
        'audio/mp4',
      ),
    );
  });
});

describe('correcting the details', () => {
  it('saves a new year', async () => {
    await createStoryFixture().openStory();

    await pressButtons('Date: 1962');
    await typeText('Year', '1965');
    await pressButtons('Save');

    expect(await screen.findByRole('button', { name: 'Date: 1965' })).toBeVisible();
  });

  it('refuses a two-digit year', async () => {
    await createStoryFixture().openStory();

    await pressButtons('Date: 1962');
    await typeText('Year', '65');
    await pressButtons('Save');

    expect(await screen.findByText('Enter a year, like 1962.')).toBeVisible();
  });

  it('keeps a typed title through a conflict and saves it on the second attempt', async () => {
    const { story, openStory } = createStoryFixture();
    await openStory();
    await pressButtons('Correct this story', 'Title');
    await typeText('Title', 'My title');
    Object.assign(story, { title: 'Their title', version: 2 });

    await pressButtons('Save');
    await screen.findByText(/It now says “Their title”/);
    await pressButtons('Save');

    await waitFor(() => expect(story.title).toBe('My title'));
  });

  it.each([
    ['Por', /^Porto/, '2735943'],
    ['Quinta da Avó', /Add “Quinta da Avó”/, null],
  ])('adds a place found by typing %s', async (text, buttonName, expectedGazetteerId) => {
    const { story, openStory } = createStoryFixture();
    await openStory();

    await pressButtons('Add a place');
    await typeText('Add a town, region or country', text);
    await pressButtons(buttonName);

    await waitFor(() => expect(story.places).toMatchObject([{ gazetteerId: expectedGazetteerId }]));
  });

  it('removes a person', async () => {
    const { ben, story, openStory } = createStoryFixture();
    story.persons = [{ personId: ben.id, role: 'mentioned' }];
    await openStory();

    await pressButtons('Person: Ben', 'Remove Ben');

    await waitFor(() => expect(story.persons).toEqual([]));
  });

  it('moves the story to another teller', async () => {
    await createStoryFixture().openStory();

    await pressButtons('Correct this story', 'Who told it', /^Ben/);

    expect(await screen.findByText('Told by Ben')).toBeVisible();
  });

  it('resolves an ambiguous name to the chosen person', async () => {
    const { ben, story, openStory } = createStoryFixture();
    story.personSuggestions = [{ name: 'Bem', candidatePersonIds: [ben.id] }];
    await openStory();
    await screen.findByText(/Told by Ada/);

    await pressButtons('Which Bem?', 'Ben');

    expect(await screen.findByRole('button', { name: 'Person: Ben' })).toBeVisible();
  });
});

describe('correcting the transcript', () => {
  it('saves an excluded sentence', async () => {
    const { story, openStory } = createStoryFixture();
    await openStory('/transcript');

    await pressButtons(/We came down/);
    await pressButton('Ignore for filing', 'switch');
    await pressButtons('Save');

    await waitFor(() => expect(story.sentences[0]?.isExcluded).toBe(true));
  });

  it('saves typed words for a story without speech', async () => {
    const { story, openStory } = createStoryFixture({ sentences: [] });
    await openStory();

    await pressButtons('Type the words');
    await typeText('Words at 0:00', 'She is humming.');
    await pressButtons('Save');

    await waitFor(() => expect(story.sentences).toMatchObject([{ text: 'She is humming.' }]));
  });

  it("keeps both members' edits after a conflict", async () => {
    const { story, openStory } = createStoryFixture();
    await openStory('/transcript');
    await correctSecondSentence('Then it rained.');
    story.sentences = createSentences(['We came in June.', 'Then Bem carried the trunk.']);
    story.revisionId = randomUUID();

    await pressButtons('Save');
    await screen.findByText('Someone else corrected this story too');
    await pressButtons('Save');

    await waitFor(() =>
      expect(story.sentences.map(({ text }) => text)).toEqual([
        'We came in June.',
        'Then it rained.',
      ]),
    );
  });

  it('keeps the typed text when saving fails offline', async () => {
    const { app, openStory } = createStoryFixture();
    await openStory('/transcript');
    await correctSecondSentence('Then it rained.');
    await app.setOnline(false);

    await pressButtons('Save');

    await screen.findByRole('alert');
    expect(screen.getByText('Then it rained.')).toBeVisible();
  });

  it('applies a corrected name to another story', async () => {
    const { addBenStory, openStory } = createStoryFixture();
    const otherStory = addBenStory({ sentences: createSentences(['They called me Bem.']) });
    await openStory('/transcript');
    await correctSecondSentence('Then Ben carried the trunk.');

    await pressButtons('Save', 'Yes, apply');

    await waitFor(() => expect(otherStory.sentences[0]?.text).toBe('They called me Ben.'));
  });

  it('restores an earlier revision', async () => {
    const { app, story, openStory } = createStoryFixture();
    await openStory();
    await pressButtons('Correct this story', 'Words');
    await correctSecondSentence('Then it rained.');
    await pressButtons('Save');
    await waitFor(() => expect(app.getPathname()).toBe(`/story/${story.id}`));

    await pressButtons('More', 'Earlier versions', /automatically/, 'Restore this version');

    await waitFor(() => expect(story.sentences[1]?.text).toBe('Then Bem carried the trunk.'));
  });

  it('splits at a suggested sentence and opens the new story', async () => {
    const { app, openStory } = createStoryFixture({ splitSentenceIndexes: [1] });
    await openStory();

    await pressButtons('See where to split', 'Split here, at 0:05', 'Split');

    await waitFor(() => expect(app.getPathname()).toBe(`/story/${app.state.stories[1]?.id}`));
  });
});

describe('deleting a story', () => {
  it('stops playback of the deleted story', async () => {
    const { story, openStory, getMediaPlayer } = createStoryFixture();
    await openStory();

    await pressButtons('Play', 'More', 'Delete story', 'Delete');

    await waitFor(() => expect(getMediaPlayer().isReleased).toBe(true));
    expect(story.deletedAt).not.toBeNull();
  });
});
