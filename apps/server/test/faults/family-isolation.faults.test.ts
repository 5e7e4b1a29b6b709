// Every operation in the OpenAPI document is called, so a new route is covered without a new test.
import { randomUUID } from 'node:crypto';
import { routes } from '@oftentold/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/infrastructure/logger';
import { addMember, createFamily } from '../account-fixtures';
import type { TestClient } from '../test-client';
import { startTestServer } from '../test-server';
import { type CanaryFamily, createCanaryFamily } from './canary-family';
import {
  createSampleRequest,
  type IdChooser,
  listOperations,
  type Operation,
} from './sample-requests';

const CANARY = 'Zyxwquartz';
/** A search for this prefix finds the canary, and an echo of it is not a leak. */
const REQUEST_TEXT = 'Zyxwquar';
/** A client-generated `id` can collide with a resource of any of these kinds. */
const CLIENT_ID_KINDS = ['personId', 'storyId', 'attachmentId', 'mediaFileId'];
const NO_EFFECTS = { leaks: [], changedRows: [], addedRows: [] };

let logText = '';
const server = await startTestServer({
  logger: createLogger('trace', { write: (line) => (logText += line) }),
});
afterAll(() => server.close());

const target = await createCanaryFamily(server, CANARY);
const targetIds = [...Object.values(target.ids), target.owner.userId];
const operations = listOperations(await (await fetch(`${server.baseUrl}/openapi.json`)).json());

/** Runs the waiting jobs, then lists the rows of every table that contain any of `texts`. */
async function listRowsContaining(texts: string[]): Promise<string[]> {
  const { pool } = server.dependencies;
  await server.runJobs();
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const selects = tables.rows.map(
    ({ tablename }) => `select '${tablename}' || t::text as row from ${tablename} t`,
  );
  const query = `select row from (${selects.join(' union all ')}) as rows where row like any($1) order by row`;
  return (await pool.query(query, [texts.map((text) => `%${text}%`)])).rows.map(({ row }) => row);
}

/** `tellerPersonId` is a `personId`, and `user` is a `userId`. */
function getIdKind(fieldName: string): string | undefined {
  const kinds = Object.keys(target.ids);
  return (
    kinds.find((kind) => [fieldName, `${fieldName}Id`].includes(kind)) ??
    kinds.find((kind) => fieldName.toLowerCase().endsWith(kind.toLowerCase()))
  );
}

function getId(family: CanaryFamily, fieldName: string): string {
  const kind = getIdKind(fieldName);
  if (kind) return family.ids[kind]!;
  if (fieldName === 'id' || fieldName === 'challengeId') return randomUUID();
  throw new Error(`createCanaryFamily must create a resource for the id field ${fieldName}`);
}

/** Reports what the response reveals beyond the request, and how the rows about the target change. */
async function callOperation(client: TestClient, operation: Operation, chooseId: IdChooser) {
  const request = createSampleRequest(operation, REQUEST_TEXT, chooseId);
  const requestText = JSON.stringify(request);
  const rowsBefore = await listRowsContaining([CANARY, ...targetIds]);
  const response = await client.sendRequest(
    operation as Parameters<TestClient['sendRequest']>[0],
    request,
  );
  const text = await response.text();
  const rowsAfter = await listRowsContaining([CANARY, ...targetIds]);

  const secrets = [CANARY, target.owner.email, ...targetIds].filter(
    (secret) => !requestText.includes(secret),
  );
  // The caller's new resource may have the same id as a resource of another kind.
  const references = [CANARY, ...targetIds].filter(
    (secret) => !requestText.includes(`"id":"${secret}"`),
  );
  const effects = {
    leaks: secrets.filter((secret) => text.includes(secret)),
    changedRows: rowsBefore.filter((row) => !rowsAfter.includes(row)),
    addedRows: rowsAfter.filter(
      (row) => !rowsBefore.includes(row) && references.some((reference) => row.includes(reference)),
    ),
  };
  return { status: response.status, text, effects };
}

async function createRemovedMember(): Promise<TestClient> {
  const member = await addMember(server, target);
  await target.owner.callRoute(routes.removeMember, {
    params: { familyId: target.familyId, userId: member.userId },
  });
  return member;
}

/** Lists each id field of the operation with each of the target's ids that can go in it. */
function listSubstitutions(operation: Operation): { fieldIndex: number; targetId: string }[] {
  const substitutions: { fieldIndex: number; targetId: string }[] = [];
  createSampleRequest(operation, REQUEST_TEXT, (fieldName, fieldIndex) => {
    const kinds = fieldName === 'id' ? CLIENT_ID_KINDS : [fieldName];
    substitutions.push(...kinds.map((kind) => ({ fieldIndex, targetId: getId(target, kind) })));
    return '';
  });
  return substitutions;
}

describe.each(
  operations.map((operation) => [operation.method, operation.path, operation] as const),
)('%s %s', (_method, _path, operation) => {
  const nonMemberFactories = {
    'an anonymous caller': async () => server.anonymousClient,
    'a removed member': createRemovedMember,
    "another family's owner": async () => (await createFamily(server, { plan: 'legacy' })).owner,
  };

  it.each(Object.entries(nonMemberFactories))(
    'reveals and changes nothing for %s',
    async (_name, createClient) => {
      const { status, effects } = await callOperation(
        await createClient(),
        operation,
        (fieldName) => getId(target, fieldName),
      );

      expect(effects).toEqual(NO_EFFECTS);
      if (operation.path.includes(':familyId')) expect([401, 404]).toContain(status);
    },
  );

  const substitutions = operation.path.includes(':familyId')
    ? listSubstitutions(operation).slice(1)
    : [];
  it.each(substitutions)(
    "reveals and changes nothing when id field $fieldIndex of an owner's own request is foreign",
    async ({ fieldIndex, targetId }) => {
      const ownFamily = await createCanaryFamily(server, 'Neighbour');
      const { status, text, effects } = await callOperation(
        ownFamily.owner,
        operation,
        (fieldName, index) => (index === fieldIndex ? targetId : getId(ownFamily, fieldName)),
      );

      expect(effects).toEqual(NO_EFFECTS);
      expect(status, text).toBeLessThan(500);
      // A request that failed validation would prove nothing.
      expect(text).not.toMatch(/"message":"(body|params|querystring)\//);
    },
  );
});

describe('test harness', () => {
  it('detects the canary in a response to a member', async () => {
    const { effects } = await callOperation(target.owner, routes.getTree, (fieldName) =>
      getId(target, fieldName),
    );

    expect(effects.leaks).toContain(CANARY);
  });

  it('covers every route of the contracts', () => {
    expect(operations).toEqual(
      expect.arrayContaining(
        Object.values(routes).map(({ method, path }) => expect.objectContaining({ method, path })),
      ),
    );
  });
});

it('logs no family content, address or token', () => {
  const secrets = [CANARY, REQUEST_TEXT, target.owner.email, target.owner.token];

  expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
});
