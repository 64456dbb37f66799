import fc from 'fast-check';

import { createDefaultConversion } from '@/domain/converter/conversion';
import { CARD_SIZES, type Card } from '@/domain/dashboards/card';
import { getDashboardCards } from '@/domain/dashboards/card-list';
import { BLANK_TEMPLATE, TEMPLATES } from '@/domain/dashboards/templates';
import type { PersistedState } from '@/domain/persisted-state';
import { buildState, buildTrackerCard } from '@testing/builders';
import {
  buildNumberedCards,
  buildNumberedDashboards,
  buildNumberedTrackers,
} from '@testing/dashboard-builders';

import { addCard, duplicateCard, insertCardIfValid, moveCardToDashboard } from './card-thunks';
import { moveCard, removeCard, resizeCard } from './cards-slice';
import { createStore } from './create-store';
import { createDashboard, deleteDashboard } from './dashboard-thunks';
import { activateDashboard, moveDashboard, updateDashboard } from './dashboards-slice';
import { replaceState } from './replace-state';
import { selectPersistedState } from './select-persisted-state';
import { applyTemplate } from './template-thunks';
import { deleteTracker } from './trackers-slice';

const CONVERTER_CONTENT = {
  kind: 'converter',
  conversion: createDefaultConversion('length', 'GB'),
  title: '',
};

const ACTION_CREATORS = {
  addConverterCard: ({ dashboardId, size }) =>
    addCard({ dashboardId, size, content: CONVERTER_CONTENT }),
  addTrackerCard: ({ dashboardId, size, trackerId }) =>
    addCard({ dashboardId, size, content: { kind: 'tracker', trackerId } }),
  duplicateCard: ({ card }) => duplicateCard(card.id),
  moveCard: ({ card, toIndex }) => moveCard({ cardId: card.id, toIndex }),
  moveCardToDashboard: ({ card, dashboardId }) => moveCardToDashboard(card.id, dashboardId),
  resizeCard: ({ card, size }) => resizeCard({ cardId: card.id, size }),
  removeCard: ({ card }) => removeCard({ cardId: card.id }),
  restoreCard: ({ card }) => insertCardIfValid(card),
  createDashboard: ({ template }) =>
    createDashboard({ name: 'New', symbol: 'star', template }, 'GB'),
  applyTemplate: ({ template }) => applyTemplate(template, 'GB'),
  activateDashboard: ({ dashboardId }) => activateDashboard({ dashboardId }),
  updateDashboard: ({ dashboardId }) =>
    updateDashboard({ dashboardId, name: 'Renamed', symbol: 'sun' }),
  moveDashboard: ({ dashboardId, toIndex }) => moveDashboard({ dashboardId, toIndex }),
  deleteDashboard: ({ dashboardId }) => deleteDashboard(dashboardId),
  deleteTracker: ({ trackerId }) => deleteTracker({ trackerId }),
};

/** Each count is either minimal or next to its limit. */
const stateArbitrary = fc
  .tuple(fc.constantFrom(1, 2, 19), fc.constantFrom(1, 38), fc.constantFrom(1, 100))
  .map(([dashboardCount, cardCount, trackerCount]) =>
    buildState({
      dashboards: buildNumberedDashboards(dashboardCount),
      cards: [
        ...buildNumberedCards(Array(cardCount).fill('small')),
        buildTrackerCard({ sortIndex: cardCount }),
      ],
      trackers: buildNumberedTrackers(trackerCount),
    }),
  );

const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTION_CREATORS)),
  targetIndex: fc.nat(100),
  toIndex: fc.integer({ min: -2, max: 45 }),
  size: fc.constantFrom(...CARD_SIZES),
  template: fc.constantFrom(BLANK_TEMPLATE, ...Object.values(TEMPLATES)),
});

/** Calls `checkStep` after each action. A target may have been deleted by an earlier action. */
function checkActionSequences(checkStep) {
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 20, maxLength: 40 });
  fc.assert(
    fc.property(stateArbitrary, commandsArbitrary, (initialState, commands) => {
      const store = createStore();
      store.dispatch(replaceState(initialState));
      for (const command of commands) {
        const previousState = selectPersistedState(store.getState());
        const [card, dashboard, tracker] = ['cards', 'dashboards', 'trackers'].map((key) => {
          const records = [
            initialState[key][0],
            initialState[key].at(-1),
            ...previousState[key].slice(-3),
          ];
          return records[command.targetIndex % records.length];
        });
        const parameters = { ...command, card, dashboardId: dashboard.id, trackerId: tracker.id };
        store.dispatch(ACTION_CREATORS[command.name](parameters));
        checkStep(selectPersistedState(store.getState()), previousState, card);
      }
    }),
  );
}

test('sort indexes always count from 0 with no gap', () => {
  checkActionSequences(({ dashboards, cards }: PersistedState) => {
    const lists = [dashboards, ...dashboards.map(({ id }) => getDashboardCards(cards, id))];

    expect(
      lists.flatMap((list) => list.filter(({ sortIndex }, index) => sortIndex !== index)),
    ).toEqual([]);
  });
});

test('an action changes the order of no card but its target', () => {
  checkActionSequences((state: PersistedState, previousState: PersistedState, targetCard: Card) => {
    function listSharedIds({ cards }: PersistedState, otherState: PersistedState) {
      const otherIds = new Set(otherState.cards.map(({ id }) => id));
      return state.dashboards
        .flatMap((dashboard) => getDashboardCards(cards, dashboard.id).map(({ id }) => id))
        .filter((id) => id !== targetCard.id && otherIds.has(id));
    }

    expect(listSharedIds(state, previousState)).toEqual(listSharedIds(previousState, state));
  });
});

test('every reference always has its record', () => {
  checkActionSequences(({ activeDashboardId, dashboards, cards, trackers }: PersistedState) => {
    const recordIds = new Set([...dashboards, ...trackers].map(({ id }) => id));
    const referencedIds = cards.flatMap((card) =>
      card.kind === 'tracker' ? [card.dashboardId, card.trackerId] : [card.dashboardId],
    );

    expect([activeDashboardId, ...referencedIds].filter((id) => !recordIds.has(id))).toEqual([]);
  });
});

test('card ids are always unique', () => {
  checkActionSequences(({ cards }: PersistedState) => {
    expect(new Set(cards.map(({ id }) => id)).size).toBe(cards.length);
  });
});

test('no limit is ever exceeded', () => {
  checkActionSequences(({ dashboards, cards, trackers }: PersistedState) => {
    const cardCounts = dashboards.map(({ id }) => getDashboardCards(cards, id).length);

    expect(dashboards.length).toBeLessThanOrEqual(20);
    expect(Math.max(...cardCounts)).toBeLessThanOrEqual(40);
    expect(trackers.length).toBeLessThanOrEqual(100);
  });
});
