import { createHmac, timingSafeEqual } from 'node:crypto';
import type { SignedMedia } from '@oftentold/contracts';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';

/** Expiry is rounded up to this step, so repeated responses carry the same URL. */
const EXPIRY_STEP_SEC = 60 * 60;

export interface MediaGrant {
  mediaFileId: string;
  userId: string;
  expiresAtSec: number;
}

export type SignableMedia = Pick<SignedMedia, 'id' | 'contentType' | 'sizeBytes'>;

function calculateSignature(
  secret: string,
  { mediaFileId, userId, expiresAtSec }: MediaGrant,
): string {
  return createHmac('sha256', secret)
    .update(`media:${mediaFileId}:${userId}:${expiresAtSec}`)
    .digest('base64url');
}

export function isSignatureValid(secret: string, grant: MediaGrant, signature: string): boolean {
  const expected = Buffer.from(calculateSignature(secret, grant));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** The URL works for one to two hours, and only while `userId` is a member of the file's family. */
export function signMedia(
  { settings, clock }: Pick<ServerDependencies, 'settings' | 'clock'>,
  userId: string,
  { id, contentType, sizeBytes }: SignableMedia,
): SignedMedia {
  const nowSec = clock.getNow().getTime() / 1000;
  const expiresAtSec = (Math.floor(nowSec / EXPIRY_STEP_SEC) + 2) * EXPIRY_STEP_SEC;
  const signature = calculateSignature(settings.secret, { mediaFileId: id, userId, expiresAtSec });
  return {
    id,
    url: `/files/${id}?user=${userId}&expires=${expiresAtSec}&signature=${signature}`,
    expiresAt: new Date(expiresAtSec * 1000).toISOString(),
    contentType,
    sizeBytes,
  };
}
