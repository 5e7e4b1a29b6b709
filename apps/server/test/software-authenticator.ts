import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@oftentold/contracts';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

type CborValue = Parameters<typeof isoCBOR.encode>[0];

const USER_PRESENT_AND_VERIFIED_FLAGS = 0x05;
const ATTESTED_CREDENTIAL_FLAG = 0x40;

function hashBytes(bytes: string | Buffer): Buffer {
  return createHash('sha256').update(bytes).digest();
}

/** The signature counter stays 0, as it does for a synced passkey. */
function createAuthenticatorData(rpId: string, flags: number): Buffer {
  return Buffer.concat([hashBytes(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
}

/** A WebAuthn authenticator that holds one ES256 credential and reports `origin`. */
export function createSoftwareAuthenticator(
  origin: string,
  { attestationFormat = 'none', credentialIdBytes = 16 } = {},
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(credentialIdBytes);
  const id = credentialId.toString('base64url');
  const credential = { id, rawId: id, type: 'public-key' as const };

  function encodePublicKey(): Uint8Array {
    const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map<number, CborValue>([
        [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
        [cose.COSEKEYS.alg, cose.COSEALG.ES256],
        [cose.COSEKEYS.crv, cose.COSECRV.P256],
        [cose.COSEKEYS.x, new Uint8Array(Buffer.from(x, 'base64url'))],
        [cose.COSEKEYS.y, new Uint8Array(Buffer.from(y, 'base64url'))],
      ]),
    );
  }

  return {
    createCredential({ challenge, rp }: PasskeyCreationOptions): PasskeyAttestation {
      const clientData = Buffer.from(
        JSON.stringify({ type: 'webauthn.create', challenge, origin }),
      );
      const aaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        createAuthenticatorData(rp.id, USER_PRESENT_AND_VERIFIED_FLAGS | ATTESTED_CREDENTIAL_FLAG),
        aaguid,
        Buffer.from([credentialIdBytes >> 8, credentialIdBytes & 0xff]),
        credentialId,
        encodePublicKey(),
      ]);
      const attestation = isoCBOR.encode(
        new Map<string, CborValue>([
          ['fmt', attestationFormat],
          ['attStmt', new Map()],
          ['authData', new Uint8Array(authData)],
        ]),
      );
      return {
        ...credential,
        response: {
          clientDataJSON: clientData.toString('base64url'),
          attestationObject: Buffer.from(attestation).toString('base64url'),
        },
      };
    },

    getCredential({ challenge, rpId }: PasskeyRequestOptions): PasskeyAssertion {
      const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
      const authenticatorData = createAuthenticatorData(rpId, USER_PRESENT_AND_VERIFIED_FLAGS);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, hashBytes(clientData)]),
        privateKey,
      );
      return {
        ...credential,
        response: {
          clientDataJSON: clientData.toString('base64url'),
          authenticatorData: authenticatorData.toString('base64url'),
          signature: signature.toString('base64url'),
        },
      };
    },
  };
}

export type SoftwareAuthenticator = ReturnType<typeof createSoftwareAuthenticator>;
