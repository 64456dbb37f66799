import { TRACKER_TYPES, type TrackerType } from '../trackers/tracker-type';
import type { CsvFileError, CsvTarget } from './csv-types';
import { findNamedColumn, type CsvTable } from './table/csv-table';
import { AMBIGUOUS_TIME_NAMES } from './table/header-names';
import { MEASUREMENT_NAMES, SECONDARY_MEASUREMENT_NAMES } from './table/measurement-names';
import { parseCsvTables } from './table/parse-csv-tables';
import { parseHeader } from './values/parse-header';

const TARGETS: readonly CsvTarget[] = [
  { trackerType: 'weight', categoryId: 'weight' },
  { trackerType: 'height', categoryId: 'length' },
  { trackerType: 'waist', categoryId: 'length' },
  { trackerType: 'distance', categoryId: 'length' },
  { trackerType: 'temperature', categoryId: 'temperature' },
  { trackerType: 'run-time', categoryId: 'time' },
];

function listTableTypes(table: CsvTable): TrackerType[] {
  const trackerTypes = TARGETS.filter(({ trackerType, categoryId }) =>
    table.headers
      .map((header) => parseHeader(header, categoryId).name)
      .some(
        (name) =>
          MEASUREMENT_NAMES[trackerType].has(name) ||
          SECONDARY_MEASUREMENT_NAMES[trackerType]?.has(name),
      ),
  ).map(({ trackerType }) => trackerType);
  const hasTimedDistance =
    trackerTypes.includes('distance') && findNamedColumn(table, AMBIGUOUS_TIME_NAMES) !== null;
  return hasTimedDistance ? [...trackerTypes, 'run-time'] : trackerTypes;
}

/** Lists the tracker types that the file's headers name, to suggest where to import it. */
export function detectTrackerTypes(
  csvText: string,
): { status: 'ok'; trackerTypes: TrackerType[] } | CsvFileError {
  const csv = parseCsvTables(csvText);
  if (csv.status !== 'ok') {
    return csv;
  }
  const tableTypes = csv.tables.flatMap(listTableTypes);
  return { status: 'ok', trackerTypes: TRACKER_TYPES.filter((type) => tableTypes.includes(type)) };
}
