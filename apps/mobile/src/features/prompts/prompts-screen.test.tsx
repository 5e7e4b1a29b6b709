import { ApiError, LIBRARY_PROMPTS, type PlanId } from '@oftentold/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addPrompt, getPromptStore } from '../../../test/in-memory-server/prompt-store';
import { addMembership, addPerson, addStory, addUser } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createSignedInApp } from '../../../test/render-app';

const SCHOOL_QUESTION = 'You were ten in 1950. Who was your best friend at school?';
const COOKING_QUESTION = 'What was cooking when you came home?';

function createAppWithAda(options: { plan?: PlanId } = { plan: 'keepsake' }) {
  const app = createSignedInApp(options);
  app.state.getNow = () => new Date('2027-01-10T12:00:00Z');
  return { ...app, ada: addPerson(app.state, app.familyId, { birthYear: 1940 }) };
}

function addMentionOfBen(app: ReturnType<typeof createAppWithAda>, fields = {}) {
  const ben = addPerson(app.state, app.familyId, { displayName: 'Ben', ...fields });
  const story = addStory(app.state, app.familyId, {
    tellerPersonId: app.ada.id,
    persons: [{ personId: ben.id, role: 'mentioned' }],
  });
  return { ben, story };
}

function failRequest(): never {
  throw new ApiError('invalid_request', 'Simulated failure');
}

