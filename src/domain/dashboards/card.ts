import { computeBaseValue, pickConversion, type Conversion } from '../converter/conversion';

export const MAX_CARDS_PER_DASHBOARD = 40;
export const MAX_CARD_TITLE_LENGTH = 30;

export const CARD_LIMIT_MESSAGE = `A dashboard holds up to ${MAX_CARDS_PER_DASHBOARD} cards. Remove one, or use another dashboard.`;

export const CARD_SIZES = ['small', 'wide', 'large'] as const;

export type CardSize = (typeof CARD_SIZES)[number];

type CardPlacement = {
  id: string;
  dashboardId: string;
  size: CardSize;
  /** Counts from 0 within the dashboard. */
  sortIndex: number;
};

export type ConverterCard = CardPlacement &
  Conversion & {
    kind: 'converter';
    /** Empty where the card shows the name of its ingredient or category. */
    title: string;
    /** `input` in the base unit of `categoryId`; null where that would be infinite. */
    lastValue: number | null;
  };

export type TrackerCard = CardPlacement & { kind: 'tracker'; trackerId: string };

export type Card = ConverterCard | TrackerCard;

/** What a card shows, without its placement. */
export type CardContent =
  | { kind: 'converter'; conversion: Conversion; title: string }
  | { kind: 'tracker'; trackerId: string };

export function createCard(placement: CardPlacement, content: CardContent): Card {
  if (content.kind === 'tracker') {
    return { ...placement, ...content };
  }
  const { kind, conversion, title } = content;
  const lastValue = computeBaseValue(conversion);
  return { ...placement, ...pickConversion(conversion), kind, title, lastValue };
}
