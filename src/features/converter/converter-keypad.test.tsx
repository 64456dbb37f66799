import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@testing/advance-time';
import { createFakeLocale, createFakeServices } from '@testing/fake-services';
import { pressKeys } from '@testing/press-keys';
import { renderConverter } from '@testing/screens/converter-screen';

function renderGermanConverter() {
  const locale = createFakeLocale({
    regionCode: 'DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
  return renderConverter({ toUnitId: 'gram' }, createFakeServices({ locale }));
}

test('converts 1,5 kg to 1.500 g on a German device', async () => {
  await renderGermanConverter();

  pressKeys('1.5');

  expect(screen.getByText('1.500 g')).toBeOnTheScreen();
});

test('shows a comma on the keypad of a German device', async () => {
  await renderGermanConverter();

  expect(screen.getByLabelText('Decimal point')).toHaveTextContent(',');
});

test('types into the bottom value after a tap on it', async () => {
  await renderConverter({ toUnitId: 'gram' });

  fireEvent.press(screen.getByRole('button', { name: '20,000 grams' }));
  pressKeys('250');

  expect(screen.getByText('0.25 kg')).toBeOnTheScreen();
});

test('carries 14 inches into feet when another field is tapped', async () => {
  await renderConverter({ fromUnitId: 'foot-inch', toUnitId: 'meter' });
  pressKeys('5→14');

  fireEvent.press(screen.getByLabelText('Feet field'));

  expect(screen.getByLabelText('Feet field')).toHaveAccessibilityValue({ text: '6' });
});

test('keeps the quantity on a swap', async () => {
  await renderConverter({ value: 60 });

  fireEvent.press(screen.getByLabelText('Swap units'));

  expect(screen.getByLabelText('Pounds field')).toHaveAccessibilityValue({ text: '132.28' });
});

test('offers common fractions after the a/b key', async () => {
  await renderConverter({ fromUnitId: 'us-cup', toUnitId: 'milliliter' });

  pressKeys('/⅔');

  expect(screen.getByText('157.73 mL')).toBeOnTheScreen();
});

test('shows an error below absolute zero', async () => {
  await renderConverter({ fromUnitId: 'celsius', toUnitId: 'kelvin' });

  pressKeys('±274');

  expect(screen.getByText('Below absolute zero')).toBeOnTheScreen();
});

describe('a 13th significant digit', () => {
  test('leaves the value unchanged', async () => {
    await renderConverter();

    pressKeys('1234567890123');

    expect(screen.getByLabelText('Kilograms field')).toHaveAccessibilityValue({
      text: '123,456,789,012',
    });
  });

  test('shakes the values', async () => {
    await renderConverter();

    pressKeys('1234567890123');
    await advanceTime(35);

    expect(screen.getByTestId('converter-values')).not.toHaveAnimatedStyle({
      transform: [{ translateX: 0 }],
    });
  });
});
