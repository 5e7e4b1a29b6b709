import * as Passkeys from 'react-native-passkeys';
import { createNativePasskeyAuthenticator } from './account-passkeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

const options = {
  challenge: 'Y2hhbGxlbmdl',
  rpId: 'example.com',
  userVerification: 'required',
  timeout: 1000,
} as const;

describe('getCredential', () => {
  it('returns the members of the assertion that the server verifies', async () => {
    const response = { clientDataJSON: 'AA', authenticatorData: 'BB', signature: 'CC' };
    const assertion = { id: 'ID', rawId: 'ID', type: 'public-key' as const, response };
    jest.mocked(Passkeys.get).mockResolvedValue({ ...assertion, clientExtensionResults: {} });

    const credential = await createNativePasskeyAuthenticator().getCredential(options);

    expect(credential).toEqual(assertion);
  });

  it.each([
    ['iOS', Object.assign(new Error('Operation failed'), { code: 'ERR_USER_CANCELLED' })],
    ['Android', new Error('UserCancelled')],
    ['Android without a passkey', new Error('NoCredentials')],
  ])('returns null for a cancellation on %s', async (_platform, error) => {
    jest.mocked(Passkeys.get).mockRejectedValue(error);

    const credential = await createNativePasskeyAuthenticator().getCredential(options);

    expect(credential).toBeNull();
  });

  it('rethrows an error that is not a cancellation', async () => {
    jest.mocked(Passkeys.get).mockRejectedValue(new Error('NotConfigured'));

    const credential = createNativePasskeyAuthenticator().getCredential(options);

    await expect(credential).rejects.toThrow('NotConfigured');
  });
});
