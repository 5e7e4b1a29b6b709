import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_JSON_BODY_BYTES, routes } from '@oftentold/contracts';
import { expect, it, onTestFinished, vi } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

it('answers /ready with 200 while the database and the storage are reachable', async () => {
  expect((await fetch(`${server.baseUrl}/ready`)).status).toBe(200);
});

it('answers /ready with 503 when the storage is unreachable', async () => {
  vi.spyOn(server.dependencies.storage, 'requireAccess').mockRejectedValueOnce(new Error('ENOENT'));

  expect((await fetch(`${server.baseUrl}/ready`)).status).toBe(503);
});

it('sends the security headers', async () => {
  const { headers } = await fetch(`${server.baseUrl}/health`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

it('refuses a body above MAX_JSON_BODY_BYTES before it is sent', async () => {
  const headersOnlyRequest = request(server.baseUrl + routes.requestSignInCode.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': MAX_JSON_BODY_BYTES + 1 },
  });
  onTestFinished(() => void headersOnlyRequest.destroy());

  headersOnlyRequest.flushHeaders();

  const [response] = await once(headersOnlyRequest, 'response');
  expect(response.statusCode).toBe(413);
});
