import { routes } from '@oftentold/contracts';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { addPerson, createFamily } from '../../../test/account-fixtures';
import { waitUntilBlocked } from '../../../test/lock-fixtures';
import { addStory, LISBON } from '../../../test/story-fixtures';
import { createRecordingInput } from '../../../test/upload-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { findOrCreatePlace } from '../places/place-service';

const server = useTestServer();

async function createFixture() {
  const family = await createFamily(server, { plan: 'keepsake' });
  const { familyId, owner } = family;
  const [personId, otherPersonId] = [
    await addPerson(server, family),
    await addPerson(server, family),
  ];
  const storyId = await addStory(server, family, { tellerPersonId: otherPersonId });
  const placeId = await findOrCreatePlace(server.database, familyId, LISBON);
  const params = { familyId, personId, storyId, placeId };
  const recording = createRecordingInput({
    tellerPersonId: personId,
    files: [Buffer.from('audio')],
  });

  return {
    saveRecording: () => owner.sendRequest(routes.saveRecording, { params, body: recording }),
    changeTeller: () =>
      owner.sendRequest(routes.updateStory, {
        params,
        body: { version: 1, tellerPersonId: personId },
      }),
    addToStory: () =>
      owner.sendRequest(routes.updateStory, {
        params,
        body: { version: 1, addedPersons: [{ personId, role: 'present' }] },
      }),
    askQuestion: () =>
      owner.sendRequest(routes.askQuestion, {
        params,
        body: { targetPersonId: personId, text: 'Why?' },
      }),
    createInvite: () => owner.sendRequest(routes.createInvite, { params, body: { personId } }),
    updateResidence: () =>
      owner.sendRequest(routes.updateResidence, { params, body: { yearFrom: 1962, yearTo: null } }),
    deletePerson: () => owner.sendRequest(routes.deletePerson, { params }),
    mergePersons: () =>
      owner.sendRequest(routes.mergePersons, {
        params: { familyId, personId: otherPersonId },
        body: { version: 1, duplicatePersonId: personId, duplicateVersion: 1 },
      }),
  };
}

/** Blocks the first request at its write to `tableName` until the second request waits too. */
async function interleaveRequests(
  tableName: string,
  sendFirstRequest: () => Promise<Response>,
  sendSecondRequest: () => Promise<Response>,
): Promise<number[]> {
  const responses: Promise<Response>[] = [];
  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table ${sql.table(tableName)} in share mode`.execute(transaction);
    responses.push(sendFirstRequest());
    await waitUntilBlocked(server.database, 1);
    responses.push(sendSecondRequest());
    await waitUntilBlocked(server.database, 2);
  });
  return (await Promise.all(responses)).map((response) => response.status);
}

it.each([
  ['saveRecording', 'deletePerson', 'recordings', [200, 409]],
  ['saveRecording', 'mergePersons', 'recordings', [200, 200]],
  ['changeTeller', 'deletePerson', 'person_places', [200, 409]],
  ['changeTeller', 'mergePersons', 'person_places', [200, 200]],
  ['addToStory', 'deletePerson', 'story_persons', [200, 200]],
  ['deletePerson', 'saveRecording', 'persons', [200, 422]],
  ['deletePerson', 'changeTeller', 'persons', [200, 404]],
  ['deletePerson', 'askQuestion', 'persons', [200, 404]],
  ['deletePerson', 'createInvite', 'persons', [200, 404]],
  ['deletePerson', 'updateResidence', 'persons', [200, 404]],
  ['mergePersons', 'addToStory', 'persons', [200, 404]],
] as const)(
  'finishes %s before a concurrent %s',
  async (firstName, secondName, tableName, expectedStatuses) => {
    const requests = await createFixture();

    const statuses = await interleaveRequests(tableName, requests[firstName], requests[secondName]);

    expect(statuses).toEqual(expectedStatuses);
  },
);
