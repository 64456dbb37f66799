import { showToast } from '@/components/toast/show-toast';
import { CARD_LIMIT_MESSAGE, type Card } from '@/domain/dashboards/card';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { duplicateCard, insertCardIfValid, moveCardToDashboard } from '@/store/card-thunks';
import { moveCard, removeCard, selectCanAddCard } from '@/store/cards-slice';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppStore } from '@/store/store-hooks';

type CardCommands = {
  openEditor: () => void;
  addDuplicate: () => void;
  moveToDashboard: (dashboard: Dashboard) => void;
  removeCardWithUndo: () => Promise<void>;
};

const MISSING_PARENT_MESSAGE = 'Can’t undo: the card’s dashboard or tracker was deleted';

export function useCardCommands(card: Card): CardCommands {
  const { dispatch, getState } = useAppStore();
  const { openScreen } = useScreenNavigation();

  function showUndoError(): void {
    const isFull = !selectCanAddCard(getState(), card.dashboardId);
    showToast({ message: isFull ? CARD_LIMIT_MESSAGE : MISSING_PARENT_MESSAGE, isError: true });
  }

  function restoreCard(): void {
    if (!dispatch(insertCardIfValid(card))) {
      showUndoError();
    }
  }

  function undoMove(): void {
    if (dispatch(moveCardToDashboard(card.id, card.dashboardId))) {
      dispatch(moveCard({ cardId: card.id, toIndex: card.sortIndex }));
    } else {
      showUndoError();
    }
  }

  return {
    openEditor() {
      openScreen(
        card.kind === 'converter'
          ? { pathname: '/card-editor', params: { cardId: card.id } }
          : { pathname: '/tracker-editor', params: { trackerId: card.trackerId } },
      );
    },
    addDuplicate() {
      if (!dispatch(duplicateCard(card.id))) {
        showToast({ message: CARD_LIMIT_MESSAGE, isError: true });
      }
    },
    moveToDashboard({ id, name }) {
      if (dispatch(moveCardToDashboard(card.id, id))) {
        showToast({ message: `Moved to ${name}`, action: { label: 'Undo', onPress: undoMove } });
      } else {
        showToast({ message: CARD_LIMIT_MESSAGE, isError: true });
      }
    },
    async removeCardWithUndo() {
      dispatch(removeCard({ cardId: card.id }));
      const isSaved = await dispatch(flushPendingWrites());
      showToast({
        message: isSaved ? 'Card removed' : 'Card removed, but not saved yet',
        isError: !isSaved,
        action: { label: 'Undo', onPress: restoreCard },
      });
    },
  };
}
