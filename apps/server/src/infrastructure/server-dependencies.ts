import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { MediaStorage } from './storage/media-storage';

export interface ServerSettings {
  /** The key of every HMAC: sign-in codes and media URLs. */
  secret: string;
  /** The origin at which phones reach the API, without a trailing slash. */
  publicUrl: string;
  /** The number of reverse proxies in front of the API. */
  trustedProxyCount: number;
  /** `TEAMID.bundle.identifier` of each iOS app that may use passkeys and links. */
  iosAppIds: string[];
  androidPackageName: string | null;
  /** Colon-separated SHA-256 fingerprints of the Android signing certificates. */
  androidCertificateFingerprints: string[];
  /** Web origins that may use passkeys, besides `publicUrl`. */
  passkeyOrigins: string[];
}

/** What an entry point hands to the API, the worker and the operator commands. */
export interface ServerDependencies {
  database: Database;
  storage: MediaStorage;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  settings: ServerSettings;
}

/** Connects, calls `use` and disconnects. A command that never calls it needs no configuration. */
export type WithDependencies = (
  use: (dependencies: ServerDependencies) => Promise<void>,
) => Promise<void>;
