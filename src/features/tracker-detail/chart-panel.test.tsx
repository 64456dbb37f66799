import { screen } from '@testing-library/react-native';

import { buildReading } from '@testing/builders';
import { dragPanGesture, fireGesture } from '@testing/gestures';
import { pressButton, pressControl } from '@testing/press-control';
import { findChartNodes, getChart, renderTracker } from '@testing/screens/tracker-screen';
import { buildReadings } from '@testing/tracker-fixtures';

const readings = [
  buildReading({ takenAt: '2024-03-15T07:30:00Z', valueBase: 90, note: 'first day' }),
  ...buildReadings({ '2026-12-01': 83, '2026-12-26': 81, '2027-01-09': 80 }),
];

function countLines() {
  return findChartNodes('skPath').filter((path) => path.props.style === 'stroke').length;
}

test('gives the chart a spoken summary', async () => {
  await renderTracker({ readings });

  expect(getChart()).toHaveAccessibleName(
    'Chart of 2 readings. First 81 kilograms, 26 Dec 2026. Last 80 kilograms, today. ' +
      'Lowest 80 kilograms, today. Highest 81 kilograms, 26 Dec 2026',
  );
});

test('shows the lowest, the highest and the rate per week', async () => {
  await renderTracker({ readings });

  expect(screen.getByLabelText('Lowest: 80 kilograms')).toBeOnTheScreen();
  expect(screen.getByLabelText('Highest: 81 kilograms')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per week: minus 0.5 kilograms')).toBeOnTheScreen();
});

test('takes the statistics from the chosen range', async () => {
  await renderTracker({ readings });

  await pressControl('radio', '3 months');

  expect(screen.getByLabelText('Highest: 83 kilograms')).toBeOnTheScreen();
});

test('steps back to the previous period', async () => {
  await renderTracker({ readings });

  await pressButton('Earlier period');

  expect(getChart()).toHaveAccessibleName('Chart of 1 reading: 83 kilograms, 1 Dec 2026');
});

test.each(['Later period', /Back to today/])(
  'returns to the current period with %s',
  async (name) => {
    await renderTracker({ readings });
    await pressButton('Earlier period');

    await pressButton(name);

    expect(screen.getByText('11 Dec 2026 – 9 Jan 2027')).toBeOnTheScreen();
  },
);

test.each(['Earlier period', 'Later period'])(
  'disables "%s" when every reading is in the current period',
  async (label) => {
    await renderTracker({ readings: readings.slice(-2) });

    expect(screen.getByLabelText(label)).toBeDisabled();
  },
);

test('shows the value, date and note of the reading under a held touch', async () => {
  await renderTracker({ readings });
  await pressControl('radio', 'All time');

  await dragPanGesture('chart-hold', { startX: 280, translationX: -270 });

  expect(screen.getByLabelText(/^Selected reading/)).toHaveTextContent(
    /15 Mar 2024, 07:30.*first day.*90 kg/,
  );
});

test('keeps the selected reading in view when the range narrows', async () => {
  await renderTracker({ readings });
  await pressControl('radio', 'All time');
  await fireGesture('chart-tap');

  await pressControl('radio', '1 month');

  expect(screen.getByText('25 Feb – 25 Mar 2024')).toBeOnTheScreen();
});

test('opens the selected reading', async () => {
  await renderTracker({ readings });
  await fireGesture('chart-tap');

  await pressButton(/^Selected reading/);

  expect(screen.getByText('Saved as 81 kg')).toBeOnTheScreen();
});

test('draws no line for one reading', async () => {
  await renderTracker({ readings: readings.slice(-1), tracker: { isTrendEnabled: true } });

  expect(countLines()).toBe(0);
});

test('draws equal readings as a flat line', async () => {
  await renderTracker({ readings: buildReadings({ '2027-01-01': 80, '2027-01-09': 80 }) });

  const line = findChartNodes('skPath').find((path) => path.props.style === 'stroke').props.path;

  expect(line.getPoint(1).y - line.getPoint(0).y).toBe(0);
});

test.each([
  [false, 2],
  [true, 1],
])('switching the trend line from %s leaves %i lines', async (isTrendEnabled, expectedCount) => {
  await renderTracker({ readings, tracker: { isTrendEnabled } });

  await pressControl('switch', 'Trend line');

  expect(countLines()).toBe(expectedCount);
});

test('opens an old history on all of its readings', async () => {
  await renderTracker({ readings: readings.slice(0, 2) });

  expect(getChart()).toHaveAccessibleName(/^Chart of 2 readings/);
});

describe('with no readings in range', () => {
  beforeEach(async () => {
    await renderTracker({ readings: readings.slice(0, 1) });
    await pressControl('radio', '1 month');
  });

  test('shows the empty state and the latest value', () => {
    expect(screen.getByText('No readings in this period')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latest reading: 90 kilograms, 15 Mar 2024')).toBeOnTheScreen();
  });

  test('offers the period of the latest reading', async () => {
    await pressButton('Show the latest');

    expect(getChart()).toHaveAccessibleName('Chart of 1 reading: 90 kilograms, 15 Mar 2024');
  });
});
