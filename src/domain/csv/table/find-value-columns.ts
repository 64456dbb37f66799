import type { CsvTarget } from '../csv-types';
import { normalizeText } from '../normalize-text';
import { parseHeader } from '../values/parse-header';
import {
  AMBIGUOUS_TIME_NAMES,
  GENERIC_VALUE_NAMES,
  isDateOrTimeHeader,
  MEASUREMENT_NAMES,
  normalizeHeaderName,
  SECONDARY_MEASUREMENT_NAMES,
} from './header-names';

/** Marks a figure that is computed from the measurement: "Weight (trend)". */
const DERIVED_VALUE_PATTERN =
  /trend|tend[ae]n|change|anderung|varia|delta|diff|loss|lost|gain|goal|target|ziel|lean|fat.?free|fettfrei/;

export function isDerivedHeader(headerText: string): boolean {
  return DERIVED_VALUE_PATTERN.test(normalizeText(headerText));
}

/** Best first. The empty name is that of a header that is only a unit, such as "kg". */
function getRankedNames({ trackerType }: CsvTarget): ReadonlySet<string>[] {
  return [
    MEASUREMENT_NAMES[trackerType],
    trackerType === 'run-time' ? AMBIGUOUS_TIME_NAMES : new Set(),
    SECONDARY_MEASUREMENT_NAMES[trackerType] ?? new Set(),
    GENERIC_VALUE_NAMES,
    new Set(['']),
  ];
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
  const columns = columnIndexes
    .map((columnIndex) => {
      const text = headers[columnIndex] ?? '';
      // "Day" and "Time of day" do not end in a unit of time.
      const categoryId = isDateOrTimeHeader(text) ? null : target.categoryId;
      return { columnIndex, text, ...parseHeader(text, categoryId) };
    })
    .filter(({ name, unitId }) => name !== '' || unitId !== null);
  const trackerName = normalizeHeaderName(target.trackerName ?? '');
  const [bestColumns = []] = [
    columns.filter(
      ({ name, text }) =>
        name !== '' && name === trackerName && isDerivedHeader(text) === isDerivedHeader(name),
    ),
    ...getRankedNames(target).map((names) =>
      columns.filter(({ name, text }) => names.has(name) && !isDerivedHeader(text)),
    ),
  ].filter((matches) => matches.length > 0);

  const unitIds = new Set(bestColumns.map(({ unitId }) => unitId));
  const isOneValueInSeveralUnits = !unitIds.has(null) && unitIds.size === bestColumns.length;
  const bestIndexes = bestColumns.map(({ columnIndex }) => columnIndex);
  return isOneValueInSeveralUnits ? bestIndexes.slice(0, 1) : bestIndexes;
}
