import { screen, userEvent } from '@testing-library/react-native';

import { buildReading } from '@testing/builders';
import { readCsvFixture } from '@testing/csv-results';
import { doublePressButton, pressButton, pressControl } from '@testing/press-control';
import { openCsvFile, readStoredValues } from '@testing/screens/csv-import-screen';
import { readStoredState } from '@testing/stored-state';

const WITHINGS_CSV = readCsvFixture('withings.csv');
const WITHINGS_READINGS = [
  buildReading({ takenAt: '2026-03-14T21:37:04Z', valueBase: 72.31 }),
  buildReading({ takenAt: '2026-03-16T07:02:11Z', valueBase: 71.84 }),
];

describe('the preview', () => {
  test('shows the first and last readings', async () => {
    await openCsvFile(WITHINGS_CSV);

    expect(screen.getByLabelText('First reading: 72.31 kilograms, 14 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last reading: 71.84 kilograms, 16 Mar 2026')).toBeOnTheScreen();
  });

  test('lists skipped rows by reason and line number', async () => {
    await openCsvFile('Date,kg\n2026-03-14,--\n2026-03-15,\n2026-03-16,80\n2026-03-17,0');

    expect(screen.getByLabelText('Not measured: Lines 2–3, 5')).toBeOnTheScreen();
  });

  test('lists a shortened note by line number', async () => {
    await openCsvFile(`Date,kg,Note\n2026-03-14,80,${'x'.repeat(281)}`);

    expect(screen.getByLabelText('Cut to 280 characters: Line 2')).toBeOnTheScreen();
  });

  test('reads another value column when one is chosen', async () => {
    await openCsvFile(WITHINGS_CSV);

    await pressButton('Value, Weight (kg)');
    await pressControl('radio', 'Fat mass (kg)');

    expect(await screen.findByLabelText(/^New reading: 14.2 kilograms/)).toBeOnTheScreen();
  });

  test('shows a message when the file has nothing new', async () => {
    await openCsvFile(WITHINGS_CSV, { readings: WITHINGS_READINGS });

    expect(screen.getByText('Weight already has every reading in this file.')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  test('adds only the readings that are new', async () => {
    const services = await openCsvFile(WITHINGS_CSV, { readings: WITHINGS_READINGS.slice(0, 1) });

    await pressButton('Import 1 reading');

    expect(await readStoredValues(services)).toEqual([72.31, 71.84]);
  });

  test('adds the readings once after a double tap', async () => {
    const services = await openCsvFile(WITHINGS_CSV);

    await doublePressButton('Import 2 readings');

    expect(await readStoredValues(services)).toEqual([72.31, 71.84]);
  });

  test('can be undone, which keeps the earlier readings', async () => {
    const services = await openCsvFile(WITHINGS_CSV, { readings: WITHINGS_READINGS.slice(0, 1) });
    await pressButton('Import 1 reading');

    await pressButton('Undo');

    expect(await readStoredValues(services)).toEqual([72.31]);
  });

  test('does not report success when the write fails', async () => {
    const services = await openCsvFile(WITHINGS_CSV);
    services.storage.writeError = new Error('database or disk is full');

    await pressButton('Import 2 readings');

    expect(screen.getByText('2 readings not saved yet')).toBeOnTheScreen();
  });
});

describe('with no tracker', () => {
  async function importIntoNewTracker() {
    const services = await openCsvFile(readCsvFixture('renpho.csv'), {
      trackers: [],
      href: '/csv-import',
    });
    await pressButton('Weight, New tracker');
    services.storage.multiSet.mockClear();
    await pressButton('Import 2 readings');
    return services;
  }

  test('creates one in the unit of the file, with a card', async () => {
    const services = await importIntoNewTracker();

    expect(await readStoredState(services)).toMatchObject({
      trackers: [{ name: 'Weight', displayUnitId: 'pound' }],
      cards: [{ kind: 'tracker' }],
    });
  });

  test('stores it and its readings in one transaction', async () => {
    const services = await importIntoNewTracker();

    expect(services.storage.multiSet).toHaveBeenCalledTimes(1);
  });

  test('opens the new tracker', async () => {
    await importIntoNewTracker();

    expect(screen.getByRole('button', { name: 'Add reading' })).toBeOnTheScreen();
  });

  test('removes it and its card on Undo', async () => {
    const services = await importIntoNewTracker();

    await pressButton('Undo');

    expect(await readStoredState(services)).toMatchObject({ trackers: [], cards: [] });
  });

  test('keeps the typed name of a new tracker after Back', async () => {
    await openCsvFile(readCsvFixture('renpho.csv'), { trackers: [], href: '/csv-import' });
    await pressButton('Set up a tracker');
    await userEvent.type(screen.getByLabelText('Name'), 'BMI');

    await pressButton('Back');
    await pressButton('Set up a tracker');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('BMI');
  });

  test('reads the column that a new custom tracker is named after', async () => {
    await openCsvFile(readCsvFixture('renpho.csv'), { trackers: [], href: '/csv-import' });
    await pressButton('Set up a tracker');

    await userEvent.type(screen.getByLabelText('Name'), 'BMI');
    await pressButton('Continue');

    expect(screen.getByLabelText(/^First reading: 25.1/)).toBeOnTheScreen();
  });
});
