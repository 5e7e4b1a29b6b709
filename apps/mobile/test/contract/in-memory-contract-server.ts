import type { PlanId } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../../server/test/fake-clock';
import { LISBON, PORTO } from '../../../server/test/story-fixtures';
import { createApiClient } from '../../src/infrastructure/api/api-client';
import { createInMemoryServer } from '../in-memory-server/in-memory-server';
import * as seed from '../in-memory-server/seed';
import { finishExports } from '../in-memory-server/export-handlers';
import type { ContractServer } from './contract-server';

const PLACES = { Lisbon: { ...LISBON, id: randomUUID() }, Porto: { ...PORTO, id: randomUUID() } };

export async function startInMemoryContractServer(): Promise<ContractServer> {
  const { state, adapter } = createInMemoryServer();
  const clock = createFakeClock();
  state.getNow = clock.getNow;
  const createClient = (token?: string) =>
    createApiClient({ baseUrl: 'https://api.oftentold.test', adapter, token });

  async function createUser({ plan }: { plan?: PlanId } = {}) {
    const { id: userId, email } = seed.addUser(state);
    if (plan) seed.grantPlan(state, userId, plan);
    return { ...createClient(seed.addSession(state, userId)), userId, email };
  }

  return {
    anonymous: createClient(),
    createClient,
    createUser,
    async createFamily(options) {
      const owner = await createUser(options);
      return { familyId: seed.addFamily(state, owner.userId, 'Test').id, owner };
    },
    async addMember({ familyId }, options) {
      const member = await createUser(options);
      seed.addMembership(state, familyId, member.userId);
      return member;
    },
    addPerson: async ({ familyId }, fields = {}) =>
      seed.addPerson(state, familyId, { isDeceased: Boolean(fields.deathYear), ...fields }).id,
    async addStory({ familyId }, { placeName, sentenceTexts, mentionedPersonIds = [], ...fields }) {
      return seed.addStory(state, familyId, {
        title: 'The summer trunk',
        ...fields,
        sentences: seed.createSentences(sentenceTexts ?? ['We came down in the summer.']),
        places: placeName ? [PLACES[placeName]] : [],
        persons: mentionedPersonIds.map((personId) => ({ personId, role: 'mentioned' })),
      }).id;
    },
    getSignInCode: (email) => state.sentSignInCodes.get(email)!,
    advanceClock: clock.advance,
    // The in-memory server finishes all other work within each request.
    runJobs: async () => finishExports(state),
    close: async () => {},
  };
}
