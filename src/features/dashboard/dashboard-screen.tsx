import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { selectCardById, selectCardCount } from '@/store/cards-slice';
import { selectActiveDashboard } from '@/store/dashboards-slice';
import { useAppSelector } from '@/store/store-hooks';

import { CardGrid } from './card-grid';
import { CardMenu } from './card-menu';
import { DashboardHeader } from './dashboard-header';
import { DashboardToolbar } from './dashboard-toolbar';
import { EmptyDashboard } from './empty-dashboard';
import { ReorderExitGestures } from './reorder-exit-gestures';
import { ReorderToolbar } from './reorder-toolbar';

export function DashboardScreen(): ReactElement {
  const dashboard = useAppSelector(selectActiveDashboard);
  const hasCards = useAppSelector((state) => selectCardCount(state, dashboard.id) > 0);
  const [isReordering, setIsReordering] = useState(false);
  const [menuCardId, setMenuCardId] = useState<string | null>(null);
  const menuCard = useAppSelector((state) =>
    menuCardId === null ? undefined : selectCardById(state, menuCardId),
  );
  const stopReordering = useCallback(() => setIsReordering(false), []);

  // In reorder mode, the card menu can open an editor or remove the last card.
  useFocusEffect(useCallback(() => stopReordering, [stopReordering]));
  if (isReordering && !hasCards) {
    stopReordering();
  }

  return (
    <Screen>
      <DashboardHeader
        dashboard={dashboard}
        canReorder={hasCards}
        isReordering={isReordering}
        onStartReordering={() => setIsReordering(true)}
      />
      {hasCards ? (
        <CardGrid
          key={dashboard.id}
          dashboardId={dashboard.id}
          isReordering={isReordering}
          onOpenMenu={setMenuCardId}
        />
      ) : (
        <EmptyDashboard />
      )}
      {isReordering ? (
        <ReorderToolbar onDone={stopReordering} />
      ) : (
        <DashboardToolbar hasAddButton={hasCards} />
      )}
      {isReordering && <ReorderExitGestures onExit={stopReordering} />}
      {menuCard && <CardMenu card={menuCard} onClose={() => setMenuCardId(null)} />}
    </Screen>
  );
}
