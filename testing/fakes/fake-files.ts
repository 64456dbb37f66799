import type { FileService, OutputFile, PickedFile } from '@/services/services';

export type FakeFiles = jest.Mocked<FileService> & {
  sharedFiles: OutputFile[];
  savedFiles: OutputFile[];
  /** Sets the result of the next `pickFile` call. With no file queued, the user cancels. */
  queuePickedFile: (name: string, content: string | Uint8Array) => void;
};

export function createFakeFiles(): FakeFiles {
  const queuedFiles: PickedFile[] = [];
  const sharedFiles: OutputFile[] = [];
  const savedFiles: OutputFile[] = [];

  return {
    sharedFiles,
    savedFiles,
    queuePickedFile: (name, content) => {
      const bytes = Uint8Array.from(Buffer.from(content));
      queuedFiles.push({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
    },
    pickFile: jest.fn(async () => queuedFiles.shift() ?? null),
    shareFile: jest.fn(async (file) => {
      sharedFiles.push(file);
    }),
    saveFileToDirectory: jest.fn(async (file) => {
      savedFiles.push(file);
      return 'saved';
    }),
  };
}
