import { NUMBER_SOURCE, parseNumberText } from '../../query/parse-number-text';
import { parseQuantity } from '../../query/parse-quantity';
import type { CategoryId } from '../../units/category-id';
import { convertToBase } from '../../units/convert-value';
import { parseFieldText } from '../../units/field-texts';
import { getCategoryUnits, getUnit, type UnitId } from '../../units/units';
import type { DecimalSeparator } from '../csv-types';

export type ValueContext = {
  categoryId: CategoryId | null;
  decimalSeparator: DecimalSeparator;
  /** The unit of a number that has none. */
  unitId: UnitId | null;
  /** The same for "24:37", whose first field is in hours or in minutes. */
  clockUnitId: UnitId | null;
  isRunTime: boolean;
};

type ValueCell =
  | { status: 'ok'; value: number; unitId: UnitId | null }
  | { status: 'needs-unit'; unitIds: UnitId[] }
  | { status: 'invalid' };

const INVALID_CELL: ValueCell = { status: 'invalid' };
/** Excludes "120/80", which is two measurements and no fraction. */
const NUMBER_PATTERN = new RegExp(String.raw`^([-+−]?)(?!\d+ ?/)(${NUMBER_SOURCE})$`);
const CLOCK_PATTERN = /^\d+:\d\d(:\d\d)?([.,]\d+)?$/;
/** A spreadsheet takes "24:37" or "7:30" for hours, and saves "24:37:00" or "07:30:00". */
const PADDED_DURATION_PATTERN = /^(?:0[4-9]|[1-9]\d):\d\d:00$/;
/** The label in "22.1%" and "58 bpm". */
const UNIT_LABEL_PATTERN = /( ?%| [^\d\s]+)$/;
const PACE_UNIT_IDS: UnitId[] = ['pace-per-kilometer', 'pace-per-mile'];

function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const [, sign, numberText] = NUMBER_PATTERN.exec(text) ?? [];
  const fieldText = numberText === undefined ? null : parseNumberText(numberText, decimalSeparator);
  if (fieldText === null) {
    return null;
  }
  const magnitude = parseFieldText(fieldText);
  return sign === '' || sign === '+' ? magnitude : 0 - magnitude;
}

function parseQuantityCell(text: string, categoryId: CategoryId, context: ValueContext): ValueCell {
  const { decimalSeparator } = context;
  const quantities = parseQuantity(text, {
    regionCode: '',
    categoryIds: [categoryId],
    decimalSeparator,
  });
  const [firstQuantity] = quantities;
  if (firstQuantity === undefined) {
    return INVALID_CELL;
  }
  const isUnambiguous =
    quantities.length === 1 || text.endsWith(getUnit(firstQuantity.unitId).symbol);
  const quantity =
    quantities.find(({ unitId }) => unitId === context.unitId) ??
    (isUnambiguous ? firstQuantity : null);
  return quantity === null
    ? { status: 'needs-unit', unitIds: quantities.map(({ unitId }) => unitId) }
    : { status: 'ok', value: quantity.value, unitId: quantity.unitId };
}

function parseDurationCell(text: string, context: ValueContext): ValueCell {
  const { clockUnitId, isRunTime } = context;
  const isPadded = isRunTime && PADDED_DURATION_PATTERN.test(text);
  const isAmbiguous = isRunTime ? isPadded : text.split(':').length === 2;
  if (isAmbiguous && clockUnitId === null) {
    return { status: 'needs-unit', unitIds: ['hour', 'minute'] };
  }
  const clockText = isPadded && clockUnitId === 'minute' ? text.replace(/:00$/, '') : text;
  const isHoursFirst = clockUnitId === 'hour' || clockUnitId === 'hour-minute';
  return parseQuantityCell(`${clockText} ${isHoursFirst ? 'h' : 'min'}`, 'time', context);
}

function parseClockCell(text: string, context: ValueContext): ValueCell {
  const { categoryId, clockUnitId } = context;
  if (categoryId === 'speed') {
    return clockUnitId === null
      ? { status: 'needs-unit', unitIds: PACE_UNIT_IDS }
      : parsePaceCell(text, clockUnitId, context);
  }
  return categoryId === 'time' ? parseDurationCell(text, context) : INVALID_CELL;
}

/** A pace is the duration of one kilometer or mile: "5:30", "0:05:30" or 5.5 minutes. */
function parsePaceCell(text: string, unitId: UnitId, context: ValueContext): ValueCell {
  const duration = parseQuantityCell(`${text} min`, 'time', context);
  if (duration.status !== 'ok' || duration.unitId === null || !PACE_UNIT_IDS.includes(unitId)) {
    return INVALID_CELL;
  }
  return { status: 'ok', value: convertToBase(duration.value, duration.unitId), unitId };
}

/** Reads a number, a duration or a quantity with its own unit. */
export function parseValueCell(text: string, context: ValueContext): ValueCell {
  const { categoryId, decimalSeparator, unitId } = context;
  if (categoryId === null) {
    const value = parseNumber(text.replace(UNIT_LABEL_PATTERN, ''), decimalSeparator);
    return value === null ? INVALID_CELL : { status: 'ok', value, unitId: null };
  }
  if (CLOCK_PATTERN.test(text)) {
    return parseClockCell(text, context);
  }
  const value = parseNumber(text, decimalSeparator);
  if (value === null) {
    return parseQuantityCell(text, categoryId, context);
  }
  if (unitId === null) {
    return { status: 'needs-unit', unitIds: listSingleNumberUnitIds(categoryId) };
  }
  return PACE_UNIT_IDS.includes(unitId)
    ? parsePaceCell(text, unitId, context)
    : { status: 'ok', value, unitId };
}

function listSingleNumberUnitIds(categoryId: CategoryId): UnitId[] {
  return getCategoryUnits(categoryId)
    .filter(
      ({ compoundFields, notation }) =>
        notation === 'pace' || (!compoundFields && notation !== 'fraction'),
    )
    .map(({ id }) => id);
}
