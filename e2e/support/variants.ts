export const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Each name is a Playwright project and a subdirectory of e2e/screenshots. */
export const SCREENSHOT_VARIANTS = [
  { name: '390-light', viewport: LARGE_VIEWPORT, colorScheme: 'light' },
  { name: '390-dark', viewport: LARGE_VIEWPORT, colorScheme: 'dark' },
  { name: '320-light', viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  { name: '320-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
] as const;
