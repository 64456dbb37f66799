export type Ingredient = {
  /** The UK name. */
  name: string;
  usName: string;
  /** Other lower-case names that people type. */
  aliases: readonly string[];
  gramsPerUsCup: number;
};

const INGREDIENTS = {
  'plain-flour': {
    name: 'Plain flour',
    usName: 'All-purpose flour',
    aliases: ['flour'],
    gramsPerUsCup: 125,
  },
} satisfies Record<string, Ingredient>;

export type IngredientId = keyof typeof INGREDIENTS;

export const INGREDIENT_IDS = Object.keys(INGREDIENTS) as IngredientId[];

export function getIngredient(ingredientId: IngredientId): Ingredient {
  return INGREDIENTS[ingredientId];
}

export function getIngredientName(ingredientId: IngredientId, regionCode: string): string {
  const ingredient = getIngredient(ingredientId);
  return regionCode === 'US' ? ingredient.usName : ingredient.name;
}
