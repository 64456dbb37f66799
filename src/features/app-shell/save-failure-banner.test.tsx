import { screen } from '@testing-library/react-native';

import { advanceTime } from '@testing/advance-time';
import { changeAppState } from '@testing/app-state';
import { buildState } from '@testing/builders';
import { pressButton, pressControl } from '@testing/press-control';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

async function renderAfterFailedSave() {
  const services = await renderAppWithState(buildState(), { initialUrl: '/settings' });
  services.storage.writeError = new Error('database or disk is full');
  await pressControl('radio', 'Dark');
  return services;
}

function queryBanner() {
  return screen.queryByRole('alert', { name: /^Changes not saved/ });
}

test('shows after a failed save', async () => {
  await renderAfterFailedSave();

  expect(queryBanner()).toBeVisible();
});

test('shows inside a modal', async () => {
  await renderAfterFailedSave();

  await pressButton('Import a backup');

  expect(queryBanner()).toBeVisible();
});

test.each([
  ['pressing Retry', () => pressButton('Retry')],
  ['returning to the app', () => changeAppState('active')],
  ['waiting', () => advanceTime(5000)],
])('is hidden once %s has saved the change', async (_, retrySave) => {
  const services = await renderAfterFailedSave();
  services.storage.writeError = null;

  await retrySave();

  expect(queryBanner()).toBeNull();
  expect((await readStoredState(services)).settings.appearance).toBe('dark');
});
