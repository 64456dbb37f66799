import { showToast } from '@/components/toast/show-toast';
import { CARD_LIMIT_MESSAGE } from '@/domain/dashboards/card';
import { addCard } from '@/store/card-thunks';
import { selectCards } from '@/store/cards-slice';
import { selectActiveDashboard } from '@/store/dashboards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';

type TrackerCardStatus = { dashboardName: string; hasCard: boolean; addTrackerCard: () => void };

/** Whether the active dashboard has a card for `trackerId`, and a function that adds one. */
export function useTrackerCard(trackerId: string): TrackerCardStatus {
  const dispatch = useAppDispatch();
  const { id: dashboardId, name: dashboardName } = useAppSelector(selectActiveDashboard);
  const hasCard = useAppSelector(selectCards).some(
    (card) =>
      card.dashboardId === dashboardId && card.kind === 'tracker' && card.trackerId === trackerId,
  );

  function addTrackerCard(): void {
    const isAdded = dispatch(
      addCard({ dashboardId, size: 'wide', content: { kind: 'tracker', trackerId } }),
    );
    showToast({ message: isAdded ? 'Card added' : CARD_LIMIT_MESSAGE, isError: !isAdded });
  }

  return { dashboardName, hasCard, addTrackerCard };
}
