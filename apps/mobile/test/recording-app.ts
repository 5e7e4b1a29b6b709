import type { PlanId } from '@oftentold/contracts';
import { act } from '@testing-library/react-native';
import { addPerson, grantPlan } from './in-memory-server/seed';
import { pressButton } from './interactions';
import { createSignedInApp } from './render-app';

interface AppOptions {
  plan?: PlanId;
  usedSec?: number;
}

export function advanceTime(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await pressButton(name, role);
  await advanceTime();
}

export function createRecordingApp({ plan = 'keepsake', usedSec = 0 }: AppOptions = {}) {
  const app = createSignedInApp();
  grantPlan(app.state, app.user.id, plan, usedSec);
  const ada = addPerson(app.state, app.familyId, { displayName: 'Ada' });
  return {
    ...app,
    ada,
    async captureMedia(durationMs: number, recorder = app.services.voiceRecorder) {
      recorder.captureMedia(durationMs);
      await advanceTime();
    },
  };
}

export async function startRecording(options?: AppOptions) {
  const app = createRecordingApp(options);
  await app.launch('/record');
  await pressControl('Start recording');
  return app;
}

export async function recordStory(
  app: ReturnType<typeof createRecordingApp>,
  durationMs = 120_000,
) {
  await pressControl('Start recording');
  await app.captureMedia(durationMs);
  await pressControl('Stop');
}

export async function openReview(options?: AppOptions) {
  const app = createRecordingApp(options);
  await app.launch('/record');
  await recordStory(app);
  return app;
}
