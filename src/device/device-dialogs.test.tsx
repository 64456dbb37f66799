import { Alert } from 'react-native';

import { deviceDialogs } from './device-dialogs';

const REQUEST = {
  title: 'Delete?',
  message: 'This is final.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
};

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();

test.each([
  ['Delete', true],
  ['Keep', false],
])('resolves a press on %s to %s', async (buttonLabel, expectedResult) => {
  const confirmation = deviceDialogs.requestConfirmation(REQUEST);
  const [, , buttons] = alertSpy.mock.lastCall ?? [];

  buttons?.find((button) => button.text === buttonLabel)?.onPress?.();

  expect(await confirmation).toBe(expectedResult);
});

test('resolves to false when the dialog is dismissed with no button press', async () => {
  const confirmation = deviceDialogs.requestConfirmation(REQUEST);
  const [, , , options] = alertSpy.mock.lastCall ?? [];

  options?.onDismiss?.();

  expect(await confirmation).toBe(false);
});
