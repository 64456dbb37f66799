import type { Page } from '@playwright/test';

/** Taps the last match, since the screens below the top one stay in the DOM. */
export async function tapControl(
  page: Page,
  role: 'button' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().tap();
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return tapControl(page, 'button', name);
}
