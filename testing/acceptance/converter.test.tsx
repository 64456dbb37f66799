import { fireEvent, screen } from '@testing-library/react-native';

import { buildConverterCard, buildState } from '@testing/builders';
import { pressKeys } from '@testing/press-keys';
import { renderApp, restartApp } from '@testing/render-app';
import { renderAppWithState } from '@testing/stored-state';

import { dragRuler, renderConverter, selectPickerOption } from '../screens/converter-screen';

describe('acceptance check 2: converter', () => {
  test('a new length card converts 5 ft 11 in to 180.34 cm', async () => {
    await renderApp();
    for (const label of ['Add card', 'Length', 'Choose size', 'Add card', /^Length:/]) {
      fireEvent.press(await screen.findByLabelText(label));
    }

    pressKeys('5→11');

    expect(screen.getByText('180.34 cm')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: UK and US volume', () => {
  test('1 UK gallon is 1.20095 US gallons', async () => {
    await renderConverter({ value: 5, fromUnitId: 'uk-gallon', toUnitId: 'liter' });
    pressKeys('1');

    await selectPickerOption(/^To unit/, 'US gallons');

    expect(screen.getByText('1.20095 US gal')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: last value', () => {
  test('the card shows 100 °F = 37.78 °C after a restart', async () => {
    const services = await renderConverter({ fromUnitId: 'fahrenheit', toUnitId: 'celsius' });
    pressKeys('100');
    fireEvent.press(screen.getByLabelText('Close'));

    await restartApp(services);

    expect(screen.getByLabelText(/^Temperature:/)).toHaveTextContent(/100 °F =\s*37.78 °C/);
  });
});

describe('acceptance check 5: ruler', () => {
  const state = buildState({ cards: [buildConverterCard({ size: 'large', value: 20 })] });

  test('3 steps on a large kg card change the value by 0.3', async () => {
    await renderAppWithState(state);

    await dragRuler('Kilograms ruler', 3);

    expect(screen.getByText('20.3 kg')).toBeOnTheScreen();
  });

  test('3 steps fire 3 haptic ticks', async () => {
    const services = await renderAppWithState(state);

    await dragRuler('Kilograms ruler', 3);

    expect(services.haptics.playedEffects).toEqual(['tick', 'tick', 'tick']);
  });
});
