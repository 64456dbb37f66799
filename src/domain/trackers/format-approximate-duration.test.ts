import { formatApproximateDuration } from './format-approximate-duration';

test.each([
  [0.2, 'about a day'],
  [4.4, 'about 4 days'],
  [8, 'about a week'],
  [15, 'about 2 weeks'],
  [95, 'about 3 months'],
  [800, 'about 2 years'],
  [1e9, 'over 10 years'],
])('rounds %d days to "%s"', (dayCount, expectedText) => {
  expect(formatApproximateDuration(dayCount)).toBe(expectedText);
});