describe('Prompts', () => {
  it('shows the number of open prompts on the tab', async () => {
    const app = createAppWithAda();
    addMentionOfBen(app);
    await app.launch('/prompts');

    expect(await screen.findByLabelText(/^Prompts, 2/)).toBeOnTheScreen();
  });

  it('opens Record with the prompt and its teller', async () => {
    const app = createAppWithAda();
    await app.launch('/prompts');
    await screen.findByText(SCHOOL_QUESTION);

    await pressButton('Answer');

    await waitFor(() => expect(app.getPathname()).toBe('/record'));
    expect(await screen.findByText(SCHOOL_QUESTION)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /telling.*Ada/ })).toBeOnTheScreen();
  });

  it('opens Plan with the prompt for a free reader', async () => {
    const app = createAppWithAda({});
    app.ada.linkedUserId = app.user.id;
    await app.launch('/prompts');
    await screen.findByText(SCHOOL_QUESTION);

    await pressButton('Answer');

    expect(app.getPathname()).toBe('/plan');
    expect(app.getSearchParams()).toMatchObject({
      promptId: getPromptStore(app.state).prompts[0].id,
    });
  });

  it('restores a dismissed prompt on undo', async () => {
    await createAppWithAda().launch('/prompts');
    await screen.findByText(SCHOOL_QUESTION);
    await pressButton('Dismiss');
    const undoButton = await screen.findByRole('button', { name: 'Undo' });
    await waitFor(() => expect(screen.queryByText(SCHOOL_QUESTION)).toBeNull());

    fireEvent.press(undoButton);

    expect(await screen.findByText(SCHOOL_QUESTION)).toBeOnTheScreen();
  });

  it('keeps a prompt whose dismissal fails', async () => {
    const app = createAppWithAda();
    await app.launch('/prompts');
    await screen.findByText(SCHOOL_QUESTION);
    await app.setOnline(false);

    await pressButton('Dismiss');

    expect(await screen.findByText(/We can’t reach Oftentold/)).toBeOnTheScreen();
    expect(await screen.findByText(SCHOOL_QUESTION)).toBeOnTheScreen();
  });

  it('quotes the source story of a mention prompt', async () => {
    const app = createAppWithAda();
    addMentionOfBen(app);
    await app.launch('/prompts');

    expect(await screen.findByText('“One trunk and a sewing machine”')).toBeOnTheScreen();
  });

  it('collapses a long list of prompts', async () => {
    const app = createAppWithAda();
    for (const birthYear of [1950, 1960, 1970, 1980, 1990])
      addPerson(app.state, app.familyId, { birthYear });
    await app.launch('/prompts');

    await pressButton('Show 2 more');

    expect(screen.getByText(/You were ten in 2000/)).toBeOnTheScreen();
  });

  it('offers a library question when the inbox is empty', async () => {
    await createSignedInApp().launch('/prompts');

    expect(await screen.findByText('Today’s question')).toBeOnTheScreen();
  });

  it('keeps the library available when the inbox fails', async () => {
    const app = createAppWithAda();
    app.server.handlers.getPromptInbox = failRequest;
    await app.launch('/prompts');

    expect(await screen.findByText(/We couldn’t load your family’s questions/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Answer: ${COOKING_QUESTION}` })).toBeOnTheScreen();
  });

  it('lists the questions of the selected life stage', async () => {
    await createAppWithAda().launch('/prompts');

    await pressButton('Work');

    expect(screen.getByText('What did you do with your first wages?')).toBeOnTheScreen();
    expect(screen.queryByText(COOKING_QUESTION)).toBeNull();
  });

  it('shows the teller who answered a library question', async () => {
    const app = createAppWithAda();
    addStory(app.state, app.familyId, { tellerPersonId: app.ada.id, promptText: COOKING_QUESTION });
    await app.launch('/prompts');

    expect(await screen.findByText('Answered by Ada')).toBeOnTheScreen();
  });

  it('restores dismissed library questions', async () => {
    const app = createAppWithAda();
    getPromptStore(app.state).libraryDismissals.push({
      userId: app.user.id,
      promptId: LIBRARY_PROMPTS[1].id,
    });
    await app.launch('/prompts');

    await pressButton('Bring back 1 dismissed question');

    expect(await screen.findByText(COOKING_QUESTION)).toBeOnTheScreen();
  });

  it('withdraws a question that the user asked', async () => {
    const app = createAppWithAda();
    app.ada.linkedUserId = addUser(app.state).id;
    addMembership(app.state, app.familyId, app.ada.linkedUserId);
    addPrompt(app.state, {
      familyId: app.familyId,
      kind: 'member_question',
      text: 'Why?',
      targetPersonId: app.ada.id,
      askedByUserId: app.user.id,
    });
    await app.launch('/prompts');

    await pressButton(/Waiting for Ada/);
    await pressButton('Withdraw the question');

    expect(await screen.findByText('Question withdrawn')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Why?')).toBeNull());
  });
});

describe('Ask a question', () => {
  async function fillForm(app: ReturnType<typeof createAppWithAda>) {
    await app.launch('/prompts');
    await pressButton('Ask a question');
    await pressButton(/Who is it for/);
    await pressButton(/^Ada, born/);
    await typeText('Your question', 'Who taught you to sew?');
  }

  it('shows the sent question under Prompts', async () => {
    await fillForm(createAppWithAda());

    await pressButton('Send question');

    expect(await screen.findByText('Clara asks Ada')).toBeOnTheScreen();
  });

  it('shows an error for each empty field', async () => {
    await createAppWithAda().launch('/prompts-ask');

    await pressButton('Send question');

    expect(await screen.findByText('Choose who should answer.')).toBeOnTheScreen();
    expect(screen.getByText(/Write a question/)).toBeOnTheScreen();
  });

  it('keeps the text when sending fails', async () => {
    const app = createAppWithAda();
    await fillForm(app);
    await app.setOnline(false);

    await pressButton('Send question');

    expect(await screen.findByText(/We can’t reach Oftentold/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Who taught you to sew?');
  });
});

describe('Gaps', () => {
  it('labels covered decades and gaps', async () => {
    const app = createAppWithAda();
    addStory(app.state, app.familyId, { tellerPersonId: app.ada.id, yearStart: 1962 });
    await app.launch(`/book/${app.ada.id}?tab=gaps`);

    expect(await screen.findByLabelText('1960s, 1 story')).toBeOnTheScreen();
    expect(screen.getByLabelText('1950s, not told yet')).toBeOnTheScreen();
  });

  it("opens Record with a gap's question", async () => {
    const app = createAppWithAda();
    await app.launch(`/book/${app.ada.id}?tab=gaps`);

    await pressButton('Record a story from the 1970s');

    await waitFor(() => expect(app.getPathname()).toBe('/record'));
    expect(await screen.findByText(/You were 30 in 1970/)).toBeOnTheScreen();
  });

  it("does not pass another person's question to Plan", async () => {
    const app = createAppWithAda({});
    await app.launch(`/book/${app.ada.id}?tab=gaps`);
    await screen.findByText('0 of 9 decades told');

    await pressButton('Record a story from the 1970s');

    expect(app.getPathname()).toBe('/plan');
    expect(app.getSearchParams()).not.toHaveProperty('promptText');
  });

  it('offers to record a mentioned person', async () => {
    const app = createAppWithAda();
    addMentionOfBen(app);
    await app.launch(`/book/${app.ada.id}?tab=gaps`);

    await pressButton('Record Ben');

    expect(await screen.findByRole('button', { name: /telling.*Ben/ })).toBeOnTheScreen();
  });

  it('asks for a missing birth year', async () => {
    const app = createAppWithAda();
    app.ada.birthYear = null;
    await app.launch(`/book/${app.ada.id}?tab=gaps`);

    await pressButton('Add birth year');

    expect(app.getPathname()).toBe(`/person/${app.ada.id}/edit`);
  });

  it('shows a message when no gap remains', async () => {
    const app = createAppWithAda();
    app.ada.birthYear = 2020;
    addStory(app.state, app.familyId, { tellerPersonId: app.ada.id, yearStart: 2025 });
    await app.launch(`/book/${app.ada.id}?tab=gaps`);

    expect(await screen.findByText('Every decade has a story.')).toBeOnTheScreen();
  });
});
