import { screen, userEvent, within } from '@testing-library/react-native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';

import { renderApp } from '@testing/render-app';

import { pressButton, pressControl } from '../press-control';
import { getCardLabels } from '../screens/dashboard-screen';

async function createCookingDashboard() {
  await renderApp();
  await pressButton('My dashboard, switch dashboard');
  await pressButton('New dashboard');
  await userEvent.paste(screen.getByLabelText('Name'), 'Cooking');
  await pressControl('radio', 'Cooking pot');
  await pressButton('Kitchen');
  await pressButton('Create dashboard');
}

describe('acceptance check 7: create from template', () => {
  test('the new dashboard holds the Kitchen cards', async () => {
    await createCookingDashboard();

    expect(getCardLabels()).toEqual([
      'Volume: 1 US cup is 236.59 millilitres',
      'Weight: 8 ounces is 226.8 grams',
      'Oven: 350 degrees Fahrenheit is 176.67 degrees Celsius',
      'Plain flour: 1 US cup is about 125 grams',
      'Tablespoon: 1 US tablespoon is 14.79 millilitres',
      'Teaspoon: 1 US teaspoon is 4.92892 millilitres',
      'Weight: 1 pound 8 ounces is 680.39 grams',
    ]);
  });

  test('the header shows the chosen name and symbol', async () => {
    await createCookingDashboard();

    const title = screen.getByRole('button', { name: 'Cooking, switch dashboard' });
    expect(within(title).UNSAFE_queryAllByType(CookingPot)).toHaveLength(1);
  });
});
