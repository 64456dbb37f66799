import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, OutputFile, PickedFile } from '@/services/services';

import { dropConcurrentCalls } from './drop-concurrent-calls';
import { writeTemporaryFile } from './temporary-files';

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Android's document providers disagree on the MIME types of JSON and CSV files.
    type: '*/*',
    // File reads Android's content URI in place. Expo Go may not read the cached copy there.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const asset = assets?.[0];
  if (asset === undefined) {
    return null;
  }
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
}

async function shareFile(outputFile: OutputFile): Promise<void> {
  await shareAsync(writeTemporaryFile(outputFile).uri, { mimeType: outputFile.mimeType });
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

async function saveFileToDirectory({
  name,
  mimeType,
  text,
}: OutputFile): Promise<'saved' | 'canceled'> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    // Android adds a number to a name that is taken, so no file is overwritten.
    directory.createFile(name, mimeType).write(text);
    return 'saved';
  } catch (error) {
    if (isPickerCancellation(error)) {
      return 'canceled';
    }
    throw error;
  }
}

export const deviceFiles: FileService = {
  pickFile: dropConcurrentCalls(pickFile, null),
  shareFile: dropConcurrentCalls(shareFile, undefined),
  saveFileToDirectory: dropConcurrentCalls(saveFileToDirectory, 'canceled'),
};
