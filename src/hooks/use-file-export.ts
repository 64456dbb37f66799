import { Platform } from 'react-native';

import type { OutputFile } from '@/services/services';
import { useServices } from '@/services/use-services';

import type { ShowNotice } from './notice';
import { useExclusiveTask } from './use-exclusive-task';

export type FileExport = {
  onShare: () => Promise<void>;
  /** Absent on iOS, whose share sheet has its own "Save to Files". */
  onSave?: () => Promise<void>;
};

type FileExportOptions = {
  createFile: () => OutputFile | Promise<OutputFile>;
  savedMessage: string;
  /** Must not claim a save: the share sheet does not report whether the user canceled. */
  sharedMessage?: string;
  showNotice: ShowNotice;
};

export function useFileExport({
  createFile,
  savedMessage,
  sharedMessage,
  showNotice,
}: FileExportOptions): FileExport {
  const { files } = useServices();
  const { runTask } = useExclusiveTask();

  async function shareFile(): Promise<void> {
    await files.shareFile(await createFile());
    if (sharedMessage !== undefined) {
      showNotice({ message: sharedMessage });
    }
  }

  async function saveFile(): Promise<void> {
    if ((await files.saveFileToDirectory(await createFile())) === 'saved') {
      showNotice({ message: savedMessage });
    }
  }

  function showFailure(): void {
    showNotice({ message: 'Couldn’t export the file. Try again.', isError: true });
  }

  const onShare = (): Promise<void> => runTask(() => shareFile().catch(showFailure));
  const onSave = (): Promise<void> => runTask(() => saveFile().catch(showFailure));
  return Platform.OS === 'android' ? { onShare, onSave } : { onShare };
}
