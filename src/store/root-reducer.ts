import { combineSlices } from '@reduxjs/toolkit';

import { cardsSlice } from './cards-slice';
import { dashboardsSlice } from './dashboards-slice';
import { importUndoSlice } from './import-undo-slice';
import { readingsSlice } from './readings-slice';
import { saveStatusSlice } from './save-status-slice';
import { settingsSlice } from './settings-slice';
import { trackersSlice } from './trackers-slice';

export const rootReducer = combineSlices(
  settingsSlice,
  dashboardsSlice,
  cardsSlice,
  trackersSlice,
  readingsSlice,
  saveStatusSlice,
  importUndoSlice,
);
