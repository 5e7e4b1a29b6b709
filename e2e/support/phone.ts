import { routes } from '@oftentold/contracts';
import type { Page } from '@playwright/test';
import type { TestUser } from '../../apps/server/test/account-fixtures';

export const DEVICES = {
  standard: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type Device = (typeof DEVICES)[keyof typeof DEVICES];

/** Runs in the page. Playwright's own offline mode would also stop the app from loading. */
function installPageHooks(apiBaseUrl: string): void {
  if (window !== window.top) return;
  localStorage.setItem('apiBaseUrl', apiBaseUrl);
  localStorage.areTestLoginsHidden ??= 'true';
  Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem('isOffline') });
}

/** Makes `page` behave as one phone that talks to the API at `apiBaseUrl`. */
export async function createPhone(page: Page, apiBaseUrl: string) {
  const devTools = await page.context().newCDPSession(page);
  await page.addInitScript(installPageHooks, apiBaseUrl);
  // A running preview would otherwise reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  const phone = {
    page,
    devTools,

    async setDevice({ viewport, insets }: Device) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
    },

    async setTextScale(scale: number) {
      await page.evaluate(
        (detail) => dispatchEvent(new CustomEvent('textscalechange', { detail })),
        scale,
      );
    },

    /** Opens the app at `path` with a stored session of `user`. */
    async signIn(user: TestUser, path = '/') {
      const account = await user.callRoute(routes.getAccount, {});
      const session = { version: 1, token: user.token, user: account.user, activeFamilyId: null };
      await page.addInitScript(
        ([text, marker]) => {
          // Once only, so that a reload keeps a later sign-out.
          if (window !== window.top || localStorage.getItem(marker)) return;
          localStorage.setItem(marker, 'true');
          localStorage.setItem('session', text);
        },
        [JSON.stringify(session), `signedIn:${crypto.randomUUID()}`],
      );
      await page.goto(path);
    },

    /** Blocks or unblocks requests to the API. The state persists across `page.reload()`. */
    async setOffline(isOffline: boolean) {
      const apiPattern = `${apiBaseUrl}/**`;
      if (isOffline) await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
      else await page.unroute(apiPattern);
      await page.evaluate((isPageOffline) => {
        localStorage.setItem('isOffline', isPageOffline ? 'true' : '');
        dispatchEvent(new Event(isPageOffline ? 'offline' : 'online'));
      }, isOffline);
    },
  };

  await phone.setDevice(DEVICES.standard);
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
