import { GRAM, HOUR, POUND } from '../constants';
import type { UnitDefinition } from '../unit-definition';

const THERMOCHEMICAL_CALORIE = 4.184;
const INTERNATIONAL_TABLE_CALORIE = 4.1868;
/** The calorie scaled from one gram and one kelvin to one pound and one degree Fahrenheit. */
const INTERNATIONAL_TABLE_BTU = INTERNATIONAL_TABLE_CALORIE * (POUND / GRAM) * (5 / 9);

/** Base unit: joule. */
export const ENERGY_UNITS = {
  joule: {
    symbol: 'J',
    name: 'Joules',
    singularName: 'Joule',
    system: 'metric',
    rulerStep: 1,
    factor: 1,
  },
  kilojoule: {
    symbol: 'kJ',
    name: 'Kilojoules',
    singularName: 'Kilojoule',
    system: 'metric',
    rulerStep: 10,
    factor: 1000,
  },
  calorie: {
    symbol: 'cal',
    name: 'Small calories',
    singularName: 'Small calorie',
    system: 'other',
    rulerStep: 1,
    factor: THERMOCHEMICAL_CALORIE,
  },
  kilocalorie: {
    symbol: 'kcal',
    name: 'Kilocalories',
    singularName: 'Kilocalorie',
    system: 'other',
    rulerStep: 5,
    factor: 1000 * THERMOCHEMICAL_CALORIE,
  },
  'watt-hour': {
    symbol: 'Wh',
    name: 'Watt-hours',
    singularName: 'Watt-hour',
    system: 'metric',
    rulerStep: 1,
    factor: HOUR,
  },
  'kilowatt-hour': {
    symbol: 'kWh',
    name: 'Kilowatt-hours',
    singularName: 'Kilowatt-hour',
    system: 'metric',
    rulerStep: 0.1,
    factor: 1000 * HOUR,
  },
  btu: {
    symbol: 'BTU',
    name: 'British thermal units',
    singularName: 'British thermal unit',
    system: 'imperial',
    rulerStep: 100,
    factor: INTERNATIONAL_TABLE_BTU,
  },
} satisfies Record<string, UnitDefinition>;
