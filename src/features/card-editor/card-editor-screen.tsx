import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { LimitSheet } from '@/components/sheet/limit-sheet';
import { CARD_LIMIT_MESSAGE } from '@/domain/dashboards/card';
import { useInitialSelection } from '@/hooks/use-initial-selection';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { selectCanAddCard, selectCardById } from '@/store/cards-slice';
import { selectActiveDashboardId } from '@/store/dashboards-slice';
import { useAppSelector } from '@/store/store-hooks';

import { EditCardSheet } from './edit-card-sheet';
import { NewCardSheet } from './new-card-sheet';

/** Edits the converter card `cardId` or, without one, adds a card to the active dashboard. */
export function CardEditorScreen(): ReactElement {
  const { cardId, kind } = useLocalSearchParams<{ cardId?: string; kind?: string }>();
  const { closeScreen } = useScreenNavigation();
  const card = useAppSelector((state) => selectCardById(state, cardId ?? ''));
  const dashboardId = useAppSelector(selectActiveDashboardId);
  const canAddCard = useInitialSelection((state) => selectCanAddCard(state, dashboardId));

  if (cardId !== undefined) {
    return card?.kind === 'converter' ? <EditCardSheet card={card} /> : <DashboardRedirect />;
  }
  if (!canAddCard) {
    return (
      <LimitSheet
        title="New card"
        heading="This dashboard is full"
        message={CARD_LIMIT_MESSAGE}
        onClose={closeScreen}
      />
    );
  }
  return (
    <NewCardSheet
      dashboardId={dashboardId}
      initialKind={kind === 'tracker' ? 'tracker' : 'converter'}
    />
  );
}
