import { FOOT, INCH, KILOMETER, MILE, NAUTICAL_MILE, YARD } from '../constants';
import type { UnitDefinition } from '../unit-definition';

const INCH_LABEL = { symbol: 'in', name: 'Inches', singularName: 'Inch' };
const FOOT_LABEL = { symbol: 'ft', name: 'Feet', singularName: 'Foot' };
const FOOT_INCH_FIELDS = [
  { ...FOOT_LABEL, size: 12 },
  { ...INCH_LABEL, size: 1 },
];

/** Base unit: meter. */
export const LENGTH_UNITS = {
  millimeter: {
    symbol: 'mm',
    name: 'Millimetres',
    singularName: 'Millimetre',
    system: 'metric',
    rulerStep: 1,
    factor: 0.001,
  },
  centimeter: {
    symbol: 'cm',
    name: 'Centimetres',
    singularName: 'Centimetre',
    system: 'metric',
    rulerStep: 0.5,
    factor: 0.01,
  },
  meter: {
    symbol: 'm',
    name: 'Metres',
    singularName: 'Metre',
    system: 'metric',
    rulerStep: 0.1,
    factor: 1,
  },
  kilometer: {
    symbol: 'km',
    name: 'Kilometres',
    singularName: 'Kilometre',
    system: 'metric',
    rulerStep: 0.1,
    factor: KILOMETER,
  },
  inch: { ...INCH_LABEL, system: 'imperial', rulerStep: 0.5, factor: INCH },
  'fractional-inch': {
    symbol: 'in',
    name: 'Fractional inches',
    singularName: 'Fractional inch',
    system: 'imperial',
    rulerStep: 0.0625,
    factor: INCH,
    notation: 'fraction',
  },
  foot: { ...FOOT_LABEL, system: 'imperial', rulerStep: 0.5, factor: FOOT },
  'foot-inch': {
    symbol: 'ft in',
    name: 'Feet and inches',
    singularName: 'Feet and inches',
    system: 'imperial',
    rulerStep: 0.5,
    factor: INCH,
    compoundFields: FOOT_INCH_FIELDS,
  },
  'foot-fractional-inch': {
    symbol: 'ft in',
    name: 'Feet and fractional inches',
    singularName: 'Feet and fractional inches',
    system: 'imperial',
    rulerStep: 0.0625,
    factor: INCH,
    notation: 'fraction',
    compoundFields: FOOT_INCH_FIELDS,
  },
  yard: {
    symbol: 'yd',
    name: 'Yards',
    singularName: 'Yard',
    system: 'imperial',
    rulerStep: 0.5,
    factor: YARD,
  },
  mile: {
    symbol: 'mi',
    name: 'Miles',
    singularName: 'Mile',
    system: 'imperial',
    rulerStep: 0.1,
    factor: MILE,
  },
  'nautical-mile': {
    symbol: 'nmi',
    name: 'Nautical miles',
    singularName: 'Nautical mile',
    system: 'other',
    rulerStep: 0.1,
    factor: NAUTICAL_MILE,
  },
} satisfies Record<string, UnitDefinition>;
