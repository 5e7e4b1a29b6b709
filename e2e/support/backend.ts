import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLogger } from '../../apps/server/src/infrastructure/logger';
import type { Transcriber } from '../../apps/server/src/pipeline/transcription/transcriber';
import { createTestDatabase } from '../../apps/server/test/test-database';
import { findFreePort } from '../../dev/server/free-port';
import { startLocalBackend } from '../../dev/server/local-backend';

/** The real API and worker, with their own database, storage directory, inbox and port. */
export async function startBackend(previewOrigin: string, transcriber: Transcriber) {
  const testDatabase = await createTestDatabase({ hasGazetteer: true });
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'oftentold-e2e-'));
  const signInCodes = new Map<string, string | null>();
  const backend = await startLocalBackend({
    databaseUrl: testDatabase.url,
    storageDirectory,
    host: '127.0.0.1',
    port: await findFreePort(),
    previewOrigin,
    transcriber,
    logger: createLogger(process.env.LOG_LEVEL ?? 'error'),
    onMail: ({ recipient, signInCode }) => signInCodes.set(recipient, signInCode),
  });
  await backend.startWorker();

  return {
    ...backend,
    database: backend.dependencies.database,

    /** Returns the code in the last message to `email`. Call it once the app asks for the code. */
    getSignInCode(email: string): string {
      const code = signInCodes.get(email);
      if (!code) throw new Error(`The inbox has no sign-in code for ${email}`);
      return code;
    },

    async close() {
      await backend.close();
      await testDatabase.drop();
      await rm(storageDirectory, { recursive: true });
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
