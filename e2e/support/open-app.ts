import type { Page } from '@playwright/test';

import { NOW } from '@testing/now';

type OpenAppOptions = {
  /** Path with any of the preview's URL parameters, such as `/settings?fontScale=2`. */
  route?: string;
  /** Written before the first load only, so a reload keeps later changes. */
  storageEntries?: Record<string, string>;
  /** Start time of the page's clock, as an ISO 8601 string. */
  now?: string;
};

/** A development server builds the bundle during the first load. */
const LOAD_TIMEOUT_MS = 110_000;
const MAX_HEIGHT_WITHOUT_HOME_INDICATOR = 700;
const HOME_INDICATOR_INSET = 34;

function seedStorage(storageEntries: Record<string, string>): void {
  if (sessionStorage.getItem('isSeeded') === null) {
    Object.entries(storageEntries).forEach(([key, value]) => localStorage.setItem(key, value));
    sessionStorage.setItem('isSeeded', 'true');
  }
}

// page.clock also replaces requestAnimationFrame and performance.now, which drive the animations.
function offsetDate(offsetMs: number): void {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, dateArguments, newTarget) =>
      Reflect.construct(
        target,
        dateArguments.length === 0 ? [Date.now()] : dateArguments,
        newTarget,
      ),
  });
}

/** Reports the home indicator of dev/public/phone-frame.css as a real safe-area inset. */
async function emulateBottomInset(page: Page): Promise<void> {
  const hasHomeIndicator = (page.viewportSize()?.height ?? 0) > MAX_HEIGHT_WITHOUT_HOME_INDICATOR;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { bottom: hasHomeIndicator ? HOME_INDICATOR_INSET : 0 },
  });
}

/** Opens the preview, and resolves when the first screen shows text. Call it once for each page. */
export async function openApp(
  page: Page,
  { route = '/', storageEntries = {}, now = NOW }: OpenAppOptions = {},
): Promise<void> {
  page.on('pageerror', (error) => {
    throw error;
  });
  await emulateBottomInset(page);
  await page.addInitScript(seedStorage, storageEntries);
  await page.addInitScript(offsetDate, Date.parse(now) - Date.now());
  await page.goto(route);
  await page.locator('#root', { hasText: /\S/ }).waitFor({ timeout: LOAD_TIMEOUT_MS });
}
