import { unparse } from 'papaparse';

import { removeFloatingPointNoise, trimTrailingZeros } from '../numbers/decimal-text';
import { getWallClock, MINUTE_MS } from '../trackers/local-time';
import type { Reading } from '../trackers/reading';
import type { Tracker } from '../trackers/tracker';
import { TRACKER_TYPE_NAMES } from '../trackers/tracker-type';
import { convertFromBase, convertToBase } from '../units/convert-value';
import { createDecimalFieldTexts } from '../units/field-texts';
import { joinClockFields } from '../units/formatted-quantity';
import { getUnit, type Unit } from '../units/units';
import { escapeFormula } from './formula-escape';

type ValueFormat = { unitSymbol: string; formatValue: (valueBase: number) => string };

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const ENTERED_DECIMAL_COUNT = 9;

/** Gives the number as it was entered if that was in `unit`, and otherwise all reliable digits. */
function formatDecimal(valueBase: number, unit: Unit): string {
  const value = convertFromBase(valueBase, unit.id);
  const enteredValue = Number(value.toFixed(ENTERED_DECIMAL_COUNT));
  const isEnteredValue = convertToBase(enteredValue, unit.id) === valueBase;
  return String(isEnteredValue ? enteredValue : removeFloatingPointNoise(value));
}

/** Always includes the hours: a spreadsheet reads "24:37" as hours and minutes. */
function formatDuration(seconds: number): string {
  const unit = getUnit('hour-minute-second');
  return joinClockFields(
    createDecimalFieldTexts(seconds, unit, ENTERED_DECIMAL_COUNT).map(trimTrailingZeros),
  );
}

/** A compound value becomes one number or one duration, which a spreadsheet can chart. */
function getValueFormat(tracker: Tracker, readings: readonly Reading[]): ValueFormat {
  if (tracker.categoryId === null) {
    return { unitSymbol: tracker.unitLabel, formatValue: String };
  }
  const displayUnit = getUnit(tracker.displayUnitId);
  // A speed of 0 has no pace.
  const hasInfinitePace =
    displayUnit.notation === 'pace' && readings.some(({ valueBase }) => valueBase === 0);
  const unit = hasInfinitePace ? getUnit('kilometer-per-hour') : displayUnit;
  if (unit.notation === 'pace') {
    return {
      unitSymbol: `min${unit.symbol}`,
      formatValue: (valueBase) => formatDuration(convertFromBase(valueBase, unit.id)),
    };
  }
  if (unit.categoryId === 'time' && unit.compoundFields !== undefined) {
    return { unitSymbol: 'h:mm:ss', formatValue: formatDuration };
  }
  return {
    unitSymbol: (unit.compoundFields?.at(-1) ?? unit).symbol,
    formatValue: (valueBase) => formatDecimal(valueBase, unit),
  };
}

/** The prefix keeps the sign from starting a formula: "UTC+05:30". */
function formatUtcOffset(utcOffsetMinutes: number): string {
  const clockText = new Date(Math.abs(utcOffsetMinutes) * MINUTE_MS).toISOString();
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${clockText.slice(11, 16)}`;
}

/** Where `decimalSeparator` is a comma, spreadsheets expect semicolons between cells. */
export function formatReadingsCsv(
  tracker: Tracker,
  readings: readonly Reading[],
  decimalSeparator: string,
): string {
  const isDecimalComma = decimalSeparator === ',';
  const { unitSymbol, formatValue } = getValueFormat(tracker, readings);
  const valueName = tracker.type === 'custom' ? 'Value' : TRACKER_TYPE_NAMES[tracker.type];
  const valueHeader = unitSymbol === '' ? valueName : `${valueName} (${unitSymbol})`;
  const rows = readings.map((reading) => {
    const localText = getWallClock(reading).toISOString();
    const valueText = formatValue(reading.valueBase);
    return [
      localText.slice(0, 10),
      localText.slice(11, 19),
      isDecimalComma ? valueText.replace('.', ',') : valueText,
      // The escapeFormulae option of papaparse would turn negative values into text as well.
      escapeFormula(reading.note),
      formatUtcOffset(reading.utcOffsetMinutes),
    ];
  });
  const headers = ['Date', 'Time of day', valueHeader, 'Note', 'UTC offset'];
  const csvText = unparse([headers, ...rows], {
    delimiter: isDecimalComma ? ';' : ',',
    // A spreadsheet that splits at another delimiter must not find a formula inside a note.
    quotes: (cellText: string) => /[,;\t]/.test(cellText),
  });
  return `${BYTE_ORDER_MARK}${csvText}\r\n`;
}
