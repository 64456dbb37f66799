import { INCH, POUND, STANDARD_GRAVITY } from '../constants';
import type { UnitDefinition } from '../unit-definition';

/** The conventional density, in kg/m³. */
const MERCURY_DENSITY = 13_595.1;
const METER_OF_MERCURY = MERCURY_DENSITY * STANDARD_GRAVITY;

/** Base unit: pascal. */
export const PRESSURE_UNITS = {
  pascal: {
    symbol: 'Pa',
    name: 'Pascals',
    singularName: 'Pascal',
    system: 'metric',
    rulerStep: 100,
    factor: 1,
  },
  hectopascal: {
    symbol: 'hPa',
    name: 'Hectopascals',
    singularName: 'Hectopascal',
    system: 'metric',
    rulerStep: 1,
    factor: 100,
  },
  kilopascal: {
    symbol: 'kPa',
    name: 'Kilopascals',
    singularName: 'Kilopascal',
    system: 'metric',
    rulerStep: 1,
    factor: 1000,
  },
  bar: {
    symbol: 'bar',
    name: 'Bar',
    singularName: 'Bar',
    system: 'metric',
    rulerStep: 0.1,
    factor: 1e5,
  },
  psi: {
    symbol: 'psi',
    name: 'Pounds per square inch',
    singularName: 'Pound per square inch',
    system: 'imperial',
    rulerStep: 0.5,
    factor: (POUND * STANDARD_GRAVITY) / INCH ** 2,
  },
  atmosphere: {
    symbol: 'atm',
    name: 'Atmospheres',
    singularName: 'Atmosphere',
    system: 'other',
    rulerStep: 0.1,
    factor: 101_325,
  },
  'millimeter-of-mercury': {
    symbol: 'mmHg',
    name: 'Millimetres of mercury',
    singularName: 'Millimetre of mercury',
    system: 'other',
    rulerStep: 1,
    factor: METER_OF_MERCURY / 1000,
  },
  'inch-of-mercury': {
    symbol: 'inHg',
    name: 'Inches of mercury',
    singularName: 'Inch of mercury',
    system: 'imperial',
    rulerStep: 0.01,
    factor: METER_OF_MERCURY * INCH,
  },
} satisfies Record<string, UnitDefinition>;
