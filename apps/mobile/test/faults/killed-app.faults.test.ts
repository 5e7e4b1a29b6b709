import axios from 'axios';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import * as accountFixtures from '../../../server/test/account-fixtures';
import { startTestServer } from '../../../server/test/test-server';
import { createAdtsBytes } from '../fakes/recording-recorder';
import { createInMemoryServer } from '../in-memory-server/in-memory-server';
import { addFamily, addPerson, addSession, addUser, grantPlan } from '../in-memory-server/seed';
import { createRecordingSetup } from '../recording-fixtures';
import { createKillablePhone } from './killable-phone';

const SEED = 1962;
const MAX_LOST_MS = 5000;
/** Models what the encoder holds in memory when the process dies. */
const UNWRITTEN_MS = 1000;

const realServer = await startTestServer();
afterAll(() => realServer.close());

const segmentPlans = fc.array(
  fc.record({
    durationMs: fc.integer({ min: 2000, max: 20_000 }),
    endEvent: fc.constantFrom('pause', 'call'),
  }),
  { minLength: 1, maxLength: 4 },
);

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function runScenario(phone, app, setup, plans) {
  const session = app.createSession(setup);
  for (const { durationMs, endEvent } of plans) {
    await session.startCapture(app.recorder);
    phone.microphone.captureMedia(durationMs);
    await app.recordStep();
    if (endEvent === 'call') phone.microphone.interruptCapture();
    await (endEvent === 'call' ? session.pollStatus() : session.pauseRecording());
  }
  await session.stopRecording();
  await app.uploadAllDrafts();
}

/** Cuts the unwritten audio off the open segment. Returns the bytes that each file then holds. */
function truncateOpenSegment({ disk, microphone }) {
  return [...microphone.capturedMsByPath].map(([path, durationMs]) => {
    if (path !== microphone.getOpenPath()) return createAdtsBytes(durationMs);
    disk.files.set(path, createAdtsBytes(durationMs - UNWRITTEN_MS));
    return disk.files.get(path);
  });
}

function createInMemoryScenario() {
  const { state, adapter } = createInMemoryServer();
  const userId = addUser(state).id;
  const familyId = addFamily(state, userId).id;
  grantPlan(state, userId, 'keepsake');
  const token = addSession(state, userId);
  return {
    state,
    getUsedSec: () => state.entitlementsByUserId.get(userId).usedSec,
    setup: createRecordingSetup({ familyId, tellerPersonId: addPerson(state, familyId).id }),
    phone: createKillablePhone({ baseUrl: 'https://api.oftentold.test', adapter, userId, token }),
  };
}

/** Returns false when the scenario ended before `killStep`. */
async function checkKillAtStep(plans, killStep) {
  const { state, getUsedSec, setup, phone } = createInMemoryScenario();
  const app = phone.launchApp(killStep);
  await Promise.race([runScenario(phone, app, setup, plans), app.kill]);
  const expectedFiles = truncateOpenSegment(phone);

  await phone.launchApp().uploadAllDrafts();
  await phone.launchApp().uploadAllDrafts();

  const uploadedFiles = state.mediaFiles
    .filter((file) => file.uploadedBy)
    .map((file) => file.bytes);
  expect(uploadedFiles.map(hashBytes)).toEqual(expectedFiles.map(hashBytes));
  expect(state.stories.map(({ status }) => status)).toEqual(
    expectedFiles.length > 0 ? ['processing'] : [],
  );
  expect(getUsedSec()).toBe(state.stories[0]?.durationSec ?? 0);
  expect([...phone.disk.files.keys()]).toEqual([]);
  return app.isKilled();
}

it('uploads every written byte once, whichever step the app is killed at', async () => {
  await fc.assert(
    fc.asyncProperty(segmentPlans, async (plans) => {
      let killStep = 0;
      while (await checkKillAtStep(plans, killStep)) killStep += 1;
      expect(killStep).toBeGreaterThan(40);
    }),
    { seed: SEED, numRuns: 6, endOnFailure: true },
  );
});

it('has the server decode all but 5 seconds of a recording that was killed mid-segment', async () => {
  const family = await accountFixtures.createFamily(realServer, { plan: 'keepsake' });
  const tellerPersonId = await accountFixtures.addPerson(realServer, family);
  const setup = createRecordingSetup({ familyId: family.familyId, tellerPersonId });
  const { userId, token } = family.owner;
  const durations = fc.integer({ min: 6000, max: 20_000 });

  await fc.assert(
    fc.asyncProperty(durations, durations, async (closedMs, openMs) => {
      const adapter = axios.getAdapter('http');
      const phone = createKillablePhone({ baseUrl: realServer.baseUrl, adapter, userId, token });
      const app = phone.launchApp();
      const session = app.createSession(setup);
      await session.startCapture(app.recorder);
      phone.microphone.captureMedia(closedMs);
      await session.pauseRecording();
      await session.startCapture(app.recorder);
      phone.microphone.captureMedia(openMs);
      truncateOpenSegment(phone);

      await phone.launchApp().uploadAllDrafts();
      await realServer.runJobs();

      const { measuredDurationMs } = await realServer.database
        .selectFrom('recordings')
        .select('measuredDurationMs')
        .where('id', '=', session.draft.id)
        .executeTakeFirstOrThrow();
      expect(measuredDurationMs).toBeGreaterThan(closedMs + openMs - MAX_LOST_MS);
    }),
    { seed: SEED, numRuns: 4, endOnFailure: true },
  );
});
