import { expect, test } from '@playwright/test';

import { openApp } from './support/open-app';
import { tapButton } from './support/tap-control';

// The scroll to a focused field follows the system keyboard, which the preview does not have.
test('submitting with no name focuses the name field', async ({ page }) => {
  await openApp(page, { route: '/card-editor?kind=tracker' });
  await tapButton(page, 'Custom');

  await tapButton(page, 'Choose size');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
});
