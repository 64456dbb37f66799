import type { ColumnRole, CsvChoices } from '@/domain/csv/csv-types';

import type { ImportContext } from './import-context';

/** An answer about the cells of one column says nothing about another column. */
const CLEARED_CHOICES: Partial<Record<ColumnRole, CsvChoices>> = {
  date: { dateOrder: undefined },
  value: { unitId: undefined, decimalSeparator: undefined },
};

export function chooseColumn(
  { choices, onChoose }: ImportContext,
  role: ColumnRole,
  columnIndex: number | null,
): void {
  onChoose({
    ...CLEARED_CHOICES[role],
    columnIndexes: { ...choices.columnIndexes, [role]: columnIndex },
  });
}
