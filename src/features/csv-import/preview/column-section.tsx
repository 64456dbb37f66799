import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListSection } from '@/components/list/list-section';
import type { ColumnRole, CsvLayout } from '@/domain/csv/csv-types';

import { COLUMN_ROLE_LABELS, getColumnLabel } from '../choice-labels';
import type { ImportContext } from '../import-context';
import { LinkRow } from '../link-row';
import { ColumnPicker } from './column-picker';

type ColumnSectionProps = { layout: CsvLayout; context: ImportContext };

const COLUMN_ROLES: readonly ColumnRole[] = ['value', 'date', 'time', 'note'];

function describeRoleColumn(layout: CsvLayout, role: ColumnRole): string {
  const { columnIndexes } = layout;
  const isTimeInDate = role === 'time' && columnIndexes.time === null && layout.hasTimeInDateColumn;
  return isTimeInDate ? 'With the date' : getColumnLabel(layout, columnIndexes[role]);
}

export function ColumnSection({ layout, context }: ColumnSectionProps): ReactElement {
  const [editedRole, setEditedRole] = useState<ColumnRole | null>(null);
  return (
    <View>
      <ListSection title="Columns">
        {COLUMN_ROLES.map((role) => (
          <LinkRow
            key={role}
            title={COLUMN_ROLE_LABELS[role]}
            value={describeRoleColumn(layout, role)}
            onPress={() => setEditedRole(role)}
          />
        ))}
      </ListSection>
      {editedRole !== null && (
        <ColumnPicker
          columnRole={editedRole}
          layout={layout}
          context={context}
          onClose={() => setEditedRole(null)}
        />
      )}
    </View>
  );
}
