import { screen } from '@testing-library/react-native';

import { buildReading, buildState, buildTracker } from '@testing/builders';
import { describeOnPlatform } from '@testing/describe-on-platform';
import { pressButton } from '@testing/press-control';
import { renderAppWithState } from '@testing/stored-state';

async function openTrackerMenu() {
  const state = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
  const services = await renderAppWithState(state, {
    initialUrl: '/tracker/tracker-1',
    now: '2027-01-09T09:41:00Z',
  });
  await pressButton('Tracker menu');
  return services;
}

test('shows an error when the file could not be exported', async () => {
  const { files } = await openTrackerMenu();
  files.shareFile.mockRejectedValueOnce(new Error('No space left on device'));

  await pressButton('Export CSV');

  expect(await screen.findByText('Couldn’t export the file. Try again.')).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  test('saves the file to a directory', async () => {
    const { files } = await openTrackerMenu();

    await pressButton('Save CSV to a folder');

    expect(files.savedFiles).toMatchObject([{ name: 'Weight-2027-01-09.csv' }]);
  });
});
