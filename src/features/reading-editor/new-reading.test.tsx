import { fireEvent, screen } from 'expo-router/testing-library';

import { buildReading } from '@testing/builders';
import { dragPanGesture } from '@testing/gestures';
import { pickDateTime } from '@testing/pick-date-time';
import { doublePressButton, pressButton } from '@testing/press-control';
import { pressKeys } from '@testing/press-keys';
import { readStoredReadings, renderTracker } from '@testing/screens/tracker-screen';
import { buildTrackerInUnit } from '@testing/tracker-fixtures';

const NEW_READING_URL = '/reading-editor?trackerId=tracker-1';
const READING = buildReading({ id: 'reading-1', takenAt: '2027-01-08T07:00:00Z', valueBase: 80 });

function renderNewReading(options = {}) {
  return renderTracker({ initialUrl: NEW_READING_URL, ...options });
}

describe('a new reading', () => {
  test('is added with "+", a drag of the ruler and Save', async () => {
    await renderTracker({ initialUrl: '/', readings: [READING] });

    await pressButton('Add reading to Weight');
    await dragPanGesture('Value ruler', { translationX: 36 });
    await pressButton('Save');

    expect(
      screen.getByLabelText('Weight: 79.7 kilograms, today, down 0.3 kilograms'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['hour-minute-second', '24→37', 1477],
    ['foot-inch', '5→11', 1.8034],
    [null, '62', 62],
  ] as const)('in %s stores the keys %s as %d', async (unitId, keySequence, expectedValueBase) => {
    const services = await renderNewReading({ tracker: buildTrackerInUnit(unitId) });

    pressKeys(keySequence);
    await pressButton('Save');

    expect(await readStoredReadings(services)).toMatchObject([
      { valueBase: expect.closeTo(expectedValueBase, 9) },
    ]);
  });

  test.each([
    ['', 'Enter a value'],
    ['±5', 'The value can’t be negative'],
  ])('with the keys "%s" is rejected with "%s"', async (keySequence, errorMessage) => {
    const services = await renderNewReading();

    pressKeys(keySequence);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessage);
    expect(await readStoredReadings(services)).toEqual([]);
  });

  test('is rejected with a time in the future', async () => {
    const services = await renderNewReading();
    pressKeys('80');

    await pressButton('Time: 09:41');
    await pickDateTime(new Date(2027, 0, 9, 9, 42));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('A reading can’t be in the future');
    expect(await readStoredReadings(services)).toEqual([]);
  });

  test('takes the offset of its own date when backdated', async () => {
    const services = await renderNewReading();
    pressKeys('80');

    await pressButton('Date: Today');
    await pickDateTime(new Date(2026, 6, 1));
    await pressButton('Save');

    expect(await readStoredReadings(services)).toMatchObject([
      { takenAt: '2026-07-01T08:41:00.000Z', utcOffsetMinutes: 60 },
    ]);
  });

  test('is saved once by a double tap', async () => {
    const services = await renderNewReading();
    pressKeys('80');

    await doublePressButton('Save');

    expect(await readStoredReadings(services)).toHaveLength(1);
  });

  test('is not reported as saved when the write fails', async () => {
    const { storage } = await renderNewReading();
    storage.writeError = new Error('database or disk is full');
    pressKeys('80');

    await pressButton('Save');

    expect(screen.getByLabelText('Weight: 80 kilograms, today')).toBeOnTheScreen();
    expect(screen.queryByText('Reading saved')).toBeNull();
  });

  test('limits the note to 280 characters', async () => {
    await renderNewReading();

    expect(screen.getByLabelText('Note')).toHaveProp('maxLength', 280);
  });

  test('stays loadable when the input delivers a note over the limit', async () => {
    const services = await renderNewReading();
    pressKeys('80');

    fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(300));
    await pressButton('Save');

    expect(await readStoredReadings(services)).toMatchObject([{ note: 'x'.repeat(280) }]);
  });

  test('stores a typed value that equals the rounded last value as it was typed', async () => {
    const services = await renderNewReading({ readings: [{ ...READING, valueBase: 79.8323 }] });

    pressKeys('79.83');
    await pressButton('Save');

    expect((await readStoredReadings(services)).at(-1).valueBase).toBe(79.83);
  });

  test('is rejected at once when 50,000 readings are stored', async () => {
    const readings = Array.from({ length: 50_000 }, (_, index) => ({
      ...READING,
      id: `id-${index}`,
    }));

    await renderNewReading({ readings });

    expect(screen.getByText(/up to 50,000 readings/)).toBeOnTheScreen();
  });
});
