import type { Card, CardSize, ConverterCard } from '@/domain/dashboards/card';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import type { PersistedState } from '@/domain/persisted-state';
import type { UnitId } from '@/domain/units/units';

import {
  buildConverterCard,
  buildDashboard,
  buildState,
  buildTrackerCard,
} from '../../testing/builders';
import { createDemoTrackers } from './demo-trackers';

type DemoDashboard = Pick<Dashboard, 'id' | 'name' | 'symbol'> & { cards: Card[] };

function buildCard(
  size: CardSize,
  value: number,
  fromUnitId: UnitId,
  toUnitId: UnitId,
  overrides: Partial<ConverterCard> = {},
): Card {
  return buildConverterCard({ size, value, fromUnitId, toUnitId, ...overrides });
}

const DEMO_DASHBOARDS: DemoDashboard[] = [
  {
    id: 'everyday',
    name: 'Everyday',
    symbol: 'house',
    cards: [
      buildCard('small', 350, 'fahrenheit', 'celsius', { title: 'Oven' }),
      buildCard('small', 2, 'us-cup', 'milliliter'),
      buildCard('large', 20.3, 'kilogram', 'pound'),
      buildTrackerCard({ size: 'wide', trackerId: 'weight' }),
      buildCard('wide', 71, 'foot-inch', 'centimeter'),
      buildCard('small', 26.2, 'mile', 'kilometer'),
      buildTrackerCard({ size: 'small', trackerId: 'run-time' }),
    ],
  },
  {
    id: 'cooking',
    name: 'Cooking',
    symbol: 'chef-hat',
    cards: [
      buildCard('large', 1.5, 'us-cup', 'gram', { ingredientId: 'plain-flour' }),
      buildCard('small', 8, 'ounce', 'gram'),
      buildCard('small', 425, 'fahrenheit', 'celsius', { title: 'Roast' }),
      buildCard('small', 3, 'us-tablespoon', 'milliliter'),
      buildCard('small', 1, 'us-teaspoon', 'milliliter'),
      buildCard('wide', 20, 'pound-ounce', 'gram'),
    ],
  },
  {
    id: 'trip',
    name: 'Lisbon trip',
    symbol: 'plane',
    cards: [
      buildCard('large', 28, 'kilometer', 'mile', { title: 'To Sintra' }),
      buildCard('small', 24, 'celsius', 'fahrenheit', { title: 'Weather' }),
      buildCard('small', 23, 'kilogram', 'pound', { title: 'Suitcase' }),
      buildCard('wide', 120, 'kilometer-per-hour', 'mile-per-hour'),
    ],
  },
  {
    id: 'fitness',
    name: 'Fitness',
    symbol: 'dumbbell',
    cards: [
      buildTrackerCard({ size: 'large', trackerId: 'weight' }),
      buildTrackerCard({ size: 'wide', trackerId: 'run-time' }),
      buildTrackerCard({ size: 'small', trackerId: 'waist' }),
      buildCard('small', 60, 'kilogram', 'pound', { title: 'Bench press' }),
    ],
  },
  {
    id: 'workshop',
    name: 'Workshop',
    symbol: 'hammer',
    cards: [
      buildCard('large', 7.5, 'inch', 'millimeter'),
      buildCard('wide', 96, 'foot-inch', 'meter', { title: 'Plywood sheet' }),
      buildCard('small', 32, 'psi', 'bar', { title: 'Tyres' }),
      buildCard('small', 45, 'degree', 'radian'),
      buildCard('small', 120, 'square-foot', 'square-meter'),
      buildCard('small', 50, 'pound', 'kilogram'),
    ],
  },
];

/** A card's id is that of its dashboard with its index: "everyday-2". */
export function createDemoState(now: Date | string): PersistedState {
  return buildState({
    dashboards: DEMO_DASHBOARDS.map(({ id, name, symbol }, sortIndex) =>
      buildDashboard({ id, name, symbol, sortIndex }),
    ),
    cards: DEMO_DASHBOARDS.flatMap(({ id: dashboardId, cards }) =>
      cards.map((card, sortIndex) => ({
        ...card,
        id: `${dashboardId}-${sortIndex}`,
        dashboardId,
        sortIndex,
      })),
    ),
    ...createDemoTrackers(new Date(now)),
  });
}
