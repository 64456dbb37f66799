import type { Locator, Page } from '@playwright/test';

import { startTouch } from './touch';

export function getCard(page: Page, title: string): Locator {
  return page.getByTestId('dashboard-card').filter({ has: page.getByLabel(`${title}:`) });
}

export async function openCardMenu(page: Page, title: string): Promise<void> {
  const touch = await startTouch(getCard(page, title));
  await page.getByRole('button', { name: 'Duplicate' }).waitFor();
  await touch.endTouch();
}
