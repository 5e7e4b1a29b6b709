import { routes } from '@oftentold/contracts';
import { detectGaps } from '../src/features/prompts/gap-detection';
import {
  addMember,
  addPerson,
  createFamily,
  type TestFamily,
  type TestUser,
} from './account-fixtures';
import { addStory } from './story-fixtures';
import type { TestServer } from './test-server';

/** The owner is a recorder. `reader` has no plan and is linked to Ada. */
export async function createPromptFixture(server: TestServer, adaFields = {}) {
  const family = await createFamily(server, { plan: 'keepsake' });
  const reader = await addMember(server, family, { displayName: 'Ada' });
  const adaId = await addPerson(server, family, { linkedUserId: reader.userId, ...adaFields });
  const params = { familyId: family.familyId };
  async function getInbox(user: TestUser) {
    await detectGaps(server.dependencies, family.familyId);
    return user.callRoute(routes.getPromptInbox, { params });
  }
  function createQuestionForAda(text = 'Who taught you to sew?') {
    return family.owner.callRoute(routes.askQuestion, {
      params,
      body: { targetPersonId: adaId, text },
    });
  }
  return { family, recorder: family.owner, reader, adaId, params, getInbox, createQuestionForAda };
}

export async function addMentionOfBen(
  server: TestServer,
  family: TestFamily,
  tellerPersonId: string,
  sentence = 'Ben carried the trunk.',
) {
  const benId = await addPerson(server, family, { displayName: 'Ben' });
  const storyId = await addStory(server, family, {
    tellerPersonId,
    mentionedPersonIds: [benId],
    sentenceTexts: ['We came in June.', sentence],
  });
  const nameSpans = JSON.stringify([
    { sentenceIndex: 1, startIndex: 0, endIndex: 3, personId: benId },
  ]);
  await server.database
    .updateTable('stories')
    .set({ nameSpans })
    .where('id', '=', storyId)
    .execute();
  return { benId, storyId };
}
