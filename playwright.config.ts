import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import { LARGE_VIEWPORT, SCREENSHOT_VARIANTS } from './e2e/support/variants';

const EXPORT_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const EXPORT_URL = `http://localhost:${EXPORT_PORT}`;

const exportServer = {
  command: `npx expo export --platform web && node ../scripts/serve-preview-export.js ${EXPORT_PORT}`,
  cwd: 'dev',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: EXPORT_URL,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: process.env.PREVIEW_URL === undefined ? exportServer : undefined,
  use: {
    baseURL: process.env.PREVIEW_URL ?? EXPORT_URL,
    actionTimeout: 20_000,
    viewport: LARGE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Each chart holds a WebGL context, and the default limit is 16.
      args: ['--max-active-webgl-contexts=64'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmarks/screens',
      testMatch: '*.bench.ts',
      workers: 1,
      timeout: 600_000,
    },
    ...SCREENSHOT_VARIANTS.map(({ name, viewport, colorScheme }) => ({
      name,
      testMatch: 'states/*.states.ts',
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
      teardown: 'contact-sheets',
    })),
    {
      name: 'contact-sheets',
      testMatch: 'support/contact-sheets.teardown.ts',
      use: { isMobile: false, deviceScaleFactor: 1.25 },
    },
  ],
});
