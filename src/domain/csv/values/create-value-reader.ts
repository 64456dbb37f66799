import type { TrackerType } from '../../trackers/tracker-type';
import { getValueError } from '../../trackers/value-error';
import { convertToBase } from '../../units/convert-value';
import { getUnit, type UnitId } from '../../units/units';
import type { AmbiguousNumberError, CsvOptions, SkipReason, UnitQuestion } from '../csv-types';
import type { CsvRow } from '../table/parse-csv-rows';
import { detectDecimalSeparator, findAmbiguousSeparator } from './decimal-separator';
import { parseValueCell, type ValueContext } from './parse-value-cell';
import type { ValueColumn } from './value-column';

type RowValue = { status: 'ok'; valueBase: number; unitId: UnitId | null };

type ValueOutcome = RowValue | UnitQuestion | SkipReason;

export type ValueReader = (row: CsvRow) => ValueOutcome;

/** Scales write 0 for what they did not measure. */
const BODY_TRACKER_TYPES: readonly TrackerType[] = ['weight', 'height', 'waist'];

function resolveUnits(
  columnUnitId: UnitId | null,
  options: CsvOptions,
): Pick<ValueContext, 'unitId' | 'clockUnitId' | 'isRunTime'> {
  const columnUnit = columnUnitId === null ? null : getUnit(columnUnitId);
  // Under "st lb", a bare 12.8 may be stones, pounds or both.
  const isCompound = columnUnit?.compoundFields !== undefined && columnUnit.notation !== 'pace';
  return {
    unitId: (isCompound ? null : columnUnitId) ?? options.unitId ?? null,
    clockUnitId: columnUnitId ?? options.unitId ?? null,
    isRunTime: options.trackerType === 'run-time',
  };
}

export function createValueReader(
  column: ValueColumn,
  rows: readonly CsvRow[],
  delimiter: string,
  options: CsvOptions,
): { status: 'ok'; readValue: ValueReader } | AmbiguousNumberError {
  const valueTexts = rows.map(column.getValueText);
  const exampleText = valueTexts.find((text) => findAmbiguousSeparator(text) !== null);
  const detectedSeparator =
    exampleText === undefined
      ? (detectDecimalSeparator(valueTexts, null, delimiter) ?? '.')
      : detectDecimalSeparator(valueTexts, findAmbiguousSeparator(exampleText), delimiter);
  const decimalSeparator = detectedSeparator ?? options.decimalSeparator;
  if (decimalSeparator === undefined) {
    return {
      status: 'error',
      cause: 'ambiguous-decimal-separator',
      exampleText: exampleText ?? '',
    };
  }
  const { categoryId, trackerType } = options;
  const context = { categoryId, decimalSeparator, ...resolveUnits(column.unitId, options) };

  function parseValueText(text: string): ValueOutcome {
    if (text === '') {
      return 'not-measured';
    }
    // "1,500" among values such as "5.48" is a typo, or a swim in meters among runs in kilometers.
    if (
      detectedSeparator !== null &&
      (findAmbiguousSeparator(text) ?? detectedSeparator) !== detectedSeparator
    ) {
      return 'ambiguous-number';
    }
    const cell = parseValueCell(text, context);
    if (cell.status !== 'ok') {
      return cell.status === 'invalid' ? 'invalid-value' : { ...cell, exampleText: text };
    }
    const { value, unitId } = cell;
    if (value === 0 && BODY_TRACKER_TYPES.includes(trackerType)) {
      return 'not-measured';
    }
    if (getValueError(value, unitId) !== null) {
      return 'out-of-range';
    }
    const valueBase = unitId === null ? value : convertToBase(value, unitId);
    return { status: 'ok', valueBase, unitId };
  }

  // Measurements repeat, and parsing one is the largest cost of a row.
  const outcomesByText = new Map<string, ValueOutcome>();
  function readValue(row: CsvRow): ValueOutcome {
    const text = column.getValueText(row);
    const outcome = outcomesByText.get(text) ?? parseValueText(text);
    outcomesByText.set(text, outcome);
    return outcome;
  }

  return { status: 'ok', readValue };
}
