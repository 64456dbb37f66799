import {
  buildConverterCard,
  buildDashboard,
  buildReading,
  buildState,
  buildTracker,
  buildTrackerCard,
} from '@testing/builders';

import { createBackupFile } from './create-backup-file';
import { parseBackup } from './parse-backup';

const STATE = buildState({
  cards: [buildConverterCard(), buildTrackerCard({ sortIndex: 1 })],
  trackers: [buildTracker()],
  readings: [
    buildReading({ id: 'older', takenAt: '2027-01-01T08:00:00Z' }),
    buildReading({ id: 'newer', takenAt: '2027-01-02T08:00:00Z' }),
  ],
});

function createBackupText(state = STATE) {
  return createBackupFile(state, new Date('2027-01-09T09:41:00Z')).text;
}

function parseEditedBackup(editContent) {
  const content = JSON.parse(createBackupText());
  editContent(content);
  return parseBackup(JSON.stringify(content).replace('"1e999"', '1e999'));
}

function getRecords(content, recordKind) {
  return {
    settings: [content.settings],
    dashboard: content.dashboards,
    card: content.cards,
    tracker: [content.trackers[0].tracker],
    reading: content.trackers[0].readings,
  }[recordKind];
}

function parseWithField(recordKind, field, value) {
  return parseEditedBackup((content) => (getRecords(content, recordKind)[0][field] = value));
}

test.each([
  ['', 'not-json'],
  ['Date,Weight', 'not-json'],
  ['{"format":"units-backup","sche', 'not-json'],
  ['{}', 'not-backup'],
  ['{"format":"units-backup"}', 'not-backup'],
  ['{"format":"units-backup","schemaVersion":99}', 'newer-version'],
])('reports %j as %s', (text, expectedStatus) => {
  expect(parseBackup(text)).toEqual({ status: expectedStatus });
});

test.each([
  ['settings', 'appearance', 'sepia'],
  ['settings', 'decimalPlaces', 7],
  ['settings', 'decimalPlaces', 1.5],
  ['dashboard', 'name', ''],
  ['dashboard', 'name', 'x'.repeat(31)],
  ['dashboard', 'symbol', 'unicorn'],
  ['card', 'kind', 'clock'],
  ['card', 'sortIndex', -1],
  ['card', 'fromUnitId', 'cubit'],
  ['card', 'toUnitId', 'meter'],
  ['card', 'ingredientId', 'sawdust'],
  ['card', 'lastValue', '1e999'],
  ['card', 'input', { unitId: 'meter', fieldTexts: ['1'] }],
  ['card', 'input', { unitId: 'kilogram', fieldTexts: ['1', '2'] }],
  ['card', 'input', { unitId: 'kilogram', fieldTexts: ['0x10'] }],
  ['card', 'input', { unitId: 'kilogram', fieldTexts: ['1/0'] }],
  ['tracker', 'id', '__proto__'],
  ['tracker', 'id', '../settings'],
  ['tracker', 'displayUnitId', 'meter'],
  ['tracker', 'goalValueBase', '1e999'],
  ['reading', 'id', ''],
  ['reading', 'valueBase', '80'],
  ['reading', 'valueBase', '1e999'],
  ['reading', 'takenAt', '2027-02-30T08:00:00.000Z'],
  ['reading', 'createdAt', undefined],
  ['reading', 'updatedAt', '2027-01-01'],
  ['reading', 'utcOffsetMinutes', 1441],
  ['reading', 'note', null],
])('rejects a %s whose %s is %j', (recordKind, field, value) => {
  expect(parseWithField(recordKind, field, value)).toEqual({
    status: 'invalid',
    issue: { recordKind, cause: 'invalid', field },
  });
});

test('rejects a note of 281 characters', () => {
  expect(parseWithField('reading', 'note', 'x'.repeat(281)).status).toBe('invalid');
});

test.each(['', '-', '5.', '7 3/', '-7 3/8', '1000000000000000000', '0.000000000000000001'])(
  'accepts the field text %j',
  (fieldText) => {
    const input = { unitId: 'kilogram', fieldTexts: [fieldText] };

    expect(parseWithField('card', 'input', input).status).toBe('ok');
  },
);

test.each(['dashboard', 'card', 'tracker', 'reading'])('rejects a repeated %s id', (recordKind) => {
  const result = parseEditedBackup((content) => {
    const records = recordKind === 'tracker' ? content.trackers : getRecords(content, recordKind);
    records.push(records[0]);
  });

  expect(result).toEqual({ status: 'invalid', issue: { recordKind, cause: 'duplicate-id' } });
});

test.each([
  ['settings', 'activeDashboardId', (content) => content],
  ['card', 'dashboardId', (content) => content.cards[0]],
  ['card', 'trackerId', (content) => content.cards[1]],
  ['reading', 'trackerId', (content) => content.trackers[0].readings[0]],
])('rejects a %s with an unknown %s', (recordKind, field, getRecord) => {
  expect(parseEditedBackup((content) => (getRecord(content)[field] = 'unknown'))).toEqual({
    status: 'invalid',
    issue: { recordKind, cause: 'broken-reference', field },
  });
});

test('rejects a backup with no dashboard', () => {
  expect(parseBackup(createBackupText(buildState({ dashboards: [] })))).toEqual({
    status: 'invalid',
    issue: { recordKind: 'dashboard', cause: 'missing-list' },
  });
});

test.each([
  [21, 'dashboard', buildDashboard],
  [41, 'card', buildConverterCard],
  [101, 'tracker', buildTracker],
  [50_001, 'reading', buildReading],
])('rejects %i records of kind %s', (count, recordKind, buildRecord) => {
  const records = Array.from({ length: count }, (_, index) => buildRecord({ id: `id-${index}` }));
  const state = buildState({ trackers: [buildTracker()], [`${recordKind}s`]: records });

  expect(parseBackup(createBackupText(state))).toEqual({ status: 'limit-exceeded', recordKind });
});

test('ignores CRLF, indentation and key order', () => {
  const content = JSON.parse(createBackupText(), (_, value) =>
    value?.constructor?.name === 'Object'
      ? Object.fromEntries(Object.entries(value).reverse())
      : value,
  );
  const text = JSON.stringify(content, null, '\t').replaceAll('\n', '\r\n');

  expect(parseBackup(text).backup.state).toEqual(STATE);
});

test('sorts readings by time', () => {
  const result = parseEditedBackup((content) => content.trackers[0].readings.reverse());

  expect(result.backup.state).toEqual(STATE);
});

test.each(['settings', 'dashboard', 'card', 'tracker', 'reading'])(
  'leaves out an unknown field of a %s',
  (recordKind) => {
    expect(parseWithField(recordKind, 'unknownField', 1).backup.state).toEqual(STATE);
  },
);
