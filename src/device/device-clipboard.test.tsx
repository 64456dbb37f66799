import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { deviceClipboard } from './device-clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('reads the text of the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('5 ft 11 in');

  expect(await deviceClipboard.readText()).toBe('5 ft 11 in');
});

test('writes text to the clipboard', async () => {
  await deviceClipboard.writeText('180.34 cm');

  expect(setStringAsync).toHaveBeenLastCalledWith('180.34 cm');
});

test('rejects when the native write fails', async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Clipboard unavailable'));

  await expect(deviceClipboard.writeText('1 m')).rejects.toThrow('Clipboard unavailable');
});
