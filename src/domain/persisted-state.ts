import { nanoid } from '@reduxjs/toolkit';

import type { Card } from './dashboards/card';
import type { Dashboard } from './dashboards/dashboard';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { Reading } from './trackers/reading';
import type { Tracker } from './trackers/tracker';

/** All user data: what storage holds, and what a backup carries. */
export type PersistedState = {
  settings: Settings;
  activeDashboardId: string;
  dashboards: Dashboard[];
  cards: Card[];
  trackers: Tracker[];
  /** Each array is sorted by `takenAt`, oldest first. A tracker with no readings may be absent. */
  readingsByTrackerId: Record<string, Reading[]>;
};

/** The state of a fresh install. */
export function createInitialState(
  dashboardId: string = nanoid(),
  createdAt: string = new Date().toISOString(),
): PersistedState {
  return {
    settings: DEFAULT_SETTINGS,
    activeDashboardId: dashboardId,
    dashboards: [
      {
        id: dashboardId,
        name: 'My dashboard',
        symbol: 'drafting-compass',
        sortIndex: 0,
        createdAt,
      },
    ],
    cards: [],
    trackers: [],
    readingsByTrackerId: {},
  };
}
