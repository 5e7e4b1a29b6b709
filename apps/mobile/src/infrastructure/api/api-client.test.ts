import { routes } from '@oftentold/contracts';
import { type AxiosAdapter, AxiosError } from 'axios';
import { parseApiBaseUrl } from './api-base-url';
import { createApiClient } from './api-client';

function createClient(status: number, data: unknown, onUnauthenticated?: () => void) {
  const adapter: AxiosAdapter = async (config) => {
    const response = { status, statusText: '', headers: {}, data, config };
    if (status === 200) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return createApiClient({ baseUrl: 'https://api.example', adapter, onUnauthenticated });
}

describe('callRoute', () => {
  it('rejects with the code and details of a refusal', async () => {
    const body = { code: 'sign_in_locked', message: 'Locked', details: { lockedUntil: 'noon' } };

    await expect(createClient(429, body).callRoute(routes.getAccount)).rejects.toMatchObject(body);
  });

  it('rejects with internal_error for a code that it does not know', async () => {
    const client = createClient(409, { code: 'added_later', message: 'Refused' });

    await expect(client.callRoute(routes.getAccount)).rejects.toMatchObject({
      code: 'internal_error',
    });
  });

  it("rejects with unreachable for a proxy's error page", async () => {
    const client = createClient(502, '<html>Bad Gateway</html>');

    await expect(client.callRoute(routes.getAccount)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('rejects a response that does not match the schema', async () => {
    const client = createClient(200, { user: null });

    await expect(client.callRoute(routes.getAccount)).rejects.toMatchObject({ name: 'ZodError' });
  });

  it("reports the API's unauthenticated response", async () => {
    const onUnauthenticated = jest.fn();
    const body = { code: 'unauthenticated', message: 'Expired' };

    await expect(
      createClient(401, body, onUnauthenticated).callRoute(routes.getAccount),
    ).rejects.toThrow();

    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  });
});

describe('parseApiBaseUrl', () => {
  it('removes a trailing slash', () => {
    expect(parseApiBaseUrl('https://api.example/')).toBe('https://api.example');
  });

  it.each([undefined, '', 'api.example', 'ftp://api.example'])('refuses %p', (value) => {
    expect(() => parseApiBaseUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  });
});
