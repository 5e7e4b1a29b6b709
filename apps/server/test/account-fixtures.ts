import { randomUUID } from 'node:crypto';
import type { PlanId } from '@oftentold/contracts';
import type { Insertable } from 'kysely';
import type { Tables } from '../src/infrastructure/database/database';
import { createSession } from '../src/infrastructure/http/sessions';
import type { ServerDependencies } from '../src/infrastructure/server-dependencies';
import { createTestClient, type TestClient } from './test-client';

/** What fixtures need from a running server. A `TestServer` is one. */
export interface FixtureServer {
  baseUrl: string;
  dependencies: Pick<ServerDependencies, 'database' | 'storage' | 'clock'>;
}

export interface TestUser extends TestClient {
  userId: string;
  email: string;
  token: string;
}

export interface TestFamily {
  familyId: string;
  owner: TestUser;
}

export async function createUser(
  server: FixtureServer,
  options: { plan?: PlanId; displayName?: string } = {},
): Promise<TestUser> {
  const { database, clock } = server.dependencies;
  const userId = randomUUID();
  const email = `user-${userId}@example.com`;
  await database
    .insertInto('users')
    .values({ id: userId, email, displayName: options.displayName ?? 'Clara' })
    .execute();
  if (options.plan) {
    await database
      .insertInto('entitlements')
      .values({ userId, plan: options.plan, startedAt: clock.getNow() })
      .execute();
  }
  const token = await createSession(database, userId, clock.getNow());
  return { userId, email, token, ...createTestClient(server.baseUrl, token) };
}

export async function createFamily(
  server: FixtureServer,
  options: { plan?: PlanId; name?: string } = {},
): Promise<TestFamily> {
  const { database } = server.dependencies;
  const owner = await createUser(server, { plan: options.plan });
  const familyId = randomUUID();
  await database
    .insertInto('families')
    .values({ id: familyId, name: options.name ?? 'Test', ownerUserId: owner.userId })
    .execute();
  await database
    .insertInto('memberships')
    .values({ familyId, userId: owner.userId, role: 'owner' })
    .execute();
  return { familyId, owner };
}

export async function addMember(
  server: FixtureServer,
  { familyId }: TestFamily,
  options: { plan?: PlanId; displayName?: string } = {},
): Promise<TestUser> {
  const member = await createUser(server, options);
  await server.dependencies.database
    .insertInto('memberships')
    .values({ familyId, userId: member.userId, role: 'member' })
    .execute();
  return member;
}

/** Returns the person's id. */
export async function addPerson(
  server: FixtureServer,
  { familyId }: TestFamily,
  fields: Partial<Insertable<Tables['persons']>> = {},
): Promise<string> {
  const person = await server.dependencies.database
    .insertInto('persons')
    .values({ familyId, displayName: 'Ada', isDeceased: Boolean(fields.deathYear), ...fields })
    .returning('id')
    .executeTakeFirstOrThrow();
  return person.id;
}
