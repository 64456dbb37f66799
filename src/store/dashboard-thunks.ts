import { nanoid } from '@reduxjs/toolkit';

import type { DashboardSymbol } from '@/domain/dashboards/dashboard';
import type { Template } from '@/domain/dashboards/templates';

import type { AppThunk } from './create-store';
import {
  activateDashboard,
  insertDashboard,
  removeDashboard,
  selectActiveDashboardId,
  selectCanAddDashboard,
  selectDashboards,
} from './dashboards-slice';
import { applyTemplate, selectCanApplyTemplate } from './template-thunks';

type NewDashboard = { name: string; symbol: DashboardSymbol; template: Template };

/** Appends a dashboard and activates it. Changes nothing if that would exceed a limit. */
export function createDashboard(
  { name, symbol, template }: NewDashboard,
  regionCode: string,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectCanAddDashboard(state) || !selectCanApplyTemplate(state, template)) {
      return;
    }
    const id = nanoid();
    const sortIndex = selectDashboards(state).length;
    dispatch(insertDashboard({ id, name, symbol, sortIndex, createdAt: new Date().toISOString() }));
    dispatch(activateDashboard({ dashboardId: id }));
    dispatch(applyTemplate(template, regionCode));
  };
}

/** Deletes `dashboardId` and its cards, unless it is the only dashboard. Trackers remain. */
export function deleteDashboard(dashboardId: string): AppThunk {
  return (dispatch, getState) => {
    const otherDashboard = selectDashboards(getState()).find(({ id }) => id !== dashboardId);
    if (otherDashboard === undefined) {
      return;
    }
    if (selectActiveDashboardId(getState()) === dashboardId) {
      dispatch(activateDashboard({ dashboardId: otherDashboard.id }));
    }
    dispatch(removeDashboard({ dashboardId }));
  };
}
