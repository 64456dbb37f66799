import type { PersistedState } from '@/domain/persisted-state';

import type { rootReducer } from './root-reducer';

/** Returns a new object on each call, so compare two results with `shallowEqual`. */
export function selectPersistedState(state: ReturnType<typeof rootReducer>): PersistedState {
  return {
    settings: state.settings,
    activeDashboardId: state.dashboards.activeDashboardId,
    dashboards: state.dashboards.dashboards,
    cards: state.cards,
    trackers: state.trackers,
    readingsByTrackerId: state.readings,
  };
}
