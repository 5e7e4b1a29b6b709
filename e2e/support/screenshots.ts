import path from 'node:path';
import type { Page } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../scripts/expo-cli';
import { DEVICES, type Phone } from './phone';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const LARGE_TEXT_SCALE = 2;
const QUIET_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 60;

/** Waits until fonts have loaded and the DOM stops changing. A looping animation ends the wait late. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietFrameCount, maxFrameCount]) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let index = 0; index < maxFrameCount && unchangedFrameCount < quietFrameCount; index++) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
      }
      observer.disconnect();
    },
    [QUIET_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/** Saves `name` in light and dark. A main screen is also saved on a small phone and in large text. */
export async function captureScreen(
  phone: Phone,
  name: string,
  { isMainScreen = false } = {},
): Promise<void> {
  const { page } = phone;
  await saveScreenshot(page, `${name}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  if (!isMainScreen) return;

  await phone.setDevice(DEVICES.small);
  await saveScreenshot(page, `${name}-small`);
  await phone.setDevice(DEVICES.standard);
  await phone.setTextScale(LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}-large-text`);
  await phone.setTextScale(1);
}
