import { scheduleTemporaryFileCleanup, writeTemporaryFile } from './temporary-files';

test.each([
  ['keeps', 59, true],
  ['deletes', 61, false],
])('%s an export that is %i minutes old', (_action, ageMinutes, expectedExists) => {
  const file = writeTemporaryFile({
    name: 'backup.json',
    mimeType: 'application/json',
    text: '{}',
  });
  jest.useFakeTimers({ now: (file.lastModified ?? 0) + ageMinutes * 60_000 });

  scheduleTemporaryFileCleanup();
  jest.runAllTimers();

  expect(file.exists).toBe(expectedExists);
});
