import type { Page } from '@playwright/test';

import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';
import { createStorageEntries } from '@/persistence/storage-entries';
import { NOW } from '@testing/now';

import { createDemoTrackers } from '../../dev/demo-data/demo-trackers';
import { buildState, buildTracker } from '../../testing/builders';
import { openApp } from './open-app';

type OpenTrackerOptions = { route?: string; tracker?: Partial<Tracker>; readings?: Reading[] };

const { readingsByTrackerId } = createDemoTrackers(new Date(NOW));

/** Five years of noisy daily weights, up to today. */
export const WEIGHT_READINGS = readingsByTrackerId.weight ?? [];
export const RUN_TIME_READINGS = readingsByTrackerId['run-time'] ?? [];

export const RUN_TIME_TRACKER = {
  type: 'run-time',
  name: '5K time',
  categoryId: 'time',
  displayUnitId: 'hour-minute-second',
  color: 'time',
} as const;

/** Opens the app with one tracker, whose id is "tracker-1". */
export async function openTracker(
  page: Page,
  { route = '/tracker/tracker-1', tracker, readings = WEIGHT_READINGS }: OpenTrackerOptions = {},
): Promise<void> {
  const state = buildState({
    trackers: [buildTracker({ name: 'My weight', isTrendEnabled: true, ...tracker })],
    readings: readings.map((reading) => ({ ...reading, trackerId: 'tracker-1' })),
  });
  await openApp(page, { route, storageEntries: createStorageEntries(state) });
}
