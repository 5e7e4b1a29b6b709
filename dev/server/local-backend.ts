import cors from '@fastify/cors';
import { createServer } from '../../apps/server/src/application/create-server';
import {
  createWorker,
  type WorkerDependencies,
} from '../../apps/server/src/application/create-worker';
import type { ApiDependencies } from '../../apps/server/src/application/register-routes';
import { systemClock } from '../../apps/server/src/infrastructure/clock';
import { createDatabase, createPool } from '../../apps/server/src/infrastructure/database/database';
import type { Logger } from '../../apps/server/src/infrastructure/logger';
import { createSmtpMailer } from '../../apps/server/src/infrastructure/mail/mailer';
import type { TaskRunner } from '../../apps/server/src/infrastructure/queue/task-runner';
import { createDirectoryStorage } from '../../apps/server/src/infrastructure/storage/directory-storage';
import { createRuleExtractor } from '../../apps/server/src/pipeline/extraction/rule-extractor';
import { createGazetteerGeocoder } from '../../apps/server/src/pipeline/geocoding/gazetteer-geocoder';
import type { Transcriber } from '../../apps/server/src/pipeline/transcription/transcriber';
import { registerFakeBillingRoutes } from './fake-billing-routes';
import { fakePurchaseVerifier } from './fake-purchase-verifier';
import { type ReceivedMail, startMailInbox } from './mail-inbox';
import { registerTestLogins } from './test-logins';

const DEVELOPMENT_SECRET = 'development-secret-development-secret';
const MAIL_SENDER = 'Oftentold <hello@oftentold.example>';

interface LocalBackendOptions {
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
}

export interface LocalBackend {
  baseUrl: string;
  dependencies: ApiDependencies & WorkerDependencies;
  startWorker(): Promise<void>;
  stopWorker(): Promise<void>;
  close(): Promise<void>;
}

/** The production API and worker in one process, with a local inbox, fake purchases and test logins. */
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
    purchaseVerifier: fakePurchaseVerifier,
    extractor: createRuleExtractor(),
    geocoder: createGazetteerGeocoder(database),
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
  registerFakeBillingRoutes(app);
  registerTestLogins(app);
  await app.listen({ host, port });
  let taskRunner: TaskRunner | undefined;

  async function stopWorker(): Promise<void> {
    await taskRunner?.stop();
    taskRunner = undefined;
  }

  return {
    baseUrl,
    dependencies,
    async startWorker(): Promise<void> {
      taskRunner ??= await createWorker(dependencies).start({ longJobConcurrency: 1 });
    },
    stopWorker,
    async close(): Promise<void> {
      app.server.closeAllConnections();
      await Promise.all([app.close(), stopWorker(), inbox.close()]);
      await pool.end();
    },
  };
}
