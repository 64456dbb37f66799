import { createFakeStorage } from './fake-storage';

test('rejects a write that overlaps another', async () => {
  const storage = createFakeStorage();

  const writes = Promise.all([storage.multiSet([['a', '1']]), storage.multiSet([['b', '2']])]);

  await expect(writes).rejects.toThrow('database is locked');
});

test('keeps its entries when a write fails', async () => {
  const storage = createFakeStorage({ a: '1' });
  storage.writeError = new Error('disk is full');

  await expect(storage.multiSet([['a', '2']])).rejects.toThrow('disk is full');

  expect(await storage.getItem('a')).toBe('1');
});
