import axios from 'axios';
import { findSignInCode } from '../../../../dev/server/mail-inbox';
import * as accountFixtures from '../../../server/test/account-fixtures';
import { addStory, LISBON, PORTO } from '../../../server/test/story-fixtures';
import { startTestServer } from '../../../server/test/test-server';
import { createApiClient } from '../../src/infrastructure/api/api-client';
import type { ContractFamily, ContractServer } from './contract-server';

const LOCATIONS = { Lisbon: LISBON, Porto: PORTO };

export async function startRealContractServer(): Promise<ContractServer> {
  const server = await startTestServer();
  const createClient = (token?: string) =>
    createApiClient({ baseUrl: server.baseUrl, adapter: axios.getAdapter('http'), token });
  const convertUser = ({ userId, email, token }: accountFixtures.TestUser) => ({
    ...createClient(token),
    userId,
    email,
  });
  // The fixtures read only `familyId` and `owner.userId`.
  const convertFamily = (family: ContractFamily) => family as unknown as accountFixtures.TestFamily;

  return {
    anonymous: createClient(),
    createClient,
    createUser: async (options) => convertUser(await accountFixtures.createUser(server, options)),
    async createFamily(options) {
      const { familyId, owner } = await accountFixtures.createFamily(server, options);
      return { familyId, owner: convertUser(owner) };
    },
    addMember: async (family, options) =>
      convertUser(await accountFixtures.addMember(server, convertFamily(family), options)),
    addPerson: (family, seed) => accountFixtures.addPerson(server, convertFamily(family), seed),
    addStory: (family, { placeName, ...seed }) =>
      addStory(server, convertFamily(family), {
        ...seed,
        places: placeName ? [LOCATIONS[placeName]] : [],
        audio: Buffer.alloc(16),
      }),
    getSignInCode: (email) =>
      findSignInCode(server.mailer.sentMessages.findLast(({ to }) => to === email)!.text)!,
    advanceClock: server.clock.advance,
    runJobs: server.runJobs,
    close: server.close,
  };
}
