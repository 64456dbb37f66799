import { useState } from 'react';

import { hideToast } from '@/components/toast/show-toast';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { MAX_BACKUP_SIZE_BYTES } from '@/persistence/create-backup-file';
import { parseBackup, type Backup } from '@/persistence/parse-backup';
import { pickTextFile } from '@/persistence/pick-text-file';
import { useServices } from '@/services/use-services';

import type { FileError } from './describe-file-error';

type FileResult = { status: 'ok'; fileName: string; backup: Backup } | FileError;

type BackupFile = {
  /** Null until a file is chosen. Canceling the picker keeps the previous result. */
  result: FileResult | null;
  isReading: boolean;
  chooseFile: () => Promise<void>;
};

export function useBackupFile(): BackupFile {
  const { files } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [result, setResult] = useState<FileResult | null>(null);

  async function readFile(): Promise<void> {
    // An earlier toast's Undo would change the data that the preview is computed from.
    hideToast();
    const file = await pickTextFile(files, MAX_BACKUP_SIZE_BYTES);
    if (file.status === 'ok') {
      const parseResult = parseBackup(file.text);
      setResult(
        parseResult.status === 'ok' ? { ...parseResult, fileName: file.fileName } : parseResult,
      );
    } else if (file.status !== 'canceled') {
      setResult(file);
    }
  }

  return { result, isReading: isRunning, chooseFile: () => runTask(readFile) };
}
