import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { selectDashboardById } from '@/store/dashboards-slice';
import { useAppSelector } from '@/store/store-hooks';

import { EditDashboardSheet } from './edit-dashboard-sheet';
import { NewDashboardSheet } from './new-dashboard-sheet';

export function DashboardEditorScreen(): ReactElement {
  const { dashboardId } = useLocalSearchParams<{ dashboardId?: string }>();
  const dashboard = useAppSelector((state) => selectDashboardById(state, dashboardId ?? ''));
  if (dashboardId === undefined) {
    return <NewDashboardSheet />;
  }
  return dashboard ? <EditDashboardSheet dashboard={dashboard} /> : <DashboardRedirect />;
}
