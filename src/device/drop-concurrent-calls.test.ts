import { dropConcurrentCalls } from './drop-concurrent-calls';

test('drops a call made while another is pending', async () => {
  const runOperation = dropConcurrentCalls(async () => 'completed', 'dropped');

  expect(await Promise.all([runOperation(), runOperation()])).toEqual(['completed', 'dropped']);
});

test('accepts a call after the previous one rejected', async () => {
  const operation = jest
    .fn()
    .mockRejectedValueOnce(new Error('failed'))
    .mockResolvedValue('completed');
  const runOperation = dropConcurrentCalls(operation, 'dropped');

  await expect(runOperation()).rejects.toThrow('failed');

  expect(await runOperation()).toBe('completed');
});
