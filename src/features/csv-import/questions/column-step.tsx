import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListSection } from '@/components/list/list-section';
import type { CsvLayout } from '@/domain/csv/csv-types';

import { getColumnLabel } from '../choice-labels';
import { chooseColumn } from '../choose-column';
import type { ImportContext } from '../import-context';
import { LinkRow } from '../link-row';
import { QuestionLayout } from './question-layout';

type ColumnStepProps = { layout: CsvLayout; context: ImportContext };

export function ColumnStep({ layout, context }: ColumnStepProps): ReactElement {
  const dateIndex = layout.columnIndexes.date;
  const role = dateIndex === null ? 'date' : 'value';
  const subject =
    role === 'date' ? 'the date of each reading' : `the values for ${context.tracker.name}`;
  return (
    <QuestionLayout
      title={role === 'date' ? 'Where are the dates?' : 'Where are the values?'}
      message={`Choose the column that holds ${subject}.`}
      action={<Button label="Choose another file" variant="text" onPress={context.onPickFile} />}
    >
      <ListSection>
        {layout.columns.map(
          ({ exampleText }, columnIndex) =>
            columnIndex !== dateIndex && (
              <LinkRow
                key={columnIndex}
                title={getColumnLabel(layout, columnIndex)}
                subtitle={exampleText || 'Empty'}
                onPress={() => chooseColumn(context, role, columnIndex)}
              />
            ),
        )}
      </ListSection>
    </QuestionLayout>
  );
}
