import { useRef } from 'react';

import { isConversionBelowAbsoluteZero, type Conversion } from '@/domain/converter/conversion';
import { CARD_LIMIT_MESSAGE, type CardContent } from '@/domain/dashboards/card';
import { addCard } from '@/store/card-thunks';
import { selectActiveDashboardId } from '@/store/dashboards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';

import type { ShowNotice } from './notice';
import { useHaptics } from './use-haptics';
import { useScreenNavigation } from './use-screen-navigation';

/** Returns a function that adds a conversion to the active dashboard, and shows that dashboard. */
export function useAddAsCard(showNotice: ShowNotice): (conversion: Conversion) => void {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { returnToDashboard } = useScreenNavigation();
  const dashboardId = useAppSelector(selectActiveDashboardId);
  // The screen receives taps while it closes.
  const isAdded = useRef(false);

  return (conversion) => {
    if (isAdded.current) {
      return;
    }
    if (isConversionBelowAbsoluteZero(conversion)) {
      showNotice({ message: 'A card can’t be below absolute zero', isError: true });
      return;
    }
    const content: CardContent = { kind: 'converter', conversion, title: '' };
    isAdded.current = dispatch(addCard({ dashboardId, size: 'small', content }));
    if (!isAdded.current) {
      showNotice({ message: CARD_LIMIT_MESSAGE, isError: true });
      return;
    }
    playHaptic('success');
    showNotice({ message: 'Card added' });
    returnToDashboard();
  };
}
