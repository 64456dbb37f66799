import { AUTO_FORMAT } from '@testing/format-options';

import { formatCount } from './format-count';

test.each([
  [1, '1 reading'],
  [1826, '1,826 readings'],
])('counts %i as "%s"', (readingCount, expectedText) => {
  expect(formatCount(readingCount, 'reading', AUTO_FORMAT)).toBe(expectedText);
});
