import type { PasskeyAttestation } from '@oftentold/contracts';
import { decodeAttestationObject, isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';

/**
 * Converts the attestation to format `none`, which the server requests. For any other format the
 * library validates a certificate chain, and fetches the revocation lists that its certificates
 * name without a timeout.
 */
export function removeAttestationStatement(credential: PasskeyAttestation): PasskeyAttestation {
  const { response } = credential;
  const original = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const converted = new Map<string, string | Uint8Array | Map<string, never>>([
    ['fmt', 'none'],
    ['attStmt', new Map<string, never>()],
    ['authData', original.get('authData')],
  ]);
  const attestationObject = isoBase64URL.fromBuffer(isoCBOR.encode(converted));
  return { ...credential, response: { ...response, attestationObject } };
}
