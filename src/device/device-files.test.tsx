import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './device-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OUTPUT_FILE = { name: 'weight.csv', mimeType: 'text/csv', text: 'Date,Weight' } as const;

const directoryPickerSpy = jest.spyOn(Directory, 'pickDirectoryAsync');

function readLastSharedText() {
  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  return new File(uri).text();
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
});

describe('pickFile', () => {
  beforeEach(() => {
    const file = new File(Paths.cache, 'picked');
    file.write('abc');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'backup.json', uri: file.uri, lastModified: 0 }],
    });
  });

  test('gives the bytes of the picked file', async () => {
    const pickedFile = await deviceFiles.pickFile();

    expect(Array.from((await pickedFile?.readBytes()) ?? [])).toEqual([97, 98, 99]);
  });

  test('measures a file whose provider reports no size', async () => {
    expect(await deviceFiles.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 3 });
  });

  test('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  test('shares a file with the given name and MIME type', async () => {
    await deviceFiles.shareFile(OUTPUT_FILE);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/weight\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  test('replaces an earlier export of the same name', async () => {
    await deviceFiles.shareFile(OUTPUT_FILE);

    await deviceFiles.shareFile({ ...OUTPUT_FILE, text: 'Date' });

    expect(await readLastSharedText()).toBe('Date');
  });

  test('opens one share sheet for a double tap', async () => {
    await Promise.all([deviceFiles.shareFile(OUTPUT_FILE), deviceFiles.shareFile(OUTPUT_FILE)]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

describe('saveFileToDirectory', () => {
  test('writes the file into the picked directory', async () => {
    directoryPickerSpy.mockResolvedValue(Paths.document);

    expect(await deviceFiles.saveFileToDirectory(OUTPUT_FILE)).toBe('saved');
    expect(await new File(Paths.document, 'weight.csv').text()).toBe('Date,Weight');
  });

  test('reports a canceled picker', async () => {
    directoryPickerSpy.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }),
    );

    expect(await deviceFiles.saveFileToDirectory(OUTPUT_FILE)).toBe('canceled');
  });

  test('rejects on any other failure', async () => {
    directoryPickerSpy.mockRejectedValue(new Error('No space left on device'));

    await expect(deviceFiles.saveFileToDirectory(OUTPUT_FILE)).rejects.toThrow('No space left');
  });
});
