import { createRawDataFile } from '@/persistence/raw-data';
import { useServices } from '@/services/use-services';

import type { ShowNotice } from './notice';
import { useFileExport, type FileExport } from './use-file-export';

/** Exports the stored value of each key that `isIncluded` accepts, or of every key by default. */
export function useRawDataExport(
  showNotice: ShowNotice,
  isIncluded?: (key: string) => boolean,
): FileExport {
  const { storage } = useServices();
  return useFileExport({
    createFile: () => createRawDataFile(storage, isIncluded),
    savedMessage: 'Raw data saved',
    sharedMessage: 'Raw data created. Check it’s saved.',
    showNotice,
  });
}
