import { fireEvent, screen } from '@testing-library/react-native';

import { buildDashboard, buildState, buildTracker, buildTrackerCard } from '../builders';
import { NOW } from '../now';
import { pickDateTime } from '../pick-date-time';
import { pressButton, pressControl } from '../press-control';
import { pressKeys } from '../press-keys';
import {
  findChartNodes,
  getChart,
  readStoredReadings,
  renderTracker,
} from '../screens/tracker-screen';
import { readStoredState, renderAppWithState } from '../stored-state';
import { buildReadings } from '../tracker-fixtures';

describe('acceptance check 8: add reading', () => {
  beforeEach(async () => {
    await renderTracker();
    await pressButton('Add reading');
    pressKeys('80');
    fireEvent.changeText(screen.getByLabelText('Note'), 'morning');
    await pressButton('Save');
  });

  test('the list shows the reading', () => {
    expect(screen.getByLabelText('80 kilograms, Today, 09:41, morning')).toHaveTextContent(
      /morning.*80 kg/,
    );
  });

  test('the chart shows the reading', () => {
    expect(getChart()).toHaveAccessibleName('Chart of 1 reading: 80 kilograms, today');
    expect(findChartNodes('skCircle')).not.toHaveLength(0);
  });
});

describe('acceptance check 9: display unit', () => {
  const readings = buildReadings({ '2027-01-08': 80, '2027-01-09': 79 });

  async function selectDisplayUnit(unitName) {
    await pressButton(/^Display unit/);
    await pressControl('radio', unitName);
  }

  test('80 and 79 kg show in stones and pounds', async () => {
    await renderTracker({ readings });

    await selectDisplayUnit('Stones and pounds');

    expect(screen.getByLabelText(/Yesterday, 07:00/)).toHaveTextContent(/12 st 8\.4 lb$/);
    expect(screen.getByLabelText(/Today, 07:00/)).toHaveTextContent(/12 st 6\.2 lb$/);
  });

  test('switching back gives exactly 80 and 79 kg', async () => {
    const services = await renderTracker({ readings });

    await selectDisplayUnit('Stones and pounds');
    await selectDisplayUnit('Kilograms');

    expect(screen.getByLabelText('80 kilograms, Yesterday, 07:00')).toHaveTextContent(/80 kg$/);
    expect(screen.getByLabelText('79 kilograms, Today, 07:00')).toHaveTextContent(/79 kg$/);
    expect(await readStoredReadings(services)).toEqual(readings);
  });
});

describe('acceptance check 10: projection blocked', () => {
  const readings = buildReadings({ '2027-01-01': 81, '2027-01-04': 80.5 });

  test('with 2 readings the toggle is disabled and shows the hint', async () => {
    await renderTracker({ readings });

    expect(screen.getByRole('switch', { name: 'Projection' })).toBeDisabled();
    expect(screen.getByText('Needs 3+ readings over a week')).toBeOnTheScreen();
  });

  test('after a third reading 7 days on, 1M draws a dashed line with the disclaimer', async () => {
    await renderTracker({ readings, tracker: { projectionHorizon: '2w' } });
    await pressButton('Add reading');
    pressKeys('80');
    await pressButton('Date: Today');
    await pickDateTime(new Date(2027, 0, 8));
    await pressButton('Save');

    await pressControl('switch', 'Projection');
    await pressControl('radio', '1 month ahead');

    const dashedPaths = findChartNodes('skPath').filter(
      (path) => path.findAllByType('skDashPathEffect').length > 0,
    );
    expect(dashedPaths.map((path) => path.props.path.countPoints())).toEqual([2]);
    expect(screen.getByText('About 75.82 kg by 7 Feb')).toBeOnTheScreen();
    expect(screen.getByText('Estimate only, not medical advice')).toBeOnTheScreen();
  });
});

describe('acceptance check 11: delete tracker', () => {
  async function deleteSharedTracker() {
    const state = buildState({
      dashboards: [
        buildDashboard(),
        buildDashboard({ id: 'dashboard-2', name: 'Gym', sortIndex: 1 }),
      ],
      cards: [buildTrackerCard(), buildTrackerCard({ id: 'card-2', dashboardId: 'dashboard-2' })],
      trackers: [buildTracker()],
      readings: buildReadings({ '2027-01-08': 80, '2027-01-09': 79 }),
    });
    const services = await renderAppWithState(state, { now: NOW });
    await pressButton(/^Weight: 79 kilograms/);
    await pressButton('Tracker menu');
    await pressButton('Delete tracker');
    return services;
  }

  test('the cards on both dashboards disappear', async () => {
    const services = await deleteSharedTracker();

    expect(screen.getByText('No cards yet')).toBeOnTheScreen();
    expect((await readStoredState(services)).cards).toEqual([]);
  });

  test('its readings are gone from storage', async () => {
    const services = await deleteSharedTracker();

    expect([...services.storage.entries].join()).not.toMatch(/tracker-1|reading-/);
  });
});
