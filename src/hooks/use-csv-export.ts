import { createCsvFileName } from '@/domain/csv/create-csv-file-name';
import { formatReadingsCsv } from '@/domain/csv/format-readings-csv';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import type { OutputFile } from '@/services/services';

import type { ShowNotice } from './notice';
import { useFileExport, type FileExport } from './use-file-export';

export function useCsvExport(
  { tracker, readings, formatOptions }: TrackerDisplay,
  showNotice: ShowNotice,
): FileExport {
  function createFile(): OutputFile {
    return {
      name: createCsvFileName(tracker.name, new Date()),
      mimeType: 'text/csv',
      text: formatReadingsCsv(tracker, readings, formatOptions.decimalSeparator),
    };
  }

  return useFileExport({ createFile, savedMessage: 'CSV file saved', showNotice });
}
