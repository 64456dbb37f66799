import { screen } from '@testing-library/react-native';

import { parseBackup } from '@/persistence/parse-backup';
import { buildReading, buildState, buildTracker } from '@testing/builders';
import { describeOnPlatform } from '@testing/describe-on-platform';
import { doublePressButton, pressButton, pressControl } from '@testing/press-control';
import { restartApp } from '@testing/render-app';
import { renderAppWithState } from '@testing/stored-state';

const STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });

function renderSettings() {
  return renderAppWithState(STATE, { initialUrl: '/settings', now: '2027-01-09T09:41:00Z' });
}

test('draws the app in the chosen appearance', async () => {
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1E9D8' });
});

test('gives native controls the chosen appearance', async () => {
  const services = await renderSettings();

  await pressControl('radio', 'Dark');

  expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test.each([
  ['Automatic decimal places', '2.20462'],
  ['0 decimal places', '2'],
  ['6 decimal places', '2.204623'],
])('with %s, the example shows %s', async (name, expectedNumber) => {
  await renderSettings();

  await pressControl('radio', name);

  expect(screen.getByLabelText(`Example: 1 kilogram is ${expectedNumber} pounds`)).toBeVisible();
});

test.each([
  ['radio', 'Dark', true],
  ['radio', '3 decimal places', true],
  ['switch', 'Haptics', false],
])('keeps a press on the %s "%s" after a restart', async (role, name, checked) => {
  const services = await renderSettings();

  await pressControl(role, name);
  await restartApp(services, '/settings');

  expect(screen.getByRole(role, { name, checked })).toBeVisible();
});

test.each([/^Version \d+\.\d+\.\d+$/, /iPhone’s backup.*may hold your Units data/])(
  'About shows %s',
  async (text) => {
    await renderSettings();

    await pressButton('About and privacy');

    expect(screen.getByText(text)).toBeVisible();
  },
);

test('shares a backup of all data', async () => {
  const services = await renderSettings();

  await pressButton('Export a backup');

  expect(parseBackup(services.files.sharedFiles[0].text).backup.state).toEqual(STATE);
});

test('confirms an export', async () => {
  await renderSettings();

  await pressButton('Export a backup');

  expect(screen.getByText(/^Backup created/)).toBeOnTheScreen();
});

test('shares once on a double tap', async () => {
  const services = await renderSettings();

  await doublePressButton('Export a backup');

  expect(services.files.sharedFiles).toHaveLength(1);
});

test('reports a failed export', async () => {
  const services = await renderSettings();
  services.files.shareFile.mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Export a backup');

  expect(screen.getByText('Couldn’t export the file. Try again.')).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  test('saves a dated backup to a directory', async () => {
    const services = await renderSettings();

    await pressButton('Save a backup to a folder');

    expect(services.files.savedFiles).toMatchObject([{ name: 'units-backup-2027-01-09.json' }]);
  });

  test('does not confirm a canceled save', async () => {
    const services = await renderSettings();
    services.files.saveFileToDirectory.mockResolvedValueOnce('canceled');

    await pressButton('Save a backup to a folder');

    expect(screen.queryByText('Backup saved')).toBeNull();
  });
});

describeOnPlatform('ios', () => {
  test('leaves saving to the share sheet', async () => {
    await renderSettings();

    expect(screen.queryByRole('button', { name: 'Save a backup to a folder' })).toBeNull();
  });
});
