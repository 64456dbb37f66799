import { screen } from '@testing-library/react-native';

import { buildReading, buildState, buildTracker } from '@testing/builders';
import { pressButton } from '@testing/press-control';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

const STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
const OPTIONS = { initialUrl: '/settings/trackers' };

test('shows the empty state when there are no trackers', async () => {
  await renderAppWithState(buildState(), OPTIONS);

  expect(screen.getByRole('heading', { name: 'No trackers yet' })).toBeVisible();
});

test('New tracker opens the tracker form', async () => {
  await renderAppWithState(buildState(), OPTIONS);

  await pressButton('New tracker');

  expect(screen.getByText('What do you track?')).toBeVisible();
});

test('opens a tracker that has no card', async () => {
  await renderAppWithState(STATE, OPTIONS);

  await pressButton(/^Weight/);

  expect(screen.getByRole('button', { name: 'Add reading' })).toBeVisible();
});

test.each([
  ['deletes', true, buildState()],
  ['keeps', false, STATE],
])('%s a tracker when isConfirmed is %s', async (_, isConfirmed, expectedState) => {
  const services = await renderAppWithState(STATE, OPTIONS);
  services.dialogs.isConfirmed = isConfirmed;

  await pressButton('Edit');
  await pressButton('Delete Weight');

  expect(await readStoredState(services)).toEqual(expectedState);
});
