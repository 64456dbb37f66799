import { getIngredient, getIngredientName, INGREDIENT_IDS } from './ingredients';

const EXPECTED_GRAMS_PER_US_CUP = {
  'plain-flour': 125,
  'self-raising-flour': 125,
  'strong-white-flour': 137,
  'wholemeal-flour': 120,
  cornflour: 128,
  'granulated-sugar': 200,
  'brown-sugar': 220,
  'icing-sugar': 120,
  honey: 339,
  'maple-syrup': 315,
  'cocoa-powder': 86,
  'chocolate-chips': 168,
  butter: 227,
  'vegetable-oil': 218,
  'olive-oil': 216,
  milk: 244,
  buttermilk: 245,
  'double-cream': 238,
  'soured-cream': 230,
  'natural-yoghurt': 245,
  'cream-cheese': 232,
  'grated-cheddar': 113,
  'porridge-oats': 81,
  'uncooked-rice': 185,
  'ground-almonds': 95,
  'chopped-walnuts': 117,
  'table-salt': 292,
  water: 236.5882365,
};

test.each(INGREDIENT_IDS)('has the USDA cup weight of %s', (ingredientId) => {
  expect(getIngredient(ingredientId).gramsPerUsCup).toBe(EXPECTED_GRAMS_PER_US_CUP[ingredientId]);
});

test.each([
  ['US', 'All-purpose flour'],
  ['GB', 'Plain flour'],
  ['AU', 'Plain flour'],
])('names plain flour in region %s "%s"', (regionCode, expectedName) => {
  expect(getIngredientName('plain-flour', regionCode)).toBe(expectedName);
});

test('gives each name and alias to one ingredient only', () => {
  const searchTerms = INGREDIENT_IDS.map(getIngredient).flatMap(({ name, usName, aliases }) => [
    ...new Set([name.toLowerCase(), usName.toLowerCase()]),
    ...aliases,
  ]);

  const duplicateTerms = searchTerms.filter((term, index) => searchTerms.indexOf(term) !== index);

  expect(duplicateTerms).toEqual([]);
});

test('writes every alias in lower case', () => {
  const aliases = INGREDIENT_IDS.flatMap((ingredientId) => getIngredient(ingredientId).aliases);

  expect(aliases.filter((alias) => alias !== alias.toLowerCase())).toEqual([]);
});
