import type { ServerSettings } from '../../infrastructure/server-dependencies';

export function getRelyingPartyId({ publicUrl }: ServerSettings): string {
  return new URL(publicUrl).hostname;
}

/** Android reports the signing certificate's hash as the origin, where iOS and browsers report a URL. */
function createAndroidOrigin(certificateFingerprint: string): string {
  const hash = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

export function listAllowedOrigins(settings: ServerSettings): string[] {
  return [
    settings.publicUrl,
    ...settings.passkeyOrigins,
    ...settings.androidCertificateFingerprints.map(createAndroidOrigin),
  ];
}
