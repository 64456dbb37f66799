import { HOUR, MINUTE } from '../constants';
import type { UnitDefinition } from '../unit-definition';

const SECOND_LABEL = { symbol: 's', name: 'Seconds', singularName: 'Second' };
const MINUTE_LABEL = { symbol: 'min', name: 'Minutes', singularName: 'Minute' };
const HOUR_LABEL = { symbol: 'h', name: 'Hours', singularName: 'Hour' };

export const MINUTE_SECOND_FIELDS = [
  { ...MINUTE_LABEL, size: MINUTE },
  { ...SECOND_LABEL, size: 1 },
];

/** Base unit: second. */
export const TIME_UNITS = {
  millisecond: {
    symbol: 'ms',
    name: 'Milliseconds',
    singularName: 'Millisecond',
    system: 'other',
    rulerStep: 10,
    factor: 0.001,
  },
  second: { ...SECOND_LABEL, system: 'other', rulerStep: 1, factor: 1 },
  minute: { ...MINUTE_LABEL, system: 'other', rulerStep: 1, factor: MINUTE },
  hour: { ...HOUR_LABEL, system: 'other', rulerStep: 0.25, factor: HOUR },
  day: {
    symbol: 'd',
    name: 'Days',
    singularName: 'Day',
    system: 'other',
    rulerStep: 1,
    factor: 24 * HOUR,
  },
  week: {
    symbol: 'wk',
    name: 'Weeks',
    singularName: 'Week',
    system: 'other',
    rulerStep: 1,
    factor: 7 * 24 * HOUR,
  },
  'hour-minute': {
    symbol: 'h min',
    name: 'Hours and minutes',
    singularName: 'Hours and minutes',
    system: 'other',
    rulerStep: 1,
    factor: MINUTE,
    compoundFields: [
      { ...HOUR_LABEL, size: 60 },
      { ...MINUTE_LABEL, size: 1 },
    ],
  },
  'hour-minute-second': {
    symbol: 'h min s',
    name: 'Hours, minutes, seconds',
    singularName: 'Hours, minutes, seconds',
    system: 'other',
    rulerStep: 1,
    factor: 1,
    notation: 'duration',
    compoundFields: [{ ...HOUR_LABEL, size: HOUR }, ...MINUTE_SECOND_FIELDS],
  },
} satisfies Record<string, UnitDefinition>;
