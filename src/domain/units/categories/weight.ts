import { GRAM, POUND } from '../constants';
import type { UnitDefinition } from '../unit-definition';

const OUNCE_LABEL = { symbol: 'oz', name: 'Ounces', singularName: 'Ounce' };
const POUND_LABEL = { symbol: 'lb', name: 'Pounds', singularName: 'Pound' };
const STONE_LABEL = { symbol: 'st', name: 'Stones', singularName: 'Stone' };

const GRAIN = POUND / 7000;

/** Base unit: kilogram. */
export const WEIGHT_UNITS = {
  milligram: {
    symbol: 'mg',
    name: 'Milligrams',
    singularName: 'Milligram',
    system: 'metric',
    rulerStep: 10,
    factor: 1e-6,
  },
  gram: {
    symbol: 'g',
    name: 'Grams',
    singularName: 'Gram',
    system: 'metric',
    rulerStep: 5,
    factor: GRAM,
  },
  kilogram: {
    symbol: 'kg',
    name: 'Kilograms',
    singularName: 'Kilogram',
    system: 'metric',
    rulerStep: 0.1,
    factor: 1,
  },
  tonne: {
    symbol: 't',
    name: 'Tonnes',
    singularName: 'Tonne',
    system: 'metric',
    rulerStep: 0.1,
    factor: 1000,
  },
  ounce: { ...OUNCE_LABEL, system: 'imperial', rulerStep: 0.5, factor: POUND / 16 },
  pound: { ...POUND_LABEL, system: 'imperial', rulerStep: 0.2, factor: POUND },
  'pound-ounce': {
    symbol: 'lb oz',
    name: 'Pounds and ounces',
    singularName: 'Pounds and ounces',
    system: 'imperial',
    rulerStep: 0.5,
    factor: POUND / 16,
    compoundFields: [
      { ...POUND_LABEL, size: 16 },
      { ...OUNCE_LABEL, size: 1 },
    ],
  },
  stone: { ...STONE_LABEL, system: 'imperial', rulerStep: 0.1, factor: 14 * POUND },
  'stone-pound': {
    symbol: 'st lb',
    name: 'Stones and pounds',
    singularName: 'Stones and pounds',
    system: 'imperial',
    rulerStep: 0.1,
    factor: POUND,
    compoundFields: [
      { ...STONE_LABEL, size: 14 },
      { ...POUND_LABEL, size: 1 },
    ],
  },
  'us-ton': {
    symbol: 'US ton',
    name: 'US tons',
    singularName: 'US ton',
    system: 'us',
    rulerStep: 0.1,
    factor: 2000 * POUND,
  },
  'uk-ton': {
    symbol: 'UK ton',
    name: 'UK tons',
    singularName: 'UK ton',
    system: 'imperial',
    rulerStep: 0.1,
    factor: 2240 * POUND,
  },
  'troy-ounce': {
    symbol: 'oz t',
    name: 'Troy ounces',
    singularName: 'Troy ounce',
    system: 'other',
    rulerStep: 0.1,
    factor: 480 * GRAIN,
  },
} satisfies Record<string, UnitDefinition>;
