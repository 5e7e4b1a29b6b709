import { randomUUID } from 'node:crypto';
import { PLANS, type PlanId } from '@oftentold/contracts';
import { expect, type Page } from '@playwright/test';
import { chargeRecording } from '../../apps/server/src/features/billing/quota-service';
import { addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import type { Backend } from './backend';

/** Creates a family with Ada Costa, whose owner has `remainingSec` of `plan` left. */
export async function createRecordingFamily(backend: Backend, plan: PlanId, remainingSec?: number) {
  const family = await createFamily(backend, { plan });
  const adaId = await addPerson(backend, family, { displayName: 'Ada Costa', birthYear: 1940 });
  if (remainingSec !== undefined) {
    await chargeRecording(backend.database, {
      userId: family.owner.userId,
      recordingId: randomUUID(),
      durationSec: PLANS[plan].monthlyMinutes * 60 - remainingSec,
      mediaType: 'audio',
      now: new Date(),
    });
  }
  return { ...family, adaId };
}

export async function waitForRecordedTime(page: Page, durationSec: number): Promise<void> {
  async function getRecordedSec(): Promise<number> {
    const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
    return minutes * 60 + seconds;
  }
  await expect
    .poll(getRecordedSec, { intervals: [250], timeout: (durationSec + 30) * 1000 })
    .toBeGreaterThanOrEqual(durationSec);
}

export async function startRecording(page: Page, minDurationSec = 1): Promise<void> {
  await page.getByRole('button', { name: 'Start recording' }).click();
  await waitForRecordedTime(page, minDurationSec);
}

/** Records from the Record tab and ends on the Review screen. */
export async function recordStory(page: Page, minDurationSec = 2): Promise<void> {
  await startRecording(page, minDurationSec);
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
}

export async function importFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a recording' }).click();
  await (await fileChooser).setFiles(filePath);
}
