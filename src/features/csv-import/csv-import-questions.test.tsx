import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildReading, buildTracker } from '@testing/builders';
import { readCsvFixture } from '@testing/csv-results';
import { describeOnPlatform } from '@testing/describe-on-platform';
import { pressButton, pressControl } from '@testing/press-control';
import { openCsvFile, renderCsvImport, readStoredValues } from '@testing/screens/csv-import-screen';

describe('questions', () => {
  test.each([
    ['unit', readCsvFixture('no-unit.csv'), 'Pounds, lb', /^First reading: 59.87 kilograms/],
    ['date order', readCsvFixture('ambiguous-dates.csv'), /Month first/, /^First.*4 Jan 2026/],
    ['year order', 'Date,kg\n26/03/14,80', /Year first/, /^New reading.*14 Mar 2026/],
    ['decimal separator', 'Date,g\n2026-03-14,"3,450"', /^Thousands/, /^New reading: 3.45 kilo/],
  ])('applies the chosen %s', async (_, csvText, answerName, expectedLabel) => {
    await openCsvFile(csvText);

    await pressButton(answerName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('asks again when an answer is pressed in the preview', async () => {
    await openCsvFile(readCsvFixture('no-unit.csv'));
    await pressButton('Pounds, lb');

    await pressButton('Unit, Pounds');

    expect(screen.getByText('Which unit is this?')).toBeOnTheScreen();
  });

  test('imports only the rows of the chosen person', async () => {
    const services = await openCsvFile('Date,User,kg\n2026-03-14,Anna,60\n2026-03-14,Ben,80');

    await pressControl('checkbox', /Ben/);
    await pressButton('Continue');
    await pressButton('Import 1 reading');

    expect(await readStoredValues(services)).toEqual([80]);
  });
});

describeOnPlatform('android', () => {
  test('the back button returns to the previous question', async () => {
    await openCsvFile(readCsvFixture('no-unit.csv'));
    await pressButton('Pounds, lb');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Which unit is this?')).toBeOnTheScreen();
  });
});

describe('files', () => {
  test.each([
    ['is empty', '', /no rows to import/],
    ['is not UTF-8', new Uint8Array([0xff, 0xfe, 0x44, 0x00]), /Save it as CSV UTF-8/],
    ['has no dates', 'Name,Age\nAnna,40', /needs a column of dates/],
    ['has no usable row', 'Date,kg\n2999-03-14,80', 'Date in the future'],
  ])('shows the cause when one %s', async (_, content, expectedText) => {
    await openCsvFile(content);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('rejects one over 20 MB', async () => {
    const { files } = await renderCsvImport();
    files.pickFile.mockResolvedValueOnce({ name: 'a.csv', sizeBytes: 20_000_001 });

    await pressButton('Choose file');

    expect(screen.getByText(/up to 20 MB/)).toBeOnTheScreen();
  });

  test('rejects one that would exceed 50,000 readings', async () => {
    const reading = buildReading({ trackerId: 'tracker-2' });
    const readings = Array.from({ length: 49_999 }, (_, index) => ({ ...reading, id: `${index}` }));

    await openCsvFile(readCsvFixture('withings.csv'), {
      trackers: [buildTracker(), buildTracker({ id: 'tracker-2' })],
      readings,
    });

    expect(screen.getByText(/up to 50,000 readings.*over by 1 reading\./)).toBeOnTheScreen();
  });

  test('shows progress while one is read', async () => {
    const { files } = await renderCsvImport();
    files.pickFile.mockResolvedValueOnce({
      name: 'a.csv',
      sizeBytes: 9,
      readBytes: () => new Promise(() => {}),
    });

    await pressButton('Choose file');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});
