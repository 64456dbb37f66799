import type { Locator, Page } from '@playwright/test';

import { startTouch } from './touch';

export function getCard(page: Page, title: string): Locator {
  return page.getByTestId('dashboard-card').filter({ has: page.getByLabel(`${title}:`) });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().tap();
}

/** Unlike a phone, Chromium ends a long press with a click, which would land on the open menu. */
function suppressNextClick(): void {
  document.addEventListener('touchend', (event) => event.preventDefault(), { once: true });
}

export async function openCardMenu(page: Page, title: string): Promise<void> {
  const touch = await startTouch(getCard(page, title));
  await page.getByRole('button', { name: 'Duplicate' }).waitFor();
  await page.evaluate(suppressNextClick);
  await touch.release();
}
