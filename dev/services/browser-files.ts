import type { FileService, OutputFile, PickedFile } from '@/services/services';

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (file === undefined) {
    return null;
  }
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function downloadFile({ name, mimeType, text }: OutputFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFiles: FileService = {
  pickFile,
  shareFile: async (file) => downloadFile(file),
  saveFileToDirectory: async (file) => {
    downloadFile(file);
    return 'saved';
  },
};
