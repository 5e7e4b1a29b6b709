import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

async function bindPort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await new Promise((resolve) => server.close(resolve));
  return boundPort;
}

/** Returns `preferredPort` when it is free, and otherwise a port that the system chooses. */
export function findFreePort(preferredPort = 0): Promise<number> {
  return bindPort(preferredPort).catch(() => bindPort(0));
}
