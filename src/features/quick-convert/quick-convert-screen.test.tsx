import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@testing/advance-time';
import { buildState } from '@testing/builders';
import { buildNumberedCards } from '@testing/dashboard-builders';
import { createFakeLocale, createFakeServices } from '@testing/fake-services';
import { doublePressButton, pressButton } from '@testing/press-control';
import { restartApp } from '@testing/render-app';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

async function openQuickConvert({ state = buildState(), services = createFakeServices() } = {}) {
  await renderAppWithState(state, { services });
  await pressButton('Convert anything');
  return services;
}

function getField() {
  return screen.getByPlaceholderText('Convert anything');
}

function enterQuery(query: string) {
  fireEvent.changeText(getField(), query);
}

describe('with an empty field', () => {
  test('an example shows its result when it is pressed', async () => {
    await openQuickConvert();

    await pressButton(`5'11" in cm`);

    expect(screen.getByRole('summary')).toHaveAccessibleName(
      '5 feet 11 inches is 180.34 centimetres',
    );
  });

  test('a category opens a converter', async () => {
    await openQuickConvert();

    await pressButton('Pressure');

    expect(
      screen.getByRole('button', { name: 'From unit: Pounds per square inch' }),
    ).toBeOnTheScreen();
  });
});

describe('typing', () => {
  test('shows a fraction as it was typed', async () => {
    await openQuickConvert();

    enterQuery('1 1/2 cups flour to g');

    expect(screen.getByRole('summary')).toHaveTextContent(/^1 1\/2 cups plain flour≈\s187\.5\sg/);
  });

  test('follows the separators of the device', async () => {
    const locale = createFakeLocale({ decimalSeparator: ',', groupingSeparator: '.' });
    await openQuickConvert({ services: createFakeServices({ locale }) });

    enterQuery('1,5 kg to g');

    expect(screen.getByRole('summary')).toHaveAccessibleName('1,5 kilograms is 1.500 grams');
  });

  test('lists the other meaning of an ambiguous unit', async () => {
    await openQuickConvert();

    enterQuery('1 pint');

    expect(
      screen.getByRole('button', { name: '1 US pint is 473.18 millilitres' }),
    ).toBeOnTheScreen();
  });

  test('shows the completion of a partial unit name', async () => {
    await openQuickConvert();

    enterQuery('80 kg to sto');

    expect(screen.getByText('Assuming you mean “stone”')).toBeOnTheScreen();
  });

  test('announces only the result that typing paused on', async () => {
    await openQuickConvert();
    const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    enterQuery('5 m');
    await advanceTime(200);
    enterQuery('5 mi');
    await advanceTime(1000);

    expect(announcementSpy.mock.calls).toEqual([['5 miles is 8.04672 kilometres']]);
  });

  test('stops at 200 characters', async () => {
    await openQuickConvert();
    enterQuery('x'.repeat(199));

    await userEvent.type(getField(), 'yz');

    expect(getField()).toHaveDisplayValue(`${'x'.repeat(199)}y`);
  });
});

describe('with no result', () => {
  test.each([
    ['5 bananas', '“bananas” isn’t a known unit or ingredient.'],
    ['5 kg to miles', 'Weight can’t be converted to length. Change a unit.'],
    ['-300c', 'Below absolute zero'],
    ['2e15 km', 'Number too large'],
  ])('%j shows %j', async (query, expectedText) => {
    await openQuickConvert();

    enterQuery(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['180', 'cm', '180 centimetres is 5 feet 10.9 inches'],
    ['5 to cm', 'inches', '5 inches is 12.7 centimetres'],
    ['2 cups to g', 'Butter', '2 US cups butter is about 454 grams'],
  ])('%j is completed by pressing %j', async (query, suggestion, expectedResult) => {
    await openQuickConvert();
    enterQuery(query);

    await pressButton(suggestion);

    expect(screen.getByRole('summary')).toHaveAccessibleName(expectedResult);
  });
});

describe('a result', () => {
  test.each([
    ['Copy', '112.65 km/h'],
    ['Copy 60.83 knots', '60.83 kn'],
  ])('%j copies %j', async (buttonName, expectedText) => {
    const { clipboard } = await openQuickConvert();
    enterQuery('70 mph');

    await pressButton(buttonName);

    expect(clipboard.text).toBe(expectedText);
  });

  test('with no value cannot be copied', async () => {
    await openQuickConvert();

    enterQuery('0 km/h to pace');

    expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
  });

  test('opens in the converter with its ingredient', async () => {
    await openQuickConvert();
    enterQuery('2 cups sugar');

    await pressButton('Open');

    expect(screen.getByRole('button', { name: /Granulated sugar/ })).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/about 400 grams/)[0]).toBeOnTheScreen();
  });

  test('becomes a card that keeps its fraction after a restart', async () => {
    const services = await openQuickConvert();
    enterQuery('⅔ cup');

    await pressButton('Add card');
    await restartApp(services);

    expect(screen.getByLabelText('Volume: 2/3 US cup is 157.73 millilitres')).toBeOnTheScreen();
  });

  test('becomes one card on a double tap', async () => {
    const services = await openQuickConvert();
    enterQuery('70 mph');

    await doublePressButton('Add 60.83 knots as a card');
    await advanceTime(300);

    expect((await readStoredState(services)).cards).toMatchObject([{ toUnitId: 'knot' }]);
  });

  test('names the limit when the dashboard is full', async () => {
    const cards = buildNumberedCards(Array(40).fill('small'));
    await openQuickConvert({ state: buildState({ cards }) });
    enterQuery('70 mph');

    await pressButton('Add card');

    expect(screen.getByText(/holds up to 40 cards/)).toBeOnTheScreen();
  });
});
