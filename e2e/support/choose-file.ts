import type { FileChooser, Page } from '@playwright/test';

import { tapButton } from './tap-control';

export async function openFileChooser(page: Page): Promise<FileChooser> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (another )?file$/);
  return fileChooser;
}

export async function chooseFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = await openFileChooser(page);
  await fileChooser.setFiles(file);
}
