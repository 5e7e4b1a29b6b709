import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { createSessionForEmail } from '../../apps/server/src/features/auth/auth-service';
import { registerRoute } from '../../apps/server/src/infrastructure/http/register-route';
import { type TestLogin, testLoginRoute } from '../app/test-login-route';
import { DEMO_OWNER_EMAIL, DEMO_READER_EMAIL } from './demo/demo-family';

function getLoginEmail(login: TestLogin): string {
  if (login === 'owner') return DEMO_OWNER_EMAIL;
  if (login === 'reader') return DEMO_READER_EMAIL;
  return `guest@${randomUUID().slice(0, 8)}.example.com`;
}

export function registerTestLogins(app: FastifyInstance): void {
  const { database, clock } = app.dependencies;
  registerRoute(app, testLoginRoute, ({ body }) =>
    createSessionForEmail(database, getLoginEmail(body.login), clock.getNow()),
  );
}
