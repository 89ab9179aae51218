import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { OUTPUT_DIRECTORY } from '../stack/paths';
import type { TestAccount } from '../stack/stackClient';

export const SCREENSHOT_DIRECTORY = join(OUTPUT_DIRECTORY, 'screenshots');

const VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 568 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** Longer than the app's transitions. */
const SETTLE_MS = 400;

/** Chromium drops a media query's change event when the page reads the query first, so the script repeats the event. */
const COLOR_SCHEME_SCRIPT = `
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const createQuery = matchMedia;
  window.matchMedia = (query) => (query === darkQuery.media ? darkQuery : createQuery(query));
  window.announceColorScheme = () => darkQuery.dispatchEvent(new MediaQueryListEvent('change', { matches: darkQuery.matches }));`;

/** One phone-sized browser tab that shows the dev app. */
export interface Preview {
  page: Page;
  /** Pushes a route without reloading. */
  navigate(href: string): Promise<void>;
  goBack(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  /** Saves `<name>-light.png` and `<name>-dark.png`; `name` is `<screen>-<state>`. */
  capture(name: string): Promise<void>;
  /** Saves `<name>-narrow-light.png` at 320 points wide. */
  captureNarrow(name: string): Promise<void>;
}

/** `account` null shows the app signed out. */
export async function openPreview(
  browser: Browser,
  previewUrl: string,
  account: TestAccount | null,
): Promise<Preview> {
  const context = await browser.newContext({
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  // Without its sockets to Metro, the page does not reload when a file is saved.
  await context.routeWebSocket(/.*/, () => undefined);
  await context.addInitScript(COLOR_SCHEME_SCRIPT);
  const page = await context.newPage();
  page.setDefaultTimeout(60_000);
  page.on('pageerror', (error) => console.error(`Page error: ${error.message}`));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(previewUrl, { timeout: 600_000 });
  // A phone shows neither focus rings nor Metro's error toasts.
  await page.addStyleTag({
    content: '* { outline: none !important; } #error-toast { display: none; }',
  });
  await page.getByRole('button', { name: 'Email me a code' }).waitFor();
  if (account) {
    await page.evaluate(
      `cuebookPreview.signIn(${JSON.stringify(account.customToken)}).then(() => null)`,
    );
    await page.getByRole('tab', { name: 'Library' }).waitFor();
  }

  async function saveScreenshot(name: string, colorScheme: 'light' | 'dark'): Promise<void> {
    await page.emulateMedia({ colorScheme });
    await page.evaluate('announceColorScheme()');
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }

  return {
    page,
    navigate: (href) => page.evaluate(`cuebookPreview.router.push(${JSON.stringify(href)})`),
    goBack: () => page.evaluate('cuebookPreview.router.back()'),
    setOnline: (isOnline) =>
      page.evaluate(`cuebookPreview.services.connectivity.setState({ isOnline: ${isOnline} })`),
    async capture(name) {
      await saveScreenshot(name, 'dark');
      await saveScreenshot(name, 'light');
    },
    async captureNarrow(name) {
      await page.setViewportSize(NARROW_VIEWPORT);
      await saveScreenshot(`${name}-narrow`, 'light');
      await page.setViewportSize(VIEWPORT);
    },
  };
}
