import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';

import { buildState, buildTracker, buildTrackerCard } from '../builders';
import type { FakeServices } from '../fake-services';
import { NOW } from '../now';
import { readStoredState, renderAppWithState } from '../stored-state';

type RenderTrackerOptions = Parameters<typeof renderAppWithState>[1] & {
  tracker?: Partial<Tracker>;
  readings?: Reading[];
};

/** Starts the app with one tracker and its card, by default on the tracker's screen. */
export function renderTracker({
  tracker,
  readings,
  ...options
}: RenderTrackerOptions = {}): Promise<FakeServices> {
  const state = buildState({
    trackers: [buildTracker(tracker)],
    cards: [buildTrackerCard()],
    readings,
  });
  return renderAppWithState(state, { initialUrl: '/tracker/tracker-1', now: NOW, ...options });
}

export function getChart(): ReactTestInstance {
  return screen.getByLabelText(/^Chart of/);
}

/** Finds Skia nodes of the chart, such as "skPath" or "skDashPathEffect". */
export function findChartNodes(nodeType: string): ReactTestInstance[] {
  return getChart().findAll((node) => node.type === nodeType);
}

export async function readStoredReadings(services: FakeServices): Promise<Reading[]> {
  return (await readStoredState(services)).readingsByTrackerId['tracker-1'] ?? [];
}
