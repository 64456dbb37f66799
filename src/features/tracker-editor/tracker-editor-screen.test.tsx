import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredState } from '@testing/stored-state';
import { buildTrackerInUnit } from '@testing/tracker-fixtures';
import { pressControl, renderTracker } from '@testing/tracker-screen';

const initialUrl = '/tracker-editor?trackerId=tracker-1';

test('saves a new name and color', async () => {
  const services = await renderTracker({ initialUrl });

  fireEvent.changeText(screen.getByLabelText('Name'), ' Sam ');
  await pressControl('radio', 'Teal');
  await pressControl('button', 'Save');

  expect((await readStoredState(services)).trackers).toMatchObject([
    { name: 'Sam', color: 'volume' },
  ]);
});

test('saves the unit label of a plain number', async () => {
  const services = await renderTracker({ initialUrl, tracker: buildTrackerInUnit(null) });

  fireEvent.changeText(screen.getByLabelText('Unit label'), 'steps');
  await pressControl('button', 'Save');

  expect((await readStoredState(services)).trackers).toMatchObject([{ unitLabel: 'steps' }]);
});

test('refuses a blank name', async () => {
  await renderTracker({ initialUrl });

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await pressControl('button', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the tracker a name');
});

test('does not offer to change the category of a custom tracker', async () => {
  await renderTracker({ initialUrl, tracker: buildTrackerInUnit('psi') });

  expect(screen.queryByLabelText(/^Category/)).toBeNull();
});

test('asks before discarding edits', async () => {
  const { dialogs } = await renderTracker({ initialUrl });
  await pressControl('radio', 'Teal');

  await pressControl('button', 'Close');

  expect(dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]);
});
