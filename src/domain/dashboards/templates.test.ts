import { assignGridRows } from './grid-layout';
import { describeTemplateCard } from './template-card';
import { TEMPLATES, type Template } from './templates';

function listCards({ cards }: Template, regionCode: string) {
  return cards
    .map((card) => `${describeTemplateCard(card, regionCode).label} ${card.size}`)
    .join(', ');
}

test.each([
  [
    'everyday',
    'GB',
    '°F → °C small, mi → km small, kg → lb large, ft in → cm wide, L → UK pt small, ft² → m² small',
  ],
  [
    'kitchen',
    'GB',
    'cup → mL large, oz → g small, °F → °C small, cup of flour → g wide, tbsp → mL small, tsp → mL small, lb oz → g wide',
  ],
  [
    'travel',
    'US',
    'mi → km large, °C → °F small, km/h → mph small, kg → lb small, L → US gal small, L/100 km → US mpg wide',
  ],
  [
    'fitness',
    'GB',
    'Weight tracker large, kg → lb small, km → mi small, Run time tracker wide, kcal → kJ small, kg → st lb small, km/h → pace wide',
  ],
  [
    'workshop',
    'GB',
    'in → mm large, ft in → m wide, psi → bar small, ° → rad small, mm → inch fractions wide, ft² → m² small, lb → kg small',
  ],
] as const)('%s has its specified cards in region %s', (templateId, regionCode, expectedCards) => {
  expect(listCards(TEMPLATES[templateId], regionCode)).toBe(expectedCards);
});

test.each([
  ['everyday', 'US', 'L → US pt'],
  ['travel', 'GB', 'L → UK gal'],
  ['travel', 'GB', 'L/100 km → UK mpg'],
] as const)('%s in region %s has %s', (templateId, regionCode, expectedLabel) => {
  expect(listCards(TEMPLATES[templateId], regionCode)).toContain(expectedLabel);
});

test.each<Template>(Object.values(TEMPLATES))('$name leaves no gap in the grid', ({ cards }) => {
  const smallCards = assignGridRows(cards, 2).filter(({ size }) => size === 'small');

  const rowIndexes = new Set(smallCards.map(({ startRowIndex }) => startRowIndex));

  expect(smallCards).toHaveLength(2 * rowIndexes.size);
});
