import cors from '@fastify/cors';
import { createServer } from '../../apps/server/src/application/create-server';
import {
  createWorker,
  type WorkerDependencies,
} from '../../apps/server/src/application/create-worker';
import type { ApiDependencies } from '../../apps/server/src/application/register-routes';
import { rejectingPurchaseVerifier } from '../../apps/server/src/features/billing/purchase-verifier';
import { systemClock } from '../../apps/server/src/infrastructure/clock';
import { createDatabase, createPool } from '../../apps/server/src/infrastructure/database/database';
import type { Logger } from '../../apps/server/src/infrastructure/logger';
import { createSmtpMailer } from '../../apps/server/src/infrastructure/mail/mailer';
import { createDirectoryStorage } from '../../apps/server/src/infrastructure/storage/directory-storage';
import type { Transcriber } from '../../apps/server/src/pipeline/transcription/transcriber';
import { createFakePipeline } from '../../apps/server/test/fake-pipeline';
import type { FastifyInstance } from 'fastify';
import { type ReceivedMail, startMailInbox } from './mail-inbox';

const DEVELOPMENT_SECRET = 'development-secret-development-secret';
const MAIL_SENDER = 'Oftentold <hello@oftentold.example>';

export interface LocalBackendOptions {
  /** A migrated database that holds the gazetteer. */
  databaseUrl: string;
  storageDirectory: string;
  host: string;
  port: number;
  /** The origin of the browser preview, the only one that gets CORS headers. */
  previewOrigin: string;
  transcriber: Transcriber;
  logger: Logger;
  onMail(mail: ReceivedMail): void;
  registerExtraRoutes?(app: FastifyInstance): void;
}

export interface LocalBackend {
  baseUrl: string;
  dependencies: ApiDependencies & WorkerDependencies;
  close(): Promise<void>;
}

/** The production API and worker in one process, with a local inbox and fake store purchases. */
export async function startLocalBackend(options: LocalBackendOptions): Promise<LocalBackend> {
  const { host, port, previewOrigin, transcriber, logger } = options;
  const inbox = await startMailInbox(options.onMail);
  const pool = createPool(options.databaseUrl, logger);
  const database = createDatabase(pool);
  const baseUrl = `http://localhost:${port}`;
  const dependencies: LocalBackend['dependencies'] = {
    pool,
    database,
    logger,
    clock: { ...systemClock },
    storage: createDirectoryStorage(options.storageDirectory),
    mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, from: MAIL_SENDER }),
    purchaseVerifier: rejectingPurchaseVerifier,
    ...createFakePipeline(),
    transcriber,
    settings: {
      secret: DEVELOPMENT_SECRET,
      publicUrl: baseUrl,
      trustedProxyCount: 0,
      iosAppIds: [],
      androidPackageName: null,
      androidCertificateFingerprints: [],
      passkeyOrigins: [previewOrigin],
    },
  };

  const app = await createServer(dependencies);
  await app.register(cors, {
    origin: previewOrigin,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Location', 'Upload-Offset', 'Upload-Length'],
    maxAge: 3600,
  });
  options.registerExtraRoutes?.(app);
  await app.listen({ host, port });
  const taskRunner = await createWorker(dependencies).start({ longJobConcurrency: 1 });

  return {
    baseUrl,
    dependencies,
    async close(): Promise<void> {
      app.server.closeAllConnections();
      await Promise.all([app.close(), taskRunner.stop(), inbox.close()]);
      await pool.end();
    },
  };
}
