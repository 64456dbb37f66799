import type { FileService } from '@/services/services';

export const BYTES_PER_MEGABYTE = 1_000_000;

export type PickTextFileResult =
  | { status: 'ok'; fileName: string; text: string }
  | { status: 'canceled' }
  | { status: 'too-large' | 'not-utf-8'; fileName: string }
  | { status: 'unreadable' };

/** Drops a byte order mark. Returns null if `bytes` is not valid UTF-8. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Never rejects. A file over `maxSizeBytes` is not read. */
export async function pickTextFile(
  files: FileService,
  maxSizeBytes: number,
): Promise<PickTextFileResult> {
  try {
    const file = await files.pickFile();
    if (file === null) {
      return { status: 'canceled' };
    }
    const fileName = file.name;
    if (file.sizeBytes > maxSizeBytes) {
      return { status: 'too-large', fileName };
    }
    const text = decodeUtf8(await file.readBytes());
    return text === null ? { status: 'not-utf-8', fileName } : { status: 'ok', fileName, text };
  } catch {
    return { status: 'unreadable' };
  }
}
