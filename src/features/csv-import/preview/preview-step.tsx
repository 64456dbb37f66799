import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { applySourceUnit } from '@/domain/csv/common-units';
import type { CsvLayout, CsvSuccess } from '@/domain/csv/csv-types';
import { findNewReadings } from '@/domain/csv/find-new-readings';
import { formatCount } from '@/domain/numbers/format-count';
import { MAX_READING_COUNT } from '@/domain/trackers/reading';
import { useLocale } from '@/hooks/use-locale';
import { useSingleCall } from '@/hooks/use-single-call';
import { selectReadingCount, selectTrackerReadings } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';

import { describeReadingLimit } from '../file-messages';
import type { ImportContext } from '../import-context';
import { MessageStep } from '../message-step';
import { AnswerSection } from './answer-section';
import { ColumnSection } from './column-section';
import { PreviewCard } from './preview-card';
import { SkippedRowSection } from './skipped-row-section';

type PreviewStepProps = { result: CsvSuccess; layout: CsvLayout; context: ImportContext };

export function PreviewStep({ result, layout, context }: PreviewStepProps): ReactElement {
  const { fileName, isUnitFromFile, onPickFile, onImport } = context;
  const tracker = isUnitFromFile
    ? applySourceUnit(context.tracker, result.sourceUnitId)
    : context.tracker;
  const locale = useLocale();
  const totalReadingCount = useAppSelector(selectReadingCount);
  const storedReadings = useAppSelector((state) => selectTrackerReadings(state, tracker.id));
  const newReadings = useMemo(
    () => findNewReadings(result.readings, storedReadings, tracker.categoryId),
    [result.readings, storedReadings, tracker.categoryId],
  );
  const importOnce = useSingleCall(() => onImport(tracker, newReadings));
  const excessCount = totalReadingCount + newReadings.length - MAX_READING_COUNT;
  const skippedRows = result.skippedRows.filter(({ skipReason }) => skipReason !== 'note-too-long');
  const truncatedNoteRows = result.skippedRows.filter(
    ({ skipReason }) => skipReason === 'note-too-long',
  );
  const details = (
    <>
      <ColumnSection layout={layout} context={context} />
      <AnswerSection context={context} />
      <SkippedRowSection title="Skipped rows" skippedRows={skippedRows} />
      <SkippedRowSection title="Shortened notes" skippedRows={truncatedNoteRows} />
    </>
  );

  if (newReadings.length === 0) {
    return (
      <MessageStep
        isError={false}
        title="Nothing new"
        message={`${tracker.name} already has every reading in this file.`}
        onPickFile={onPickFile}
      >
        {details}
      </MessageStep>
    );
  }
  if (excessCount > 0) {
    return <MessageStep {...describeReadingLimit(excessCount, locale)} onPickFile={onPickFile} />;
  }
  return (
    <>
      <ScreenScrollView hasActionBar>
        <PreviewCard
          tracker={tracker}
          fileName={fileName}
          readings={newReadings}
          duplicateCount={result.readings.length - newReadings.length}
          skippedRowCount={skippedRows.length}
          truncatedNoteCount={truncatedNoteRows.length}
        />
        {details}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={`Import ${formatCount(newReadings.length, 'reading', locale)}`}
          onPress={importOnce}
        />
      </ActionBar>
    </>
  );
}
