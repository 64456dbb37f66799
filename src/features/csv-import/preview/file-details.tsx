import type { ReactElement } from 'react';

import type { CsvLayout, SkippedRow } from '@/domain/csv/csv-types';

import type { ImportContext } from '../import-context';
import { AnswerSection } from './answer-section';
import { ColumnSection } from './column-section';
import { SkippedRowSection } from './skipped-row-section';

type FileDetailsProps = {
  layout: CsvLayout;
  skippedRows: readonly SkippedRow[];
  context: ImportContext;
};

/** Renders sections of a `ScreenScrollView`. */
export function FileDetails({ layout, skippedRows, context }: FileDetailsProps): ReactElement {
  return (
    <>
      <ColumnSection layout={layout} context={context} />
      <AnswerSection context={context} />
      {skippedRows.length > 0 && <SkippedRowSection skippedRows={skippedRows} />}
    </>
  );
}
