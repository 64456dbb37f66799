import { useState } from 'react';

import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import {
  BYTES_PER_MEGABYTE,
  pickTextFile,
  type PickTextFileResult,
} from '@/persistence/pick-text-file';
import { useServices } from '@/services/use-services';

export const MAX_CSV_SIZE_MEGABYTES = 20;

type CsvFile = {
  file: Exclude<PickTextFileResult, { status: 'canceled' }> | null;
  /** Changes with each file, so that it can key the state that belongs to one. */
  pickCount: number;
  isPicking: boolean;
  /** A cancel keeps the current `file`. */
  pickFile: () => Promise<void>;
  clearFile: () => void;
};

export function useCsvFile(): CsvFile {
  const { files } = useServices();
  const [file, setFile] = useState<CsvFile['file']>(null);
  const [pickCount, setPickCount] = useState(0);
  const { isRunning, runTask } = useExclusiveTask();

  async function readFile(): Promise<void> {
    const result = await pickTextFile(files, MAX_CSV_SIZE_MEGABYTES * BYTES_PER_MEGABYTE);
    if (result.status !== 'canceled') {
      setFile(result);
      setPickCount((count) => count + 1);
    }
  }

  return {
    file,
    pickCount,
    isPicking: isRunning,
    pickFile: () => runTask(readFile),
    clearFile: () => setFile(null),
  };
}
