import { createFakeFiles } from '@testing/fakes/fake-files';

import { pickTextFile } from './pick-text-file';

function pickFileWith(content: string | Uint8Array) {
  const files = createFakeFiles();
  files.queuePickedFile('a.txt', content);
  return pickTextFile(files, 10);
}

test('drops a byte order mark', async () => {
  expect(await pickFileWith('\uFEFFé')).toEqual({ status: 'ok', fileName: 'a.txt', text: 'é' });
});

test('accepts a file of exactly maxSizeBytes', async () => {
  expect((await pickFileWith('0123456789')).status).toBe('ok');
});

test('reports another encoding', async () => {
  expect((await pickFileWith(Buffer.from('é', 'latin1'))).status).toBe('not-utf-8');
});

test('does not read a file over maxSizeBytes', async () => {
  const files = createFakeFiles();
  const readBytes = jest.fn();
  files.pickFile.mockResolvedValueOnce({ name: 'a.txt', sizeBytes: 11, readBytes });

  expect((await pickTextFile(files, 10)).status).toBe('too-large');
  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a failed read', async () => {
  const files = createFakeFiles();
  const readBytes = () => Promise.reject(new Error('file is offline'));
  files.pickFile.mockResolvedValueOnce({ name: 'a.txt', sizeBytes: 1, readBytes });

  expect((await pickTextFile(files, 10)).status).toBe('unreadable');
});

test('reports a canceled picker', async () => {
  expect((await pickTextFile(createFakeFiles(), 10)).status).toBe('canceled');
});
