// The fixtures are data as a release wrote it. Never edit one to make a test pass: add a migration.
import { countRecords } from '@/domain/backup/record-counts';
import { createFakeStorage } from '@testing/fakes/fake-storage';
import version1Backup from '@testing/fixtures/version-1/backup.json';
import version1Storage from '@testing/fixtures/version-1/storage.json';
import { loadValidState } from '@testing/loaded-store';

import { parseBackup } from './parse-backup';

function loadVersion1State() {
  const entries = Object.entries(version1Storage).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return loadValidState(createFakeStorage(Object.fromEntries(entries)));
}

test('loads every record of version 1 storage', async () => {
  const state = await loadVersion1State();

  expect(countRecords(state)).toEqual({ dashboard: 2, card: 6, tracker: 8, reading: 8 });
});

test('keeps every field of version 1 settings, dashboards and cards', async () => {
  const { schemaVersion, ...mainDocument } = version1Storage.main;

  expect(await loadVersion1State()).toMatchObject(mainDocument);
});

test('keeps every field of version 1 trackers', async () => {
  const state = await loadVersion1State();

  expect(state.trackers).toMatchObject(version1Backup.trackers.map(({ tracker }) => tracker));
});

test('keeps every field of a version 1 reading', async () => {
  const state = await loadVersion1State();

  expect(state.readingsByTrackerId.weight?.[0]).toEqual({
    id: 'weight-0',
    trackerId: 'weight',
    valueBase: 80,
    takenAt: '2026-07-01T06:00:00.000Z',
    utcOffsetMinutes: 60,
    note: '"Morning", 朝 ☀️\nsecond line',
    createdAt: '2026-07-01T06:00:00.000Z',
    updatedAt: '2026-07-02T19:30:00.000Z',
  });
});

test('reads the same state from the version 1 backup as from version 1 storage', async () => {
  expect(parseBackup(JSON.stringify(version1Backup))).toEqual({
    status: 'ok',
    backup: { state: await loadVersion1State(), exportedAt: '2027-01-09T09:41:00.000Z' },
  });
});
