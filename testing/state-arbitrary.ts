import * as fc from 'fast-check';

import { CARD_SIZES, MAX_CARD_TITLE_LENGTH } from '@/domain/dashboards/card';
import { DASHBOARD_SYMBOLS, MAX_DASHBOARD_NAME_LENGTH } from '@/domain/dashboards/dashboard';
import { APPEARANCES, MAX_DECIMAL_PLACES } from '@/domain/settings';
import { MAX_NOTE_LENGTH } from '@/domain/trackers/reading';
import {
  MAX_TRACKER_NAME_LENGTH,
  MAX_UNIT_LABEL_LENGTH,
  PROJECTION_HORIZONS,
} from '@/domain/trackers/tracker';
import { CATEGORY_IDS } from '@/domain/units/category-id';
import { MAX_INPUT_MAGNITUDE } from '@/domain/units/field-texts';
import { getCategoryUnits, UNITS } from '@/domain/units/units';

import {
  buildConverterCard,
  buildDashboard,
  buildReading,
  buildState,
  buildTracker,
  buildTrackerCard,
} from './builders';

function createTextArbitrary(minLength: number, maxLength: number) {
  return fc.string({ unit: 'binary', minLength, maxLength, size: 'max' });
}

// Adding 0 turns -0, which JSON writes as 0, into 0.
const valueArbitrary = fc
  .double({ min: -MAX_INPUT_MAGNITUDE, max: MAX_INPUT_MAGNITUDE, noNaN: true })
  .map((value) => value + 0);

const timestampArbitrary = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2200-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const converterCardArbitrary = fc.constantFrom(...CATEGORY_IDS).chain((categoryId) => {
  const unitId = fc.constantFrom(...getCategoryUnits(categoryId).map(({ id }) => id));
  return fc.record({
    value: valueArbitrary,
    fromUnitId: unitId,
    toUnitId: unitId,
    size: fc.constantFrom(...CARD_SIZES),
    title: createTextArbitrary(0, MAX_CARD_TITLE_LENGTH),
  });
});

const dashboardArbitrary = fc.record({
  name: createTextArbitrary(1, MAX_DASHBOARD_NAME_LENGTH),
  symbol: fc.constantFrom(...DASHBOARD_SYMBOLS),
  cards: fc.array(converterCardArbitrary, { maxLength: 5 }),
});

const readingArbitrary = fc.record({
  valueBase: valueArbitrary,
  takenAt: timestampArbitrary,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  note: createTextArbitrary(0, MAX_NOTE_LENGTH),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

const trackerArbitrary = fc.record({
  name: createTextArbitrary(1, MAX_TRACKER_NAME_LENGTH),
  color: fc.constantFrom(...CATEGORY_IDS),
  isProjectionEnabled: fc.boolean(),
  projectionHorizon: fc.constantFrom(...PROJECTION_HORIZONS),
  isTrendEnabled: fc.boolean(),
  goalValueBase: fc.option(valueArbitrary),
  unit: fc.oneof(
    fc.constantFrom(...UNITS).map(({ id, categoryId }) => ({ categoryId, displayUnitId: id })),
    createTextArbitrary(0, MAX_UNIT_LABEL_LENGTH).map((unitLabel) => ({
      categoryId: null,
      displayUnitId: null,
      unitLabel,
    })),
  ),
  readings: fc.array(readingArbitrary, { maxLength: 6 }),
});

/** Any valid state. The last dashboard has a card for each tracker. */
export const stateArbitrary = fc
  .record({
    settings: fc.record({
      appearance: fc.constantFrom(...APPEARANCES),
      isHapticsEnabled: fc.boolean(),
      decimalPlaces: fc.oneof(fc.constant('auto' as const), fc.nat(MAX_DECIMAL_PLACES)),
    }),
    dashboards: fc.array(dashboardArbitrary, { maxLength: 3 }),
    trackers: fc.array(trackerArbitrary, { maxLength: 3 }),
  })
  .map(({ settings, dashboards, trackers }) =>
    buildState({
      settings,
      dashboards: [
        ...dashboards.map(({ name, symbol }, sortIndex) =>
          buildDashboard({ id: `d${sortIndex}`, name, symbol, sortIndex }),
        ),
        buildDashboard({ sortIndex: dashboards.length }),
      ],
      cards: [
        ...dashboards.flatMap(({ cards }, index) =>
          cards.map((card, sortIndex) =>
            buildConverterCard({
              ...card,
              id: `c${index}-${sortIndex}`,
              dashboardId: `d${index}`,
              sortIndex,
            }),
          ),
        ),
        ...trackers.map((_, sortIndex) =>
          buildTrackerCard({ id: `c${sortIndex}`, trackerId: `t${sortIndex}`, sortIndex }),
        ),
      ],
      trackers: trackers.map(({ unit, readings, ...tracker }, index) =>
        buildTracker({ ...tracker, ...unit, id: `t${index}`, type: 'custom' }),
      ),
      readings: trackers.flatMap(({ readings }, index) =>
        readings.map((reading, readingIndex) =>
          buildReading({ ...reading, id: `r${readingIndex}`, trackerId: `t${index}` }),
        ),
      ),
    }),
  );
