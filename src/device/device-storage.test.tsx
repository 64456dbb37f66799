import { Storage } from 'expo-sqlite/kv-store';

import { deviceStorage } from './device-storage';

jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getAllKeys: jest.fn(),
    getItem: jest.fn(),
    multiSet: jest.fn(),
    multiRemove: jest.fn(),
  },
}));

const { getAllKeys, getItem, multiSet, multiRemove } = deviceStorage;

test.each([
  ['getAllKeys', () => getAllKeys()],
  ['getItem', () => getItem('main')],
  ['multiSet', () => multiSet([['main', '{}']])],
  ['multiRemove', () => multiRemove(['main'])],
] as const)('a destructured %s is called on Storage', async (methodName, callMethod) => {
  await callMethod();

  expect(jest.mocked(Storage[methodName]).mock.contexts.at(-1)).toBe(Storage);
});

test('writes all entries in one call, which is one transaction', async () => {
  await multiSet([
    ['main', '{}'],
    ['tracker', 'null'],
  ]);

  expect(Storage.multiSet).toHaveBeenLastCalledWith([
    ['main', '{}'],
    ['tracker', 'null'],
  ]);
});

test('rejects when the write fails', async () => {
  jest.mocked(Storage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(multiSet([['main', '{}']])).rejects.toThrow('database or disk is full');
});
