import { FOOT, HOUR, KILOMETER, MILE, NAUTICAL_MILE } from '../constants';
import type { UnitDefinition } from '../unit-definition';
import { MINUTE_SECOND_FIELDS } from './time';

/** Base unit: meter per second. */
export const SPEED_UNITS = {
  'meter-per-second': {
    symbol: 'm/s',
    name: 'Metres per second',
    singularName: 'Metre per second',
    system: 'metric',
    rulerStep: 0.1,
    factor: 1,
  },
  'kilometer-per-hour': {
    symbol: 'km/h',
    name: 'Kilometres per hour',
    singularName: 'Kilometre per hour',
    system: 'metric',
    rulerStep: 1,
    factor: KILOMETER / HOUR,
  },
  'mile-per-hour': {
    symbol: 'mph',
    name: 'Miles per hour',
    singularName: 'Mile per hour',
    system: 'imperial',
    rulerStep: 1,
    factor: MILE / HOUR,
  },
  knot: {
    symbol: 'kn',
    name: 'Knots',
    singularName: 'Knot',
    system: 'other',
    rulerStep: 1,
    factor: NAUTICAL_MILE / HOUR,
  },
  'foot-per-second': {
    symbol: 'ft/s',
    name: 'Feet per second',
    singularName: 'Foot per second',
    system: 'imperial',
    rulerStep: 1,
    factor: FOOT,
  },
  'pace-per-kilometer': {
    symbol: '/km',
    name: 'Minutes per kilometre',
    singularName: 'Minutes per kilometre',
    system: 'metric',
    rulerStep: 5,
    factor: KILOMETER,
    isInverse: true,
    notation: 'pace',
    compoundFields: MINUTE_SECOND_FIELDS,
  },
  'pace-per-mile': {
    symbol: '/mi',
    name: 'Minutes per mile',
    singularName: 'Minutes per mile',
    system: 'imperial',
    rulerStep: 5,
    factor: MILE,
    isInverse: true,
    notation: 'pace',
    compoundFields: MINUTE_SECOND_FIELDS,
  },
} satisfies Record<string, UnitDefinition>;
