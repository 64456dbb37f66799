import { showToast } from '@/components/toast/show-toast';
import type { Conversion } from '@/domain/converter/conversion';
import { CARD_LIMIT_MESSAGE } from '@/domain/dashboards/card';
import { useHaptics } from '@/hooks/use-haptics';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useSingleCall } from '@/hooks/use-single-call';
import { addCard } from '@/store/card-thunks';
import { selectCanAddCard } from '@/store/cards-slice';
import { selectActiveDashboardId } from '@/store/dashboards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';

export function useAddAsCard(conversion: Conversion): () => void {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { returnToDashboard } = useScreenNavigation();
  const dashboardId = useAppSelector(selectActiveDashboardId);
  const canAddCard = useAppSelector((state) => selectCanAddCard(state, dashboardId));
  const addCardOnce = useSingleCall(() => {
    dispatch(
      addCard({
        dashboardId,
        size: 'small',
        content: { kind: 'converter', conversion, title: '' },
      }),
    );
    playHaptic('success');
    showToast({ message: 'Card added' });
    returnToDashboard();
  });
  return canAddCard ? addCardOnce : () => showToast({ message: CARD_LIMIT_MESSAGE, isError: true });
}
