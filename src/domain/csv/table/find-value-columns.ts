import type { UnitId } from '../../units/units';
import type { CsvTarget } from '../csv-types';
import { normalizeText } from '../normalize-text';
import { parseHeader } from '../values/parse-header';
import { AMBIGUOUS_TIME_NAMES, isDateOrTimeHeader } from './header-names';
import {
  GENERIC_VALUE_NAMES,
  MEASUREMENT_NAMES,
  SECONDARY_MEASUREMENT_NAMES,
} from './measurement-names';
import { normalizeHeaderName } from './normalize-header-name';

type Column = { columnIndex: number; name: string; unitId: UnitId | null; isDerived: boolean };

/** Marks a figure that is computed from the measurement: "Weight (trend)". */
const DERIVED_VALUE_PATTERN =
  /trend|tend[ae]n|change|anderung|varia|delta|diff|loss|lost|gain|goal|target|ziel|lean|fat.?free|fettfrei/;
/** These mark one only in brackets: "Weight (7-day average)", but not Google Fit's "Average weight". */
const DERIVED_QUALIFIER_PATTERN = /[([].*\b(?:avg|average|smoothed|muscle|bone|fat|water)\b/;

export function isDerivedHeader(headerText: string): boolean {
  const text = normalizeText(headerText);
  return DERIVED_VALUE_PATTERN.test(text) || DERIVED_QUALIFIER_PATTERN.test(text);
}

/** The ways in which a header can name the measurement, best first. */
function listMatchers({
  trackerType,
  trackerName = '',
}: CsvTarget): ((column: Column) => boolean)[] {
  const normalizedTrackerName = normalizeHeaderName(trackerName);
  const secondaryNames = SECONDARY_MEASUREMENT_NAMES[trackerType];
  return [
    ({ name, isDerived }) =>
      name !== '' &&
      name === normalizedTrackerName &&
      isDerived === isDerivedHeader(normalizedTrackerName),
    ({ name, isDerived }) => !isDerived && MEASUREMENT_NAMES[trackerType].has(name),
    ({ name }) => trackerType === 'run-time' && AMBIGUOUS_TIME_NAMES.has(name),
    ({ name, isDerived }) => !isDerived && secondaryNames?.has(name) === true,
    ({ name }) => GENERIC_VALUE_NAMES.has(name),
    ({ name, unitId }) => name === '' && unitId !== null,
  ];
}

function describeColumn(header: string, columnIndex: number, { categoryId }: CsvTarget): Column {
  // "Day" is no unit of time here.
  const { name, unitId } = parseHeader(header, isDateOrTimeHeader(header) ? null : categoryId);
  return { columnIndex, name, unitId, isDerived: isDerivedHeader(header) };
}

/**
 * Returns those of `columnIndexes` whose headers name the measurement best. A name has to match in
 * full, so "Fat-free body weight" and "Weight trend" never stand for "Weight" in any language.
 */
export function findValueColumns(
  headers: readonly string[],
  columnIndexes: readonly number[],
  target: CsvTarget,
): number[] {
  const columns = columnIndexes.map((index) => describeColumn(headers[index] ?? '', index, target));
  const isBestMatch = listMatchers(target).find((isMatch) => columns.some(isMatch));
  const bestColumns = isBestMatch === undefined ? [] : columns.filter(isBestMatch);

  const unitIds = new Set(bestColumns.map(({ unitId }) => unitId));
  const isOneValueInSeveralUnits = !unitIds.has(null) && unitIds.size === bestColumns.length;
  const bestIndexes = bestColumns.map(({ columnIndex }) => columnIndex);
  return isOneValueInSeveralUnits ? bestIndexes.slice(0, 1) : bestIndexes;
}
