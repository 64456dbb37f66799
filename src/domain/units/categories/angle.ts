import type { UnitDefinition } from '../unit-definition';

const TURN = 2 * Math.PI;

/** Base unit: radian. */
export const ANGLE_UNITS = {
  degree: {
    symbol: '°',
    name: 'Degrees',
    singularName: 'Degree',
    system: 'other',
    rulerStep: 1,
    factor: TURN / 360,
  },
  radian: {
    symbol: 'rad',
    name: 'Radians',
    singularName: 'Radian',
    system: 'metric',
    rulerStep: 0.01,
    factor: 1,
  },
  turn: {
    symbol: 'turn',
    name: 'Turns',
    singularName: 'Turn',
    system: 'other',
    rulerStep: 0.05,
    factor: TURN,
    pluralSymbol: 'turns',
  },
  gradian: {
    symbol: 'gon',
    name: 'Gradians',
    singularName: 'Gradian',
    system: 'other',
    rulerStep: 1,
    factor: TURN / 400,
  },
  arcminute: {
    symbol: '′',
    name: 'Arcminutes',
    singularName: 'Arcminute',
    system: 'other',
    rulerStep: 1,
    factor: TURN / (360 * 60),
  },
} satisfies Record<string, UnitDefinition>;
