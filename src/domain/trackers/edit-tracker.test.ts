import { buildTracker } from '@testing/builders';
import { buildTrackerInUnit } from '@testing/tracker-fixtures';

import {
  changeDisplayUnit,
  changeTrackerCategory,
  changeTrackerType,
  normalizeTracker,
} from './edit-tracker';

test.each([
  ['Weight', 'Waist'],
  ['', 'Waist'],
  ['Sam', 'Sam'],
])('names a draft called "%s" "%s" when its type changes', (name, expectedName) => {
  expect(changeTrackerType(buildTracker({ name }), 'waist', 'GB').name).toBe(expectedName);
});

test('gives a draft a unit and the color of its new category', () => {
  const tracker = changeTrackerCategory(buildTrackerInUnit(null), 'pressure');

  expect(tracker).toMatchObject({
    categoryId: 'pressure',
    displayUnitId: 'psi',
    color: 'pressure',
  });
});

test('ignores a display unit of another category', () => {
  expect(changeDisplayUnit(buildTracker(), 'mile').displayUnitId).toBe('kilogram');
});

test('trims the name and the unit label', () => {
  const draft = { ...buildTrackerInUnit(null), name: ' Pulse ', unitLabel: 'bpm ' };

  expect(normalizeTracker(draft)).toMatchObject({ name: 'Pulse', unitLabel: 'bpm' });
});
