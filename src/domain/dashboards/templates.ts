import type { DashboardSymbol } from './dashboard';
import type { TemplateCard } from './template-card';

export type Template = {
  name: string;
  symbol: DashboardSymbol;
  description: string;
  /** Small cards come in pairs, so that the grid has no gap. */
  cards: readonly TemplateCard[];
};

export const TEMPLATES = {
  everyday: {
    name: 'Everyday',
    symbol: 'house',
    description: 'The weather, distances, weights and heights.',
    cards: [
      { size: 'small', value: 72, fromUnitId: 'fahrenheit', toUnitId: 'celsius' },
      { size: 'small', value: 5, fromUnitId: 'mile', toUnitId: 'kilometer', title: 'Distance' },
      { size: 'large', value: 70, fromUnitId: 'kilogram', toUnitId: 'pound' },
      { size: 'wide', value: 69, fromUnitId: 'foot-inch', toUnitId: 'centimeter', title: 'Height' },
      { size: 'small', value: 2, fromUnitId: 'liter', toUnitId: 'uk-pint' },
      { size: 'small', value: 750, fromUnitId: 'square-foot', toUnitId: 'square-meter' },
    ],
  },
  kitchen: {
    name: 'Kitchen',
    symbol: 'chef-hat',
    description: 'Cups, spoons, ounces and the oven.',
    cards: [
      { size: 'large', value: 1, fromUnitId: 'us-cup', toUnitId: 'milliliter' },
      { size: 'small', value: 8, fromUnitId: 'ounce', toUnitId: 'gram' },
      { size: 'small', value: 350, fromUnitId: 'fahrenheit', toUnitId: 'celsius', title: 'Oven' },
      {
        size: 'wide',
        value: 1,
        fromUnitId: 'us-cup',
        toUnitId: 'gram',
        ingredientId: 'plain-flour',
        previewLabel: 'cup of flour → g',
      },
      {
        size: 'small',
        value: 1,
        fromUnitId: 'us-tablespoon',
        toUnitId: 'milliliter',
        title: 'Tablespoon',
      },
      {
        size: 'small',
        value: 1,
        fromUnitId: 'us-teaspoon',
        toUnitId: 'milliliter',
        title: 'Teaspoon',
      },
      { size: 'wide', value: 24, fromUnitId: 'pound-ounce', toUnitId: 'gram' },
    ],
  },
  travel: {
    name: 'Travel',
    symbol: 'plane',
    description: 'Road signs, luggage, fuel and the forecast.',
    cards: [
      { size: 'large', value: 100, fromUnitId: 'mile', toUnitId: 'kilometer', title: 'Distance' },
      { size: 'small', value: 25, fromUnitId: 'celsius', toUnitId: 'fahrenheit', title: 'Weather' },
      { size: 'small', value: 120, fromUnitId: 'kilometer-per-hour', toUnitId: 'mile-per-hour' },
      { size: 'small', value: 23, fromUnitId: 'kilogram', toUnitId: 'pound', title: 'Luggage' },
      { size: 'small', value: 50, fromUnitId: 'liter', toUnitId: 'us-gallon', title: 'Fuel' },
      {
        size: 'wide',
        value: 6.5,
        fromUnitId: 'liter-per-100-kilometers',
        toUnitId: 'mile-per-us-gallon',
      },
    ],
  },
  fitness: {
    name: 'Fitness',
    symbol: 'dumbbell',
    description: 'Track your weight and runs. Convert plates and pace.',
    cards: [
      { size: 'large', trackerType: 'weight' },
      { size: 'small', value: 60, fromUnitId: 'kilogram', toUnitId: 'pound', title: 'Barbell' },
      { size: 'small', value: 5, fromUnitId: 'kilometer', toUnitId: 'mile', title: 'Distance' },
      { size: 'wide', trackerType: 'run-time' },
      { size: 'small', value: 500, fromUnitId: 'kilocalorie', toUnitId: 'kilojoule' },
      {
        size: 'small',
        value: 75,
        fromUnitId: 'kilogram',
        toUnitId: 'stone-pound',
        title: 'Stones',
      },
      {
        size: 'wide',
        value: 12,
        fromUnitId: 'kilometer-per-hour',
        toUnitId: 'pace-per-kilometer',
        title: 'Pace',
        previewLabel: 'km/h → pace',
      },
    ],
  },
  workshop: {
    name: 'Workshop',
    symbol: 'hammer',
    description: 'Inches and their fractions, pressure and angles.',
    cards: [
      { size: 'large', value: 2, fromUnitId: 'inch', toUnitId: 'millimeter' },
      { size: 'wide', value: 96, fromUnitId: 'foot-inch', toUnitId: 'meter', title: 'Timber' },
      { size: 'small', value: 90, fromUnitId: 'psi', toUnitId: 'bar' },
      { size: 'small', value: 45, fromUnitId: 'degree', toUnitId: 'radian' },
      {
        size: 'wide',
        value: 18,
        fromUnitId: 'millimeter',
        toUnitId: 'fractional-inch',
        title: 'Tape measure',
        previewLabel: 'mm → inch fractions',
      },
      { size: 'small', value: 120, fromUnitId: 'square-foot', toUnitId: 'square-meter' },
      { size: 'small', value: 50, fromUnitId: 'pound', toUnitId: 'kilogram' },
    ],
  },
} satisfies Record<string, Template>;

export const BLANK_TEMPLATE: Template = {
  name: 'Blank',
  symbol: 'drafting-compass',
  description: 'No cards. Add your own.',
  cards: [],
};
