import type { UnitDefinition } from '../unit-definition';

/** Base unit: kelvin. */
export const TEMPERATURE_UNITS = {
  celsius: {
    symbol: '°C',
    name: 'Degrees Celsius',
    singularName: 'Degree Celsius',
    system: 'metric',
    rulerStep: 1,
    factor: 1,
    notation: 'temperature',
  },
  fahrenheit: {
    symbol: '°F',
    name: 'Degrees Fahrenheit',
    singularName: 'Degree Fahrenheit',
    system: 'imperial',
    rulerStep: 1,
    factor: 5 / 9,
    offset: 32,
    notation: 'temperature',
  },
  kelvin: {
    symbol: 'K',
    name: 'Kelvin',
    singularName: 'Kelvin',
    system: 'metric',
    rulerStep: 1,
    factor: 1,
    offset: 273.15,
    notation: 'temperature',
  },
} satisfies Record<string, UnitDefinition>;
