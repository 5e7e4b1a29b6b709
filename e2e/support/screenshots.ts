import path from 'node:path';
import { darkColors, lightColors } from '@oftentold/tokens';
import { expect, type Locator, type Page } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../scripts/expo-cli';
import { DEVICES, type Phone } from './phone';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const LARGE_TEXT_SCALE = 2;
const COLOR_SCHEME_TIMEOUT_MS = 3_000;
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

/**
 * Chromium drops the change event when a render reads the media query before the next frame. The
 * switch is therefore repeated until the app has applied the scheme's background.
 */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const { background } = colorScheme === 'dark' ? darkColors : lightColors;
  const channels = [...Buffer.from(background.slice(1), 'hex')];
  let isRetry = false;

  await expect(async () => {
    if (isRetry) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await waitForStableLayout(page);
    }
    isRetry = true;
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      `rgb(${channels.join(', ')})`,
      { timeout: COLOR_SCHEME_TIMEOUT_MS },
    );
  }).toPass();
}

/** Saves a page that the server renders, which has no dark scheme. */
export async function captureDocument(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

export interface CaptureOptions {
  /** Also saves the screen on a small phone and in large text. */
  isMainScreen?: boolean;
  /** Is scrolled into view for each picture. */
  subject?: Locator;
}

/** Saves the current screen as `name` in light and dark. */
export async function captureScreen(
  phone: Phone,
  name: string,
  { isMainScreen = false, subject }: CaptureOptions = {},
): Promise<void> {
  const { page } = phone;

  async function saveScreenshot(variant: string): Promise<void> {
    await waitForStableLayout(page);
    await subject?.scrollIntoViewIfNeeded();
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${variant}.png`) });
  }

  await saveScreenshot('light');
  await setColorScheme(page, 'dark');
  await saveScreenshot('dark');
  await setColorScheme(page, 'light');
  if (!isMainScreen) return;

  await phone.setDevice(DEVICES.small);
  await saveScreenshot('small');
  await phone.setDevice(DEVICES.standard);
  await phone.setTextScale(LARGE_TEXT_SCALE);
  await saveScreenshot('large-text');
  await phone.setTextScale(1);
}
