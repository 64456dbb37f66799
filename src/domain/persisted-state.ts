import { nanoid } from '@reduxjs/toolkit';

import type { Card } from './dashboards/card';
import type { Dashboard } from './dashboards/dashboard';
import { hasDefaultSettings, DEFAULT_SETTINGS, type Settings } from './settings';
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

const INITIAL_DASHBOARD = { name: 'My dashboard', symbol: 'drafting-compass' } as const;

/** The state of a fresh install. */
export function createInitialState(): PersistedState {
  const id = nanoid();
  return {
    settings: DEFAULT_SETTINGS,
    activeDashboardId: id,
    dashboards: [{ id, ...INITIAL_DASHBOARD, sortIndex: 0, createdAt: new Date().toISOString() }],
    cards: [],
    trackers: [],
    readingsByTrackerId: {},
  };
}

/** True if `state` holds nothing that the user made or chose. */
export function isInitialState({ settings, dashboards, cards, trackers }: PersistedState): boolean {
  return (
    hasDefaultSettings(settings) &&
    dashboards.length === 1 &&
    dashboards[0]?.name === INITIAL_DASHBOARD.name &&
    dashboards[0].symbol === INITIAL_DASHBOARD.symbol &&
    cards.length === 0 &&
    trackers.length === 0
  );
}
