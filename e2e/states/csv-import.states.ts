import { type Page, test } from '@playwright/test';

import { createStorageEntries } from '@/persistence/storage-entries';
import { buildReading, buildState, buildTracker } from '@testing/builders';
import { NOW } from '@testing/now';

import { generateReadings } from '../../dev/demo-data/generate-readings';
import { captureState } from '../support/capture-state';
import { chooseFile, openFileChooser } from '../support/choose-file';
import { openApp } from '../support/open-app';
import { tapButton, tapControl } from '../support/tap-control';

const WEIGHT_ROUTE = '/csv-import?trackerId=tracker-1';
const STORAGE_ENTRIES = createStorageEntries(
  buildState({
    trackers: [buildTracker()],
    readings: [buildReading({ takenAt: '2026-01-05T07:00:00Z', valueBase: 80 })],
  }),
);
const ACTIVITIES_CSV = `Activity Type,Date,Title,Distance,Time
Running,01/04/2026 07:05,Canal loop,5.02,00:27:41
Cycling,03/04/2026 09:30,Coast road,41.30,01:38:12
Running,06/04/2026 18:10,Intervals,7.40,00:39:05
Treadmill Running,09/04/2026 06:45,Gym,4.00,00:23:30
Running,11/04/2026 08:00,Long run,12.60,01:11:52`;

function createHistoryCsv() {
  const rows = generateReadings({
    trackerId: 'tracker-1',
    readingCount: 1826,
    now: new Date(NOW),
    getTrendValue: (daysAgo) => 78 + daysAgo / 160 + 1.4 * Math.sin(daysAgo / 58),
    noiseAmplitude: 0.4,
  }).map(({ takenAt, valueBase }) => `${takenAt},${valueBase},14.2,`);
  rows.splice(210, 0, '2022-08-08 07:12,,14.1,', '2022-08-09 07:03,,,', '2022-08-32,88.1,,');
  const header = 'Date,"Weight (kg)","Fat mass (kg)",Comments';
  return [header, ...rows, '2026-01-05 07:00,80,,After a run', '2031-01-01,77,,'].join('\n');
}

async function chooseCsvFile(page: Page, content: string | Uint8Array, name = 'weight.csv') {
  await chooseFile(page, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  await page.getByText('your file…').waitFor({ state: 'detached' });
}

test('CSV import with no tracker', async ({ page }) => {
  await openApp(page, { route: '/csv-import' });
  await captureState(page, 'csv-import-start');
  await chooseCsvFile(page, createHistoryCsv());
  await captureState(page, 'csv-import-no-tracker');
  await tapButton(page, 'Set up a tracker');
  await captureState(page, 'csv-import-new-tracker');
  await tapButton(page, 'Back');
  await tapButton(page, 'Weight, New tracker');
  await tapButton(page, /^Import/);
  await page.getByRole('button', { name: 'Add reading' }).last().waitFor();
  await captureState(page, 'csv-import-done');
});

test('CSV import preview', async ({ page }) => {
  await openApp(page, { route: WEIGHT_ROUTE, storageEntries: STORAGE_ENTRIES });
  await chooseCsvFile(page, 'Date,Weight (kg)\n2026-01-05 07:00,80');
  await captureState(page, 'csv-import-nothing-new');
  await chooseCsvFile(page, createHistoryCsv());
  await captureState(page, 'csv-import-preview');
  await page.getByText('Not measured').scrollIntoViewIfNeeded();
  await captureState(page, 'csv-import-skipped-rows');
  await tapButton(page, /^Value/);
  await captureState(page, 'csv-import-column-picker');
});

test('CSV import of a two-digit year and a long note', async ({ page }) => {
  await openApp(page, { route: WEIGHT_ROUTE, storageEntries: STORAGE_ENTRIES });
  await chooseCsvFile(
    page,
    `Date,kg,Note\n12/03/14,80,${'x'.repeat(300)}\n12/03/15,,\n12/03/16,79,`,
  );
  await captureState(page, 'csv-import-question-year');
  await tapButton(page, /Year first/);
  await page.getByText('Columns').waitFor();
  await captureState(page, 'csv-import-preview-long-note');
  await page.getByText('Cut to 280 characters').scrollIntoViewIfNeeded();
  await captureState(page, 'csv-import-shortened-notes');
});

test('CSV import questions', async ({ page }) => {
  await openApp(page, { route: '/csv-import', storageEntries: STORAGE_ENTRIES });
  await chooseCsvFile(page, ACTIVITIES_CSV, 'Activities.csv');
  await captureState(page, 'csv-import-question-tracker');
  await tapButton(page, /^Weight/);
  await captureState(page, 'csv-import-question-column');
  await tapButton(page, 'Back');
  await tapButton(page, 'Distance, New tracker');
  await tapControl(page, 'checkbox', /^Running/);
  await tapControl(page, 'checkbox', /^Treadmill/);
  await captureState(page, 'csv-import-question-rows');
  await tapButton(page, 'Continue');
  await captureState(page, 'csv-import-question-date');
  await tapButton(page, /Day first/);
  await captureState(page, 'csv-import-question-unit');
  await tapButton(page, /^Kilometres/);
  await page.getByText('Columns').waitFor();
  await captureState(page, 'csv-import-preview-answers');
});

test('CSV import errors', async ({ page }) => {
  await openApp(page, { route: WEIGHT_ROUTE, storageEntries: STORAGE_ENTRIES });
  const contentsByErrorName = {
    empty: '',
    'not-utf-8': new Uint8Array([0xff, 0xfe, 0x44, 0x00]),
    'too-large': new Uint8Array(20_000_001),
    'no-table': '{"schemaVersion":1}',
    'unclosed-quote': 'Date,Weight (kg),Note\n2026-03-14,80,"tired\n2026-03-15,81,',
    'too-many-rows': `Date,Weight (kg)\n${'2026-03-14,80\n'.repeat(100_001)}`,
    'no-usable-rows': 'Date,Weight (kg)\n2031-03-14,80\n2026-03-15,--\n2026-03-16,heavy',
  };
  for (const [errorName, content] of Object.entries(contentsByErrorName)) {
    await chooseCsvFile(page, content);
    await captureState(page, `csv-import-error-${errorName}`);
  }
  const fileChooser = await openFileChooser(page);
  await captureState(page, 'csv-import-progress');
  const buffer = Buffer.from('Date,Weight (g)\n2026-03-14,"3,450"');
  await fileChooser.setFiles({ name: 'baby.csv', mimeType: 'text/csv', buffer });
  await captureState(page, 'csv-import-question-number');
  await tapButton(page, /^Thousands/);
  await captureState(page, 'csv-import-preview-one-reading');
});

test('CSV import at 200% text', async ({ page }) => {
  await openApp(page, { route: `${WEIGHT_ROUTE}&fontScale=2`, storageEntries: STORAGE_ENTRIES });
  await captureState(page, 'csv-import-start-large-text');
  await chooseCsvFile(page, createHistoryCsv().replace('Weight (kg)', 'Weight'));
  await captureState(page, 'csv-import-question-large-text');
  await tapButton(page, /^Kilograms/);
  await page.getByText('Columns').waitFor();
  await captureState(page, 'csv-import-preview-large-text');
  await page.getByText('Date not recognised').scrollIntoViewIfNeeded();
  await captureState(page, 'csv-import-skipped-rows-large-text');
});
