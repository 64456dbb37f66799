import { screen } from 'expo-router/testing-library';

import { advanceTime } from '@testing/advance-time';
import { changeAppState } from '@testing/app-state';
import { buildState, buildTracker } from '@testing/builders';
import { NOW } from '@testing/now';
import { pressButton, pressSheetButton } from '@testing/press-control';
import { findChartNodes, renderTracker } from '@testing/screens/tracker-screen';
import { readStoredState, renderAppWithState } from '@testing/stored-state';
import { setTimeZone } from '@testing/time-zone';
import { buildReadings } from '@testing/tracker-fixtures';

import { generateReadings } from '../../../dev/demo-data/generate-readings';

const readings = buildReadings({ '2026-12-30': 81, '2027-01-04': 80.5, '2027-01-09': 80 });

test('shows the empty state when there are no readings', async () => {
  await renderTracker();

  expect(screen.getByText('No readings yet — add your first')).toBeOnTheScreen();
});

test('offers the CSV import while empty', async () => {
  await renderTracker();

  await pressButton('Import CSV');

  expect(screen).toHavePathnameWithParams('/csv-import?trackerId=tracker-1');
});

test('returns to the dashboard for a tracker that does not exist', async () => {
  await renderTracker({ initialUrl: '/tracker/deleted' });

  expect(screen).toHavePathname('/');
});

test('shows the change since the previous reading', async () => {
  await renderTracker({ readings });

  expect(
    screen.getByText('↓ 0.5 kg since 4 Jan', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a tap on the latest value edits that reading', async () => {
  await renderTracker({ readings });

  await pressButton(/^Latest reading: /);

  expect(screen.getByText('Saved as 80 kg')).toBeOnTheScreen();
});

describe('reading list', () => {
  test('groups the readings by month, newest first', async () => {
    await renderTracker({ readings });

    const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'January 2027',
      'December 2026',
    ]);
  });

  test('renders only the first rows of 2,000 readings', async () => {
    const series = {
      trackerId: 'tracker-1',
      readingCount: 2000,
      now: new Date(NOW),
      noiseAmplitude: 1,
    };

    await renderTracker({ readings: generateReadings({ ...series, getTrendValue: () => 80 }) });

    expect(screen.getAllByLabelText(/^[\d.]+ kilograms, /).length).toBeLessThan(50);
  });
});

describe('projection', () => {
  const tracker = { isProjectionEnabled: true };
  const oldReadings = buildReadings({ '2026-06-01': 85, '2026-07-01': 84, '2027-01-09': 80 });

  test('hides the line once too few readings are recent', async () => {
    await renderTracker({ tracker, readings: oldReadings });

    expect(findChartNodes('skDashPathEffect')).toHaveLength(0);
  });

  test('names the 90 days where older readings exist', async () => {
    await renderTracker({ tracker, readings: oldReadings });

    expect(screen.getByText('Only the last 90 days count')).toBeOnTheScreen();
  });

  test('does not name the 90 days where all readings are recent', async () => {
    await renderTracker({ tracker, readings: readings.slice(1) });

    expect(screen.queryByText('Only the last 90 days count')).toBeNull();
  });
});

describe('goal', () => {
  test('shows an estimated time while the projection approaches it', async () => {
    await renderTracker({ readings, tracker: { goalValueBase: 78.5, isProjectionEnabled: true } });

    expect(screen.getByText('Goal in about 2 weeks')).toBeOnTheScreen();
  });

  test('shows no estimated time while the projection is off', async () => {
    await renderTracker({ readings, tracker: { goalValueBase: 78.5 } });

    expect(screen.queryByText(/Goal in/)).toBeNull();
  });

  test.each([
    [79.5, 'Goal 79.5 kg', 1],
    [60, '↓ Goal 60 kg', 0],
  ])(
    'marks %d kg on the chart as "%s" with %i lines',
    async (goalValueBase, chipText, lineCount) => {
      await renderTracker({ readings, tracker: { goalValueBase } });

      expect(screen.getByText(chipText)).toBeOnTheScreen();
      expect(findChartNodes('skRect')).toHaveLength(lineCount);
    },
  );
});

describe('today', () => {
  test('moves at midnight', async () => {
    await renderTracker({ readings, now: '2027-01-09T23:59:58Z' });

    await advanceTime(2000);

    expect(screen.getByLabelText('80 kilograms, Yesterday, 07:00')).toBeOnTheScreen();
  });

  test('moves the range after days in the background', async () => {
    await renderTracker({ readings });
    await changeAppState('background');

    jest.setSystemTime(new Date('2027-01-12T08:00:00Z'));
    await changeAppState('active');

    expect(screen.getByText('14 Dec 2026 – 12 Jan 2027')).toBeOnTheScreen();
  });

  test('follows a change of time zone in the background', async () => {
    await renderTracker({ readings });
    await changeAppState('background');

    setTimeZone('Pacific/Honolulu');
    await changeAppState('active');

    expect(screen.getByLabelText('80 kilograms, Tomorrow, 07:00')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  async function selectMenuItem(label) {
    await pressButton('Tracker menu');
    await pressSheetButton(label);
  }

  test.each([
    ['Edit tracker', '/tracker-editor'],
    ['Set a goal', '/goal-editor'],
    ['Import CSV', '/csv-import'],
  ])('"%s" opens %s', async (label, pathname) => {
    await renderTracker({ readings });

    await selectMenuItem(label);

    expect(screen).toHavePathnameWithParams(`${pathname}?trackerId=tracker-1`);
  });

  test('adds a card for a tracker that has none', async () => {
    const services = await renderAppWithState(buildState({ trackers: [buildTracker()] }), {
      initialUrl: '/tracker/tracker-1',
    });

    await selectMenuItem('Add card');

    expect((await readStoredState(services)).cards).toMatchObject([{ trackerId: 'tracker-1' }]);
  });

  test('offers no second card on the active dashboard', async () => {
    await renderTracker();

    await pressButton('Tracker menu');

    expect(screen.queryByText('Add card')).toBeNull();
  });

  test('shares the readings as a CSV file', async () => {
    const { files } = await renderTracker({ readings });

    await selectMenuItem('Export CSV');

    expect(files.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', text: expect.stringContaining('80.5') },
    ]);
  });

  test('gives the number of readings before deleting the tracker', async () => {
    const { dialogs } = await renderTracker({ readings });

    await selectMenuItem('Delete tracker');

    expect(dialogs.requests[0].message).toContain('its 3 readings');
  });

  test('keeps the tracker when the deletion is canceled', async () => {
    const services = await renderTracker({ readings });
    services.dialogs.isConfirmed = false;

    await selectMenuItem('Delete tracker');

    expect((await readStoredState(services)).trackers).toHaveLength(1);
  });
});
