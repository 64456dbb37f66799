import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { computeBaseValue, pickConversion, type Conversion } from '@/domain/converter/conversion';
import { MAX_CARDS_PER_DASHBOARD, type Card, type CardSize } from '@/domain/dashboards/card';
import { insertIntoCardList, renumberCards } from '@/domain/dashboards/card-list';

import { removeDashboard } from './dashboards-slice';
import { replaceState } from './replace-state';
import { deleteTracker } from './trackers-slice';

type CardAction<Payload = unknown> = PayloadAction<{ cardId: string } & Payload>;

const initialState: Card[] = [];

function findCard(cards: Card[], cardId: string): Card | undefined {
  return cards.find(({ id }) => id === cardId);
}

function countCards(cards: Card[], dashboardId: string): number {
  return cards.filter((card) => card.dashboardId === dashboardId).length;
}

function removeMatchingCards(cards: Card[], isMatch: (card: Card) => boolean): Card[] {
  return renumberCards(current(cards).filter((card) => !isMatch(card)));
}

export const cardsSlice = createSlice({
  name: 'cards',
  initialState,
  reducers: {
    /** Checks no limit or reference: dispatch it through card-thunks.ts. */
    insertCard: (cards, action: PayloadAction<Card>) =>
      insertIntoCardList(current(cards), action.payload),
    moveCard(cards, { payload }: CardAction<{ toIndex: number }>) {
      const card = findCard(current(cards), payload.cardId);
      return card && insertIntoCardList(current(cards), { ...card, sortIndex: payload.toIndex });
    },
    removeCard: (cards, { payload }: CardAction) =>
      removeMatchingCards(cards, ({ id }) => id === payload.cardId),
    resizeCard(cards, { payload }: CardAction<{ size: CardSize }>) {
      const card = findCard(cards, payload.cardId);
      if (card !== undefined) {
        card.size = payload.size;
      }
    },
    setCardTitle(cards, { payload }: CardAction<{ title: string }>) {
      const card = findCard(cards, payload.cardId);
      if (card?.kind === 'converter') {
        card.title = payload.title;
      }
    },
    setCardConversion(cards, { payload }: CardAction<{ conversion: Conversion }>) {
      const card = findCard(cards, payload.cardId);
      if (card?.kind === 'converter') {
        const lastValue = computeBaseValue(payload.conversion);
        Object.assign(card, pickConversion(payload.conversion), { lastValue });
      }
    },
  },
  extraReducers: (builder) => {
    // Recovered or merged data can have gaps and ties in its sort indexes.
    builder.addCase(replaceState, (_, action) => renumberCards(action.payload.cards));
    builder.addCase(removeDashboard, (cards, { payload }) =>
      removeMatchingCards(cards, (card) => card.dashboardId === payload.dashboardId),
    );
    builder.addCase(deleteTracker, (cards, { payload }) =>
      removeMatchingCards(
        cards,
        (card) => card.kind === 'tracker' && card.trackerId === payload.trackerId,
      ),
    );
  },
  selectors: {
    selectCards: (cards): Card[] => cards,
    selectCardById: findCard,
    selectCardCount: countCards,
    selectCanAddCard: (cards, dashboardId: string): boolean =>
      countCards(cards, dashboardId) < MAX_CARDS_PER_DASHBOARD,
  },
});

export const { insertCard, moveCard, removeCard, resizeCard, setCardTitle, setCardConversion } =
  cardsSlice.actions;
export const { selectCards, selectCardById, selectCardCount, selectCanAddCard } =
  cardsSlice.selectors;
