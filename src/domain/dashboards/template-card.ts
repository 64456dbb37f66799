import { createConversion, type Conversion, type ConversionRequest } from '../converter/conversion';
import { getDefaultTrackerColor } from '../trackers/create-tracker';
import { TRACKER_TYPE_NAMES, type TrackerType } from '../trackers/tracker-type';
import type { CategoryId } from '../units/category-id';
import { getRegionalUnitId } from '../units/regional-units';
import { getUnit } from '../units/units';
import type { CardSize } from './card';

type TemplateConverterCard = ConversionRequest & {
  size: CardSize;
  title?: string;
  /** For a preview, where the two unit symbols would not explain the card. */
  previewLabel?: string;
};

type TemplateTrackerCard = { size: CardSize; trackerType: TrackerType };

export type TemplateCard = TemplateConverterCard | TemplateTrackerCard;

export function isTemplateTrackerCard(card: TemplateCard): card is TemplateTrackerCard {
  return 'trackerType' in card;
}

/** Pints and gallons take the form that `regionCode` uses. */
export function createTemplateConversion(
  card: TemplateConverterCard,
  regionCode: string,
): Conversion {
  return createConversion({ ...card, toUnitId: getRegionalUnitId(card.toUnitId, regionCode) });
}

/** How a preview shows `card`: "°F → °C" in the color of temperature. */
export function describeTemplateCard(
  card: TemplateCard,
  regionCode: string,
): { label: string; color: CategoryId } {
  if (isTemplateTrackerCard(card)) {
    return {
      label: `${TRACKER_TYPE_NAMES[card.trackerType]} tracker`,
      color: getDefaultTrackerColor(card.trackerType),
    };
  }
  const { fromUnitId, toUnitId, categoryId } = createTemplateConversion(card, regionCode);
  const symbols = `${getUnit(fromUnitId).symbol} → ${getUnit(toUnitId).symbol}`;
  return { label: card.previewLabel ?? symbols, color: categoryId };
}
