import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@testing/press-control';
import { renderTracker } from '@testing/screens/tracker-screen';
import { readStoredState } from '@testing/stored-state';
import { buildTrackerInUnit } from '@testing/tracker-fixtures';

const initialUrl = '/tracker-editor?trackerId=tracker-1';

test('saves a new name and color', async () => {
  const services = await renderTracker({ initialUrl });

  fireEvent.changeText(screen.getByLabelText('Name'), ' Sam ');
  await pressControl('radio', 'Teal');
  await pressButton('Save');

  expect((await readStoredState(services)).trackers).toMatchObject([
    { name: 'Sam', color: 'volume' },
  ]);
});

test('saves the unit label of a plain number', async () => {
  const services = await renderTracker({ initialUrl, tracker: buildTrackerInUnit(null) });

  fireEvent.changeText(screen.getByLabelText('Unit label'), 'steps');
  await pressButton('Save');

  expect((await readStoredState(services)).trackers).toMatchObject([{ unitLabel: 'steps' }]);
});

test('rejects a blank name', async () => {
  await renderTracker({ initialUrl });

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the tracker a name');
});

test('does not offer to change the category of a custom tracker', async () => {
  await renderTracker({ initialUrl, tracker: buildTrackerInUnit('psi') });

  expect(screen.queryByLabelText(/^Category/)).toBeNull();
});

test('asks before discarding edits', async () => {
  const { dialogs } = await renderTracker({ initialUrl });
  await pressControl('radio', 'Teal');

  await pressButton('Close');

  expect(dialogs.requests).toMatchObject([{ title: 'Discard changes?' }]);
});
