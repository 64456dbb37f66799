import type { Separators } from '../numbers/format-options';
import { localizeNumberText } from '../numbers/localize-number-text';
import { createInputFieldTexts } from '../units/field-texts';
import { joinClockFields } from '../units/formatted-quantity';
import type { DisplayUnit } from '../units/unit-definition';

/** From the labelled tick (0) to the shortest. */
export type TickRank = 0 | 1 | 2 | 3;

const TAPE_MEASURE_TICKS: readonly TickRank[] = [0, 3, 2, 3, 1, 3, 2, 3];
const HALF_MINUTE_TICKS: readonly TickRank[] = [0, 2, 2, 1, 2, 2];
const QUARTER_TICKS: readonly TickRank[] = [0, 2, 1, 2];
const QUARTER_TICK_STEPS = [0.25, 0.5];
const DECIMAL_TICKS: readonly TickRank[] = [0, 2, 2, 2, 2, 1, 2, 2, 2, 2];

/** The ticks from one label up to the next, one for each step. */
export function getTickPattern(unit: DisplayUnit): readonly TickRank[] {
  if (unit.notation === 'fraction') {
    return TAPE_MEASURE_TICKS;
  }
  if (unit.notation === 'pace') {
    return HALF_MINUTE_TICKS;
  }
  return QUARTER_TICK_STEPS.includes(unit.rulerStep) ? QUARTER_TICKS : DECIMAL_TICKS;
}

/** The short form of `value` under a tick: "20", "7 1/2", "5′10″", "12 st 7" or "5:30". */
export function formatRulerLabel(value: number, unit: DisplayUnit, separators: Separators): string {
  const numberTexts = createInputFieldTexts(value, unit).map((fieldText) =>
    localizeNumberText(fieldText, separators),
  );
  const [upperText = '', lowerText = ''] = numberTexts;
  const upperSymbol = unit.compoundFields?.[0]?.symbol;
  switch (upperSymbol) {
    case undefined:
      return upperText;
    case 'ft':
      return `${upperText}′${lowerText}″`;
    case 'h':
    case 'min': {
      const hasZeroHours = unit.notation === 'duration' && upperText === '0';
      return joinClockFields(hasZeroHours ? numberTexts.slice(1) : numberTexts);
    }
    default:
      return `${upperText} ${upperSymbol} ${lowerText}`;
  }
}
