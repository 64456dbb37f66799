import type { CardContent, CardSize } from '@/domain/dashboards/card';
import type { Tracker } from '@/domain/trackers/tracker';
import { addCard } from '@/store/card-thunks';
import type { AppThunk } from '@/store/create-store';
import { addTracker, selectTrackerById } from '@/store/trackers-slice';

export type ConverterDraft = Extract<CardContent, { kind: 'converter' }>;

/** `tracker` is either a stored tracker or one that is created with the card. */
export type CardDraft = ConverterDraft | { kind: 'tracker'; tracker: Tracker };

export function saveCardDraft(draft: CardDraft, dashboardId: string, size: CardSize): AppThunk {
  return (dispatch, getState) => {
    if (draft.kind === 'converter') {
      dispatch(addCard({ dashboardId, size, content: { ...draft, title: draft.title.trim() } }));
      return;
    }
    const trackerId = draft.tracker.id;
    if (selectTrackerById(getState(), trackerId) === undefined) {
      dispatch(addTracker(draft.tracker));
    }
    dispatch(addCard({ dashboardId, size, content: { kind: 'tracker', trackerId } }));
  };
}
