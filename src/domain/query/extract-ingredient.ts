import { getIngredient, INGREDIENT_IDS, type IngredientId } from '../ingredients/ingredients';

function createNameKey(name: string): string {
  return name.toLowerCase().replaceAll('-', ' ');
}

const INGREDIENT_IDS_BY_NAME = new Map(
  INGREDIENT_IDS.flatMap((ingredientId) => {
    const { name, usName, aliases } = getIngredient(ingredientId);
    return [name, usName, ...aliases].map((text) => [createNameKey(text), ingredientId] as const);
  }),
);

/** Longest first, so that "cream cheese" is not read as "cream". */
export const INGREDIENT_NAMES = [...INGREDIENT_IDS_BY_NAME.keys()].sort(
  (first, second) => second.length - first.length,
);

const INGREDIENT_PATTERN = new RegExp(
  String.raw`(?:\b(?:of|for) )?\b(${INGREDIENT_NAMES.join('|').replaceAll(' ', '[ -]')})\b[,:]?`,
  'i',
);

/** Removes the first ingredient from `text`: "2 cups of sugar in g" leaves "2 cups in g". */
export function extractIngredient(text: string): {
  remainingText: string;
  ingredientId: IngredientId | null;
  ingredientText: string;
} {
  const match = INGREDIENT_PATTERN.exec(text);
  if (match === null) {
    return { remainingText: text, ingredientId: null, ingredientText: '' };
  }
  const [matchedText, name = ''] = match;
  const textBefore = text.slice(0, match.index).trim();
  const textAfter = text.slice(match.index + matchedText.length).trim();
  return {
    remainingText: `${textBefore} ${textAfter}`.trim(),
    ingredientId: INGREDIENT_IDS_BY_NAME.get(createNameKey(name)) ?? null,
    ingredientText: name,
  };
}
