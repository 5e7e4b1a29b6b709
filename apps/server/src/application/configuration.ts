import { z } from 'zod';
import type { ServerSettings } from '../infrastructure/server-dependencies';
import { StartupError } from '../infrastructure/startup-error';
import type { S3Settings } from '../infrastructure/storage/s3-storage';

export type Environment = Record<string, string | undefined>;

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
  .refine((url) => new URL(url).pathname === '/', 'must be an origin without a path')
  .transform((url) => new URL(url).origin);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SECRET: z.string().min(32, 'must have at least 32 characters'),
  PUBLIC_URL: originSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).max(64).default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  IOS_APP_IDS: createListSchema(
    z.string().regex(/^\w{10}\.[\w.-]+$/, 'must look like TEAMID.bundle.identifier'),
  ),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be a colon-separated SHA-256 fingerprint'),
  ),
  PASSKEY_ORIGINS: createListSchema(originSchema),
});

const s3EnvironmentSchema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: originSchema.optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export type StorageLocation = { directory: string } | { s3: S3Settings };

export interface Configuration {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  workerConcurrency: number;
  mail: { smtpUrl: string; from: string };
  storageLocation: StorageLocation;
  settings: ServerSettings;
}

/** An empty variable counts as unset. */
export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

/** Throws one line that names every missing or wrong variable, and none of their values. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const result = schema.safeParse(omitEmptyVariables(environment));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] ? `${name} is invalid (${issue.message})` : `${name} is missing`;
  });
  throw new StartupError(`Configuration error: ${problems.join('; ')}`);
}

function readStorageLocation(environment: Environment): StorageLocation {
  const { STORAGE_DIRECTORY: directory, S3_BUCKET: bucket } = environment;
  if (Boolean(directory) === Boolean(bucket)) {
    throw new StartupError(
      'Configuration error: set exactly one of STORAGE_DIRECTORY and S3_BUCKET',
    );
  }
  if (directory) return { directory };

  const values = parseEnvironment(s3EnvironmentSchema, environment);
  return {
    s3: {
      bucket: values.S3_BUCKET,
      region: values.S3_REGION,
      endpoint: values.S3_ENDPOINT,
      accessKeyId: values.S3_ACCESS_KEY_ID,
      secretAccessKey: values.S3_SECRET_ACCESS_KEY,
    },
  };
}

export function readConfiguration(environment: Environment): Configuration {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    workerConcurrency: values.WORKER_CONCURRENCY,
    mail: { smtpUrl: values.SMTP_URL, from: values.MAIL_FROM },
    storageLocation: readStorageLocation(environment),
    settings: {
      secret: values.SECRET,
      publicUrl: values.PUBLIC_URL,
      trustedProxyCount: values.TRUSTED_PROXY_COUNT,
      iosAppIds: values.IOS_APP_IDS,
      androidPackageName: values.ANDROID_PACKAGE_NAME ?? null,
      androidCertificateFingerprints: values.ANDROID_CERTIFICATE_FINGERPRINTS,
      passkeyOrigins: values.PASSKEY_ORIGINS,
    },
  };
}
