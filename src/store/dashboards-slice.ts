import { createSlice } from '@reduxjs/toolkit';

import type { Dashboard } from '@/domain/dashboards/dashboard';

import { replaceState } from './replace-state';

type DashboardsState = { dashboards: Dashboard[]; activeDashboardId: string };

const initialState: DashboardsState = { dashboards: [], activeDashboardId: '' };

export const dashboardsSlice = createSlice({
  name: 'dashboards',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(replaceState, (_, { payload }) => ({
      dashboards: payload.dashboards,
      activeDashboardId: payload.activeDashboardId,
    }));
  },
  selectors: {
    selectDashboards: (state): Dashboard[] => state.dashboards,
    selectActiveDashboardId: (state): string => state.activeDashboardId,
  },
});

export const { selectDashboards, selectActiveDashboardId } = dashboardsSlice.selectors;
