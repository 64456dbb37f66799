import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Dashboard } from '@/domain/dashboards/dashboard';
import {
  assignSortIndexes,
  insertAtSortIndex,
  sortBySortIndex,
} from '@/domain/dashboards/sort-index';

import { replaceState } from './replace-state';

/** `dashboards` is in display order. */
type DashboardsState = { dashboards: Dashboard[]; activeDashboardId: string };

type DashboardAction<Payload = unknown> = PayloadAction<{ dashboardId: string } & Payload>;

const initialState: DashboardsState = { dashboards: [], activeDashboardId: '' };

function findDashboard(state: DashboardsState, dashboardId: string): Dashboard | undefined {
  return state.dashboards.find(({ id }) => id === dashboardId);
}

export const dashboardsSlice = createSlice({
  name: 'dashboards',
  initialState,
  reducers: {
    /** Checks no limit: dispatch it through `createDashboard`. */
    insertDashboard(state, action: PayloadAction<Dashboard>) {
      state.dashboards = insertAtSortIndex(state.dashboards, action.payload);
    },
    /** Does not protect the last dashboard: dispatch it through `deleteDashboard`. */
    removeDashboard(state, { payload }: DashboardAction) {
      state.dashboards = assignSortIndexes(
        state.dashboards.filter(({ id }) => id !== payload.dashboardId),
      );
    },
    activateDashboard(state, { payload }: DashboardAction) {
      if (findDashboard(state, payload.dashboardId) !== undefined) {
        state.activeDashboardId = payload.dashboardId;
      }
    },
    updateDashboard(state, { payload }: DashboardAction<Pick<Dashboard, 'name' | 'symbol'>>) {
      const dashboard = findDashboard(state, payload.dashboardId);
      if (dashboard !== undefined) {
        dashboard.name = payload.name;
        dashboard.symbol = payload.symbol;
      }
    },
    moveDashboard(state, { payload }: DashboardAction<{ toIndex: number }>) {
      const dashboard = findDashboard(state, payload.dashboardId);
      if (dashboard !== undefined) {
        const movedDashboard = { ...dashboard, sortIndex: payload.toIndex };
        state.dashboards = insertAtSortIndex(state.dashboards, movedDashboard);
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(replaceState, (_, { payload }) => ({
      dashboards: sortBySortIndex(payload.dashboards),
      activeDashboardId: payload.activeDashboardId,
    }));
  },
  selectors: {
    selectDashboards: (state): Dashboard[] => state.dashboards,
    selectDashboardById: findDashboard,
    selectActiveDashboardId: (state): string => state.activeDashboardId,
  },
});

export const {
  insertDashboard,
  removeDashboard,
  activateDashboard,
  updateDashboard,
  moveDashboard,
} = dashboardsSlice.actions;
export const { selectDashboards, selectDashboardById, selectActiveDashboardId } =
  dashboardsSlice.selectors;
