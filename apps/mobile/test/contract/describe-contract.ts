import { afterAll, beforeAll, describe } from 'vitest';
import type { ContractServer } from './contract-server';
import { startInMemoryContractServer } from './in-memory-contract-server';
import { startRealContractServer } from './real-contract-server';

const SERVERS = [
  { name: 'in-memory', startServer: startInMemoryContractServer },
  { name: 'real', startServer: startRealContractServer },
];

/** Defines the same tests against both servers. `server` is filled in before the first test. */
export function describeContract(title: string, defineTests: (server: ContractServer) => void) {
  describe.each(SERVERS)(`${title} on the $name server`, ({ startServer }) => {
    const server = {} as ContractServer;
    beforeAll(async () => {
      Object.assign(server, await startServer());
    });
    afterAll(() => server.close());
    defineTests(server);
  });
}
