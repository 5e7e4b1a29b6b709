import type { PurchaseVerifier } from '../features/billing/purchase-verifier';
import { StartupError } from '../infrastructure/startup-error';
import { startTemporaryDirectoryCleanup } from '../infrastructure/temporary-directory';
import type { Configuration } from './configuration';
import { createServer } from './create-server';
import { openDependencies } from './open-dependencies';
import { registerShutdown } from './process-lifecycle';

/** Transfers that still run this long after a shutdown signal are cut. Clients resume them. */
const REQUEST_DRAIN_TIMEOUT_MS = 15_000;

export async function runApi(
  configuration: Configuration,
  purchaseVerifier: PurchaseVerifier,
): Promise<void> {
  const dependencies = await openDependencies(configuration);
  startTemporaryDirectoryCleanup(dependencies.logger);
  const app = await createServer({ ...dependencies, purchaseVerifier });
  await app.ready();

  registerShutdown(dependencies.logger, async () => {
    setTimeout(() => app.server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    await app.close();
    await dependencies.pool.end();
  });

  const { host, port } = configuration;
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port} (${error.code})`);
  });
}
