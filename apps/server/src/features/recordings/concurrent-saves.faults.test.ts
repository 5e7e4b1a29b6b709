import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { addPerson, createFamily } from '../../../test/account-fixtures';
import { createRecordingInput } from '../../../test/upload-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const REQUEST_COUNT = 20;

const server = useTestServer();

/** Sends 20 requests at once on a plan of 18,000 seconds. */
async function saveConcurrently(createInputs) {
  const family = await createFamily(server, { plan: 'keepsake' });
  const { familyId, owner } = family;
  const tellerPersonId = await addPerson(server, family);
  const createInput = () =>
    createRecordingInput({ tellerPersonId, durationSec: 2500, files: [Buffer.from('segment')] });
  const responses = await Promise.all(
    createInputs(createInput).map((body) =>
      owner.sendRequest(routes.saveRecording, { params: { familyId }, body }),
    ),
  );
  const { usedSec } = await owner.callRoute(routes.getEntitlement, {});
  return { usedSec, statuses: responses.map(({ status }) => status).sort() };
}

it('accepts only the 7 of 20 concurrent recordings that the quota covers', async () => {
  const result = await saveConcurrently((createInput) =>
    Array.from({ length: REQUEST_COUNT }, createInput),
  );

  expect(result).toEqual({
    usedSec: 17_500,
    statuses: [...Array(7).fill(200), ...Array(13).fill(402)],
  });
});

it('charges 20 concurrent saves of one recording once', async () => {
  const result = await saveConcurrently((createInput) => Array(REQUEST_COUNT).fill(createInput()));

  expect(result).toEqual({ usedSec: 2500, statuses: Array(REQUEST_COUNT).fill(200) });
});
