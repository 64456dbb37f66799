import { expect, test } from '@playwright/test';

import { openApp } from './support/open-app';

test('launches with no console error', async ({ page }) => {
  const errorMessages: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errorMessages.push(message.text());
    }
  });

  await openApp(page);

  expect(errorMessages).toEqual([]);
});

test('opens the dashboard from a link to an unknown route', async ({ page }) => {
  await openApp(page, { route: '/unknown/route' });

  await expect(page).toHaveURL('/');
});
