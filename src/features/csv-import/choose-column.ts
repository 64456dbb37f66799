import type { ColumnRole, CsvChoices } from '@/domain/csv/csv-types';

import type { ImportContext } from './import-context';

/** The choices that apply to one column, and are cleared when its role moves to another. */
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
