export type Ingredient = {
  /** The UK name. */
  name: string;
  usName: string;
  /** Other lower-case names that people type. */
  aliases: readonly string[];
  gramsPerUsCup: number;
};

/** Weights are USDA SR28 household measures. docs/ingredients.md cites each record. */
const INGREDIENTS = {
  'plain-flour': {
    name: 'Plain flour',
    usName: 'All-purpose flour',
    aliases: ['flour', 'white flour', 'all purpose flour', 'ap flour'],
    gramsPerUsCup: 125,
  },
  'self-raising-flour': {
    name: 'Self-raising flour',
    usName: 'Self-rising flour',
    aliases: ['self raising flour', 'self rising flour'],
    gramsPerUsCup: 125,
  },
  'strong-white-flour': {
    name: 'Strong white flour',
    usName: 'Bread flour',
    aliases: ['strong flour', 'strong bread flour'],
    gramsPerUsCup: 137,
  },
  'wholemeal-flour': {
    name: 'Wholemeal flour',
    usName: 'Whole wheat flour',
    aliases: ['wholewheat flour', 'whole-wheat flour'],
    gramsPerUsCup: 120,
  },
  cornflour: {
    name: 'Cornflour',
    usName: 'Cornstarch',
    aliases: ['corn starch'],
    gramsPerUsCup: 128,
  },
  'granulated-sugar': {
    name: 'Granulated sugar',
    usName: 'Granulated sugar',
    aliases: ['sugar', 'white sugar'],
    gramsPerUsCup: 200,
  },
  'brown-sugar': {
    name: 'Packed brown sugar',
    usName: 'Packed brown sugar',
    aliases: ['brown sugar', 'soft brown sugar', 'light brown sugar', 'dark brown sugar'],
    gramsPerUsCup: 220,
  },
  'icing-sugar': {
    name: 'Icing sugar',
    usName: 'Powdered sugar',
    aliases: ['confectioners sugar', "confectioners' sugar"],
    gramsPerUsCup: 120,
  },
  honey: { name: 'Honey', usName: 'Honey', aliases: [], gramsPerUsCup: 339 },
  'maple-syrup': { name: 'Maple syrup', usName: 'Maple syrup', aliases: [], gramsPerUsCup: 315 },
  'cocoa-powder': {
    name: 'Cocoa powder',
    usName: 'Cocoa powder',
    aliases: ['cocoa'],
    gramsPerUsCup: 86,
  },
  'chocolate-chips': {
    name: 'Chocolate chips',
    usName: 'Chocolate chips',
    aliases: ['choc chips'],
    gramsPerUsCup: 168,
  },
  butter: {
    name: 'Butter',
    usName: 'Butter',
    aliases: ['salted butter', 'unsalted butter'],
    gramsPerUsCup: 227,
  },
  'vegetable-oil': {
    name: 'Vegetable oil',
    usName: 'Vegetable oil',
    aliases: ['oil', 'rapeseed oil', 'canola oil', 'sunflower oil'],
    gramsPerUsCup: 218,
  },
  'olive-oil': { name: 'Olive oil', usName: 'Olive oil', aliases: [], gramsPerUsCup: 216 },
  milk: { name: 'Milk', usName: 'Milk', aliases: ['whole milk'], gramsPerUsCup: 244 },
  buttermilk: { name: 'Buttermilk', usName: 'Buttermilk', aliases: [], gramsPerUsCup: 245 },
  'double-cream': {
    name: 'Double cream',
    usName: 'Heavy cream',
    aliases: ['cream', 'whipping cream', 'heavy whipping cream'],
    gramsPerUsCup: 238,
  },
  'soured-cream': { name: 'Soured cream', usName: 'Sour cream', aliases: [], gramsPerUsCup: 230 },
  'natural-yoghurt': {
    name: 'Natural yoghurt',
    usName: 'Plain yogurt',
    aliases: ['yoghurt', 'yogurt', 'natural yogurt', 'plain yoghurt'],
    gramsPerUsCup: 245,
  },
  'cream-cheese': {
    name: 'Cream cheese',
    usName: 'Cream cheese',
    aliases: ['soft cheese'],
    gramsPerUsCup: 232,
  },
  'grated-cheddar': {
    name: 'Grated cheddar',
    usName: 'Shredded cheddar',
    aliases: ['cheddar', 'grated cheese', 'shredded cheese'],
    gramsPerUsCup: 113,
  },
  'porridge-oats': {
    name: 'Porridge oats',
    usName: 'Rolled oats',
    aliases: ['oats', 'quick oats'],
    gramsPerUsCup: 81,
  },
  'uncooked-rice': {
    name: 'Uncooked rice',
    usName: 'Uncooked rice',
    aliases: ['rice', 'white rice', 'long-grain rice', 'long grain rice'],
    gramsPerUsCup: 185,
  },
  'ground-almonds': {
    name: 'Ground almonds',
    usName: 'Almond meal',
    aliases: ['almond flour'],
    gramsPerUsCup: 95,
  },
  'chopped-walnuts': {
    name: 'Chopped walnuts',
    usName: 'Chopped walnuts',
    aliases: ['walnuts'],
    gramsPerUsCup: 117,
  },
  'table-salt': { name: 'Table salt', usName: 'Table salt', aliases: ['salt'], gramsPerUsCup: 292 },
  // 1,000 g per liter, unrounded so that 500 mL converts to 500 g.
  water: { name: 'Water', usName: 'Water', aliases: [], gramsPerUsCup: 236.5882365 },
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
