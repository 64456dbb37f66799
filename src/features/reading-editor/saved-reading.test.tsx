import { fireEvent, screen } from 'expo-router/testing-library';

import { buildReading } from '@testing/builders';
import { pickDateTime } from '@testing/pick-date-time';
import { pressButton } from '@testing/press-control';
import { pressKeys } from '@testing/press-keys';
import { readStoredReadings, renderTracker } from '@testing/screens/tracker-screen';

const EDITOR_URL = '/reading-editor?trackerId=tracker-1';
const READING = buildReading({ id: 'reading-1', takenAt: '2027-01-08T07:00:00Z', valueBase: 80 });

function renderSavedReading(tracker = {}) {
  return renderTracker({
    initialUrl: `${EDITOR_URL}&readingId=reading-1`,
    readings: [READING],
    tracker,
  });
}

describe('a saved reading', () => {
  test('keeps its exact value when only the note changes', async () => {
    const services = await renderSavedReading({ displayUnitId: 'stone-pound' });

    fireEvent.changeText(screen.getByLabelText('Note'), 'after lunch');
    await pressButton('Save');

    expect(await readStoredReadings(services)).toEqual([
      { ...READING, note: 'after lunch', updatedAt: expect.stringContaining('2027-01-09T09:41') },
    ]);
  });

  test('that a wrong clock dated in the future can still be edited', async () => {
    const services = await renderTracker({
      initialUrl: `${EDITOR_URL}&readingId=reading-1`,
      readings: [{ ...READING, takenAt: '2037-01-08T07:00:00.000Z' }],
    });

    pressKeys('79');
    await pressButton('Save');

    expect(await readStoredReadings(services)).toMatchObject([{ valueBase: 79 }]);
  });

  test('keeps its exact value when only the date changes', async () => {
    const services = await renderSavedReading({ displayUnitId: 'pound' });

    await pressButton('Date: Yesterday');
    await pickDateTime(new Date(2027, 0, 2));
    await pressButton('Save');

    expect(await readStoredReadings(services)).toMatchObject([
      { valueBase: 80, takenAt: '2027-01-02T07:00:00.000Z' },
    ]);
  });

  test('takes a new value', async () => {
    const services = await renderSavedReading();

    pressKeys('79.5');
    await pressButton('Save');

    expect(await readStoredReadings(services)).toMatchObject([
      { id: 'reading-1', valueBase: 79.5 },
    ]);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('with its deletion confirmed as %s leaves %i readings', async (isConfirmed, expectedCount) => {
    const services = await renderSavedReading();
    services.dialogs.isConfirmed = isConfirmed;

    await pressButton('Delete reading');

    expect(await readStoredReadings(services)).toHaveLength(expectedCount);
  });

  test('is restored unchanged by Undo', async () => {
    const services = await renderSavedReading();
    await pressButton('Delete reading');

    await pressButton('Undo');

    expect(await readStoredReadings(services)).toEqual([READING]);
  });

  test('that no longer exists returns to the dashboard', async () => {
    await renderTracker({ initialUrl: `${EDITOR_URL}&readingId=deleted` });

    expect(screen).toHavePathname('/');
  });
});

test('opening the editor hides an earlier Undo', async () => {
  await renderSavedReading();
  await pressButton('Delete reading');

  await pressButton('Add reading to Weight');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

describe('closing', () => {
  test('requests no confirmation without edits', async () => {
    const { dialogs } = await renderSavedReading();

    await pressButton('Close');

    expect(dialogs.requests).toEqual([]);
  });

  test.each([
    ['value', () => pressKeys('7')],
    ['note', () => fireEvent.changeText(screen.getByLabelText('Note'), 'a')],
  ])('can be canceled after an edit of the %s', async (_fieldName, editField) => {
    const { dialogs } = await renderSavedReading();
    dialogs.isConfirmed = false;
    editField();

    await pressButton('Close');

    expect(screen).toHavePathname('/reading-editor');
  });
});
