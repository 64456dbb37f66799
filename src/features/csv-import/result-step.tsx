import type { ReactElement } from 'react';

import type { CsvResult } from '@/domain/csv/csv-types';
import { useLocale } from '@/hooks/use-locale';

import { describeFileError } from './file-messages';
import type { ImportContext } from './import-context';
import { MessageStep } from './message-step';
import { AnswerSection } from './preview/answer-section';
import { ColumnSection } from './preview/column-section';
import { PreviewStep } from './preview/preview-step';
import { SkippedRowSection } from './preview/skipped-row-section';
import { ColumnStep } from './questions/column-step';
import { DateOrderStep } from './questions/date-order-step';
import { DecimalSeparatorStep } from './questions/decimal-separator-step';
import { GroupStep } from './questions/group-step';
import { UnitStep } from './questions/unit-step';

type ResultStepProps = { result: CsvResult; context: ImportContext };

export function ResultStep({ result, context }: ResultStepProps): ReactElement {
  const locale = useLocale();
  const { choices, onPickFile } = context;
  if (!('layout' in result)) {
    return <MessageStep {...describeFileError(result, locale)} onPickFile={onPickFile} />;
  }
  const { layout } = result;
  if (result.status === 'needs-columns') {
    return <ColumnStep layout={layout} context={context} />;
  }
  if (layout.groups.length > 0 && choices.groupNames === undefined) {
    return <GroupStep groups={layout.groups} context={context} />;
  }
  if (result.status === 'needs-date-order') {
    return <DateOrderStep question={result} context={context} />;
  }
  if (result.status === 'needs-unit') {
    return <UnitStep question={result} context={context} />;
  }
  if (result.status === 'ok') {
    return <PreviewStep result={result} layout={layout} context={context} />;
  }
  if (result.cause === 'ambiguous-decimal-separator') {
    return <DecimalSeparatorStep exampleText={result.exampleText} context={context} />;
  }
  return (
    <MessageStep
      title="No readings found"
      message="Every row was skipped. Check the columns below, or choose another file."
      onPickFile={onPickFile}
    >
      <SkippedRowSection title="Skipped rows" skippedRows={result.skippedRows} />
      <ColumnSection layout={layout} context={context} />
      <AnswerSection context={context} />
    </MessageStep>
  );
}
