import { useRef, useState } from 'react';

import { pickTextFile, type PickTextFileResult } from '@/persistence/pick-text-file';
import { useServices } from '@/services/use-services';

export const MAX_CSV_SIZE_MB = 20;
const BYTES_PER_MB = 1_000_000;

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
  const [isPicking, setIsPicking] = useState(false);
  // A second concurrent pick throws, and a double tap can arrive before `isPicking` has rendered.
  const isPickerOpen = useRef(false);

  async function pickFile(): Promise<void> {
    if (isPickerOpen.current) {
      return;
    }
    isPickerOpen.current = true;
    setIsPicking(true);
    const result = await pickTextFile(files, MAX_CSV_SIZE_MB * BYTES_PER_MB);
    if (result.status !== 'canceled') {
      setFile(result);
      setPickCount((count) => count + 1);
    }
    isPickerOpen.current = false;
    setIsPicking(false);
  }

  return { file, pickCount, isPicking, pickFile, clearFile: () => setFile(null) };
}
