import { AUTO_FORMAT } from '@testing/format-options';

import { describeCorruption } from './describe-corruption';

test.each([
  ['2 readings', ['reading', 'reading'], 'invalid'],
  ['1 card and 1 tracker with its readings', ['tracker', 'card'], 'unreadable'],
  ['2 trackers with their readings', ['tracker', 'tracker'], 'unreadable'],
  ['some tracker settings', ['tracker'], 'invalid'],
  ['some readings', ['reading'], 'missing-list'],
  [
    'your settings, your dashboards and your cards',
    ['settings', 'dashboard', 'card'],
    'missing-list',
  ],
])('says "%s"', (expectedText, recordKinds, cause) => {
  const issues = recordKinds.map((recordKind) => ({ recordKind, cause }));

  expect(describeCorruption(issues, AUTO_FORMAT)).toBe(expectedText);
});
