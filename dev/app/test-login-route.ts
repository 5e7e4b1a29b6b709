import { defineRoute, sessionSchema } from '@oftentold/contracts';
import { z } from 'zod';

export const testLoginSchema = z.enum(['owner', 'reader', 'new']);
export type TestLogin = z.infer<typeof testLoginSchema>;

/** Only the development server serves this route. */
export const testLoginRoute = defineRoute({
  method: 'POST',
  path: '/dev/test-logins',
  access: 'public',
  summary: 'Create a session for a test login',
  body: z.object({ login: testLoginSchema }),
  response: sessionSchema,
});
