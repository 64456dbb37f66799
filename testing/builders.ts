import { computeBaseValue, createConversion, pickConversion } from '@/domain/converter/conversion';
import type { ConverterCard, TrackerCard } from '@/domain/dashboards/card';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import type { PersistedState } from '@/domain/persisted-state';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Reading } from '@/domain/trackers/reading';
import { compareByTakenAt } from '@/domain/trackers/sorted-readings';
import type { Tracker } from '@/domain/trackers/tracker';

// With these defaults, one record of each kind refers to the others.
const DASHBOARD_ID = 'dashboard-1';
const TRACKER_ID = 'tracker-1';
const CREATED_AT = '2027-01-01T08:00:00.000Z';

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    id: DASHBOARD_ID,
    name: 'My dashboard',
    symbol: 'drafting-compass',
    sortIndex: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** 20 kg to lb by default. `categoryId`, `input` and `lastValue` follow `value` and the units. */
export function buildConverterCard({
  value = 20,
  ...overrides
}: Partial<ConverterCard> & { value?: number } = {}): ConverterCard {
  const { fromUnitId = 'kilogram', toUnitId = 'pound' } = overrides;
  const conversion = pickConversion({
    ...createConversion({ value, fromUnitId, toUnitId }),
    ...overrides,
  });
  return {
    id: 'card-1',
    dashboardId: DASHBOARD_ID,
    kind: 'converter',
    size: 'small',
    sortIndex: 0,
    title: '',
    ...conversion,
    lastValue: computeBaseValue(conversion),
    ...overrides,
  };
}

export function buildTrackerCard(overrides: Partial<TrackerCard> = {}): TrackerCard {
  return {
    id: 'tracker-card-1',
    dashboardId: DASHBOARD_ID,
    kind: 'tracker',
    size: 'wide',
    sortIndex: 0,
    trackerId: TRACKER_ID,
    ...overrides,
  };
}

/** A weight tracker in kilograms by default. */
export function buildTracker(overrides: Partial<Tracker> = {}): Tracker {
  return {
    id: TRACKER_ID,
    type: 'weight',
    name: 'Weight',
    categoryId: 'weight',
    displayUnitId: 'kilogram',
    color: 'weight',
    isProjectionEnabled: false,
    projectionHorizon: '1m',
    isTrendEnabled: false,
    goalValueBase: null,
    createdAt: CREATED_AT,
    ...overrides,
  } as Tracker;
}

/** `takenAt` can be any ISO 8601 instant. The default id is unique to it. */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const takenAt = new Date(overrides.takenAt ?? CREATED_AT).toISOString();
  return {
    id: `reading-${Date.parse(takenAt)}`,
    trackerId: TRACKER_ID,
    valueBase: 80,
    utcOffsetMinutes: 0,
    note: '',
    createdAt: takenAt,
    updatedAt: takenAt,
    ...overrides,
    takenAt,
  };
}

type StateOverrides = Partial<Omit<PersistedState, 'settings'>> & {
  settings?: Partial<Settings>;
  /** The readings of all trackers in any order, as an alternative to `readingsByTrackerId`. */
  readings?: Reading[];
};

function groupReadings(readings: Reading[]): Record<string, Reading[]> {
  const readingsByTrackerId: Record<string, Reading[]> = {};
  for (const reading of [...readings].sort(compareByTakenAt)) {
    (readingsByTrackerId[reading.trackerId] ??= []).push(reading);
  }
  return readingsByTrackerId;
}

/** One empty dashboard by default. The first dashboard is the active one. */
export function buildState({
  settings,
  dashboards = [buildDashboard()],
  readings = [],
  ...overrides
}: StateOverrides = {}): PersistedState {
  return {
    settings: { ...DEFAULT_SETTINGS, ...settings },
    activeDashboardId: dashboards[0]?.id ?? DASHBOARD_ID,
    dashboards,
    cards: [],
    trackers: [],
    readingsByTrackerId: groupReadings(readings),
    ...overrides,
  };
}
