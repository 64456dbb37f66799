import type { ReactElement } from 'react';

import { ListSection } from '@/components/list/list-section';
import { PickerRow } from '@/components/pickers/picker-row';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { BottomSheet } from '@/components/sheet/bottom-sheet';
import type { ColumnRole, CsvLayout } from '@/domain/csv/csv-types';

import { COLUMN_ROLE_LABELS, getColumnLabel } from '../choice-labels';
import { chooseColumn } from '../choose-column';
import type { ImportContext } from '../import-context';

type ColumnPickerProps = {
  columnRole: ColumnRole;
  layout: CsvLayout;
  context: ImportContext;
  onClose: () => void;
};

export function ColumnPicker({
  columnRole,
  layout,
  context,
  onClose,
}: ColumnPickerProps): ReactElement {
  const selectedIndex = layout.columnIndexes[columnRole];
  const isOptional = columnRole === 'time' || columnRole === 'note';
  const columnIndexes = [...(isOptional ? [null] : []), ...layout.columns.keys()].filter(
    (columnIndex) => columnRole === 'date' || columnIndex !== layout.columnIndexes.date,
  );

  function selectColumn(columnIndex: number | null): void {
    if (columnIndex !== selectedIndex) {
      chooseColumn(context, columnRole, columnIndex);
    }
  }

  return (
    <BottomSheet title={`${COLUMN_ROLE_LABELS[columnRole]} column`} onClose={onClose}>
      {(closeSheet) => (
        <ScreenScrollView>
          <ListSection>
            {columnIndexes.map((columnIndex) => (
              <PickerRow
                key={String(columnIndex)}
                title={getColumnLabel(layout, columnIndex)}
                subtitle={
                  columnIndex === null
                    ? undefined
                    : layout.columns[columnIndex]?.exampleText || 'Empty'
                }
                detail=""
                isSelected={columnIndex === selectedIndex}
                selectedColor={context.tracker.color}
                onPress={() => closeSheet(() => selectColumn(columnIndex))}
              />
            ))}
          </ListSection>
        </ScreenScrollView>
      )}
    </BottomSheet>
  );
}
