import { screen } from '@testing-library/react-native';

import { parseBackup } from '@/persistence/parse-backup';
import { buildReading, buildState, buildTracker } from '@testing/builders';
import { createFakeLocale, createFakeServices } from '@testing/fake-services';
import { pressButton } from '@testing/press-control';
import { renderAppWithState } from '@testing/stored-state';

const STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });

/** Formatting a number throws, so Settings fails to render and the empty dashboard does not. */
function renderWithFailingSettings(initialUrl: string) {
  jest.spyOn(console, 'error').mockImplementation();
  const locale = createFakeLocale({ decimalSeparator: Symbol('not convertible to a string') });
  return renderAppWithState(STATE, { services: createFakeServices({ locale }), initialUrl });
}

test('shows an error screen when a screen fails to render', async () => {
  await renderWithFailingSettings('/settings');

  expect(screen.getByRole('heading', { name: 'Unexpected error' })).toBeVisible();
});

test('still exports a backup', async () => {
  const services = await renderWithFailingSettings('/settings');

  await pressButton('Export a backup');

  expect(parseBackup(services.files.sharedFiles[0].text).backup.state).toEqual(STATE);
});

test('trying again returns to the dashboard', async () => {
  await renderWithFailingSettings('/');
  await pressButton('Settings');

  await pressButton('Try again');

  expect(screen.getByText('No cards yet')).toBeVisible();
});
