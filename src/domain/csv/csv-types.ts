import type { Measurement } from '../trackers/reading';
import type { TrackerType } from '../trackers/tracker-type';
import type { CategoryId } from '../units/category-id';
import type { UnitId } from '../units/units';
import type { CalendarDate, DateOrder } from './dates/parse-calendar-date';

export type ColumnRole = 'date' | 'time' | 'value' | 'note';

/** The index of the column that has each role; null for none. */
export type ColumnIndexes = Record<ColumnRole, number | null>;

export type DecimalSeparator = '.' | ',';

export type CsvTarget = {
  trackerType: TrackerType;
  /** Null for a plain number. */
  categoryId: CategoryId | null;
  /** A column of this name is preferred to any other. */
  trackerName?: string;
};

/** The user's answers. A unit, order or separator applies only where the file leaves it open. */
export type CsvChoices = {
  columnIndexes?: Partial<ColumnIndexes>;
  /** The groups of rows to read; all by default. */
  groupNames?: readonly string[];
  unitId?: UnitId;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
};

export type CsvOptions = CsvTarget & CsvChoices;

/** The rows of one activity, measurement or person. */
export type RowGroup = { name: string; rowCount: number };

export type CsvLayout = {
  columns: { header: string; exampleText: string }[];
  columnIndexes: ColumnIndexes;
  hasTimeInDateColumn: boolean;
  /** Empty unless there are at least two. */
  groups: RowGroup[];
};

export type CsvReading = Measurement & { note: string };

export type SkipReason =
  | 'invalid-date'
  | 'missing-date'
  | 'invalid-time'
  | 'future-date'
  | 'invalid-value'
  | 'ambiguous-number'
  | 'other-unit'
  | 'out-of-range'
  | 'note-too-long'
  | 'extra-cells'
  | 'not-measured'
  | 'summary-row'
  | 'other-group'
  | 'other-table';

/** With 'note-too-long', only the end of the note is skipped: the row's reading is kept. */
export type SkippedRow = { lineNumber: number; skipReason: SkipReason };

/** `exampleText` is a cell that the answer decides. */
export type UnitQuestion = { status: 'needs-unit'; exampleText: string; unitIds: UnitId[] };

export type DateOrderQuestion = {
  status: 'needs-date-order';
  exampleText: string;
  /** What `exampleText` means in each order that can be chosen. */
  exampleDates: (CalendarDate & { dateOrder: DateOrder })[];
};

/** Resolved by the `decimalSeparator` choice. */
export type AmbiguousNumberError = {
  status: 'error';
  cause: 'ambiguous-decimal-separator';
  exampleText: string;
};

export type CsvSuccess = {
  status: 'ok';
  /** Oldest first. */
  readings: CsvReading[];
  skippedRows: SkippedRow[];
  /** The unit that the file's first value is written in. */
  sourceUnitId: UnitId | null;
};

export type TableResult =
  | CsvSuccess
  | UnitQuestion
  | DateOrderQuestion
  | { status: 'needs-columns' }
  | AmbiguousNumberError
  | { status: 'error'; cause: 'no-usable-rows'; skippedRows: SkippedRow[] };

export type CsvFileError =
  | { status: 'error'; cause: 'no-rows' | 'no-table' | 'too-many-rows' }
  | { status: 'error'; cause: 'unclosed-quote'; lineNumber: number };

export type CsvResult = (TableResult & { layout: CsvLayout }) | CsvFileError;
