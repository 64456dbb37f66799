import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { useAppSelector } from '@/store/store-hooks';
import { selectTrackerById } from '@/store/trackers-slice';

import { FileImport } from './file-import';
import { describePickError } from './file-messages';
import { ImportSheet } from './import-sheet';
import { MessageStep } from './message-step';
import { StartStep } from './start-step';
import { useCsvFile } from './use-csv-file';
import { useImportAction } from './use-import-action';

export function CsvImportScreen(): ReactElement {
  const { trackerId } = useLocalSearchParams<{ trackerId?: string }>();
  const tracker = useAppSelector((state) => selectTrackerById(state, trackerId ?? ''));
  const { file, pickCount, isPicking, pickFile, clearFile } = useCsvFile();
  const { isImporting, startImport } = useImportAction(tracker !== undefined);

  if (trackerId !== undefined && tracker === undefined) {
    return <DashboardRedirect />;
  }
  if (isImporting) {
    return <ImportSheet progressLabel="Adding readings…" />;
  }
  if (file?.status === 'ok') {
    return (
      <FileImport
        key={pickCount}
        file={file}
        fixedTracker={tracker}
        isPicking={isPicking}
        onPickFile={pickFile}
        onClearFile={clearFile}
        onImport={startImport}
      />
    );
  }
  return (
    <ImportSheet progressLabel={isPicking ? 'Opening your file…' : null}>
      {file === null ? (
        <StartStep onPickFile={pickFile} />
      ) : (
        <MessageStep {...describePickError(file.status)} onPickFile={pickFile} />
      )}
    </ImportSheet>
  );
}
