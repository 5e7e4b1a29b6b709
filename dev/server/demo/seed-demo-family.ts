import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@oftentold/contracts';
import sharp from 'sharp';
import { createWorker } from '../../../apps/server/src/application/create-worker';
import { createSessionForEmail } from '../../../apps/server/src/features/auth/auth-service';
import { grantPlan } from '../../../apps/server/src/features/billing/subscription-service';
import type { TimedText } from '../../../apps/server/src/pipeline/transcription/transcriber';
import type { TestFamily, TestUser } from '../../../apps/server/test/account-fixtures';
import { uploadAttachment } from '../../../apps/server/test/attachment-fixtures';
import { createTestClient } from '../../../apps/server/test/test-client';
import { uploadRecording } from '../../../apps/server/test/upload-fixtures';
import type { LocalBackend } from '../local-backend';
import {
  DEMO_FAMILY_NAME,
  DEMO_OWNER_EMAIL,
  DEMO_PERSONS,
  DEMO_READER_EMAIL,
  DEMO_STORIES,
  type DemoPersonKey,
  type DemoStory,
  type DemoStoryKey,
} from './demo-family';

export interface DemoFamily extends TestFamily {
  /** A member without a plan. */
  reader: TestUser;
  personIds: Record<DemoPersonKey, string>;
  storyIds: Record<DemoStoryKey, string>;
}

function listEntries<Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
): [Key, Value][] {
  return Object.entries(record) as [Key, Value][];
}

function readDemoFile(relativePath: string): Promise<Buffer> {
  return readFile(path.join(import.meta.dirname, relativePath));
}

export async function renderDemoPicture(fileName: string): Promise<Buffer> {
  return sharp(await readDemoFile(`pictures/${fileName}`))
    .jpeg()
    .toBuffer();
}

async function signInUser(backend: LocalBackend, email: string): Promise<TestUser> {
  const { database, clock } = backend.dependencies;
  const { token, user } = await createSessionForEmail(database, email, clock.getNow());
  return { userId: user.id, email, token, ...createTestClient(backend.baseUrl, token) };
}

async function addPersons({ familyId, owner }: TestFamily): Promise<DemoFamily['personIds']> {
  const personIds = {} as DemoFamily['personIds'];
  for (const [key, { relatives, ...fields }] of listEntries(DEMO_PERSONS)) {
    personIds[key] = randomUUID();
    const addedRelatives = listEntries(relatives).map(([relativeKey, role]) => ({
      personId: personIds[relativeKey],
      role,
    }));
    await owner.callRoute(routes.createPerson, {
      params: { familyId },
      body: { ...fields, id: personIds[key], addedRelatives, isSelf: key === 'clara' },
    });
  }
  return personIds;
}

async function addReader(
  backend: LocalBackend,
  { familyId, owner }: TestFamily,
  personId: string,
): Promise<TestUser> {
  const reader = await signInUser(backend, DEMO_READER_EMAIL);
  const { code } = await owner.callRoute(routes.createInvite, {
    params: { familyId },
    body: { personId },
  });
  await reader.callRoute(routes.redeemInvite, { body: { code } });
  return reader;
}

/** Runs the whole pipeline, with the known text in place of a speech engine's output. */
async function processUploads(backend: LocalBackend, timedTexts: TimedText[]): Promise<void> {
  const transcriber = {
    engine: 'demo',
    isRoughDraft: false,
    transcribeAudio: async () => timedTexts,
  };
  await createWorker({ ...backend.dependencies, transcriber }).runDueJobs();
}

async function addStories(
  backend: LocalBackend,
  family: TestFamily,
  personIds: DemoFamily['personIds'],
): Promise<DemoFamily['storyIds']> {
  const transcriptsJson = (await readDemoFile('audio/transcripts.json')).toString();
  const transcripts = JSON.parse(transcriptsJson) as Record<DemoStoryKey, TimedText[]>;
  const storyIds = {} as DemoFamily['storyIds'];

  for (const [key, story] of listEntries<DemoStoryKey, DemoStory>(DEMO_STORIES)) {
    const storyId = await uploadRecording(backend, family, {
      tellerPersonId: personIds[story.teller],
      title: story.title,
      contentType: 'audio/ogg',
      files: [await readDemoFile(`audio/${key}.ogg`)],
    });
    for (const { picture, ...details } of story.attachments ?? []) {
      const bytes = await renderDemoPicture(picture);
      await uploadAttachment(backend, family, { ...details, storyId, bytes });
    }
    await processUploads(backend, transcripts[key]);
    storyIds[key] = storyId;
  }
  return storyIds;
}

/** Creates the family through the API. The backend's own worker must be stopped. */
export async function seedDemoFamily(backend: LocalBackend): Promise<DemoFamily> {
  const { database, clock } = backend.dependencies;
  const owner = await signInUser(backend, DEMO_OWNER_EMAIL);
  const { id: familyId } = await owner.callRoute(routes.createFamily, {
    body: { name: DEMO_FAMILY_NAME },
  });
  await grantPlan(database, {
    userId: owner.userId,
    planId: 'family_legacy',
    now: clock.getNow(),
    expiresAt: null,
  });

  const family = { familyId, owner };
  const personIds = await addPersons(family);
  const reader = await addReader(backend, family, personIds.tomas);
  const storyIds = await addStories(backend, family, personIds);
  return { ...family, reader, personIds, storyIds };
}
