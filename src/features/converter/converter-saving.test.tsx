import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@testing/advance-time';
import { pressKeys } from '@testing/press-keys';
import { renderApp, restartApp } from '@testing/render-app';
import { renderConverter } from '@testing/screens/converter-screen';
import { readStoredState } from '@testing/stored-state';

test.each([
  ['a typed value in full', 'kilogram', 'gram', '1.23456789', /1\.23456789 kg/],
  ['a fraction as typed', 'us-cup', 'milliliter', '1/½', /1 1\/2 cups/],
  ['a normalized compound value', 'foot-inch', 'meter', '0→140', /11 ft 8 in/],
  ['0 mpg with no result', 'mile-per-us-gallon', 'liter-per-100-kilometers', '0', /0 US mpg =\s*—/],
  [
    'its earlier value instead of one below absolute zero',
    'celsius',
    'kelvin',
    '±500',
    /[^−]20 °C/,
  ],
])(
  'after a restart, the card shows %s',
  async (_, fromUnitId, toUnitId, keySequence, expectedText) => {
    const services = await renderConverter({ value: 20, fromUnitId, toUnitId });
    pressKeys(keySequence);

    await restartApp(services);

    expect(screen.getByLabelText(/: .* is /)).toHaveTextContent(expectedText);
  },
);

test('shows the title of its card', async () => {
  await renderConverter({ title: 'Oven', fromUnitId: 'fahrenheit', toUnitId: 'celsius' });

  expect(screen.getByRole('heading', { name: 'Oven' })).toBeOnTheScreen();
});

test('writes at once on closing', async () => {
  const services = await renderConverter();
  pressKeys('7');

  fireEvent.press(screen.getByLabelText('Close'));
  await advanceTime(0);

  expect((await readStoredState(services)).cards[0].lastValue).toBe(7);
});

test('opens a Quick convert result with its fraction as typed', async () => {
  await renderApp({ initialUrl: '/quick-convert' });
  fireEvent.changeText(screen.getByDisplayValue(''), '2/3 cup to ml');

  fireEvent.press(screen.getAllByLabelText(/^Open/)[0]);

  expect(screen.getByLabelText('US cups field')).toHaveAccessibilityValue({ text: '2/3' });
});

test.each(['/converter/missing-card', '/converter?conversion=invalid', '/missing-route'])(
  'returns to the dashboard from %s',
  async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
  },
);
