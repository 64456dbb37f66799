import { buildTracker } from '@testing/builders';
import { AUTO_FORMAT } from '@testing/format-options';
import { TODAY } from '@testing/tracker-fixtures';

import { computeDaysToGoal, formatGoalProgress } from './goal';

const TRACKER = buildTracker({ goalValueBase: 75 });

function buildProjection(value, dailySlope, day = TODAY) {
  return { dailySlope, start: { day, value }, limitPoint: null, end: { day, value } };
}

test.each([
  [[80, 79], '4 kg to go'],
  [[70, 72.5], '2.5 kg to go'],
  [[76, 75], 'Goal reached'],
  [[76, 74.5], '0.5 kg below'],
  [[74, 75.2], '0.2 kg above'],
])('describes the readings %j and a goal of 75 kg as "%s"', (values, expectedText) => {
  const recentSeries = values.map((value, day) => ({ day, value }));

  const progress = formatGoalProgress(TRACKER, values[1], recentSeries, AUTO_FORMAT);

  expect(progress?.displayText).toBe(expectedText);
});

test.each([
  ['falls towards the goal', buildProjection(80, -0.25), 20],
  ['rises towards the goal', buildProjection(70, 0.5), 10],
  ['starts 5 days ago', buildProjection(80, -0.25, TODAY - 5), 15],
  ['diverges from the goal', buildProjection(80, 0.25), null],
  ['is flat', buildProjection(70, 0), null],
  ['starts at the goal', buildProjection(75, -0.25), null],
])(
  'counts the days to the goal for a line that %s',
  (_description, projection, expectedDayCount) => {
    expect(computeDaysToGoal(TRACKER, projection, TODAY)).toBe(expectedDayCount);
  },
);
