import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';

import { cardsSlice } from './cards-slice';
import { dashboardsSlice } from './dashboards-slice';
import { readingsSlice } from './readings-slice';
import { settingsSlice } from './settings-slice';
import { trackersSlice } from './trackers-slice';

const rootReducer = combineSlices(
  settingsSlice,
  dashboardsSlice,
  cardsSlice,
  trackersSlice,
  readingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;
export type AppDispatch = AppStore['dispatch'];

export function createStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}
