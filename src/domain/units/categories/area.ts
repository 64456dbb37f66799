import { FOOT, INCH, KILOMETER, MILE, YARD } from '../constants';
import type { UnitDefinition } from '../unit-definition';

/** Base unit: square meter. */
export const AREA_UNITS = {
  'square-centimeter': {
    symbol: 'cm²',
    name: 'Square centimetres',
    singularName: 'Square centimetre',
    system: 'metric',
    rulerStep: 1,
    factor: 1e-4,
  },
  'square-meter': {
    symbol: 'm²',
    name: 'Square metres',
    singularName: 'Square metre',
    system: 'metric',
    rulerStep: 1,
    factor: 1,
  },
  hectare: {
    symbol: 'ha',
    name: 'Hectares',
    singularName: 'Hectare',
    system: 'metric',
    rulerStep: 0.1,
    factor: 1e4,
  },
  'square-kilometer': {
    symbol: 'km²',
    name: 'Square kilometres',
    singularName: 'Square kilometre',
    system: 'metric',
    rulerStep: 0.1,
    factor: KILOMETER ** 2,
  },
  'square-inch': {
    symbol: 'in²',
    name: 'Square inches',
    singularName: 'Square inch',
    system: 'imperial',
    rulerStep: 1,
    factor: INCH ** 2,
  },
  'square-foot': {
    symbol: 'ft²',
    name: 'Square feet',
    singularName: 'Square foot',
    system: 'imperial',
    rulerStep: 5,
    factor: FOOT ** 2,
  },
  'square-yard': {
    symbol: 'yd²',
    name: 'Square yards',
    singularName: 'Square yard',
    system: 'imperial',
    rulerStep: 1,
    factor: YARD ** 2,
  },
  acre: {
    symbol: 'ac',
    name: 'Acres',
    singularName: 'Acre',
    system: 'imperial',
    rulerStep: 0.1,
    factor: 4840 * YARD ** 2,
  },
  'square-mile': {
    symbol: 'mi²',
    name: 'Square miles',
    singularName: 'Square mile',
    system: 'imperial',
    rulerStep: 0.1,
    factor: MILE ** 2,
  },
} satisfies Record<string, UnitDefinition>;
