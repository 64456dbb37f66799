import { nanoid } from '@reduxjs/toolkit';

import { createCard, type Card, type CardContent, type CardSize } from '@/domain/dashboards/card';

import {
  insertCard,
  removeCard,
  selectCanAddCard,
  selectCardById,
  selectCardCount,
} from './cards-slice';
import type { AppThunk, RootState } from './create-store';
import { selectDashboardById } from './dashboards-slice';
import { selectTrackerById } from './trackers-slice';

type NewCard = { dashboardId: string; size: CardSize; content: CardContent };

function hasCardCapacity(state: RootState, dashboardId: string): boolean {
  return (
    selectDashboardById(state, dashboardId) !== undefined && selectCanAddCard(state, dashboardId)
  );
}

function canInsertCard(state: RootState, card: Card): boolean {
  return (
    selectCardById(state, card.id) === undefined &&
    hasCardCapacity(state, card.dashboardId) &&
    (card.kind === 'converter' || selectTrackerById(state, card.trackerId) !== undefined)
  );
}

/**
 * Inserts `card` at its `sortIndex`. Returns false, and changes nothing, if its id is in use, its
 * dashboard is full, or its dashboard or tracker does not exist.
 */
export function insertCardIfValid(card: Card): AppThunk<boolean> {
  return (dispatch, getState) => {
    const canInsert = canInsertCard(getState(), card);
    if (canInsert) {
      dispatch(insertCard(card));
    }
    return canInsert;
  };
}

/** Appends a card to `dashboardId`, and returns whether it was added. */
export function addCard({ dashboardId, size, content }: NewCard): AppThunk<boolean> {
  return (dispatch, getState) => {
    const sortIndex = selectCardCount(getState(), dashboardId);
    const card = createCard({ id: nanoid(), dashboardId, size, sortIndex }, content);
    return dispatch(insertCardIfValid(card));
  };
}

/** Inserts a copy directly after `cardId`, and returns whether it was added. */
export function duplicateCard(cardId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const card = selectCardById(getState(), cardId);
    return (
      card !== undefined &&
      dispatch(insertCardIfValid({ ...card, id: nanoid(), sortIndex: card.sortIndex + 1 }))
    );
  };
}

/** Moves `cardId` to the end of `dashboardId`, and returns whether it was moved. */
export function moveCardToDashboard(cardId: string, dashboardId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const card = selectCardById(state, cardId);
    if (card === undefined || !hasCardCapacity(state, dashboardId)) {
      return false;
    }
    dispatch(removeCard({ cardId }));
    dispatch(insertCard({ ...card, dashboardId, sortIndex: selectCardCount(state, dashboardId) }));
    return true;
  };
}
