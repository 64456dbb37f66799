import {
  getIngredientName,
  INGREDIENT_IDS,
  type IngredientId,
} from '@/domain/ingredients/ingredients';
import type { ColorName } from '@/theme/themes';

export type Suggestion = {
  label: string;
  /** Replaces the text of the field. */
  query: string;
  color: ColorName;
};

const COMMON_UNITS: readonly [unitName: string, color: ColorName][] = [
  ['cm', 'length'],
  ['inches', 'length'],
  ['ft', 'length'],
  ['km', 'length'],
  ['miles', 'length'],
  ['g', 'weight'],
  ['kg', 'weight'],
  ['oz', 'weight'],
  ['lb', 'weight'],
  ['mL', 'volume'],
  ['cups', 'volume'],
  ['°C', 'temperature'],
  ['°F', 'temperature'],
  ['km/h', 'speed'],
  ['mph', 'speed'],
];
const COMMON_INGREDIENT_IDS: readonly IngredientId[] = [
  'plain-flour',
  'granulated-sugar',
  'butter',
  'water',
  'milk',
];
/** The end of the number, with any unfinished ending such as the "." of "5.". */
const UNIT_POSITION_PATTERN = /[.,:/]? *(?=$| to\b|[=→]|->)/i;

export function listExamples(decimalSeparator: string): Suggestion[] {
  const examples: [query: string, color: ColorName][] = [
    [`5'11" in cm`, 'length'],
    ['350f', 'temperature'],
    ['12st 8', 'weight'],
    ['70 mph', 'speed'],
    ['1 1/2 cups flour to g', 'volume'],
    ['5:30/km', 'speed'],
    [`2${decimalSeparator}4 bar`, 'pressure'],
  ];
  return examples.map(([query, color]) => ({ label: query, query, color }));
}

export function listUnitSuggestions(query: string): Suggestion[] {
  return COMMON_UNITS.map(([label, color]) => ({
    label,
    query: query.replace(UNIT_POSITION_PATTERN, ` ${label}`),
    color,
  }));
}

export function listIngredientSuggestions(query: string, regionCode: string): Suggestion[] {
  return [...new Set([...COMMON_INGREDIENT_IDS, ...INGREDIENT_IDS])].map((ingredientId) => {
    const label = getIngredientName(ingredientId, regionCode);
    return { label, query: `${query.trim()} of ${label.toLowerCase()}`, color: 'volume' };
  });
}
