import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { addMember, addPerson, createFamily } from '../../../test/account-fixtures';
import { addStory } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { enqueueGapDetection } from './prompt-jobs';

const QUESTION = 'Ada mentions you in a story. How do you remember it?';
const server = useTestServer();

/** A member has recorded the quoted story. The answer's transcript repeats the quotation. */
async function createQuotingStory(quote = 'Ben carried the trunk.') {
  const family = await createFamily(server);
  const { familyId, owner } = family;
  const member = await addMember(server, family);
  const sentenceTexts = ['Ben carried the trunk.'];
  const quotedStoryId = await addStory(server, family, {
    tellerPersonId: await addPerson(server, family),
    recordedByUserId: member.userId,
    title: 'The ferry',
    sentenceTexts,
  });
  const storyId = await addStory(server, family, {
    tellerPersonId: await addPerson(server, family),
    promptText: `${QUESTION} “${quote}”`,
    sentenceTexts,
  });
  await enqueueGapDetection(server.database, familyId);
  await server.runJobs();

  async function getPromptText() {
    await server.runJobs();
    return (await owner.callRoute(routes.getStory, { params: { familyId, storyId } })).promptText;
  }
  return { member, quotedStoryParams: { familyId, storyId: quotedStoryId }, getPromptText };
}

it.each(['Ben carried the trunk.', 'Ben carried…', 'The ferry'])(
  'keeps the quotation "%s" of an existing story',
  async (quote) => {
    const { getPromptText } = await createQuotingStory(quote);

    expect(await getPromptText()).toBe(`${QUESTION} “${quote}”`);
  },
);

it('removes the quotation of a deleted story', async () => {
  const { member, quotedStoryParams, getPromptText } = await createQuotingStory();

  await member.callRoute(routes.deleteStory, { params: quotedStoryParams });

  expect(await getPromptText()).toBe(QUESTION);
});

it('removes the quotation of a story that is deleted with an account', async () => {
  const { member, getPromptText } = await createQuotingStory();

  await member.callRoute(routes.deleteAccount, {
    body: { storyDisposition: 'delete', successors: [] },
  });

  expect(await getPromptText()).toBe(QUESTION);
});

it('removes a quotation whose story was deleted before the answer arrived', async () => {
  const { getPromptText } = await createQuotingStory('Rosa sold the farm.');

  expect(await getPromptText()).toBe(QUESTION);
});
