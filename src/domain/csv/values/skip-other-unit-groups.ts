import { KILOMETER } from '../../units/constants';
import { convertFromBase } from '../../units/convert-value';
import { getUnit, type UnitId } from '../../units/units';
import { getCell, type CsvRow } from '../table/parse-csv-rows';
import type { ValueReader } from './create-value-reader';

/** An activity whose median distance is this large is in meters or yards, not kilometers or miles. */
const MIN_SHORT_UNIT_MEDIAN = 100;

function computeMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/**
 * Garmin writes a swim as "750" (meters) and a run as "5.48" (kilometers) in one column with no
 * unit. Where `rows` have groups of both kinds, the returned reader skips those that `unitId`, the
 * user's answer, does not fit.
 */
export function skipOtherUnitGroups(
  readValue: ValueReader,
  rows: readonly CsvRow[],
  groupIndex: number,
  unitId: UnitId,
): ValueReader {
  const valuesByGroupName = new Map<string, number[]>();
  for (const row of rows) {
    const outcome = readValue(row);
    const isRead = typeof outcome !== 'string' && outcome.status === 'ok';
    if (isRead && outcome.unitId === unitId && outcome.valueBase > 0) {
      const groupName = getCell(row, groupIndex);
      const values = valuesByGroupName.get(groupName) ?? [];
      values.push(convertFromBase(outcome.valueBase, unitId));
      valuesByGroupName.set(groupName, values);
    }
  }

  const isShortUnit = getUnit(unitId).factor < KILOMETER;
  const otherGroupNames = new Set<string>();
  for (const [groupName, values] of valuesByGroupName) {
    const isGroupInShortUnit = computeMedian(values) >= MIN_SHORT_UNIT_MEDIAN;
    if (isGroupInShortUnit !== isShortUnit) {
      otherGroupNames.add(groupName);
    }
  }
  if (otherGroupNames.size === valuesByGroupName.size) {
    return readValue;
  }
  return (row) => (otherGroupNames.has(getCell(row, groupIndex)) ? 'other-unit' : readValue(row));
}
