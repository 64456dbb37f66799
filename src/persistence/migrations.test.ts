import { migrateDocument } from './migrations';

const MIGRATIONS = {
  1: { main: (content) => ({ ...content, steps: [...content.steps, 1] }) },
  2: { tracker: () => ({ steps: 'tracker' }) },
  3: { main: (content) => ({ ...content, steps: [...content.steps, 3] }) },
};

test.each([
  [1, [1, 3]],
  [2, [3]],
  [4, []],
])('from version %i, applies the migrations %j of its kind', (schemaVersion, expectedSteps) => {
  expect(migrateDocument('main', { schemaVersion, steps: [] }, MIGRATIONS, 4)).toEqual({
    status: 'ok',
    content: { schemaVersion: 4, steps: expectedSteps },
  });
});

test('reports a version above the target version', () => {
  expect(migrateDocument('main', { schemaVersion: 5 }, MIGRATIONS, 4).status).toBe('newer-version');
});

test.each([undefined, '1', 0, 1.5, Infinity])('rejects schemaVersion %p', (schemaVersion) => {
  expect(migrateDocument('main', { schemaVersion }).status).toBe('invalid-version');
});
