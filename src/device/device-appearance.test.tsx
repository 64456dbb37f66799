import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { deviceAppearance } from './device-appearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('sets the %s color scheme as %s', (colorScheme, expectedNativeValue) => {
  const colorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  deviceAppearance.setColorScheme(colorScheme);

  expect(colorSchemeSpy).toHaveBeenLastCalledWith(expectedNativeValue);
});

test('sets the background color of the root view', () => {
  deviceAppearance.setRootBackgroundColor('#171613');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#171613');
});
