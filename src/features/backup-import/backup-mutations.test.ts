import * as fc from 'fast-check';

import { countRecords } from '@/domain/backup/record-counts';
import { formatInUnit } from '@/domain/converter/format-conversion';
import { formatReadingValue } from '@/domain/trackers/format-tracker-value';
import { getDisplayText } from '@/domain/units/formatted-quantity';
import { createBackupFile } from '@/persistence/create-backup-file';
import { parseBackup } from '@/persistence/parse-backup';
import { importState } from '@/store/import-thunks';
import { buildReading, buildState, buildTracker } from '@testing/builders';
import version1Backup from '@testing/fixtures/version-1/backup.json';
import { AUTO_FORMAT } from '@testing/format-options';
import { createLoadedStore, loadValidState } from '@testing/loaded-store';

import { describeFileError } from './describe-file-error';
import { planAddition } from './plan-addition';

const STATE = buildState({ trackers: [buildTracker()], readings: [buildReading()] });
const BACKUP_TEXT = JSON.stringify(version1Backup);
const PLACEHOLDER = '<replacement>';
const REPLACEMENT_TEXTS = [
  ...['null', 'true', '[]', '{}', '[null]', '0', '-1', '0.5', '1e308', '5e-324', '1e999'],
  ...['""', '"x"', '"1/0"', '"meter"', '"weight"', '"tracker-1"', '"__proto__"', '"constructor"'],
  ...['"2027-02-30T00:00:00.000Z"', '"9999-12-31T23:59:59.999Z"', `"${'9'.repeat(400)}"`],
];

function listPaths(value, path = []) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [[...path, key], ...listPaths(child, [...path, key])]);
}

function editAtPath(path, editParent) {
  const content = JSON.parse(BACKUP_TEXT);
  editParent(
    path.slice(0, -1).reduce((value, key) => value[key], content),
    path.at(-1),
  );
  return JSON.stringify(content);
}

function replaceValue([path, replacementText]) {
  const text = editAtPath(path, (parent, key) => (parent[key] = PLACEHOLDER));
  return text.replace(`"${PLACEHOLDER}"`, replacementText);
}

function deleteValue(path) {
  return editAtPath(path, (parent, key) =>
    Array.isArray(parent) ? parent.splice(Number(key), 1) : delete parent[key],
  );
}

function duplicateItem(path) {
  return editAtPath(path, (parent, key) => parent.push(parent[key]));
}

function replaceCharacter([index, text]) {
  return BACKUP_TEXT.slice(0, index) + text + BACKUP_TEXT.slice(index + 1);
}

const pathArbitrary = fc.constantFrom(...listPaths(version1Backup));
const indexArbitrary = fc.nat(BACKUP_TEXT.length - 1);
const mutationArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.tuple(pathArbitrary, fc.constantFrom(...REPLACEMENT_TEXTS)).map(replaceValue),
  },
  pathArbitrary.map(deleteValue),
  pathArbitrary.filter((path) => /^\d+$/.test(path.at(-1))).map(duplicateItem),
  fc.tuple(indexArbitrary, fc.string({ maxLength: 2 })).map(replaceCharacter),
  indexArbitrary.map((length) => BACKUP_TEXT.slice(0, length)),
);

const RESULTS = fc
  .sample(mutationArbitrary, { numRuns: 1000, unbiased: true })
  .map((text) => parseBackup(text));
const ACCEPTED_STATES = RESULTS.flatMap((result) => result.backup?.state ?? []);
const ERRORS = RESULTS.filter(({ status }) => status !== 'ok');

describe('1,000 seeded mutations of a backup', () => {
  test('include accepted and rejected files', () => {
    expect(ACCEPTED_STATES.length).toBeGreaterThan(30);
    expect(ERRORS.length).toBeGreaterThan(500);
  });

  test('a rejected file yields a cause and no state to import', () => {
    for (const error of ERRORS) {
      expect(error).not.toHaveProperty('backup');
      expect(describeFileError(error, AUTO_FORMAT).message).toMatch(/^(?!.*undefined)[A-Z].+\.$/);
    }
  });

  test.each([
    ['replacing', (backupState) => backupState],
    ['adding', (backupState) => planAddition(STATE, backupState, AUTO_FORMAT).nextState],
  ])('an accepted file loads whole after %s', async (_, getImportedState) => {
    for (const importedState of ACCEPTED_STATES.map(getImportedState)) {
      const { store, storage } = await createLoadedStore(STATE);

      await store.dispatch(importState(importedState));

      expect(countRecords(await loadValidState(storage))).toEqual(countRecords(importedState));
    }
  });

  test('an accepted file exports and imports again unchanged', () => {
    for (const state of ACCEPTED_STATES) {
      expect(parseBackup(createBackupFile(state, new Date()).text).backup.state).toEqual(state);
    }
  });

  test('every value of an accepted file can be shown', () => {
    for (const { cards, trackers, readingsByTrackerId } of ACCEPTED_STATES) {
      const quantities = [
        ...cards
          .filter(({ kind }) => kind === 'converter')
          .map((card) => formatInUnit(card, card.toUnitId, AUTO_FORMAT)),
        ...trackers.flatMap((tracker) =>
          (readingsByTrackerId[tracker.id] ?? []).map(({ valueBase }) =>
            formatReadingValue(valueBase, tracker, AUTO_FORMAT),
          ),
        ),
      ];

      expect(quantities.map(getDisplayText).join()).not.toMatch(/NaN|Infinity|undefined/);
    }
  });
});
