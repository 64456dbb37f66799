import { renderAsync, screen } from '@testing-library/react-native';

import { CARD_SIZES } from '@/domain/dashboards/card';
import { buildTracker } from '@testing/builders';
import { AUTO_FORMAT } from '@testing/format-options';
import { BRITISH_DATE_OPTIONS, buildReadings } from '@testing/tracker-fixtures';

import { TrackerCardView } from './tracker-card-view';

function renderCard(size, valueBaseByDate) {
  return renderAsync(
    <TrackerCardView
      size={size}
      tracker={buildTracker()}
      readings={buildReadings(valueBaseByDate)}
      formatOptions={AUTO_FORMAT}
      dateOptions={BRITISH_DATE_OPTIONS}
      onAddReading={jest.fn()}
    />,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each(CARD_SIZES)('a %s card', (size) => {
  const twoDays = { '2027-01-08': 79.4, '2027-01-09': 79 };

  test('is read as one sentence', async () => {
    await renderCard(size, twoDays);

    expect(
      screen.getByLabelText('Weight: 79 kilograms, today, down 0.4 kilograms'),
    ).toBeOnTheScreen();
  });

  test('draws a line through its readings', async () => {
    await renderCard(size, twoDays);

    const [line] = screen.root.findAll(
      (node) => node.type === 'skPath' && node.props.style === 'stroke',
    );

    expect(line.props.path.countPoints()).toBe(2);
  });

  test('offers to add the first reading', async () => {
    await renderCard(size, {});

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add reading to Weight' })).toBeOnTheScreen();
  });

  test('gives the date of an old reading', async () => {
    await renderCard(size, { '2026-05-01': 83, '2026-06-01': 82 });

    expect(screen.getByText(/1 Jun 2026/)).toBeOnTheScreen();
  });
});

test.each([78, 80])('shows a change from 79 to %i kg in the neutral color', async (valueBase) => {
  await renderCard('wide', { '2027-01-08': 79, '2027-01-09': valueBase });

  expect(screen.getByText(/1 kg · Today/)).toHaveStyle({ color: '#655D50' });
});

test('a large card with only old readings shows an empty chart and the latest value', async () => {
  await renderCard('large', { '2026-06-01': 82 });

  expect(screen.getByText('No readings in the last 30 days')).toBeOnTheScreen();
  expect(screen.getByText('82 kg')).toBeOnTheScreen();
});
