import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@testing/advance-time';
import { dragPanGesture } from '@testing/gestures';
import { renderConverter, selectPickerOption } from '@testing/screens/converter-screen';

async function openUnitPicker() {
  await renderConverter({ value: 100, fromUnitId: 'celsius', toUnitId: 'kelvin' });
  fireEvent.press(screen.getByLabelText('To unit: Kelvin'));
}

function getOptionLabels() {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

test("lists only the units of the card's category", async () => {
  await openUnitPicker();

  expect(getOptionLabels()).toEqual(['Degrees Celsius', 'Kelvin', 'Degrees Fahrenheit']);
});

test('shows the current quantity in every unit', async () => {
  await openUnitPicker();

  expect(screen.getByLabelText('Degrees Fahrenheit')).toHaveTextContent(/212 °F/);
});

test('filters the units by search', async () => {
  await openUnitPicker();

  fireEvent.changeText(screen.getByLabelText('Search units'), 'fahr');

  expect(getOptionLabels()).toEqual(['Degrees Fahrenheit']);
});

test('shows the empty state when a search has no match', async () => {
  await openUnitPicker();

  fireEvent.changeText(screen.getByLabelText('Search units'), 'furlong');

  expect(screen.getByText('No match')).toBeOnTheScreen();
});

test('closes on a downward swipe', async () => {
  await openUnitPicker();

  await dragPanGesture('sheet-swipe', { translationY: 200 });
  await advanceTime(200);

  expect(screen.queryByLabelText('Search units')).not.toBeOnTheScreen();
});

test("closes on Android's back button", async () => {
  await openUnitPicker();

  fireEvent(screen.getByLabelText('Search units'), 'requestClose');
  await advanceTime(200);

  expect(screen.queryByLabelText('Search units')).not.toBeOnTheScreen();
});

test('keeps the typed number when its unit changes', async () => {
  await renderConverter({ value: 2 });

  await selectPickerOption(/^From unit/, 'Stones');

  expect(screen.getByText('28 lb')).toBeOnTheScreen();
});

test('converts 1 cup of plain flour to about 125 g', async () => {
  await renderConverter({ value: 1, fromUnitId: 'us-cup', toUnitId: 'milliliter' });

  await selectPickerOption('Add ingredient', 'Plain flour');

  expect(screen.getByText('≈ 125 g')).toBeOnTheScreen();
});
