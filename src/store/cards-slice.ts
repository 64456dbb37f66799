import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { computeBaseValue, type Conversion } from '@/domain/converter/conversion';
import type { Card } from '@/domain/dashboards/card';

import { replaceState } from './replace-state';

const initialState: Card[] = [];

export const cardsSlice = createSlice({
  name: 'cards',
  initialState,
  reducers: {
    setCardConversion(cards, action: PayloadAction<{ cardId: string; conversion: Conversion }>) {
      const { cardId, conversion } = action.payload;
      const card = cards.find(({ id }) => id === cardId);
      if (card?.kind === 'converter') {
        Object.assign(card, conversion, { lastValue: computeBaseValue(conversion) });
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(replaceState, (_, action) => action.payload.cards);
  },
  selectors: {
    selectCards: (cards): Card[] => cards,
    selectCardById: (cards, cardId: string): Card | undefined =>
      cards.find(({ id }) => id === cardId),
  },
});

export const { setCardConversion } = cardsSlice.actions;
export const { selectCards, selectCardById } = cardsSlice.selectors;
