import type { ColumnRole, CsvLayout, DecimalSeparator } from '@/domain/csv/csv-types';
import type { DateOrder } from '@/domain/csv/dates/parse-calendar-date';

export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  time: 'Time',
  value: 'Value',
  note: 'Note',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

export const DECIMAL_SEPARATOR_LABELS: Record<DecimalSeparator, string> = {
  '.': 'Decimal point',
  ',': 'Decimal comma',
};

export function getColumnLabel({ columns }: CsvLayout, columnIndex: number | null): string {
  if (columnIndex === null) {
    return 'None';
  }
  return columns[columnIndex]?.header || `Column ${columnIndex + 1}`;
}

export function getGroupLabel(groupName: string): string {
  return groupName || 'Unlabelled';
}
