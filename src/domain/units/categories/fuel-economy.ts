import { KILOMETER, LITER, MILE, UK_GALLON, US_GALLON } from '../constants';
import type { UnitDefinition } from '../unit-definition';

/** Base unit: cubic meter per meter. */
export const FUEL_ECONOMY_UNITS = {
  'liter-per-100-kilometers': {
    symbol: 'L/100 km',
    name: 'Litres per 100 km',
    singularName: 'Litre per 100 km',
    system: 'metric',
    rulerStep: 0.1,
    factor: LITER / (100 * KILOMETER),
  },
  'kilometer-per-liter': {
    symbol: 'km/L',
    name: 'Kilometres per litre',
    singularName: 'Kilometre per litre',
    system: 'metric',
    rulerStep: 0.1,
    factor: LITER / KILOMETER,
    isInverse: true,
  },
  'mile-per-us-gallon': {
    symbol: 'US mpg',
    name: 'Miles per US gallon',
    singularName: 'Mile per US gallon',
    system: 'us',
    rulerStep: 1,
    factor: US_GALLON / MILE,
    isInverse: true,
  },
  'mile-per-uk-gallon': {
    symbol: 'UK mpg',
    name: 'Miles per UK gallon',
    singularName: 'Mile per UK gallon',
    system: 'imperial',
    rulerStep: 1,
    factor: UK_GALLON / MILE,
    isInverse: true,
  },
} satisfies Record<string, UnitDefinition>;
