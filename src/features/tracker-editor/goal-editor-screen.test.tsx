import { screen } from '@testing-library/react-native';

import { pressButton } from '@testing/press-control';
import { pressKeys } from '@testing/press-keys';
import { renderTracker } from '@testing/screens/tracker-screen';
import { readStoredState } from '@testing/stored-state';
import { buildReadings } from '@testing/tracker-fixtures';

const initialUrl = '/goal-editor?trackerId=tracker-1';

test('shows the distance left to a new goal', async () => {
  await renderTracker({ readings: buildReadings({ '2027-01-09': 79 }) });

  await pressButton('Set a goal');
  pressKeys('75');
  await pressButton('Save');

  expect(screen.getByText('4 kg to go')).toBeOnTheScreen();
});

test('stores the goal in the base unit', async () => {
  const services = await renderTracker({ initialUrl, tracker: { displayUnitId: 'stone-pound' } });

  pressKeys('12');
  await pressButton('Save');

  expect((await readStoredState(services)).trackers[0].goalValueBase).toBeCloseTo(76.20351816, 9);
});

test('removes the goal', async () => {
  const services = await renderTracker({ initialUrl, tracker: { goalValueBase: 75 } });

  await pressButton('Remove goal');

  expect((await readStoredState(services)).trackers[0].goalValueBase).toBeNull();
});
