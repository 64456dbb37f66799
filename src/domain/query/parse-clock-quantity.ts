import type { QuantityInput } from '../converter/conversion';
import type { UnitId } from '../units/units';
import { findUnitIds } from './find-unit-ids';
import { NUMBER_SOURCE, parseNumberText } from './parse-number-text';
import type { ParseOptions } from './parsed-quantity';

const CLOCK_PATTERN = new RegExp(
  String.raw`^(${NUMBER_SOURCE})((?::[0-5]\d){1,2}(?:[.,٫]\d+)?)(\D*)$`,
);
/** The time in `5'30"/km` and in "5 min 30 s per km". */
const PACE_TIME_PATTERN =
  /^(\d+) ?(?:['′]|m|mins?|minutes?) ?(\d\d?) ?(?:"|s|secs?|seconds?)? ?(?=\/ ?[a-z]|per )/i;

/** In a query, a bare "1:30" is hours first and "24:37" is minutes first. Both are listed. */
const MAX_LIKELY_HOUR_COUNT = 12;

/** A distance after a time makes a pace: "8:00 mile". */
const CLOCK_UNIT_IDS: Partial<Record<UnitId, UnitId>> = {
  hour: 'hour-minute',
  minute: 'hour-minute-second',
  kilometer: 'pace-per-kilometer',
  mile: 'pace-per-mile',
  'pace-per-kilometer': 'pace-per-kilometer',
  'pace-per-mile': 'pace-per-mile',
};

function findClockUnitIds(
  firstNumber: number,
  unitName: string,
  { regionCode, categoryIds }: ParseOptions,
): UnitId[] {
  if (unitName !== '') {
    return findUnitIds(unitName, { regionCode }).flatMap((unitId) => CLOCK_UNIT_IDS[unitId] ?? []);
  }
  if (categoryIds?.includes('speed')) {
    return findUnitIds('pace', { regionCode });
  }
  return categoryIds === undefined && firstNumber <= MAX_LIKELY_HOUR_COUNT
    ? ['hour-minute', 'hour-minute-second']
    : ['hour-minute-second', 'hour-minute'];
}

/** Reads "1:52:08", "5:30/km" and "1:30 h". */
export function parseClockQuantity(text: string, options: ParseOptions): QuantityInput[] {
  const clockText = text.replace(
    PACE_TIME_PATTERN,
    (_, minutes: string, seconds: string) => `${minutes}:${seconds.padStart(2, '0')}`,
  );
  const [, firstText, lowerText = '', unitName = ''] = CLOCK_PATTERN.exec(clockText) ?? [];
  const firstFieldText = firstText && parseNumberText(firstText, options.decimalSeparator);
  if (!firstFieldText) {
    return [];
  }
  const lowerFieldTexts = lowerText.replace(/[,٫]/, '.').split(/:0?/).slice(1);
  const fieldTexts = [firstFieldText, ...lowerFieldTexts];
  const unitIds = findClockUnitIds(Number(firstFieldText), unitName, options);

  if (fieldTexts.length === 3) {
    const isTime = unitIds.includes('hour-minute') || unitIds.includes('hour-minute-second');
    return isTime ? [{ unitId: 'hour-minute-second', fieldTexts }] : [];
  }
  return unitIds.map((unitId) => ({
    unitId,
    fieldTexts: unitId === 'hour-minute-second' ? ['0', ...fieldTexts] : fieldTexts,
  }));
}
