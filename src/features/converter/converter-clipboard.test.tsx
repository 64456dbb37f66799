import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderConverter } from '@testing/screens/converter-screen';

test('copies the value with its symbol and an ASCII minus', async () => {
  const services = await renderConverter({ value: 273, fromUnitId: 'kelvin', toUnitId: 'celsius' });

  await fireEventAsync.press(screen.getByLabelText('Copy degrees Celsius'));

  expect(services.clipboard.text).toBe('-0.15 °C');
});

test('confirms a copy with a toast', async () => {
  await renderConverter();

  await fireEventAsync.press(screen.getByLabelText('Copy pounds'));

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('shows an error when a copy fails', async () => {
  const services = await renderConverter();
  services.clipboard.writeText.mockRejectedValueOnce(new Error('Clipboard unavailable'));

  await fireEventAsync.press(screen.getByLabelText('Copy pounds'));

  expect(screen.getByText('Couldn’t copy. Try again.')).toBeOnTheScreen();
});

test.each([
  ['12 st 8 lb', '176 lb'],
  ['70 mph', 'That measures speed, not weight'],
  ['hello', 'The clipboard has no value to convert'],
])('pasting "%s" shows "%s"', async (clipboardText, expectedText) => {
  const services = await renderConverter();
  services.clipboard.text = clipboardText;

  await fireEventAsync.press(screen.getByLabelText('Paste'));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
