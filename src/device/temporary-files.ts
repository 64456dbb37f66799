import { Directory, File, Paths } from 'expo-file-system';

import type { OutputFile } from '@/services/services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** An Android share target, such as a mail app, can read the file after the share sheet closes. */
const RETENTION_MS = 60 * 60 * 1000;
const CLEANUP_DELAY_MS = 3000;

export function writeTemporaryFile({ name, text }: OutputFile): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

function deleteExpiredFiles(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (!directory.exists) {
    return;
  }
  for (const entry of directory.list()) {
    if (entry instanceof File && Date.now() - (entry.lastModified ?? 0) > RETENTION_MS) {
      entry.delete();
    }
  }
}

/** Deletes earlier exports and imports from the cache, once start-up is over. */
export function scheduleTemporaryFileCleanup(): void {
  setTimeout(() => {
    try {
      deleteExpiredFiles(EXPORT_DIRECTORY_NAME);
      deleteExpiredFiles(PICKER_DIRECTORY_NAME);
    } catch (error) {
      console.warn('Temporary file cleanup failed, and runs again at the next launch', error);
    }
  }, CLEANUP_DELAY_MS);
}
