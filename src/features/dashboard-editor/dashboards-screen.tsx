import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { SheetPanel } from '@/components/sheet/sheet-panel';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { activateDashboard, selectDashboards } from '@/store/dashboards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';

import { DashboardList } from './dashboard-list';
import { DashboardsFooter } from './dashboards-footer';

export function DashboardsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { openScreen, closeScreen } = useScreenNavigation();
  const dashboards = useAppSelector(selectDashboards);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <SheetPanel
      title="Dashboards"
      onClose={closeScreen}
      headerAction={
        <Button
          variant="text"
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
    >
      {(closeSheet) => (
        <>
          <DashboardList
            dashboards={dashboards}
            isEditing={isEditing}
            onSelect={(dashboardId) => {
              if (isEditing) {
                openScreen({ pathname: '/dashboard-editor', params: { dashboardId } });
              } else {
                dispatch(activateDashboard({ dashboardId }));
                closeSheet();
              }
            }}
          />
          <DashboardsFooter dashboardCount={dashboards.length} isEditing={isEditing} />
        </>
      )}
    </SheetPanel>
  );
}
