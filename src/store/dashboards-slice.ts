import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_DASHBOARD_COUNT, type Dashboard } from '@/domain/dashboards/dashboard';
import { insertAtSortIndex, setSortIndex, sortBySortIndex } from '@/domain/dashboards/sort-index';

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
    /** Must not remove the active dashboard: dispatch it through `deleteDashboard`. */
    removeDashboard(state, { payload }: DashboardAction) {
      state.dashboards = state.dashboards
        .filter(({ id }) => id !== payload.dashboardId)
        .map(setSortIndex);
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
      dashboards: sortBySortIndex(payload.dashboards).map(setSortIndex),
      activeDashboardId: payload.activeDashboardId,
    }));
  },
  selectors: {
    selectDashboards: (state): Dashboard[] => state.dashboards,
    selectDashboardById: findDashboard,
    selectActiveDashboardId: (state): string => state.activeDashboardId,
    selectActiveDashboard(state): Dashboard {
      const dashboard = findDashboard(state, state.activeDashboardId);
      if (dashboard === undefined) {
        throw new Error(`Unknown activeDashboardId: ${state.activeDashboardId}`);
      }
      return dashboard;
    },
    selectCanAddDashboard: (state): boolean => state.dashboards.length < MAX_DASHBOARD_COUNT,
  },
});

export const {
  insertDashboard,
  removeDashboard,
  activateDashboard,
  updateDashboard,
  moveDashboard,
} = dashboardsSlice.actions;
export const {
  selectDashboards,
  selectDashboardById,
  selectActiveDashboardId,
  selectActiveDashboard,
  selectCanAddDashboard,
} = dashboardsSlice.selectors;
