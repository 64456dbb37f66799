import * as fc from 'fast-check';

import { buildReading, buildState, buildTracker } from '@testing/builders';
import { stateArbitrary } from '@testing/state-arbitrary';
import { setTimeZone } from '@testing/time-zone';

import { createBackupFile } from './create-backup-file';
import { parseBackup } from './parse-backup';

const NOW = new Date('2027-01-09T23:30:00Z');

function buildLargestState(note: string) {
  const trackerId = 't'.repeat(64);
  const reading = buildReading({ trackerId, note, valueBase: -1.2345678901234567e-100 });
  const readings = Array.from({ length: 50_000 }, (_, index) => ({
    ...reading,
    id: String(index).padStart(64, '0'),
  }));
  return buildState({ trackers: [buildTracker({ id: trackerId })], readings });
}

test('names the file after the local date', () => {
  setTimeZone('Asia/Tokyo');

  expect(createBackupFile(buildState(), NOW).name).toBe('units-backup-2027-01-10.json');
});

test('export then import gives the same state', () => {
  fc.assert(
    fc.property(stateArbitrary, (state) => {
      const bytes = Buffer.from(createBackupFile(state, NOW).text);

      expect(parseBackup(bytes.toString())).toEqual({
        status: 'ok',
        backup: { state, exportedAt: '2027-01-09T23:30:00.000Z' },
      });
    }),
    { numRuns: 300 },
  );
});

test('fits 50,000 notes of 280 four-byte characters in a file that imports', () => {
  const { text } = createBackupFile(buildLargestState('𠮷'.repeat(280)), NOW);

  expect(Buffer.byteLength(text)).toBeLessThan(80_000_000);
  expect(parseBackup(text).status).toBe('ok');
});

test('throws for a file that is too large to import', () => {
  const state = buildLargestState('\u0001'.repeat(280));

  expect(() => createBackupFile(state, NOW)).toThrow('exceeds MAX_BACKUP_SIZE_BYTES');
});
