import type { PersistedState } from '@/domain/persisted-state';

import { buildTracker } from '../../testing/builders';
import { generateReadings } from './generate-readings';

const DAYS_PER_YEAR = 365;
const DIET_DAY_COUNT = 100;
const WEIGHT_NOTES = [
  'morning',
  'after a late dinner',
  ...Array<string>(9).fill(''),
  'after a run',
];

/** In kilograms: a steady loss down to 79, after years of seasonal swings. */
function getWeightTrend(daysAgo: number): number {
  const yearsBeforeDiet = Math.max(daysAgo - DIET_DAY_COUNT, 0) / DAYS_PER_YEAR;
  const dietLoss = Math.min(daysAgo, DIET_DAY_COUNT) * 0.07;
  const seasonalChange = 0.6 * Math.sin(2 * Math.PI * yearsBeforeDiet);
  return 79 + dietLoss + seasonalChange - 3 * Math.sin(1.1 * yearsBeforeDiet);
}

export function createDemoTrackers(
  now: Date,
): Pick<PersistedState, 'trackers' | 'readingsByTrackerId'> {
  return {
    trackers: [
      buildTracker({
        id: 'weight',
        name: 'My weight',
        isProjectionEnabled: true,
        projectionHorizon: '2w',
        createdAt: '2022-01-01T08:00:00.000Z',
      }),
      buildTracker({
        id: 'run-time',
        type: 'run-time',
        name: '5K time',
        categoryId: 'time',
        displayUnitId: 'hour-minute-second',
        color: 'time',
        createdAt: '2022-01-02T08:00:00.000Z',
      }),
      buildTracker({
        id: 'waist',
        type: 'waist',
        name: 'Waist',
        categoryId: 'length',
        displayUnitId: 'centimeter',
        color: 'length',
        createdAt: '2022-01-03T08:00:00.000Z',
      }),
    ],
    readingsByTrackerId: {
      weight: generateReadings({
        trackerId: 'weight',
        readingCount: 5 * DAYS_PER_YEAR,
        now,
        getTrendValue: getWeightTrend,
        noiseAmplitude: 0.4,
        notes: WEIGHT_NOTES,
      }),
      'run-time': generateReadings({
        trackerId: 'run-time',
        readingCount: 90,
        intervalDays: 4,
        now,
        getTrendValue: (daysAgo) => 1505 + daysAgo * 0.7,
        noiseAmplitude: 22,
        decimalCount: 0,
        notes: ['park loop', '', '', 'windy', ''],
      }),
      waist: generateReadings({
        trackerId: 'waist',
        readingCount: 26,
        intervalDays: 7,
        now,
        getTrendValue: (daysAgo) => 0.86 + daysAgo * 0.0004,
        noiseAmplitude: 0.004,
        decimalCount: 3,
      }),
    },
  };
}
