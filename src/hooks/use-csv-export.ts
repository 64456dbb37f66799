import { useRef } from 'react';
import { Platform } from 'react-native';

import { createCsvFileName } from '@/domain/csv/create-csv-file-name';
import { formatReadingsCsv } from '@/domain/csv/format-readings-csv';
import type { OutputFile } from '@/services/services';
import { useServices } from '@/services/use-services';
import { selectTrackerReadings } from '@/store/readings-slice';
import { useAppSelector } from '@/store/store-hooks';
import { selectTrackerById } from '@/store/trackers-slice';

import { useLocale } from './use-locale';

/** What to show in a toast. Null after a cancel, and after sharing, which never proves a save. */
type ExportMessage = { message: string; isError: boolean } | null;

type CsvExport = {
  shareCsv: () => Promise<ExportMessage>;
  saveCsv: () => Promise<ExportMessage>;
  /** False on iOS, whose share sheet has its own "Save to Files". */
  canSaveCsv: boolean;
};

export function useCsvExport(trackerId: string): CsvExport {
  const { files } = useServices();
  const { decimalSeparator } = useLocale();
  const tracker = useAppSelector((state) => selectTrackerById(state, trackerId));
  const readings = useAppSelector((state) => selectTrackerReadings(state, trackerId));
  const isExporting = useRef(false);

  async function exportCsv(
    writeFile: (file: OutputFile) => Promise<'saved' | 'canceled' | void>,
  ): Promise<ExportMessage> {
    if (tracker === undefined || isExporting.current) {
      return null;
    }
    isExporting.current = true;
    try {
      const outcome = await writeFile({
        name: createCsvFileName(tracker.name, new Date()),
        mimeType: 'text/csv',
        text: formatReadingsCsv(tracker, readings, decimalSeparator),
      });
      return outcome === 'saved' ? { message: 'CSV file saved', isError: false } : null;
    } catch {
      return { message: 'Couldn’t export the file. Try again.', isError: true };
    } finally {
      isExporting.current = false;
    }
  }

  return {
    shareCsv: () => exportCsv(files.shareFile),
    saveCsv: () => exportCsv(files.saveFileToDirectory),
    canSaveCsv: Platform.OS === 'android',
  };
}
